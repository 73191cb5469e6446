import { useEffect, useEffectEvent, useState } from "react";
import Toast from "react-native-toast-message";
import { useServices } from "../../hooks/useServices";
import type { Recorder, Recording } from "../../services/media/mediaServices";

const TIMER_INTERVAL_MS = 250;

interface RecordingControls {
  isRecording: boolean;
  elapsedSeconds: number;
  toggleRecording(): void;
}

function showRecordingError(): void {
  Toast.show({
    type: "error",
    text1: "The camera stopped without a clip",
    text2: "Check your free storage, then film it again.",
  });
}

/** Calls `onRecorded` when a recording is stopped or reaches the length limit. Unmounting discards the recording. */
export function useRecording(
  recorder: Recorder | undefined,
  onRecorded: (uri: string, durationMs: number) => void,
): RecordingControls {
  const { clock, files } = useServices();
  const [recording, setRecording] = useState<Recording>();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const reportRecorded = useEffectEvent(onRecorded);

  useEffect(() => {
    if (!recording) return;
    let isUnmounted = false;
    const startMs = clock.now();
    const timer = setInterval(() => setElapsedSeconds(Math.floor((clock.now() - startMs) / 1000)), TIMER_INTERVAL_MS);
    void recording.finished
      .then((uri) => (isUnmounted ? files.discard(uri) : reportRecorded(uri, clock.now() - startMs)))
      .catch(() => {
        if (!isUnmounted) showRecordingError();
      })
      .finally(() => setRecording(undefined));
    return () => {
      isUnmounted = true;
      clearInterval(timer);
    };
  }, [recording, clock, files]);

  function toggleRecording(): void {
    if (!recording) {
      setElapsedSeconds(0);
      setRecording(recorder?.start());
    } else if (elapsedSeconds !== 0) {
      // A stop within the first second is ignored, so that a double tap can't save an empty clip.
      recording.stop();
    }
  }

  return { isRecording: recording !== undefined, elapsedSeconds, toggleRecording };
}
