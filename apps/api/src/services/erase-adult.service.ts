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

/** Column values that leave a member with no account, e-mail address, invite or access. */
export const DETACHED_MEMBER_COLUMNS = { ...NO_INVITE, status: "removed", userId: null, email: null } as const;

/** Deletes the messages sent by `memberId`, reports of them, and the threads that become empty. */
async function deleteMessages({ db }: AcademyWrite, memberId: string): Promise<void> {
  const sentIds = db.select({ id: messages.id }).from(messages).where(eq(messages.senderId, memberId));
  await db.delete(concerns).where(inArray(concerns.subjectId, sentIds));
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

/** Sent feedback keeps its drawings. It is deleted if it has none. */
async function deleteDraftsAndVoiceNotes(write: AcademyWrite, coachId: string): Promise<void> {
  const isByCoach = eq(feedback.coachId, coachId);
  const hasNoDrawing = notExists(write.db.select().from(drawings).where(eq(drawings.feedbackId, feedback.id)));
  await deleteFeedback(write, and(isByCoach, or(eq(feedback.state, "draft"), hasNoDrawing)));
  await deleteVoiceNotes(write, isByCoach);
}

/** Erases an admin, coach or parent. The member row is anonymised, because sessions, clips and threads reference it. */
export async function eraseAdultRecords(write: AcademyWrite, { id, role }: MemberRow): Promise<void> {
  const { db, stamp } = write;
  await deleteMessages(write, id);
  await deleteDraftsAndVoiceNotes(write, id);
  // A report may concern a child's safety, so the row is kept and only the reporter's note is cleared.
  await db.update(concerns).set({ note: "" }).where(eq(concerns.reporterId, id));
  await db.delete(notices).where(or(eq(notices.memberId, id), eq(notices.subjectId, id)));
  await db.delete(pushPreferences).where(eq(pushPreferences.memberId, id));
  await db.delete(feedbackViews).where(eq(feedbackViews.memberId, id));
  await db.delete(parentLinks).where(eq(parentLinks.parentId, id));
  await db
    .update(members)
    .set({ ...stamp, ...DETACHED_MEMBER_COLUMNS, displayName: FORMER_NAMES[role] })
    .where(eq(members.id, id));
}
