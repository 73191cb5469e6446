import { endpoints } from "@rollaway/contracts";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { align, createPairDriver } from "./comparison";
import { fitPicture, isShownAt, thinned, toPicture, toScreen } from "./drawings";
import { Playback } from "./playback";
import { frameAt } from "./timeline";
import { addCue, cueAt } from "./track";

const TICK_MS = 10;

const createTimeline = (fps, seconds) => ({
  frameTimesMs: Array.from({ length: fps * seconds }, (_, frame) => (frame * 1000) / fps),
  durationMs: seconds * 1000,
});

const anyTimeline = fc
  .array(fc.double({ min: 4, max: 120, noNaN: true }), { minLength: 2, maxLength: 40 })
  .map((gaps) => {
    const edges = gaps.reduce((times, gap) => times.concat(times.at(-1) + gap), [0]);
    return { frameTimesMs: edges.slice(0, -1), durationMs: edges.at(-1) };
  });

function createFakeDriver() {
  const driver = {
    positionMs: 0,
    rate: 0,
    audioMode: "",
    /** How long each seek stalls the video. */
    seekDurationMs: 0,
    remainingStallMs: 0,
    getPositionMs: () => driver.positionMs,
    seek: (positionMs) => Object.assign(driver, { positionMs, remainingStallMs: driver.seekDurationMs }),
    setRate: (rate) => Object.assign(driver, { rate }),
    setAudioMode: (audioMode) => Object.assign(driver, { audioMode }),
    isInterrupted: () => false,
    tick() {
      if (driver.remainingStallMs > 0) driver.remainingStallMs -= TICK_MS;
      else driver.positionMs += TICK_MS * driver.rate;
    },
  };
  return driver;
}

const createNote = (id, tMs, lengthS, track = []) => ({ id, tMs, lengthS, track, audioUrl: id });

/** A playback whose video and audio move only when the test calls `advanceTime`. */
function createFixture(notes = [], timeline = createTimeline(50, 10)) {
  const driver = createFakeDriver();
  /** `[noteId, video position]` for each start of a note's audio. */
  const audioStarts = [];
  const audio = { positionMs: 0, durationMs: 0, isPlaying: false, isStalled: false, reportStop: undefined };
  const pause = () => Object.assign(audio, { isPlaying: false });
  const open = (noteId, reportStop) => {
    const durationMs = notes.find((note) => note.id === noteId).lengthS * 1000;
    Object.assign(audio, { positionMs: 0, durationMs, reportStop });
    const play = () => {
      if (audio.positionMs === 0) audioStarts.push([noteId, driver.positionMs]);
      audio.isPlaying = true;
    };
    return { positionMs: () => audio.positionMs, play, pause, release: pause };
  };
  const playback = new Playback(timeline, { open });
  playback.attachDriver(driver, timeline);
  playback.setVoiceNotes(notes);

  function advanceTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_MS) {
      driver.tick();
      if (audio.isPlaying && !audio.isStalled) audio.positionMs += TICK_MS;
      playback.tick();
      if (audio.isPlaying && audio.positionMs >= audio.durationMs) audio.reportStop("ended");
    }
  }

  function playFor(durationMs) {
    playback.play();
    advanceTime(durationMs);
  }

  return { playback, driver, audio, audioStarts, advanceTime, playFor };
}

test("playback pauses when the system interrupts the video", () => {
  const { playback, driver, advanceTime, playFor } = createFixture();
  playFor(1000);
  driver.isInterrupted = () => true;
  advanceTime(TICK_MS);
  expect(playback.state.isPlaying).toBe(false);
});

describe("frames", () => {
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
});

