import type { ImportAnswers } from "@rollaway/contracts";
import { type Day, shiftDay } from "@rollaway/progress";
import { format, isValid, parse, subYears } from "date-fns";

export type DateOrder = NonNullable<ImportAnswers["dateOrder"]>;
export type DecimalMark = NonNullable<ImportAnswers["decimalMark"]>;

const MAX_LENGTH = 60;

/** The spreadsheet date serial of 1970-01-01. A smaller number is more likely a mistyped year. */
const UNIX_EPOCH_SERIAL = 25_569;

/** date-fns puts a two-digit year within 50 years of its reference date: this makes it at most 10 years from now. */
const REFERENCE_YEARS_AGO = 40;

function findDateFormat(text: string, order: DateOrder): string | undefined {
  const dayAndMonth = order === "day-first" ? "d M" : "M d";
  const formats: [RegExp, string][] = [
    [/^\d{4} \d+ \d+$/, "yyyy M d"],
    [/^\d{4} [a-z]+ \d+$/, "yyyy MMM d"],
    [/^\d{8}$/, "yyyyMMdd"],
    [/^\d+ \d+ \d{4}$/, `${dayAndMonth} yyyy`],
    [/^\d+ \d+ \d\d$/, `${dayAndMonth} yy`],
    [/^\d+ [a-z]+ \d{4}$/, "d MMM yyyy"],
    [/^\d+ [a-z]+ \d\d$/, "d MMM yy"],
    [/^[a-z]+ \d+ \d{4}$/, "MMM d yyyy"],
    [/^[a-z]+ \d+ \d\d$/, "MMM d yy"],
  ];
  return formats.find(([pattern]) => pattern.test(text))?.[1];
}

/** Parses a date as people and spreadsheets write it, ignoring any weekday or time of day. */
export function parseDay(input: string, order: DateOrder): Day | undefined {
  if (input.length > MAX_LENGTH) return undefined;
  const text = input.normalize("NFKC").toLowerCase();
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    const daysSinceEpoch = Number.parseInt(text, 10) - UNIX_EPOCH_SERIAL;
    return daysSinceEpoch < 0 ? undefined : shiftDay("1970-01-01", daysSinceEpoch);
  }
  const normalized = text
    .replace(/[t ]\d+:\d\d.*|^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|\bof\b/g, "")
    .replace(/([a-z]{3})[a-z]*/, " $1 ")
    .replace(/[\s,./\p{Pd}]+/gu, " ")
    .trim();
  const dateFormat = findDateFormat(normalized, order);
  if (!dateFormat) return undefined;
  const date = parse(normalized, dateFormat, subYears(new Date(), REFERENCE_YEARS_AGO));
  return isValid(date) ? format(date, "yyyy-MM-dd") : undefined;
}

const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  point: /^([+-]?(?:\d+|[1-9]\d{0,2}(?:[, '’]\d{3})+|(?=\.\d)))(?:\.(\d*))?(e[+-]?\d+)?$/i,
  comma: /^([+-]?(?:\d+|[1-9]\d{0,2}(?:[. '’]\d{3})+|(?=,\d)))(?:,(\d*))?(e[+-]?\d+)?$/i,
};

export function parseNumber(input: string, mark: DecimalMark): number | undefined {
  if (input.length > MAX_LENGTH) return undefined;
  const match = NUMBER_PATTERNS[mark].exec(input.normalize("NFKC"));
  if (!match) return undefined;
  const [, integer = "", fraction = "", exponent = ""] = match;
  return Number(`${integer.replace(/[^\d-]/g, "")}.${fraction}${exponent}`);
}

/** Parses `12`, `12.0`, `12,0` or `1,200`. Returns undefined for `1,000`, which is an integer with either mark. */
export function parseInteger(input: string): number | undefined {
  const values = new Set([parseNumber(input, "point"), parseNumber(input, "comma")].filter(Number.isInteger));
  return values.size === 1 ? [...values][0] : undefined;
}

/** Parses a year, or the year of a date, which doesn't depend on the date order. */
export function parseYear(input: string): number | undefined {
  const day = parseDay(input, "day-first") ?? parseDay(input, "month-first");
  return day ? Number(day.slice(0, 4)) : parseInteger(input);
}
