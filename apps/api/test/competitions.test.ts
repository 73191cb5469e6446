import { beforeAll, expect, onTestFinished, test } from "vitest";
import { openDevice } from "../../../dev/harness/device";
import { foundAcademy } from "../../../dev/harness/person";
import { createWorld } from "../../../dev/harness/world";
import { enqueue } from "../../mobile/store/queue";
import { rowsOf } from "../../mobile/store/tables";
import { pullAll, serverForFile } from "./support/server";

const server = serverForFile();
const world = {};
beforeAll(async () => {
  Object.assign(world, await createWorld(server, { timezone: "Pacific/Auckland" }));
});

const fields = (given?) => ({ name: "Spring Jam", date: "2026-04-11", disciplineId: world.discipline.id, ...given });
const add = async (given?) => (await world.coach.call("createCompetition", { body: fields(given) })).item;
const enter = ({ id }, body, athleteId = world.athlete.id) =>
  world.coach.call("saveEntry", { params: { id, athleteId }, body });
const history = async () => (await world.parent.call("listAthleteCompetitions", { params: world.athlete })).items;

test("a history comes newest first, with plain dates, exact scores, and empty placings", async () => {
  const [spring, summer] = [await add({ fieldSize: 40 }), await add({ name: "Summer Open", date: "2026-07-01" })];
  await enter(spring, { placing: 5, score: 1, notes: "Provisional" });
  await enter(spring, { placing: 2, score: 91.21 });
  await enter(summer, { score: 0, notes: "Snapped a chain" });
  expect((await history()).filter((row) => [spring.id, summer.id].includes(row.competitionId))).toMatchObject([
    { competitionId: summer.id, date: "2026-07-01", placing: null, score: 0, notes: "Snapped a chain" },
    { competitionId: spring.id, date: "2026-04-11", placing: 2, score: 91.21, notes: "", fieldSize: 40 },
  ]);
});

test.each([
  { placing: 0 },
  { placing: -1 },
  { placing: 1.5 },
  { placing: 41 },
  { placing: 2 ** 40 },
  { score: 1e300 },
  { score: "high" },
])("an entry with %o is refused, and the saved one stays", async (body) => {
  const competition = await add({ fieldSize: 40 });
  await enter(competition, { placing: 40 });
  await expect(enter(competition, body)).rejects.toMatchObject({
    status: 400,
    issues: [{ path: Object.keys(body)[0] }],
  });
  expect((await world.coach.call("getCompetition", { params: competition })).item.entries).toMatchObject([
    { placing: 40 },
  ]);
});

test("the field can't shrink below a placing in it", async () => {
  const params = await add();
  await enter(params, { placing: 12 });
  await expect(world.coach.call("updateCompetition", { params, body: { fieldSize: 11 } })).rejects.toThrow(
    "at least 12",
  );
  expect((await world.coach.call("updateCompetition", { params, body: { fieldSize: 12 } })).item).toEqual({
    ...params,
    fieldSize: 12,
  });
});

test("only the academy's own athletes and disciplines are taken", async () => {
  const rival = await foundAcademy(server.url);
  const { item: discipline } = await rival.call("createDiscipline", { body: { name: "Scooter" } });
  const { item: stranger } = await rival.call("createMember", {
    body: { role: "athlete", displayName: "Sam Stranger" },
  });
  await expect(add({ disciplineId: discipline.id })).rejects.toMatchObject({ status: 404 });
  for (const { id } of [stranger, world.parent])
    await expect(enter(await add(), {}, id)).rejects.toMatchObject({ status: 404 });
});

test("two athletes can tie, and each family hears of its own entry only, even when it is deleted", async () => {
  const before = await pullAll(world.parent);
  const params = await add();
  await enter(params, { placing: 3 });
  await enter(params, { placing: 3, notes: "Ben's best" }, world.otherAthleteId);
  const entered = await pullAll(world.parent, before.cursor);
  const read = await world.parent.call("getCompetition", { params });
  await world.coach.call("deleteCompetition", { params });
  const deleted = await pullAll(world.parent, entered.cursor);

  expect(entered.changes.competitionEntries).toMatchObject([{ athleteId: world.athlete.id, placing: 3 }]);
  expect(deleted.removals.map(({ collection }) => collection).sort()).toEqual(["competitionEntries", "competitions"]);
  expect(JSON.stringify([entered, read, deleted])).not.toMatch(new RegExp(`${world.otherAthleteId}|Ben's`));
  expect((await history()).map((row) => row.competitionId)).not.toContain(params.id);
});

test("what a phone shows offline is what the server holds once it reconnects", async () => {
  const doomed = await add();
  await enter(doomed, { placing: 9 });
  const phone = await (await openDevice(server.url)).signIn(world.coach);
  onTestFinished(phone.stop);
  const shown = () => ["competitions", "competitionEntries"].map((name) => new Set(rowsOf(phone.tables(), name)));
  const queue = (name, input) => phone.dispatch(enqueue(name, input));

  phone.setOnline(false);
  const id = queue("createCompetition", { body: fields() });
  const [ava, ben] = [world.athlete.id, world.otherAthleteId].map((athleteId) => ({ id, athleteId }));
  queue("saveEntry", { params: ava, body: { placing: 2, score: 87.5 } });
  queue("saveEntry", { params: ben, body: { placing: 4 } });
  queue("deleteEntry", { params: ben });
  queue("updateCompetition", { params: { id }, body: { name: "Offline Jam", fieldSize: 16 } });
  queue("deleteCompetition", { params: doomed });
  const offline = shown();
  phone.setOnline(true);
  await phone.sync();

  expect(phone.getState().replica).toMatchObject({ queue: [], notSaved: [] });
  expect(shown()).toEqual(offline);
  expect(await history()).toContainEqual(expect.objectContaining({ name: "Offline Jam", placing: 2, score: 87.5 }));
});
