import * as Audio from "expo-audio";
import { Platform } from "react-native";
import { videoDeck } from "../../components/player/videoDeck";
import { createPhoneVoice } from "../../services/voice/phoneVoice";

jest.mock("expo-audio", () => ({
  ...jest.requireActual("expo-audio/build/RecordingConstants"),
  AudioModule: { AudioRecorder: jest.fn() },
  createAudioPlayer: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(async () => {}),
}));

const { voice } = createPhoneVoice();
const withMethods = (fields, ...names) => ({
  ...fields,
  ...Object.fromEntries(names.map((name) => [name, jest.fn()])),
});
const modes = () => Audio.setAudioModeAsync.mock.calls.flat();
const RECORDING_THEN_NOT = [true, false].map((allowsRecording) => ({ allowsRecording, playsInSilentMode: true }));

function nextRecorder() {
  const recorder = withMethods({ uri: "file:///cache/note.m4a" }, "prepareToRecordAsync", "record", "stop", "release");
  recorder.stop.mockResolvedValue();
  Audio.AudioModule.AudioRecorder.mockImplementation(() => recorder);
  return recorder;
}

afterEach(() => jest.clearAllMocks());

test("a note is recorded as mono AAC, and the microphone is given back", async () => {
  const recorder = nextRecorder();
  expect(await (await voice.record()).stop()).toBe(recorder.uri);
  expect(Audio.AudioModule.AudioRecorder.mock.calls[0][0]).toMatchObject({
    ...(Platform.OS === "ios" ? { outputFormat: "aac " } : { outputFormat: "mpeg4", audioEncoder: "aac" }),
    numberOfChannels: 1,
    bitRate: 64_000,
  });
  expect(modes()).toEqual(RECORDING_THEN_NOT);
  expect(recorder.release).toHaveBeenCalled();
});

test.each(["prepareToRecordAsync", "stop"])("the microphone is given back when %s fails", async (step) => {
  nextRecorder()[step].mockRejectedValue(new Error("busy"));
  await expect(voice.record().then((recording) => recording.stop())).rejects.toThrow("busy");
  expect(modes()).toEqual(RECORDING_THEN_NOT);
});

test("a refused microphone starts nothing", async () => {
  Audio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect([await voice.record(), modes()]).toEqual([null, []]);
});

test("a voice player leaves the video's audio session alone, and says when it ends or fails", () => {
  const player = withMethods({ currentTime: 1.5 }, "addListener");
  Audio.createAudioPlayer.mockReturnValue(player);
  const stops = [];
  expect(voice.open("file:///note.m4a", (reason) => stops.push(reason)).positionMs()).toBe(1500);
  const [[, report]] = player.addListener.mock.calls;
  for (const status of [{ error: null }, { didJustFinish: true }, { error: "Source error" }]) report(status);
  expect(stops).toEqual(["ended", "failed"]);
  expect(Audio.createAudioPlayer).toHaveBeenCalledWith("file:///note.m4a", { keepAudioSessionActive: true });
});

test("the picture's clock never reports the time from before a seek", () => {
  const player = withMethods({}, "play", "pause");
  const deck = videoDeck(player);
  deck.seek(1000);
  player.currentTime = 170;
  expect(deck.readClock()).toBe(1000);
  player.currentTime = 1.02;
  expect(deck.readClock()).toBe(1020);
});

test("while the microphone is live the picture moves, on iOS without a play or pause to take the audio session", () => {
  jest.useFakeTimers();
  const player = withMethods({}, "play", "pause");
  const deck = videoDeck(player);
  deck.seek(1000);
  deck.setSound("microphone");
  jest.advanceTimersByTime(5000);
  deck.run(0.5);
  jest.advanceTimersByTime(2000);
  deck.readClock();
  deck.run(0);
  jest.useRealTimers();
  const calls = player.play.mock.calls.length + player.pause.mock.calls.length;
  expect([player.muted, calls, player.currentTime]).toEqual(Platform.OS === "ios" ? [true, 0, 2] : [true, 2, 1]);
  deck.setSound("on");
  expect(player).toMatchObject({ muted: false, scrubbingModeOptions: { scrubbingModeEnabled: false } });
});
