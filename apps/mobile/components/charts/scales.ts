import { type Day, formatDay } from "@rollaway/progress";
import { scaleLinear, scaleUtc } from "d3-scale";
import { millisecondsInDay } from "date-fns/constants";

export const CHART_HEIGHT = 176;
export const PLOT = { left: 40, top: 10, bottom: CHART_HEIGHT - 24 };

/** The width that a label beneath the plot needs. */
export const LABEL_WIDTH = 60;
const SIDE_ROOM = 12;
const VALUE_TICKS = 4;

export interface Tick {
  at: number;
  label: string;
}

export interface Axis<Value> {
  place(value: Value): number;
  ticks: Tick[];
}

export interface ValueAxisProps {
  /** For the axis and the reading, such as `(value) => Math.round(value) + "%"`. */
  format(value: number): string;
  /** The axis reaches at least this far, and further where the values do. */
  min?: number;
  max?: number;
  /** Puts the lowest value at the top, as placings need. */
  inverted?: boolean;
}

export const PERCENT_AXIS = { format: (value: number) => `${Math.round(value)}%`, max: 100 };

export function valueAxis(
  values: number[],
  { format, min = 0, max = min + 1, inverted }: ValueAxisProps,
): Axis<number> {
  const low = values.reduce((a, b) => Math.min(a, b), min);
  const highest = values.reduce((a, b) => Math.max(a, b), max);
  const [, high = highest] = scaleLinear().domain([low, highest]).nice(VALUE_TICKS).domain();
  const place = scaleLinear([low, high], inverted ? [PLOT.top, PLOT.bottom] : [PLOT.bottom, PLOT.top]);
  // The low end always has its tick, so that an axis of placings names first place.
  const further = place.ticks(VALUE_TICKS).filter((tick) => Number.isInteger(tick) && tick - low > (high - low) / 10);
  return { place, ticks: [low, ...further].map((tick) => ({ at: place(tick), label: format(tick) })) };
}

export function dayAxis(days: Day[], width: number): Axis<Day> {
  const sorted = [...days].sort();
  const [first = 0, last = 0] = [sorted[0], sorted.at(-1)].map((day) => Date.parse(day ?? ""));
  const scale = scaleUtc([first, last], [PLOT.left + SIDE_ROOM, width - SIDE_ROOM]);
  const room = Math.max(1, Math.floor((width - PLOT.left) / LABEL_WIDTH));
  const dates = scale.ticks(room).filter((date) => date.getTime() % millisecondsInDay === 0);
  const areMonths = dates.length > 1 && dates.every((date) => date.getUTCDate() === 1);
  const monthPattern = (date: Date): string => (date.getUTCMonth() === 0 ? "MMM yyyy" : "MMM");
  return {
    place: (day) => scale(Date.parse(day)),
    ticks: thinned(dates, room).map((date) => ({
      at: scale(date),
      label: formatDay(date.toISOString(), areMonths ? monthPattern(date) : "d MMM"),
    })),
  };
}

/** Every second item, or every third, and so on, until at most `room` are left. */
export function thinned<Item>(items: readonly Item[], room: number): Item[] {
  const step = Math.ceil(items.length / Math.max(1, Math.floor(room)));
  return items.filter((_, index) => index % step === 0);
}
