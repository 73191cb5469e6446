import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMe } from "../../hooks/useMe";
import { useNav } from "../../hooks/useNav";
import { useRow } from "../../hooks/useRows";
import { Bell } from "../notices/Bell";
import { SyncBanner } from "../sync/SyncBanner";
import { SyncIndicator } from "../sync/SyncIndicator";
import { Avatar } from "../ui/Avatar";
import { Icon, type IconName } from "../ui/Icon";
import { Press } from "../ui/Press";
import { Heading, Text } from "../ui/Text";

export interface HeroProps {
  /** The small words above the title, such as "Your". */
  lead: string;
  pills?: { icon: IconName; value: string | number; label: string }[];
}

/** The top of a tab. */
export function Hero({ title, lead, pills = [] }: HeroProps & { title: string }): ReactElement {
  const navigation = useNav();
  const me = useRow("members", useMe().id);
  const { top } = useSafeAreaInsets();
  return (
    <View className="gap-3" style={{ paddingTop: top + 12 }}>
      <View className="flex-row items-center gap-2">
        <Press aria-label="Settings" onPress={() => navigation.navigate("Settings")}>
          <Avatar name={me?.displayName ?? ""} />
        </Press>
        <View className="flex-1" />
        <SyncIndicator quiet />
        <Bell />
      </View>
      <View className="pt-3">
        <Text variant="lead" tone="secondary" numberOfLines={1}>
          {lead}
        </Text>
        <Heading level={1} variant="hero" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Heading>
      </View>
      {pills.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {pills.map(({ icon, value, label }) => (
            <View key={label} className="flex-row items-center gap-1.5 rounded-full bg-card px-3 py-2">
              <Icon name={icon} tone="accent" size={16} />
              <Text tone="secondary">
                <Text variant="strong">{value}</Text> {label}
              </Text>
            </View>
          ))}
        </View>
      )}
      <SyncBanner />
    </View>
  );
}
