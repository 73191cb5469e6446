import type { VideoPlayer } from "expo-video";
import { Platform } from "react-native";
import type { Deck } from "../../lib/playback/playback";

const SEEK_SLACK_MS = 50;

export function videoDeck(player: VideoPlayer): Deck {
  let sound: Parameters<Deck["setSound"]>[0] | undefined;
  let rate = 0;
  let sought = { ms: 0, at: 0, isPending: false };

  // On iOS expo-video takes the audio session back from the microphone at every play and pause.
  // So during a recording the player stays paused, and its picture is wound on by seeks.
  const isWound = (): boolean => Platform.OS === "ios" && sound === "microphone";

  function seek(ms: number): void {
    sought = { ms, at: performance.now(), isPending: true };
    player.currentTime = ms / 1000;
  }

  return {
    seek,
    readClock() {
      const elapsedMs = performance.now() - sought.at;
      if (isWound()) {
        seek(sought.ms + elapsedMs * rate);
        return sought.ms;
      }
      // A phone reports the old time until its seek is done.
      const clockMs = player.currentTime * 1000;
      sought.isPending &&= clockMs < sought.ms - SEEK_SLACK_MS || clockMs > sought.ms + 2 * elapsedMs + SEEK_SLACK_MS;
      return sought.isPending ? sought.ms : clockMs;
    },
    run(wanted) {
      rate = wanted;
      if (isWound()) sought.at = performance.now();
      else if (rate === 0) player.pause();
      else {
        // Set only here, because setting it starts a paused player on iOS.
        player.playbackRate = rate;
        player.play();
      }
    },
    setSound(wanted) {
      if (wanted === sound) return;
      sound = wanted;
      player.muted = sound !== "on";
      player.scrubbingModeOptions = { scrubbingModeEnabled: isWound() };
    },
  };
}
