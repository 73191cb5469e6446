import type { ReactElement } from "react";
import type { TextInputKeyPressEvent } from "react-native";
import { useIsWide } from "../../hooks/useIsWide";
import { Input } from "../ui/Input";
import type { MessageInputProps } from "./MessageInput";

/** A text area that starts one line high and grows with its content. */
export function MessageInput({ onSend, className, ...props }: MessageInputProps): ReactElement {
  const isWide = useIsWide();

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  return (
    <Input
      multiline
      numberOfLines={1}
      onKeyPress={isWide ? sendOnEnter : undefined}
      className={`web:field-sizing-content web:resize-none ${className}`}
      {...props}
    />
  );
}
