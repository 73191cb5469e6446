import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { IconDisc, type IconName } from "./Icon";
import { Text } from "./Text";

interface StatTileProps {
  icon: IconName;
  value: string;
  label: string;
  detail?: string;
}

export function StatTile({ icon, value, label, detail }: StatTileProps): ReactElement {
  return (
    <View role="group" aria-label={label} className="grow basis-[40%] gap-3 rounded-card bg-card p-5 lg:basis-[20%]">
      <IconDisc name={icon} />
      <View>
        <Text variant="stat">{value}</Text>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** Pairs on a phone, one line on a laptop. */
export function StatTiles({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
