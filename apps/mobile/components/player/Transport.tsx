import { type ReactElement, useCallback, useMemo } from "react";
import { View } from "react-native";
import { unique } from "../../lib/lists";
import type { Playback, PlaybackState, Speed } from "../../lib/playback/playback";
import { formatMoment, frameAt } from "../../lib/playback/timeline";
import { IconButton } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { Icon } from "../ui/Icon";
import { Press } from "../ui/Press";
import { Text } from "../ui/Text";
import { Slider } from "./Slider";
import { usePlaybackState } from "./usePlayback";

const SPEEDS: Record<Speed, { label: string; next: Speed }> = {
  1: { label: "1×", next: 0.5 },
  0.5: { label: "½×", next: 0.25 },
  0.25: { label: "¼×", next: 1 },
};
const NO_MARKERS: readonly number[] = [];
/** A touch within this fraction of the track's width from a marker snaps to it. */
const MARKER_SNAP_DISTANCE = 0.025;
/** The thumb's position is rounded to this many steps, so that most ticks don't re-render the scrubber. */
const PROGRESS_STEP_COUNT = 300;

function selectProgress({ positionMs, timeline }: PlaybackState): number {
  const progress = Math.min(1, positionMs / timeline.durationMs);
  return Math.round(progress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
}

interface TransportProps {
  playback: Playback;
  markersMs?: readonly number[];
}

function Scrubber({ playback, markersMs = NO_MARKERS }: TransportProps): ReactElement {
  const progress = usePlaybackState(playback, selectProgress);
  const timestamp = usePlaybackState(playback, (state) => formatMoment(state.positionMs));
  const durationMs = usePlaybackState(playback, (state) => state.timeline.durationMs);
  const handleChange = useCallback(
    (fraction: number, isFirstTouch: boolean) => {
      if (!isFirstTouch) return playback.scrubTo(fraction * durationMs);
      const getDistance = (markerMs: number): number => Math.abs(markerMs / durationMs - fraction);
      const [nearestMs] = [...markersMs].sort((a, b) => getDistance(a) - getDistance(b));
      if (nearestMs !== undefined && getDistance(nearestMs) < MARKER_SNAP_DISTANCE) playback.jumpTo(nearestMs);
      else playback.seek(fraction * durationMs);
    },
    [playback, markersMs, durationMs],
  );
  const markers = useMemo(
    () =>
      unique(markersMs).map((ms) => (
        <View
          key={ms}
          testID="marker"
          className="absolute -ml-0.5 h-7 w-1 rounded-full bg-ink"
          style={{ left: `${Math.min(100, (ms * 100) / durationMs)}%` }}
        />
      )),
    [markersMs, durationMs],
  );
  return (
    <Slider
      label="Position"
      value={progress}
      valueText={`${timestamp} of ${formatMoment(durationMs)}`}
      onChange={handleChange}
      onStep={(direction) => playback.stepFrames(direction)}
    >
      {markers}
    </Slider>
  );
}

function Readout({ playback }: TransportProps): ReactElement {
  const moment = usePlaybackState(playback, (state) => formatMoment(state.positionMs));
  const frame = usePlaybackState(playback, (state) => frameAt(state.timeline, state.positionMs));
  return (
    <View className="flex-1">
      <Text variant="row" className="tabular-nums" maxFontSizeMultiplier={1.2}>
        {moment}
      </Text>
      <Text variant="small" tone="secondary" className="tabular-nums" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        Frame {frame + 1}
      </Text>
    </View>
  );
}

function PlayButtons({ playback }: TransportProps): ReactElement {
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  return (
    <>
      <IconButton label="Previous frame" icon="play-skip-back" onPress={() => playback.stepFrames(-1)} />
      <Press
        aria-label={isPlaying ? "Pause" : "Play"}
        className="size-14 items-center justify-center rounded-full bg-accent"
        onPress={() => (isPlaying ? playback.pause() : playback.play())}
      >
        <Icon name={isPlaying ? "pause" : "play"} tone="on-accent" size={26} />
      </Press>
      <IconButton label="Next frame" icon="play-skip-forward" onPress={() => playback.stepFrames(1)} />
    </>
  );
}

function SpeedChip({ playback }: TransportProps): ReactElement {
  const { label, next } = SPEEDS[usePlaybackState(playback, (state) => state.speed)];
  return <Chip label={label} aria-label={`Speed ${label}`} onPress={() => playback.setSpeed(next)} />;
}

/** The scrubber, frame steps, play and speed. `inline` puts them in one row, for the full-screen layout. */
export function Transport({ playback, markersMs, inline }: TransportProps & { inline?: boolean }): ReactElement {
  if (inline) {
    return (
      <View className="flex-row items-center gap-2">
        <PlayButtons playback={playback} />
        <View className="flex-1">
          <Scrubber playback={playback} markersMs={markersMs} />
        </View>
        <View className="w-18 flex-row">
          <Readout playback={playback} />
        </View>
        <SpeedChip playback={playback} />
      </View>
    );
  }
  return (
    <View>
      <Scrubber playback={playback} markersMs={markersMs} />
      <View className="flex-row items-center gap-2">
        <Readout playback={playback} />
        <PlayButtons playback={playback} />
        <View className="flex-1 items-end">
          <SpeedChip playback={playback} />
        </View>
      </View>
    </View>
  );
}
