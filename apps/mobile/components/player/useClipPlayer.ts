import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from "expo-video";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import type { VideoDriver } from "../../lib/playback/playback";
import type { Footage } from "./useFootage";
import { createVideoDriver } from "./videoDriver";

export interface ClipPlayer {
  footage: Footage;
  player: VideoPlayer;
  /** Set from when the player can seek until it fails. */
  driver?: VideoDriver;
  hasFailed: boolean;
  reportFailure(): void;
}

/** The calling component must be keyed by `footage.key`. */
export function useClipPlayer(footage: Footage): ClipPlayer {
  const player = useVideoPlayer(footage.source.uri);
  const driver = useMemo(() => createVideoDriver(player), [player]);
  const [hasLoaded, setLoaded] = useState(false);
  const [hasFailed, setFailed] = useState(false);

  function reportFailure(): void {
    setFailed(true);
    footage.onUnplayable();
  }

  const handleStatus = useEffectEvent((status: VideoPlayerStatus) => {
    if (status === "error") reportFailure();
    if (status === "readyToPlay") setLoaded(true);
  });
  useEffect(() => {
    const subscription = player.addListener("statusChange", ({ status }) => handleStatus(status));
    handleStatus(player.status);
    return () => subscription.remove();
  }, [player]);

  return { footage, player, driver: hasLoaded && !hasFailed ? driver : undefined, hasFailed, reportFailure };
}
