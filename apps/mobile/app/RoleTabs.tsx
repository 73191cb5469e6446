import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import type { Role } from "@rollaway/contracts";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { type Tab, TabBar } from "../components/navigation/TabBar";
import { useIsWide } from "../hooks/useIsWide";
import { useMe } from "../hooks/useMe";
import { adminTabs } from "../roles/admin/tabs";
import { athleteTabs } from "../roles/athlete/tabs";
import { coachTabs } from "../roles/coach/tabs";
import { parentTabs } from "../roles/parent/tabs";

export const TABS: Record<Role, Tab[]> = {
  admin: adminTabs,
  coach: coachTabs,
  parent: parentTabs,
  athlete: athleteTabs,
};

const Tabs = createBottomTabNavigator();

// In a browser the navigator only covers the other tabs, which leaves them in the keyboard's way.
function TabScene({ children }: { children: ReactNode }): ReactElement {
  return <View className={useIsFocused() ? "flex-1" : "web:invisible flex-1"}>{children}</View>;
}

export function RoleTabs(): ReactElement {
  const tabs = TABS[useMe().role];
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, tabBarPosition: useIsWide() ? "left" : "bottom" }}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
