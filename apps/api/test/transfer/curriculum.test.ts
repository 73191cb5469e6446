import { describe, expect, test } from "vitest";
import { serverForFile } from "../support/server";
import { createEmptyAcademy, getTotals } from "./support";

const server = serverForFile();

const buildCsv = (...rows) => ["Discipline,Level,Skill,Description,Landings,Window", ...rows].join("\n");
const listItems = async (person, callName) => (await person.call(callName, {})).items;

describe("curriculum import", () => {
  test("appends new skills after the saved ones", async () => {
    const { admin, commitFile } = await createEmptyAcademy(server);
    await commitFile("curriculum", buildCsv("BMX,Level 1,Manual"));
    await commitFile("curriculum", buildCsv("bmx,LEVEL 1,50-50", "BMX,Level 1,Air"));
    const skills = await listItems(admin, "listSkills");
    expect(skills.map(({ order, name }) => `${order} ${name}`)).toEqual(["0 Manual", "1 50-50", "2 Air"]);
  });

  test("an empty threshold is 8 of 10", async () => {
    const { admin, commitFile } = await createEmptyAcademy(server);
    await commitFile("curriculum", buildCsv("BMX,Level 1,Manual,,,"));
    expect(await listItems(admin, "listSkills")).toMatchObject([{ masteryLandings: 8, masteryWindow: 10 }]);
  });

  test("an empty discipline or level is inherited from the previous row", async () => {
    const { commitFile } = await createEmptyAcademy(server);
    const result = await commitFile("curriculum", buildCsv("BMX,Level 1,Manual", ",,Hop", ",Level 2,Air"));
    expect(getTotals(result)).toEqual(["1 discipline added", "2 level added", "3 skill added"]);
  });

  test.each(["bmx", "BMX.", "ＢＭＸ"])("%s is the discipline BMX", async (name) => {
    const { commitFile } = await createEmptyAcademy(server);
    const result = await commitFile("curriculum", buildCsv("BMX,Level 1,Manual", `${name},Level 1,Hop`));
    expect(getTotals(result)).toContain("1 discipline added");
  });

  test("updates only the non-empty fields of a saved skill", async () => {
    const { admin, commitFile } = await createEmptyAcademy(server);
    await commitFile("curriculum", buildCsv("BMX,Level 1,Bunny hop,Both wheels,15,20"));
    await commitFile("curriculum", buildCsv("BMX,Level 1,bunny  hop,,6,"));
    expect(await listItems(admin, "listSkills")).toMatchObject([
      { name: "Bunny hop", description: "Both wheels", masteryLandings: 6, masteryWindow: 20 },
    ]);
  });

  test("a second import of a file changes nothing", async () => {
    const { commitFile } = await createEmptyAcademy(server);
    const file = buildCsv("BMX,Level 1,Manual,Three metres,7,10");
    await commitFile("curriculum", file);
    expect(getTotals(await commitFile("curriculum", file))).toEqual(["1 skill unchanged"]);
  });

  test.each([
    ["an unquoted comma", "BMX,1,Hop,Front, then back,8,10", "Row 3: There is an extra cell, “10”"],
    ["a duplicate skill", "BMX,1,MANUAL,,,", "Row 3: “MANUAL” is already in this level, in row 2."],
    ["an unreachable threshold", "BMX,1,Air,,12,", "Row 3: The threshold would be 12 of 10."],
  ])("%s saves nothing", async (_, row, expectedMessage) => {
    const { admin, getCommitError } = await createEmptyAcademy(server);
    const error = await getCommitError("curriculum", buildCsv("BMX,1,Manual,,8,10", row));
    expect(error.message).toContain(expectedMessage);
    expect(await listItems(admin, "listDisciplines")).toEqual([]);
  });
});

describe("starter curricula", () => {
  describe.each(["skateboarding", "bmx", "scooter", "snowboarding"])("%s", (sport) => {
    test("has five levels, beginning with safety", async () => {
      const { admin } = await createEmptyAcademy(server);
      const starters = await listItems(admin, "listStarterCurricula");
      const { levels } = starters.find((starter) => starter.sport === sport);
      expect(levels).toHaveLength(5);
      expect(levels[0].name).toBe("Level 1: Safe start");
    });

    test("adds skills that each say what counts as landed", async () => {
      const { admin } = await createEmptyAcademy(server);
      await admin.call("addStarterCurriculum", { params: { sport } });
      const skills = await listItems(admin, "listSkills");
      expect(skills.length).toBeGreaterThanOrEqual(25);
      expect(skills.filter(({ description }) => description.length < 30)).toEqual([]);
    });
  });

  test("adding one again keeps the admin's edits", async () => {
    const { admin } = await createEmptyAcademy(server);
    await admin.call("addStarterCurriculum", { params: { sport: "bmx" } });
    const [skill] = await listItems(admin, "listSkills");
    await admin.call("updateSkill", { params: skill, body: { description: "Our way" } });
    const expected = await listItems(admin, "listSkills");
    await admin.call("addStarterCurriculum", { params: { sport: "bmx" } });
    expect(await listItems(admin, "listSkills")).toEqual(expected);
  });
});
