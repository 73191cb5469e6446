import { type ReactElement, useEffect } from "react";
import { BackHandler, View, type ViewProps } from "react-native";
import { useDialogStackEntry } from "./DialogStack";

export interface DialogProps extends ViewProps {
  label: string;
  onClose(): void;
}

/** What makes a sheet modal on a phone: screen readers stay inside, and Back closes it. */
export function Dialog({ label, onClose, ...props }: DialogProps): ReactElement {
  const { isTopmost } = useDialogStackEntry();
  useEffect(() => {
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);
  return <View role="dialog" aria-hidden={!isTopmost} aria-label={label} onAccessibilityEscape={onClose} {...props} />;
}
