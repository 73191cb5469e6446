import { expect, test } from "vitest";
import { createWorld } from "../../../dev/harness/world";
import { serverForFile } from "./support/server";

const server = serverForFile();

test("history stops before the day asked for, by the academy's clock, and skips undone sessions", async () => {
  const { parent, coach, athlete, skill, otherSkill, ...world } = await createWorld(server);
  const params = { id: athlete.id, skillId: skill.id };
  const [undone, june, july] = await Promise.all(
    ["2026-06-01T10:00:00Z", "2026-06-30T22:59:00Z", "2026-06-30T23:00:00Z"].map((startsAt) =>
      world.plan({ startsAt }),
    ),
  );
  const [tap] = await world.log("1", { sessionId: undone.id });
  await coach.call("logAttempts", { body: { attempts: [{ ...tap, deleted: true }] } });
  await world.log("10", { sessionId: june.id });
  await world.log("111", { sessionId: june.id, skillId: otherSkill.id });
  await world.log("0", { sessionId: july.id });
  await coach.call("setSkillState", { params, body: { from: "not_started", to: "learning", at: june.startsAt } });
  await coach.call("setSkillState", { params, body: { from: "learning", to: "mastered", at: july.startsAt } });

  const input = { params, query: { before: "2026-07-01" } };
  expect((await parent.call("getAthleteHistory", input)).item.sessions).toEqual([
    { sessionId: june.id, day: "2026-06-30", attempts: 5, landings: 4 },
  ]);
  expect((await parent.call("getSkillHistory", input)).item).toMatchObject({
    sessions: [{ sessionId: june.id, title: june.title, attempts: 2, landings: 1 }],
    changes: [{ to: "learning", changedBy: coach.id }],
  });
  await expect(parent.call("getSkillHistory", { params, query: { before: "2026-02-30" } })).rejects.toMatchObject({
    status: 400,
  });
  await expect(
    parent.call("getSkillHistory", { params: { ...params, skillId: crypto.randomUUID() }, query: {} }),
  ).rejects.toMatchObject({ status: 404 });
});
