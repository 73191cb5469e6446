import { z } from "zod";
import { byId, type Endpoints } from "../endpoint";
import { daySchema, nameText } from "../fields";
import { ROLES, STAFF } from "../roles";

export const dayRangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine((range) => range.from <= range.to, { path: ["to"], message: "The last day can't be before the first." });

export const periodQuery = z.object({
  from: daySchema.optional().describe("By default the first day of the term that holds `to`, or today"),
  to: daySchema.optional().describe("By default the last day of this term, or of the later one that holds `from`"),
});
export type PeriodQuery = z.infer<typeof periodQuery>;

export const reportEndpoints = {
  getAthleteReport: {
    method: "GET",
    path: "/athletes/:id/report",
    summary: "Read an athlete's term report, ready to print",
    access: ROLES,
    params: byId,
    query: periodQuery,
    reply: "text/html",
  },
  getGroupReport: {
    method: "GET",
    path: "/group-report",
    summary: "Read the term reports of a whole group, each starting on a new sheet",
    access: STAFF,
    query: periodQuery.extend({ group: nameText("Group", 40) }),
    reply: "text/html",
  },
} as const satisfies Endpoints;
