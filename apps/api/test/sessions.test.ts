import { beforeAll, expect, test } from "vitest";
import { createWorld } from "../../../dev/harness/world";
import { DAY, pullAll, serverForFile } from "./support/server";

const server = serverForFile();
let world = null;
beforeAll(async () => {
  world = await createWorld(server, { timezone: "America/Los_Angeles" });
});

const act = async (name, session, body?) => (await world.coach.call(name, { params: session, body })).item;

test.each([
  ["title", () => ({ title: " " })],
  ["title", () => ({ title: "x".repeat(81) })],
  ["durationMin", () => ({ durationMin: 14 })],
  ["durationMin", () => ({ durationMin: 481 })],
  ["blocks.0.targetAttempts", () => ({ blocks: [{ skillIds: [world.skill.id], targetAttempts: 0 }] })],
  ["blocks.0.targetAttempts", () => ({ blocks: [{ skillIds: [world.skill.id], targetAttempts: 201 }] })],
  ["coachId", () => ({ coachId: world.parent.id })],
])("a bad %s is refused by name", async (path, fields) => {
  await expect(world.plan(fields())).rejects.toMatchObject({ status: 400, issues: [{ path }] });
});

test("the limits themselves are allowed, and an emoji counts as one character", async () => {
  const fields = {
    title: "🛹".repeat(80),
    durationMin: 480,
    blocks: [{ skillIds: [world.skill.id], targetAttempts: 200 }],
  };
  expect(await world.plan(fields)).toMatchObject(fields);
});

test("the first attempt starts a session, Finish completes it, and a second Finish changes nothing", async () => {
  const session = await world.plan();
  await expect(act("finishSession", session)).rejects.toMatchObject({ status: 409 });
  await world.log("1", { sessionId: session.id });
  expect((await act("getSession", session)).state).toBe("in_progress");
  await expect(act("cancelSession", session)).rejects.toMatchObject({ status: 409 });
  const finished = await act("finishSession", session);
  expect(finished.state).toBe("completed");
  server.travel(8 * DAY);
  expect(await act("finishSession", session)).toEqual(finished);
});

test("a cancelled session takes no edits and no Finish", async () => {
  const session = await act("cancelSession", await world.plan());
  await expect(act("updateSession", session, { title: "Back on" })).rejects.toMatchObject({
    code: "session_cancelled",
  });
  await expect(act("finishSession", session)).rejects.toMatchObject({ code: "session_cancelled" });
});

test("the lock falls 7 days after the Finish arrives, however old the session", async () => {
  const session = await world.plan({ startsAt: new Date(Date.now() - 30 * DAY).toISOString() });
  const [stored] = await world.log("1", { sessionId: session.id });
  await act("finishSession", session);
  server.travel(7 * DAY - 60_000);
  await act("updateSession", session, { title: "Just in time" });
  server.travel(60_000);
  await expect(act("updateSession", session, { title: "Too late" })).rejects.toMatchObject({ code: "session_locked" });
  const attempts = [stored, { ...stored, deleted: true }, ...world.attempts("1", { sessionId: session.id })];
  expect((await world.coach.call("logAttempts", { body: { attempts } })).results).toMatchObject([
    { status: "duplicate" },
    { status: "refused", code: "session_locked" },
    { status: "refused", code: "session_locked" },
  ]);
});

test("a mastery confirmation that arrives after the lock is kept with its session", async () => {
  const session = await world.plan();
  await world.log("1", { sessionId: session.id });
  await act("finishSession", session);
  server.travel(7 * DAY);
  const params = { id: world.athlete.id, skillId: world.skill.id };
  const body = { from: "not_started", to: "learning", source: "suggested", sessionId: session.id };
  await world.coach.call("setSkillState", { params, body });
  expect((await world.parent.call("getSkillHistory", { params, query: {} })).item.changes).toMatchObject([body]);
});

