import { type Cue, MAX_VOICE_SECONDS, type VoiceNote } from "@rollaway/contracts";
import { useEffect, useRef, useState } from "react";
import { useAction } from "../../hooks/useAction";
import { useServices } from "../../hooks/useServices";
import { useAppDispatch } from "../../hooks/useStore";
import type { Playback } from "../../lib/playback/playback";
import { clamp } from "../../lib/playback/timeline";
import { addCue } from "../../lib/playback/track";
import { addVoiceNote, type DraftTarget } from "../../store/feedback/drafts";
import { useWhenHidden } from "../player/usePlayback";

export const LONGEST_NOTE_MS = MAX_VOICE_SECONDS * 1000;

export interface VoiceRecorder {
  /** From the tap on Record until the note is saved. */
  isBusy: boolean;
  /** Set while the microphone is live, by `performance.now()`. */
  startedAt?: number;
  isRefused: boolean;
  start(replaced?: VoiceNote): void;
  stop(): void;
}

/** A recording ends on Stop, at the limit, or when the screen is left, and is saved in each case. */
export function useVoiceRecorder(playback: Playback, target: DraftTarget): VoiceRecorder {
  const dispatch = useAppDispatch();
  const { voice, clock, newId } = useServices();
  const { busy, run } = useAction();
  const [startedAt, setStartedAt] = useState<number>();
  const [isRefused, setRefused] = useState(false);
  const end = useRef(() => {});

  async function record(replacedId: string | undefined): Promise<void> {
    const stopped = new Promise<void>((resolve) => {
      end.current = resolve;
    });
    const note = { id: newId(), tMs: playback.state.positionMs, track: [] as Cue[] };
    let liveAt = Number.POSITIVE_INFINITY;
    const spokenMs = (): number => Math.round(clamp(performance.now() - liveAt, 0, LONGEST_NOTE_MS));
    const stopRecordingMoves = playback.recordMoves((move) => addCue(note.track, { ...move, atMs: spokenMs() }));
    try {
      const recording = await voice.record();
      setRefused(!recording);
      if (!recording) return;
      liveAt = performance.now();
      setStartedAt(liveAt);
      await stopped.finally(clock.after(LONGEST_NOTE_MS, end.current));
      const lengthS = Math.max(1, spokenMs()) / 1000;
      playback.skipVoiceNote(note.id);
      await dispatch(addVoiceNote(target, await recording.stop(), { ...note, lengthS }, replacedId));
    } finally {
      stopRecordingMoves();
      setStartedAt(undefined);
    }
  }

  // The system's own question about the microphone hides the app too, before the recording is live.
  useWhenHidden(() => startedAt !== undefined && end.current());
  useEffect(() => () => end.current(), []);

  return {
    isBusy: busy,
    startedAt,
    isRefused,
    start(replaced) {
      playback.seek(replaced?.tMs ?? playback.state.positionMs);
      void run(() => record(replaced?.id));
    },
    stop: () => end.current(),
  };
}
