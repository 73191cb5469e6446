import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { align, createPairDriver, mapPair, type Pair } from "../../lib/playback/comparison";
import { fitPicture, type Size } from "../../lib/playback/drawings";
import { clamp } from "../../lib/playback/timeline";
import type { TopBarProps } from "../navigation/TopBar";
import { Picture } from "../player/Picture";
import { PlayerScreen } from "../player/PlayerScreen";
import { Slider } from "../player/Slider";
import { StageLabel } from "../player/StageLabel";
import { Transport } from "../player/Transport";
import { type ClipPlayer, useClipPlayer } from "../player/useClipPlayer";
import type { Footage } from "../player/useFootage";
import { usePlayback } from "../player/usePlayback";
import { Chip, ChipChoice, optionsFrom } from "../ui/Chip";
import { Text } from "../ui/Text";

export const SIDE_LABELS = ["Then", "Now"] as const;

const LAYOUTS = optionsFrom({ split: "Side by side", overlay: "Overlay" });
const OPACITY_STEP = 0.1;

export interface CompareView {
  layout: "split" | "overlay";
  /** Of the second clip in the overlay layout, from 0 to 1. */
  opacity: number;
  isFirstMirrored: boolean;
}

function CompareStage({ clips, view }: { clips: Pair<ClipPlayer>; view: CompareView }): ReactElement {
  const [{ width, height }, setBounds] = useState<Size>({ width: 0, height: 0 });
  const getFittedWidth = (cell: Size): number =>
    Math.min(...clips.map((clip) => fitPicture(clip.footage.source, cell).width));
  const isRow = getFittedWidth({ width: width / 2, height }) > getFittedWidth({ width, height: height / 2 });
  const isOverlay = view.layout === "overlay";
  return (
    <View
      className={`flex-1 gap-0.5 ${isRow ? "flex-row" : ""}`}
      onLayout={(event) => setBounds(event.nativeEvent.layout)}
    >
      {mapPair(clips, (clip, side) => (
        <View
          key={side}
          testID={SIDE_LABELS[side]}
          className={isOverlay ? "absolute inset-0" : "flex-1"}
          style={{ opacity: isOverlay && side === 1 ? view.opacity : 1 }}
        >
          <Picture clip={clip} mirrored={view.isFirstMirrored && side === 0}>
            {() => !isOverlay && <StageLabel label={SIDE_LABELS[side]} />}
          </Picture>
        </View>
      ))}
    </View>
  );
}

interface ViewControlProps {
  view: CompareView;
  /** Must be referentially stable, since the slider's gesture is rebuilt when it changes. */
  onViewChange(changes: Partial<CompareView>): void;
}

function OpacitySlider({ view: { layout, opacity }, onViewChange }: ViewControlProps): ReactElement | null {
  const setOpacity = useCallback((value: number) => onViewChange({ opacity: clamp(value, 0, 1) }), [onViewChange]);
  if (layout !== "overlay") return null;
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="strong">{SIDE_LABELS[0]}</Text>
      <View className="flex-1">
        <Slider
          label="Opacity"
          value={opacity}
          valueText={`${Math.round(opacity * 100)}% now`}
          onChange={setOpacity}
          onStep={(direction) => setOpacity(opacity + direction * OPACITY_STEP)}
        />
      </View>
      <Text variant="strong">{SIDE_LABELS[1]}</Text>
    </View>
  );
}

interface ComparePlayerProps extends TopBarProps, ViewControlProps {
  footage: Pair<Footage>;
  syncPointsMs: Pair<number>;
  children: ReactNode;
}

/** Two clips under one transport, aligned on `syncPointsMs`. */
export function ComparePlayer({
  footage: [firstFootage, secondFootage],
  syncPointsMs: [firstSyncMs, secondSyncMs],
  view,
  onViewChange,
  children,
  ...bar
}: ComparePlayerProps): ReactElement {
  const first = useClipPlayer(firstFootage);
  const second = useClipPlayer(secondFootage);
  const alignment = useMemo(
    () => align([firstFootage.source, secondFootage.source], [firstSyncMs, secondSyncMs]),
    [firstFootage.source, secondFootage.source, firstSyncMs, secondSyncMs],
  );
  const driver = useMemo(
    () => first.driver && second.driver && createPairDriver([first.driver, second.driver], alignment),
    [first.driver, second.driver, alignment],
  );
  const playback = usePlayback(driver, alignment.timeline);
  const markersMs = useMemo(() => (alignment.syncMs > 0 ? [alignment.syncMs] : []), [alignment]);
  const opacitySlider = <OpacitySlider view={view} onViewChange={onViewChange} />;
  return (
    <PlayerScreen
      {...bar}
      stage={<CompareStage clips={[first, second]} view={view} />}
      fullScreen={{
        controls: (
          <View>
            {opacitySlider}
            <Transport inline playback={playback} markersMs={markersMs} />
          </View>
        ),
      }}
    >
      <Transport playback={playback} markersMs={markersMs} />
      <View className="flex-row flex-wrap justify-between gap-2">
        <ChipChoice
          label="Layout"
          options={LAYOUTS}
          value={view.layout}
          onChange={(layout) => onViewChange({ layout })}
        />
        <Chip
          label="Mirror"
          aria-label="Mirror the first clip"
          icon="swap-horizontal"
          chosen={view.isFirstMirrored}
          onPress={() => onViewChange({ isFirstMirrored: !view.isFirstMirrored })}
        />
      </View>
      {opacitySlider}
      {children}
    </PlayerScreen>
  );
}
