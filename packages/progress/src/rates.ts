import { type Day, type DayRange, daysEnding, isWithin, ROLLING_DAYS } from "./calendar";

export interface Counts {
  attempts: number;
  landings: number;
}

export interface DatedCounts extends Counts {
  day: Day;
}

const NO_RATE = "—";

export function pool(parts: Iterable<Counts>): Counts {
  const total = { attempts: 0, landings: 0 };
  for (const part of parts) {
    total.attempts += part.attempts;
    total.landings += part.landings;
  }
  return total;
}

export function poolWithin(parts: readonly DatedCounts[], range: DayRange): Counts {
  return pool(parts.filter((part) => isWithin(part.day, range)));
}

export function rollingCounts(parts: readonly DatedCounts[], day: Day): Counts {
  return poolWithin(parts, daysEnding(day, ROLLING_DAYS));
}

/** The landing rate from 0 to 100, unrounded, or null with no attempts. */
export function landingRate({ attempts, landings }: Counts): number | null {
  return attempts === 0 ? null : (landings * 100) / attempts;
}

/** `a` minus `b` in percentage points, unrounded. One division keeps an exact half exact. */
export function pointDifference(a: Counts, b: Counts): number | null {
  if (a.attempts === 0 || b.attempts === 0) return null;
  return ((a.landings * b.attempts - b.landings * a.attempts) * 100) / (a.attempts * b.attempts);
}

export function formatRate(counts: Counts): string {
  const rate = landingRate(counts);
  return rate === null ? NO_RATE : `${Math.round(rate)}%`;
}

const wholeNumber = new Intl.NumberFormat("en");

export function formatCounts({ attempts, landings }: Counts): string {
  return `${wholeNumber.format(landings)} of ${wholeNumber.format(attempts)}`;
}

/** `80% · 8 of 10` */
export function formatRateWithCounts(counts: Counts): string {
  return counts.attempts === 0 ? NO_RATE : `${formatRate(counts)} · ${formatCounts(counts)}`;
}

/** `+12 pts`. Halves round away from zero, so a rise and the same fall read alike. */
export function formatPoints(difference: number | null): string {
  if (difference === null) return NO_RATE;
  const size = Math.round(Math.abs(difference));
  if (size === 0) return "0 pts";
  return `${difference > 0 ? "+" : "−"}${size} ${size === 1 ? "pt" : "pts"}`;
}
