import { lastOutcomes, type Outcomes, outcomeWindow } from "./outcomes";
import type { Counts } from "./rates";

export const MASTERY_STATES = ["not_started", "learning", "consistent", "mastered"] as const;
export type MasteryState = (typeof MASTERY_STATES)[number];

export const MASTERY_LABELS: Record<MasteryState, string> = {
  not_started: "Not started",
  learning: "Learning",
  consistent: "Consistent",
  mastered: "Mastered",
};

export interface Threshold {
  masteryLandings: number;
  masteryWindow: number;
}

export const DEFAULT_THRESHOLD: Threshold = { masteryLandings: 8, masteryWindow: 10 };
const CONSISTENT_THRESHOLD: Threshold = { masteryLandings: 5, masteryWindow: 10 };

/** The window that a state is judged on: the skill's own for mastered, and 5 of 10 below it. */
function thresholdFor(state: MasteryState, skill: Threshold): Threshold {
  return state === "mastered" ? skill : CONSISTENT_THRESHOLD;
}

export function isPromotion(from: MasteryState, to: MasteryState): boolean {
  return MASTERY_STATES.indexOf(to) > MASTERY_STATES.indexOf(from);
}

function meets(outcomes: Outcomes, threshold: Threshold): boolean {
  return outcomeWindow(outcomes, threshold.masteryWindow).landings >= threshold.masteryLandings;
}

function earnedState(outcomes: Outcomes, skill: Threshold): MasteryState {
  if (meets(outcomes, skill)) return "mastered";
  if (meets(outcomes, CONSISTENT_THRESHOLD)) return "consistent";
  return outcomes ? "learning" : "not_started";
}

/** The state to offer the coach. Suggestions only promote. */
export function suggestState(current: MasteryState, outcomes: Outcomes, skill: Threshold): MasteryState | null {
  const earned = earnedState(outcomes, skill);
  return isPromotion(current, earned) ? earned : null;
}

/** The outcomes that a state rests on. */
export function evidenceFor(state: MasteryState, outcomes: Outcomes, skill: Threshold): Outcomes {
  return lastOutcomes(outcomes, thresholdFor(state, skill).masteryWindow);
}

export interface StateDistance extends Counts {
  state: MasteryState;
  /** The landings that it takes, among the last `window` attempts. */
  needed: number;
  window: number;
}

export function stateDistance(state: MasteryState, outcomes: Outcomes, skill: Threshold): StateDistance {
  const { masteryLandings: needed, masteryWindow: window } = thresholdFor(state, skill);
  const { attempts, landings } = outcomeWindow(outcomes, window);
  return { state, attempts, landings, needed, window };
}

/** How far the next counted state is, or null once the skill is mastered. */
export function nextState(current: MasteryState, outcomes: Outcomes, skill: Threshold): StateDistance | null {
  if (current === "mastered") return null;
  return stateDistance(current === "consistent" || meets(outcomes, skill) ? "mastered" : "consistent", outcomes, skill);
}

/** `6 of the last 10; 8 needed` */
export function formatDistance({ landings, attempts, needed }: StateDistance): string {
  return `${landings} of the last ${attempts}; ${needed} needed`;
}

/** Tried at least once, or given a state by a coach or an import. */
export function isBegun(status: { state: MasteryState; recent: Outcomes } | undefined): boolean {
  return status !== undefined && (status.recent !== "" || status.state !== "not_started");
}

export interface LevelCompletion {
  mastered: number;
  total: number;
  isComplete: boolean;
}

/** Archived skills don't count, and a level without skills is never complete. */
export function levelCompletion(
  skills: readonly { id: string; archived: boolean }[],
  stateOf: (skillId: string) => MasteryState | undefined,
): LevelCompletion {
  const taught = skills.filter((skill) => !skill.archived);
  const mastered = taught.filter((skill) => stateOf(skill.id) === "mastered").length;
  return { mastered, total: taught.length, isComplete: mastered > 0 && mastered === taught.length };
}
