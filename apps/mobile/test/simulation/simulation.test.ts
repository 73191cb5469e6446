import { readFileSync } from "node:fs";
import { afterAll, beforeAll, expect, test } from "vitest";
import { mutations } from "./mutations";
import { runSchedule } from "./schedule";
import { startSimulatedServer } from "./server";

// Rare combinations of faults that the soak found.
const REGRESSION_SEEDS = [608, 1538, 1772, 2732, 3224, 3764, 4437, 5771, 6967, 7109, 9336];
const SEEDS = [...Array.from({ length: 50 }, (_, index) => index + 1), ...REGRESSION_SEEDS];

let server = null;
beforeAll(async () => {
  server = await startSimulatedServer();
});
afterAll(() => server.stop());

test.each(SEEDS)("the fault schedule with seed %i violates no invariant", async (seed) => {
  const { violation, crash } = await runSchedule(server, seed);
  expect(violation ?? crash, `Print the trace with: npm run soak -- 1 ${seed}`).toBeUndefined();
});

test("a seed reproduces its trace", async () => {
  // Server-made ids are random, and they determine how many cache shards a storage call has.
  const normalizeTrace = ({ trace }) => trace.map((line) => line.replace(/[0-9a-f-]{36}|keyCount=\d+/g, ""));
  const expected = normalizeTrace(await runSchedule(server, 7));
  expect(normalizeTrace(await runSchedule(server, 7))).toEqual(expected);
});

test("each mutation matches its source file exactly once", () => {
  const outdated = mutations.filter(({ file, original }) => readFileSync(file, "utf8").split(original).length !== 2);
  expect(outdated).toEqual([]);
});
