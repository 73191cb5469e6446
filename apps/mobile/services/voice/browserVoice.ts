import type { CoreServices } from "..";
import { VOICE_BITS_PER_SECOND, type Voice, type VoiceServices } from "./voiceServices";

function isRefusal(error: unknown): boolean {
  return error instanceof DOMException && error.name === "NotAllowedError";
}

const record: Voice["record"] = async () => {
  const stream = await navigator.mediaDevices
    .getUserMedia({ audio: true })
    .catch((error: unknown) => (isRefusal(error) ? null : Promise.reject(error)));
  if (!stream) return null;
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: VOICE_BITS_PER_SECOND });
  const recorded = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data);
  });
  recorder.start();
  return {
    async stop() {
      recorder.stop();
      for (const track of stream.getTracks()) track.stop();
      return URL.createObjectURL(await recorded);
    },
  };
};

// expo-audio's browser player drops the promise that says when a browser won't play without a tap.
const open: Voice["open"] = (uri, onStop) => {
  const audio = new Audio(uri);
  audio.onended = () => onStop("ended");
  audio.onerror = () => onStop("failed");
  return {
    positionMs: () => audio.currentTime * 1000,
    play: () => audio.play().catch((error: unknown) => isRefusal(error) && onStop("interrupted")),
    pause: () => audio.pause(),
    release() {
      audio.removeAttribute("src");
      audio.load();
    },
  };
};

/** expo-video drops the promise of `play()` too, which rejects whenever a pause follows before the picture moves. */
function ignoreOvertakenPlay(event: PromiseRejectionEvent): void {
  const { reason } = event;
  if (!(reason instanceof DOMException && reason.name === "AbortError")) return;
  event.preventDefault();
  event.stopImmediatePropagation();
}

export function createBrowserVoice(_core: CoreServices): VoiceServices {
  addEventListener("unhandledrejection", ignoreOvertakenPlay);
  return { voice: { record, open } };
}
