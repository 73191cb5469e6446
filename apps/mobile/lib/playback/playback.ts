import type { Cue, VoiceNote } from "@rollaway/contracts";
import type { Voice, VoiceStop } from "../../services/voice/voiceServices";
import { Narrator } from "./narrator";
import { frameAt, lastFrame, middleOf, type Timeline } from "./timeline";
import { cueAt, playheadAt } from "./track";

/** A moving picture: one clip, or two that move as one. */
export interface Deck {
  readClock(): number;
  seek(ms: number): void;
  /** A rate of 0 holds the picture. */
  run(rate: number): void;
  /** `microphone` is silence too, for as long as a voice note is being recorded. */
  setSound(sound: "on" | "off" | "microphone"): void;
}

export type Speed = Exclude<Cue["rate"], 0>;

export interface PlaybackState {
  timeline: Timeline;
  positionMs: number;
  /** True during a voice note too, even while its picture holds. */
  isPlaying: boolean;
  speed: Speed;
  speaking?: VoiceNote;
  spokenMs: number;
  /** The note whose audio just failed to play. */
  unheard?: VoiceNote;
}

/** How far the picture may stray from a voice note's track before it is put back. */
const MAX_DRIFT_MS = 300;

/** The playhead behind every screen that plays a clip. `tick` is called for each screen refresh while it plays. */
export class Playback {
  state: PlaybackState;
  private deck: Deck | undefined;
  private followed: Cue | undefined;
  private onMove: ((move: Omit<Cue, "atMs">) => void) | undefined;
  private readonly narrator: Narrator;
  private readonly listeners = new Set<() => void>();

