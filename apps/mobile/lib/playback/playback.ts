import type { Cue, VoiceNote } from "@rollaway/contracts";
import type { Voice, VoiceStop } from "../../services/voice/voiceServices";
import { Narrator } from "./narrator";
import { frameAt, lastFrame, middleOf, type Timeline } from "./timeline";
import { cueAt, playheadAt } from "./track";

/** `recording` mutes the video too, and lasts while the microphone is in use. */
export type AudioMode = "audible" | "muted" | "recording";

/** Controls one video, or two that move together. */
export interface VideoDriver {
  getPositionMs(): number;
  seek(positionMs: number): void;
  /** A `rate` of 0 pauses. */
  setRate(rate: number): void;
  setAudioMode(mode: AudioMode): void;
  /** Optimises a paused video for frequent seeks, until it next plays. */
  startScrubbing(): void;
  /** Whether the system has paused a playing video, as for a call or unplugged headphones. Polled at each tick. */
  isInterrupted(): boolean;
}

export type Speed = Exclude<Cue["rate"], 0>;

export interface PlaybackState {
  timeline: Timeline;
  positionMs: number;
  /** True during a voice note too, even while its track pauses the video. */
  isPlaying: boolean;
  speed: Speed;
  /** The voice note that is playing, or paused part-way. */
  activeNote?: VoiceNote;
  audioPositionMs: number;
  /** The voice note whose audio has just failed to play. */
  failedNote?: VoiceNote;
}

type MoveListener = (move: Omit<Cue, "atMs">) => void;

/** `durationMs` is rounded, so it can fall just before the start of a very short last frame. */
const DURATION_TOLERANCE_MS = 1;
/** The largest difference between the video and a voice note's track that is left uncorrected. */
const MAX_DRIFT_MS = 300;
/** A seek can outlast `MAX_DRIFT_MS`, so without this interval each catch-up seek would cancel the previous one. */
const MIN_CATCH_UP_INTERVAL_MS = 1500;

/** The playhead of every screen that plays a clip. Its owner calls `tick` repeatedly while `state.isPlaying`. */
export class Playback {
  state: PlaybackState;
  private driver: VideoDriver | undefined;
  private appliedCue: (Cue & { appliedAtMs: number }) | undefined;
  private onMove: MoveListener | undefined;
  private readonly narrator: Narrator;
  private readonly listeners = new Set<() => void>();

