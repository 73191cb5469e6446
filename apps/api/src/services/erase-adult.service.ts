import { FORMER_NAMES } from "@rollaway/contracts";
import { and, eq, inArray, notExists, or } from "drizzle-orm";
import { concerns } from "../db/schema/concerns";
import { drawings, feedback, feedbackViews } from "../db/schema/feedback";
import { members, parentLinks } from "../db/schema/members";
import { messages, threads } from "../db/schema/messages";
import { notices, pushPreferences } from "../db/schema/notices";
import type { AcademyWrite } from "../lib/context";
import { deleteFeedback, deleteVoiceNotes } from "./feedback-removal.service";
import { NO_INVITE } from "./invite.service";
import type { MemberRow } from "./member-read.service";

export const DETACHED = { ...NO_INVITE, status: "removed", userId: null, email: null } as const;

/** The other participant keeps what they wrote themselves. */
async function deleteMessages({ db }: AcademyWrite, memberId: string): Promise<void> {
  const sent = db.select({ id: messages.id }).from(messages).where(eq(messages.senderId, memberId));
  await db.delete(concerns).where(inArray(concerns.subjectId, sent));
  await db.delete(messages).where(eq(messages.senderId, memberId));
  await db
    .delete(threads)
    .where(
      and(
        or(eq(threads.coachId, memberId), eq(threads.parentId, memberId)),
        notExists(db.select().from(messages).where(eq(messages.threadId, threads.id))),
      ),
    );
}

/** Sent feedback keeps its drawings, and goes if it had none. */
async function deleteDraftsAndVoice(write: AcademyWrite, coachId: string): Promise<void> {
  const isTheirs = eq(feedback.coachId, coachId);
  const hasNoDrawing = notExists(write.db.select().from(drawings).where(eq(drawings.feedbackId, feedback.id)));
  await deleteFeedback(write, and(isTheirs, or(eq(feedback.state, "draft"), hasNoDrawing)));
  await deleteVoiceNotes(write, isTheirs);
}

/** An admin's, coach's or parent's row stays, emptied, for the sessions, clips and threads that refer to it. */
export async function eraseAdultRecords(write: AcademyWrite, { id, role }: MemberRow): Promise<void> {
  const { db, stamp } = write;
  await deleteMessages(write, id);
  await deleteDraftsAndVoice(write, id);
  // A report may be about a child's safety, so it outlasts its reporter. Their words don't.
  await db.update(concerns).set({ note: "" }).where(eq(concerns.reporterId, id));
  await db.delete(notices).where(or(eq(notices.memberId, id), eq(notices.subjectId, id)));
  await db.delete(pushPreferences).where(eq(pushPreferences.memberId, id));
  await db.delete(feedbackViews).where(eq(feedbackViews.memberId, id));
  await db.delete(parentLinks).where(eq(parentLinks.parentId, id));
  await db
    .update(members)
    .set({ ...stamp, ...DETACHED, displayName: FORMER_NAMES[role] })
    .where(eq(members.id, id));
}
