import type { NewVideo, Video, VideoFilter } from "@rollaway/contracts";

/** `0:07`, `3:00` */
export function clockTime(ms: number): string {
  const seconds = Math.round(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** A signed link, on the address by which this device reaches the server. */
export function mediaUrl(apiUrl: string, link: string): string {
  return apiUrl + link.slice(link.lastIndexOf("/media/"));
}

export function matchesFilter({ tags, sessionId }: Video, filter: VideoFilter): boolean {
  const { athleteId, skillId } = filter;
  if (filter.sessionId && filter.sessionId !== sessionId) return false;
  if (!athleteId && !skillId) return true;
  return tags.some((tag) => (!athleteId || tag.athleteId === athleteId) && (!skillId || tag.skillId === skillId));
}

export function newestFirst(videos: readonly Video[]): Video[] {
  return [...videos].sort((a, b) => (a.recordedAt + a.id > b.recordedAt + b.id ? -1 : 1));
}

/** A clip as it stands before the server has heard of it. */
export function queuedVideo(
  { tags, sessionId, recordedAt, durationMs }: NewVideo,
  { id, memberId, madeAt }: { id: string; memberId: string; madeAt: string },
): Video {
  return {
    ...{ id, tags, sessionId, uploaderId: memberId, createdAt: madeAt, recordedAt: recordedAt ?? madeAt },
    ...{ durationMs: durationMs ?? null, width: null, height: null, syncPointMs: null, failure: null },
    status: "queued",
    noFeedbackNeeded: false,
  };
}
