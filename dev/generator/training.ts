import { randomUUID } from "node:crypto";
import type { NewAttempt, StateChange } from "@rollaway/contracts";
import {
  appendOutcome,
  DEFAULT_THRESHOLD,
  evidenceFor,
  lastOutcomes,
  type MasteryState,
  suggestState,
} from "@rollaway/progress";

const SECONDS_BETWEEN_ATTEMPTS = 12;

export interface Practice {
  id: string;
  coachId: string;
  startsAt: string;
  finishedAt: string;
  athleteIds: string[];
  skillIds: string[];
}

interface Learner {
  tries: number;
  /** The landing rate that practice tends towards. */
  ceiling: number;
  recent: string;
  state: MasteryState;
}

/** Plays sessions in order. Athletes improve with practice, and the coach confirms what the rules suggest. */
export function createTraining(
  random: () => number,
  attemptsPerSkill: number,
): (practice: Practice) => { attempts: NewAttempt[]; changes: StateChange[] } {
  const learners = new Map<string, Learner>();
  return ({ id: sessionId, coachId, startsAt, finishedAt, athleteIds, skillIds }) => {
    const attempts: NewAttempt[] = [];
    const changes: StateChange[] = [];
    for (const { athleteId, skillId } of skillIds.flatMap((skillId) =>
      athleteIds.map((athleteId) => ({ athleteId, skillId })),
    )) {
      const learner = learners.get(athleteId + skillId) ?? {
        tries: 0,
        ceiling: 0.62 + 0.36 * random(),
        recent: "",
        state: "not_started",
      };
      learners.set(athleteId + skillId, learner);
      const count = Math.round(attemptsPerSkill * (0.7 + 0.6 * random()));
      for (let index = 0; index < count; index++) {
        const landed = random() < learner.ceiling * (1 - Math.exp(-learner.tries++ / 26));
        const at = new Date(Date.parse(startsAt) + attempts.length * SECONDS_BETWEEN_ATTEMPTS * 1000).toISOString();
        attempts.push({ id: randomUUID(), sessionId, athleteId, skillId, landed, at });
        learner.recent = lastOutcomes(
          appendOutcome(learner.recent, landed, index === 0),
          DEFAULT_THRESHOLD.masteryWindow,
        );
      }
      const to = suggestState(learner.state, learner.recent, DEFAULT_THRESHOLD);
      if (!to) continue;
      const evidence = evidenceFor(to, learner.recent, DEFAULT_THRESHOLD);
      changes.push({
        id: randomUUID(),
        athleteId,
        skillId,
        sessionId,
        changedBy: coachId,
        from: learner.state,
        to,
        source: "suggested",
        at: finishedAt,
        evidence,
      });
      learner.state = to;
    }
    return { attempts, changes };
  };
}
