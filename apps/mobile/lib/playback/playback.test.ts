import { endpoints } from "@rollaway/contracts";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { align, pairDecks } from "./comparison";
import { fitPicture, isShownAt, thinned, toPicture, toScreen } from "./drawings";
import { Playback } from "./playback";
import { frameAt } from "./timeline";
import { addCue, cueAt } from "./track";

const steady = (fps, seconds) => ({
  frameTimesMs: Array.from({ length: fps * seconds }, (_, frame) => (frame * 1000) / fps),
  durationMs: seconds * 1000,
});

const anyTimeline = fc
  .array(fc.double({ min: 4, max: 120, noNaN: true }), { minLength: 2, maxLength: 40 })
  .map((gaps) => {
    const edges = gaps.reduce((times, gap) => times.concat(times.at(-1) + gap), [0]);
    return { frameTimesMs: edges.slice(0, -1), durationMs: edges.at(-1) };
  });

function fakeDeck() {
  const deck = {
    ms: 0,
    rate: 0,
    sound: "",
    readClock: () => deck.ms,
    seek: (ms) => Object.assign(deck, { ms }),
    run: (rate) => Object.assign(deck, { rate }),
    setSound: (sound) => Object.assign(deck, { sound }),
  };
  return deck;
}

const note = (id, tMs, lengthS, track = []) => ({ id, tMs, lengthS, track, audioUrl: id });

/** A playback whose picture and voices run on a clock that the test winds. */
function stage(notes = [], timeline = steady(50, 10)) {
  const deck = fakeDeck();
  const started = [];
  const audio = { isStalled: false, current: undefined };
  const open = (id, stop) => {
    const voice = { ms: 0, isOn: false, stop, lengthMs: notes.find((one) => one.id === id).lengthS * 1000 };
    audio.current = voice;
    const pause = () => Object.assign(voice, { isOn: false });
    const play = () => {
      if (voice.ms === 0) started.push([id, deck.ms]);
      voice.isOn = true;
    };
    return { positionMs: () => voice.ms, play, pause, release: pause };
  };
  const playback = new Playback(timeline, { open });
  playback.attach(deck, timeline);
  playback.setVoiceNotes(notes);
  const wind = (ms) => {
    for (let passed = 0; passed < ms; passed += 10) {
      const voice = audio.current;
      deck.ms += 10 * deck.rate;
      if (voice?.isOn && !audio.isStalled) voice.ms += 10;
      playback.tick();
      if (voice?.isOn && voice.ms >= voice.lengthMs) voice.stop("ended");
    }
  };
  return { playback, deck, started, audio, wind };
}

describe("frames", () => {
  test("stepping reaches every frame of any variable-rate clip, both ways, and stops at the ends", () => {
    fc.assert(
      fc.property(anyTimeline, (timeline) => {
        const { playback, deck } = stage([], timeline);
        const walk = (direction) =>
          timeline.frameTimesMs.map(() => {
            const shown = timeline.frameTimesMs.findLastIndex((ms) => ms <= deck.ms);
            playback.step(direction);
            return shown;
          });
        const frames = [...timeline.frameTimesMs.keys()];
        expect([walk(1), walk(-1)]).toEqual([frames, frames.toReversed()]);
      }),
      { seed: 1 },
    );
  });

  test("slow motion slows the picture, and Play at the end starts again", () => {
    const { playback, deck, wind } = stage();
    playback.setSpeed(0.25);
    playback.play();
    wind(4000);
    expect(deck.ms).toBe(1010);
    playback.setSpeed(1);
    wind(10_000);
    expect(playback.state).toMatchObject({ isPlaying: false, positionMs: 9990 });
    playback.play();
    expect(deck).toMatchObject({ ms: 10, rate: 1 });
  });

  test("a deck that loads late takes over at the playhead", () => {
    const { playback, wind } = stage();
    playback.play();
    wind(3000);
    const copy = fakeDeck();
    playback.attach(copy, steady(50, 10));
    expect(copy).toMatchObject({ ms: 3010, rate: 1 });
  });
});

