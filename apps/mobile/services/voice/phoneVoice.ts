import {
  AudioModule,
  type AudioStatus,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { Platform } from "react-native";
import type { CoreServices } from "..";
import type { Clock } from "../device/clock";
import {
  VOICE_BITS_PER_SECOND,
  type VoicePlayer,
  type VoiceRecording,
  type VoiceServices,
  type VoiceStop,
} from "./voiceServices";

// The low-quality preset is narrowband AMR on Android.
const PRESET = RecordingPresets.HIGH_QUALITY;
const RECORDING_OPTIONS = {
  ...PRESET,
  ...(Platform.OS === "ios" ? PRESET.ios : PRESET.android),
  numberOfChannels: 1,
  bitRate: VOICE_BITS_PER_SECOND,
};

/**
 * The video is paused and muted just before a recording. On iOS expo-video then sets the audio session to playback on a
 * background queue, in up to 70 ms and with no completion event. That must finish before the microphone takes the session.
 */
const IOS_SESSION_RESET_MS = 250;
/** A player also reports `paused` at its end, just before `didJustFinish`. */
const END_TOLERANCE_SECONDS = 0.25;

// Each call replaces the whole mode, so omitting `playsInSilentMode` would disable it.
function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

async function startRecording(clock: Clock): Promise<VoiceRecording | null> {
  const permission = await requestRecordingPermissionsAsync();
  if (!permission.granted) return null;
  if (Platform.OS === "ios") await new Promise<void>((resolve) => clock.after(IOS_SESSION_RESET_MS, resolve));
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);

  function releaseMicrophone(): Promise<void> {
    recorder.release();
    return setRecordingAllowed(false);
  }

  try {
    await setRecordingAllowed(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseMicrophone();
    throw error;
  }
  return {
    async stop() {
      try {
        await recorder.stop();
        if (!recorder.uri) throw new Error("AudioRecorder.uri is empty after stop().");
        return recorder.uri;
      } finally {
        await releaseMicrophone();
      }
    },
  };
}

function isPausedBeforeEnd({ timeControlStatus, currentTime, duration }: AudioStatus): boolean {
  return timeControlStatus === "paused" && currentTime < duration - END_TOLERANCE_SECONDS;
}

function openPlayer(uri: string, onStop: (reason: VoiceStop) => void): VoicePlayer {
  // Without `keepAudioSessionActive`, the end of the audio would pause the video.
  const player = createAudioPlayer(uri, { keepAudioSessionActive: true });
  let state: "paused" | "starting" | "playing" = "paused";

  function handleStatus(status: AudioStatus): void {
    if (status.error) onStop("failed");
    else if (status.didJustFinish) onStop("ended");
    else if (state === "playing" && isPausedBeforeEnd(status)) onStop("interrupted");
    else if (state === "starting" && status.playing) state = "playing";
    // expo-audio resumes by itself after a call or a return to the foreground, although the video stays paused.
    else if (state === "paused" && status.playing) player.pause();
  }

  const subscription = player.addListener("playbackStatusUpdate", handleStatus);
  return {
    positionMs: () => player.currentTime * 1000,
    play() {
      state = "starting";
      try {
        player.play();
      } catch {
        // iOS throws when it can't activate the audio session, as during a call.
        onStop("failed");
      }
    },
    pause() {
      state = "paused";
      player.pause();
    },
    release() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export function createPhoneVoice({ clock }: CoreServices): VoiceServices {
  return { voice: { record: () => startRecording(clock), open: openPlayer } };
}
