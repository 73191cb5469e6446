import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test } from "vitest";
import { join, newEmail } from "../../../dev/harness/person";
import { createWorld } from "../../../dev/harness/world";
import { DAY, pullAll, serverForFile } from "./support/server";

const server = serverForFile();
let world = null;
beforeAll(async () => {
  world = await createWorld(server);
});

async function addMember(role, email?) {
  return (await world.admin.call("createMember", { body: { role, displayName: "New Member", email } })).item;
}

async function listRosterIds({ id }) {
  const { item } = await world.coach.call("getSession", { params: { id } });
  return item.roster.map((entry) => entry.athleteId);
}

describe("a queued session plan", () => {
  let erasedId = null;

  beforeAll(async () => {
    erasedId = (await addMember("athlete")).id;
    await world.admin.call("eraseMember", { params: { id: erasedId } });
  });

  test("is saved without an athlete who was erased in the meantime", async () => {
    const session = await world.plan({ athleteIds: [erasedId, world.athlete.id] });
    expect(await listRosterIds(session)).toEqual([world.athlete.id]);
  });

  test("keeps the attempts of everyone but the erased athlete", async () => {
    const athleteIds = [erasedId, world.athlete.id];
    const { id: sessionId } = await world.plan({ athleteIds });
    const attempts = athleteIds.flatMap((athleteId) => world.attempts("1", { sessionId, athleteId }));
    const { results } = await world.coach.call("logAttempts", { body: { attempts } });
    expect(results.map(({ status }) => status)).toEqual(["refused", "stored"]);
  });

  test("takes an edit that adds the erased athlete with others", async () => {
    const session = await world.plan({ athleteIds: [] });
    await world.coach.call("updateSession", { params: session, body: { addAthleteIds: [erasedId, world.athlete.id] } });
    expect(await listRosterIds(session)).toEqual([world.athlete.id]);
  });

  test("is refused if it names an athlete who never existed", async () => {
    await expect(world.plan({ athleteIds: [randomUUID()] })).rejects.toMatchObject({ status: 404 });
  });

  test("is assigned to its sender if its coach was removed in the meantime", async () => {
    const coach = await addMember("coach", newEmail());
    await world.admin.call("removeMember", { params: coach });
    expect((await world.plan({ coachId: coach.id })).coachId).toBe(world.coach.id);
  });
});

describe("removing an athlete", () => {
  const fixture = {};

  beforeAll(async () => {
    const athlete = await addMember("athlete");
    const parent = await join(server, world.admin, { role: "parent", displayName: "Jo Lee", athleteIds: [athlete.id] });
    const athleteIds = [athlete.id, world.athlete.id];
    const planSession = (dayOffset) =>
      world.plan({ athleteIds, startsAt: new Date(Date.now() + dayOffset * DAY).toISOString() });
    const [past, upcoming, startedEarly] = await Promise.all([-1, 7, 1].map(planSession));
    await world.log("1", { sessionId: startedEarly.id, athleteId: athlete.id });
    const coachCursor = (await pullAll(world.coach)).cursor;
    const parentCursor = (await pullAll(parent)).cursor;
    await world.admin.call("removeMember", { params: athlete });
    Object.assign(fixture, { parent, athleteIds, past, upcoming, startedEarly, coachCursor, parentCursor });
  });

  test("takes them out of upcoming sessions on the coach's next pull", async () => {
    const { changes } = await pullAll(world.coach, fixture.coachCursor);
    expect(changes.sessions).toMatchObject([{ id: fixture.upcoming.id, roster: [{ athleteId: world.athlete.id }] }]);
  });

  test("takes upcoming sessions off their family's devices", async () => {
    const { reset, changes } = await pullAll(fixture.parent, fixture.parentCursor);
    expect(reset).toBe(true);
    expect(changes.sessions.map(({ id }) => id)).not.toContain(fixture.upcoming.id);
  });

  test("keeps them in a past session, whose attempts may still be queued", async () => {
    expect(await listRosterIds(fixture.past)).toEqual(fixture.athleteIds);
  });

  test("keeps them in a session that has started", async () => {
    expect(await listRosterIds(fixture.startedEarly)).toEqual(fixture.athleteIds);
  });
});
