import { enGB } from "date-fns/locale/en-GB";
import { type Day, type DayRange, daysBetween, formatDay, isWithin, shiftDay, type Term, termOn } from "./calendar";
import type { MasteryState } from "./mastery";

/** `1st`, `22nd` */
export function ordinal(place: number): string {
  return enGB.localize.ordinalNumber(place);
}

/** `2nd of 40`, or `2nd` where the size of the field isn't known. */
export function formatPlacing({ placing, fieldSize }: { placing: number | null; fieldSize: number | null }): string {
  if (placing === null) return "No placing";
  return fieldSize === null ? ordinal(placing) : `${ordinal(placing)} of ${fieldSize}`;
}

export function isPodium({ placing }: { placing: number | null }): boolean {
  return placing !== null && placing <= 3;
}

/** `4 Jan – 28 Mar 2027` */
export function formatDayRange({ from, to }: DayRange): string {
  if (from === to) return formatDay(to);
  return `${formatDay(from, from.slice(0, 4) === to.slice(0, 4) ? "d MMM" : undefined)} – ${formatDay(to)}`;
}

/** Fills missing ends from the term. The name is the term's where the days are exactly one, and otherwise empty. */
export function periodBetween({ from, to }: Partial<DayRange>, today: Day, terms: readonly Term[]): Term {
  const first = termOn(from ?? to ?? today, terms);
  const range = { from: from ?? first.from, to: to ?? termOn(from && from > today ? from : today, terms).to };
  return { ...range, name: range.from === first.from && range.to === first.to ? first.name : "" };
}

/** The terms that have ended, the latest first. With none named, the last quarter. */
export function pastTerms(today: Day, terms: readonly Term[]): Term[] {
  const ended = terms.filter((term) => term.to < today).sort((a, b) => (a.from < b.from ? 1 : -1));
  return ended.length > 0 ? ended : [termOn(shiftDay(termOn(today, []).from, -1), [])];
}

export function lastDaySoFar({ to }: DayRange, today: Day): Day {
  return daysBetween(today, to) > 0 ? today : to;
}

/** The weekly mean over the days that have come so far. Less than a week counts as one, so nothing is extrapolated. */
export function perWeek(count: number, range: DayRange, today: Day): number {
  return (count * 7) / Math.max(7, daysBetween(range.from, lastDaySoFar(range, today)) + 1);
}

export interface DatedChange {
  skillId: string;
  day: Day;
  from: MasteryState;
  to: MasteryState;
  source: string;
}

/** One athlete's states as a day ended: today's, with the later of `changes` (earliest first) taken back. */
export function statesOn(
  day: Day,
  statuses: readonly { skillId: string; state: MasteryState }[],
  changes: readonly DatedChange[],
): Map<string, MasteryState> {
  const later = changes.filter((change) => change.day > day).reverse();
  return new Map([
    ...statuses.map(({ skillId, state }) => [skillId, state] as const),
    ...later.map(({ skillId, from }) => [skillId, from] as const),
  ]);
}

/** The skills that became mastered in the range and still were at its end, the latest first. Imports don't count. */
export function masteredWithin(changes: readonly DatedChange[], range: DayRange): DatedChange[] {
  const within = changes.filter((change) => isWithin(change.day, range));
  const lastBySkill = new Map(within.map((change) => [change.skillId, change]));
  return within
    .filter((change) => lastBySkill.get(change.skillId) === change)
    .filter((change) => change.to === "mastered" && change.source !== "imported")
    .reverse();
}
