import { beforeEach, expect, test } from "vitest";
import { createWorld } from "../../../dev/harness/world";
import { DAY, pullAll, serverForFile } from "./support/server";

const server = serverForFile();
let world = null;
beforeEach(async () => {
  world = await createWorld(server);
});

test("a pull brings only what changed, and an idle one nothing", async () => {
  const first = await pullAll(world.coach);
  expect(await pullAll(world.coach, first.cursor)).toEqual({
    changes: {},
    removals: [],
    reset: false,
    cursor: first.cursor,
    pages: 1,
  });
  const session = await world.plan();
  const { changes } = await pullAll(world.coach, first.cursor);
  expect(changes.sessions).toEqual([session]);
  expect(changes.members).toBeUndefined();
});

test("pulling while eight writers commit misses no row", async () => {
  const { id: sessionId } = await world.plan();
  const seen = new Set();
  let { cursor } = await pullAll(world.admin);
  const pullOnce = async () => {
    const page = await pullAll(world.admin, cursor);
    for (const { id } of page.changes.attempts ?? []) seen.add(id);
    cursor = page.cursor;
  };
  let writers = 8;
  const writing = Array.from({ length: writers }, async () => {
    for (let round = 0; round < 12; round++) await world.log("10", { sessionId });
    writers--;
  });
  while (writers > 0) await pullOnce();
  await Promise.all(writing);
  await pullOnce();
  expect(seen.size).toBe(8 * 12 * 2);
});

test("a large first sync comes in pages that hold each row once", async () => {
  const { id: sessionId } = await world.plan();
  for (let batch = 0; batch < 42; batch++) await world.log("1".repeat(500), { sessionId });
  const { pages, changes } = await pullAll(world.coach);
  expect(pages).toBeGreaterThan(1);
  expect(changes.attempts).toHaveLength(21_000);
  expect(changes.tallies).toMatchObject([{ attempts: 21_000 }]);
});

test("a first sync leaves out old sessions, and gives raw attempts to staff only while they can be edited", async () => {
  const old = await world.plan({ startsAt: new Date(Date.now() - 100 * DAY).toISOString() });
  const recent = await world.plan();
  for (const session of [old, recent]) {
    await world.log("110", { sessionId: session.id });
    await world.coach.call("finishSession", { params: session });
  }
  expect((await pullAll(world.coach)).changes.attempts).toHaveLength(6);
  expect((await pullAll(world.parent)).changes.attempts).toBeUndefined();
  server.travel(8 * DAY);
  const { changes } = await pullAll(world.coach);
  expect(changes).toMatchObject({
    sessions: [{ id: recent.id }],
    tallies: [{ sessionId: recent.id }],
    skillStatuses: [{ recent: "110 110" }],
  });
  expect(changes.attempts).toBeUndefined();
});

test("a cursor that is another member's, or a month old, starts over; one that is made up is refused", async () => {
  const { cursor } = await pullAll(world.coach);
  expect((await pullAll(world.parent, cursor)).reset).toBe(true);
  await expect(pullAll(world.coach, "yesterday")).rejects.toMatchObject({ status: 400 });
  server.travel(31 * DAY);
  expect((await pullAll(world.coach, cursor)).reset).toBe(true);
});

test("devices get the outcomes that a skill's window needs, and more when it widens", async () => {
  const session = await world.plan();
  await world.log("0".repeat(15) + "1".repeat(10), { sessionId: session.id });
  await world.coach.call("finishSession", { params: session });
  expect((await pullAll(world.coach)).changes.skillStatuses[0].recent).toHaveLength(25);
  server.travel(8 * DAY);
  const { changes, cursor } = await pullAll(world.coach);
  expect(changes.skillStatuses).toMatchObject([{ recent: "1111111111" }]);
  await world.admin.call("updateSkill", { params: world.skill, body: { masteryWindow: 12 } });
  expect((await pullAll(world.coach, cursor)).changes.skillStatuses).toMatchObject([{ recent: "001111111111" }]);
});
