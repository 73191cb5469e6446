import { expect, test } from "vitest";
import { DEFAULT_THRESHOLD, shiftDay, skillIdeas } from "../src";

const TODAY = "2027-03-01";
const pathway = (...levels) => ({
  levels: levels.map((ids) => ({ skills: ids.map((id) => ({ id, ...DEFAULT_THRESHOLD })) })),
});
const CURRICULUM = [pathway(["push", "ollie", "shove-it"], [], ["kickflip", "heelflip"]), pathway(["bunny hop"])];

/** Each run of marks is a weekly session, the last of them `daysAgo`. */
function athlete(id, skills = {}) {
  const standings = {};
  const tallies = [];
  for (const [skillId, { marks = "", daysAgo = 1, state = "learning" }] of Object.entries(skills)) {
    standings[skillId] = { state, recent: marks, lastTriedOn: marks ? shiftDay(TODAY, -daysAgo) : null };
    for (const [weeks, run] of marks.split(" ").reverse().entries()) {
      const day = shiftDay(TODAY, -daysAgo - 7 * weeks);
      tallies.push({ skillId, day, attempts: run.length, landings: run.replaceAll("0", "").length });
    }
  }
  return { id, standingIn: (skillId) => standings[skillId], tallies };
}

const ideas = (...athletes) => skillIdeas(athletes, CURRICULUM, TODAY);
const names = (list) => list.map(([{ skillId }]) => skillId);
const MASTERED = { state: "mastered" };

test("close to mastery takes three quarters of the landings needed, the closest first", () => {
  const { close } = ideas(
    athlete("ava", {
      push: { marks: "1111100000" },
      ollie: { marks: "1111110000" },
      "shove-it": { marks: "1111111000" },
      kickflip: { ...MASTERED, marks: "1111111000" },
    }),
  );
  expect(names(close)).toEqual(["shove-it", "ollie"]);
  expect(close[1]).toMatchObject([{ athleteId: "ava", landings: 6, attempts: 10, needed: 8 }]);
});

test("a skill is stalled after three sessions without a rise", () => {
  const { stalled } = ideas(
    athlete("ava", {
      push: { marks: "1110000000 1110000000" },
      ollie: { marks: "1110000000 1100000000 1110000000" },
      "shove-it": { marks: "1000000000 1110000000 1111000000" },
    }),
  );
  expect(stalled).toMatchObject([
    [{ skillId: "ollie", before: { landings: 3, attempts: 10 }, after: { landings: 5, attempts: 20 } }],
  ]);
});

test("an unmastered skill lapses after three weeks, however close it was", () => {
  const { lapsed, close } = ideas(
    athlete("ava", {
      push: { marks: "10", daysAgo: 400 },
      ollie: { marks: "1111111000", daysAgo: 21 },
      "shove-it": { marks: "10", daysAgo: 20 },
      kickflip: { ...MASTERED, marks: "1", daysAgo: 60 },
    }),
  );
  expect([names(lapsed), close]).toEqual([["ollie", "push"], []]);
});

test.each([
  ["the first untried skill of their level", { push: MASTERED }, ["ollie"]],
  ["nothing while the level is begun but incomplete", { push: MASTERED, ollie: {}, "shove-it": {} }, []],
  ["the next level once theirs is complete", { push: MASTERED, ollie: MASTERED, "shove-it": MASTERED }, ["kickflip"]],
  ["never a level below the one they started in", { kickflip: {} }, ["heelflip"]],
  ["the start of each discipline for a newcomer", {}, ["push", "bunny hop"]],
])("next in the level is %s", (_, skills, expected) => {
  expect(names(ideas(athlete("ava", skills)).next)).toEqual(expected);
});

test("a newcomer starts in the discipline that the group trains", () => {
  expect(names(ideas(athlete("ava", { "bunny hop": {} }), athlete("ben")).next)).toEqual(["bunny hop"]);
});

test("a skill is offered once, under the reason that holds for most athletes", () => {
  const ready = { push: MASTERED };
  const { close, next } = ideas(
    athlete("ava", { ...ready, ollie: { marks: "1111111" } }),
    athlete("ben", ready),
    athlete("cal", ready),
  );
  expect(close).toEqual([]);
  expect(next.map((idea) => idea.map(({ skillId, athleteId }) => `${skillId} ${athleteId}`))).toEqual([
    ["ollie ben", "ollie cal"],
    ["shove-it ava"],
  ]);
});

test("no athletes, no ideas", () => {
  expect(Object.values(ideas()).flat()).toEqual([]);
});
