import type { VideoView } from "expo-video";

/** A browser without the codec plays the audio track alone, and reports no error. */
export function hasDecodedVideo(view: VideoView): boolean {
  return view.nativeRef.current?.videoWidth !== 0;
}
