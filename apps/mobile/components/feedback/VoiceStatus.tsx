import { useKeepAwake } from "expo-keep-awake";
import { type ReactElement, useEffect, useState } from "react";
import { clockTime } from "../../lib/clips";
import type { Playback } from "../../lib/playback/playback";
import { StageLabel } from "../player/StageLabel";
import { usePlaybackState } from "../player/usePlayback";
import type { IconName } from "../ui/Icon";
import { Banner } from "../ui/States";
import { LONGEST_NOTE_MS } from "./useVoiceRecorder";

const TIMER_TICK_MS = 200;

/** A picture that holds doesn't keep the screen on, and a locked screen would cut the voice off. */
function VoiceTimer({ icon, elapsedMs, ofMs }: { icon: IconName; elapsedMs: number; ofMs: number }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <StageLabel
      icon={icon}
      label={`${clockTime(elapsedMs - (elapsedMs % 1000))} / ${clockTime(Math.max(1000, ofMs))}`}
    />
  );
}

export function RecordingTimer({ startedAt }: { startedAt: number }): ReactElement {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setElapsedMs(performance.now() - startedAt), TIMER_TICK_MS);
    return () => clearInterval(timer);
  }, [startedAt]);
  return <VoiceTimer icon="mic" elapsedMs={elapsedMs} ofMs={LONGEST_NOTE_MS} />;
}

export function SpeakingTimer({ playback }: { playback: Playback }): ReactElement | null {
  const note = usePlaybackState(playback, (state) => state.isPlaying && state.activeNote);
  const seconds = usePlaybackState(playback, (state) => Math.floor(state.audioPositionMs / 1000));
  return note ? <VoiceTimer icon="volume-high" elapsedMs={seconds * 1000} ofMs={note.lengthS * 1000} /> : null;
}

export function UnheardBanner({ playback }: { playback: Playback }): ReactElement | null {
  const note = usePlaybackState(playback, (state) => state.failedNote);
  if (!note) return null;
  return (
    <Banner
      icon="volume-mute"
      tone="danger"
      title="The voice note couldn't be played"
      detail="Check your connection, then try again."
      action={{ label: "Retry", onPress: () => playback.playVoiceNote(note.id) }}
    />
  );
}
