/** Enough for speech: 30 s is 240 KB. */
export const VOICE_BITS_PER_SECOND = 64_000;

/** `interrupted` means that the system paused it, as for a phone call, and that it can go on. */
export type VoiceStop = "ended" | "failed" | "interrupted";

export interface VoicePlayer {
  positionMs(): number;
  play(): void;
  pause(): void;
  release(): void;
}

export interface VoiceRecording {
  /** Lets go of the microphone, and resolves to the address of a temporary file. */
  stop(): Promise<string>;
}

export interface Voice {
  /** Resolves once the microphone is live, or to null if the user refuses it. */
  record(): Promise<VoiceRecording | null>;
  /** Starts loading at once. */
  open(uri: string, onStop: (reason: VoiceStop) => void): VoicePlayer;
}

export interface VoiceServices {
  voice: Voice;
}
