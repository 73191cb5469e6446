import { type Day, formatDay } from "@rollaway/progress";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./Text";

export function DateTile({ day, highlighted }: { day: Day; highlighted?: boolean }): ReactElement {
  const tone = highlighted ? "on-accent" : "accent";
  return (
    <View
      aria-hidden
      className={`size-12 items-center justify-center rounded-tile ${highlighted ? "bg-accent" : "bg-accent-soft"}`}
    >
      <Text variant="section" tone={tone} maxFontSizeMultiplier={1} className="-mb-1">
        {formatDay(day, "d")}
      </Text>
      <Text variant="small" tone={tone} maxFontSizeMultiplier={1}>
        {formatDay(day, "MMM")}
      </Text>
    </View>
  );
}
