import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactElement } from "react";
import { View } from "react-native";
import { useIsWide } from "../../hooks/useIsWide";
import { useAppSelector } from "../../hooks/useStore";
import type { TabName } from "../../lib/routes";
import type { RootState } from "../../store";
import { Icon, type IconName } from "../ui/Icon";
import { Badge } from "../ui/Pill";
import { Press } from "../ui/Press";
import { Text } from "../ui/Text";
import { Wordmark } from "./Wordmark";

/** The bar's height, with a gap above and below. */
export const TAB_BAR_CLEARANCE = 88;

export interface Tab {
  name: TabName;
  icon: IconName;
  activeIcon: IconName;
  component: ComponentType;
  selectBadge?(state: RootState): number;
}

function TabButton({ tab, isActive, onPress }: { tab: Tab; isActive: boolean; onPress(): void }): ReactElement {
  const isWide = useIsWide();
  const badge = useAppSelector((state) => tab.selectBadge?.(state) ?? 0);
  const tone = isActive ? "accent" : "secondary";
  const railLook = `min-h-12 flex-row gap-3 rounded-full px-4 ${isActive ? "bg-accent-soft" : ""}`;
  return (
    <Press
      role="tab"
      aria-selected={isActive}
      aria-label={badge > 0 ? `${tab.name}, ${badge} new` : tab.name}
      onPress={onPress}
      className={`items-center ${isWide ? railLook : "flex-1 justify-center gap-0.5"}`}
    >
      <View>
        <Icon name={isActive ? tab.activeIcon : tab.icon} tone={tone} size={23} />
        <Badge count={badge} className="absolute -top-1 left-3.5" />
      </View>
      <Text variant={isWide ? "row" : "small"} tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {tab.name}
      </Text>
    </Press>
  );
}

/** A floating pill on a phone, a side rail on a wide screen. */
export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }): ReactElement {
  const isWide = useIsWide();
  const buttons = tabs.map((tab, index) => (
    <TabButton
      key={tab.name}
      tab={tab}
      isActive={index === state.index}
      onPress={() => navigation.navigate(tab.name)}
    />
  ));
  if (isWide) {
    return (
      <View role="navigation" className="w-56 gap-6 bg-card px-4" style={{ paddingTop: insets.top + 20 }}>
        <Wordmark />
        <View role="tablist" className="gap-1">
          {buttons}
        </View>
      </View>
    );
  }
  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + 12 }}
    >
      <View
        role="tablist"
        className="h-16 w-full max-w-xl flex-row rounded-full border border-track bg-card px-2 opacity-[0.98]"
      >
        {buttons}
      </View>
    </View>
  );
}
