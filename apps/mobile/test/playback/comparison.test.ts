import fc from "fast-check";
import { expect, test } from "vitest";
import { align, createPairDriver } from "../../lib/playback/comparison";
import { Playback } from "../../lib/playback/playback";
import { frameAt } from "../../lib/playback/timeline";
import { anyTimeline, createFakeDriver, createTimeline, TICK_MS } from "./fixtures";

function playPair() {
  const [first, second] = [createFakeDriver(), createFakeDriver()];
  const timeline = createTimeline(50, 10);
  const pair = createPairDriver([first, second], align([timeline, timeline], [0, 0]));
  pair.setRate(1);
  function advanceTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_MS) {
      first.tick();
      second.tick();
      pair.getPositionMs();
    }
  }
  return { first, second, advanceTime };
}

test("any seek or step leaves both clips in range and equally far from their sync frames", () => {
  const anyFraction = fc.double({ min: 0, max: 1, noNaN: true });
  const anyClip = fc
    .tuple(anyTimeline, anyFraction)
    .map(([timeline, fraction]) => ({ timeline, syncMs: fraction * timeline.durationMs }));
  const anyStep = fc.integer({ min: -3, max: 3 });
  fc.assert(
    fc.property(fc.tuple(anyClip, anyClip), anyFraction, anyStep, (clips, fraction, frameCount) => {
      const alignment = align(
        clips.map((clip) => clip.timeline),
        clips.map((clip) => clip.syncMs),
      );
      const drivers = [createFakeDriver(), createFakeDriver()];
      const playback = new Playback(alignment.timeline, {});
      playback.attachDriver(createPairDriver(drivers, alignment), alignment.timeline);
      playback.seek(fraction * alignment.timeline.durationMs);
      playback.stepFrames(frameCount);
      for (const [side, clip] of clips.entries()) {
        const { positionMs } = drivers[side];
        const anchorMs = clip.timeline.frameTimesMs[frameAt(clip.timeline, clip.syncMs)];
        expect(positionMs - anchorMs).toBeCloseTo(playback.state.positionMs - alignment.syncMs);
        expect(positionMs).toBeGreaterThanOrEqual(0);
        expect(positionMs).toBeLessThan(clip.timeline.durationMs + 1);
      }
    }),
    { seed: 1 },
  );
});

test.each(["first", "second"])("the clips realign after the %s starts late", (side) => {
  const pair = playPair();
  pair[side].remainingStallMs = 200;
  pair.advanceTime(2000);
  expect(Math.abs(pair.first.positionMs - pair.second.positionMs)).toBeLessThanOrEqual(20);
});

test.each(["first", "second"])("the other clip pauses while the %s buffers", (side) => {
  const pair = playPair();
  pair[side].remainingStallMs = 5000;
  pair.advanceTime(4000);
  expect(Math.abs(pair.first.positionMs - pair.second.positionMs)).toBeLessThan(300);
});

test("the second clip stays paused when it reaches the end first", () => {
  const { first, second, advanceTime } = playPair();
  first.seek(9900);
  second.seek(10_000);
  advanceTime(TICK_MS);
  expect(second.rate).toBe(0);
});
