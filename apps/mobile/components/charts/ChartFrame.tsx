import { type ReactElement, type ReactNode, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import Svg, { G, Line, Text as SvgText } from "react-native-svg";
import { dotted } from "../../lib/text";
import { usePalette } from "../../theme/palette";
import { Text } from "../ui/Text";
import { CHART_HEIGHT, PLOT, type Tick } from "./scales";

/** One point or bar, in words. */
export interface Reading {
  label: string;
  /** Null is a gap: there was nothing to measure. */
  value: number | null;
  /** The counts behind the value, such as "8 of 10". */
  detail?: string;
}

export interface Drawing {
  xTicks: Tick[];
  yTicks: Tick[];
  marks: ReactNode;
  /** Which of the readings lies nearest to a spot. */
  nearest(x: number, y: number): number;
}

interface ChartFrameProps {
  label: string;
  readings: readonly Reading[];
  format(value: number): string;
  empty?: string;
  chosen?: number;
  onChoose?(index: number): void;
  draw(width: number, readIndex: number): Drawing;
}

const SPOKEN_IN_FULL = 12;
const HALF_A_LETTER = 3.2;

function summaryOf(readings: readonly Reading[], format: (value: number) => string): string {
  const measured = readings.flatMap(({ label, value, detail }) =>
    value === null ? [] : { value, words: `${label}: ${[format(value), detail].filter(Boolean).join(", ")}` },
  );
  if (measured.length <= SPOKEN_IN_FULL) return measured.map(({ words }) => words).join(". ");
  const ranked = [...measured].sort((a, b) => a.value - b.value);
  return `From ${measured[0]?.words}, to ${measured.at(-1)?.words}. Ranges between ${ranked[0]?.words}, and ${ranked.at(-1)?.words}`;
}

function Axes({ xTicks, yTicks, width }: Pick<Drawing, "xTicks" | "yTicks"> & { width: number }): ReactElement {
  const { muted, divider } = usePalette();
  const lettering = { fill: muted, fontSize: 12, fontFamily: "Outfit-Medium" };
  return (
    <>
      {yTicks.map(({ at, label }) => (
        <G key={at}>
          <Line x1={PLOT.left} x2={width} y1={at} y2={at} stroke={divider} />
          <SvgText {...lettering} x={PLOT.left - 8} y={at + 4} textAnchor="end">
            {label}
          </SvgText>
        </G>
      ))}
      {xTicks.map(({ at, label }) => (
        <SvgText
          key={at}
          {...lettering}
          x={Math.min(at, width - label.length * HALF_A_LETTER)}
          y={CHART_HEIGHT - 4}
          textAnchor="middle"
        >
          {label}
        </SvgText>
      ))}
    </>
  );
}

/** What charts share: axes, a line that reads out the point under the finger or pointer, and a spoken summary. */
export function ChartFrame({
  label,
  readings,
  format,
  empty = "Nothing to show yet.",
  chosen,
  onChoose,
  draw,
}: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [pointed, setPointed] = useState<number>();
  const lastMeasured = readings.map(({ value }) => value !== null).lastIndexOf(true);
  const readIndex = [pointed, chosen].find((index) => index !== undefined && readings[index]) ?? lastMeasured;
  const reading = readings[readIndex];
  if (!reading || lastMeasured < 0) {
    return (
      <Text tone="secondary" className="rounded-tile bg-field px-4 py-10 text-center">
        {empty}
      </Text>
    );
  }

  const { marks, nearest, ...ticks } = draw(width, readIndex);
  const touched = ({ nativeEvent }: GestureResponderEvent): number =>
    nearest(nativeEvent.locationX, nativeEvent.locationY);
  return (
    <View className="gap-2">
      <View className="min-h-10 flex-row items-center gap-3">
        <Text variant="stat">{reading.value === null ? "—" : format(reading.value)}</Text>
        <Text variant="caption" tone="secondary" numberOfLines={2} className="flex-1">
          {dotted(reading.detail, reading.label)}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${label}. ${summaryOf(readings, format)}.`}
        className="web:select-none"
        style={{ height: CHART_HEIGHT }}
        // A screen that is hidden in the browser measures nothing.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={(event) => setPointed(touched(event))}
        onResponderMove={(event) => setPointed(touched(event))}
        onResponderTerminate={() => setPointed(undefined)}
        onResponderRelease={(event) => {
          if (!onChoose) return;
          onChoose(touched(event));
          setPointed(undefined);
        }}
        onPointerMove={({ nativeEvent }) => setPointed(nearest(nativeEvent.offsetX, nativeEvent.offsetY))}
        onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === "mouse" && setPointed(undefined)}
      >
        {width > 0 && (
          <View aria-hidden className="pointer-events-none absolute">
            <Svg width={width} height={CHART_HEIGHT}>
              <Axes {...ticks} width={width} />
              {marks}
            </Svg>
          </View>
        )}
      </View>
    </View>
  );
}
