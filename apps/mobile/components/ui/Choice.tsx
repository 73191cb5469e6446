import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Press } from "./Press";
import { ROW_LAYOUT, RowContent, type RowContentProps } from "./Row";

interface ChoiceProps extends Omit<RowContentProps, "trailing"> {
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
}

export function CheckRow({
  checked,
  onChange,
  disabled,
  single,
  ...content
}: ChoiceProps & { single?: boolean }): ReactElement {
  const mark = (
    <Icon name={checked ? "checkmark-circle" : "ellipse-outline"} tone={checked ? "accent" : "muted"} size={28} />
  );
  return (
    <Press
      role={single ? "radio" : "checkbox"}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className={`${ROW_LAYOUT} py-1`}
    >
      <RowContent {...content} trailing={mark} />
    </Press>
  );
}

/** The whole row is the switch, which makes it a target for a thumb. */
export function SwitchRow({ checked, onChange, disabled, ...content }: ChoiceProps): ReactElement {
  const track = (
    <View
      className={`h-8 w-13 justify-center rounded-full px-1 ${checked ? "items-end bg-accent" : "items-start bg-track"}`}
    >
      <View className={`size-6 rounded-full ${checked ? "bg-on-accent" : "bg-muted"}`} />
    </View>
  );
  return (
    <Press
      role="switch"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className={ROW_LAYOUT}
    >
      <RowContent {...content} trailing={track} />
    </Press>
  );
}
