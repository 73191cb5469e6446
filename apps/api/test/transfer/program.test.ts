import { describe, expect, test } from "vitest";
import { createWorld } from "../../../../dev/harness/world";
import { pullAll, serverForFile } from "../support/server";
import { importerFor, newAcademy, problemsOf, totalsOf } from "./support";

const server = serverForFile();

const listed = async (person, name) => (await person.call(name, {})).items;

describe("curriculum", () => {
  const sheet = (...rows) => ["Discipline,Level,Skill,Description,Landings,Window", ...rows].join("\n");

  test("new skills follow the saved ones, merged cells fill down, and an empty threshold is 8 of 10", async () => {
    const world = await createWorld(server);
    const { save } = importerFor(world.admin);
    const file = sheet("bmx,LEVEL 1,Track stand,Five seconds,,", ",,bunny  hop,,6,", ",Level 2,50-50,,15,20");
    expect(totalsOf(await save("curriculum", file))).toEqual(["1 level added", "1 skill changed", "2 skill added"]);
    const { skills, levels } = (await pullAll(world.parent)).changes;
    expect(levels).toMatchObject([
      { name: "Level 1", order: 0 },
      { name: "Level 2", order: 1 },
    ]);
    expect(
      skills.map((skill) => [skill.name, skill.order, skill.masteryLandings, skill.masteryWindow].join()).sort(),
    ).toEqual(["50-50,0,15,20", "Bunny hop,0,6,10", "Manual,1,8,10", "Track stand,2,8,10"]);
    expect(totalsOf(await save("curriculum", file))).toEqual(["3 skill unchanged"]);
  });

  test("a stray comma, a repeat and an impossible threshold save nothing", async () => {
    const { admin, refusal } = await newAcademy(server);
    const { issues } = await refusal(
      "curriculum",
      sheet("BMX,1,Manual,,8,10", "BMX,1,Hop,Front, then back,8,10", "BMX,1,MANUAL,,,", "BMX,1,Air,,12,"),
    );
    expect(issues.map(({ message }) => message)).toEqual([
      expect.stringContaining("Row 3: There is an extra cell, “10”"),
      "Row 4: “MANUAL” is already in this level, in row 2.",
      expect.stringContaining("Row 5: The threshold would be 12 of 10."),
    ]);
    expect(await listed(admin, "listDisciplines")).toEqual([]);
  });
});

test("each starter curriculum begins with safety, and becomes ordinary data that adding it again leaves alone", async () => {
  const { admin } = await newAcademy(server);
  const starters = await listed(admin, "listStarterCurricula");
  expect(starters.map(({ name }) => name)).toEqual(["Skateboarding", "BMX", "Scooter", "Snowboarding"]);
  for (const { sport, levels } of starters) {
    expect([levels.length, levels[0].name]).toEqual([5, "Level 1: Safe start"]);
    await admin.call("addStarterCurriculum", { params: { sport } });
  }
  const skills = await listed(admin, "listSkills");
  expect(skills).toHaveLength(starters.flatMap(({ levels }) => levels.flatMap((level) => level.skills)).length);
  expect(skills.filter(({ description }) => description.length < 30)).toEqual([]);

  const kickflip = skills.find(({ name }) => name === "Kickflip");
  await admin.call("updateSkill", { params: kickflip, body: { description: "Our way" } });
  await admin.call("addStarterCurriculum", { params: { sport: "skateboarding" } });
  kickflip.description = "Our way";
  expect(await listed(admin, "listSkills")).toEqual(skills);
});

