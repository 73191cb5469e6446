import type { Drawing, NewDrawing, Point } from "@rollaway/contracts";
import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedProps, useSharedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";
import { isShownAt, outlineOf, type Size, strokeWidthOn, thinned, toPicture } from "../../lib/playback/drawings";
import type { Playback } from "../../lib/playback/playback";
import { usePlaybackState } from "../player/usePlayback";

export type Pen = Pick<Drawing, "shape" | "colour">;

/** The same in both themes, since they lie on video. */
export const INK_COLOURS: Record<Pen["colour"], string> = { yellow: "#FFE600", red: "#FF3B4E", blue: "#22B8FF" };
export const SHAPE_LABELS: Record<Pen["shape"], string> = {
  line: "Line",
  arrow: "Arrow",
  circle: "Circle",
  free: "Freehand",
};
export const STROKE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** A shorter movement is a tap, and draws nothing. */
const MIN_STROKE = 6;

const LivePath = Animated.createAnimatedComponent(Path);

interface DrawingsProps {
  playback: Playback;
  drawings: readonly Drawing[];
  size: Size;
}

/** The drawings that belong at the playhead, each with a dark edge that keeps it clear against sky and concrete. */
export function Drawings({ playback, drawings, size }: DrawingsProps): ReactElement {
  const shownIds = usePlaybackState(playback, ({ timeline, positionMs }) =>
    drawings.flatMap((drawing) => (isShownAt(drawing, timeline, positionMs) ? drawing.id : [])).join(),
  );
  const width = strokeWidthOn(size);
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg {...size}>
        {drawings
          .filter((drawing) => shownIds.includes(drawing.id))
          .map((drawing) => {
            const line = { ...STROKE, d: outlineOf(drawing, size) };
            return (
              <Fragment key={drawing.id}>
                <Path {...line} stroke="black" strokeOpacity={0.45} strokeWidth={width * 1.8} />
                <Path
                  {...line}
                  testID={`drawn-${drawing.shape}`}
                  stroke={INK_COLOURS[drawing.colour]}
                  strokeWidth={width}
                />
              </Fragment>
            );
          })}
      </Svg>
    </View>
  );
}

interface SketchpadProps {
  playback: Playback;
  pen: Pen;
  size: Size;
  onDraw(drawing: NewDrawing): void;
}

/** A touch pauses the clip, and the stroke is pinned to that frame. */
export function Sketchpad({ playback, pen, size, onDraw }: SketchpadProps): ReactElement {
  const { shape } = pen;
  const stroke = useSharedValue<Point[]>([]);
  const outline = useAnimatedProps(() => ({ d: outlineOf({ shape, points: stroke.get() }, size) }));
  const pause = (): void => playback.pause();
  const keep = (points: Point[]): void =>
    onDraw({ ...pen, tMs: Math.round(playback.state.positionMs), points: thinned(points) });
  const draw = Gesture.Pan()
    .maxPointers(1)
    .minDistance(MIN_STROKE)
    .onBegin((touch) => {
      stroke.set([toPicture(touch, size)]);
      scheduleOnRN(pause);
    })
    .onUpdate((touch) =>
      stroke.set([...stroke.get().slice(0, shape === "free" ? undefined : 1), toPicture(touch, size)]),
    )
    .onFinalize((_touch, isComplete) => {
      if (isComplete && stroke.get().length > 1) scheduleOnRN(keep, stroke.get());
      stroke.set([]);
    });
  return (
    <GestureDetector gesture={draw}>
      <View aria-hidden collapsable={false} testID="sketchpad" className="absolute inset-0 web:cursor-crosshair">
        <Svg {...size}>
          <LivePath
            {...STROKE}
            animatedProps={outline}
            stroke={INK_COLOURS[pen.colour]}
            strokeWidth={strokeWidthOn(size)}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
