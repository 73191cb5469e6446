import { expect, test } from "vitest";
import { dayAxis, PLOT, valueAxis } from "../../components/charts/scales";

const labels = ({ ticks }) => ticks.map(({ label }) => label);

test("an axis of placings names first place, at the top, and no half places", () => {
  const placings = (...values) => valueAxis(values, { format: String, min: 1, inverted: true });
  expect(placings(4, 38).ticks[0]).toEqual({ at: PLOT.top, label: "1" });
  expect(labels(placings(4, 38))).toEqual(["1", "10", "20", "30", "40"]);
  expect(labels(placings(1))).toEqual(["1", "2"]);
});

test.each([
  [["2027-01-07"], ["7 Jan"]],
  [
    ["2027-01-07", "2027-01-08"],
    ["7 Jan", "8 Jan"],
  ],
  [
    ["2027-01-04", "2026-10-05"],
    ["Nov", "Dec", "Jan 2027"],
  ],
  [
    ["2024-01-01", "2027-01-01"],
    ["Jan 2024", "Jan 2025", "Jan 2026", "Jan 2027"],
  ],
])("on a phone, the days %j are labelled %j", (days, expected) => {
  expect(labels(dayAxis(days, 280))).toEqual(expected);
});
