import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { usePalette } from "../../theme/palette";
import { SOFT_GROUNDS, type SoftTone, type Tone } from "../../theme/tones";

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({ name, tone = "ink", size = 20 }: { name: IconName; tone?: Tone; size?: number }): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={tone === "white" ? tone : palette[tone]} />;
}

export function IconDisc({ name, tone = "accent" }: { name: IconName; tone?: SoftTone }): ReactElement {
  return (
    <View className={`size-11 items-center justify-center rounded-full ${SOFT_GROUNDS[tone]}`}>
      <Icon name={name} tone={tone} size={22} />
    </View>
  );
}
