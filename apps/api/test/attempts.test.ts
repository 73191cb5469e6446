import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { createWorld } from "../../../dev/harness/world";
import { DAY, pullAll, serverForFile } from "./support/server";

const server = serverForFile();
let world = null;
let target = null;
beforeAll(async () => {
  world = await createWorld(server);
});
beforeEach(async () => {
  const { item: skill } = await world.admin.call("createSkill", {
    body: { levelId: world.level.id, name: crypto.randomUUID() },
  });
  target = { sessionId: (await world.plan()).id, skillId: skill.id };
});

const send = async (attempts, person = world.coach) =>
  (await person.call("logAttempts", { body: { attempts } })).results.map((result) => result.status);
const result = async () =>
  (await world.parent.call("getSessionResult", { params: { id: target.sessionId, athleteId: world.athlete.id } })).item;
const pulled = async (collection) =>
  (await pullAll(world.coach)).changes[collection].filter((row) => row.skillId === target.skillId);

describe("logging", () => {
  test("an attempt counts once, however often and however many at once send it", async () => {
    const attempts = world.attempts("1101", target);
    const statuses = await Promise.all([send([...attempts, ...attempts]), send(attempts), send(attempts, world.admin)]);
    expect(statuses.flat().filter((status) => status === "stored")).toHaveLength(4);
    expect(await result()).toMatchObject({ attempts: 4, landings: 3, rate: 75, skills: [{ skillId: target.skillId }] });
  });

  test("two phones on one session add up", async () => {
    await Promise.all([send(world.attempts("110", target)), send(world.attempts("01", target), world.admin)]);
    expect(await result()).toMatchObject({ attempts: 5, landings: 3 });
  });

  test("an undone attempt never comes back, even when the undo arrives first", async () => {
    const [a, b, c] = world.attempts("111", target);
    const undo = (attempt) => ({ ...attempt, deleted: true });
    await send([a]);
    expect(await send([undo(a), undo(b), c, undo(c)])).toEqual(Array(4).fill("stored"));
    expect(await send([a, b, c, undo(a)])).toEqual(Array(4).fill("duplicate"));
    expect(await result()).toMatchObject({ attempts: 0, landings: 0, rate: null, skills: [] });
    expect(await pulled("skillStatuses")).toMatchObject([{ recent: "", firstLandedOn: null, lastTriedOn: null }]);
  });

  test("a bad attempt is refused alone", async () => {
    const [good, ...rest] = world.attempts("1111", target);
    const bad = [{ sessionId: crypto.randomUUID() }, { athleteId: world.parent.id }, { skillId: crypto.randomUUID() }];
    expect(await send([...rest.map((attempt, index) => ({ ...attempt, ...bad[index] })), good])).toEqual([
      "refused",
      "refused",
      "refused",
      "stored",
    ]);
  });

  test("another academy can neither undo an attempt nor learn more than that its id is taken", async () => {
    const [ours] = await world.log("1", target);
    const rival = await createWorld(server);
    const [theirs] = rival.attempts("1", { sessionId: (await rival.plan()).id });
    expect(
      await send(
        [
          { ...theirs, id: ours.id, deleted: true },
          { ...theirs, athleteId: ours.athleteId },
          { ...theirs, skillId: ours.skillId },
        ],
        rival.coach,
      ),
    ).toEqual(Array(3).fill("refused"));
    expect((await result()).attempts).toBe(1);
  });

  test("an attempt puts a walk-in on the roster, and ends an absence", async () => {
    const session = await world.plan({ athleteIds: [world.otherAthleteId] });
    await world.coach.call("updateRosterEntry", {
      params: { ...session, athleteId: world.otherAthleteId },
      body: { absent: true },
    });
    await send(
      [world.athlete.id, world.otherAthleteId].flatMap((athleteId) =>
        world.attempts("1", { sessionId: session.id, athleteId }),
      ),
    );
    expect((await world.coach.call("getSession", { params: session })).item.roster).toMatchObject([
      { athleteId: world.otherAthleteId, absent: false },
      { athleteId: world.athlete.id, absent: false },
    ]);
  });

  test("times from the future are clamped to their arrival, and keep the order they were sent in", async () => {
    const fromFuture = (attempt, index) => ({
      ...attempt,
      at: new Date(Date.now() + (400 - index) * DAY).toISOString(),
    });
    await send(world.attempts("1100", target).map(fromFuture));
    await send(world.attempts("10", { ...target, sessionId: (await world.plan()).id }).map(fromFuture));
    expect(Math.max(...(await pulled("attempts")).map((attempt) => Date.parse(attempt.at)))).toBeLessThanOrEqual(
      server.context.clock().getTime(),
    );
    expect(await pulled("skillStatuses")).toMatchObject([{ recent: "1100 10" }]);
  });

  test("a batch holds 500 at most", async () => {
    await expect(send(world.attempts("1".repeat(501), target))).rejects.toMatchObject({ status: 400 });
    await send(world.attempts("10".repeat(250), target));
    expect(await result()).toMatchObject({ attempts: 500, landings: 250 });
  });
});

describe("mastery states", () => {
  const setState = (person, body) =>
    person.call("setSkillState", { params: { id: world.athlete.id, skillId: target.skillId }, body });

  test("a state changes only when a coach confirms, and every change is kept with its evidence", async () => {
    await world.log("001101111110", target);
    await world.coach.call("finishSession", { params: { id: target.sessionId } });
    expect(await pulled("skillStatuses")).toMatchObject([{ state: "not_started" }]);
    await setState(world.coach, {
      from: "not_started",
      to: "mastered",
      source: "suggested",
      sessionId: target.sessionId,
    });
    await setState(world.admin, { from: "mastered", to: "learning", at: "2020-01-01T00:00:00Z" });
    expect(await pulled("stateChanges")).toMatchObject([
      { to: "mastered", changedBy: world.coach.id, sessionId: target.sessionId, evidence: "1101111110" },
      { to: "learning", changedBy: world.admin.id, sessionId: null, source: "manual" },
    ]);
  });

  test("the reply is the new status, with its id", async () => {
    const { item } = await setState(world.coach, { from: "not_started", to: "learning" });
    expect(item).toMatchObject({ id: `${world.athlete.id}:${target.skillId}`, state: "learning" });
  });

  test("a stale confirmation is refused, unless it agrees with the other coach", async () => {
    await setState(world.admin, { from: "not_started", to: "mastered" });
    await expect(setState(world.coach, { from: "not_started", to: "learning" })).rejects.toMatchObject({
      status: 409,
      message: expect.stringContaining("Mastered"),
    });
    await setState(world.coach, { from: "not_started", to: "mastered" });
    expect(await pulled("stateChanges")).toHaveLength(1);
  });
});
