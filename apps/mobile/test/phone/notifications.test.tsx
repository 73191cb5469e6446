import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import { Provider } from "react-redux";
import { RootStack } from "../../app/RootStack";
import { NoticeTaps } from "../../components/notices/NoticeTaps";
import { ServicesContext } from "../../hooks/useServices";
import { signOut } from "../../store/account";
import { syncNow } from "../../store/calls";
import { selectBellBadge } from "../../store/chat/badges";
import { requestPushPermission } from "../../store/chat/pushTask";
import {
  api,
  buildSyncPage,
  COACH_ID,
  flushPromises,
  launchApp,
  PARENT_ID,
  PUSH_TOKEN,
  setAppState,
} from "./support/chatApp";
import {
  channelManager,
  PERMISSIONS,
  permissionsModule,
  receiveInForeground,
  setSystemPermission,
  tapNotification,
  tokenManager,
} from "./support/nativeNotifications";

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

// The real root navigator, with empty screens.
jest.mock("../../app/screens", () => {
  const EmptyScreen = () => null;
  const { ROUTE_NAMES } = require("../../lib/routeTable");
  return { SCREENS: Object.fromEntries(ROUTE_NAMES.map((name) => [name, EmptyScreen])) };
});

function buildNotice(kind, memberId = PARENT_ID) {
  return { id: "notice-id", kind, memberId, athleteId: "athlete-id", subjectId: "subject-id" };
}

async function renderNavigator({ store, services }) {
  const navigation = createNavigationContainerRef();
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <NavigationContainer ref={navigation}>
          <RootStack />
          <NoticeTaps />
        </NavigationContainer>
      </Provider>
    </ServicesContext>,
  );
  await act(flushPromises);
  return navigation;
}

function listRouteNames(navigation) {
  return navigation.getRootState().routes.map(({ name }) => name);
}

