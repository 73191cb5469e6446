import {
  MAX_CLIP_BYTES,
  MAX_CLIP_MS,
  MAX_MEASURED_CLIP_MS,
  type NewVideo,
  type Video,
  type VideoFilter,
} from "@rollaway/contracts";
import { unique } from "./lists";
import { clamp } from "./playback/timeline";
import { dotted } from "./text";

/** A clip that was filmed or picked, and isn't saved yet. */
export interface Take {
  /** Of a temporary file. */
  uri: string;
  size: number;
  durationMs: number;
  recordedAt: string;
}

export interface Span {
  startMs: number;
  endMs: number;
}

/** What a coach says of a clip. */
export interface Tagging {
  athleteIds: string[];
  skillId: string | null;
  sessionId: string | null;
}

export type ClipLabels = Pick<NewVideo, "tags" | "sessionId">;

const SHORTEST_SPAN_MS = 1000;
/** A clip's bytes aren't spread evenly over its length. */
const SIZE_MARGIN = 0.9;

export function labelsOf({ athleteIds, skillId, sessionId }: Tagging): ClipLabels {
  return { sessionId, tags: athleteIds.map((athleteId) => ({ athleteId, skillId })) };
}

export function taggingOf({ tags, sessionId }: ClipLabels): Tagging {
  const skillId = tags.find((tag) => tag.skillId)?.skillId ?? null;
  return { athleteIds: unique(tags.map((tag) => tag.athleteId)), skillId, sessionId };
}

export function needsTrimming({ size, durationMs }: Take): boolean {
  return size > MAX_CLIP_BYTES || durationMs > MAX_MEASURED_CLIP_MS;
}

export function longestSpanMs({ size, durationMs }: Take): number {
  return Math.floor(Math.min(MAX_CLIP_MS, (durationMs * SIZE_MARGIN * MAX_CLIP_BYTES) / size));
}

/** Moves one end of a span. The other follows where the span would otherwise be too long or too short. */
export function withEdgeAt(span: Span, edge: keyof Span, ms: number, take: Take): Span {
  const longest = longestSpanMs(take);
  if (edge === "startMs") {
    const startMs = clamp(ms, 0, take.durationMs - SHORTEST_SPAN_MS);
    return { startMs, endMs: clamp(span.endMs, startMs + SHORTEST_SPAN_MS, startMs + longest) };
  }
  const endMs = clamp(ms, SHORTEST_SPAN_MS, take.durationMs);
  return { startMs: clamp(span.startMs, endMs - longest, endMs - SHORTEST_SPAN_MS), endMs };
}

/** `0:07`, `3:00` */
export function clockTime(ms: number): string {
  const seconds = Math.round(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** `3:05 · 212 MB` */
export function takeFacts({ durationMs, size }: Take): string {
  return dotted(clockTime(durationMs), `${Math.ceil(size / 1e6)} MB`);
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
