import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Press, type PressProps } from "./Press";
import { Text } from "./Text";

interface ChipProps extends PressProps {
  label: string;
  icon?: IconName;
  /** Leave it out for a chip that is a plain button. */
  chosen?: boolean;
}

export function Chip({ label, icon, chosen, className = "", ...press }: ChipProps): ReactElement {
  const tone = chosen ? "on-accent" : "ink";
  return (
    <Press
      role={chosen === undefined ? "button" : "checkbox"}
      aria-checked={chosen}
      className={`min-h-11 min-w-11 max-w-68 flex-row items-center justify-center gap-1.5 rounded-full px-4 ${chosen ? "bg-accent" : "bg-divider"} ${className}`}
      {...press}
    >
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text variant="strong" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Press>
  );
}

export function ChipWrap({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** One row of chips that scrolls sideways, to the edges of the screen. */
export function ChipScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-5"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export function optionsFrom<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface ChipChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** One line that runs to the screen's edges, in place of wrapping. */
  scrolls?: boolean;
}

/** One of a few. */
export function ChipChoice<Value>({ label, options, value, onChange, scrolls }: ChipChoiceProps<Value>): ReactElement {
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      chosen={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return (
    <View role="radiogroup" aria-label={label}>
      {scrolls ? <ChipScroll>{chips}</ChipScroll> : <ChipWrap>{chips}</ChipWrap>}
    </View>
  );
}
