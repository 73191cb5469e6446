import { ApiError, type Comments, type Feedback, type FullFeedback, isStaff } from "@rollaway/contracts";
import { instantAt } from "@rollaway/progress";
import { and, desc, eq, gte, or, type SQL, sql } from "drizzle-orm";
import { feedback, feedbackRecipients, voiceNotes } from "../db/schema/feedback";
import type { Actor, Scope } from "../lib/context";
import type { Feeds } from "../lib/feed";
import { found } from "../lib/found";
import { visibleAthlete } from "./access.service";
import { signedLink } from "./media.service";
import { getVideo } from "./video-read.service";

const isSent = eq(feedback.state, "sent");

const commentsJson = sql<Comments>`json_build_object(
  'drawings', array(
    select json_build_object('id', id, 'tMs', t_ms, 'shape', shape, 'points', points, 'colour', colour)
    from drawings where feedback_id = feedback.id order by "order"),
  'voiceNotes', array(
    select json_build_object('id', id, 'tMs', t_ms, 'lengthS', length_s, 'track', track, 'hasAudio', storage_key is not null)
    from voice_notes where feedback_id = feedback.id order by t_ms, id))`;

/** A draft is its coach's alone. Once sent, staff see it, and so do the families that it was sent to. */
function visibleFeedback(actor: Actor): SQL | undefined {
  const inAcademy = eq(feedback.academyId, actor.academyId);
  if (isStaff(actor.role)) return and(inAcademy, or(isSent, eq(feedback.coachId, actor.id)));
  const { feedbackId, athleteId } = feedbackRecipients;
  return and(
    inAcademy,
    isSent,
    sql`${feedback.id} in (select ${feedbackId} from ${feedbackRecipients} where ${visibleAthlete(actor, athleteId)})`,
  );
}

function load<Loaded extends Comments | null>(
  { db, actor }: Scope,
  where: SQL | undefined,
  comments: SQL<Loaded>,
): Promise<(Omit<Feedback, "comments"> & { comments: Loaded })[]> {
  const { id, videoId, coachId, state, isSending, sentAt } = feedback;
  return db
    .select({
      ...{ id, videoId, coachId, state, isSending, sentAt, comments },
      athleteIds: sql<string[]>`array(
        select athlete_id::text from feedback_recipients
        where feedback_id = feedback.id and ${visibleAthlete(actor, sql`athlete_id`)} order by 1)`,
      seenBy: sql<string[]>`array(
        select member_id::text from feedback_views
        where feedback_id = feedback.id and (${isStaff(actor.role)} or member_id = ${actor.id}) order by 1)`,
    })
    .from(feedback)
    .where(where)
    .orderBy(desc(sentAt), id);
}

async function loadFull(scope: Scope, where: SQL): Promise<FullFeedback[]> {
  const rows = await load(scope, and(visibleFeedback(scope.actor), where), commentsJson);
  return rows.map(({ comments, ...summary }) => ({
    ...summary,
    drawings: comments.drawings,
    voiceNotes: comments.voiceNotes.map((note) => ({
      ...note,
      audioUrl: note.hasAudio ? signedLink(scope, `/media/voice-notes/${note.id}/audio.m4a`) : undefined,
    })),
  }));
}

/** 404 for all that the actor may not see, so that nobody learns of a draft. */
export async function getFeedback(scope: Scope, id: string): Promise<FullFeedback> {
  return found(await loadFull(scope, eq(feedback.id, id)), "feedback");
}

export async function getFeedbackSummary(scope: Scope, id: string): Promise<Feedback> {
  const rows = await load(scope, and(visibleFeedback(scope.actor), eq(feedback.id, id)), sql<null>`null`);
  return found(rows, "feedback");
}

/** The actor's own draft, while it can still be changed. */
export async function getOpenDraft(scope: Scope, id: string): Promise<Feedback> {
  const draft = await getFeedbackSummary(scope, id);
  if (draft.state === "sent" || draft.isSending)
    throw new ApiError("conflict", "This feedback was already sent. Withdraw it to change it.");
  return draft;
}

export async function listFeedback(scope: Scope, videoId: string): Promise<FullFeedback[]> {
  await getVideo(scope, videoId);
  return loadFull(scope, eq(feedback.videoId, videoId));
}

export async function getVoiceAudioKey({ db, actor }: Scope, noteId: string): Promise<string> {
  const rows = await db
    .select({ key: voiceNotes.storageKey })
    .from(voiceNotes)
    .innerJoin(feedback, eq(feedback.id, voiceNotes.feedbackId))
    .where(and(visibleFeedback(actor), eq(voiceNotes.id, noteId)));
  return found(
    rows.flatMap(({ key }) => key ?? []),
    "voice note",
  );
}

export const feedbackFeeds: Feeds<"feedback"> = {
  feedback: {
    table: feedback,
    visible: ({ actor }) => visibleFeedback(actor),
    recent: (horizon, { actor }) =>
      or(eq(feedback.state, "draft"), gte(feedback.sentAt, instantAt(horizon, "00:00", actor.timezone))),
    // A term's drawings and tracks would outweigh all else on a coach's phone, and watching needs a connection anyway.
    load: (scope, where) =>
      load(scope, where, sql<Comments | null>`case when state = 'draft' then ${commentsJson} end`),
  },
};
