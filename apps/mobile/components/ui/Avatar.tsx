import type { ReactElement } from "react";
import { View } from "react-native";
import { bucketOf } from "../../lib/bucket";
import { initialsOf } from "../../lib/text";
import { SOFT_GROUNDS } from "../../theme/tones";
import { Text } from "./Text";

const TONES = ["accent", "info", "warning"] as const;

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactElement {
  const tone = TONES[bucketOf(name, TONES.length)] ?? "accent";
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${large ? "size-16" : "size-11"} ${SOFT_GROUNDS[tone]}`}
    >
      <Text variant={large ? "heading" : "row"} tone={tone} maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
