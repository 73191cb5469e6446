import type { ReactElement } from "react";
import { INPUT_TEXT } from "./Input";
import type { MomentInputProps } from "./MomentInput";

export function MomentInput({ label, mode, value, onChange }: MomentInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={mode === "date" ? "2199-12-31" : undefined}
      onChange={(event) => onChange(event.target.value)}
      className={`${INPUT_TEXT} dark:scheme-dark w-full min-w-0 bg-field px-3`}
    />
  );
}
