import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useAppSelector } from "../hooks/useStore";
import { canOpenRoute, ROUTE_NAMES } from "../lib/routeTable";
import { selectAudience } from "./audience";
import { SCREENS } from "./screens";

const Stack = createNativeStackNavigator();

export function RootStack(): ReactElement {
  const audience = useAppSelector(selectAudience);
  const memberId = useAppSelector((state) => state.account.memberId);
  const isExpired = useAppSelector((state) => state.account.expired);
  const routeNames = ROUTE_NAMES.filter(
    (name) => canOpenRoute(audience, name) || (isExpired && canOpenRoute("expired", name)),
  );
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: useReducedMotion() ? "none" : "default",
        // From iOS 26 a rightward swipe anywhere goes back by default, which cancels a sliding tap and conflicts with charts and sliders.
        fullScreenGestureEnabled: false,
      }}
    >
      {/* A new key drops every open screen, so nothing that one membership saw stays up for the next. */}
      <Stack.Group navigationKey={`${audience} ${memberId}`}>
        {routeNames.map((name) => (
          <Stack.Screen key={name} name={name} component={SCREENS[name] as ComponentType} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
