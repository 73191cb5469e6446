import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { openDevice } from "../../../../dev/harness/device";
import { foundAcademy } from "../../../../dev/harness/person";
import { serverForFile } from "../../../api/test/support/server";
import { call } from "../../store/calls";
import { logAttempt, undoAttempt } from "../../store/logging";
import { lastAttempt, statusOf } from "../../store/queries";
import { enqueue } from "../../store/queue";
import { rowsOf } from "../../store/tables";
import { createFakeSync } from "./fakeSync";

const server = serverForFile();

describe.each([
  ["the real server", async () => (await openDevice(server.url)).signIn(await foundAcademy(server.url))],
  [
    "the fake",
    async () =>
      (await openDevice("", { sync: createFakeSync() })).signIn({ email: "fay@rollaway.test", password: "any" }),
  ],
])("%s", (_name, open) => {
  let device = null;
  let tile = null;
  const ask = (...request) => device.dispatch(call(...request));
  const attempt = (fields?) => ({
    ...tile,
    id: crypto.randomUUID(),
    landed: true,
    at: new Date().toISOString(),
    ...fields,
  });
  const result = async () =>
    (await ask("getSessionResult", { params: { id: tile.sessionId, athleteId: tile.athleteId } })).item;

  beforeEach(async () => {
    device = await open();
    onTestFinished(device.stop);
    const make = async (name, body) => (await ask(name, { body })).item.id;
    const levelId = await make("createLevel", {
      name: "Level 1",
      disciplineId: await make("createDiscipline", { name: "BMX" }),
    });
    const skillId = await make("createSkill", { name: "Bunny hop", levelId });
    const athleteId = await make("createMember", { role: "athlete", displayName: "Ava" });
    const sessionId = await make("createSession", {
      title: "Today",
      startsAt: new Date().toISOString(),
      durationMin: 60,
      athleteIds: [athleteId],
      blocks: [],
    });
    tile = { sessionId, athleteId, skillId };
    await device.sync();
  });

  test("answers each attempt of a batch in order", async () => {
    const tap = attempt();
    const attempts = [
      tap,
      tap,
      attempt({ sessionId: crypto.randomUUID() }),
      { ...tap, deleted: true },
      tap,
      attempt({ landed: false }),
    ];
    const { results } = await ask("logAttempts", { body: { attempts } });
    expect(results.map(({ status }) => status)).toEqual([
      "stored",
      "duplicate",
      "refused",
      "stored",
      "duplicate",
      "stored",
    ]);
    expect(await result()).toMatchObject({ attempts: 1, landings: 0 });
  });

  test("makes a write once for each idempotency key, and names a bad field", async () => {
    const create = (name) => ask("createDiscipline", { body: { name } }, { idempotencyKey: `key ${name}` });
    expect(await create("Scooter")).toEqual(await create("Scooter"));
    await expect(create("")).rejects.toMatchObject({ status: 400, issues: [{ path: "name" }] });
  });

  test("takes a queue of taps, an undo and a Finish, and pulls back what the phone already showed", async () => {
    for (const landed of [true, false, true, true]) device.dispatch(logAttempt({ ...tile, landed }));
    device.dispatch(undoAttempt(lastAttempt(device.tables(), tile)));
    device.dispatch(enqueue("finishSession", { params: { id: tile.sessionId } }));
    const shown = () => [
      rowsOf(device.tables(), "tallies"),
      statusOf(device.tables(), tile),
      rowsOf(device.tables(), "sessions")[0].state,
    ];
    const before = shown();
    await device.sync();
    expect(device.getState().replica.queue).toEqual([]);
    expect(shown()).toEqual(before);
    expect(await result()).toMatchObject({ attempts: 3, landings: 2 });
  });

  test("refuses taps for a cancelled session, which the phone keeps in Not saved", async () => {
    await ask("cancelSession", { params: { id: tile.sessionId } });
    device.dispatch(logAttempt({ ...tile, landed: true }));
    await device.sync();
    expect(device.getState().replica.notSaved).toMatchObject([{ refusal: { code: "session_cancelled" } }]);
    expect(rowsOf(device.tables(), "tallies")).toEqual([]);
  });

  test("tells the phone of a deletion", async () => {
    expect(rowsOf(device.tables(), "skills")).toHaveLength(1);
    await ask("deleteSkill", { params: { id: tile.skillId } });
    await device.sync();
    expect(rowsOf(device.tables(), "skills")).toEqual([]);
  });
});
