import { beforeAll, expect, test } from "vitest";
import { createWorld } from "../../../dev/harness/world";
import { pullAll, serverForFile } from "./support/server";

const server = serverForFile();
let world = null;
beforeAll(async () => {
  world = await createWorld(server);
});

const addLevel = async () =>
  (await world.admin.call("createLevel", { body: { disciplineId: world.discipline.id, name: crypto.randomUUID() } }))
    .item;
const addSkill = async (level, name, fields?) =>
  (await world.admin.call("createSkill", { body: { levelId: level.id, name, ...fields } })).item;
const skillsIn = async (level) =>
  (await world.parent.call("listSkills", {})).items.filter((skill) => skill.levelId === level.id);

test("a skill's name is unique within its level, whatever its case or spacing", async () => {
  const level = await addLevel();
  expect(await addSkill(level, "  Über   ollie ")).toMatchObject({
    name: "Über ollie",
    masteryLandings: 8,
    masteryWindow: 10,
  });
  await expect(addSkill(level, "u\u0308BER OLLIE")).rejects.toMatchObject({ status: 409, issues: [{ path: "name" }] });
  const elsewhere = await addSkill(await addLevel(), "Über ollie");
  await expect(
    world.admin.call("updateSkill", { params: elsewhere, body: { levelId: level.id } }),
  ).rejects.toMatchObject({ status: 409 });
});

test("a threshold holds 1 ≤ landings ≤ window ≤ 50, through edits too", async () => {
  const level = await addLevel();
  for (const threshold of [
    { masteryLandings: 0 },
    { masteryLandings: 11 },
    { masteryWindow: 7 },
    { masteryWindow: 51 },
  ]) {
    await expect(addSkill(level, "Ollie", threshold)).rejects.toMatchObject({ status: 400 });
    await expect(world.admin.call("updateSkill", { params: world.skill, body: threshold })).rejects.toMatchObject({
      status: 400,
    });
  }
  expect(await addSkill(level, "Ollie", { masteryLandings: 50, masteryWindow: 50 })).toMatchObject({
    masteryWindow: 50,
  });
});

test("a new order keeps a skill that the sender hadn't heard of", async () => {
  const level = await addLevel();
  const [a, , c] = [await addSkill(level, "A"), await addSkill(level, "B"), await addSkill(level, "C")];
  await world.admin.call("orderSkills", { params: level, body: { ids: [c.id, world.skill.id, a.id] } });
  expect((await skillsIn(level)).map((skill) => skill.name)).toEqual(["C", "A", "B"]);
});

test("deleting archives a skill with attempts, and removes one without", async () => {
  const level = await addLevel();
  const [tried, untried] = [await addSkill(level, "Tried"), await addSkill(level, "Untried")];
  await world.log("1", { sessionId: (await world.plan()).id, skillId: tried.id });
  const { cursor } = await pullAll(world.coach);
  for (const params of [tried, untried]) await world.admin.call("deleteSkill", { params });
  expect(await skillsIn(level)).toMatchObject([{ name: "Tried", archived: true }]);
  expect((await pullAll(world.coach, cursor)).removals).toMatchObject([{ collection: "skills", key: untried.id }]);
  await expect(world.admin.call("deleteLevel", { params: level })).rejects.toMatchObject({ status: 409 });
});

test("attempts that were queued for a deleted skill arrive, and leave it archived beside a namesake", async () => {
  const level = await addLevel();
  const skill = await addSkill(level, "Ollie");
  await world.admin.call("deleteSkill", { params: skill });
  await addSkill(level, "ollie");
  await world.log("10", { sessionId: (await world.plan()).id, skillId: skill.id });
  expect((await skillsIn(level)).find(({ id }) => id === skill.id)).toMatchObject({
    name: "Ollie (2)",
    archived: true,
  });
});

test("such attempts bring back a deleted level too", async () => {
  const level = await addLevel();
  const skill = await addSkill(level, "Ollie");
  await world.admin.call("deleteSkill", { params: skill });
  await world.admin.call("deleteLevel", { params: level });
  await world.log("1", { sessionId: (await world.plan()).id, skillId: skill.id });
  expect((await world.coach.call("listLevels", {})).items).toContainEqual(level);
});
