import { ApiError, isStaff, type NoticeKind, type PushedNotice, withPresence } from "@rollaway/contracts";
import { addMinutes } from "date-fns";
import { and, eq, gt, isNull, ne, sql } from "drizzle-orm";
import { MAX_PUSHES_AT_ONCE, type Push, type PushReceipt } from "../adapters/push";
import { isAnyId, preparedStatement, transaction } from "../db/client";
import { signIns } from "../db/schema/accounts";
import { members } from "../db/schema/members";
import { notices, pushPreferences, pushRegistrations } from "../db/schema/notices";
import type { Context, Write } from "../lib/context";
import { enqueue, type Job } from "../lib/job-queue";
import { followersOf } from "./access.service";

// A push crosses other companies' servers and shows on a locked screen, so it names nobody and quotes nothing.
const WORDING: Record<NoticeKind, Pick<Push, "title" | "body">> = {
  feedback: { title: "New video feedback", body: "A coach has reviewed a clip. Tap to watch." },
  message: { title: "New message", body: "Tap to read it." },
  result: { title: "Session result", body: "See how the session went." },
  mastery: { title: "Skill mastered", body: "Tap to see which one." },
  cancellation: { title: "Session cancelled", body: "Tap to see which one." },
};

// The relay has most receipts within 15 minutes, and keeps them for a day.
const RECEIPT_WAITS_MINUTES = [15, 60, 6 * 60];

export async function registerPush(context: Context, signInId: string, token: string): Promise<void> {
  await transaction(context.pool, async (db) => {
    const held = await db.select().from(signIns).where(eq(signIns.id, signInId)).for("update");
    if (held.length === 0) throw new ApiError("signed_out");
    await db
      .delete(pushRegistrations)
      .where(and(eq(pushRegistrations.signInId, signInId), ne(pushRegistrations.token, token)));
    // The new id keeps a late receipt, about the token's earlier life, from ending this one.
    await db
      .insert(pushRegistrations)
      .values({ signInId, token })
      .onConflictDoUpdate({ target: pushRegistrations.token, set: { signInId, id: sql`excluded.id` } });
  });
}

export async function setPushPreference(
  { db, actor, stamp }: Write,
  kind: NoticeKind,
  enabled: boolean,
): Promise<void> {
  const [before] = await db.select().from(pushPreferences).where(eq(pushPreferences.memberId, actor.id));
  const fields = { ...stamp, muted: withPresence(before?.muted ?? [], kind, !enabled) };
  await db
    .insert(pushPreferences)
    .values({ memberId: actor.id, ...fields })
    .onConflictDoUpdate({ target: pushPreferences.memberId, set: fields });
}

interface Delivery {
  registrationId: string;
  token: string;
  notice: PushedNotice;
}

/** Read when the job runs, so that a removal, an unlinking, a sign-out or a toggle since the news is obeyed. */
async function dueDeliveries({ db, clock }: Context, noticeIds: string[]): Promise<Delivery[]> {
  const { id, kind, athleteId, subjectId, memberId } = notices;
  const rows = await db
    .select({
      registrationId: pushRegistrations.id,
      token: pushRegistrations.token,
      notice: { id, kind, athleteId, subjectId, memberId },
      role: members.role,
      muted: pushPreferences.muted,
    })
    .from(notices)
    .innerJoin(members, and(eq(members.id, memberId), eq(members.status, "active")))
    .innerJoin(signIns, and(eq(signIns.userId, members.userId), gt(signIns.expiresAt, clock().toISOString())))
    .innerJoin(pushRegistrations, eq(pushRegistrations.signInId, signIns.id))
    .leftJoin(pushPreferences, eq(pushPreferences.memberId, memberId))
    .where(and(isAnyId(id, noticeIds), isNull(notices.readAt)));
  const followers = await followersOf(
    db,
    rows.map((row) => row.notice.athleteId),
  );
  const follows = (notice: PushedNotice): boolean =>
    followers.some((follower) => follower.memberId === notice.memberId && follower.athleteId === notice.athleteId);
  return rows.filter(({ notice, role, muted }) => !muted?.includes(notice.kind) && (isStaff(role) || follows(notice)));
}

async function heed({ db, log }: Context, receipts: (PushReceipt & { registrationId: string })[]): Promise<void> {
  const deadIds = receipts.filter((receipt) => receipt.tokenIsDead).map((receipt) => receipt.registrationId);
  await db.delete(pushRegistrations).where(isAnyId(pushRegistrations.id, deadIds));
  const faults = receipts.flatMap((receipt) => receipt.fault ?? []);
  if (faults.length > 0) log.warn({ faults: [...new Set(faults)], count: faults.length }, "pushes not delivered");
}

interface AwaitedReceipts {
  tickets: { receiptId: string; registrationId: string }[];
  round: number;
}

async function awaitReceipts({ db, clock }: Context, awaited: AwaitedReceipts): Promise<void> {
  const minutes = RECEIPT_WAITS_MINUTES[awaited.round];
  if (minutes && awaited.tickets.length > 0)
    await enqueue(db, pushReceiptsJob, [awaited], addMinutes(clock(), minutes));
}

export const pushReceiptsJob: Job<AwaitedReceipts> = {
  name: "read_push_receipts",
  async run(context, { tickets, round }) {
    const receipts = await context.push.readReceipts(tickets.map((ticket) => ticket.receiptId));
    await heed(
      context,
      tickets.map((ticket) => ({ ...ticket, ...receipts[ticket.receiptId] })),
    );
    await awaitReceipts(context, {
      tickets: tickets.filter((ticket) => !receipts[ticket.receiptId]),
      round: round + 1,
    });
  },
};

export const pushNoticesJob: Job<{ noticeIds: string[] }> = {
  name: "push_notices",
  async run(context, { noticeIds }) {
    const deliveries = await dueDeliveries(context, noticeIds);
    const answers = await context.push.send(
      deliveries.map(({ token, notice }) => ({ token, notice, ...WORDING[notice.kind] })),
    );
    const sent = deliveries.map(({ registrationId }, index) => ({ registrationId, ...answers[index] }));
    await heed(context, sent);
    const tickets = sent.flatMap(({ registrationId, receiptId }) => (receiptId ? [{ registrationId, receiptId }] : []));
    await awaitReceipts(context, { tickets, round: 0 });
  },
};

const selectReachable = preparedStatement<{ memberIds: string[] }, { id: string }>(
  "select_reachable_by_push",
  (value) => sql`
    select id from members where id = any(${value("memberIds")}::uuid[]) and exists (
      select from sign_ins join push_registrations on sign_in_id = sign_ins.id where sign_ins.user_id = members.user_id)`,
);

/** With a few devices to a member, a job then makes one request, so its retry repeats nobody's alert. */
const NOTICES_A_JOB = MAX_PUSHES_AT_ONCE / 4;

export async function queuePushes({ db }: Context, told: { id: string; memberId: string }[]): Promise<void> {
  const reachable = await selectReachable(db, { memberIds: told.map((notice) => notice.memberId) });
  const reachableIds = new Set(reachable.map((member) => member.id));
  const waiting = told.filter((notice) => reachableIds.has(notice.memberId)).map((notice) => notice.id);
  const jobs: { noticeIds: string[] }[] = [];
  while (waiting.length > 0) jobs.push({ noticeIds: waiting.splice(0, NOTICES_A_JOB) });
  await enqueue(db, pushNoticesJob, jobs);
}
