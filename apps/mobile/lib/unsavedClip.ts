import { MAX_CLIP_BYTES, MAX_CLIP_MS, MAX_MEASURED_CLIP_MS } from "@rollaway/contracts";
import type { TimeRange } from "../services/media/mediaServices";
import { clockTime } from "./clips";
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

export type RangeEdge = keyof TimeRange;

const MIN_RANGE_MS = 1000;
/** A clip's bytes aren't spread evenly over its length. */
const SIZE_MARGIN = 0.9;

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

/** `3:05 · 212 MB` */
export function describeClip({ durationMs, sizeBytes }: UnsavedClip): string {
  return dotted(clockTime(durationMs), `${Math.ceil(sizeBytes / 1e6)} MB`);
}
