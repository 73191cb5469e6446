import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { RangeEdge } from "../../lib/unsavedClip";
import type { TimeRange } from "../../services/media/mediaServices";
import { Icon } from "../ui/Icon";

const HANDLE_WIDTH = 44;

const HANDLE_STYLES = {
  startMs: { icon: "chevron-back", corners: "rounded-l-tile" },
  endMs: { icon: "chevron-forward", corners: "rounded-r-tile" },
} as const;

interface RangeSliderProps {
  range: TimeRange;
  durationMs: number;
  onMove(edge: RangeEdge, positionMs: number): void;
}

interface HandleProps extends Pick<RangeSliderProps, "range" | "onMove"> {
  edge: RangeEdge;
  msPerPoint: number;
}

function Handle({ edge, range, msPerPoint, onMove }: HandleProps): ReactElement {
  const { icon, corners } = HANDLE_STYLES[edge];
  const origin = useRef({ x: 0, positionMs: 0 });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(3)
    .onBegin(({ absoluteX }) => {
      origin.current = { x: absoluteX, positionMs: range[edge] };
    })
    .onUpdate(({ absoluteX }) => onMove(edge, origin.current.positionMs + (absoluteX - origin.current.x) * msPerPoint));
  return (
    <GestureDetector gesture={pan}>
      <View
        testID={`handle-${edge}`}
        collapsable={false}
        className={`web:cursor-ew-resize web:select-none items-center justify-center bg-accent ${corners}`}
        style={{ width: HANDLE_WIDTH }}
      >
        <Icon name={icon} tone="on-accent" size={22} />
      </View>
    </GestureDetector>
  );
}

/** A clip's timeline with a handle on either side of `range`. It is touch only: the caller supplies accessible controls. */
export function RangeSlider({ range, durationMs, onMove }: RangeSliderProps): ReactElement {
  const [width, setWidth] = useState(0);
  const msPerPoint = durationMs / (width - 2 * HANDLE_WIDTH);
  return (
    <View
      aria-hidden
      className="mt-2 h-14 flex-row rounded-tile bg-track"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={{ flexGrow: range.startMs }} />
      <Handle edge="startMs" range={range} msPerPoint={msPerPoint} onMove={onMove} />
      <View className="border-accent border-y-4 bg-accent-soft" style={{ flexGrow: range.endMs - range.startMs }} />
      <Handle edge="endMs" range={range} msPerPoint={msPerPoint} onMove={onMove} />
      <View style={{ flexGrow: durationMs - range.endMs }} />
    </View>
  );
}
