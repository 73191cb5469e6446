import { beforeAll, describe, expect, test } from "vitest";
import { createWorld } from "../../../../dev/harness/world";
import { pullAll, serverForFile } from "../support/server";
import { createEmptyAcademy, createImportClient, getTotals } from "./support";

const server = serverForFile();

const buildCsv = (...rows) => ["Competition,Date,Location,Field size,Athlete,Placing,Score", ...rows].join("\n");

const SAVED_FILE = buildCsv("Jam,2026-04-18,,,Ava Stone,12.0,81.5", "Jam,2026-04-18,The bowl,20,Ben Rivers,2,");

let world = null;
let academy = null;

beforeAll(async () => {
  world = await createWorld(server);
  academy = createImportClient(world.admin);
  await academy.commitFile("results", SAVED_FILE);
});

test("a family receives only its own child's imported result", async () => {
  const { competitionEntries } = (await pullAll(world.parent)).changes;
  expect(competitionEntries).toMatchObject([{ athleteId: world.athlete.id, placing: 12, score: 81.5 }]);
});

test("any row of a competition may give its location and field size", async () => {
  const { competitions } = (await pullAll(world.admin)).changes;
  expect(competitions).toMatchObject([{ name: "Jam", date: "2026-04-18", location: "The bowl", fieldSize: 20 }]);
});

test("a second import of a file changes nothing", async () => {
  const result = await academy.commitFile("results", SAVED_FILE);
  expect(getTotals(result)).toEqual(["1 competition unchanged", "2 result unchanged"]);
});

test("a later file corrects a placing and keeps the score", async () => {
  const { admin, commitFile } = await createEmptyAcademy(server);
  await commitFile("results", buildCsv("Jam,2026-04-18,,,Ada,2,81.5"), { newAthletes: "add" });
  await commitFile("results", buildCsv("JAM,18 Apr 2026,,,Ada,3,"));
  expect((await pullAll(admin)).changes.competitionEntries).toMatchObject([{ placing: 3, score: 81.5 }]);
});

test("a missing discipline is asked about when the academy has several", async () => {
  const { admin, commitFile, getCommitError } = await createEmptyAcademy(server);
  await admin.call("createDiscipline", { body: { name: "BMX" } });
  const { item: scooter } = await admin.call("createDiscipline", { body: { name: "Scooter" } });
  expect((await getCommitError("results", SAVED_FILE)).issues).toMatchObject([{ path: "disciplineId" }]);
  await commitFile("results", SAVED_FILE, { disciplineId: scooter.id, newAthletes: "add" });
  expect((await pullAll(admin)).changes.competitions).toMatchObject([{ disciplineId: scooter.id }]);
});

describe("a name that isn't on the roster", () => {
  const file = buildCsv("Jam,2026-04-18,,,Rival Rider,1,90");

  test("is asked about", async () => {
    const error = await academy.getCommitError("results", file);
    expect(error.message).toContain("Rival Rider in row 2 isn't on the roster");
  });

  test("is skipped with newAthletes=skip", async () => {
    const preview = await academy.previewFile("results", file, { newAthletes: "skip" });
    expect(getTotals(preview)).toEqual(["1 competition unchanged", "1 result skipped"]);
  });

  test("is added with newAthletes=add", async () => {
    const preview = await academy.previewFile("results", file, { newAthletes: "add" });
    expect(getTotals(preview)).toEqual(["1 athlete added", "1 competition unchanged", "1 result added"]);
  });
});

test.each([
  ["placing 0", ["Jam,2026-04-18,,,Ava Stone,0,"], "Placing must be 1 or more"],
  ["a fractional placing", ["Jam,2026-04-18,,,Ava Stone,1.5,"], "Placing must be a whole number"],
  ["a placing beyond the field size", ["Jam,2026-04-18,,,Ava Stone,21,"], "at most 20, the size of the field"],
  ["a field size below a saved placing", ["Jam,2026-04-18,,10,,,"], "too small for a placing of 12"],
  ["a date that doesn't exist", ["Jam,2026-02-30,,,Ava Stone,1,"], "Date is “2026-02-30”"],
  ["two results for one athlete", Array(2).fill("Jam,2026-04-18,,,Ava Stone,1,"), "Row 3: Row 2 already gives"],
  ["two locations for one competition", ["Cup,2026-05-01,Leeds,,,,", "Cup,2026-05-01,York,,,,"], "another location"],
])("rejects %s", async (_, rows, expectedCause) => {
  expect((await academy.getCommitError("results", buildCsv(...rows))).message).toContain(expectedCause);
});
