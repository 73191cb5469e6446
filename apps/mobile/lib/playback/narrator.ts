import type { VoiceNote } from "@rollaway/contracts";
import type { Voice, VoicePlayer, VoiceStop } from "../../services/voice/voiceServices";

/** Knows which voice notes are still to be heard, and keeps the next one loaded so that it starts on time. */
export class Narrator {
  /** The note being spoken, or paused part-way. */
  current: VoiceNote | undefined;
  private notes: VoiceNote[] = [];
  private readonly passed = new Set<string>();
  private loaded: { noteId: string; player: VoicePlayer; hasFailed?: true } | undefined;

  constructor(
    private readonly voice: Pick<Voice, "open">,
    private readonly onStop: (reason: VoiceStop, note: VoiceNote) => void,
  ) {}

  /** A note that turns up behind the playhead waits for a seek back. */
  setNotes(notes: readonly VoiceNote[], isBehind: (note: VoiceNote) => boolean): void {
    const knownIds = new Set(this.notes.map((note) => note.id));
    this.notes = [...notes].sort((a, b) => a.tMs - b.tMs);
    this.pass((note) => !knownIds.has(note.id) && isBehind(note));
  }

  pass(isPassed: (note: VoiceNote) => boolean): void {
    for (const note of this.notes.filter(isPassed)) this.skip(note.id);
  }

  skip(noteId: string): void {
    this.passed.add(noteId);
  }

  armAll(): void {
    this.passed.clear();
  }

  find(noteId: string): VoiceNote | undefined {
    return this.notes.find((note) => note.id === noteId);
  }

  next(): VoiceNote | undefined {
    return this.notes.find((note) => !this.passed.has(note.id));
  }

  load(note: VoiceNote): void {
    if (this.loaded?.noteId === note.id) return;
    this.release();
    if (!note.audioUrl) return;
    const player = this.voice.open(note.audioUrl, (reason) => {
      if (this.loaded?.player !== player) return;
      if (this.current) this.onStop(reason, this.current);
      else this.loaded.hasFailed = true;
    });
    this.loaded = { noteId: note.id, player };
  }

  begin(note: VoiceNote): void {
    if (this.loaded?.hasFailed) this.release();
    this.load(note);
    this.skip(note.id);
    this.current = note;
    if (this.loaded) this.loaded.player.play();
    else this.onStop("failed", note);
  }

  spokenMs(): number {
    return this.loaded?.player.positionMs() ?? 0;
  }

  setPlaying(isPlaying: boolean): void {
    if (isPlaying) this.loaded?.player.play();
    else this.loaded?.player.pause();
  }

  release(): void {
    this.loaded?.player.release();
    this.loaded = undefined;
    this.current = undefined;
  }
}
