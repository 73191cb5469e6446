import type { Term } from "@rollaway/progress";
import { z } from "zod";
import { collectionById } from "../collection";
import { type Endpoints, itemOf, listOf } from "../endpoint";
import { daySchema, idSchema, nameText } from "../fields";
import { ADMINS, ROLES } from "../roles";

function isTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    // Some engines also take bare offsets, which would not follow clock changes.
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

const timezoneSchema = z
  .string("Choose a time zone.")
  .max(64)
  .refine(isTimezone, "Choose a time zone like Europe/London.");

const termSchema = z
  .object({ name: nameText("Term name", 40), from: daySchema, to: daySchema })
  .refine((term) => term.from <= term.to, { path: ["to"], message: "A term can't end before it starts." });

/** Adds an issue on `from` of each term that overlaps one with a lower index. */
function checkTermOverlaps(terms: Term[], context: z.RefinementCtx): void {
  for (const [index, term] of terms.entries()) {
    const hasOverlap = terms.slice(0, index).some((other) => term.from <= other.to && other.from <= term.to);
    if (hasOverlap) context.addIssue({ code: "custom", path: [index, "from"], message: "Terms can't overlap." });
  }
}

export const newAcademySchema = z.object({
  id: idSchema.optional(),
  name: nameText("Academy name"),
  timezone: timezoneSchema,
});

export const academySettingsSchema = newAcademySchema.omit({ id: true }).extend({
  terms: z.array(termSchema).max(200, { abort: true }).superRefine(checkTermOverlaps),
});

const academySchema = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  terms: z.array(z.object({ name: z.string(), from: z.string(), to: z.string() })),
});
export type Academy = z.infer<typeof academySchema>;

export const academyCollections = { academies: collectionById(academySchema) };

export const academyEndpoints = {
  createAcademy: {
    method: "POST",
    path: "/academies",
    summary: "Create an academy and become its admin",
    access: "account",
    body: newAcademySchema,
    reply: itemOf(academySchema),
    status: 201,
  },
  listTimezones: {
    method: "GET",
    path: "/timezones",
    summary: "List the time zones that an academy can choose",
    access: "public",
    reply: listOf(z.string()),
  },
  getAcademy: {
    method: "GET",
    path: "/academy",
    summary: "Read the academy's settings",
    access: ROLES,
    reply: itemOf(academySchema),
  },
  updateAcademy: {
    method: "PATCH",
    path: "/academy",
    summary: "Change the academy's settings",
    access: ADMINS,
    body: academySettingsSchema.partial(),
    reply: itemOf(academySchema),
  },
} as const satisfies Endpoints;
