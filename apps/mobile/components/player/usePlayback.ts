import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useServices } from "../../hooks/useServices";
import { Playback, type PlaybackState, type VideoDriver } from "../../lib/playback/playback";
import type { Timeline } from "../../lib/playback/timeline";

/** A timer rather than animation frames, so that slow painting never delays a voice note. */
const TICK_INTERVAL_MS = 16;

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

export function usePlayback(driver: VideoDriver | undefined, timeline: Timeline): Playback {
  const { voice } = useServices();
  const [playback] = useState(() => new Playback(timeline, voice));
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);

  useEffect(() => driver && playback.attachDriver(driver, timeline), [playback, driver, timeline]);
  useEffect(() => () => playback.release(), [playback]);
  useWhenHidden(() => playback.pause());
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => playback.tick(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [playback, isPlaying]);

  return playback;
}
