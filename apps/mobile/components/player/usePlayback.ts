import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useServices } from "../../hooks/useServices";
import { type Deck, Playback, type PlaybackState } from "../../lib/playback/playback";
import type { Timeline } from "../../lib/playback/timeline";

/** Redraws only when the chosen value changes, since the state changes with every frame. */
export function usePlaybackState<Value>(playback: Playback, choose: (state: PlaybackState) => Value): Value {
  return useSyncExternalStore(playback.subscribe, () => choose(playback.state));
}

/** Calls back when another screen covers this one, or the app goes out of sight. */
export function useWhenHidden(onHidden: () => void): void {
  const isFocused = useIsFocused();
  const hide = useEffectEvent(onHidden);
  useEffect(() => {
    if (!isFocused) hide();
    const changes = AppState.addEventListener("change", (state) => state !== "active" && hide());
    return () => changes.remove();
  }, [isFocused]);
}

export function usePlayback(deck: Deck | undefined, timeline: Timeline): Playback {
  const { voice } = useServices();
  const [playback] = useState(() => new Playback(timeline, voice));
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);

  useEffect(() => deck && playback.attach(deck, timeline), [playback, deck, timeline]);
  useEffect(() => () => playback.release(), [playback]);
  useWhenHidden(() => playback.pause());
  useEffect(() => {
    if (!isPlaying) return;
    let request = requestAnimationFrame(function tick() {
      request = requestAnimationFrame(tick);
      playback.tick();
    });
    return () => cancelAnimationFrame(request);
  }, [playback, isPlaying]);

  return playback;
}
