import { createSelector } from "@reduxjs/toolkit";
import type { Feedback, Member } from "@rollaway/contracts";
import { type Day, dayOf, daysBetween, groupBy } from "@rollaway/progress";
import { newestFirst } from "../../lib/clips";
import { isUnderWay } from "../../lib/feedback";
import { sortedByText } from "../../lib/text";
import type { RootState } from "..";
import { timezoneOf } from "../queries";
import { selectCache, selectTables } from "../selectors";
import { rowsOf } from "../tables";

const OVERDUE_DAYS = 30;

const selectMemberId = (state: RootState): string => state.account.memberId ?? "";
const selectFeedback = (state: RootState): readonly Feedback[] => rowsOf(selectTables(state), "feedback");

export const selectFeedbackByClip = createSelector(selectFeedback, (rows) => groupBy(rows, (row) => row.videoId));

/** Newest first. */
export const selectSentFeedback = createSelector(selectFeedback, (rows) =>
  rows
    .flatMap(({ sentAt, ...row }) => (sentAt ? { ...row, sentAt } : []))
    .sort((a, b) => (a.sentAt > b.sentAt ? -1 : 1)),
);

export const selectUnseenFeedback = createSelector(selectFeedback, selectMemberId, (rows, memberId) =>
  rows.filter((row) => !row.seenBy.includes(memberId)),
);

/** The drafts that can't go out until a voice note is recorded again or deleted. */
export const selectStuckDraftIds = createSelector(
  (state: RootState) => state.recordings,
  (recordings) => new Set(Object.values(recordings).flatMap((held) => (held.failure ? held.feedbackId : []))),
);

/** Those who came to a session that this coach ran, since the sync horizon. */
const selectCoachedIds = createSelector(
  (state: RootState) => rowsOf(selectTables(state), "sessions"),
  selectMemberId,
  (sessions, memberId) =>
    new Set(
      sessions
        .filter(({ coachId, state }) => coachId === memberId && (state === "completed" || state === "in_progress"))
        .flatMap(({ roster }) => roster.flatMap((entry) => (entry.absent ? [] : entry.athleteId))),
    ),
);

/** Newest first: the coach's unsent drafts, and recent clips by them or of their athletes that nobody has dealt with. */
export const selectAwaitingFeedback = createSelector(
  (state: RootState) => rowsOf(selectTables(state), "videos"),
  (state: RootState) => selectCache(state)?.horizon ?? "",
  selectFeedbackByClip,
  selectStuckDraftIds,
  selectCoachedIds,
  selectMemberId,
  (videos, horizon, byClip, stuckIds, coachedIds, memberId) =>
    newestFirst(
      videos.filter(({ id, uploaderId, tags, status, createdAt, noFeedbackNeeded }) => {
        const given: Feedback[] = byClip.get(id) ?? [];
        if (given.some((row) => isUnderWay(row) || stuckIds.has(row.id))) return true;
        const isTheirs = tags.some((tag) => uploaderId === memberId || coachedIds.has(tag.athleteId));
        const isDealtWith = noFeedbackNeeded || given.some((row) => row.state === "sent" || row.isSending);
        return isTheirs && !isDealtWith && status !== "failed" && createdAt.slice(0, horizon.length) > horizon;
      }),
    ),
);

export interface OverdueAthlete {
  athlete: Member;
  /** Missing where they have had none since the sync horizon. */
  lastDay?: Day;
}

/** The coach's athletes who can be filmed and have had no feedback from anyone for a month, longest wait first. */
export const selectOverdueAthletes = createSelector(
  (state: RootState) => rowsOf(selectTables(state), "members"),
  (state: RootState) => timezoneOf(selectTables(state)),
  selectSentFeedback,
  selectCoachedIds,
  (_state: RootState, today: Day) => today,
  (members, timezone, sent, coachedIds, today): OverdueAthlete[] => {
    const received = groupBy(
      sent.flatMap(({ athleteIds, sentAt }) => athleteIds.map((id) => ({ id, sentAt }))),
      ({ id }) => id,
    );
    const filmable = members.filter(
      ({ id, status, doNotFilm }) => coachedIds.has(id) && status !== "removed" && !doNotFilm,
    );
    const waits = sortedByText(filmable, (athlete) => athlete.displayName).map((athlete) => {
      const latest = received.get(athlete.id)?.[0];
      return { athlete, lastDay: latest && dayOf(latest.sentAt, timezone) };
    });
    const overdue = waits.filter(({ lastDay }) => !lastDay || daysBetween(lastDay, today) >= OVERDUE_DAYS);
    return sortedByText(overdue, ({ lastDay = "" }) => lastDay);
  },
);
