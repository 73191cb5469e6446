import fc from "fast-check";
import { expect, test } from "vitest";
import {
  appendOutcome,
  DEFAULT_THRESHOLD,
  evidenceFor,
  formatDistance,
  levelCompletion,
  nextState,
  outcomeWindow,
  removeOutcome,
  suggestState,
} from "../src";

test.each([
  ["", null],
  ["0", "learning"],
  ["1", "learning"],
  ["1111", "learning"],
  ["11111", "consistent"],
  ["1 1111000000", "learning"],
  ["1110001111", "consistent"],
  ["11111111", "mastered"],
  ["000 1101 1 01111", "mastered"],
  ["11111111 000", "consistent"],
])("the outcomes %j suggest %s", (outcomes, state) => {
  expect(suggestState("not_started", outcomes, DEFAULT_THRESHOLD)).toBe(state);
});

test("suggestions only promote", () => {
  expect(suggestState("mastered", "0000000000", DEFAULT_THRESHOLD)).toBeNull();
  expect(suggestState("consistent", "1111100000", DEFAULT_THRESHOLD)).toBeNull();
});

test("a skill's own threshold judges mastery alone", () => {
  const threeInARow = { masteryLandings: 3, masteryWindow: 3 };
  expect(suggestState("learning", "0000000111", threeInARow)).toBe("mastered");
  expect(suggestState("learning", "1111111110", threeInARow)).toBe("consistent");
  expect(evidenceFor("mastered", "00000000 01 11", threeInARow)).toBe("1 11");
  expect(evidenceFor("consistent", "00000000 01 11", threeInARow)).toBe("000000 01 11");
});

test("the next state says how far it is", () => {
  const next = (state, outcomes) => nextState(state, outcomes, DEFAULT_THRESHOLD);
  expect(formatDistance(next("consistent", "11 1010 101011"))).toBe("6 of the last 10; 8 needed");
  expect(formatDistance(next("learning", "010"))).toBe("1 of the last 3; 5 needed");
  expect(next("learning", "11111111").state).toBe("mastered");
  expect(next("mastered", "0")).toBeNull();
});

test("a level is complete when all its unarchived skills are mastered", () => {
  const completion = (...skills) => levelCompletion(skills, (id) => id);
  const archived = (id) => ({ id, archived: true });
  expect(completion({ id: "mastered" }, { id: "consistent" })).toEqual({ mastered: 1, total: 2, isComplete: false });
  expect(completion({ id: "mastered" }, archived("learning"))).toEqual({ mastered: 1, total: 1, isComplete: true });
  expect(completion(archived("mastered"))).toEqual({ mastered: 0, total: 0, isComplete: false });
});

test("after any taps and undos, a window holds what a plain list of the attempts would", () => {
  const sessions = fc.array(fc.array(fc.boolean(), { minLength: 1 }));
  fc.assert(
    fc.property(sessions, fc.array(fc.nat(12)), fc.integer({ min: 1, max: 50 }), (runs, undos, size) => {
      const list = runs.flatMap((run, session) => run.map((landed, place) => ({ landed, session, place })));
      let outcomes = list.reduce((text, { landed, place }) => appendOutcome(text, landed, place === 0), "");
      for (const later of undos) {
        outcomes = removeOutcome(outcomes, later);
        if (later < list.length) list.splice(-1 - later, 1);
      }
      const last = list.slice(-size);
      expect(outcomeWindow(outcomes, size)).toEqual({
        landed: last.map(({ landed }) => landed),
        attempts: last.length,
        landings: last.filter(({ landed }) => landed).length,
        sessions: new Set(last.map(({ session }) => session)).size,
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});
