import type { VideoPlayer } from "expo-video";
import { Platform } from "react-native";
import type { AudioMode, VideoDriver } from "../../lib/playback/playback";

const SEEK_TOLERANCE_MS = 50;
/** Above every rate that the app sets. A position that would need a higher one predates the last seek. */
const MAX_RATE = 2;
/** `player.playing` is also false briefly after `play` and around a seek, so a shorter stop is ignored. */
const MIN_INTERRUPTION_MS = 500;

export function createVideoDriver(player: VideoPlayer): VideoDriver {
  let audioMode: AudioMode | undefined;
  let rate = 0;
  let isScrubbing = false;
  let lastSeek = { targetMs: 0, startedAt: 0, isPending: false };
  let stoppedAt: number | undefined;

  // On iOS expo-video sets the audio session to playback at every play and pause, which ends a microphone recording.
  // The player therefore stays paused during a recording, and each `getPositionMs` call advances it by a seek.
  function isPlayedBySeeking(): boolean {
    return Platform.OS === "ios" && audioMode === "recording";
  }

  function seek(targetMs: number): void {
    lastSeek = { targetMs, startedAt: performance.now(), isPending: true };
    player.currentTime = targetMs / 1000;
  }

  function setScrubbingMode(isEnabled: boolean): void {
    if (isEnabled === isScrubbing) return;
    isScrubbing = isEnabled;
    player.scrubbingModeOptions = { scrubbingModeEnabled: isEnabled };
    // In this mode iOS ignores a seek to the mode's previous target, even one from an earlier drag. This replaces it.
    if (isEnabled) seek(lastSeek.targetMs);
  }

  function getPositionMs(): number {
    const { targetMs, startedAt } = lastSeek;
    const elapsedMs = performance.now() - startedAt;
    if (isPlayedBySeeking()) {
      seek(targetMs + elapsedMs * rate);
      return lastSeek.targetMs;
    }
    // A native player reports its previous position until the seek completes.
    const reportedMs = player.currentTime * 1000;
    const advanceMs = reportedMs - targetMs;
    if (advanceMs >= -SEEK_TOLERANCE_MS && advanceMs <= elapsedMs * MAX_RATE + SEEK_TOLERANCE_MS)
      lastSeek.isPending = false;
    return lastSeek.isPending ? targetMs : reportedMs;
  }

  function isInterrupted(): boolean {
    const isStopped = rate > 0 && !isPlayedBySeeking() && !player.playing && player.status === "readyToPlay";
    if (!isStopped) {
      stoppedAt = undefined;
      return false;
    }
    stoppedAt ??= performance.now();
    return performance.now() - stoppedAt >= MIN_INTERRUPTION_MS;
  }

  function setRate(newRate: number): void {
    rate = newRate;
    stoppedAt = undefined;
    if (isPlayedBySeeking()) {
      lastSeek.startedAt = performance.now();
    } else if (rate === 0) {
      player.pause();
    } else {
      // Android suppresses playback in scrubbing mode.
      setScrubbingMode(false);
      // Assigned only here, because the assignment starts a paused player on iOS.
      player.playbackRate = rate;
      player.play();
    }
  }

  function setAudioMode(mode: AudioMode): void {
    // On iOS every assignment to `muted` resets the audio session too.
    if (mode === audioMode) return;
    audioMode = mode;
    player.muted = mode !== "audible";
    if (isPlayedBySeeking()) setScrubbingMode(true);
  }

  return { getPositionMs, seek, setRate, setAudioMode, isInterrupted, startScrubbing: () => setScrubbingMode(true) };
}