  constructor(timeline: Timeline, voice: Pick<Voice, "open">) {
    this.state = { timeline, positionMs: middleOf(timeline, 0), isPlaying: false, speed: 1, audioPositionMs: 0 };
    this.narrator = new Narrator(voice, (reason, note) => this.handleAudioStop(reason, note));
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Applies the current state to a `driver` that has finished loading. Returns a function that detaches it. */
  attachDriver(driver: VideoDriver, timeline: Timeline): () => void {
    this.driver = driver;
    this.appliedCue = undefined;
    this.setState({ timeline });
    this.applyAudioMode();
    this.movePlayhead(this.state.positionMs, this.state.isPlaying && !this.narrator.current ? this.state.speed : 0);
    return () => {
      this.driver = undefined;
    };
  }

  release(): void {
    this.narrator.release();
  }

  setVoiceNotes(notes: readonly VoiceNote[]): void {
    const { current } = this.narrator;
    if (current && !notes.some((note) => note.id === current.id)) this.stepFrames(0);
    this.narrator.setNotes(notes, (note) => this.isBehindPlayhead(note));
  }

  skipVoiceNote(noteId: string): void {
    this.narrator.skip(noteId);
  }

  /** Mutes the video and reports each seek and rate change to `onMove`, until the returned function is called. */
  recordMoves(onMove: MoveListener): () => void {
    this.onMove = onMove;
    this.applyAudioMode();
    return () => {
      this.onMove = undefined;
      this.stepFrames(0);
    };
  }

  play(): void {
    const isAtEnd = this.getFrameIndex() === lastFrame(this.state.timeline);
    if (isAtEnd && !this.narrator.current && !this.getNextNote()) this.jumpTo(0);
    this.setState({ isPlaying: true, failedNote: undefined });
    if (this.narrator.current) this.narrator.setPlaying(true);
    else this.resumeVideo();
  }

  pause(): void {
    if (!this.state.isPlaying) return;
    if (this.narrator.current) this.narrator.setPlaying(false);
    this.setState({ isPlaying: false });
    this.showFrame(this.getFrameIndex());
  }

  setSpeed(speed: Speed): void {
    this.setState({ speed });
    if (this.state.isPlaying && !this.narrator.current) this.setRate(speed);
  }

  seek(positionMs: number): void {
    this.stepFrames(this.getFrameIndex(positionMs) - this.getFrameIndex());
  }

  /** One of the many seeks of a drag. */
  scrubTo(positionMs: number): void {
    this.seek(positionMs);
    this.driver?.startScrubbing();
  }

  /** The user's own move, which pauses. A negative `frameCount` re-arms the voice notes ahead of the playhead. */
  stepFrames(frameCount: number): void {
    this.endVoiceNote();
    this.setState({ isPlaying: false, failedNote: undefined });
    this.showFrame(this.getFrameIndex() + frameCount);
    if (frameCount < 0) this.narrator.armAll();
    this.narrator.pass((note) => this.isBehindPlayhead(note));
  }

  /** Seeks, and re-arms every voice note from `positionMs` on whatever the direction. */
  jumpTo(positionMs: number): void {
    this.narrator.armAll();
    this.seek(positionMs);
  }

  playVoiceNote(noteId: string): void {
    const note = this.narrator.find(noteId);
    if (!note) return;
    this.jumpTo(note.tMs);
    if (!this.onMove) this.startVoiceNote(note);
  }

  tick(): void {
    if (!this.driver || !this.state.isPlaying) return;
    const reportedMs = this.driver.getPositionMs();
    const hasEnded = reportedMs >= this.state.timeline.durationMs - DURATION_TOLERANCE_MS;
    const positionMs = hasEnded ? this.getEndPositionMs() : reportedMs;
    if (this.narrator.current) this.followTrack(this.narrator.current, positionMs);
    else if (!this.stopAtNoteOrEnd(positionMs)) this.setState({ positionMs });
    if (!hasEnded && this.driver.isInterrupted()) this.pause();
  }

  /** Starts the voice note that is due at `positionMs`, or pauses on the last frame. Returns whether it did either. */
  private stopAtNoteOrEnd(positionMs: number): boolean {
    const frameIndex = this.getFrameIndex(positionMs);
    const note = this.getNextNote();
    if (note) this.narrator.load(note);
    if (note && this.getFrameIndex(note.tMs) <= frameIndex) {
      this.startVoiceNote(note);
      return true;
    }
    if (frameIndex < lastFrame(this.state.timeline)) return false;
    this.seek(positionMs);
    return true;
  }

  private resumeVideo(): void {
    if (!this.stopAtNoteOrEnd(this.state.positionMs)) this.setRate(this.state.speed);
  }

  private getNextNote(): VoiceNote | undefined {
    return this.onMove ? undefined : this.narrator.next();
  }

  private startVoiceNote(note: VoiceNote): void {
    this.showFrame(this.getFrameIndex(note.tMs));
    this.setState({ isPlaying: true, activeNote: note, audioPositionMs: 0 });
    this.applyAudioMode();
    this.narrator.begin(note);
  }

  /** The audio is the master clock, so a slow start or a stall never desynchronises the video from it. */
  private followTrack(note: VoiceNote, videoPositionMs: number): void {
    const audioPositionMs = this.narrator.spokenMs();
    if (audioPositionMs === 0) return;
    const cue = this.getCue(note, audioPositionMs);
    const expectedMs = playheadAt(cue, audioPositionMs);
    this.setState({ audioPositionMs, positionMs: cue.rate > 0 ? videoPositionMs : this.state.positionMs });
    if (!this.needsSeek(cue, expectedMs - videoPositionMs)) return;
    this.movePlayhead(expectedMs, cue.rate);
    this.appliedCue = { ...cue, appliedAtMs: audioPositionMs };
  }

  /** The cue in force, or a pause on the last frame where the track runs past the clip's end. */
  private getCue(note: VoiceNote, audioPositionMs: number): Cue {
    const endMs = this.getEndPositionMs();
    const cue = cueAt(note, audioPositionMs);
    return playheadAt(cue, audioPositionMs) < endMs ? cue : { ...cue, tMs: endMs, rate: 0 };
  }

  private needsSeek(cue: Cue, videoLagMs: number): boolean {
    const applied = this.appliedCue;
    if (cue.tMs !== applied?.tMs || cue.rate !== applied.rate) return true;
    if (cue.rate === 0) return false;
    if (videoLagMs < -MAX_DRIFT_MS) return true;
    return videoLagMs > MAX_DRIFT_MS && this.state.audioPositionMs - applied.appliedAtMs >= MIN_CATCH_UP_INTERVAL_MS;
  }

  private handleAudioStop(reason: VoiceStop, note: VoiceNote): void {
    if (reason !== "ended") this.pause();
    if (reason === "interrupted") return;
    this.endVoiceNote();
    if (reason === "failed") this.setState({ failedNote: note });
    else if (this.state.isPlaying) this.resumeVideo();
  }

  private endVoiceNote(): void {
    if (this.narrator.current) this.narrator.release();
    this.setState({ activeNote: undefined });
    this.applyAudioMode();
  }

  private applyAudioMode(): void {
    if (this.onMove) this.driver?.setAudioMode("recording");
    else this.driver?.setAudioMode(this.state.activeNote ? "muted" : "audible");
  }

  private getFrameIndex(positionMs: number = this.state.positionMs): number {
    return frameAt(this.state.timeline, positionMs);
  }

  private getEndPositionMs(): number {
    return middleOf(this.state.timeline, lastFrame(this.state.timeline));
  }

  private isBehindPlayhead(note: VoiceNote): boolean {
    return this.getFrameIndex(note.tMs) < this.getFrameIndex();
  }

  private showFrame(frameIndex: number): void {
    this.appliedCue = undefined;
    this.movePlayhead(middleOf(this.state.timeline, frameIndex), 0);
  }

  private movePlayhead(positionMs: number, rate: Cue["rate"]): void {
    this.setState({ positionMs });
    this.setRate(rate);
    this.driver?.seek(positionMs);
  }

  private setRate(rate: Cue["rate"]): void {
    this.driver?.setRate(rate);
    this.onMove?.({ tMs: Math.round(this.state.positionMs), rate });
  }

  private setState(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }
}