describe("registration", () => {
  test("launching never opens the permission dialog", async () => {
    await launchApp();
    expect(permissionsModule.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test("granting the permission registers the device's Expo token", async () => {
    const { store } = await launchApp();
    permissionsModule.requestPermissionsAsync.mockImplementationOnce(() => setSystemPermission(PERMISSIONS.granted));
    await store.dispatch(requestPushPermission());
    await flushPromises();
    expect(api.registerPush.mock.calls).toEqual([[{ body: { token: PUSH_TOKEN } }]]);
  });

  test("the token is requested for the configured project", async () => {
    setSystemPermission(PERMISSIONS.granted);
    await launchApp();
    expect(JSON.parse(fetch.mock.lastCall[1].body)).toMatchObject({
      projectId: "project-id",
      deviceToken: "device-token",
    });
  });

  test("a notification channel is created on Android only", async () => {
    const { store } = await launchApp();
    await store.dispatch(requestPushPermission());
    const channelIds = channelManager.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    expect(channelIds).toEqual(Platform.OS === "android" ? ["news"] : []);
  });

  test("a failed token request is retried", async () => {
    setSystemPermission(PERMISSIONS.granted);
    fetch.mockRejectedValueOnce(new TypeError("Network request failed"));
    await launchApp();
    expect(api.registerPush).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1000);
    expect(api.registerPush).toHaveBeenCalledTimes(1);
  });

  test("signing out unregisters the device", async () => {
    setSystemPermission(PERMISSIONS.granted);
    const { store } = await launchApp();
    await store.dispatch(signOut());
    await flushPromises();
    expect(tokenManager.unregisterForNotificationsAsync).toHaveBeenCalled();
  });
});

describe.each(["denied", "disabledInSettings"])("with the permission %s", (permissionName) => {
  beforeEach(() => setSystemPermission(PERMISSIONS[permissionName]));

  test("no token is requested", async () => {
    await launchApp();
    expect(fetch).not.toHaveBeenCalled();
  });

  test("the bell still counts notices", async () => {
    api.pull.mockResolvedValue(buildSyncPage({ notices: [{ ...buildNotice("result"), readAt: null }] }));
    const { store } = await launchApp();
    expect(selectBellBadge(store.getState())).toBe(1);
  });

  test("requesting it opens the system settings", async () => {
    const { store } = await launchApp();
    await store.dispatch(requestPushPermission());
    expect(openSettings).toHaveBeenCalled();
  });

  test("granting it in the system settings registers the device on return", async () => {
    await launchApp();
    await setAppState("background");
    setSystemPermission(PERMISSIONS.granted);
    await setAppState("active");
    expect(api.registerPush).toHaveBeenCalledTimes(1);
  });
});

describe("a push received in the foreground", () => {
  test.each([
    ["shows a banner for a result", "result", PARENT_ID, true],
    ["shows no banner for a message to the membership on screen", "message", PARENT_ID, false],
    ["shows a banner for a message to another membership", "message", COACH_ID, true],
  ])("%s", async (_, kind, memberId, shouldShowBanner) => {
    await renderNavigator(await launchApp());
    expect(await receiveInForeground(buildNotice(kind, memberId))).toMatchObject({ shouldShowBanner });
  });
});

describe("a tap that launches the app", () => {
  test.each([
    ["message", "Thread", { athleteId: "athlete-id", withId: "subject-id" }],
    ["result", "Session", { sessionId: "subject-id" }],
    ["cancellation", "Session", { sessionId: "subject-id" }],
    ["mastery", "SkillProgress", { athleteId: "athlete-id", skillId: "subject-id" }],
  ])("on a %s push opens %s above the tabs", async (kind, name, params) => {
    await tapNotification(buildNotice(kind));
    const navigation = await renderNavigator(await launchApp());
    expect(navigation.getRootState().routes).toMatchObject([{ name: "Tabs" }, { name, params }]);
  });

  test("on a feedback push pulls the feedback and opens its clip", async () => {
    await tapNotification(buildNotice("feedback"));
    const app = await launchApp();
    api.pull.mockResolvedValue(buildSyncPage({ feedback: [{ id: "subject-id", videoId: "video-id" }] }));
    const navigation = await renderNavigator(app);
    expect(navigation.getCurrentRoute()).toMatchObject({ name: "Watch", params: { videoId: "video-id" } });
  });

  test("on a push for withdrawn feedback opens the inbox", async () => {
    await tapNotification(buildNotice("feedback"));
    expect(listRouteNames(await renderNavigator(await launchApp()))).toEqual(["Tabs", "Inbox"]);
  });

  test("switches to the membership that the push was sent to", async () => {
    await tapNotification(buildNotice("message", COACH_ID));
    const app = await launchApp();
    expect(listRouteNames(await renderNavigator(app))).toEqual(["Tabs", "Thread"]);
    expect(app.store.getState().account.memberId).toBe(COACH_ID);
  });

  test("waits for the first sync when there is no cache", async () => {
    await tapNotification(buildNotice("message"));
    api.pull.mockRejectedValueOnce(new Error("pull failed"));
    const app = await launchApp();
    const navigation = await renderNavigator(app);
    expect(listRouteNames(navigation)).toEqual(["FirstSync"]);
    await act(() => app.store.dispatch(syncNow()));
    expect(listRouteNames(navigation)).toEqual(["Tabs", "Thread"]);
  });

  test("is ignored when the push was sent to another account", async () => {
    await tapNotification(buildNotice("message", "other-member-id"));
    expect(listRouteNames(await renderNavigator(await launchApp()))).toEqual(["Tabs"]);
  });

  test("isn't handled again when the navigator remounts", async () => {
    await tapNotification(buildNotice("message"));
    const app = await launchApp();
    await renderNavigator(app);
    screen.unmount();
    expect(listRouteNames(await renderNavigator(app))).toEqual(["Tabs"]);
  });
});

test("a tap while the app is running opens the push's screen", async () => {
  const navigation = await renderNavigator(await launchApp());
  await act(() => tapNotification(buildNotice("message")));
  expect(listRouteNames(navigation)).toEqual(["Tabs", "Thread"]);
});
