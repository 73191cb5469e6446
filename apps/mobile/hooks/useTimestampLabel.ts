import { dayOf, timeOf } from "@rollaway/progress";
import { friendlyDay } from "../lib/dates";
import { useCalendar } from "./useCalendar";

/** `14:05` for today, otherwise the day. */
export function useTimestampLabel(instant: string): string {
  const { timezone, today } = useCalendar();
  const day = dayOf(instant, timezone);
  return day === today ? timeOf(instant, timezone) : friendlyDay(day, today);
}