test("two coaches' edits to different fields both hold", async () => {
  const session = await world.plan({ athleteIds: [] });
  await Promise.all([
    act("updateSession", session, { title: "Renamed", addAthleteIds: [world.athlete.id] }),
    world.admin.call("updateSession", {
      params: session,
      body: { location: "Indoors", addAthleteIds: [world.otherAthleteId] },
    }),
  ]);
  expect(await act("getSession", session)).toMatchObject({
    title: "Renamed",
    location: "Indoors",
    roster: [{}, {}],
    blocks: session.blocks,
  });
});

test("an athlete with attempts can be neither taken out nor marked absent", async () => {
  const session = await world.plan();
  await world.log("0", { sessionId: session.id });
  await expect(act("updateSession", session, { removeAthleteIds: [world.athlete.id] })).rejects.toMatchObject({
    status: 409,
  });
  await expect(
    act("updateRosterEntry", { ...session, athleteId: world.athlete.id }, { absent: true }),
  ).rejects.toMatchObject({ status: 409 });
});

test("a family gets its own child's row and note, and no staff notes, in replies and in sync", async () => {
  const session = await world.plan({
    note: "SECRET plan",
    blocks: [{ skillIds: [world.skill.id], targetAttempts: 5, notes: "SECRET drill" }],
  });
  await world.log("1", { sessionId: session.id, athleteId: world.otherAthleteId });
  await act("updateRosterEntry", { ...session, athleteId: world.athlete.id }, { coachNote: "For Ava" });
  await act("updateRosterEntry", { ...session, athleteId: world.otherAthleteId }, { coachNote: "SECRET for Ben" });
  for (const person of [world.parent, world.athlete]) {
    for (const reply of [
      await pullAll(person),
      await person.call("getSessionResults", { params: session }),
      await person.call("listSessions", { query: {} }),
    ]) {
      expect(JSON.stringify(reply)).toContain("For Ava");
      expect(JSON.stringify(reply)).not.toMatch(new RegExp(`SECRET|Rivers|${world.otherAthleteId}`));
    }
  }
});

test("a child taken out of a session leaves their family's phone without it", async () => {
  const session = await world.plan();
  const { cursor } = await pullAll(world.parent);
  await act("updateSession", session, { removeAthleteIds: [world.athlete.id] });
  const after = await pullAll(world.parent, cursor);
  expect(after.reset).toBe(true);
  expect(JSON.stringify(after)).not.toContain(session.id);
});

test("sessions page newest first, with none missed or repeated where they share a start", async () => {
  const planned = await Promise.all(Array.from({ length: 53 }, () => world.plan({ startsAt: "2020-05-05T18:00:00Z" })));
  const first = await world.coach.call("listSessions", { query: { before: "2021-01-01" } });
  const second = await world.coach.call("listSessions", { query: { before: "2021-01-01", cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(planned.map(({ id }) => id).sort());
  expect(second.nextCursor).toBeUndefined();
});

test("attempts follow their session's day in the academy's zone, when either changes", async () => {
  const session = await world.plan({ startsAt: "2026-03-08T02:30:00Z" });
  const { cursor } = await pullAll(world.coach);
  await world.log("1", { sessionId: session.id, skillId: world.otherSkill.id });
  const days = async () => {
    const { tallies, skillStatuses } = (await pullAll(world.coach, cursor)).changes;
    const isOurs = (row) => row.skillId === world.otherSkill.id;
    return [tallies.find(isOurs).day, skillStatuses.find(isOurs).firstLandedOn];
  };
  expect(await days()).toEqual(["2026-03-07", "2026-03-07"]);
  await act("updateSession", session, { startsAt: "2026-03-10T20:00:00-07:00" });
  expect(await days()).toEqual(["2026-03-10", "2026-03-10"]);
  await world.admin.call("updateAcademy", { body: { timezone: "Australia/Sydney" } });
  expect(await days()).toEqual(["2026-03-11", "2026-03-11"]);
});
