import { type Day, formatDay } from "@rollaway/progress";
import { area, curveMonotoneX, line } from "d3-shape";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Path } from "react-native-svg";
import { dotted } from "../../lib/text";
import { type Palette, usePalette } from "../../theme/palette";
import { Text } from "../ui/Text";
import { ChartFrame, type Drawing, type Reading } from "./ChartFrame";
import { dayAxis, PLOT, type ValueAxisProps, valueAxis } from "./scales";

export interface LinePoint extends Omit<Reading, "label"> {
  day: Day;
  /** In place of the date, such as "Week of 4 Jan". */
  label?: string;
}

interface Series {
  name: string;
  /** Oldest first. */
  points: readonly LinePoint[];
}

interface LineChartProps extends ValueAxisProps {
  /** What the chart shows, for screen readers. */
  label: string;
  series: readonly Series[];
  empty?: string;
}

type Spot = [x: number, y: number];

// Each colour has its own dashes, so that lines are told apart without it.
const COLORS = ["accent", "info", "warning", "danger", "secondary"] as const;
const DASHES = [undefined, "7 6", "1 5", "12 5 1 5", "3 6", "16 6"];

function strokeOf(palette: Palette, index: number): { stroke: string; strokeLinecap: "round"; fill: "none" } {
  return { stroke: palette[COLORS[index % COLORS.length] ?? "accent"], strokeLinecap: "round", fill: "none" };
}

function isMeasured([, y]: Spot): boolean {
  return !Number.isNaN(y);
}

const curve = line().defined(isMeasured).curve(curveMonotoneX);
const shade = area().defined(isMeasured).curve(curveMonotoneX).y0(PLOT.bottom);

/** Strokes too short to see but for their round caps, which make one path of all the dots. */
function dots(spots: Spot[]): string {
  return spots.flatMap((spot) => (isMeasured(spot) ? `M${spot}h0.01` : [])).join("");
}

function Legend({ series }: { series: readonly Series[] }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {series.map(({ name }, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: two people may share a name
        <View key={index} className="max-w-full flex-row items-center gap-1.5">
          <Svg width={26} height={6}>
            <Path
              {...strokeOf(palette, index)}
              d="M2 3h22"
              strokeWidth={2.5}
              strokeDasharray={DASHES[index % DASHES.length]}
            />
          </Svg>
          <Text variant="small" tone="secondary" numberOfLines={1} className="shrink">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Values over time. A null value breaks the line. */
export function LineChart({ label, series, empty, ...axis }: LineChartProps): ReactElement {
  const palette = usePalette();
  const isSingle = series.length === 1;
  const readings = series
    .flatMap(({ name, points }, seriesIndex) =>
      points.map((point) => ({
        ...point,
        seriesIndex,
        label: dotted(!isSingle && name, point.label ?? formatDay(point.day)),
      })),
    )
    .sort((a, b) => Date.parse(a.day) - Date.parse(b.day) || b.seriesIndex - a.seriesIndex);
  const y = valueAxis(
    readings.flatMap(({ value }) => value ?? []),
    axis,
  );

  function draw(width: number, readIndex: number): Drawing {
    const x = dayAxis(
      readings.map(({ day }) => day),
      width,
    );
    const spotOf = ({ day, value }: LinePoint): Spot => [x.place(day), value === null ? Number.NaN : y.place(value)];
    const spots = readings.map(spotOf);
    const [readX, readY] = spots[readIndex] ?? [0, 0];
    const lines = series.map(({ points }, index) => {
      const own = points.map(spotOf);
      const stroke = strokeOf(palette, index);
      return (
        // biome-ignore lint/suspicious/noArrayIndexKey: two people may share a name
        <G key={index}>
          {isSingle && !axis.inverted && <Path d={shade(own) ?? ""} fill={stroke.stroke} fillOpacity={0.1} />}
          <Path {...stroke} d={curve(own) ?? ""} strokeWidth={2.5} strokeDasharray={DASHES[index % DASHES.length]} />
          <Path {...stroke} d={dots(own)} strokeWidth={own.length * 12 > width ? 4 : 7} />
        </G>
      );
    });
    return {
      xTicks: x.ticks,
      yTicks: y.ticks,
      marks: (
        <>
          <Line x1={readX} x2={readX} y1={PLOT.top} y2={PLOT.bottom} stroke={palette.track} />
          {lines}
          {isMeasured([readX, readY]) && (
            <Circle
              {...strokeOf(palette, readings[readIndex]?.seriesIndex ?? 0)}
              cx={readX}
              cy={readY}
              r={5.5}
              fill={palette.card}
              strokeWidth={3}
            />
          )}
        </>
      ),
      nearest(left, top) {
        // Height only settles it between lines, so that sliding along one line reads each of its points in turn.
        const distances = spots.map(([x, y]) => Math.hypot(x - left, isSingle ? 0 : (y - top || 0) / 4));
        return distances.indexOf(distances.reduce((a, b) => Math.min(a, b)));
      },
    };
  }

  return (
    <View className="gap-3">
      <ChartFrame label={label} readings={readings} format={axis.format} empty={empty} draw={draw} />
      {series.length > 1 && <Legend series={series} />}
    </View>
  );
}
