import { z } from "zod";
import { type Endpoints, emptySchema, itemOf, listOf } from "../endpoint";
import { idSchema } from "../fields";
import { ADMINS } from "../roles";

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 10_000;

const ATHLETE_FIELDS = {
  athlete: "Athlete",
  firstName: "First name",
  lastName: "Last name",
  birthYear: "Birth year",
  athleteId: "Athlete ID",
} as const;

/** The fields of each kind of sheet. Their labels are the headers of templates and exports. */
export const IMPORT_FIELDS = {
  roster: {
    ...ATHLETE_FIELDS,
    stance: "Stance",
    groups: "Groups",
    parent: "Parent",
    parentLastName: "Parent last name",
    parentEmail: "Parent e-mail",
    secondParent: "Second parent",
    secondParentLastName: "Second parent last name",
    secondParentEmail: "Second parent e-mail",
    email: "Athlete e-mail",
    doNotFilm: "Do not film",
    removed: "Removed",
  },
  curriculum: {
    discipline: "Discipline",
    level: "Level",
    skill: "Skill",
    description: "Description",
    landings: "Landings",
    window: "Window",
    archived: "Archived",
  },
  states: { ...ATHLETE_FIELDS, discipline: "Discipline", level: "Level", skill: "Skill", state: "State" },
  results: {
    competition: "Competition",
    date: "Date",
    discipline: "Discipline",
    location: "Location",
    fieldSize: "Field size",
    ...ATHLETE_FIELDS,
    placing: "Placing",
    score: "Score",
    notes: "Notes",
    competitionId: "Competition ID",
  },
} as const;

export type ImportKind = keyof typeof IMPORT_FIELDS;
export type ImportField<Kind extends ImportKind> = keyof (typeof IMPORT_FIELDS)[Kind] & string;

export const importKindSchema = z.enum(
  Object.keys(IMPORT_FIELDS) as ImportKind[],
  "An import is a roster, curriculum, states or results.",
);

const answersSchema = z
  .object({
    sheet: z.string().max(200).describe("A workbook's sheet, by name"),
    firstRow: z.enum(["header", "data"]).describe("Asked when no header is recognised"),
    dateOrder: z.enum(["day-first", "month-first"]),
    decimalMark: z.enum(["point", "comma"]),
    disciplineId: idSchema.describe("For results that name no discipline"),
    newAthletes: z.enum(["add", "skip"]).describe("For states and results of athletes who aren't on the roster"),
  })
  .partial();
export type ImportAnswers = z.infer<typeof answersSchema>;

const optionsSchema = answersSchema.extend({
  columns: z.string().max(2000).optional().describe("Each column's field, in order: `athlete,-,birthYear`"),
});
export type ImportOptions = z.infer<typeof optionsSchema>;

/** The field of a column that isn't imported. */
export const NO_FIELD = "-";

const questionSchema = z.object({
  name: answersSchema.keyof().describe("The query parameter that answers it"),
  text: z.string(),
  choices: z.array(z.object({ value: z.string(), label: z.string() })),
  answer: z.string().optional(),
});
export type ImportQuestion = z.infer<typeof questionSchema>;

export const IMPORT_OUTCOMES = ["added", "changed", "unchanged", "skipped"] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

const nounSchema = z.enum(["athlete", "parent", "discipline", "level", "skill", "state", "competition", "result"]);
export type ImportNoun = z.infer<typeof nounSchema>;

const lineSchema = z.object({
  row: z.number(),
  noun: nounSchema,
  outcome: z.enum(IMPORT_OUTCOMES),
  title: z.string(),
  detail: z.string(),
});
export type ImportLine = z.infer<typeof lineSchema>;

const columnSchema = z.object({ header: z.string(), example: z.string(), field: z.string() });
export type ImportColumn = z.infer<typeof columnSchema>;

const previewSchema = z.object({
  saved: z.boolean(),
  columns: z.array(columnSchema),
  questions: z.array(questionSchema).describe("Each must have an answer before the file can be saved"),
  problemCount: z.number(),
  problems: z.array(z.object({ row: z.number(), message: z.string() })).describe("The first of them, by row"),
  totals: z.array(z.object({ noun: nounSchema, outcome: z.enum(IMPORT_OUTCOMES), count: z.number() })),
  lines: z.array(lineSchema).describe("The first of each outcome, by row"),
});
export type ImportPreview = z.infer<typeof previewSchema>;

const sportSchema = z.enum(["skateboarding", "bmx", "scooter", "snowboarding"]);

const starterSchema = z.object({
  sport: sportSchema,
  name: z.string(),
  levels: z.array(
    z.object({ name: z.string(), skills: z.array(z.object({ name: z.string(), description: z.string() })) }),
  ),
});
export type StarterCurriculum = z.infer<typeof starterSchema>;

const kindParams = z.object({ kind: importKindSchema });

export const importEndpoints = {
  importSheet: {
    method: "POST",
    path: "/imports/:kind",
    summary: "Preview a CSV or XLSX file, or save all of it",
    access: ADMINS,
    params: kindParams,
    query: optionsSchema.extend({ commit: z.stringbool().default(false) }),
    maxUploadBytes: MAX_IMPORT_BYTES,
    reply: itemOf(previewSchema),
  },
  getImportTemplate: {
    method: "GET",
    path: "/imports/:kind/template",
    summary: "Download a CSV file to fill in",
    access: "public",
    params: kindParams,
    reply: "text/csv",
  },
  listStarterCurricula: {
    method: "GET",
    path: "/starter-curricula",
    summary: "List the starter curricula",
    access: ADMINS,
    reply: listOf(starterSchema),
  },
  addStarterCurriculum: {
    method: "POST",
    path: "/starter-curricula/:sport",
    summary: "Add the skills of a starter curriculum that the academy doesn't have",
    access: ADMINS,
    params: z.object({ sport: sportSchema }),
    reply: emptySchema,
  },
} as const satisfies Endpoints;
