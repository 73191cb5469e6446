import { Platform } from "react-native";

// Mocks of expo-notifications' native modules. The library's own JavaScript runs on top of them.

function createEmitterMock(moduleName) {
  const subscriptions = new Set();
  return {
    __expo_module_name__: moduleName,
    addListener(eventName, listener) {
      const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
      subscriptions.add(subscription);
      return subscription;
    },
    emit(eventName, event) {
      const matching = [...subscriptions].filter((subscription) => subscription.eventName === eventName);
      return Promise.all(matching.map(({ listener }) => listener(event)));
    },
  };
}

let lastResponse = null;

const responseEmitter = {
  ...createEmitterMock("ExpoNotificationsEmitter"),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse() {
    lastResponse = null;
  },
};
const foregroundHandler = {
  ...createEmitterMock("ExpoNotificationsHandlerModule"),
  handleNotificationAsync: jest.fn(),
};

export const permissionsModule = { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() };
export const channelManager = { setNotificationChannelAsync: jest.fn() };
export const tokenManager = {
  ...createEmitterMock("ExpoPushTokenManager"),
  getDevicePushTokenAsync: async () => "device-token",
  unregisterForNotificationsAsync: jest.fn(),
};

Object.assign(globalThis.expo.modules, {
  ExpoNotificationsEmitter: responseEmitter,
  ExpoNotificationsHandlerModule: foregroundHandler,
  ExpoNotificationPermissionsModule: permissionsModule,
  ExpoNotificationChannelManager: channelManager,
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoPushTokenManager: tokenManager,
  NotificationsServerRegistrationModule: {
    getInstallationIdAsync: async () => "installation-id",
    getRegistrationInfoAsync: async () => null,
    setRegistrationInfoAsync: async () => {},
  },
});

export const PERMISSIONS = {
  undetermined: { status: "undetermined", granted: false, canAskAgain: true },
  granted: { status: "granted", granted: true, canAskAgain: true },
  denied: { status: "denied", granted: false, canAskAgain: false },
  disabledInSettings: { status: "denied", granted: true, canAskAgain: true },
};

export function setSystemPermission(permission) {
  permissionsModule.getPermissionsAsync.mockResolvedValue(permission);
}

/** Android passes a remote push's data as a JSON string, and iOS as an object. */
function buildNotification(data) {
  const content = Platform.OS === "android" ? { dataString: JSON.stringify(data) } : { data };
  return { request: { content } };
}

/** With no listener subscribed, this is a tap that launches the app. */
export function tapNotification(data) {
  lastResponse = { notification: buildNotification(data) };
  return responseEmitter.emit("onDidReceiveNotificationResponse", lastResponse);
}

/** Resolves to the presentation behaviour that the app chose. */
export async function receiveInForeground(data) {
  await foregroundHandler.emit("onHandleNotification", {
    id: "notification-id",
    notification: buildNotification(data),
  });
  return foregroundHandler.handleNotificationAsync.mock.lastCall[1];
}
