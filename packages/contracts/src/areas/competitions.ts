import { z } from "zod";
import { collectionById, groupedCollection } from "../collection";
import { byId, type Endpoints, emptySchema, itemOf, listOf } from "../endpoint";
import { fieldError } from "../errors";
import { daySchema, idSchema, nameText, optionalText, wholeNumber } from "../fields";
import { ROLES, STAFF } from "../roles";

const MAX_FIELD_SIZE = 100_000;
const MAX_SCORE = 1_000_000;
const SCORE_MESSAGE = "Score must be a number from 0 to 1,000,000.";

export const competitionFieldsSchema = z.object({
  name: nameText("Name", 120),
  date: daySchema,
  disciplineId: z.string("Choose a discipline.").min(1, "Choose a discipline.").pipe(idSchema),
  location: optionalText("Location", 200),
  fieldSize: wholeNumber("Field size", 1, MAX_FIELD_SIZE).nullable(),
});
export type CompetitionFields = z.infer<typeof competitionFieldsSchema>;

const newCompetitionSchema = competitionFieldsSchema.extend({
  id: idSchema.optional(),
  location: competitionFieldsSchema.shape.location.default(""),
  fieldSize: competitionFieldsSchema.shape.fieldSize.default(null),
});
export type NewCompetition = z.infer<typeof newCompetitionSchema>;

export const entryFieldsSchema = z.object({
  placing: z
    .number("Placing must be a whole number.")
    .int("Placing must be a whole number.")
    .min(1, "Placing must be 1 or more.")
    .max(MAX_FIELD_SIZE, "Placing can be at most 100,000.")
    .nullable()
    .default(null),
  score: z.number(SCORE_MESSAGE).min(0, SCORE_MESSAGE).max(MAX_SCORE, SCORE_MESSAGE).nullable().default(null),
  notes: optionalText("Notes", 2000).default(""),
});
export type EntryFields = z.infer<typeof entryFieldsSchema>;

/** Why a placing doesn't fit a competition's field, if it doesn't. */
export function placingProblem(placing: number | null, fieldSize: number | null): string | undefined {
  return placing && fieldSize && placing > fieldSize
    ? `Placing can be at most ${fieldSize}, the size of the field.`
    : undefined;
}

export function validatePlacing({ placing }: EntryFields, fieldSize: number | null): void {
  const problem = placingProblem(placing, fieldSize);
  if (problem) throw fieldError("bad_input", "placing", problem);
}

export function validateFieldSize(entries: readonly EntryFields[], fieldSize: number | null): void {
  const maxPlacing = entries.reduce((maximum, entry) => Math.max(maximum, entry.placing ?? 0), 0);
  if (fieldSize && fieldSize < maxPlacing) {
    throw fieldError("conflict", "fieldSize", `Field size must be at least ${maxPlacing}, the lowest placing here.`);
  }
}

const competitionSchema = z.object({
  id: z.string(),
  name: z.string(),
  date: z.string(),
  disciplineId: z.string(),
  location: z.string(),
  fieldSize: z.number().nullable().describe("How many took part, from every club"),
});
export type Competition = z.infer<typeof competitionSchema>;

const entrySchema = z.object({
  competitionId: z.string(),
  athleteId: z.string(),
  placing: z.number().nullable().describe("Empty for an athlete who did not finish; shared in a tie"),
  score: z.number().nullable(),
  notes: z.string(),
});
export type CompetitionEntry = z.infer<typeof entrySchema>;

const competitionResultSchema = entrySchema.extend(competitionSchema.omit({ id: true }).shape);
/** An entry with its competition: one line of an athlete's history. */
export type CompetitionResult = z.infer<typeof competitionResultSchema>;

const byEntry = byId.extend({ athleteId: idSchema });

export const competitionCollections = {
  competitions: collectionById(competitionSchema),
  competitionEntries: groupedCollection(entrySchema, {
    groupOf: (entry) => entry.athleteId,
    keyOf: (entry) => entry.competitionId,
  }),
};

export const competitionEndpoints = {
  listCompetitions: {
    method: "GET",
    path: "/competitions",
    summary: "List competitions, newest first",
    access: ROLES,
    reply: listOf(competitionSchema),
  },
  getCompetition: {
    method: "GET",
    path: "/competitions/:id",
    summary: "Read a competition with its entries; a family gets only its own",
    access: ROLES,
    params: byId,
    reply: itemOf(competitionSchema.extend({ entries: z.array(entrySchema) })),
  },
  createCompetition: {
    method: "POST",
    path: "/competitions",
    summary: "Add a competition",
    access: STAFF,
    body: newCompetitionSchema,
    reply: itemOf(competitionSchema),
    status: 201,
  },
  updateCompetition: {
    method: "PATCH",
    path: "/competitions/:id",
    summary: "Edit a competition",
    access: STAFF,
    params: byId,
    body: competitionFieldsSchema.partial(),
    reply: itemOf(competitionSchema),
  },
  deleteCompetition: {
    method: "DELETE",
    path: "/competitions/:id",
    summary: "Delete a competition and its entries",
    access: STAFF,
    params: byId,
    reply: emptySchema,
  },
  saveEntry: {
    method: "PUT",
    path: "/competitions/:id/entries/:athleteId",
    summary: "Save a competition entry",
    access: STAFF,
    params: byEntry,
    body: entryFieldsSchema,
    reply: itemOf(entrySchema.extend({ id: z.string().describe("`competitionId:athleteId`") })),
  },
  deleteEntry: {
    method: "DELETE",
    path: "/competitions/:id/entries/:athleteId",
    summary: "Remove a competition entry",
    access: STAFF,
    params: byEntry,
    reply: emptySchema,
  },
  listAthleteCompetitions: {
    method: "GET",
    path: "/athletes/:id/competitions",
    summary: "Read an athlete's competition history, newest first",
    access: ROLES,
    params: byId,
    reply: listOf(competitionResultSchema),
  },
} as const satisfies Endpoints;
