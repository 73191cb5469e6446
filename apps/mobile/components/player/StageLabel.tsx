import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";

/** A label over the top-left corner of the video. */
export function StageLabel({ label, icon }: { label: string; icon?: IconName }): ReactElement {
  return (
    <View className="pointer-events-none absolute top-2 left-2 flex-row items-center gap-1.5 rounded-full bg-black/75 px-3 py-1.5">
      {icon && <Icon name={icon} tone="white" size={16} />}
      <Text variant="strong" tone="white" className="tabular-nums" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}
