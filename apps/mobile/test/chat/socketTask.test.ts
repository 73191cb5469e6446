import { randomUUID } from "node:crypto";
import type { Thread } from "@rollaway/contracts";
import { afterEach, beforeAll, beforeEach, expect, test, vi } from "vitest";
import { type Device, openDevice } from "../../../../dev/harness/device";
import type { ChatStandIn } from "../../../../dev/harness/stand-ins/chat";
import { createWorld, type World } from "../../../../dev/harness/world";
import { createThread, getParticipants } from "../../../api/test/support/chat";
import { serverForFile } from "../../../api/test/support/server";
import { selectLocalMessages, sendMessage } from "../../store/chat/messages";

// The store with the in-process chat stand-in. Timers never fire, so no sync runs between a test's steps.
const PAUSED_CLOCK = { now: () => Date.now(), after: () => () => {} };

const server = serverForFile();
let world: World;
let thread: Thread;
let device: Device;
let chat: ChatStandIn;

function emitMessage(fields) {
  const message = { id: randomUUID(), threadId: thread.id, senderId: world.coach.id, body: "Hello", ...fields };
  chat.emitFrame({ type: "message.new", message });
}

function queueMessage(body) {
  device.dispatch(sendMessage(getParticipants(world), { body }));
}

function listLocalPositions() {
  return selectLocalMessages(device.getState(), thread.id).map(({ position }) => position);
}

beforeAll(async () => {
  world = await createWorld(server);
  thread = await createThread(world);
});

beforeEach(async () => {
  device = await openDevice(server.url, { clock: PAUSED_CLOCK });
  chat = device.services.chat;
  chat.setOpen(true);
  await device.signIn(world.parent);
  await vi.waitUntil(chat.isConnected);
  await device.sync();
});

afterEach(() => device.stop());

test("consecutive messages from the socket show before the next pull", () => {
  emitMessage({ position: 1 });
  emitMessage({ position: 2 });
  expect(listLocalPositions()).toEqual([1, 2]);
});

test("a message that follows a gap waits for the next pull", () => {
  emitMessage({ position: 1 });
  emitMessage({ position: 3 });
  expect(listLocalPositions()).toEqual([1]);
});

test("the server's echo replaces the queued copy of a message", () => {
  queueMessage("First");
  emitMessage({ id: chat.sent[0].id, position: 1 });
  expect(listLocalPositions()).toEqual([1]);
});

test("a second message is sent only after the server echoes the first", () => {
  queueMessage("First");
  queueMessage("Second");
  expect(chat.sent).toMatchObject([{ body: "First" }]);
  emitMessage({ id: chat.sent[0].id, position: 1 });
  expect(chat.sent).toMatchObject([{ body: "First" }, { body: "Second" }]);
});
