import { type ReactElement, type ReactNode, type Ref, useContext, useImperativeHandle, useRef, useState } from "react";
import { type Control, type FieldValues, type Path, useController } from "react-hook-form";
import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { parseTypedNumber } from "../../lib/text";
import { IconButton } from "./Button";
import { ChipChoice, type Option } from "./Chip";
import { Icon } from "./Icon";
import { Input, type InputProps } from "./Input";
import { MomentInput } from "./MomentInput";
import { Press } from "./Press";
import { ScrollIntoViewContext } from "./ScrollIntoViewContext";
import { Text } from "./Text";

interface FrameProps {
  label: string;
  hint?: string;
  className?: string;
}

export interface FieldProps<Values extends FieldValues, Output> extends FrameProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

interface FieldLayoutProps extends FrameProps {
  error?: string;
  /** The controller's `field.ref`, where there is no text input to take it. Its `focus` scrolls the field into view. */
  ref?: Ref<{ focus(): void }>;
  children: ReactNode;
}

/** A label above, and a hint or the error beneath. */
export function Field({ label, hint, error, className = "", ref, children }: FieldLayoutProps): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) scrollIntoView?.(viewRef.current);
    },
  }));
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View ref={viewRef} collapsable={false} className={`gap-1.5 ${className}`}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {children}
      {error || hint ? (
        <Text role={error ? "alert" : undefined} variant="caption" tone={error ? "danger" : "muted"}>
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}

const TEXT_KINDS = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  notes: { multiline: true, textAlignVertical: "top", className: "h-24 bg-field px-4 py-3.5" },
  email: { inputMode: "email", autoComplete: "email", autoCapitalize: "none", autoCorrect: false },
  password: {
    autoComplete: "current-password",
    autoCapitalize: "none",
    autoCorrect: false,
    className: "bg-field pr-12 pl-4",
  },
  newPassword: {
    autoComplete: "new-password",
    autoCapitalize: "none",
    autoCorrect: false,
    className: "bg-field pr-12 pl-4",
  },
} satisfies Record<string, InputProps>;

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  InputProps & { kind?: keyof typeof TEXT_KINDS };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  kind = "text",
  ...input
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isRevealed, setRevealed] = useState(false);
  const isSecret = kind === "password" || kind === "newPassword";
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} className={className}>
      <View className="justify-center">
        <Input
          ref={field.ref}
          hasError={fieldState.invalid}
          aria-label={label}
          value={field.value ?? ""}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          secureTextEntry={isSecret && !isRevealed}
          {...TEXT_KINDS[kind]}
          {...input}
        />
        {isSecret && (
          <IconButton
            label={isRevealed ? "Hide what I typed" : "Show what I typed"}
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            variant="ghost"
            className="absolute right-1"
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

type NumberFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  decimal?: boolean;
  placeholder?: string;
};

/** Holds a number, or null when empty. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  decimal,
  placeholder,
  ...frame
}: NumberFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState("");
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        hasError={fieldState.invalid}
        aria-label={frame.label}
        placeholder={placeholder}
        inputMode={decimal ? "decimal" : "numeric"}
        value={Object.is(parseTypedNumber(typed), field.value) ? typed : String(field.value ?? "")}
        onChangeText={(text) => {
          setTyped(text);
          field.onChange(parseTypedNumber(text));
        }}
        onBlur={field.onBlur}
      />
    </Field>
  );
}

export function MomentField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  ...frame
}: FieldProps<Values, Output> & { mode: "date" | "time" }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...frame} ref={field.ref} error={fieldState.error?.message}>
      <MomentInput label={frame.label} mode={mode} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: FieldProps<Values, Output> & { options: readonly Option<unknown>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...frame} ref={field.ref} error={fieldState.error?.message}>
      <ChipChoice label={frame.label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** Looks like an input, and opens a picker. */
export function SelectButton({
  label,
  value,
  onPress,
}: {
  label: string;
  value: string;
  onPress(): void;
}): ReactElement {
  return (
    <Press
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      className="min-h-13 flex-row items-center gap-2 rounded-field bg-field px-4"
    >
      <Text variant="lead" numberOfLines={1} className="flex-1">
        {value}
      </Text>
      <Icon name="chevron-down" tone="muted" size={18} />
    </Press>
  );
}
