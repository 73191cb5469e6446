import type { Message, Participants, Thread } from "@rollaway/contracts";
import { findRow, rowsOf, type Tables } from "../tables";

/** Queued messages take positions beyond any that the server assigns, so they sort last until they are stored. */
export const FIRST_QUEUED_POSITION = 2 ** 31;

export function isQueued(message: Message): boolean {
  return message.position >= FIRST_QUEUED_POSITION;
}

/** Screens identify a thread by its participants: one started offline gets another id if the other side started it first. */
export function getThreadKey({ coachId, parentId, athleteId }: Participants): string {
  return `${coachId}/${parentId}/${athleteId}`;
}

export function findThread(tables: Tables, participants: Participants): Thread | undefined {
  const key = getThreadKey(participants);
  return rowsOf(tables, "threads").find((thread) => getThreadKey(thread) === key);
}

/** Returns undefined for a thread that isn't in `tables`. */
export function getLastPosition(tables: Tables, threadId: string): number | undefined {
  const thread = findRow(tables, "threads", threadId);
  return thread && (thread.lastMessage?.position ?? 0);
}

/** Deduplicates by id and sorts oldest first. Of two copies the later wins, unless it is still queued. */
export function mergeMessages(copies: readonly Message[]): Message[] {
  const messagesById = new Map<string, Message>();
  for (const message of copies) {
    if (!isQueued(message) || !messagesById.has(message.id)) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort((a, b) => a.position - b.position);
}

/** The first position of the contiguous range that ends at the newest of the sorted `messages`. */
export function findContiguousStart(messages: readonly Message[]): number {
  const positions = messages.filter((message) => !isQueued(message)).map((message) => message.position);
  let start = positions.pop() ?? 1;
  while (positions.pop() === start - 1) start--;
  return start;
}
