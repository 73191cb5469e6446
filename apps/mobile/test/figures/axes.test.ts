import { expect, test } from "vitest";
import { dayAxis, PLOT, valueAxis } from "../../components/charts/scales";

const PHONE_CHART_WIDTH = 280;

const getLabels = (axis) => axis.ticks.map((tick) => tick.label);
const createPlacingAxis = (placings) => valueAxis(placings, { format: String, min: 1, inverted: true });

test("an axis of placings has first place at the top", () => {
  expect(createPlacingAxis([4, 38]).ticks[0]).toEqual({ at: PLOT.top, label: "1" });
});

test("a value axis has round ticks that reach past the highest value", () => {
  expect(getLabels(createPlacingAxis([4, 38]))).toEqual(["1", "10", "20", "30", "40"]);
});

test("a value axis has no fractional ticks", () => {
  expect(getLabels(createPlacingAxis([1]))).toEqual(["1", "2"]);
});

test.each([
  { days: ["2027-01-07"], expected: ["7 Jan"] },
  { days: ["2027-01-07", "2027-01-08"], expected: ["7 Jan", "8 Jan"] },
  { days: ["2027-01-04", "2026-10-05"], expected: ["Nov", "Dec", "Jan 2027"] },
  { days: ["2024-01-01", "2027-01-01"], expected: ["Jan 2024", "Jan 2025", "Jan 2026", "Jan 2027"] },
])("on a phone, an axis of the days $days is labelled $expected", ({ days, expected }) => {
  expect(getLabels(dayAxis(days, PHONE_CHART_WIDTH))).toEqual(expected);
});
