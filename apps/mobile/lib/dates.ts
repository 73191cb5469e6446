import type { Session } from "@rollaway/contracts";
import { type Day, daysBetween, formatDay, timeOf } from "@rollaway/progress";
import { addMinutes } from "date-fns";

const NEARBY_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** `Today`, `Sat 9 Jan`, or with the year when it isn't this one. */
export function friendlyDay(day: Day, today: Day): string {
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return NEARBY_DAYS[daysBetween(today, day)] ?? formatDay(day, isThisYear ? "EEE d MMM" : "EEE d MMM yyyy");
}

/** `10:00–11:30`, on the academy's clock. */
export function sessionHours({ startsAt, durationMin }: Session, timezone: string): string {
  return `${timeOf(startsAt, timezone)}–${timeOf(addMinutes(startsAt, durationMin), timezone)}`;
}
