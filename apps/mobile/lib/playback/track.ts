import { CUE_SPACING_MS, type Cue, type VoiceNote } from "@rollaway/contracts";

/** Adds a cue. A scrub makes dozens a second, so within one short stretch the latest stands for them all. */
export function addCue(track: Cue[], cue: Cue): void {
  const stretchOf = ({ atMs }: Cue): number => Math.floor(atMs / CUE_SPACING_MS);
  const latest = track.at(-1);
  if (latest && stretchOf(latest) === stretchOf(cue)) track.pop();
  track.push(cue);
}

/** The cue in force `spokenMs` into a note. */
export function cueAt({ tMs, track }: Pick<VoiceNote, "tMs" | "track">, spokenMs: number): Cue {
  return track.filter((cue) => cue.atMs <= spokenMs).at(-1) ?? { atMs: 0, tMs, rate: 0 };
}

/** Where the picture was for the coach, `spokenMs` into a note. */
export function playheadAt(cue: Cue, spokenMs: number): number {
  return cue.tMs + (spokenMs - cue.atMs) * cue.rate;
}
