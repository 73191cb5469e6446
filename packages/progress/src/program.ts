import { enGB } from "date-fns/locale/en-GB";
import {
  type Day,
  type DayRange,
  daysBetween,
  formatDay,
  isWithin,
  shiftDay,
  type Term,
  termOn,
  weekStart,
} from "./calendar";
import type { MasteryState } from "./mastery";

/** `1st`, `22nd` */
export function formatOrdinal(position: number): string {
  return enGB.localize.ordinalNumber(position);
}

/** `2nd of 40`, or `2nd` when `fieldSize` is null. */
export function formatPlacing({ placing, fieldSize }: { placing: number | null; fieldSize: number | null }): string {
  if (placing === null) return "No placing";
  return fieldSize === null ? formatOrdinal(placing) : `${formatOrdinal(placing)} of ${fieldSize}`;
}

export function isPodium({ placing }: { placing: number | null }): boolean {
  return placing !== null && placing <= 3;
}

/** The lower median, so the result is always one of `placings`. Undefined when `placings` is empty. */
export function getMedianPlacing(placings: readonly number[]): number | undefined {
  return [...placings].sort((a, b) => a - b)[Math.ceil(placings.length / 2) - 1];
}

/** `4 Jan – 28 Mar 2027` */
export function formatDayRange({ from, to }: DayRange): string {
  if (from === to) return formatDay(to);
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${isSameYear ? formatDay(from, "d MMM") : formatDay(from)} – ${formatDay(to)}`;
}

/** Labels only the days of `week` that lie inside `period`, since the others are not counted. */
export function formatWeek(week: DayRange, period: DayRange, today: Day): string {
  const from = isWithin(week.from, period) ? week.from : period.from;
  const to = isWithin(week.to, period) ? week.to : period.to;
  return from === week.from && isWithin(today, { from, to }) ? "This week so far" : formatDayRange({ from, to });
}

/**
 * Defaults `from` to the start of the term containing `to` or `today`, and `to` to the end of the term containing the
 * later of `from` and `today`. `name` is empty unless the range is exactly a term or a calendar quarter.
 */
export function completePeriod(query: Partial<DayRange>, today: Day, terms: readonly Term[]): Term {
  const from = query.from ?? termOn(query.to ?? today, terms).from;
  const to = query.to ?? termOn(from > today ? from : today, terms).to;
  const quarter = termOn(from, []);
  return [...terms, quarter].find((term) => isSameRange(term, { from, to })) ?? { name: "", from, to };
}

export function isSameRange(a: DayRange, b: DayRange): boolean {
  return a.from === b.from && a.to === b.to;
}

/** The `terms` that ended before `today`, newest first, or the previous calendar quarter if none has. */
export function listPastTerms(today: Day, terms: readonly Term[]): Term[] {
  const ended = terms.filter((term) => term.to < today).sort((a, b) => (a.from < b.from ? 1 : -1));
  return ended.length > 0 ? ended : [termOn(shiftDay(termOn(today, []).from, -1), [])];
}

export function getLastElapsedDay({ to }: DayRange, today: Day): Day {
  return to > today ? today : to;
}

/**
 * `count` per week over the days of `range` from the week of `firstDay` up to `today`. Fewer than 7 days count as a week,
 * to avoid extrapolating.
 */
export function computeWeeklyMean(count: number, range: DayRange, today: Day, firstDay: Day | null = null): number {
  const elapsedDayCount = daysBetween(range.from, getLastElapsedDay(range, today)) + 1;
  const skippedDayCount = firstDay ? Math.max(0, daysBetween(range.from, weekStart(firstDay))) : 0;
  return (count * 7) / Math.max(7, elapsedDayCount - skippedDayCount);
}

export interface DatedChange {
  skillId: string;
  day: Day;
  from: MasteryState;
  to: MasteryState;
  source: string;
}

/** One athlete's states at the end of `day`: the current `statuses`, with later `changes` (oldest first) reverted. */
export function getStatesOnDay(
  day: Day,
  statuses: readonly { skillId: string; state: MasteryState }[],
  changes: readonly DatedChange[],
): Map<string, MasteryState> {
  const states = new Map(statuses.map(({ skillId, state }) => [skillId, state]));
  const laterChanges = changes.filter((change) => change.day > day);
  for (const { skillId, from } of laterChanges.reverse()) states.set(skillId, from);
  return states;
}

/** The changes to mastered within `range` that still applied at its end, newest first, excluding imports. */
export function listNewlyMastered(changes: readonly DatedChange[], range: DayRange): DatedChange[] {
  const within = changes.filter((change) => isWithin(change.day, range));
  const lastBySkill = new Map(within.map((change) => [change.skillId, change]));
  return within
    .filter((change) => lastBySkill.get(change.skillId) === change)
    .filter((change) => change.to === "mastered" && change.source !== "imported")
    .reverse();
}
