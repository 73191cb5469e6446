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
export interface UnsavedClip {
  /** Of a temporary file. */
  uri: string;
  sizeBytes: number;
  durationMs: number;
  recordedAt: string;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export type RangeEdge = keyof TimeRange;

/** The tag form's value: one skill, applied to every athlete. */
export interface Tagging {
  athleteIds: string[];
  skillId: string | null;
  sessionId: string | null;
}

export type ClipLabels = Pick<NewVideo, "tags" | "sessionId">;

const MIN_RANGE_MS = 1000;
/** A clip's bytes aren't spread evenly over its length. */
const SIZE_MARGIN = 0.9;

export function buildClipLabels({ athleteIds, skillId, sessionId }: Tagging): ClipLabels {
  return { sessionId, tags: athleteIds.map((athleteId) => ({ athleteId, skillId })) };
}

export function buildTagging({ tags, sessionId }: ClipLabels): Tagging {
  const skillId = tags.find((tag) => tag.skillId)?.skillId ?? null;
  return { athleteIds: unique(tags.map((tag) => tag.athleteId)), skillId, sessionId };
}

export function needsTrimming({ sizeBytes, durationMs }: UnsavedClip): boolean {
  return sizeBytes > MAX_CLIP_BYTES || durationMs > MAX_MEASURED_CLIP_MS;
}

export function getMaxRangeMs({ sizeBytes, durationMs }: UnsavedClip): number {
  return Math.floor(Math.min(MAX_CLIP_MS, (durationMs * SIZE_MARGIN * MAX_CLIP_BYTES) / sizeBytes));
}

/** Moves `edge` to `ms`. The other edge moves too where the range would otherwise be too long or too short. */
export function moveRangeEdge(range: TimeRange, edge: RangeEdge, ms: number, clip: UnsavedClip): TimeRange {
  const maxRangeMs = getMaxRangeMs(clip);
  if (edge === "startMs") {
    const startMs = clamp(ms, 0, clip.durationMs - MIN_RANGE_MS);
    return { startMs, endMs: clamp(range.endMs, startMs + MIN_RANGE_MS, startMs + maxRangeMs) };
  }
  const endMs = clamp(ms, MIN_RANGE_MS, clip.durationMs);
  return { startMs: clamp(range.startMs, endMs - maxRangeMs, endMs - MIN_RANGE_MS), endMs };
}

/** `0:07`, `3:00` */
export function clockTime(ms: number): string {
  const seconds = Math.round(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** `3:05 · 212 MB` */
export function describeClip({ durationMs, sizeBytes }: UnsavedClip): string {
  return dotted(clockTime(durationMs), `${Math.ceil(sizeBytes / 1e6)} MB`);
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
