import fc from "fast-check";
import { Playback } from "../../lib/playback/playback";

export const TICK_MS = 10;

export const createTimeline = (fps, seconds) => ({
  frameTimesMs: Array.from({ length: fps * seconds }, (_, frame) => (frame * 1000) / fps),
  durationMs: seconds * 1000,
});

export const anyTimeline = fc
  .array(fc.double({ min: 4, max: 120, noNaN: true }), { minLength: 2, maxLength: 40 })
  .map((gaps) => {
    const edges = gaps.reduce((times, gap) => times.concat(times.at(-1) + gap), [0]);
    return { frameTimesMs: edges.slice(0, -1), durationMs: edges.at(-1) };
  });

export function createFakeDriver() {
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

export const createNote = (id, tMs, lengthS, track = []) => ({ id, tMs, lengthS, track, audioUrl: id });

/** A playback whose video and audio move only when the test calls `advanceTime`. */
export function createFixture(notes = [], timeline = createTimeline(50, 10)) {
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
