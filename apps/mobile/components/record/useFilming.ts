import { ApiError } from "@rollaway/contracts";
import { useEffect, useRef, useState } from "react";
import { useAction } from "../../hooks/useAction";
import { useServices } from "../../hooks/useServices";
import type { Recorder, Recording } from "../../services/media/mediaServices";

const TICK_MS = 250;

interface Filming {
  isReady: boolean;
  /** Set while it films. */
  elapsedMs?: number;
  setRecorder(recorder: Recorder | undefined): void;
  startOrStop(): void;
}

export function useFilming(onFilmed: (uri: string, filmedMs: number) => void): Filming {
  const { clock, files } = useServices();
  const { run } = useAction();
  const [recorder, setRecorder] = useState<Recorder>();
  const [elapsedMs, setElapsedMs] = useState<number>();
  const wanted = useRef<Recording>(undefined);
  // Tags may change while it films.
  const latest = useRef(onFilmed);
  useEffect(() => {
    latest.current = onFilmed;
  });
  useEffect(
    () => () => {
      wanted.current = undefined;
    },
    [],
  );

  async function film(recording: Recording): Promise<void> {
    const startedAt = clock.now();
    const ticker = setInterval(() => setElapsedMs(1000 * Math.floor((clock.now() - startedAt) / 1000)), TICK_MS);
    wanted.current = recording;
    setElapsedMs(0);
    const [outcome] = await Promise.allSettled([recording.finished]);
    // Leaving the screen also ends a recording, and the coach has then agreed to lose it.
    const isWanted = wanted.current === recording;
    wanted.current = undefined;
    clearInterval(ticker);
    setElapsedMs(undefined);
    if (outcome.status === "fulfilled")
      return isWanted ? latest.current(outcome.value, clock.now() - startedAt) : files.discard(outcome.value);
    if (isWanted)
      throw new ApiError("conflict", "The camera stopped without a clip. Check your free storage, and film it again.");
  }

  return {
    elapsedMs,
    setRecorder,
    isReady: recorder !== undefined,
    startOrStop() {
      if (wanted.current) wanted.current.stop();
      else if (recorder) void run(async () => film(recorder.start()));
    },
  };
}
