import { once } from "node:events";
import type { BatchResult, NewMessage, Session, Thread } from "@rollaway/contracts";
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { WebSocket } from "ws";
import { connectSocket, openSocket } from "../../../../dev/harness/socket";
import { createWorld, type World } from "../../../../dev/harness/world";
import { type Backend, launch } from "../../src/launch";
import { buildMessage, buildNumberedMessages, createThread, sendMessage, sendMessages } from "../support/chat";
import { serverForFile } from "../support/server";

const MESSAGE_TOO_BIG = 1009;

const server = serverForFile();
let world: World;
let thread: Thread;

async function createWorldWithThread() {
  world = await createWorld(server);
  thread = await createThread(world);
}

async function openTestSocket(person) {
  const socket = await openSocket(server.url, person);
  onTestFinished(() => socket.raw.terminate());
  return socket;
}

function listFrames(socket, type) {
  return socket.frames.filter((frame) => frame.type === type);
}

describe("20 messages sent by socket and by HTTP at once, to a coach on another instance", () => {
  const sockets = {};
  let secondInstance: Backend;
  let messages: NewMessage[];
  let results: BatchResult[];

  beforeAll(async () => {
    await createWorldWithThread();
    secondInstance = await launch(server.context.settings, server.context, ["api"]);
    sockets.parent = await openSocket(server.url, world.parent);
    sockets.admin = await openSocket(server.url, world.admin);
    sockets.coach = await openSocket(`http://127.0.0.1:${secondInstance.port}`, world.coach);

    messages = buildNumberedMessages(thread, 20);
    for (const message of messages) sockets.parent.send({ type: "message.send", ...message });
    results = await sendMessages(world.parent, messages);
    while (results.length < 2 * messages.length) results.push(await sockets.parent.next("message.result"));

    // Frames are ordered, so every `message.new` precedes the read receipt.
    sockets.coach.send({ type: "message.read", threadId: thread.id });
    await sockets.parent.next("message.read");
    await sockets.coach.next("message.read");
  });

  afterAll(() => secondInstance.stop());

  test("each is stored once", () => {
    expect(results.filter(({ status }) => status === "stored")).toHaveLength(20);
  });

  test.each(["parent", "coach"])("the %s receives each once, in order", (role) => {
    const receivedIds = listFrames(sockets[role], "message.new").map(({ message }) => message.id);
    expect(receivedIds).toEqual(messages.map(({ id }) => id));
  });

  test("the sender receives the coach's read receipt", () => {
    expect(listFrames(sockets.parent, "message.read")).toEqual([
      { type: "message.read", threadId: thread.id, readerId: world.coach.id, upTo: 20 },
    ]);
  });

  test("an admin's socket receives no message frame", () => {
    expect(JSON.stringify(sockets.admin.frames)).not.toContain("message");
  });
});

describe("authentication", () => {
  async function getCloseCode(firstFrame) {
    const socket = await connectSocket(server.url);
    socket.send(firstFrame);
    return (await socket.closed).code;
  }

  beforeAll(createWorldWithThread);

  test("accepts an Authorization header on the upgrade request", async () => {
    const socket = await connectSocket(server.url, { Authorization: `Bearer ${world.parent.tokens.accessToken}` });
    expect(await socket.next("ready")).toEqual({ type: "ready" });
  });

  test("ignores an access token in the URL", async () => {
    const socket = new WebSocket(`${server.url}/ws?accessToken=${world.parent.tokens.accessToken}`);
    await once(socket, "open");
    socket.send(JSON.stringify({ type: "message.read", threadId: thread.id }));
    const [closeCode] = await once(socket, "close");
    expect(closeCode).toBe(4401);
  });

  test("closes with 4401 on a frame that precedes `auth`", async () => {
    expect(await getCloseCode({ type: "message.read", threadId: thread.id })).toBe(4401);
  });

  test("closes with 4401 on an invalid access token", async () => {
    expect(await getCloseCode({ type: "auth", accessToken: "invalid" })).toBe(4401);
  });

  test("closes with 4403 on another account's member id", async () => {
    const { accessToken } = world.parent.tokens;
    expect(await getCloseCode({ type: "auth", accessToken, memberId: world.coach.id })).toBe(4403);
  });
});

describe("frame limits", () => {
  beforeAll(createWorldWithThread);

  test.each([
    ["malformed JSON", "{"],
    ["JSON null", "null"],
    ["binary data", Buffer.from([255, 0])],
    ["a `message.send` without fields", '{"type":"message.send"}'],
  ])("%s is answered with an error frame", async (_, data) => {
    const socket = await openTestSocket(world.parent);
    socket.raw.send(data);
    expect(await socket.next("error")).toMatchObject({ code: "bad_input" });
  });

  test("the longest message fits in a frame with every character escaped", async () => {
    const socket = await openTestSocket(world.parent);
    const frame = JSON.stringify({ type: "message.send", ...buildMessage(thread, "🛹".repeat(2000)) });
    socket.raw.send(frame.replaceAll("🛹", "\\ud83d\\udef9"));
    expect(await socket.next("message.result")).toMatchObject({ status: "stored" });
  });

  test("a frame over 32 KiB closes the socket", async () => {
    const socket = await openTestSocket(world.parent);
    socket.raw.send("x".repeat(32 * 1024 + 1));
    expect((await socket.closed).code).toBe(MESSAGE_TOO_BIG);
  });

  test("more than 500 pending frames close the socket", async () => {
    const socket = await openTestSocket(world.parent);
    for (let index = 0; index < 1000; index++) socket.send({ type: "message.read", threadId: thread.id });
    expect(await socket.closed).toEqual({ code: 4429, reason: "too_fast" });
  });
});

describe("sync frames", () => {
  /** Waits for all earlier frames by sending the parent's socket a message of their own. */
  async function countParentSyncFrames(socket) {
    await sendMessage(world.parent, thread);
    await socket.next("message.new");
    return listFrames(socket, "sync").length;
  }

  let session: Session;

  beforeAll(async () => {
    await createWorldWithThread();
    // Disables heartbeats, which carry deferred sync frames.
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  });

  beforeEach(async () => {
    session = await world.plan({ athleteIds: [world.athlete.id] });
  });

  afterAll(() => {
    vi.useRealTimers();
  });

  test("a logged attempt sends staff a sync frame", async () => {
    const socket = await openTestSocket(world.admin);
    await world.log("1", { sessionId: session.id });
    expect(await socket.next("sync")).toEqual({ type: "sync" });
  });

  test("a logged attempt sends a family no immediate sync frame", async () => {
    const socket = await openTestSocket(world.parent);
    await world.log("1", { sessionId: session.id });
    expect(await countParentSyncFrames(socket)).toBe(0);
  });

  test("a finished session sends the family an immediate sync frame", async () => {
    const socket = await openTestSocket(world.parent);
    await world.log("1", { sessionId: session.id });
    await world.coach.call("finishSession", { params: session });
    expect(await countParentSyncFrames(socket)).toBe(1);
  });
});

test("delivery resumes, after a sync frame, when the LISTEN connection is lost", async () => {
  await createWorldWithThread();
  const socket = await openTestSocket(world.parent);
  await server.context.pool.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'rollaway-listen'",
  );
  await socket.next("sync");
  await sendMessage(world.coach, thread, "After the reconnect");
  expect((await socket.next("message.new")).message.body).toBe("After the reconnect");
});
