import { HEARTBEAT_MS } from "@rollaway/contracts";
import { chooseMember, signOut } from "../../store/account";
import { api, COACH_ID, flushPromises, launchApp, PARENT_ID, setAppState, sockets } from "./support/chatApp";

async function acceptLatestSocket() {
  const socket = sockets.at(-1);
  socket.emitOpen();
  await socket.emitFrame({ type: "ready" });
  return socket;
}

function listOpenSockets() {
  return sockets.filter((socket) => !socket.isClosed);
}

/** Closes the latest socket, and resolves to the time until the app opens the next. */
async function measureReconnectDelayMs() {
  const socketCount = sockets.length;
  const closedAt = Date.now();
  await sockets.at(-1).emitClose();
  while (sockets.length === socketCount) await jest.advanceTimersToNextTimerAsync();
  return Date.now() - closedAt;
}

test("the access token is sent in the first frame, not in the URL", async () => {
  await launchApp();
  const socket = await acceptLatestSocket();
  expect(socket.url).toBe("wss://rollaway.test/ws");
  expect(socket.sentFrames).toEqual([{ type: "auth", accessToken: "access-token", memberId: PARENT_ID }]);
});

test("an expired access token is refreshed for the next connection", async () => {
  await launchApp();
  sockets[0].emitOpen();
  await sockets[0].emitFrame({ type: "error", code: "signed_out", error: "Sign in again." });
  expect((await acceptLatestSocket()).sentFrames).toMatchObject([{ accessToken: "refreshed-token" }]);
});

test("a sync frame triggers a pull", async () => {
  await launchApp();
  const socket = await acceptLatestSocket();
  api.pull.mockClear();
  await socket.emitFrame({ type: "sync" });
  await jest.advanceTimersByTimeAsync(1000);
  expect(api.pull).toHaveBeenCalled();
});

test("a frame of an unknown type leaves the socket open", async () => {
  await launchApp();
  const socket = await acceptLatestSocket();
  await socket.emitFrame({ type: "typing" });
  expect(socket.isClosed).toBe(false);
});

describe("reconnecting", () => {
  // Removes the jitter, so that each delay is at its maximum.
  beforeEach(() => void jest.spyOn(Math, "random").mockReturnValue(1));
  afterEach(() => Math.random.mockRestore());

  test("the delay doubles with each failure, up to 30 s", async () => {
    await launchApp();
    const delaysMs = [];
    while (delaysMs.length < 7) delaysMs.push(await measureReconnectDelayMs());
    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  test("a successful connection resets the delay", async () => {
    await launchApp();
    await measureReconnectDelayMs();
    await measureReconnectDelayMs();
    await acceptLatestSocket();
    expect(await measureReconnectDelayMs()).toBe(1000);
  });

  test("a successful connection triggers a pull", async () => {
    await launchApp();
    await measureReconnectDelayMs();
    api.pull.mockClear();
    await acceptLatestSocket();
    expect(api.pull).toHaveBeenCalled();
  });
});

describe("heartbeat", () => {
  test("regular heartbeats keep the socket open", async () => {
    await launchApp();
    const socket = await acceptLatestSocket();
    for (let index = 0; index < 3; index++) {
      await jest.advanceTimersByTimeAsync(HEARTBEAT_MS);
      await socket.emitFrame({ type: "heartbeat" });
    }
    expect(socket.isClosed).toBe(false);
  });

  test("a missed heartbeat replaces the socket", async () => {
    await launchApp();
    await acceptLatestSocket();
    await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_MS);
    expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });
});

describe("app lifecycle", () => {
  test("no socket is open in the background", async () => {
    await launchApp();
    await acceptLatestSocket();
    await setAppState("background");
    await jest.advanceTimersByTimeAsync(5000);
    expect(listOpenSockets()).toEqual([]);
  });

  test("returning to the foreground opens one socket without a delay", async () => {
    await launchApp();
    await setAppState("background");
    await setAppState("active");
    expect(listOpenSockets()).toHaveLength(1);
  });

  test("switching membership replaces the socket with one for the new member", async () => {
    const { store } = await launchApp();
    await acceptLatestSocket();
    await store.dispatch(chooseMember(COACH_ID));
    await flushPromises();
    await acceptLatestSocket();
    expect(listOpenSockets()).toMatchObject([{ sentFrames: [{ memberId: COACH_ID }] }]);
  });

  test("signing out closes the socket", async () => {
    const { store } = await launchApp();
    await acceptLatestSocket();
    await store.dispatch(signOut());
    expect(listOpenSockets()).toEqual([]);
  });
});
