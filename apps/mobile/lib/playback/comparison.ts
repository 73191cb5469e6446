import type { Deck } from "./playback";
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

const TOLERATED_DRIFT_MS = 20;
const CATCH_UP = 1.25;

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

/** Two decks as one. The second is eased back into step by its speed, since a seek would stall it further. */
export function pairDecks(decks: Pair<Deck>, startsMs: Pair<number>): Deck {
  const [leader, follower] = decks;
  let rate = 0;
  let followerRate = 0;
  return {
    readClock() {
      const [clockMs, followerMs] = mapPair(decks, (deck, side) => deck.readClock() - startsMs[side]);
      const lagMs = clockMs - followerMs;
      const eased = Math.abs(lagMs) > TOLERATED_DRIFT_MS ? rate * CATCH_UP ** Math.sign(lagMs) : rate;
      if (eased !== followerRate) follower.run(eased);
      followerRate = eased;
      return clockMs;
    },
    seek(ms) {
      leader.seek(startsMs[0] + ms);
      follower.seek(startsMs[1] + ms);
    },
    run(wanted) {
      rate = followerRate = wanted;
      for (const deck of decks) deck.run(wanted);
    },
    // Two soundtracks at once are only noise.
    setSound() {
      for (const deck of decks) deck.setSound("off");
    },
  };
}