describe("states", () => {
  test("are kept as imported changes beside the attempts, and notify nobody", async () => {
    const world = await createWorld(server);
    const { save } = importerFor(world.admin);
    await world.log("101", { sessionId: (await world.plan()).id });
    const file = "Rider,Trick,Status\nava stone,Bunny Hop,MASTERED\nAva Stone,Manual,\nBen Rivers,Manual,not started";
    expect(totalsOf(await save("states", file))).toEqual(["1 state added", "1 state skipped", "1 state unchanged"]);
    expect(totalsOf(await save("states", file))).toEqual(["1 state skipped", "2 state unchanged"]);
    expect((await save("states", "Athlete,Skill,State\nAva Stone,Bunny hop,consistent")).lines).toMatchObject([
      { outcome: "changed", detail: "Mastered → Consistent" },
    ]);
    const { skillStatuses, stateChanges, notices } = (await pullAll(world.parent)).changes;
    expect(skillStatuses).toMatchObject([{ state: "consistent", recent: "101" }]);
    expect(stateChanges).toMatchObject([
      { from: "not_started", to: "mastered", source: "imported", changedBy: world.admin.id },
      { from: "mastered", to: "consistent", source: "imported" },
    ]);
    expect(notices).toBeUndefined();
  });

  test("say when they can't tell which athlete or skill is meant", async () => {
    const { save, preview } = await newAcademy(server);
    await save("roster", "Name,Born\nSam Lee,2014\nSam Lee,2017\nZoë O'Neil,");
    await save("curriculum", "Discipline,Level,Skill\nBMX,1,Manual\nSkate,1,Manual\nSkate,1,Ollie");
    const rows = [
      ...["Sam Lee,2017,BMX,Manual,learning", "Zoe O’Neil,,,Ollie,learning", "Sam Lee,,,Ollie,learning"],
      ...["Sam Lee,2014,,Manual,learning", "Sam Lee,2014,BMX,Ollie,learning", "Zoë O'Neil,,,Ollie,mastered"],
      "Sam Lee,2014,,Ollie,great",
    ];
    const result = await preview("states", ["Athlete,Birth year,Discipline,Skill,State", ...rows].join("\n"));
    expect(totalsOf(result)).toEqual(["2 state added"]);
    expect(problemsOf(result)).toEqual(
      [
        "Row 4: 2 athletes are named Sam Lee",
        "Row 5: Several skills are named “Manual”",
        "Row 6: There is no skill named “Ollie” in BMX",
        "Row 7: Row 3 already gives",
        "Row 8: State is “great”",
      ].map((start) => expect.stringContaining(start)),
    );
  });
});

describe("results", () => {
  const sheet = (...rows) => ["Competition,Date,Location,Field size,Athlete,Placing,Score", ...rows].join("\n");

  test("ask about names that aren't on the roster and a missing discipline, then reach the family", async () => {
    const world = await createWorld(server);
    const { save, refusal, members } = importerFor(world.admin);
    await world.admin.call("createDiscipline", { body: { name: "Scooter" } });
    const file = sheet(
      "Jam,2026-04-18,,,Ava Stone,2.0,81.5",
      "Jam,2026-04-18,The bowl,40,Rival Rider,1,90",
      "Jam,2026-04-18,,,Ben Rivers,2,",
    );
    expect((await refusal("results", file)).issues).toMatchObject([{ path: "disciplineId" }]);
    const disciplineId = world.discipline.id;
    expect((await refusal("results", file, { disciplineId })).message).toContain(
      "Rival Rider in row 3 isn't on the roster",
    );
    const result = await save("results", file, { disciplineId, newAthletes: "skip" });
    expect(totalsOf(result)).toEqual(["1 competition added", "1 result skipped", "2 result added"]);
    expect(await members("athlete")).toHaveLength(2);

    expect(totalsOf(await save("results", file, { newAthletes: "add" }))).toEqual([
      "1 athlete added",
      "1 competition unchanged",
      "1 result added",
      "2 result unchanged",
    ]);
    await save("results", sheet("JAM,18 Apr 2026,,,Ava Stone,3,"));
    const { competitions, competitionEntries } = (await pullAll(world.parent)).changes;
    expect(competitions).toMatchObject([
      { name: "Jam", date: "2026-04-18", location: "The bowl", fieldSize: 40, disciplineId },
    ]);
    expect(competitionEntries).toMatchObject([{ athleteId: world.athlete.id, placing: 3, score: 81.5 }]);
  });

  test("keep the rules of an entry made by hand", async () => {
    const { save, refusal } = await newAcademy(server);
    await save("results", sheet("Jam,2026-04-18,Bowl,20,Ada,12,"), { newAthletes: "add" });
    for (const [rows, cause] of [
      [["Jam,2026-04-18,,,Ada,0,"], "Placing must be 1 or more"],
      [["Jam,2026-04-18,,,Ada,1.5,"], "Placing must be a whole number"],
      [["Jam,2026-04-18,,,Ada,21,"], "at most 20, the size of the field"],
      [["Jam,2026-04-18,,10,,,"], "too small for a placing of 12"],
      [["Jam,2026-02-30,,,Ada,1,"], "Date is “2026-02-30”"],
      [["Jam,2026-04-18,,,Ada,1,", "Jam,2026-04-18,,,Ada,2,"], "Row 3: Row 2 already gives Ada a result"],
      [["Cup,2026-05-01,Leeds,,,,", "Cup,2026-05-01,York,,,,"], "another location"],
    ])
      expect((await refusal("results", sheet(...rows))).message).toContain(cause);
  });
});
