import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import type { Routes } from "../lib/routes";
import { TABS } from "./RoleTabs";
import { screens } from "./screens";

export function createLinking(apiUrl: string): LinkingOptions<Routes> {
  const tabs = Object.fromEntries(
    Object.values(TABS)
      .flat()
      .map(({ name }) => [name, name.toLowerCase()]),
  );
  const paths = screens.map(([name, { path }]) => [name, name === "Tabs" ? { path, screens: tabs } : path]);
  return {
    prefixes: [createURL("/"), "rollaway://", apiUrl],
    // A screen opened by its address has the tabs behind it.
    config: { initialRouteName: "Tabs", screens: Object.fromEntries(paths) },
  };
}
