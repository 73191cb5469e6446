import type { Thread } from "@rollaway/contracts";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { WebSocket } from "ws";
import { type Device, openDevice } from "../../../../dev/harness/device";
import { createWorld, type World } from "../../../../dev/harness/world";
import { createThread, getParticipants, listMessageBodies, sendMessage } from "../../../api/test/support/chat";
import { DAY, serverForFile } from "../../../api/test/support/server";
import { createSocketChat } from "../../services/chat/socketChat";
import { systemClock } from "../../services/device/clock";
import { sendMessage as queueMessage, selectLocalMessages } from "../../store/chat/messages";

// The app's store and socket client, against the real server.
const server = serverForFile();
let world: World;
let thread: Thread;
let device: Device;
/** The device's sockets that the server has authenticated, oldest first. */
let readySockets: WebSocket[];

class RecordingSocket extends WebSocket {
  constructor(url) {
    super(url);
    this.on("message", (data) => {
      if (JSON.parse(String(data)).type === "ready") readySockets.push(this);
    });
  }
}

function listLocalBodies() {
  return selectLocalMessages(device.getState(), thread.id).map(({ body }) => body);
}

beforeEach(async () => {
  world = await createWorld(server);
  thread = await createThread(world);
  readySockets = [];
  const chat = createSocketChat({ apiUrl: server.url, clock: systemClock }, RecordingSocket);
  device = await openDevice(server.url, { chat });
  await device.signIn(world.parent);
  await vi.waitUntil(() => readySockets.length === 1, { timeout: 20_000 });
  await device.sync();
});

afterEach(() => device.stop());

test("an incoming message reaches the store without a manual sync", async () => {
  await sendMessage(world.coach, thread, "Hello");
  await expect.poll(listLocalBodies).toEqual(["Hello"]);
});

test("an outgoing message travels by socket and by the sync call, and is stored once", async () => {
  const sendFrame = vi.spyOn(readySockets[0], "send");
  device.dispatch(queueMessage(getParticipants(world), { body: "Hello" }));
  await device.sync();
  expect(JSON.parse(sendFrame.mock.lastCall[0])).toMatchObject({ type: "message.send", body: "Hello" });
  expect(await listMessageBodies(world.coach, thread)).toEqual(["Hello"]);
  expect(listLocalBodies()).toEqual(["Hello"]);
});

test("a message sent while the socket was down arrives after the reconnect", async () => {
  readySockets[0].terminate();
  await sendMessage(world.coach, thread, "Sent while disconnected");
  await expect.poll(() => readySockets.length).toBe(2);
  await expect.poll(listLocalBodies).toEqual(["Sent while disconnected"]);
});

test("the socket reconnects after the access token has expired", async () => {
  server.travel(DAY);
  readySockets[0].terminate();
  await expect.poll(() => readySockets.length).toBe(2);
});

test("a removed member's open app wipes its cache without a manual sync", async () => {
  await world.admin.call("removeMember", { params: world.parent });
  await expect.poll(() => device.getState().replica.caches).toEqual({});
});

test("a password change elsewhere marks the open app's sign-in as expired", async () => {
  const body = { currentPassword: world.parent.password, password: "another long phrase" };
  await world.parent.call("changePassword", { body });
  await expect.poll(() => device.getState().account.expired).toBe(true);
});
