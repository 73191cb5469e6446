import { readFileSync } from "node:fs";
import { afterAll, beforeAll, expect, test } from "vitest";
import { safeguards } from "./safeguards";
import { runSchedule } from "./schedule";
import { startSimulatedServer } from "./server";

let server = null;
beforeAll(async () => {
  server = await startSimulatedServer();
});
afterAll(() => server.stop());

test.each(Array.from({ length: 50 }, (_, index) => index + 1))("fault schedule %i breaks no promise", async (seed) => {
  const { finding } = await runSchedule(server, seed);
  expect(finding, `Replay it with: npm run soak -- 1 ${seed}`).toBeUndefined();
});

test("a seed replays its schedule step for step", async () => {
  // The server makes some ids itself, which changes how many cache shards a write holds.
  const steps = async () => (await runSchedule(server, 7)).story.map((line) => line.replace(/[0-9a-f-]{36}|\d+:/g, ""));
  expect(await steps()).toEqual(await steps());
});

test("each safeguard that `npm run soak:sabotage` breaks is still where it looks", () => {
  const moved = safeguards.filter(({ file, intact }) => readFileSync(file, "utf8").split(intact).length !== 2);
  expect(moved.map(({ name }) => name)).toEqual([]);
});
