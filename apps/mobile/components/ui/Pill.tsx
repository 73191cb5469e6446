import type { ReactElement } from "react";
import { View } from "react-native";
import { SOFT_GROUNDS, type SoftTone } from "../../theme/tones";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface PillLook {
  label: string;
  tone: SoftTone;
  icon?: IconName;
}

/** A state, in a word and a colour. */
export function Pill({ label, tone, icon }: PillLook): ReactElement {
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${SOFT_GROUNDS[tone]}`}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="small" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A red count. Its control's own label should say it for screen readers. */
export function Badge({ count, className = "" }: { count: number; className?: string }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={`pointer-events-none min-w-[18px] items-center rounded-full bg-danger px-1 py-px ${className}`}
    >
      <Text variant="small" tone="on-accent" maxFontSizeMultiplier={1.2}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