describe("drawings", () => {
  test("one shows from its frame for 2 s of the clip's time", () => {
    const shown = [4999, 5000, 7009, 7010].map((ms) => isShownAt({ tMs: 5010 }, createTimeline(50, 10), ms));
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
  const REPLAY_NOTE = createNote("a", 6010, 4, [
    { atMs: 1000, tMs: 5990, rate: 0 },
    { atMs: 2000, tMs: 3010, rate: 0.5 },
  ]);
  const FULL_SPEED_NOTE = createNote("a", 10, 8, [{ atMs: 0, tMs: 10, rate: 1 }]);

  test("the video pauses, steps and slows as the note's track says", () => {
    const { driver, playFor, advanceTime } = createFixture([REPLAY_NOTE]);
    playFor(6500);
    expect(driver).toMatchObject({ positionMs: 6010, rate: 0, audioMode: "muted" });
    advanceTime(1000);
    expect(driver).toMatchObject({ positionMs: 5990, rate: 0 });
    advanceTime(1490);
    expect(driver).toMatchObject({ positionMs: 3510, rate: 0.5 });
  });

  test("playback continues from where a note's track ends", () => {
    const { driver, playFor } = createFixture([REPLAY_NOTE]);
    playFor(9990);
    expect(driver).toMatchObject({ positionMs: 4010, rate: 1, audioMode: "audible" });
  });

  test("a track that rewinds past the note's anchor doesn't re-arm it", () => {
    const { audioStarts, playFor } = createFixture([REPLAY_NOTE]);
    playFor(20_000);
    expect(audioStarts).toEqual([["a", 6010]]);
  });

  test("the viewer's seek back re-arms a note", () => {
    const { playback, audioStarts, playFor } = createFixture([REPLAY_NOTE]);
    playFor(20_000);
    playback.seek(5000);
    playFor(2000);
    expect(audioStarts).toHaveLength(2);
  });

  test("the viewer's seek forward doesn't re-arm a note", () => {
    const { playback, audioStarts, playFor } = createFixture([REPLAY_NOTE]);
    playFor(10_000);
    playback.seek(5000);
    playFor(2000);
    expect(audioStarts).toHaveLength(1);
  });

  test("a seek past a note skips it", () => {
    const { playback, audioStarts, playFor } = createFixture([REPLAY_NOTE]);
    playback.seek(7000);
    playFor(1000);
    expect(audioStarts).toEqual([]);
  });

  test("every note plays on each viewing, despite overlapping tracks, shared frames and the clip's ends", () => {
    const notes = [FULL_SPEED_NOTE, createNote("b", 2010, 1), createNote("c", 2010, 1), createNote("d", 9990, 1)];
    const { audioStarts, playFor } = createFixture(notes);
    playFor(20_000);
    playFor(20_000);
    const expectedStarts = notes.map(({ id, tMs }) => [id, tMs]);
    expect(audioStarts).toEqual([...expectedStarts, ...expectedStarts]);
  });

  test("the video doesn't run ahead of stalled audio", () => {
    const { driver, audio, playFor, advanceTime } = createFixture([FULL_SPEED_NOTE]);
    playFor(1000);
    audio.isStalled = true;
    advanceTime(3000);
    expect(driver.positionMs - audio.positionMs).toBeLessThan(320);
  });

  test("a video with slow seeks still plays during a note", () => {
    const { driver, playFor, advanceTime } = createFixture([FULL_SPEED_NOTE]);
    driver.seekDurationMs = 400;
    playFor(1000);
    const startMs = driver.positionMs;
    advanceTime(100);
    expect(driver.positionMs).toBe(startMs + 100);
  });

  test("a video that stalls catches up with the audio", () => {
    const { driver, audio, playFor, advanceTime } = createFixture([FULL_SPEED_NOTE]);
    playFor(100);
    driver.remainingStallMs = 1000;
    advanceTime(3000);
    expect(driver.positionMs).toBe(audio.positionMs + 10);
  });

  test("Pause suspends both the audio and the video", () => {
    const { playback, driver, audio, playFor, advanceTime } = createFixture([FULL_SPEED_NOTE]);
    playFor(1000);
    playback.pause();
    advanceTime(3000);
    playFor(1000);
    expect(audio.positionMs).toBe(2000);
    expect(driver.positionMs).toBe(2010);
  });

  test("a system interruption pauses playback within the note", () => {
    const { playback, audio, playFor } = createFixture([FULL_SPEED_NOTE]);
    playFor(1000);
    audio.reportStop("interrupted");
    expect(playback.state).toMatchObject({ isPlaying: false, activeNote: FULL_SPEED_NOTE });
  });

  test("an audio failure pauses playback and is reported", () => {
    const { playback, audio, playFor } = createFixture([FULL_SPEED_NOTE]);
    playFor(100);
    audio.reportStop("failed");
    expect(playback.state).toMatchObject({ isPlaying: false, activeNote: undefined, failedNote: FULL_SPEED_NOTE });
  });
});

describe("recording", () => {
  test("each rate change and step is reported", () => {
    const { playback, playFor, advanceTime } = createFixture();
    const moves = [];
    playback.recordMoves((move) => moves.push(move));
    playFor(1000);
    playback.setSpeed(0.5);
    advanceTime(1000);
    playback.stepFrames(-1);
    expect(moves).toEqual([
      { tMs: 10, rate: 1 },
      { tMs: 1010, rate: 0.5 },
      { tMs: 1490, rate: 0 },
    ]);
  });

  test("the video is muted until the recording ends", () => {
    const { playback, driver } = createFixture();
    const stopRecording = playback.recordMoves(() => {});
    expect(driver.audioMode).toBe("recording");
    stopRecording();
    expect(driver.audioMode).toBe("audible");
  });

  test("other voice notes don't play", () => {
    const { playback, audioStarts, playFor } = createFixture([createNote("a", 510, 1)]);
    playback.recordMoves(() => {});
    playFor(1000);
    expect(audioStarts).toEqual([]);
  });

  test("two minutes of scrubbing make a valid track that ends at the last position", () => {
    const track = [];
    for (let atMs = 0; atMs <= 120_000; atMs += 8) addCue(track, { atMs, tMs: atMs, rate: 0 });
    const saved = endpoints.addVoiceNote.body.parse({ tMs: 0, lengthS: 120, track });
    expect(cueAt(saved, 120_000).tMs).toBe(120_000);
  });
});

describe("comparison", () => {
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
});
