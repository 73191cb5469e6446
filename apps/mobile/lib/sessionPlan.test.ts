import { expect, test } from "vitest";
import { blankPlan, changesOf, planAgain, sessionsOf } from "./sessionPlan";

const saturday = {
  ...blankPlan("coach", "2027-03-20", "09:10"),
  athleteIds: ["ava", "gone"],
  blocks: [
    { skillIds: ["ollie", "gone"], targetAttempts: 10, notes: "" },
    { skillIds: ["gone"], targetAttempts: 5, notes: "" },
  ],
};

test("a weekly repeat keeps its local time across a clock change", () => {
  expect(sessionsOf({ ...saturday, weeks: 3 }, "Europe/London").map((session) => session.startsAt)).toEqual([
    "2027-03-20T10:00:00.000Z",
    "2027-03-27T10:00:00.000Z",
    "2027-04-03T09:00:00.000Z",
  ]);
});

test.each([
  ["2027-03-20", "2027-03-27"],
  ["2027-03-27", "2027-03-27"],
  ["2027-04-05", "2027-04-10"],
])("planned again on %s, it falls on %s, without what has gone since", (today, day) => {
  expect(planAgain(saturday, today, (id) => id !== "gone")).toMatchObject({
    day,
    athleteIds: ["ava"],
    blocks: [{ skillIds: ["ollie"] }],
  });
});

test("an edit sends only what changed", () => {
  expect(changesOf(saturday, { ...saturday, location: "Indoors" }, "UTC")).toEqual({ location: "Indoors" });
  expect(changesOf(saturday, { ...saturday, time: "11:30", athleteIds: ["ava", "ben"] }, "Asia/Tokyo")).toEqual({
    startsAt: "2027-03-20T02:30:00.000Z",
    addAthleteIds: ["ben"],
    removeAthleteIds: ["gone"],
  });
});