describe("drawings", () => {
  test("one shows from its frame for 2 s of the clip's time", () => {
    const shown = [4999, 5000, 7009, 7010].map((ms) => isShownAt({ tMs: 5010 }, steady(50, 10), ms));
    expect(shown).toEqual([false, true, true, false]);
  });

  test("a point stays on its spot of the picture in any box", () => {
    const anySize = fc.record({
      width: fc.integer({ min: 200, max: 4000 }),
      height: fc.integer({ min: 200, max: 4000 }),
    });
    const anyShare = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);
    fc.assert(
      fc.property(anySize, anySize, fc.record({ x: anyShare, y: anyShare }), (picture, box, spot) => {
        const size = fitPicture(picture, box);
        expect(size.width / size.height).toBeCloseTo(picture.width / picture.height);
        expect(Math.max(size.width / box.width, size.height / box.height)).toBeCloseTo(1);
        expect(toPicture(toScreen(spot, size), size)).toEqual(spot);
      }),
      { seed: 1 },
    );
  });

  test.each([2, 299, 300, 598, 599, 5000])("a stroke of %i points that leaves the picture fits the API", (length) => {
    const stroke = Array.from({ length }, (_, x) => toPicture({ x, y: -5 }, { width: 400, height: 300 }));
    const { points } = endpoints.addDrawing.body.parse({
      tMs: 0,
      shape: "free",
      colour: "red",
      points: thinned(stroke),
    });
    expect([points[0], points.at(-1)]).toEqual([stroke[0], stroke.at(-1)]);
  });
});

describe("voice notes", () => {
  const replay = note("a", 6010, 4, [
    { atMs: 1000, tMs: 5990, rate: 0 },
    { atMs: 2000, tMs: 3010, rate: 0.5 },
  ]);

  test("the picture holds, steps and slows as it did for the coach, then plays on past the anchor", () => {
    const { playback, deck, started, wind } = stage([replay]);
    playback.play();
    wind(6500);
    expect(deck).toMatchObject({ ms: 6010, rate: 0, sound: "off" });
    wind(1000);
    expect(deck).toMatchObject({ ms: 5990, rate: 0 });
    wind(1490);
    expect(deck).toMatchObject({ ms: 3510, rate: 0.5 });
    wind(1000);
    expect(deck).toMatchObject({ ms: 4010, rate: 1, sound: "on" });
    wind(10_000);
    expect(started).toEqual([["a", 6010]]);
  });

  test("only the viewer's own seek back arms a note again, and a seek past one skips it", () => {
    const { playback, started, wind } = stage([replay]);
    const playFrom = (ms, forMs) => {
      playback.seek(ms);
      playback.play();
      wind(forMs);
      return started.length;
    };
    expect(playFrom(7000, 1000)).toBe(0);
    expect(playFrom(5000, 5100)).toBe(1);
    expect(playFrom(5000, 2000)).toBe(1);
    expect(playFrom(5000, 2000)).toBe(2);
  });

  test("no note is lost to a track that runs past it, a shared frame, or either end of the clip", () => {
    const notes = [
      note("a", 10, 5, [{ atMs: 0, tMs: 10, rate: 1 }]),
      note("b", 2010, 1),
      note("c", 2010, 1),
      note("d", 9990, 1),
    ];
    const { playback, started, wind } = stage(notes);
    for (const _viewing of [1, 2]) {
      playback.play();
      wind(20_000);
      expect(started.splice(0)).toEqual(notes.map(({ id, tMs }) => [id, tMs]));
    }
  });

  test("the picture waits for audio that stalls, and a pause stops both", () => {
    const { playback, deck, audio, wind } = stage([note("a", 10, 8, [{ atMs: 0, tMs: 10, rate: 1 }])]);
    playback.play();
    wind(1000);
    audio.isStalled = true;
    wind(3000);
    expect(deck.ms - audio.current.ms).toBeLessThan(320);
    audio.isStalled = false;
    playback.pause();
    wind(3000);
    playback.play();
    wind(1000);
    expect([audio.current.ms, deck.ms]).toEqual([2000, 2010]);
  });

  test("a note that can't be played stops the clip and says so, and can be tried again", () => {
    const notes = [note("a", 1010, 1)];
    const { playback, audio, started, wind } = stage(notes);
    playback.play();
    wind(1100);
    audio.current.stop("failed");
    expect(playback.state).toMatchObject({ isPlaying: false, speaking: undefined, unheard: notes[0] });
    playback.hear("a");
    expect([started.length, playback.state.unheard]).toEqual([2, undefined]);
  });

  test("a recording traces each move in silence, and plays no other note", () => {
    const { playback, deck, started, wind } = stage([note("a", 510, 1)]);
    const moves = [];
    const stop = playback.trace(({ tMs, rate }) => moves.push(`${tMs} at ${rate}`));
    playback.play();
    wind(1000);
    playback.setSpeed(0.5);
    wind(1000);
    playback.step(-1);
    expect([deck.sound, started]).toEqual(["microphone", []]);
    stop();
    expect(moves).toEqual(["10 at 1", "1010 at 0.5", "1490 at 0"]);
    expect(deck.sound).toBe("on");
  });

  test("two minutes of scrubbing make a track that the API takes, ending where the coach did", () => {
    const track = [];
    for (let atMs = 0; atMs <= 120_000; atMs += 8) addCue(track, { atMs, tMs: atMs, rate: 0 });
    const saved = endpoints.addVoiceNote.body.parse({ tMs: 0, lengthS: 120, track });
    expect(cueAt(saved, 120_000).tMs).toBe(120_000);
  });
});

