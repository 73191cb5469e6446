import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

const HAPTICS = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy,
};

export interface PressProps extends Omit<PressableProps, "onPress"> {
  onPress(): unknown;
  haptic?: keyof typeof HAPTICS;
}

/** Everything that can be tapped: it gives way under the thumb, and ticks. */
export function Press({ onPress, haptic = "light", className = "", ...props }: PressProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`web:select-none active:scale-[0.96] active:opacity-80 disabled:opacity-50 ${className}`}
      onPress={() => {
        onPress();
        // Not every device has a motor.
        impactAsync(HAPTICS[haptic]).catch(() => {});
      }}
      {...props}
    />
  );
}
