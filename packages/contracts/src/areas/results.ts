import { landingRate, pool } from "@rollaway/progress";
import { z } from "zod";
import { byId, type Endpoints, itemOf } from "../endpoint";
import { ROLES } from "../roles";
import type { Tally } from "./attempts";
import { type StateChange, stateChangeSchema } from "./mastery";
import { bySessionAthlete, type RosterEntry, type Session, sessionSchema } from "./sessions";

const countsShape = {
  attempts: z.number(),
  landings: z.number(),
  rate: z.number().nullable().describe("0 to 100, unrounded; null with no attempts"),
};

const sessionResultSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  athleteId: z.string(),
  absent: z.boolean(),
  coachNote: z.string(),
  ...countsShape,
  skills: z.array(z.object({ skillId: z.string(), ...countsShape })),
  changes: z.array(stateChangeSchema),
});
export type SessionResult = z.infer<typeof sessionResultSchema>;

/** One athlete's result, worked out the same way on the phone and the server. Rows of others are passed over. */
export function sessionResult(
  session: Session,
  entry: RosterEntry,
  tallies: readonly Tally[],
  changes: readonly StateChange[],
): SessionResult {
  const belongs = (row: Tally | StateChange): boolean =>
    row.sessionId === session.id && row.athleteId === entry.athleteId;
  const plan = session.blocks.flatMap((block) => block.skillIds);
  const place = ({ skillId }: Tally): number => (plan.includes(skillId) ? plan.indexOf(skillId) : plan.length);
  const skills = tallies
    .filter((tally) => belongs(tally) && tally.attempts > 0)
    .sort((a, b) => place(a) - place(b) || (a.skillId < b.skillId ? -1 : 1))
    .map(({ skillId, attempts, landings }) => ({
      skillId,
      attempts,
      landings,
      rate: landingRate({ attempts, landings }),
    }));
  const total = pool(skills);
  return {
    id: `${session.id}:${entry.athleteId}`,
    sessionId: session.id,
    ...entry,
    ...total,
    rate: landingRate(total),
    skills,
    changes: changes.filter(belongs).sort((a, b) => Date.parse(a.at) - Date.parse(b.at)),
  };
}

export const resultEndpoints = {
  getSessionResults: {
    method: "GET",
    path: "/sessions/:id/results",
    summary: "Read a session with the result of each athlete that the caller may see",
    access: ROLES,
    params: byId,
    reply: itemOf(sessionSchema.extend({ results: z.array(sessionResultSchema) })),
  },
  getSessionResult: {
    method: "GET",
    path: "/sessions/:id/results/:athleteId",
    summary: "Read one athlete's result",
    access: ROLES,
    params: bySessionAthlete,
    reply: itemOf(sessionResultSchema),
  },
} as const satisfies Endpoints;
