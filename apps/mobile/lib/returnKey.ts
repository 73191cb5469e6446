import type { TextInputProps } from "react-native";

/** Input props that label the return key "Next", and make it call `focusNextField` without dismissing the keyboard. */
export function getNextKeyProps(focusNextField: () => void): TextInputProps {
  return { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: focusNextField };
}
