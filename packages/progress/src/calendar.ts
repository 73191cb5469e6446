import { TZDate } from "@date-fns/tz";
import { utc } from "@date-fns/utc";
import {
  addDays,
  differenceInCalendarDays,
  endOfMonth,
  endOfQuarter,
  format,
  formatISO,
  startOfQuarter,
  startOfWeek,
} from "date-fns";

/** A plain date, `2027-01-07`. Days sort as text. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export interface Term extends DayRange {
  name: string;
}

export const ROLLING_DAYS = 90;

// Date-only arithmetic runs in UTC so that the device time zone cannot shift it. `utc` makes no Intl calls.
const IN_UTC = { in: utc };

function toDay(date: Date): Day {
  return formatISO(date, { representation: "date" });
}

function inZone(instant: Date | string | number, timezone: string): Date {
  return new TZDate(new Date(instant).getTime(), timezone);
}

export function dayOf(instant: Date | string | number, timezone: string): Day {
  return toDay(inZone(instant, timezone));
}

/** The wall clock in the zone, `09:30`. */
export function timeOf(instant: Date | string | number, timezone: string): string {
  return format(inZone(instant, timezone), "HH:mm");
}

/** The instant at which the zone's wall clock shows `time` on `day`. */
export function instantAt(day: Day, time: string, timezone: string): string {
  const [year = 0, month = 1, date = 1] = day.split("-").map(Number);
  const [hours = 0, minutes = 0] = time.split(":").map(Number);
  return new Date(new TZDate(year, month - 1, date, hours, minutes, timezone).getTime()).toISOString();
}

export function shiftDay(day: Day, days: number): Day {
  return toDay(addDays(day, days, IN_UTC));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(to, from, IN_UTC);
}

export function formatDay(day: Day, pattern = "d MMM yyyy"): string {
  return format(day, pattern, IN_UTC);
}

export function weekStart(day: Day): Day {
  return toDay(startOfWeek(day, { weekStartsOn: 1, ...IN_UTC }));
}

export function isWithin(day: Day, range: DayRange): boolean {
  return range.from <= day && day <= range.to;
}

/** The `length` days that end on `day`, that day included. */
export function daysEnding(day: Day, length: number): DayRange {
  return { from: shiftDay(day, 1 - length), to: day };
}

/** The named term that holds the day, or else its calendar quarter. */
export function termOn(day: Day, terms: readonly Term[]): Term {
  return (
    terms.find((term) => isWithin(day, term)) ?? {
      name: formatDay(day, "QQQ yyyy"),
      from: toDay(startOfQuarter(day, IN_UTC)),
      to: toDay(endOfQuarter(day, IN_UTC)),
    }
  );
}

/** The weeks or the months that the range touches, each of them whole. */
export function periodsOf({ from, to }: DayRange, unit: "week" | "month"): DayRange[] {
  const periods: DayRange[] = [];
  let start = unit === "week" ? weekStart(from) : `${from.slice(0, 7)}-01`;
  while (start <= to) {
    const end = unit === "week" ? shiftDay(start, 6) : toDay(endOfMonth(start, IN_UTC));
    periods.push({ from: start, to: end });
    start = shiftDay(end, 1);
  }
  return periods;
}
