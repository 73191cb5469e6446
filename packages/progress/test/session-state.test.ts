import { expect, test } from "vitest";
import { closedReason, stateAfter } from "../src";

test.each([
  ["planned", ["in_progress", null, "cancelled"]],
  ["in_progress", ["in_progress", "completed", null]],
  ["completed", ["completed", "completed", null]],
  ["cancelled", [null, null, "cancelled"]],
])("logging, finishing and cancelling take a %s session to %j", (state, after) => {
  expect(["log", "finish", "cancel"].map((event) => stateAfter(state, event))).toEqual(after);
});

test("a session locks 7 days after its Finish reaches the server", () => {
  const finished = { state: "completed", finishedAt: "2027-01-07T12:00:00Z" };
  const weekLater = Date.parse("2027-01-14T12:00:00Z");
  expect(closedReason(finished, weekLater - 1)).toBeNull();
  expect(closedReason(finished, weekLater)).toBe("session_locked");
  expect(closedReason({ state: "completed", finishedAt: null }, weekLater)).toBeNull();
  expect(closedReason({ state: "cancelled", finishedAt: null }, 0)).toBe("session_cancelled");
});
