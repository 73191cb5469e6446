import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import {
  dayOf,
  daysBetween,
  daysEnding,
  formatDay,
  instantAt,
  periodsOf,
  shiftDay,
  termOn,
  timeOf,
  weekStart,
} from "../src";

afterEach(() => vi.unstubAllEnvs());

test("an instant falls on its day in the academy's zone", () => {
  expect(dayOf("2027-01-07T23:30:00Z", "Europe/London")).toBe("2027-01-07");
  expect(dayOf("2027-07-07T23:30:00Z", "Europe/London")).toBe("2027-07-08");
  expect(dayOf("2027-01-07T03:00:00Z", "America/Los_Angeles")).toBe("2027-01-06");
});

test("a wall-clock time holds across a clock change", () => {
  expect(instantAt("2027-03-27", "10:00", "Europe/London")).toBe("2027-03-27T10:00:00.000Z");
  expect(instantAt("2027-04-03", "10:00", "Europe/London")).toBe("2027-04-03T09:00:00.000Z");
  expect(timeOf("2027-04-03T09:00:00Z", "Europe/London")).toBe("10:00");
});

test("the 90 days ending on a day include that day", () => {
  expect(daysEnding("2027-03-31", 90)).toEqual({ from: "2027-01-01", to: "2027-03-31" });
  expect(daysEnding("2028-03-31", 90).from).toBe("2028-01-02");
});

test("weeks start on Monday", () => {
  expect(["2027-01-03", "2027-01-04", "2027-01-10"].map(weekStart)).toEqual(["2026-12-28", "2027-01-04", "2027-01-04"]);
});

test("a range is covered by whole weeks or months", () => {
  expect(periodsOf({ from: "2027-01-03", to: "2027-01-04" }, "week")).toEqual([
    { from: "2026-12-28", to: "2027-01-03" },
    { from: "2027-01-04", to: "2027-01-10" },
  ]);
  expect(periodsOf({ from: "2028-01-31", to: "2028-02-01" }, "month")).toEqual([
    { from: "2028-01-01", to: "2028-01-31" },
    { from: "2028-02-01", to: "2028-02-29" },
  ]);
});

test("the term is the named one, or else the calendar quarter", () => {
  const spring = { name: "Spring", from: "2027-01-11", to: "2027-03-26" };
  expect(termOn("2027-03-26", [spring])).toBe(spring);
  expect(termOn("2027-04-01", [spring])).toEqual({ name: "Q2 2027", from: "2027-04-01", to: "2027-06-30" });
});

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago", "America/Santiago", "Europe/London", "Atlantic/Azores"])(
  "a viewer in %s gets the same days",
  (viewerZone) => {
    vi.stubEnv("TZ", viewerZone);
    const plain = (days) => new Date(Date.UTC(2027, 0, 1 + days)).toISOString().slice(0, 10);
    for (let days = 0; days < 365; days++) {
      expect(shiftDay(plain(days), 1)).toBe(plain(days + 1));
      expect(formatDay(plain(days), "yyyy-MM-dd")).toBe(plain(days));
      expect(daysBetween("2027-01-01", plain(days))).toBe(days);
      expect(weekStart(plain(days))).toBe(plain(days - ((days + 4) % 7)));
    }
    const instants = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
    fc.assert(
      fc.property(instants, fc.constantFrom("Europe/London", "Australia/Lord_Howe"), (instant, timeZone) => {
        expect(dayOf(instant, timeZone)).toBe(new Date(instant).toLocaleDateString("sv", { timeZone }));
      }),
      { seed: 1 },
    );
  },
);
