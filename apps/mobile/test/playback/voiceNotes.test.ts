import { endpoints } from "@rollaway/contracts";
import { describe, expect, test } from "vitest";
import { addCue, cueAt } from "../../lib/playback/track";
import { createFixture, createNote } from "./fixtures";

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
