import type { VideoDriver } from "./playback";
import { frameAt, type Timeline } from "./timeline";

export type Pair<Item> = readonly [Item, Item];

export interface Alignment {
  /** The stretch that both clips have, cut into the frames of the one that has more. */
  timeline: Timeline;
  /** Where that stretch starts in each clip. */
  startsMs: Pair<number>;
  /** Where the sync points meet in it. */
  syncMs: number;
}

/** Above this drift, the second clip's rate is adjusted, since a seek would stall it further. */
const TOLERATED_DRIFT_MS = 20;
const RATE_CORRECTION_FACTOR = 1.25;
/** Above this drift one clip is buffering, and the other pauses. */
const MAX_DRIFT_MS = 250;

export function mapPair<Item, Result>(pair: Pair<Item>, change: (item: Item, side: 0 | 1) => Result): Pair<Result> {
  return [change(pair[0], 0), change(pair[1], 1)];
}

/** Lines two clips up on the frames that hold their sync points. */
export function align(timelines: Pair<Timeline>, syncPointsMs: Pair<number>): Alignment {
  const anchors = mapPair(timelines, (clip, side) => clip.frameTimesMs[frameAt(clip, syncPointsMs[side])] ?? 0);
  const syncMs = Math.min(...anchors);
  const startsMs = mapPair(anchors, (anchor) => anchor - syncMs);
  const durationMs = Math.min(...mapPair(timelines, (clip, side) => clip.durationMs - startsMs[side]));
  const [first, second] = mapPair(timelines, ({ frameTimesMs }, side) =>
    frameTimesMs.map((ms) => ms - anchors[side] + syncMs).filter((ms) => ms > 1 && ms < durationMs - 1),
  );
  const frameTimesMs = [0, ...(first.length > second.length ? first : second)];
  return { timeline: { frameTimesMs, durationMs }, startsMs, syncMs };
}

/** The rate of each clip that reduces `secondLagMs`, which is negative when the second clip is ahead. */
function getCorrectedRates(rate: number, secondLagMs: number): Pair<number> {
  if (secondLagMs > MAX_DRIFT_MS) return [0, rate];
  if (secondLagMs < -MAX_DRIFT_MS) return [rate, 0];
  if (secondLagMs > TOLERATED_DRIFT_MS) return [rate, rate * RATE_CORRECTION_FACTOR];
  if (secondLagMs < -TOLERATED_DRIFT_MS) return [rate, rate / RATE_CORRECTION_FACTOR];
  return [rate, rate];
}

/** Drives two muted videos on their aligned timeline. The first is the master clock. */
export function createPairDriver(drivers: Pair<VideoDriver>, { timeline, startsMs }: Alignment): VideoDriver {
  const [first, second] = drivers;
  const lastFrameStartMs = timeline.frameTimesMs.at(-1) ?? 0;
  let rate = 0;
  let appliedRates: Pair<number> = [0, 0];

  function applyRates(rates: Pair<number>): void {
    if (rates[0] !== appliedRates[0]) first.setRate(rates[0]);
    if (rates[1] !== appliedRates[1]) second.setRate(rates[1]);
    appliedRates = rates;
  }

  return {
    getPositionMs() {
      const firstMs = first.getPositionMs() - startsMs[0];
      const secondMs = second.getPositionMs() - startsMs[1];
      // A browser restarts a video that is told to play after its end.
      applyRates(secondMs >= lastFrameStartMs ? [rate, 0] : getCorrectedRates(rate, firstMs - secondMs));
      return firstMs;
    },
    seek(positionMs) {
      first.seek(startsMs[0] + positionMs);
      second.seek(startsMs[1] + positionMs);
    },
    setRate(newRate) {
      rate = newRate;
      appliedRates = [rate, rate];
      for (const driver of drivers) driver.setRate(rate);
    },
    setAudioMode() {
      for (const driver of drivers) driver.setAudioMode("muted");
    },
    startScrubbing() {
      for (const driver of drivers) driver.startScrubbing();
    },
    isInterrupted: () => drivers.some((driver) => driver.isInterrupted()),
  };
}
