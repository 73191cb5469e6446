import { clockTime } from "../clips";

export interface Timeline {
  /** When each frame first shows, in order. They need not be evenly spaced. */
  frameTimesMs: readonly number[];
  durationMs: number;
}

export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(max, Math.max(min, value));
}

/** The index of the frame that shows at `ms`. */
export function frameAt({ frameTimesMs }: Timeline, ms: number): number {
  let [low, high] = [0, frameTimesMs.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((frameTimesMs[middle] ?? 0) <= ms) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function lastFrame({ frameTimesMs }: Timeline): number {
  return Math.max(0, frameTimesMs.length - 1);
}

/** A seek to a frame's edge may show its neighbour, so the playhead rests on middles. */
export function middleOf(timeline: Timeline, frame: number): number {
  const index = clamp(frame, 0, lastFrame(timeline));
  const start = timeline.frameTimesMs[index] ?? 0;
  const end = timeline.frameTimesMs[index + 1] ?? Math.max(timeline.durationMs, start + 2);
  return Math.round((start + end) / 2);
}

/** `1:05.2` */
export function formatMoment(ms: number): string {
  return `${clockTime(ms - (ms % 1000))}.${Math.floor(ms / 100) % 10}`;
}
