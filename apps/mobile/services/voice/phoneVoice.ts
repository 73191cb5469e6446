import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { Platform } from "react-native";
import type { CoreServices } from "..";
import { VOICE_BITS_PER_SECOND, type Voice, type VoiceServices } from "./voiceServices";

// The low-quality preset is AMR on Android, which sounds like a telephone.
const PRESET = RecordingPresets.HIGH_QUALITY;
const SPEECH = {
  ...PRESET,
  ...(Platform.OS === "ios" ? PRESET.ios : PRESET.android),
  numberOfChannels: 1,
  bitRate: VOICE_BITS_PER_SECOND,
};

// Each call sets the whole mode, so leaving out `playsInSilentMode` would turn it off.
function allowRecording(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

const record: Voice["record"] = async () => {
  if (!(await requestRecordingPermissionsAsync()).granted) return null;
  const recorder = new AudioModule.AudioRecorder(SPEECH);
  const letGo = (): Promise<void> => {
    recorder.release();
    return allowRecording(false);
  };
  try {
    await allowRecording(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await letGo();
    throw error;
  }
  return {
    stop: () =>
      recorder
        .stop()
        .then(() => recorder.uri ?? "")
        .finally(letGo),
  };
};

const open: Voice["open"] = (uri, onStop) => {
  // Without this option, the end of a note would pause the video.
  const player = createAudioPlayer(uri, { keepAudioSessionActive: true });
  const updates = player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
    if (error) onStop("failed");
    else if (didJustFinish) onStop("ended");
  });
  return {
    positionMs: () => player.currentTime * 1000,
    play: () => player.play(),
    pause: () => player.pause(),
    release() {
      updates.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
};

export function createPhoneVoice(_core: CoreServices): VoiceServices {
  return { voice: { record, open } };
}
