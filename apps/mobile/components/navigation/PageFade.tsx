import { type ReactElement, useId } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { usePalette } from "../../theme/palette";

const EDGES = {
  top: { className: "top-0", y1: 1, y2: 0 },
  bottom: { className: "bottom-0", y1: 0, y2: 1 },
};

/** Fades content out as it scrolls under whatever floats at `edge`. */
export function PageFade({ height, edge = "bottom" }: { height: number; edge?: keyof typeof EDGES }): ReactElement {
  const { page } = usePalette();
  const id = useId();
  const { className, y1, y2 } = EDGES[edge];
  return (
    <View aria-hidden className={`pointer-events-none absolute inset-x-0 ${className}`}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={id} x1={0} y1={y1} x2={0} y2={y2}>
            <Stop offset={0} stopColor={page} stopOpacity={0} />
            <Stop offset={0.4} stopColor={page} stopOpacity={0.94} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** Keeps the status bar legible on a screen whose content scrolls under it. */
export function StatusBarFade(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  return top > 0 ? <PageFade edge="top" height={top + 12} /> : null;
}
