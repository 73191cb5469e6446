import { describe, expect, test } from "vitest";
import {
  completePeriod,
  computeWeeklyMean,
  formatDayRange,
  formatPlacing,
  formatWeek,
  getMedianPlacing,
  getStatesOnDay,
  listNewlyMastered,
  listPastTerms,
} from "../src";

const AUTUMN = { name: "Autumn", from: "2026-09-07", to: "2026-12-13" };
const SPRING = { name: "Spring", from: "2027-01-04", to: "2027-03-28" };
const TERMS = [AUTUMN, SPRING];

test.each([
  [1, null, "1st"],
  [2, 40, "2nd of 40"],
  [13, null, "13th"],
  [103, null, "103rd"],
  [null, 40, "No placing"],
])("placing %s with field size %s formats as %s", (placing, fieldSize, expected) => {
  expect(formatPlacing({ placing, fieldSize })).toBe(expected);
});

test.each([
  [[], undefined],
  [[10, 2, 9], 9],
  [[12, 1, 4, 9], 4],
])("the median placing of %j is %s", (placings, expected) => {
  expect(getMedianPlacing(placings)).toBe(expected);
});

test.each([
  [SPRING.from, SPRING.from, "4 Jan 2027"],
  [SPRING.from, SPRING.to, "4 Jan – 28 Mar 2027"],
  [AUTUMN.from, SPRING.to, "7 Sep 2026 – 28 Mar 2027"],
])("the range from %s to %s formats as %s", (from, to, expected) => {
  expect(formatDayRange({ from, to })).toBe(expected);
});

test.each([
  [{}, SPRING],
  [{ from: AUTUMN.from, to: AUTUMN.to }, AUTUMN],
  [
    { from: "2026-10-01", to: "2026-12-31" },
    { name: "Q4 2026", from: "2026-10-01", to: "2026-12-31" },
  ],
  [{ to: "2026-10-01" }, { name: "", from: AUTUMN.from, to: "2026-10-01" }],
  [{ from: "2026-10-01" }, { name: "", from: "2026-10-01", to: SPRING.to }],
  [{ from: "2027-07-01" }, { name: "Q3 2027", from: "2027-07-01", to: "2027-09-30" }],
])("the query %o completes to the period %o", (query, expected) => {
  expect(completePeriod(query, "2027-02-01", TERMS)).toEqual(expected);
});

test.each([
  ["2026-12-28", "2027-01-03", "1 Jan – 3 Jan 2027"],
  ["2027-01-04", "2027-01-10", "4 Jan – 10 Jan 2027"],
  ["2027-01-11", "2027-01-17", "This week so far"],
  ["2027-03-29", "2027-04-04", "29 Mar – 31 Mar 2027"],
])("the week from %s to %s is labelled %s within Q1 2027", (from, to, expected) => {
  expect(formatWeek({ from, to }, { from: "2027-01-01", to: "2027-03-31" }, "2027-01-13")).toBe(expected);
});

describe("listPastTerms", () => {
  test("sorts newest first", () => {
    expect(listPastTerms("2027-04-01", TERMS)).toEqual([SPRING, AUTUMN]);
  });

  test("falls back to the previous quarter when no term has ended", () => {
    expect(listPastTerms("2027-01-01", [])).toEqual([{ name: "Q4 2026", from: "2026-10-01", to: "2026-12-31" }]);
  });
});

describe("computeWeeklyMean", () => {
  test("covers the whole of a past range", () => {
    expect(computeWeeklyMean(24, SPRING, "2027-09-01")).toBe(2);
  });

  test("excludes future days", () => {
    expect(computeWeeklyMean(6, SPRING, "2027-01-17")).toBe(3);
  });

  test("excludes the weeks before that of firstDay", () => {
    expect(computeWeeklyMean(6, SPRING, "2027-01-31", "2027-01-21")).toBe(3);
  });

  test("covers the whole range when firstDay precedes it", () => {
    expect(computeWeeklyMean(24, SPRING, "2027-09-01", "2026-05-01")).toBe(2);
  });

  test("does not extrapolate from less than a week", () => {
    expect(computeWeeklyMean(2, SPRING, "2027-01-04")).toBe(2);
  });
});

const createChange = (day, from, to, source = "manual") => ({ skillId: "ollie", day, from, to, source });

describe("listNewlyMastered", () => {
  const promotion = createChange(AUTUMN.from, "consistent", "mastered");

  test("includes a skill that was demoted only after the range", () => {
    const demotion = createChange("2026-12-14", "mastered", "learning");
    expect(listNewlyMastered([promotion, demotion], AUTUMN)).toEqual([promotion]);
  });

  test("excludes a skill that was demoted within the range", () => {
    const demotion = createChange(AUTUMN.to, "mastered", "learning");
    expect(listNewlyMastered([promotion, demotion], AUTUMN)).toEqual([]);
  });

  test("excludes an imported state", () => {
    expect(listNewlyMastered([{ ...promotion, source: "imported" }], AUTUMN)).toEqual([]);
  });
});

test.each([
  ["2026-12-12", "not_started"],
  ["2026-12-13", "mastered"],
  ["2026-12-14", "consistent"],
  ["2027-01-10", "learning"],
])("reverting the changes after %s gives the state %s", (day, expected) => {
  const changes = [
    createChange("2026-12-13", "not_started", "mastered"),
    createChange("2026-12-14", "mastered", "consistent"),
    createChange("2027-01-10", "consistent", "learning"),
  ];
  expect(getStatesOnDay(day, [{ skillId: "ollie", state: "learning" }], changes).get("ollie")).toBe(expected);
});
