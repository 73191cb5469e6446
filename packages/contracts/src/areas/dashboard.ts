import { z } from "zod";
import { type Endpoints, itemOf } from "../endpoint";
import { idSchema } from "../fields";
import { ADMINS } from "../roles";
import { periodQuery } from "./reports";

const countsShape = { attempts: z.number(), landings: z.number() };
const periodSchema = z.object({ name: z.string(), from: z.string(), to: z.string() });

const coachActivitySchema = z.object({
  coachId: z.string(),
  sessions: z.number(),
  attempts: z.number().describe("In the sessions that they ran, whoever logged them"),
  clips: z.number(),
  feedback: z.number(),
});
export type CoachActivity = z.infer<typeof coachActivitySchema>;

const dashboardSchema = z.object({
  period: periodSchema,
  activeAthletes: z.number().describe("Athletes with an attempt in the period"),
  sessions: z.number().describe("Completed; with a discipline, those with an attempt in it"),
  firstSessionDay: z.string().nullable().describe("Of the academy's first completed session, whatever the filters"),
  ...countsShape,
  mastered: z.number().describe("Athlete-skill pairs mastered in the period that still are, imports aside"),
  masteredThisTerm: z.number().describe("The same for the term that holds today, whatever the period"),
  weeks: z
    .array(z.object({ week: z.string(), sessions: z.number(), ...countsShape }))
    .describe("By their Mondays, earliest first; weeks with nothing in them are left out"),
  levels: z.array(z.object({ levelId: z.string(), ...countsShape })).describe("Those with attempts"),
  coaches: z.array(coachActivitySchema).describe("Those with any activity"),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

const dashboardQuery = periodQuery.extend({ disciplineId: idSchema.optional() });
export type DashboardQuery = z.infer<typeof dashboardQuery>;

export const dashboardEndpoints = {
  getDashboard: {
    method: "GET",
    path: "/dashboard",
    summary: "Read the program's figures",
    access: ADMINS,
    query: dashboardQuery,
    reply: itemOf(dashboardSchema),
  },
} as const satisfies Endpoints;
