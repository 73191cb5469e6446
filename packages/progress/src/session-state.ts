import { millisecondsInDay } from "date-fns/constants";

export const SESSION_STATES = ["planned", "in_progress", "completed", "cancelled"] as const;
export type SessionState = (typeof SESSION_STATES)[number];

export const EDIT_WINDOW_MS = 7 * millisecondsInDay;

export type SessionEvent = "log" | "finish" | "cancel";

const TRANSITIONS: Record<SessionState, Partial<Record<SessionEvent, SessionState>>> = {
  planned: { log: "in_progress", cancel: "cancelled" },
  in_progress: { log: "in_progress", finish: "completed" },
  completed: { log: "completed", finish: "completed" },
  cancelled: { cancel: "cancelled" },
};

/** The state after the event, or null where the event isn't allowed. */
export function stateAfter(state: SessionState, event: SessionEvent): SessionState | null {
  return TRANSITIONS[state][event] ?? null;
}

interface Lockable {
  state: SessionState;
  finishedAt: string | null;
}

export function locksAt(finishedAt: string): number {
  return Date.parse(finishedAt) + EDIT_WINDOW_MS;
}

/** Why a session takes no more changes, or null while it does. */
export function closedReason(session: Lockable, now: number): "session_cancelled" | "session_locked" | null {
  if (session.state === "cancelled") return "session_cancelled";
  return session.finishedAt !== null && now >= locksAt(session.finishedAt) ? "session_locked" : null;
}
