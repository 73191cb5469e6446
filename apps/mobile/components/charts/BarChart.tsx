import { scaleBand } from "d3-scale";
import type { ReactElement } from "react";
import { G, Rect } from "react-native-svg";
import { usePalette } from "../../theme/palette";
import { ChartFrame, type Drawing, type Reading } from "./ChartFrame";
import { LABEL_WIDTH, PLOT, thinned, type ValueAxisProps, valueAxis } from "./scales";

interface Bar extends Reading {
  /** A short form of the label for the axis, such as "4 Jan". */
  tick?: string;
  /** What the value is a part of, drawn as a paler bar behind it. */
  outOf?: number;
}

interface BarChartProps extends Pick<ValueAxisProps, "format" | "max"> {
  /** What the chart shows, for screen readers. */
  label: string;
  bars: readonly Bar[];
  empty?: string;
  /** The index of the bar to read while none is pointed at. */
  chosen?: number;
  onChoose?(index: number): void;
}

const MAX_BAR_WIDTH = 32;

export function BarChart({ bars, max, ...frame }: BarChartProps): ReactElement {
  const { accent, track } = usePalette();
  const y = valueAxis(
    bars.flatMap(({ value, outOf }) => outOf ?? value ?? []),
    { format: frame.format, max },
  );

  function draw(width: number, readIndex: number): Drawing {
    const band = scaleBand(bars.keys(), [PLOT.left, width]);
    const middleOf = (index: number): number => (band(index) ?? 0) + band.step() / 2;
    const barWidth = Math.min(MAX_BAR_WIDTH, band.step() * 0.7);
    const column = (index: number, value: number, fill: string): ReactElement => (
      <Rect
        x={middleOf(index) - barWidth / 2}
        y={y.place(value)}
        width={barWidth}
        height={PLOT.bottom - y.place(value)}
        rx={Math.min(6, barWidth / 2)}
        fill={fill}
      />
    );
    return {
      xTicks: thinned(
        bars.map(({ label, tick = label }, index) => ({ at: middleOf(index), label: tick })),
        (width - PLOT.left) / LABEL_WIDTH,
      ),
      yTicks: y.ticks,
      marks: bars.map(({ value, outOf }, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a bar is its place on the axis
        <G key={index} opacity={index === readIndex ? 1 : 0.6}>
          {outOf !== undefined && column(index, outOf, track)}
          {value !== null && column(index, value, accent)}
        </G>
      )),
      nearest: (x) => Math.max(0, Math.min(bars.length - 1, Math.floor((x - PLOT.left) / band.step()))),
    };
  }

  return <ChartFrame {...frame} readings={bars} draw={draw} />;
}
