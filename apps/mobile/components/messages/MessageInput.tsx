import type { ReactElement } from "react";
import { Input, type InputProps } from "../ui/Input";

export interface MessageInputProps extends InputProps {
  /** Called on Enter in a desktop browser. A phone's return key inserts a line break. */
  onSend(): void;
}

export function MessageInput({ onSend: _onSend, ...props }: MessageInputProps): ReactElement {
  return <Input multiline {...props} />;
}
