import { beforeAll, describe, expect, test } from "vitest";
import { createWorld } from "../../../../dev/harness/world";
import { pullAll, serverForFile } from "../support/server";
import { createEmptyAcademy, createImportClient, getProblems } from "./support";

const server = serverForFile();

const buildCsv = (...rows) => ["Athlete,Birth year,Discipline,Skill,State", ...rows].join("\n");

describe("an imported state", () => {
  let parentRows = null;

  beforeAll(async () => {
    const world = await createWorld(server);
    const { commitFile } = createImportClient(world.admin);
    await world.log("101", { sessionId: (await world.plan()).id });
    await commitFile("states", "Rider,Trick,Status\nava stone,Bunny Hop,MASTERED");
    await commitFile("states", buildCsv("Ava Stone,,,Bunny hop,consistent"));
    parentRows = (await pullAll(world.parent)).changes;
  });

  test("keeps the athlete's recent attempts", () => {
    expect(parentRows.skillStatuses).toMatchObject([{ state: "consistent", recent: "101" }]);
  });

  test("is recorded in the history as imported", () => {
    expect(parentRows.stateChanges).toMatchObject([
      { from: "not_started", to: "mastered", source: "imported" },
      { from: "mastered", to: "consistent", source: "imported" },
    ]);
  });

  test("notifies nobody", () => {
    expect(parentRows.notices).toBeUndefined();
  });
});

describe("matching", () => {
  let academy = null;

  beforeAll(async () => {
    academy = await createEmptyAcademy(server);
    await academy.commitFile("roster", "Name,Born\nSam Lee,2014\nSam Lee,2017\nZoë O'Neil,");
    await academy.commitFile("curriculum", "Discipline,Level,Skill\nBMX,1,Manual\nSkate,1,Manual\nSkate,1,Ollie");
    await academy.commitFile("states", buildCsv("Sam Lee,2017,BMX,Manual,learning"));
  });

  test.each([
    ["the saved state", "unchanged", "Sam Lee,2017,BMX,Manual,learning"],
    ["a different state", "changed", "Sam Lee,2017,BMX.,Manual,mastered"],
    ["a namesake's state", "added", "Sam Lee,2014,BMX,Manual,learning"],
    ["a name typed without its accent", "added", "Zoe O’Neil,,,Ollie,learning"],
    ["an empty state", "skipped", "Sam Lee,2017,BMX,Manual,"],
  ])("a row with %s is %s", async (_, outcome, row) => {
    const { lines } = await academy.previewFile("states", buildCsv(row));
    expect(lines).toMatchObject([{ noun: "state", outcome }]);
  });

  test.each([
    ["an ambiguous athlete", "Sam Lee,,,Ollie,learning", "2 athletes are named Sam Lee"],
    ["an ambiguous skill", "Sam Lee,2014,,Manual,learning", "Several skills are named “Manual”"],
    ["an unknown skill", "Sam Lee,2014,BMX,Ollie,learning", "There is no skill named “Ollie” in BMX"],
    ["a duplicate row", "Zoë O'Neil,,,Ollie,mastered", "Row 2 already gives"],
    ["an unknown state", "Sam Lee,2014,,Ollie,great", "State is “great”"],
  ])("%s is reported with its row", async (_, row, expectedCause) => {
    const preview = await academy.previewFile("states", buildCsv("Zoë O'Neil,,,Ollie,learning", row));
    expect(getProblems(preview)).toEqual([expect.stringContaining(`Row 3: ${expectedCause}`)]);
  });
});
