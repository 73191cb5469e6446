import { ApiError, type Message, type Page, type Participants, type Thread } from "@rollaway/contracts";
import { and, between, desc, eq, isNull, lt, ne, or, type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import { messages, threads } from "../db/schema/messages";
import type { Actor, Scope } from "../lib/context";
import { decodeCursor, toPage } from "../lib/cursor";
import type { Feeds } from "../lib/feed";
import { found } from "../lib/found";
import { maySeeAthlete, visibleAthlete } from "./access.service";

export type ThreadRow = typeof threads.$inferSelect;

const PAGE_SIZE = 50;
const FIRST_SYNC_MESSAGES_PER_THREAD = 30;

const { id, threadId, position, senderId, body, videoId, sentAt, readAt, removed } = messages;
const MESSAGE_FIELDS = { id, threadId, position, senderId, body, videoId, sentAt, readAt, removed };

/** Its two participants and nobody else, not even an admin. The parent must still be linked to the athlete. */
function visibleThread(actor: Actor): SQL | undefined {
  return and(
    eq(threads.academyId, actor.academyId),
    or(eq(threads.coachId, actor.id), eq(threads.parentId, actor.id)),
    visibleAthlete(actor, threads.athleteId),
  );
}

function visibleMessage(actor: Actor): SQL | undefined {
  return and(
    eq(messages.academyId, actor.academyId),
    sql`${messages.threadId} in (select ${threads.id} from ${threads} where ${visibleThread(actor)})`,
  );
}

export function requireParticipant(actor: Actor, { coachId, parentId, athleteId }: Participants): void {
  if (![coachId, parentId].includes(actor.id) || !maySeeAthlete(actor, athleteId)) throw new ApiError("refused");
}

export async function findThread({ db, actor }: Scope, where: SQL | undefined): Promise<ThreadRow | undefined> {
  const [thread] = await db
    .select()
    .from(threads)
    .where(and(eq(threads.academyId, actor.academyId), where));
  if (thread) requireParticipant(actor, thread);
  return thread;
}

export async function requireThread(scope: Scope, threadId: string): Promise<ThreadRow> {
  return (await findThread(scope, eq(threads.id, threadId))) ?? found([], "conversation");
}

function loadThreads({ db, actor }: Scope, where: SQL | undefined): Promise<Thread[]> {
  const inThread = eq(messages.threadId, threads.id);
  const lastId = sql`(select ${messages.id} from ${messages} where ${inThread} order by ${messages.position} desc limit 1)`;
  return db
    .select({
      id: threads.id,
      coachId: threads.coachId,
      parentId: threads.parentId,
      athleteId: threads.athleteId,
      blockedBy: threads.blockedBy,
      lastMessage: MESSAGE_FIELDS,
      unread: db.$count(messages, and(inThread, isNull(messages.readAt), ne(messages.senderId, actor.id))),
    })
    .from(threads)
    .leftJoin(messages, eq(messages.id, lastId))
    .where(where)
    .orderBy(sql`${messages.sentAt} desc nulls last`);
}

function loadMessages({ db }: Scope, where: SQL | undefined): Promise<Message[]> {
  return db.select(MESSAGE_FIELDS).from(messages).where(where).orderBy(messages.position);
}

export function listThreads(scope: Scope): Promise<Thread[]> {
  return loadThreads(scope, visibleThread(scope.actor));
}

export async function getThread(scope: Scope, threadId: string): Promise<Thread> {
  return found(await loadThreads(scope, and(visibleThread(scope.actor), eq(threads.id, threadId))), "conversation");
}

export async function getMessage(scope: Scope, messageId: string): Promise<Message> {
  return found(await loadMessages(scope, and(visibleMessage(scope.actor), eq(messages.id, messageId))), "message");
}

export interface MessageRange {
  threadId: string;
  first: number;
  last: number;
}

/** Empty for someone who may not read the thread. */
export function messagesIn(scope: Scope, { threadId, first, last }: MessageRange): Promise<Message[]> {
  return loadMessages(
    scope,
    and(visibleMessage(scope.actor), eq(messages.threadId, threadId), between(messages.position, first, last)),
  );
}

export async function listMessages(
  scope: Scope,
  threadId: string,
  query: { cursor?: string; before?: number },
): Promise<Page<Message>> {
  await requireThread(scope, threadId);
  const before = query.cursor ? decodeCursor(z.int32(), query.cursor) : query.before;
  const rows = await scope.db
    .select(MESSAGE_FIELDS)
    .from(messages)
    .where(and(eq(messages.threadId, threadId), before === undefined ? undefined : lt(messages.position, before)))
    .orderBy(desc(messages.position))
    .limit(PAGE_SIZE + 1);
  return toPage(rows, PAGE_SIZE, (message) => message.position);
}

/** Matches each visible thread's newest messages since `horizon`. The id array keeps PostgreSQL from scanning whole threads. */
function buildRecentMessagesFilter(horizon: string, { actor }: Scope): SQL {
  return sql`${messages.id} = any(array(
    select newest.id from ${threads}
    cross join lateral (
      select ${messages.id}, ${messages.sentAt} from ${messages}
      where ${messages.threadId} = ${threads.id} order by ${messages.position} desc limit ${FIRST_SYNC_MESSAGES_PER_THREAD}
    ) as newest
    where ${visibleThread(actor)} and newest.sent_at >= ${horizon}))`;
}

export const messageFeeds: Feeds<"threads" | "messages"> = {
  threads: { table: threads, visible: ({ actor }) => visibleThread(actor), load: loadThreads },
  messages: {
    table: messages,
    visible: ({ actor }) => visibleMessage(actor),
    recent: buildRecentMessagesFilter,
    load: loadMessages,
  },
};
