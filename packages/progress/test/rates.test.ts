import { expect, test } from "vitest";
import { formatPoints, formatRate, formatRateWithCounts, pointDifference, pool, rollingCounts } from "../src";

const of = (landings, attempts, day?) => ({ landings, attempts, day });

test("a rate stands beside its counts, and is a dash with no attempts", () => {
  expect(formatRateWithCounts(of(8, 10))).toBe("80% · 8 of 10");
  expect(formatRateWithCounts(of(1000, 3000))).toBe("33% · 1,000 of 3,000");
  expect(formatRateWithCounts(of(0, 4))).toBe("0% · 0 of 4");
  expect(formatRateWithCounts(of(0, 0))).toBe("—");
});

test("rates pool landings over attempts, rather than averaging rates", () => {
  expect(formatRate(pool([of(1, 1), of(1, 9)]))).toBe("20%");
});

test("the rolling rate takes day 90 and leaves out day 91 and all later days", () => {
  const days = [of(1, 1, "2026-12-31"), of(2, 20, "2027-01-01"), of(3, 300, "2027-03-31"), of(4, 4000, "2027-04-01")];
  expect(rollingCounts(days, "2027-03-31")).toEqual(of(5, 320));
});

test("a difference is rounded once", () => {
  expect([formatRate(of(2, 3)), formatRate(of(1, 3))]).toEqual(["67%", "33%"]);
  expect(formatPoints(pointDifference(of(2, 3), of(1, 3)))).toBe("+33 pts");
});

test.each([
  [of(5, 8), of(1, 2), "+13 pts"],
  [of(1, 2), of(5, 8), "−13 pts"],
  [of(51, 100), of(1, 2), "+1 pt"],
  [of(499, 1000), of(1, 2), "0 pts"],
  [of(1, 2), of(0, 0), "—"],
])("%o against %o reads %s", (a, b, words) => {
  expect(formatPoints(pointDifference(a, b))).toBe(words);
});
