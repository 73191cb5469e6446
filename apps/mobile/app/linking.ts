import {
  getActionFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type NavigationAction,
  type NavigationContainerRefWithCurrent,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createURL } from "expo-linking";
import { useContext, useEffect, useMemo, useRef } from "react";
import { useStore } from "react-redux";
import { useServices } from "../hooks/useServices";
import { useAppSelector } from "../hooks/useStore";
import type { Routes } from "../lib/routes";
import { canOpenRoute, ROUTE_TABLE, type RouteName } from "../lib/routeTable";
import type { RootState } from "../store";
import { selectAudience } from "./audience";
import { CrashRetryContext } from "./CrashBoundary";
import { TABS } from "./RoleTabs";

interface DeferredLink {
  screenName: RouteName;
  action: NavigationAction;
}

interface LinkingProps {
  ref: NavigationContainerRefWithCurrent<Routes>;
  linking: LinkingOptions<Routes>;
  initialState: InitialState | undefined;
}

/** For an audience without `Tabs`, the stack falls back to that audience's first screen. */
const FIRST_SCREEN_STATE: InitialState = { routes: [{ name: "Tabs" }] };

function buildLinkingConfig(): LinkingOptions<Routes>["config"] {
  const tabs = Object.fromEntries(
    Object.values(TABS)
      .flat()
      .map(({ name }) => [name, name.toLowerCase()]),
  );
  const paths = Object.entries(ROUTE_TABLE).map(([name, { path }]) => [
    name,
    name === "Tabs" ? { path, screens: tabs } : path,
  ]);
  // `initialRouteName` puts the tabs beneath a screen that is opened by its URL.
  return { initialRouteName: "Tabs", screens: Object.fromEntries(paths) };
}

/** The `next` parameter of a sign-in `path`, or any other `path` unchanged. */
function getTargetPath(path: string, config: Parameters<typeof getStateFromPath>[1]): string {
  const route = getStateFromPath(path, config)?.routes.at(-1);
  const params: { next?: unknown } = route?.params ?? {};
  return route?.name === "SignIn" && typeof params.next === "string" ? params.next : path;
}

/** The `NavigationContainer` props for deep links. A link that needs a sign-in or the first sync is deferred until then. */
export function useLinkingProps(): LinkingProps {
  const { apiUrl } = useServices();
  const store = useStore<RootState>();
  const audience = useAppSelector(selectAudience);
  const isCrashRetry = useContext(CrashRetryContext);
  const navigationRef = useNavigationContainerRef<Routes>();
  const deferredLink = useRef<DeferredLink>(undefined);

  const linking = useMemo(
    (): LinkingOptions<Routes> => ({
      prefixes: [createURL("/"), "rollaway://", apiUrl],
      config: buildLinkingConfig(),
      getStateFromPath(path, config) {
        const targetPath = getTargetPath(path, config);
        const state = getStateFromPath(targetPath, config);
        const screenName = state?.routes.at(-1)?.name as RouteName | undefined;
        const action = state && getActionFromState(state, config);
        if (!screenName || !action) return state;
        const currentAudience = selectAudience(store.getState());
        const needsSignIn = currentAudience === "signedOut" && !canOpenRoute("signedOut", screenName);
        const isDeferred = needsSignIn || currentAudience === "firstSync";
        deferredLink.current = isDeferred ? { screenName, action } : undefined;
        // `next` keeps the link in the URL, so that it survives a reload.
        if (needsSignIn) return { routes: [{ name: "SignIn", params: { next: targetPath } }] };
        return isDeferred ? undefined : state;
      },
    }),
    [apiUrl, store],
  );

  useEffect(() => {
    const link = deferredLink.current;
    if (!link || audience === "signedOut" || audience === "firstSync") return;
    deferredLink.current = undefined;
    if (!canOpenRoute(audience, link.screenName)) return;
    const openLink = (): void => navigationRef.dispatch(link.action);
    if (!navigationRef.isReady()) return navigationRef.addListener("ready", openLink);
    openLink();
  }, [audience, navigationRef]);

  // `initialState` overrides the initial URL, which may be that of the screen that crashed.
  return { ref: navigationRef, linking, initialState: isCrashRetry ? FIRST_SCREEN_STATE : undefined };
}
