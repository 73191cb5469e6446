import fc from "fast-check";
import { expect, test } from "vitest";
import { anyTimeline, createFakeDriver, createFixture, createTimeline, TICK_MS } from "./fixtures";

test("stepping reaches every frame of any variable-rate clip, both ways", () => {
  fc.assert(
    fc.property(anyTimeline, (timeline) => {
      const { playback, driver } = createFixture([], timeline);
      const stepThroughClip = (direction) =>
        timeline.frameTimesMs.map(() => {
          const frameIndex = timeline.frameTimesMs.findLastIndex((ms) => ms <= driver.positionMs);
          playback.stepFrames(direction);
          return frameIndex;
        });
      const frameIndexes = [...timeline.frameTimesMs.keys()];
      expect(stepThroughClip(1)).toEqual(frameIndexes);
      expect(stepThroughClip(-1)).toEqual(frameIndexes.toReversed());
    }),
    { seed: 1 },
  );
});

test("slow motion slows the video", () => {
  const { playback, driver, playFor } = createFixture();
  playback.setSpeed(0.25);
  playFor(4000);
  expect(driver.positionMs).toBe(1010);
});

test("playback pauses on the last frame", () => {
  const { playback, playFor } = createFixture();
  playFor(11_000);
  expect(playback.state).toMatchObject({ isPlaying: false, positionMs: 9990 });
});

test("playback ends when the rounded duration falls before the last frame's start", () => {
  const { playback, driver } = createFixture([], { frameTimesMs: [0, 16.67, 33.33], durationMs: 33 });
  playback.play();
  driver.positionMs = 33;
  playback.tick();
  expect(playback.state.isPlaying).toBe(false);
});

test("Play on the last frame restarts the clip", () => {
  const { playback, driver } = createFixture();
  playback.seek(10_000);
  playback.play();
  expect(driver).toMatchObject({ positionMs: 10, rate: 1 });
});

test("a driver that is attached late starts at the playhead", () => {
  const { playback, playFor } = createFixture();
  playFor(3000);
  const lateDriver = createFakeDriver();
  playback.attachDriver(lateDriver, createTimeline(50, 10));
  expect(lateDriver).toMatchObject({ positionMs: 3010, rate: 1 });
});

test("playback pauses when the system interrupts the video", () => {
  const { playback, driver, advanceTime, playFor } = createFixture();
  playFor(1000);
  driver.isInterrupted = () => true;
  advanceTime(TICK_MS);
  expect(playback.state.isPlaying).toBe(false);
});