describe("two clips as one", () => {
  test("any seek or step keeps both the same time from their sync frames, inside both clips", () => {
    const anyShare = fc.double({ min: 0, max: 1, noNaN: true });
    const anyClip = fc
      .tuple(anyTimeline, anyShare)
      .map(([timeline, share]) => ({ timeline, syncMs: share * timeline.durationMs }));
    fc.assert(
      fc.property(fc.tuple(anyClip, anyClip), anyShare, fc.integer({ min: -3, max: 3 }), (clips, share, steps) => {
        const { timeline, startsMs, syncMs } = align(
          clips.map((clip) => clip.timeline),
          clips.map((clip) => clip.syncMs),
        );
        const decks = [fakeDeck(), fakeDeck()];
        const playback = new Playback(timeline, {});
        playback.attach(pairDecks(decks, startsMs), timeline);
        playback.seek(share * timeline.durationMs);
        playback.step(steps);
        for (const [side, clip] of clips.entries()) {
          const anchorMs = clip.timeline.frameTimesMs[frameAt(clip.timeline, clip.syncMs)];
          expect(decks[side].ms - anchorMs).toBeCloseTo(playback.state.positionMs - syncMs);
          expect(decks[side].ms).toBeGreaterThanOrEqual(0);
          expect(decks[side].ms).toBeLessThan(clip.timeline.durationMs + 1);
        }
      }),
      { seed: 1 },
    );
  });

  test("a clip that starts late catches up while playing", () => {
    const [leader, follower] = [fakeDeck(), fakeDeck()];
    const pair = pairDecks([leader, follower], [0, 500]);
    pair.seek(0);
    pair.run(1);
    follower.ms -= 200;
    for (let tick = 0; tick < 100; tick++) {
      for (const deck of [leader, follower]) deck.ms += 16 * deck.rate;
      pair.readClock();
    }
    expect(Math.abs(follower.ms - 500 - leader.ms)).toBeLessThanOrEqual(20);
    expect(follower.rate).toBe(1);
  });
});
