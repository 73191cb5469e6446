import type { Counts } from "./rates";

/** An athlete's latest attempts at a skill, oldest first: `1` landed, `0` missed, and a space between sessions. */
export type Outcomes = string;

export const MAX_MASTERY_WINDOW = 50;

/** How many outcomes the server keeps: the widest window, and some to spare for a phone to undo offline. */
export const KEPT_OUTCOMES = MAX_MASTERY_WINDOW + 20;

export interface OutcomeWindow extends Counts {
  /** Oldest first. */
  landed: boolean[];
  sessions: number;
}

/** Where the attempt that has `later` attempts after it stands, or -1 if the outcomes don't reach back that far. */
function positionFromEnd(outcomes: Outcomes, later: number): number {
  let remaining = later;
  for (let position = outcomes.length - 1; position >= 0; position--) {
    if (outcomes[position] !== " " && remaining-- === 0) return position;
  }
  return -1;
}

export function lastOutcomes(outcomes: Outcomes, size: number): Outcomes {
  return outcomes.slice(Math.max(0, positionFromEnd(outcomes, size - 1)));
}

export function outcomeWindow(outcomes: Outcomes, size: number): OutcomeWindow {
  const runs = lastOutcomes(outcomes, size).split(" ").filter(Boolean);
  const landed = [...runs.join("")].map((mark) => mark === "1");
  return { landed, attempts: landed.length, landings: landed.filter(Boolean).length, sessions: runs.length };
}

export function appendOutcome(outcomes: Outcomes, landed: boolean, startsSession: boolean): Outcomes {
  return `${outcomes}${startsSession && outcomes ? " " : ""}${landed ? 1 : 0}`;
}

/** Takes out the attempt that has `later` attempts after it. */
export function removeOutcome(outcomes: Outcomes, later: number): Outcomes {
  const position = positionFromEnd(outcomes, later);
  if (position < 0) return outcomes;
  return (outcomes.slice(0, position) + outcomes.slice(position + 1)).replace("  ", " ").trim();
}
