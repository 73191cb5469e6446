import { INKS, SHAPES } from "@rollaway/contracts";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { usePalette } from "../../theme/palette";
import { Press } from "../ui/Press";
import { INK_COLOURS, type Pen, SHAPE_LABELS, STROKE } from "./Drawings";

const GLYPHS: Record<Pen["shape"], string> = {
  line: "M5 19 19 5",
  arrow: "M5 19 19 5M10 5h9v9",
  circle: "M4 12a8 8 0 1 0 16 0 8 8 0 1 0-16 0",
  free: "M3 15c3-9 7-11 7-5s3 12 6 4c1-3 3-6 5-6",
};
const INK_LABELS: Record<Pen["colour"], string> = { yellow: "Yellow", red: "Red", blue: "Blue" };

export function ShapeGlyph({
  shape,
  colour,
  size = 24,
}: {
  shape: Pen["shape"];
  colour: string;
  size?: number;
}): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path {...STROKE} d={GLYPHS[shape]} stroke={colour} strokeWidth={2.4} />
    </Svg>
  );
}

interface ToolProps {
  label: string;
  chosen: boolean;
  onPress(): void;
  children: ReactNode;
}

function Tool({ label, chosen, ...press }: ToolProps): ReactElement {
  return (
    <Press
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      className={`size-11 items-center justify-center rounded-full border-2 ${chosen ? "border-accent bg-accent-soft" : "border-transparent"}`}
      {...press}
    />
  );
}

interface PenPickerProps {
  pen: Pen;
  onChange(pen: Pen): void;
  /** Two columns instead of one row. */
  vertical?: boolean;
}

export function PenPicker({ pen, onChange, vertical }: PenPickerProps): ReactElement {
  const { ink, muted } = usePalette();
  const groupClassName = `rounded-full bg-card ${vertical ? "" : "flex-row"}`;
  return (
    <View className="flex-row flex-wrap items-start justify-between gap-2">
      <View role="radiogroup" aria-label="Shape" className={groupClassName}>
        {SHAPES.map((shape) => (
          <Tool
            key={shape}
            label={SHAPE_LABELS[shape]}
            chosen={shape === pen.shape}
            onPress={() => onChange({ ...pen, shape })}
          >
            <ShapeGlyph shape={shape} colour={ink} />
          </Tool>
        ))}
      </View>
      <View role="radiogroup" aria-label="Colour" className={groupClassName}>
        {INKS.map((colour) => (
          <Tool
            key={colour}
            label={INK_LABELS[colour]}
            chosen={colour === pen.colour}
            onPress={() => onChange({ ...pen, colour })}
          >
            <Svg aria-hidden width={26} height={26}>
              <Circle cx={13} cy={13} r={12} fill={INK_COLOURS[colour]} stroke={muted} />
            </Svg>
          </Tool>
        ))}
      </View>
    </View>
  );
}
