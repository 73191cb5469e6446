import { fork } from "node:child_process";
import { once } from "node:events";
import { dirname, join } from "node:path";
import { runInThisContext } from "node:vm";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { Provider } from "react-redux";
import { DEMO_LOGINS, DEMO_PASSWORD } from "../../../../dev/logins";
import "./support/nativeNotifications";
import "./support/nativeViews";
import { createRoot } from "../../app/createRoot";
import { createPhoneServices } from "../../services/phoneServices";
import { retire } from "../../store/account";

// The whole app, with the phone's services, against a real server that holds the demo academy.

const EXPECTED_TABS = {
  admin: ["Home", "Sessions", "Athletes", "Academy", "Messages"],
  coach: ["Home", "Sessions", "Athletes", "Videos", "Messages"],
  parent: ["Home", "Progress", "Sessions", "Videos", "Messages"],
  athlete: ["Home", "Progress", "Sessions", "Videos"],
};
const WAIT_OPTIONS = { timeout: 30_000, interval: 200 };

// React Native's networking needs native modules, so the test uses Node's, from outside Jest's sandbox.
for (const name of ["fetch", "AbortController"]) globalThis[name] = runInThisContext(name);
globalThis.WebSocket = require(join(dirname(require.resolve("ws/package.json")), "index.js"));

const serverProcess = fork(require.resolve("../../../../dev/harness/demo-server.ts"), {
  execArgv: ["--import", "tsx"],
  stdio: ["ignore", "ignore", "inherit", "ipc"],
});
const serverReady = once(serverProcess, "message").then(([server]) => server);
const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
const runningStores = [];

jest.setTimeout(300_000);
beforeAll(() => serverReady);
afterAll(async () => {
  serverProcess.disconnect();
  await once(serverProcess, "exit");
});
afterEach(async () => {
  for (const store of runningStores.splice(0)) await store.dispatch(retire());
  await AsyncStorage.clear();
  // Real network replies and timers update state outside `act`.
  const errors = consoleError.mock.calls.filter(([message]) => !String(message).includes("not wrapped in act"));
  expect(errors).toEqual([]);
});

async function launchAndSignIn(role) {
  consoleError.mockClear();
  const Root = createRoot(createPhoneServices((await serverReady).url));
  render(<Root />);
  runningStores.push(screen.UNSAFE_getByType(Provider).props.store);
  fireEvent.changeText(await screen.findByLabelText("E-mail", {}, WAIT_OPTIONS), DEMO_LOGINS[role].email);
  fireEvent.changeText(screen.getByLabelText("Password"), DEMO_PASSWORD);
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
  await screen.findByRole("tab", { name: "Home" }, WAIT_OPTIONS);
}

function getScreenTitle() {
  return screen.getAllByRole("heading").findLast((heading) => heading.props["aria-level"] === 1);
}

async function expectScreenToOpen(openScreen) {
  const previousTitle = getScreenTitle();
  act(openScreen);
  await waitFor(() => {
    expect(getScreenTitle() === previousTitle).toBe(false);
    expect(screen.queryAllByLabelText("Loading")).toHaveLength(0);
  }, WAIT_OPTIONS);
  expect(screen.queryAllByText(/Not found|took a fall|Can't connect/)).toHaveLength(0);
}

function openUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({ url });
}

describe.each(Object.keys(EXPECTED_TABS))("%s", (role) => {
  test("each tab renders", async () => {
    await launchAndSignIn(role);
    const tabs = screen.getAllByRole("tab");
    expect(tabs.map((tab) => tab.props.accessibilityLabel.split(",")[0])).toEqual(EXPECTED_TABS[role]);
    for (const tab of tabs.slice(1)) await expectScreenToOpen(() => fireEvent.press(tab));
  });

  test("each screen renders from its deep link", async () => {
    await launchAndSignIn(role);
    for (const { path } of (await serverReady).linksByRole[role]) {
      await expectScreenToOpen(() => openUrl(`rollaway:/${path}`));
      await expectScreenToOpen(() => openUrl("rollaway://app/home"));
    }
  });
});

test("a tap in the logger is counted and synced", async () => {
  await launchAndSignIn("coach");
  const { path } = (await serverReady).linksByRole.coach.find(({ name }) => name === "Logger");
  await expectScreenToOpen(() => openUrl(`rollaway:/${path}`));
  fireEvent.press(screen.getAllByRole("button", { name: "+Landed" })[0]);
  expect(screen.queryByLabelText("Sync status: All synced")).toBeNull();
  await screen.findByLabelText("Sync status: All synced", {}, WAIT_OPTIONS);
  expect(screen.getByRole("button", { name: /^Undo .*, landed$/ })).toBeOnTheScreen();
});
