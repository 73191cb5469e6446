import { Platform } from "react-native";
import { createVideoDriver } from "../../components/player/videoDriver";

/** A driver that has just been told to seek to 1 s. */
function createFixture() {
  const player = { play: jest.fn(), pause: jest.fn() };
  const driver = createVideoDriver(player);
  driver.seek(1000);
  return { player, driver };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the position is the seek's target while the player still reports its previous position", () => {
  const { player, driver } = createFixture();
  player.currentTime = 170;
  expect(driver.getPositionMs()).toBe(1000);
});

test("the position is the player's own once the seek has completed", () => {
  const { player, driver } = createFixture();
  player.currentTime = 1.02;
  expect(driver.getPositionMs()).toBe(1020);
});

test("pausing doesn't assign playbackRate, which would start the player on iOS", () => {
  const { player, driver } = createFixture();
  driver.setRate(0);
  expect(player.pause).toHaveBeenCalled();
  expect(player.playbackRate).toBeUndefined();
});

test("scrubbing mode lasts until playback starts", () => {
  const { player, driver } = createFixture();
  driver.startScrubbing();
  expect(player.scrubbingModeOptions).toEqual({ scrubbingModeEnabled: true });
  driver.setRate(1);
  expect(player.scrubbingModeOptions).toEqual({ scrubbingModeEnabled: false });
});

test("during a recording, iOS advances the video by seeks and Android plays it", () => {
  const { player, driver } = createFixture();
  driver.setAudioMode("recording");
  jest.advanceTimersByTime(5000);
  driver.setRate(0.5);
  jest.advanceTimersByTime(2000);
  driver.getPositionMs();
  driver.setRate(0);

  const expected = Platform.OS === "ios" ? { callCount: 0, currentTime: 2 } : { callCount: 1, currentTime: 1 };
  expect(player.play).toHaveBeenCalledTimes(expected.callCount);
  expect(player.pause).toHaveBeenCalledTimes(expected.callCount);
  expect(player.currentTime).toBe(expected.currentTime);
});

test("an unchanged audio mode doesn't assign muted, which would reset the audio session on iOS", () => {
  const { player, driver } = createFixture();
  const setMuted = jest.fn();
  Object.defineProperty(player, "muted", { set: setMuted });
  driver.setAudioMode("recording");
  driver.setAudioMode("recording");
  expect(setMuted.mock.calls).toEqual([[true]]);
});

test.each([
  { name: "a lasting stop is", status: "readyToPlay", stoppedMs: 500, expected: true },
  { name: "a brief stop is not", status: "readyToPlay", stoppedMs: 100, expected: false },
  { name: "buffering is not", status: "loading", stoppedMs: 5000, expected: false },
])("during playback, $name an interruption", ({ status, stoppedMs, expected }) => {
  const { player, driver } = createFixture();
  driver.setRate(1);
  Object.assign(player, { playing: false, status });
  driver.isInterrupted();
  jest.advanceTimersByTime(stoppedMs);
  expect(driver.isInterrupted()).toBe(expected);
});
