import { type Day, type DayRange, isWithin, periodsOf } from "./calendar";
import { groupBy } from "./group-by";
import { type Counts, type DatedCounts, pointDifference, pool, poolWithin, rollingCounts } from "./rates";

/** How far back Home looks for news. */
export const RECENT_DAYS = 30;

/** Fewer attempts than this say too little about a rate to compare it with another. */
const MIN_COMPARED_ATTEMPTS = 10;

export interface SkillCounts extends DatedCounts {
  skillId: string;
}

export interface BeforeAndAfter {
  before: Counts;
  after: Counts;
  /** After minus before, in percentage points, unrounded. */
  difference: number;
}

export interface SkillTrend extends BeforeAndAfter {
  skillId: string;
}

function byText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/**
 * One skill's earlier attempts beside its later ones, cut between the two days that halve them most evenly.
 * Null where either half would have too few.
 */
export function beforeAndAfter(parts: readonly DatedCounts[]): BeforeAndAfter | null {
  const sorted = [...parts].sort((a, b) => byText(a.day, b.day));
  const total = pool(sorted);
  const smallerHalf = ({ attempts }: Counts): number => Math.min(attempts, total.attempts - attempts);
  let soFar = pool([]);
  let before = soFar;
  for (const [index, part] of sorted.entries()) {
    soFar = pool([soFar, part]);
    if (part.day !== sorted[index + 1]?.day && smallerHalf(soFar) > smallerHalf(before)) before = soFar;
  }
  const after = { attempts: total.attempts - before.attempts, landings: total.landings - before.landings };
  const difference = pointDifference(after, before);
  return difference === null || smallerHalf(before) < MIN_COMPARED_ATTEMPTS ? null : { before, after, difference };
}

/** A rise counts once it passes its standard error, so the fewer the attempts, the larger it must be. */
export function isClearRise({ before, after, difference }: BeforeAndAfter): boolean {
  const { attempts, landings } = pool([before, after]);
  const variance = (landings * (attempts - landings)) / (attempts * before.attempts * after.attempts);
  return difference > 100 * Math.sqrt(variance);
}

/** Each skill with enough attempts in the range to compare, the largest rise first. */
function skillTrends(tallies: readonly SkillCounts[], range: DayRange): SkillTrend[] {
  const within = tallies.filter((tally) => isWithin(tally.day, range));
  return [...groupBy(within, (tally) => tally.skillId)]
    .flatMap(([skillId, parts]) => {
      const halves = beforeAndAfter(parts);
      return halves ? { skillId, ...halves } : [];
    })
    .sort((a, b) => b.difference - a.difference || byText(a.skillId, b.skillId));
}

export function improvingSkills(tallies: readonly SkillCounts[], range: DayRange): SkillTrend[] {
  return skillTrends(tallies, range).filter(isClearRise);
}

/** The skills first landed in the range, the latest first. */
export function firstLandings(
  statuses: readonly { skillId: string; firstLandedOn: Day | null }[],
  range: DayRange,
): { skillId: string; day: Day }[] {
  return statuses
    .flatMap(({ skillId, firstLandedOn: day }) => (day && isWithin(day, range) ? { skillId, day } : []))
    .sort((a, b) => byText(b.day, a.day) || byText(a.skillId, b.skillId));
}

/** Counts for every week or month that the range touches, those without attempts included. */
export function countsByPeriod(
  parts: readonly DatedCounts[],
  range: DayRange,
  unit: "week" | "month",
): (DayRange & Counts)[] {
  const within = parts.filter((part) => isWithin(part.day, range));
  return periodsOf(range, unit).map((period) => ({ ...period, ...poolWithin(within, period) }));
}

export interface SessionComparison {
  /** The 90 days that end on the session's day, this session included. */
  rolling: Counts;
  /** Session minus rolling, in percentage points, unrounded. */
  difference: number | null;
  /** The sessions of those 90 days that came before this one. Null for the very first session. */
  before: Counts | null;
}

/** Sets one of `history`, which is a skill's sessions in order, against the long term. */
export function compareSession<Part extends DatedCounts>(history: readonly Part[], session: Part): SessionComparison {
  const earlier = history.slice(0, history.indexOf(session));
  const rolling = rollingCounts(history, session.day);
  return {
    rolling,
    difference: pointDifference(session, rolling),
    before: earlier.length === 0 ? null : rollingCounts(earlier, session.day),
  };
}
