import { type ReactElement, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { usePalette } from "../../theme/palette";

/** Fades content out as it scrolls under the controls that float at the bottom. */
export function PageFade({ height }: { height: number }): ReactElement {
  const { page } = usePalette();
  const id = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 bottom-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={page} stopOpacity={0} />
            <Stop offset={0.4} stopColor={page} stopOpacity={0.94} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
