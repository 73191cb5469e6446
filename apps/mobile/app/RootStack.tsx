import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useAppSelector } from "../hooks/useStore";
import type { Routes } from "../lib/routes";
import { selectAudience } from "./audience";
import { screens } from "./screens";

const Stack = createNativeStackNavigator<Routes>();

export function RootStack(): ReactElement {
  const audience = useAppSelector(selectAudience);
  const memberId = useAppSelector((state) => state.account.memberId);
  const isExpired = useAppSelector((state) => state.account.expired);
  const allowed = screens.filter(
    ([, entry]) => entry.for.includes(audience) || (isExpired && entry.for.includes("expired")),
  );
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: useReducedMotion() ? "none" : "default" }}>
      {/* A new key drops every open screen, so nothing that one membership saw stays up for the next. */}
      <Stack.Group navigationKey={`${audience} ${memberId}`}>
        {allowed.map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
