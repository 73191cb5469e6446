import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { SoftTone } from "../../theme/tones";
import { Icon, IconDisc, type IconName } from "./Icon";
import { Press } from "./Press";
import { Text } from "./Text";

export interface RowContentProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: SoftTone;
  /** In place of an icon: an avatar or a thumbnail. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines beneath the detail. */
  children?: ReactNode;
}

export const ROW_LAYOUT = "min-h-14 flex-row items-center gap-3";

export function RowContent({ title, detail, icon, tone, leading, trailing, children }: RowContentProps): ReactElement {
  return (
    <>
      {icon ? <IconDisc name={icon} tone={tone} /> : leading}
      <View className="flex-1 gap-0.5">
        <Text variant="row" tone={tone === "danger" ? "danger" : "ink"} numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="secondary" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
}

interface RowProps extends RowContentProps {
  onPress?(): void;
  /** A button of its own at the row's end. */
  action?: ReactNode;
  /** For rows inside a card or a sheet, which need no ground of their own. */
  bare?: boolean;
}

export function Row({ onPress, action, bare, ...content }: RowProps): ReactElement {
  const layout = `${ROW_LAYOUT} flex-1 ${bare ? "" : "py-3"}`;
  return (
    <View className={`flex-row items-center gap-2 ${bare ? "" : "rounded-row bg-card px-4"}`}>
      {onPress ? (
        <Press onPress={onPress} className={layout}>
          <RowContent {...content} />
          {!action && content.trailing === undefined && <Icon name="chevron-forward" tone="muted" size={18} />}
        </Press>
      ) : (
        <View className={layout}>
          <RowContent {...content} />
        </View>
      )}
      {action}
    </View>
  );
}
