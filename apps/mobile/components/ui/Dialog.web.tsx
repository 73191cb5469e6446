import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";
import type { DialogProps } from "./Dialog";

const FOCUSABLE = 'button:enabled, input, textarea, [tabindex="0"]';

/** What makes a sheet modal in a browser: it holds the keyboard's focus, and Escape closes it. */
export function Dialog({ label, onClose, ...props }: DialogProps): ReactElement {
  const view = useRef<View>(null);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const dialog = view.current as unknown as HTMLElement;
    const opener = document.activeElement as HTMLElement | null;
    dialog.focus({ preventScroll: true });
    dialog.onkeydown = (event) => {
      if (event.key === "Escape") close();
      if (event.key !== "Tab") return;
      const stops = [...dialog.querySelectorAll<HTMLElement>(FOCUSABLE)];
      if (event.shiftKey) stops.reverse();
      if (event.target !== dialog && event.target !== stops.at(-1)) return;
      event.preventDefault();
      stops[0]?.focus();
    };
    return () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  }, []);
  return (
    <View
      ref={view}
      tabIndex={-1}
      role="dialog"
      aria-modal
      aria-label={label}
      {...props}
      className={`outline-none ${props.className}`}
    />
  );
}
