import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from "expo-video";
import { useEffect, useEffectEvent, useState } from "react";
import type { Deck } from "../../lib/playback/playback";
import type { Footage } from "./useFootage";
import { videoDeck } from "./videoDeck";

/** One clip in a player. */
export interface Reel {
  footage: Footage;
  player: VideoPlayer;
  /** There once the clip can be sought in. */
  deck?: Deck;
  hasFailed?: true;
  fail(): void;
}

export function useReel(footage: Footage): Reel {
  const player = useVideoPlayer(footage.source.uri);
  const [outcome, setOutcome] = useState<Pick<Reel, "deck" | "hasFailed">>({});
  const fail = (): void => {
    setOutcome({ hasFailed: true });
    footage.onUnplayable();
  };
  const show = useEffectEvent((status: VideoPlayerStatus) => {
    if (status === "error") fail();
    if (status === "readyToPlay")
      setOutcome((known) => (known.deck || known.hasFailed ? known : { deck: videoDeck(player) }));
  });
  useEffect(() => {
    show(player.status);
    const changes = player.addListener("statusChange", ({ status }) => show(status));
    return () => changes.remove();
  }, [player]);
  return { footage, player, fail, ...outcome };
}
