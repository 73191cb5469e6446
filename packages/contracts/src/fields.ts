import { z } from "zod";

export const idSchema = z.guid("That isn't a valid id.").toLowerCase();

export function idList(max: number): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .max(max, `Choose at most ${max}.`)
    .overwrite((ids) => [...new Set(ids)]);
}

// PostgreSQL can store neither NUL nor half of a surrogate pair.
function isStorable(value: string): boolean {
  return !value.includes("\0") && !/[\uD800-\uDFFF]/u.test(value);
}

/** Trimmed text, measured in characters as PostgreSQL counts them, so an emoji is one. */
export function optionalText(label: string, max: number): z.ZodString {
  return z
    .string(`${label} is required.`)
    .trim()
    .refine(
      (value) => value.length <= max || (value.length <= 2 * max && [...value].length <= max),
      `${label} can be at most ${max.toLocaleString("en")} characters.`,
    )
    .refine(isStorable, `${label} contains a character that can't be saved.`)
    .meta({ maxLength: max });
}

export function requiredText(label: string, max: number): z.ZodString {
  return optionalText(label, max).min(1, `${label} is required.`);
}

function collapseSpaces(value: string): string {
  return value.normalize("NFC").trim().replace(/\s+/g, " ");
}

/** One line of text with single spaces. */
export function nameText(label: string, max = 80): z.ZodString {
  return requiredText(label, max).overwrite(collapseSpaces);
}

/** Two names are the same when their keys are, whatever their case or spacing. */
export function nameKey(name: string): string {
  return collapseSpaces(name).toLowerCase();
}

export function wholeNumber(label: string, min: number, max: number): z.ZodNumber {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

export const emailSchema = z
  .string("E-mail is required.")
  .trim()
  .toLowerCase()
  .max(254, { message: "That e-mail address is too long.", abort: true })
  .check(z.email("Enter an e-mail address like name@example.com."));

function isPlausibleDate(value: string): boolean {
  return value >= "1970" && value < "2200";
}

export const daySchema = z.iso.date("Enter a date like 2027-01-31.").refine(isPlausibleDate, "Check the year.");

export const instantSchema = z.iso
  .datetime({ offset: true, message: "Enter a time like 2027-01-31T09:30:00Z." })
  .refine(isPlausibleDate, "Check the year.");
