import type { SessionResult } from "@rollaway/contracts";
import { evidenceFor, type MasteryState, type Outcomes, suggestState } from "@rollaway/progress";
import type { Thunk } from ".";
import { type AthleteSkill, statusOf } from "./queries";
import { enqueue } from "./queue";
import { findRow, type Tables } from "./tables";

export interface Suggestion extends AthleteSkill {
  sessionId: string;
  from: MasteryState;
  to: MasteryState;
  evidence: Outcomes;
}

/** The promotions that an athlete has earned on the skills they tried in a session. */
export function suggestionsFor(tables: Tables, { sessionId, athleteId, skills }: SessionResult): Suggestion[] {
  return skills.flatMap(({ skillId }) => {
    const skill = findRow(tables, "skills", skillId);
    const { state: from, recent } = statusOf(tables, { athleteId, skillId });
    const to = skill && suggestState(from, recent, skill);
    return skill && to ? { sessionId, athleteId, skillId, from, to, evidence: evidenceFor(to, recent, skill) } : [];
  });
}

export function confirmSuggestion({ athleteId, skillId, sessionId, from, to }: Suggestion): Thunk {
  return (dispatch, _getState, { clock }) => {
    const body = { sessionId, from, to, source: "suggested", at: new Date(clock.now()).toISOString() } as const;
    dispatch(enqueue("setSkillState", { params: { id: athleteId, skillId }, body }));
  };
}
