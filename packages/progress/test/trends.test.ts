import { expect, test } from "vitest";
import { beforeAndAfter, compareSession, countsByPeriod, firstLandings, improvingSkills, landingRate } from "../src";

const JANUARY = { from: "2027-01-01", to: "2027-01-31" };
const of = (landings, attempts) => ({ landings, attempts });
const on = (day, landings, attempts, skillId?) => ({ day: `2027-${day}`, landings, attempts, skillId });

test("before and after are the most even halves, and a day is never cut", () => {
  const parts = [on("01-20", 9, 10), on("01-06", 1, 12), on("01-13", 2, 6), on("01-13", 4, 9)];
  expect(beforeAndAfter(parts)).toMatchObject({ before: of(1, 12), after: of(15, 25) });
});

test("nothing is compared on fewer than 10 attempts a side, or on one day", () => {
  expect(beforeAndAfter([on("01-06", 0, 9), on("01-13", 50, 50)])).toBeNull();
  expect(beforeAndAfter([on("01-06", 0, 20), on("01-06", 20, 20)])).toBeNull();
  expect(beforeAndAfter([on("01-06", 0, 0)])).toBeNull();
  expect(beforeAndAfter([])).toBeNull();
});

test("improving lists the largest rise first, and only rises that the attempts can vouch for", () => {
  const skill = (id, before, after, attempts) => [on("01-06", before, attempts, id), on("01-20", after, attempts, id)];
  const tallies = [
    ...skill("ten points on many attempts", 50, 60, 100),
    ...skill("ten points on few", 5, 6, 10),
    ...skill("leap", 2, 8, 10),
    ...skill("fall", 8, 2, 10),
    ...skill("never landed", 0, 0, 10),
    ...[on("01-06", 0, 10, "rose too late"), on("02-01", 10, 10, "rose too late")],
  ];
  expect(improvingSkills(tallies, JANUARY)).toEqual([
    { skillId: "leap", before: of(2, 10), after: of(8, 10), difference: 60 },
    { skillId: "ten points on many attempts", before: of(50, 100), after: of(60, 100), difference: 10 },
  ]);
});

test("first landings are those in the range, the latest first", () => {
  const days = ["2026-12-31", "2027-01-01", null, "2027-01-31"];
  const statuses = days.map((firstLandedOn, index) => ({ skillId: `skill ${index}`, firstLandedOn }));
  expect(firstLandings(statuses, JANUARY).map(({ skillId }) => skillId)).toEqual(["skill 3", "skill 1"]);
});

test("a week without attempts has no rate, and one without landings has a rate of zero", () => {
  const parts = [on("01-04", 9, 9), on("01-05", 1, 4), on("01-10", 3, 4), on("01-18", 0, 5)];
  const weeks = countsByPeriod(parts, { from: "2027-01-05", to: "2027-01-18" }, "week");
  expect(weeks.map(landingRate)).toEqual([50, null, 0]);
});

test("a session is set against the 90 days that end on its own day, so later ones never move it", () => {
  const history = [on("01-01", 9, 10), on("01-02", 4, 10), on("04-01", 8, 10), on("04-02", 0, 50), on("09-01", 1, 2)];
  expect(compareSession(history, history[2])).toEqual({ rolling: of(12, 20), difference: 20, before: of(4, 10) });
  expect(compareSession(history, history[0])).toEqual({ rolling: of(9, 10), difference: 0, before: null });
  expect(compareSession(history, history[4]).before).toEqual(of(0, 0));
});
