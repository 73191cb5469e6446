import type { Video } from "@rollaway/contracts";
import { useState } from "react";
import { type ClipSource, useClipSource } from "../../hooks/useClipSource";
import { useClip } from "../../hooks/useClips";
import type { Remote } from "../../hooks/useRemote";

/** A clip, and all that is needed to play it. */
export interface Footage {
  video: Video;
  source: ClipSource;
  /** For the component that plays it, which starts afresh when this changes. */
  key: string;
  reload(): void;
  /** Moves on to the server's copy, if it was the device's that failed. */
  onUnplayable(): void;
}

export function useFootage(videoId: string): Remote<Footage> {
  const clip = useClip(videoId);
  const { data: source, error, retry, skipLocal } = useClipSource(videoId, clip);
  const [loads, setLoads] = useState(0);
  if (!clip.data) return { error: clip.error, retry: clip.retry };
  if (!source) return { error, retry };
  const reload = (): void => {
    retry();
    setLoads(loads + 1);
  };
  return { data: { video: clip.data, source, key: `${source.uri} ${loads}`, reload, onUnplayable: skipLocal }, retry };
}
