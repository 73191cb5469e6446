import type { ImportAnswers } from "@rollaway/contracts";
import { type Day, shiftDay } from "@rollaway/progress";
import { format, isValid, parse } from "date-fns";

export type DateOrder = NonNullable<ImportAnswers["dateOrder"]>;
export type DecimalMark = NonNullable<ImportAnswers["decimalMark"]>;

const MAX_LENGTH = 60;

// Spreadsheets count days. Smaller numbers are likelier to be a mistyped year.
const SERIAL_OF_1970 = 25_569;

function datePatterns(order: DateOrder): [RegExp, string][] {
  const numeric = order === "day-first" ? "d M" : "M d";
  return [
    [/^\d{4} \d+ \d+$/, "yyyy M d"],
    [/^\d{4} [a-z]+ \d+$/, "yyyy MMM d"],
    [/^\d{8}$/, "yyyyMMdd"],
    [/^\d+ \d+ \d{4}$/, `${numeric} yyyy`],
    [/^\d+ \d+ \d\d$/, `${numeric} yy`],
    [/^\d+ [a-z]+ \d{4}$/, "d MMM yyyy"],
    [/^\d+ [a-z]+ \d\d$/, "d MMM yy"],
    [/^[a-z]+ \d+ \d{4}$/, "MMM d yyyy"],
    [/^[a-z]+ \d+ \d\d$/, "MMM d yy"],
  ];
}

/** A date as people and spreadsheets write it. A weekday or a time of day is passed over. */
export function readDay(written: string, order: DateOrder): Day | undefined {
  if (written.length > MAX_LENGTH) return undefined;
  const text = written.normalize("NFKC").toLowerCase();
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    const days = Number.parseInt(text, 10) - SERIAL_OF_1970;
    return days < 0 ? undefined : shiftDay("1970-01-01", days);
  }
  const parts = text
    .replace(/[t ]\d+:\d\d.*|^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|\bof\b/g, "")
    .replace(/([a-z]{3})[a-z]+/, "$1")
    .replace(/[\s,./\p{Pd}]+/gu, " ")
    .trim();
  const pattern = datePatterns(order).find(([shape]) => shape.test(parts))?.[1];
  const date = pattern && parse(parts, pattern, new Date());
  return date && isValid(date) ? format(date, "yyyy-MM-dd") : undefined;
}

const NUMBER_SHAPES: Record<DecimalMark, RegExp> = {
  point: /^([+-]?(?:\d+|[1-9]\d{0,2}(?:[, '’]\d{3})+|(?=\.\d)))(?:\.(\d*))?(e[+-]?\d+)?$/i,
  comma: /^([+-]?(?:\d+|[1-9]\d{0,2}(?:[. '’]\d{3})+|(?=,\d)))(?:,(\d*))?(e[+-]?\d+)?$/i,
};

export function readNumber(written: string, mark: DecimalMark): number | undefined {
  const match = written.length <= MAX_LENGTH && NUMBER_SHAPES[mark].exec(written.normalize("NFKC"));
  if (!match) return undefined;
  const [, whole = "", fraction = "", exponent = ""] = match;
  return Number(`${whole.replace(/[^\d-]/g, "")}.${fraction}${exponent}`);
}

/** `12`, `12.0`, `12,0` or `1,200`. Nothing for `1,000`, which is whole both ways. */
export function readWholeNumber(written: string): number | undefined {
  const readings = new Set([readNumber(written, "point"), readNumber(written, "comma")].filter(Number.isInteger));
  return readings.size === 1 ? [...readings][0] : undefined;
}

/** A year, or the year of a date, which is the same whether the day or the month comes first. */
export function readYear(written: string): number | undefined {
  const day = readDay(written, "day-first") ?? readDay(written, "month-first");
  return day ? Number(day.slice(0, 4)) : readWholeNumber(written);
}
