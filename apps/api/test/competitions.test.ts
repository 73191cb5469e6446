import { beforeAll, describe, expect, test } from "vitest";
import { foundAcademy } from "../../../dev/harness/person";
import { createCompetition } from "../../../dev/harness/program";
import { createWorld } from "../../../dev/harness/world";
import { enqueue } from "../../mobile/store/queue";
import { rowsOf } from "../../mobile/store/tables";
import { openSignedInDevice } from "./support/device";
import { pullAll, serverForFile } from "./support/server";

const server = serverForFile();
const world = {};
beforeAll(async () => {
  Object.assign(world, await createWorld(server, { timezone: "Pacific/Auckland" }));
});

function saveEntry({ id }, body, athleteId = world.athlete.id) {
  return world.coach.call("saveEntry", { params: { id, athleteId }, body });
}

async function listEntries(competition, person = world.coach) {
  return (await person.call("getCompetition", { params: competition })).item.entries;
}

async function listHistory(athlete = world.athlete) {
  return (await world.coach.call("listAthleteCompetitions", { params: athlete })).items;
}

function createTie() {
  return createCompetition(world, {}, { [world.athlete.id]: { placing: 3 }, [world.otherAthleteId]: { placing: 3 } });
}

test("a saved entry is returned with its id", async () => {
  const competition = await createCompetition(world);
  expect((await saveEntry(competition, {})).item.id).toBe(`${competition.id}:${world.athlete.id}`);
});

test("an athlete's history is sorted newest first", async () => {
  const { item: athlete } = await world.admin.call("createMember", { body: { role: "athlete", displayName: "Mia" } });
  for (const date of ["2024-04-13", "2024-07-01", "2024-01-20"])
    await createCompetition(world, { date }, { [athlete.id]: {} });
  expect((await listHistory(athlete)).map(({ date }) => date)).toEqual(["2024-07-01", "2024-04-13", "2024-01-20"]);
});

test.each([
  { placing: 2, score: 91.21, notes: "" },
  { placing: null, score: 0, notes: "Snapped a chain" },
])("the entry %o is stored exactly", async (body) => {
  const competition = await createCompetition(world);
  await saveEntry(competition, body);
  expect(await listEntries(competition)).toMatchObject([body]);
});

test("saving an entry again replaces it", async () => {
  const competition = await createCompetition(world);
  await saveEntry(competition, { placing: 5, score: 1, notes: "Provisional" });
  await saveEntry(competition, { placing: 2 });
  expect(await listEntries(competition)).toMatchObject([{ placing: 2, score: null, notes: "" }]);
});

test("two athletes can share a placing", async () => {
  expect(await listEntries(await createTie())).toMatchObject([{ placing: 3 }, { placing: 3 }]);
});

test.each([
  ["placing", 0],
  ["placing", -1],
  ["placing", 1.5],
  ["placing", 41],
  ["placing", 2 ** 40],
  ["score", 1e300],
  ["score", "high"],
])("%s %s is rejected in a field of 40", async (path, value) => {
  const competition = await createCompetition(world, { fieldSize: 40 });
  await expect(saveEntry(competition, { [path]: value })).rejects.toMatchObject({ status: 400, issues: [{ path }] });
  expect(await listEntries(competition)).toEqual([]);
});

test("the minimum field size is the largest placing entered", async () => {
  const params = await createCompetition(world, {}, { [world.athlete.id]: { placing: 12 } });
  const setFieldSize = (fieldSize) => world.coach.call("updateCompetition", { params, body: { fieldSize } });
  await expect(setFieldSize(11)).rejects.toThrow("at least 12");
  expect((await setFieldSize(12)).item).toEqual({ ...params, fieldSize: 12 });
});

test("another academy's discipline is not found", async () => {
  const otherAdmin = await foundAcademy(server.url);
  const { item } = await otherAdmin.call("createDiscipline", { body: { name: "Scooter" } });
  await expect(createCompetition(world, { disciplineId: item.id })).rejects.toMatchObject({ status: 404 });
});

test("another academy's athlete cannot be entered", async () => {
  const otherAdmin = await foundAcademy(server.url);
  const { item } = await otherAdmin.call("createMember", { body: { role: "athlete", displayName: "Sam Lee" } });
  await expect(saveEntry(await createCompetition(world), {}, item.id)).rejects.toMatchObject({ status: 404 });
});

test("a parent cannot be entered", async () => {
  await expect(saveEntry(await createCompetition(world), {}, world.parent.id)).rejects.toMatchObject({ status: 404 });
});

test("deleting a competition removes it from an athlete's history", async () => {
  const params = await createTie();
  await world.coach.call("deleteCompetition", { params });
  expect((await listHistory()).map((row) => row.competitionId)).not.toContain(params.id);
});

describe("a parent receives only their own child's entry", () => {
  test("when reading the competition", async () => {
    expect(await listEntries(await createTie(), world.parent)).toMatchObject([{ athleteId: world.athlete.id }]);
  });

  test("when syncing", async () => {
    const { cursor } = await pullAll(world.parent);
    await createTie();
    const { changes } = await pullAll(world.parent, cursor);
    expect(changes.competitionEntries).toMatchObject([{ athleteId: world.athlete.id }]);
  });

  test("when syncing the competition's deletion", async () => {
    const params = await createTie();
    const { cursor } = await pullAll(world.parent);
    await world.coach.call("deleteCompetition", { params });
    const { removals } = await pullAll(world.parent, cursor);
    expect(removals.map(({ collection }) => collection).sort()).toEqual(["competitionEntries", "competitions"]);
    expect(JSON.stringify(removals)).not.toContain(world.otherAthleteId);
  });
});

test("the rows that a device shows for offline edits equal the server's rows after sync", async () => {
  const existing = await createTie();
  const device = await openSignedInDevice(server, world.coach);
  const readRows = () => ["competitions", "competitionEntries"].map((name) => new Set(rowsOf(device.tables(), name)));
  const enqueueCall = (name, input) => device.dispatch(enqueue(name, input));

  device.setOnline(false);
  const id = enqueueCall("createCompetition", {
    body: { name: "Summer Open", date: "2024-07-01", disciplineId: world.discipline.id },
  });
  enqueueCall("saveEntry", { params: { id, athleteId: world.athlete.id }, body: { placing: 2, score: 87.5 } });
  enqueueCall("saveEntry", { params: { id, athleteId: world.otherAthleteId }, body: { placing: 4 } });
  enqueueCall("deleteEntry", { params: { id, athleteId: world.otherAthleteId } });
  enqueueCall("updateCompetition", { params: { id }, body: { name: "Offline Jam", fieldSize: 16 } });
  enqueueCall("deleteCompetition", { params: existing });
  const offlineRows = readRows();
  device.setOnline(true);
  await device.sync();

  expect(device.getState().replica).toMatchObject({ queue: [], notSaved: [] });
  expect(readRows()).toEqual(offlineRows);
  expect(await listHistory()).toContainEqual(expect.objectContaining({ name: "Offline Jam", placing: 2, score: 87.5 }));
});
