import { expect, test } from "vitest";
import { connectSocket, openSocket } from "../../../../dev/harness/socket";
import { createWorld } from "../../../../dev/harness/world";
import { launch } from "../../src/launch";
import { messageFor, say, sendAll, startThread } from "../support/chat";
import { serverForFile } from "../support/server";

const server = serverForFile();
const delivered = (socket) =>
  socket.frames.filter(({ type }) => type === "message.new").map(({ message }) => message.body);

test("messages sent both ways at once cross instances once and in order, and reading is reported back", async ({
  onTestFinished,
}) => {
  const second = await launch(server.context.settings, server.context, ["api"]);
  onTestFinished(() => second.stop());
  const world = await createWorld(server);
  const thread = await startThread(world);
  const parent = await openSocket(server.url, world.parent);
  const coach = await openSocket(`http://127.0.0.1:${second.port}`, world.coach);
  const admin = await openSocket(server.url, world.admin);

  const batch = Array.from({ length: 20 }, (_, index) => messageFor(thread, `Message ${index}`));
  for (const message of batch) parent.send({ type: "message.send", ...message });
  const results = await sendAll(world.parent, batch);
  for (const _ of batch) results.push(await parent.next("message.result"));
  expect(results.filter(({ status }) => status === "stored")).toHaveLength(20);

  coach.send({ type: "message.read", threadId: thread.id });
  for (const socket of [parent, coach]) {
    expect(await socket.next("message.read")).toEqual({
      type: "message.read",
      threadId: thread.id,
      readerId: world.coach.id,
      upTo: 20,
    });
    expect(delivered(socket)).toEqual(batch.map(({ body }) => body));
  }
  expect(JSON.stringify(admin.frames)).not.toContain("message");
});

test("a socket signs in by header or first frame, and never by its address", async () => {
  const { parent, coach } = await createWorld(server);
  const byHeader = await connectSocket(server.url, { Authorization: `Bearer ${parent.tokens.accessToken}` });
  await byHeader.next("ready");

  const closeAfter = async (frame, url = server.url) => {
    const socket = await connectSocket(url);
    socket.send(frame);
    return (await socket.closed).code;
  };
  const read = { type: "message.read", threadId: parent.id };
  expect(await closeAfter(read, `${server.url}/ws?accessToken=${parent.tokens.accessToken}&path=`)).toBe(4401);
  expect(await closeAfter({ type: "auth", accessToken: "forged" })).toBe(4401);
  expect(await closeAfter({ type: "auth", ...parent.tokens, memberId: coach.id })).toBe(4403);
});

test("a bad frame gets an error; one too large, or too many, close the socket", async () => {
  const world = await createWorld(server);
  const thread = await startThread(world);
  const socket = await openSocket(server.url, world.parent);
  for (const bad of [
    "{",
    "null",
    Buffer.from([255, 0]),
    JSON.stringify({ type: "message.send", ...messageFor(thread, "") }),
  ]) {
    socket.raw.send(bad);
    expect(await socket.next("error")).toMatchObject({ code: "bad_input" });
  }
  const longest = JSON.stringify({ type: "message.send", ...messageFor(thread, "🛹".repeat(2000)) });
  socket.raw.send(longest.replaceAll("🛹", "\\ud83d\\udef9"));
  expect(await socket.next("message.result")).toMatchObject({ status: "stored" });
  socket.raw.send("x".repeat(40_000));
  expect((await socket.closed).code).toBe(1009);

  const hasty = await openSocket(server.url, world.parent);
  for (let count = 0; count < 1000; count++) hasty.send({ type: "message.read", threadId: thread.id });
  expect(await hasty.closed).toEqual({ code: 4429, reason: "too_fast" });
});

test("taps make staff pull at a bounded rate, and a family only once there is news for them", async () => {
  const world = await createWorld(server);
  const session = await world.plan({ athleteIds: [world.athlete.id] });
  const start = performance.now();
  const [admin, parent] = await Promise.all(
    [world.admin, world.parent].map((person) => openSocket(server.url, person)),
  );
  const hints = (socket) => socket.frames.filter(({ type }) => type === "sync").length;
  for (let tap = 0; tap < 30; tap++) await world.log("1", { sessionId: session.id });
  await admin.next("sync");
  expect(hints(admin)).toBeLessThanOrEqual(1 + (performance.now() - start) / 700);
  expect(hints(parent)).toBeLessThanOrEqual((performance.now() - start) / 15_000);

  await world.coach.call("finishSession", { params: session });
  // Frames keep their order, so a hint that comes before this message didn't wait for a heartbeat.
  await say(world.parent, await startThread(world));
  await parent.next("message.new");
  expect(hints(parent)).toBeGreaterThan(0);
});

test("after losing its database connection, the server listens again and tells every socket to pull", async () => {
  const world = await createWorld(server);
  const thread = await startThread(world);
  const parent = await openSocket(server.url, world.parent);
  const { rowCount } = await server.context.pool.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'rollaway-listen'",
  );
  expect(rowCount).toBe(1);
  await parent.next("sync");
  await say(world.coach, thread, "Still here");
  expect((await parent.next("message.new")).message.body).toBe("Still here");
});
