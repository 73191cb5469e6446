import { expect, test } from "vitest";
import { formatDayRange, formatPlacing, masteredWithin, ordinal, pastTerms, periodBetween, perWeek, statesOn } from ".";

const AUTUMN = { name: "Autumn", from: "2026-09-07", to: "2026-12-13" };
const SPRING = { name: "Spring", from: "2027-01-04", to: "2027-03-28" };
const TERMS = [AUTUMN, SPRING];

test("placings read as people say them", () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 22, 103, 111].map(ordinal).join(" ")).toBe(
    "1st 2nd 3rd 4th 11th 12th 13th 21st 22nd 103rd 111th",
  );
  expect(formatPlacing({ placing: 2, fieldSize: 40 })).toBe("2nd of 40");
  expect(formatPlacing({ placing: null, fieldSize: 40 })).toBe("No placing");
});

test("a range names its first year only when it has two", () => {
  expect(formatDayRange(SPRING)).toBe("4 Jan – 28 Mar 2027");
  expect(formatDayRange({ from: AUTUMN.from, to: SPRING.to })).toBe("7 Sep 2026 – 28 Mar 2027");
});

test.each([
  [{}, SPRING],
  [{ from: AUTUMN.from, to: AUTUMN.to }, AUTUMN],
  [{ to: "2026-10-01" }, { name: "", from: AUTUMN.from, to: "2026-10-01" }],
  [{ from: "2026-10-01" }, { name: "", from: "2026-10-01", to: SPRING.to }],
  [{ from: "2027-07-01" }, { name: "Q3 2027", from: "2027-07-01", to: "2027-09-30" }],
])("the period for %o", (given, period) => {
  expect(periodBetween(given, "2027-02-01", TERMS)).toEqual(period);
});

test("past terms come latest first, and are the last quarter where none has ended", () => {
  expect(pastTerms("2027-04-01", TERMS)).toEqual([SPRING, AUTUMN]);
  expect(pastTerms("2027-01-01", [])).toEqual([{ name: "Q4 2026", from: "2026-10-01", to: "2026-12-31" }]);
});

test("a weekly mean leaves out the days still to come, and never scales up a part of a week", () => {
  expect(perWeek(6, SPRING, "2027-01-17")).toBe(3);
  expect(perWeek(2, SPRING, "2027-01-04")).toBe(2);
  expect(perWeek(24, SPRING, "2027-09-01")).toBe(2);
});

const change = (skillId, day, from, to, source = "manual") => ({ skillId, day, from, to, source });
const CHANGES = [
  change("kept", "2026-09-07", "consistent", "mastered"),
  change("imported", "2026-09-08", "not_started", "mastered", "imported"),
  change("lost", "2026-10-01", "consistent", "mastered"),
  change("lost", "2026-10-08", "mastered", "learning"),
  change("lostLater", "2026-12-13", "learning", "mastered"),
  change("lostLater", "2026-12-14", "mastered", "consistent"),
  change("lostLater", "2027-01-10", "consistent", "learning"),
];

test("a term's mastered skills are those still mastered at its end, imports aside", () => {
  expect(masteredWithin(CHANGES, AUTUMN).map(({ skillId }) => skillId)).toEqual(["lostLater", "kept"]);
});

test("states on a past day take back every later change", () => {
  const statuses = [{ skillId: "lostLater", state: "learning" }];
  const on = (day) => statesOn(day, statuses, CHANGES).get("lostLater");
  expect(["2026-12-12", "2026-12-13", "2026-12-14", "2027-01-10"].map(on)).toEqual([
    "learning",
    "mastered",
    "consistent",
    "learning",
  ]);
});
