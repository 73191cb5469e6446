import { dayRangeSchema } from "@rollaway/contracts";
import {
  type DayRange,
  daysEnding,
  formatDayRange,
  isSameRange,
  listPastTerms,
  type Term,
  termOn,
} from "@rollaway/progress";
import { useCalendar } from "./useCalendar";
import { useRows } from "./useRows";

const PRESET_DAY_COUNTS = [30, 90, 365];

function useTerms(): Term[] {
  const [academy] = useRows("academies");
  return academy?.terms ?? [];
}

export function useCurrentTerm(): Term {
  return termOn(useCalendar().today, useTerms());
}

/** The current term, the ranges that end today, then past terms, newest first. */
export function usePeriodPresets(): Term[] {
  const { today } = useCalendar();
  const terms = useTerms();
  const ranges = PRESET_DAY_COUNTS.map((dayCount) => ({
    ...daysEnding(today, dayCount),
    name: `Last ${dayCount} days`,
  }));
  return [termOn(today, terms), ...ranges, ...listPastTerms(today, terms)];
}

/** The period that the route's `from` and `to` select, or the current term if they are missing or invalid. */
export function usePeriod(params: Partial<DayRange> | undefined): Term {
  const currentTerm = useCurrentTerm();
  const presets = usePeriodPresets();
  const { data: range } = dayRangeSchema.safeParse(params);
  if (!range) return currentTerm;
  return presets.find((preset) => isSameRange(preset, range)) ?? { ...range, name: formatDayRange(range) };
}
