import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { align, mapPair, type Pair, pairDecks } from "../../lib/playback/comparison";
import { fitPicture, type Size } from "../../lib/playback/drawings";
import { clamp } from "../../lib/playback/timeline";
import type { TopBarProps } from "../navigation/TopBar";
import { Picture } from "../player/Picture";
import { PlayerScreen } from "../player/PlayerScreen";
import { Slider } from "../player/Slider";
import { StageLabel } from "../player/StageLabel";
import { Transport } from "../player/Transport";
import type { Footage } from "../player/useFootage";
import { usePlayback } from "../player/usePlayback";
import { type Reel, useReel } from "../player/useReel";
import { Chip, ChipChoice, optionsFrom } from "../ui/Chip";
import { Text } from "../ui/Text";

export const SIDE_LABELS = ["Then", "Now"] as const;

const LAYOUTS = optionsFrom({ apart: "Side by side", overlaid: "Overlay" });
const OPACITY_STEP = 0.1;

export interface TwinView {
  layout: (typeof LAYOUTS)[number]["value"];
  /** Of the later clip, where it lies over the earlier. */
  opacity: number;
  mirrorsThen: boolean;
}

function TwinStage({ reels, view }: { reels: Pair<Reel>; view: TwinView }): ReactElement {
  const [{ width, height }, setBox] = useState<Size>({ width: 0, height: 0 });
  const widthIn = (half: Size): number => Math.min(...reels.map((reel) => fitPicture(reel.footage.source, half).width));
  const isRoomierInARow = widthIn({ width: width / 2, height }) > widthIn({ width, height: height / 2 });
  const isOverlaid = view.layout === "overlaid";
  return (
    <View
      className={`flex-1 gap-0.5 ${isRoomierInARow ? "flex-row" : ""}`}
      onLayout={(event) => setBox(event.nativeEvent.layout)}
    >
      {mapPair(reels, (reel, side) => (
        <View
          key={side}
          testID={SIDE_LABELS[side]}
          className={isOverlaid ? "absolute inset-0" : "flex-1"}
          style={{ opacity: isOverlaid && side === 1 ? view.opacity : 1 }}
        >
          <Picture reel={reel} mirrored={view.mirrorsThen && side === 0}>
            {() => !isOverlaid && <StageLabel label={SIDE_LABELS[side]} />}
          </Picture>
        </View>
      ))}
    </View>
  );
}

interface TwinPlayerProps extends TopBarProps {
  footage: Pair<Footage>;
  syncPointsMs: Pair<number>;
  view: TwinView;
  /** Keep it the same between draws. */
  onViewChange(changes: Partial<TwinView>): void;
  children: ReactNode;
}

/** Two clips under one scrubber, lined up on their sync points. */
export function TwinPlayer({
  footage,
  syncPointsMs,
  view,
  onViewChange,
  children,
  ...bar
}: TwinPlayerProps): ReactElement {
  const [then, now] = [useReel(footage[0]), useReel(footage[1])];
  const [{ source: thenSource }, { source: nowSource }] = footage;
  const [thenMs, nowMs] = syncPointsMs;
  const { timeline, startsMs, syncMs } = useMemo(
    () => align([thenSource, nowSource], [thenMs, nowMs]),
    [thenSource, nowSource, thenMs, nowMs],
  );
  const deck = useMemo(
    () => then.deck && now.deck && pairDecks([then.deck, now.deck], startsMs),
    [then.deck, now.deck, startsMs],
  );
  const playback = usePlayback(deck, timeline);
  const markersMs = useMemo(() => (syncMs > 0 ? [syncMs] : []), [syncMs]);
  const fade = useCallback((opacity: number) => onViewChange({ opacity: clamp(opacity, 0, 1) }), [onViewChange]);
  return (
    <PlayerScreen {...bar} stage={<TwinStage reels={[then, now]} view={view} />}>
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
          chosen={view.mirrorsThen}
          onPress={() => onViewChange({ mirrorsThen: !view.mirrorsThen })}
        />
      </View>
      {view.layout === "overlaid" && (
        <View className="flex-row items-center gap-1">
          <Text variant="strong">{SIDE_LABELS[0]}</Text>
          <View className="flex-1">
            <Slider
              label="Opacity"
              value={view.opacity}
              valueText={`${Math.round(view.opacity * 100)}% now`}
              onChange={fade}
              onStep={(direction) => fade(view.opacity + direction * OPACITY_STEP)}
            />
          </View>
          <Text variant="strong">{SIDE_LABELS[1]}</Text>
        </View>
      )}
      {children}
    </PlayerScreen>
  );
}
