import { memo, type ReactElement, useId } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from "react-native-svg";
import { usePalette } from "../../theme/palette";

/** A quarter pipe, a rail and a board's flight, fading into the page. */
export const RampArt = memo(function RampArt(): ReactElement {
  const { accent } = usePalette();
  const id = useId();
  // The drawing starts below the status bar, and only the glow extends under it.
  const { top } = useSafeAreaInsets();
  const height = 220 + top;
  return (
    <View aria-hidden className="pointer-events-none absolute top-0 right-0 -z-10 w-[400px]" style={{ height }}>
      <Svg width={400} height={height} viewBox={`0 ${-top} 400 ${height}`}>
        <Defs>
          <RadialGradient
            id={`${id}glow`}
            cx={300}
            cy={20}
            rx={280}
            ry={200}
            fx={300}
            fy={20}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={accent} stopOpacity={0.22} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}fade`} x1={360} y1={70} x2={200} y2={190} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={accent} stopOpacity={0.6} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect y={-top} width={400} height={height} fill={`url(#${id}glow)`} />
        <G fill="none" stroke={`url(#${id}fade)`} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M400 76h-30c0 42-32 70-80 70H170" />
          <Path d="M400 88h-19c-5 41-42 69-91 69H220M400 100h-10c-10 41-50 68-100 68h-20" strokeOpacity={0.4} />
          <Path d="M214 126l66-16M224 124v22M270 113v33" />
          <Path d="M368 64c-4-22-28-42-70-30" strokeDasharray="1 8" />
          <Path d="M232 60q4 4 10 2l32-13q6-2 6-8" strokeWidth={3} />
          <Circle cx={248} cy={67} r={3.5} />
          <Circle cx={273} cy={57} r={3.5} />
        </G>
      </Svg>
    </View>
  );
});
