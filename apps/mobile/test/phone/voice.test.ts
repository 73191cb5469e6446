import * as Audio from "expo-audio";
import { Platform } from "react-native";
import { createPhoneVoice } from "../../services/voice/phoneVoice";

jest.mock("expo-audio", () => ({
  ...jest.requireActual("expo-audio/build/RecordingConstants"),
  AudioModule: { AudioRecorder: jest.fn() },
  createAudioPlayer: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(async () => {}),
}));

const clock = { after: jest.fn((_delayMs, callback) => callback()) };
const { voice } = createPhoneVoice({ clock });

afterEach(() => jest.clearAllMocks());

describe("recording", () => {
  const RECORDING_MODE = { allowsRecording: true, playsInSilentMode: true };
  const PLAYBACK_MODE = { allowsRecording: false, playsInSilentMode: true };
  const getAudioModes = () => Audio.setAudioModeAsync.mock.calls.flat();
  const recorder = {
    uri: "file:///cache/note.m4a",
    prepareToRecordAsync: jest.fn(async () => {}),
    record: jest.fn(),
    stop: jest.fn(async () => {}),
    release: jest.fn(),
  };
  Audio.AudioModule.AudioRecorder.mockImplementation(() => recorder);

  async function recordNote() {
    const recording = await voice.record();
    return recording.stop();
  }

  test("produces a mono AAC file at 64 kbit/s", async () => {
    const codec = Platform.OS === "ios" ? { outputFormat: "aac " } : { outputFormat: "mpeg4", audioEncoder: "aac" };
    expect(await recordNote()).toBe(recorder.uri);
    expect(Audio.AudioModule.AudioRecorder).toHaveBeenCalledWith(
      expect.objectContaining({ ...codec, numberOfChannels: 1, bitRate: 64_000 }),
    );
  });

  test("releases the microphone on stop", async () => {
    await recordNote();
    expect(getAudioModes()).toEqual([RECORDING_MODE, PLAYBACK_MODE]);
    expect(recorder.release).toHaveBeenCalled();
  });

  test.each(["prepareToRecordAsync", "stop"])("releases the microphone when %s fails", async (method) => {
    recorder[method].mockRejectedValueOnce(new Error("Session is busy"));
    await expect(recordNote()).rejects.toThrow("Session is busy");
    expect(getAudioModes()).toEqual([RECORDING_MODE, PLAYBACK_MODE]);
  });

  test("doesn't start without the microphone permission", async () => {
    Audio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect(await voice.record()).toBeNull();
    expect(getAudioModes()).toEqual([]);
  });

  test("waits for expo-video's audio session reset on iOS only", async () => {
    await recordNote();
    expect(clock.after).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
  });
});

describe("playback", () => {
  const URI = "file:///note.m4a";
  const PLAYING = { playing: true, timeControlStatus: "playing", currentTime: 1, duration: 5 };
  const PAUSED = { ...PLAYING, playing: false, timeControlStatus: "paused" };
  const onStop = jest.fn();
  const nativePlayer = { addListener: jest.fn(), play: jest.fn(), pause: jest.fn() };
  Audio.createAudioPlayer.mockReturnValue(nativePlayer);

  function emitStatus(status) {
    const [[, listener]] = nativePlayer.addListener.mock.calls;
    listener(status);
  }

  function playNote() {
    const player = voice.open(URI, onStop);
    player.play();
    return player;
  }

  test("keeps the audio session active for the video", () => {
    playNote();
    expect(Audio.createAudioPlayer).toHaveBeenCalledWith(URI, { keepAudioSessionActive: true });
  });

  test.each([
    ["ended", { ...PAUSED, currentTime: 5, didJustFinish: true }],
    ["failed", { ...PAUSED, error: "Source error" }],
    ["interrupted", PAUSED],
  ])("reports %s", (reason, status) => {
    playNote();
    emitStatus(PLAYING);
    emitStatus(status);
    expect(onStop.mock.calls).toEqual([[reason]]);
  });

  test.each([
    ["loading", [PAUSED]],
    ["buffering", [PLAYING, { ...PAUSED, timeControlStatus: "waitingToPlayAtSpecifiedRate" }]],
    ["the pause at the end", [PLAYING, { ...PAUSED, currentTime: 5 }]],
  ])("doesn't report %s as an interruption", (_name, statuses) => {
    playNote();
    for (const status of statuses) emitStatus(status);
    expect(onStop).not.toHaveBeenCalled();
  });

  test("reports a failure when the audio session can't be activated", () => {
    nativePlayer.play.mockImplementationOnce(() => {
      throw new Error("Session activation failed");
    });
    playNote();
    expect(onStop).toHaveBeenCalledWith("failed");
  });

  test("pauses again when expo-audio resumes a paused note by itself", () => {
    playNote().pause();
    emitStatus(PLAYING);
    expect(nativePlayer.pause).toHaveBeenCalledTimes(2);
  });
});
