import type { Message, Participants, Thread } from "@rollaway/contracts";
import { findRow, rowsOf, type Tables } from "../tables";

/** Queued messages take positions beyond any that the server gives, so they stand last until they get a real one. */
export const FIRST_QUEUED_POSITION = 2 ** 31;

export function isQueued(message: Message): boolean {
  return message.position >= FIRST_QUEUED_POSITION;
}

/** Screens name a thread by its people: one started offline takes another id if the other side started it first. */
export function threadName({ coachId, parentId, athleteId }: Participants): string {
  return `${coachId}/${parentId}/${athleteId}`;
}

export function threadOf(tables: Tables, people: Participants): Thread | undefined {
  const name = threadName(people);
  return rowsOf(tables, "threads").find((thread) => threadName(thread) === name);
}

/** Undefined for a thread that the tables don't hold. */
export function lastPositionIn(tables: Tables, threadId: string): number | undefined {
  const thread = findRow(tables, "threads", threadId);
  return thread && (thread.lastMessage?.position ?? 0);
}

/** Each message once, oldest first. Of two copies the later wins, unless it is still queued. */
export function inOrder(copies: readonly Message[]): Message[] {
  const byId = new Map<string, Message>();
  for (const message of copies) if (!isQueued(message) || !byId.has(message.id)) byId.set(message.id, message);
  return [...byId.values()].sort((a, b) => a.position - b.position);
}

/** The position from which these messages run to the newest with none missing. */
export function unbrokenFrom(messages: readonly Message[]): number {
  const positions = messages.filter((message) => !isQueued(message)).map((message) => message.position);
  let from = positions.pop() ?? 1;
  while (positions.pop() === from - 1) from--;
  return from;
}
