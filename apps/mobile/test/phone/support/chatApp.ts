import { randomUUID } from "node:crypto";
import { AppState } from "react-native";
import { createCrashReporterStandIn } from "../../../../../dev/harness/stand-ins/crashes";
import { createPrinterStandIn } from "../../../../../dev/harness/stand-ins/printer";
import { createMemoryStorage } from "../../../../../dev/harness/stand-ins/storage";
import { createAuthService } from "../../../services/auth/authService";
import { storageVault } from "../../../services/auth/storageVault";
import { createPhoneChat } from "../../../services/chat/phoneChat";
import { systemClock } from "../../../services/device/clock";
import { expoNetwork } from "../../../services/device/expoNetwork";
import { createAppStore } from "../../../store";
import { retire, signIn } from "../../../store/account";
import { PERMISSIONS, setSystemPermission } from "./nativeNotifications";

// The app's store with the phone's chat services, on fake timers. The API, `WebSocket` and `fetch` are mocks.

jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: { expoConfig: { extra: { pushProjectId: "project-id" } } },
}));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-notifications", () => {
  require("./nativeNotifications");
  return jest.requireActual("expo-notifications");
});

export const PARENT_ID = randomUUID();
export const COACH_ID = randomUUID();
export const PUSH_TOKEN = "ExponentPushToken[test]";

const ACCOUNT = {
  id: "account-id",
  email: "pat@rollaway.test",
  members: [
    { id: PARENT_ID, role: "parent", academyId: "academy-id" },
    { id: COACH_ID, role: "coach", academyId: "academy-id" },
  ],
};

export function buildSyncPage(changes = {}) {
  return { cursor: "cursor", horizon: "2027-01-01", serverTime: new Date().toISOString(), removals: [], changes };
}

export const api = {
  getAccount: jest.fn(async () => ({ item: ACCOUNT })),
  refresh: jest.fn(async () => ({ accessToken: "refreshed-token", refreshToken: "refresh-token" })),
  pull: jest.fn(),
  registerPush: jest.fn(async () => ({})),
  readThread: jest.fn(async () => ({})),
  logout: jest.fn(async () => ({})),
};

/** Every socket that the app has opened in this test, oldest first. */
export const sockets = [];

class MockWebSocket {
  OPEN = 1;
  readyState = 0;
  isClosed = false;
  sentFrames = [];

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(text) {
    this.sentFrames.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  emitOpen() {
    this.readyState = this.OPEN;
    this.onopen();
  }

  async emitFrame(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
    await flushPromises();
  }

  async emitClose() {
    this.onclose();
    await flushPromises();
  }
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

const appStateListeners = new Set();

export async function setAppState(state) {
  AppState.currentState = state;
  for (const listener of [...appStateListeners]) listener(state);
  await flushPromises();
}

const runningStores = [];

/** Signs in to an account with a parent and a coach membership. The parent is on screen. */
export async function launchApp() {
  const storage = createMemoryStorage();
  const sync = { send: (name, input) => api[name](input) };
  const auth = createAuthService(storageVault(storage), sync);
  const core = {
    apiUrl: "https://rollaway.test",
    storage,
    sync,
    auth,
    network: expoNetwork,
    clock: systemClock,
    newId: randomUUID,
  };
  const services = {
    ...core,
    ...createPhoneChat(core),
    files: { remove: async () => {} },
    crashes: createCrashReporterStandIn(),
    printer: createPrinterStandIn(),
  };
  const store = createAppStore(services);
  runningStores.push(store);
  await store.dispatch(signIn({ accessToken: "access-token", refreshToken: "refresh-token" }));
  await flushPromises();
  return { store, services };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  sockets.length = 0;
  globalThis.WebSocket = MockWebSocket;
  globalThis.fetch = jest.fn(async () => ({ ok: true, json: async () => ({ data: { expoPushToken: PUSH_TOKEN } }) }));
  api.pull.mockResolvedValue(buildSyncPage());
  setSystemPermission(PERMISSIONS.undetermined);
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  for (const store of runningStores.splice(0)) await store.dispatch(retire());
  jest.useRealTimers();
});
