import { expect, test } from "vitest";
import { iterateInTimeSlices } from "../../src/lib/time-slices";

test("a timer fires while a long loop is still running", async () => {
  let hasTimerFired = false;
  setTimeout(() => {
    hasTimerFired = true;
  });
  for await (const _ of iterateInTimeSlices(Array(10_000_000).keys())) {
    if (hasTimerFired) break;
  }
  expect(hasTimerFired).toBe(true);
});
