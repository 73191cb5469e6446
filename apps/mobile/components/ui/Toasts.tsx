import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastShowParams } from "react-native-toast-message";
import type { SoftTone } from "../../theme/tones";
import type { IconName } from "./Icon";
import { Banner } from "./States";

function toastLook(icon: IconName, tone: SoftTone): ToastConfig[string] {
  return ({ text1, text2, isVisible }) => (
    // In a browser the library's `box-none` container overrides the `pointer-events-none` class, but not this prop.
    <View aria-hidden={!isVisible} pointerEvents="none" className="w-full max-w-md px-4">
      {text1 ? <Banner icon={icon} tone={tone} title={text1} detail={text2} /> : null}
    </View>
  );
}

const LOOKS: ToastConfig = {
  success: toastLook("checkmark-circle", "accent"),
  info: toastLook("information-circle", "info"),
  error: toastLook("alert-circle", "danger"),
};

function announceToast({ text1, text2 }: ToastShowParams): void {
  AccessibilityInfo.announceForAccessibility([text1, text2].filter(Boolean).join(". "));
}

/** Taps go through a toast, so one never swallows a tap meant for the screen. */
export function Toasts(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden">
      <Toast config={LOOKS} topOffset={top + 4} swipeable={false} onShow={announceToast} />
    </View>
  );
}
