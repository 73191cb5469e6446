import { NavigationContainer } from "@react-navigation/native";
import { configureStore } from "@reduxjs/toolkit";
import { act, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { Provider } from "react-redux";
import { CrashRetryContext } from "../../app/CrashBoundary";
import { useLinkingProps } from "../../app/linking";
import { RootStack } from "../../app/RootStack";
import { ServicesContext } from "../../hooks/useServices";

jest.mock("expo-linking", () => ({ createURL: () => "rollaway:///" }));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock("../../app/RoleTabs", () => ({ TABS: {} }));
jest.mock("../../app/screens", () => {
  const { Text } = require("react-native");
  const RouteLabel = ({ route }) => <Text>{[route.name, route.params?.sessionId].join(" ")}</Text>;
  const { ROUTE_NAMES } = require("../../lib/routeTable");
  return { SCREENS: Object.fromEntries(ROUTE_NAMES.map((name) => [name, RouteLabel])) };
});

const SESSION_URL = "rollaway://app/sessions/42";
const ACCOUNT = { account: { members: [{ id: "member", role: "parent" }] }, memberId: "member" };
const SIGNED_OUT = { account: {}, replica: { caches: {} } };
const FIRST_SYNC = { account: ACCOUNT, replica: { caches: {} } };
const SYNCED = { account: ACCOUNT, replica: { caches: { member: {} } } };

function AppNavigation() {
  return (
    <NavigationContainer {...useLinkingProps()}>
      <RootStack />
    </NavigationContainer>
  );
}

/** Resolves to a function that moves the store through the given states. */
async function launchApp({ state, initialUrl = null, isCrashRetry = false }) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const store = configureStore({ reducer: (current = state, action) => action.payload ?? current });
  render(
    <ServicesContext value={{ apiUrl: "https://rollaway.test" }}>
      <Provider store={store}>
        <CrashRetryContext value={isCrashRetry}>
          <AppNavigation />
        </CrashRetryContext>
      </Provider>
    </ServicesContext>,
  );
  // Flushes the `getInitialURL` promise.
  await act(async () => {});
  return (...states) => {
    for (const payload of states) act(() => void store.dispatch({ type: "stateReplaced", payload }));
  };
}

function openUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
}

test("a launch URL opens after sign-in and the first sync", async () => {
  const setStates = await launchApp({ state: SIGNED_OUT, initialUrl: SESSION_URL });
  expect(screen.getByText("SignIn")).toBeTruthy();
  setStates(FIRST_SYNC, SYNCED);
  expect(screen.getByText("Session 42")).toBeTruthy();
});

test("a URL received on the sign-in screen opens after sign-in", async () => {
  const setStates = await launchApp({ state: SIGNED_OUT });
  openUrl(SESSION_URL);
  expect(screen.getAllByText("SignIn", { includeHiddenElements: true })).toHaveLength(1);
  setStates(FIRST_SYNC, SYNCED);
  expect(screen.getByText("Session 42")).toBeTruthy();
});

test("a sign-in URL whose next parameter is another site opens the tabs", async () => {
  const initialUrl = `rollaway://app/sign-in?next=${encodeURIComponent("https://elsewhere.test/")}`;
  const setStates = await launchApp({ state: SIGNED_OUT, initialUrl });
  setStates(SYNCED);
  expect(screen.getByText("Tabs")).toBeTruthy();
});

test("a URL received during the first sync opens after it", async () => {
  const setStates = await launchApp({ state: FIRST_SYNC });
  openUrl(SESSION_URL);
  setStates(SYNCED);
  expect(screen.getByText("Session 42")).toBeTruthy();
});

test("a deferred URL doesn't open again after the next sign-in", async () => {
  const setStates = await launchApp({ state: SIGNED_OUT, initialUrl: SESSION_URL });
  setStates(SYNCED, SIGNED_OUT, SYNCED);
  expect(screen.getByText("Tabs")).toBeTruthy();
});

test("a deferred URL that the role can't open is dropped", async () => {
  const setStates = await launchApp({ state: SIGNED_OUT, initialUrl: "rollaway://app/members" });
  setStates(SYNCED);
  expect(screen.getByText("Tabs")).toBeTruthy();
});

test("an invite URL opens immediately when signed out", async () => {
  await launchApp({ state: SIGNED_OUT });
  openUrl("https://rollaway.test/invite/token");
  expect(screen.getByText("AcceptInvite")).toBeTruthy();
});

test("a retry after a crash ignores the launch URL", async () => {
  await launchApp({ state: SYNCED, initialUrl: SESSION_URL, isCrashRetry: true });
  expect(screen.getByText("Tabs")).toBeTruthy();
});
