import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactElement, type Ref, useContext } from "react";
import { Platform, TextInput, type TextInputProps, View } from "react-native";
import { withUniwind } from "uniwind";
import { usePalette } from "../../theme/palette";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { InSheetContext } from "./Sheet";

// A sheet lifts itself over a phone's keyboard only for its own input, which throws in a browser.
const SheetInput =
  Platform.OS === "web" ? TextInput : (withUniwind(BottomSheetTextInput) as unknown as typeof TextInput);

export const INPUT_TEXT = "min-h-13 rounded-field font-outfit text-[16px] text-ink web:outline-accent";

export type InputProps = TextInputProps & { ref?: Ref<TextInput>; hasError?: boolean };

export function Input({ className = "bg-field px-4", hasError, ...props }: InputProps): ReactElement {
  const palette = usePalette();
  const Component = useContext(InSheetContext) ? SheetInput : TextInput;
  return (
    <Component
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      // iOS takes the caret's colour from `selectionColor`. Android would paint an opaque highlight with it.
      selectionColor={Platform.OS === "ios" ? palette.accent : undefined}
      className={`${INPUT_TEXT} ${className} ${hasError ? "border-2 border-danger web:outline-danger" : ""}`}
      {...props}
    />
  );
}

export function SearchField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(value: string): void;
}): ReactElement {
  const ground = useContext(InSheetContext) ? "bg-field" : "bg-card";
  return (
    <View className="justify-center">
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        className={`px-12 ${ground}`}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search" tone="muted" />
      </View>
      {value !== "" && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          variant="ghost"
          className="absolute right-1"
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}
