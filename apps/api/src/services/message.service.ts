import { ApiError, type BatchResult, type NewMessage, otherParticipant } from "@rollaway/contracts";
import { and, eq, isNull, lte, ne } from "drizzle-orm";
import { isAnyId } from "../db/client";
import { messages, threads } from "../db/schema/messages";
import { videoTags } from "../db/schema/videos";
import type { Scope, Write } from "../lib/context";
import { findThread, requireThread, type ThreadRow } from "./message-read.service";
import { notify, readMessageNotice } from "./notice.service";
import { signal } from "./signal.service";
import { ensureThread, requireOpen, saveThread } from "./thread.service";
import { writeAcademy } from "./write.service";

async function openThreadOf(write: Write, { threadId, participants }: NewMessage): Promise<ThreadRow> {
  const thread = participants
    ? ((await findThread(write, eq(threads.id, threadId))) ??
      (await ensureThread(write, { id: threadId, ...participants })))
    : await requireThread(write, threadId);
  await requireOpen(write, thread, thread.blockedBy);
  return thread;
}

async function requireClipOf({ db }: Write, athleteId: string, videoId: string): Promise<void> {
  const tags = await db.$count(videoTags, and(eq(videoTags.videoId, videoId), eq(videoTags.athleteId, athleteId)));
  if (tags === 0) throw new ApiError("refused", "Only a clip of this conversation's athlete can be attached.");
}

async function append(write: Write, thread: ThreadRow, added: NewMessage[]): Promise<void> {
  const { db, actor, stamp, now } = write;
  const range = { threadId: thread.id, first: thread.lastPosition + 1, last: thread.lastPosition + added.length };
  const shared = { ...stamp, threadId: thread.id, senderId: actor.id, sentAt: now };
  await db
    .insert(messages)
    .values(
      added.map(({ id, body, videoId }, index) => ({ ...shared, id, body, videoId, position: range.first + index })),
    );
  await saveThread(write, thread.id, { lastPosition: range.last });
  const recipient = { memberId: otherParticipant(thread, actor.id), athleteId: thread.athleteId };
  await signal(db, [recipient.memberId, actor.id], { type: "message.new", ...range });
  await notify(write, { kind: "message", subjectId: actor.id }, [recipient]);
}

async function storedSenders({ db }: Write, batch: readonly NewMessage[]): Promise<Map<string, string>> {
  const ids = batch.map((message) => message.id);
  const rows = await db
    .select({ id: messages.id, senderId: messages.senderId })
    .from(messages)
    .where(isAnyId(messages.id, ids));
  return new Map(rows.map(({ id, senderId }) => [id, senderId]));
}

async function storeMessages(write: Write, batch: readonly NewMessage[]): Promise<BatchResult[]> {
  const senders = await storedSenders(write, batch);
  const opened = new Map<string, ThreadRow>();
  const additions = new Map<string, { thread: ThreadRow; added: NewMessage[] }>();

  async function admit(message: NewMessage): Promise<BatchResult> {
    const { id, threadId, videoId } = message;
    // Repeats are settled first, so a replay after a block isn't reported as lost.
    if (senders.get(id) === write.actor.id) return { id, status: "duplicate" };
    if (senders.has(id)) throw new ApiError("conflict", "That id belongs to another message.");
    const thread = opened.get(threadId) ?? (await openThreadOf(write, message));
    opened.set(threadId, thread);
    if (videoId) await requireClipOf(write, thread.athleteId, videoId);
    senders.set(id, write.actor.id);
    if (!additions.has(thread.id)) additions.set(thread.id, { thread, added: [] });
    additions.get(thread.id)?.added.push(message);
    return { id, status: "stored" };
  }

  const results: BatchResult[] = [];
  for (const message of batch) results.push(await admit(message).catch((error) => refusalOf(message, error)));
  for (const { thread, added } of additions.values()) await append(write, thread, added);
  return results;
}

function refusalOf({ id }: NewMessage, error: unknown): BatchResult {
  if (!(error instanceof ApiError)) throw error;
  return { id, status: "refused", code: error.code, error: error.message };
}

/** The one way in, for the socket and the sync call alike. A message's own id makes a repeat harmless. */
export function sendMessages(scope: Scope, batch: readonly NewMessage[]): Promise<BatchResult[]> {
  return writeAcademy(scope, scope.actor.academyId, (write) => storeMessages(write, batch));
}

export async function readThread(write: Write, threadId: string, seenUpTo = Number.POSITIVE_INFINITY): Promise<void> {
  const { db, actor, stamp, now } = write;
  const thread = await requireThread(write, threadId);
  const { coachId, parentId, athleteId } = thread;
  const upTo = Math.min(seenUpTo, thread.lastPosition);
  const unread = and(eq(messages.threadId, threadId), ne(messages.senderId, actor.id), isNull(messages.readAt));
  const { rowCount } = await db
    .update(messages)
    .set({ ...stamp, readAt: now })
    .where(and(unread, lte(messages.position, upTo)));
  if (!rowCount) return;
  await saveThread(write, threadId);
  if ((await db.$count(messages, unread)) === 0)
    await readMessageNotice(write, otherParticipant(thread, actor.id), athleteId);
  await signal(db, [coachId, parentId], { type: "message.read", threadId, readerId: actor.id, upTo, athleteId });
}

/** Empties a message for both participants. Its row stays, so a replay can't bring it back. */
export async function removeMessage(write: Write, id: string): Promise<void> {
  const [thread] = await write.db
    .update(messages)
    .set({ ...write.stamp, body: "", videoId: null, removed: true })
    .from(threads)
    .where(and(eq(messages.id, id), eq(threads.id, messages.threadId)))
    .returning({ id: threads.id, coachId: threads.coachId, parentId: threads.parentId });
  if (!thread) return;
  await saveThread(write, thread.id);
  await signal(write.db, [thread.coachId, thread.parentId], { type: "sync" });
}