  constructor(timeline: Timeline, voice: Pick<Voice, "open">) {
    this.state = { timeline, positionMs: middleOf(timeline, 0), isPlaying: false, speed: 1, spokenMs: 0 };
    this.narrator = new Narrator(voice, (reason, note) => this.voiceStopped(reason, note));
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** The deck takes up whatever the viewer asked for while it was loading. */
  attach(deck: Deck, timeline: Timeline): () => void {
    this.deck = deck;
    this.followed = undefined;
    this.update({ timeline });
    this.muteIfTalking();
    this.move(this.state.positionMs, this.state.isPlaying && !this.narrator.current ? this.state.speed : 0);
    return () => {
      this.deck = undefined;
    };
  }

  release(): void {
    this.narrator.release();
  }

  setVoiceNotes(notes: readonly VoiceNote[]): void {
    const { current } = this.narrator;
    if (current && !notes.some((note) => note.id === current.id)) this.step(0);
    this.narrator.setNotes(notes, (note) => this.frameOf(note.tMs) < this.frameOf());
  }

  skipVoiceNote(noteId: string): void {
    this.narrator.skip(noteId);
  }

  /** Reports every move of the picture, which stays silent meanwhile, until the returned function is called. */
  trace(onMove: NonNullable<Playback["onMove"]>): () => void {
    this.onMove = onMove;
    this.muteIfTalking();
    return () => {
      this.onMove = undefined;
      this.step(0);
    };
  }

  play(): void {
    if (!this.narrator.current && this.frameOf() === lastFrame(this.state.timeline) && !this.nextNote()) this.jumpTo(0);
    this.update({ isPlaying: true, unheard: undefined });
    if (this.narrator.current) this.narrator.setPlaying(true);
    else this.carryOn();
  }

  pause(): void {
    if (!this.state.isPlaying) return;
    if (this.narrator.current) this.narrator.setPlaying(false);
    this.update({ isPlaying: false });
    this.holdOn(this.frameOf());
  }

  setSpeed(speed: Speed): void {
    this.update({ speed });
    if (this.state.isPlaying && !this.narrator.current) this.run(speed);
  }

  seek(ms: number): void {
    this.step(this.frameOf(ms) - this.frameOf());
  }

  /** The viewer's own move, which pauses. Going back arms the voice notes ahead again. */
  step(frames: number): void {
    this.endNote();
    this.update({ isPlaying: false, unheard: undefined });
    this.holdOn(this.frameOf() + frames);
    if (frames < 0) this.narrator.armAll();
    this.narrator.pass((note) => this.frameOf(note.tMs) < this.frameOf());
  }

  /** Goes to a moment with every voice note from there on armed, wherever the playhead was. */
  jumpTo(ms: number): void {
    this.narrator.armAll();
    this.seek(ms);
  }

  hear(noteId: string): void {
    const note = this.narrator.find(noteId);
    if (note) this.jumpTo(note.tMs);
    if (note && !this.onMove) this.speak(note);
  }

  tick(): void {
    if (!this.deck || !this.state.isPlaying) return;
    const positionMs = Math.min(this.deck.readClock(), this.state.timeline.durationMs);
    if (this.narrator.current) this.follow(this.narrator.current, positionMs);
    else if (this.reach(positionMs)) this.update({ positionMs });
  }

  /** Starts the note that is due, or stops at the end. Returns whether the clip simply plays on. */
  private reach(positionMs: number): boolean {
    const frame = this.frameOf(positionMs);
    const note = this.nextNote();
    if (note) this.narrator.load(note);
    if (note && this.frameOf(note.tMs) <= frame) this.speak(note);
    else if (frame === lastFrame(this.state.timeline)) this.seek(positionMs);
    else return true;
    return false;
  }

  private carryOn(): void {
    if (this.reach(this.state.positionMs)) this.run(this.state.speed);
  }

  private nextNote(): VoiceNote | undefined {
    return this.onMove ? undefined : this.narrator.next();
  }

  private speak(note: VoiceNote): void {
    this.holdOn(this.frameOf(note.tMs));
    this.update({ isPlaying: true, speaking: note, spokenMs: 0 });
    this.muteIfTalking();
    this.narrator.begin(note);
  }

  /** The audio's own clock leads, so a slow start or a stall never puts picture and voice out of step. */
  private follow(note: VoiceNote, clockMs: number): void {
    const spokenMs = this.narrator.spokenMs();
    if (spokenMs === 0) return;
    const { timeline, positionMs } = this.state;
    const endMs = middleOf(timeline, lastFrame(timeline));
    const recorded = cueAt(note, spokenMs);
    const cue: Cue = playheadAt(recorded, spokenMs) < endMs ? recorded : { ...recorded, tMs: endMs, rate: 0 };
    const wantedMs = playheadAt(cue, spokenMs);
    const isFollowed = cue.tMs === this.followed?.tMs && cue.rate === this.followed.rate;
    this.update({ spokenMs, positionMs: cue.rate > 0 ? clockMs : positionMs });
    if (!isFollowed || (cue.rate > 0 && Math.abs(clockMs - wantedMs) > MAX_DRIFT_MS)) this.move(wantedMs, cue.rate);
    this.followed = cue;
  }

  private voiceStopped(reason: VoiceStop, note: VoiceNote): void {
    if (reason !== "ended") this.pause();
    if (reason === "interrupted") return;
    this.endNote();
    if (reason === "failed") this.update({ unheard: note });
    else if (this.state.isPlaying) this.carryOn();
  }

  private endNote(): void {
    if (this.narrator.current) this.narrator.release();
    this.update({ speaking: undefined });
    this.muteIfTalking();
  }

  private muteIfTalking(): void {
    if (this.onMove) this.deck?.setSound("microphone");
    else this.deck?.setSound(this.state.speaking ? "off" : "on");
  }

  private frameOf(ms: number = this.state.positionMs): number {
    return frameAt(this.state.timeline, ms);
  }

  private holdOn(frame: number): void {
    this.followed = undefined;
    this.move(middleOf(this.state.timeline, frame), 0);
  }

  private move(positionMs: number, rate: Cue["rate"]): void {
    this.update({ positionMs });
    this.run(rate);
    this.deck?.seek(positionMs);
  }

  private run(rate: Cue["rate"]): void {
    this.deck?.run(rate);
    this.onMove?.({ tMs: Math.round(this.state.positionMs), rate });
  }

  private update(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }
}
