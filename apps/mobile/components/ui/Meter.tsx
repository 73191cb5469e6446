import type { ReactElement } from "react";
import { View } from "react-native";

/** A bar that repeats what the figures beside it say. */
export function Meter({ value, of }: { value: number; of: number }): ReactElement {
  const percent = of > 0 ? Math.min(100, (value * 100) / of) : 0;
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-track">
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
