import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { foundAcademy } from "../../../../dev/harness/person";
import { serverForFile } from "../support/server";
import { readRawRows, recountDashboard } from "./recount";
import { dayArbitrary, runScenario, scenarioArbitrary } from "./scenario";

const server = serverForFile();
const FIGURES = ["activeAthletes", "sessions", "landings", "mastered", "masteredThisTerm", "clips", "feedback"];

const filtersArbitrary = fc.array(
  fc.record({ days: fc.tuple(dayArbitrary, dayArbitrary), disciplineIndex: fc.constantFrom(0, 1, undefined) }),
  { minLength: 15, maxLength: 15 },
);

async function getDashboard(admin, query = {}) {
  return (await admin.call("getDashboard", { query })).item;
}

test("every figure equals a recount from raw rows, for generated scenarios and filters", async () => {
  const comparedRows = [];
  const property = fc.asyncProperty(scenarioArbitrary, filtersArbitrary, async (scenario, filters) => {
    const academy = await runScenario(server, scenario);
    const raw = await readRawRows(server, academy.academyId);
    for (const { days, disciplineIndex } of filters) {
      const [from, to] = days.toSorted();
      const query = { from, to, disciplineId: academy.disciplines[disciplineIndex]?.id };
      const dashboard = await getDashboard(academy.admin, query);
      expect(dashboard).toEqual({ period: { name: "", from, to }, ...recountDashboard(raw, academy, query) });
      comparedRows.push(dashboard, ...dashboard.coaches);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 10, unbiased: true, endOnFailure: true });
  // Guards against scenarios so sparse that only zeros are compared.
  for (const figure of FIGURES)
    expect(comparedRows.filter((row) => row[figure] > 0).length, figure).toBeGreaterThan(20);
});

test("the default period is the calendar quarter when the academy has no terms", async () => {
  const { period } = await getDashboard(await foundAcademy(server.url));
  expect(period.name).toMatch(/^Q[1-4] \d{4}$/);
});

test("the default period is the term that contains today", async () => {
  const admin = await foundAcademy(server.url);
  const term = { name: "Current term", from: "1970-01-01", to: "2199-12-31" };
  await admin.call("updateAcademy", { body: { terms: [term] } });
  expect((await getDashboard(admin)).period).toEqual(term);
});

test.each([
  ["a reversed range", 400, { from: "2026-02-01", to: "2026-01-01" }],
  ["an invalid date", 400, { from: "2026-02-30" }],
  ["an unknown discipline", 404, { disciplineId: randomUUID() }],
])("%s is rejected with status %i", async (_description, status, query) => {
  await expect(getDashboard(await foundAcademy(server.url), query)).rejects.toMatchObject({ status });
});
