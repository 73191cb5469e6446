import type { Thread } from "@rollaway/contracts";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { logIn, type Person } from "../../../../dev/harness/person";
import { openSocket, type TestSocket } from "../../../../dev/harness/socket";
import { createWorld, type World } from "../../../../dev/harness/world";
import { signal } from "../../src/services/signal.service";
import { buildMessage, createThread, listMessageBodies, sendMessage } from "../support/chat";
import { pullAll, serverForFile } from "../support/server";

const server = serverForFile();
let world: World;
let thread: Thread;
let parentSocket: TestSocket;

async function openParentThread() {
  world = await createWorld(server);
  thread = await createThread(world);
  parentSocket = await openSocket(server.url, world.parent);
  await sendMessage(world.coach, thread, "About Ava");
  await parentSocket.next("message.new");
  await parentSocket.next("sync");
}

describe("removing a member", () => {
  beforeAll(async () => {
    await openParentThread();
    await world.admin.call("removeMember", { params: world.parent });
  });

  test("closes their open socket", async () => {
    expect(await parentSocket.closed).toEqual({ code: 4403, reason: "not_a_member" });
  });

  test("refuses their next socket", async () => {
    await expect(openSocket(server.url, world.parent)).rejects.toThrow("4403");
  });

  test("closes their threads to new messages", async () => {
    expect(await sendMessage(world.coach, thread)).toMatchObject({ error: "This person has left the academy." });
  });
});

describe("unlinking a parent", () => {
  let cursor: string;

  beforeAll(async () => {
    await openParentThread();
    ({ cursor } = await pullAll(world.parent));
    await world.admin.call("updateMember", { params: world.parent, body: { athleteIds: [] } });
    await parentSocket.next("sync");
  });

  test("resets their next sync, without the thread or the athlete", async () => {
    const pulled = await pullAll(world.parent, cursor);
    expect(pulled.reset).toBe(true);
    expect(JSON.stringify(pulled)).not.toMatch(new RegExp(`${thread.id}|${world.athlete.id}`));
  });

  test("drops events that were already in flight to their open socket", async () => {
    const frameCount = parentSocket.frames.length;
    const publishSignal = (payload) => signal(server.context.db, [world.parent.id], payload);
    await publishSignal({ type: "message.new", threadId: thread.id, first: 1, last: 1 });
    await publishSignal({ type: "message.read", threadId: thread.id, upTo: 1, athleteId: world.athlete.id });
    // Signals are handled in order, so this frame follows any that the first two produced.
    await publishSignal({ type: "sync" });
    await parentSocket.next("sync");
    expect(JSON.stringify(parentSocket.frames.slice(frameCount))).not.toContain(thread.id);
  });

  test("refuses a message from their open socket", async () => {
    parentSocket.send({ type: "message.send", ...buildMessage(thread) });
    expect(await parentSocket.next("message.result")).toMatchObject({ status: "refused" });
  });

  test("makes the thread read-only for the coach", async () => {
    expect(await sendMessage(world.coach, thread)).toMatchObject({ status: "refused" });
    expect(await listMessageBodies(world.coach, thread)).toEqual(["About Ava"]);
  });
});

describe("a parent signed in on two devices", () => {
  const SIGNED_OUT = { code: 4401, reason: "signed_out" };
  const NEW_PASSWORD = "another long phrase";
  let parent: Person;
  let thisDevice: { token: string; socket: TestSocket };
  let otherDevice: { token: string; socket: TestSocket };

  async function connectDevice(person, deviceName) {
    const token = `ExponentPushToken[${person.id}-${deviceName}]`;
    await person.call("registerPush", { body: { token } });
    return { token, socket: await openSocket(server.url, person) };
  }

  async function listPushTokens() {
    const { rows } = await server.context.pool.query(
      "select token from push_registrations join sign_ins on sign_ins.id = sign_in_id where user_id = $1",
      [parent.accountId],
    );
    return rows.map(({ token }) => token);
  }

  beforeEach(async () => {
    ({ parent } = await createWorld(server));
    thisDevice = await connectDevice(parent, "this");
    otherDevice = await connectDevice(await logIn(server.url, parent), "other");
  });

  test("signing out ends this device's socket and push registration", async () => {
    await parent.call("logout", {});
    expect(await thisDevice.socket.closed).toEqual(SIGNED_OUT);
    expect(await listPushTokens()).toEqual([otherDevice.token]);
  });

  test("a password change ends only the other device's socket and push registration", async () => {
    await parent.call("changePassword", { body: { currentPassword: parent.password, password: NEW_PASSWORD } });
    expect(await otherDevice.socket.closed).toEqual(SIGNED_OUT);
    expect(thisDevice.socket.raw.readyState).toBe(thisDevice.socket.raw.OPEN);
    expect(await listPushTokens()).toEqual([thisDevice.token]);
  });

  test("a password reset ends both devices' sockets and push registrations", async () => {
    const { email } = parent;
    await parent.call("forgotPassword", { body: { email } });
    const [code] = /\d{6,}/.exec((await server.inbox.take(email)).text);
    await parent.call("resetPassword", { body: { email, code, password: NEW_PASSWORD } });
    expect(await thisDevice.socket.closed).toEqual(SIGNED_OUT);
    expect(await otherDevice.socket.closed).toEqual(SIGNED_OUT);
    expect(await listPushTokens()).toEqual([]);
  });
});
