import type { NewStateChange, SessionResult } from "@rollaway/contracts";
import {
  type Day,
  evidenceFor,
  lastOutcomes,
  MAX_MASTERY_WINDOW,
  type MasteryState,
  type Outcomes,
  type Pathway,
  skillIdeas,
  suggestState,
} from "@rollaway/progress";
import type { Thunk } from ".";
import { statusFinder } from "./figures";
import { type AthleteSkill, statusOf } from "./queries";
import { enqueue } from "./queue";
import { selectCache, selectTables } from "./selectors";
import { findRow, rowsOf, type Tables } from "./tables";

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

/** Sends the outcomes that the coach saw: the server may have other coaches' attempts by the time this arrives. */
export function setSkillState({ athleteId, skillId }: AthleteSkill, change: Omit<NewStateChange, "at">): Thunk {
  return (dispatch, getState, { clock }) => {
    const serverNow = clock.now() + (selectCache(getState())?.clockOffsetMs ?? 0);
    const { recent } = statusOf(selectTables(getState()), { athleteId, skillId });
    const evidence = change.evidence ?? lastOutcomes(recent, MAX_MASTERY_WINDOW);
    const body = { ...change, evidence, at: new Date(serverNow).toISOString() };
    dispatch(enqueue("setSkillState", { params: { id: athleteId, skillId }, body }));
  };
}

export function confirmSuggestion({ sessionId, from, to, evidence, ...pair }: Suggestion): Thunk {
  return setSkillState(pair, { sessionId, from, to, evidence, source: "suggested" });
}

export function ideasFor(
  tables: Tables,
  athleteIds: readonly string[],
  curriculum: readonly Pathway[],
  today: Day,
): ReturnType<typeof skillIdeas> {
  const learners = athleteIds.map((id) => ({
    id,
    standingIn: statusFinder(rowsOf(tables, "skillStatuses", id)),
    tallies: rowsOf(tables, "tallies", id),
  }));
  return skillIdeas(learners, curriculum, today);
}
