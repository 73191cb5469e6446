import fc from "fast-check";
import { expect, test } from "vitest";
import { foundAcademy } from "../../../../dev/harness/person";
import { serverForFile } from "../support/server";
import { readRawRows, recount } from "./recount";
import { day, play, season } from "./season";

const server = serverForFile();
const filter = fc.record({ ends: fc.tuple(day, day), discipline: fc.nat(2) });

test("every figure agrees with a naive recount, through undo, late syncs, moves, removals and clock changes", async () => {
  const seen = [];
  const agrees = fc.asyncProperty(season, fc.array(filter, { minLength: 15, maxLength: 15 }), async (plan, filters) => {
    const academy = await play(server, plan);
    const raw = await readRawRows(server, academy.academyId);
    for (const { ends, discipline } of filters) {
      const [from, to] = ends.toSorted();
      const query = { from, to, disciplineId: academy.disciplines[discipline]?.id };
      const { item } = await academy.admin.call("getDashboard", { query });
      expect(item).toEqual({ period: { name: "", from, to }, ...recount(raw, academy, query) });
      seen.push(item, ...item.coaches);
    }
  });
  await fc.assert(agrees, { seed: 2027, numRuns: 10, unbiased: true, endOnFailure: true });
  for (const figure of ["activeAthletes", "sessions", "landings", "mastered", "masteredThisTerm", "clips", "feedback"])
    expect(seen.filter((figures) => figures[figure] > 0).length, figure).toBeGreaterThan(20);
});

test("with no dates it covers this term, which is the quarter until terms are named", async () => {
  const admin = await foundAcademy(server.url);
  const read = async () => (await admin.call("getDashboard", { query: {} })).item;
  expect(await read()).toMatchObject({
    period: { name: expect.stringMatching(/^Q[1-4] \d{4}$/) },
    activeAthletes: 0,
    weeks: [],
    coaches: [],
  });
  const term = { name: "Always", from: "1970-01-01", to: "2199-12-31" };
  await admin.call("updateAcademy", { body: { terms: [term] } });
  expect((await read()).period).toEqual(term);
});

test("backward dates and an unknown discipline get a clear error", async () => {
  const admin = await foundAcademy(server.url);
  const read = (query) => admin.call("getDashboard", { query });
  await expect(read({ from: "2026-02-01", to: "2026-01-01" })).rejects.toMatchObject({
    status: 400,
    message: "The last day can't be before the first.",
  });
  await expect(read({ from: "2026-02-30" })).rejects.toMatchObject({ status: 400 });
  await expect(read({ disciplineId: crypto.randomUUID() })).rejects.toMatchObject({ status: 404 });
});
