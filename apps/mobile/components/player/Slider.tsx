import { type KeyboardEvent, type ReactElement, type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "../../lib/playback/timeline";

/** Half the thumb, which the track stops short of at each end. */
const INSET = 10;
const STEP_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const STEPS: Record<string, 1 | -1> = { increment: 1, ArrowRight: 1, decrement: -1, ArrowLeft: -1 };

interface SliderProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  valueText: string;
  /** Keep it the same between draws, since the gesture is rebuilt with it. */
  onChange(value: number, isFirstTouch: boolean): void;
  /** From a keyboard or a screen reader. */
  onStep(direction: 1 | -1): void;
  /** Marks along the track. */
  children?: ReactNode;
}

export function Slider({ label, value, valueText, onChange, onStep, children }: SliderProps): ReactElement {
  const [width, setWidth] = useState(0);
  const drag = useMemo(() => {
    const valueAt = (x: number): number => clamp((x - INSET) / (width - 2 * INSET), 0, 1);
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(3)
      .onBegin(({ x }) => onChange(valueAt(x), true))
      .onUpdate(({ x }) => onChange(valueAt(x), false));
  }, [onChange, width]);
  const step = (name: string): void => {
    const direction = STEPS[name];
    if (direction) onStep(direction);
  };
  const browserProps = { onKeyDown: (event: KeyboardEvent) => step(event.key) };
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        collapsable={false}
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(value * 100)}
        aria-valuetext={valueText}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={(event) => step(event.nativeEvent.actionName)}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        className="h-11 web:cursor-pointer justify-center px-2.5"
        {...browserProps}
      >
        <View className="pointer-events-none h-1.5 justify-center rounded-full bg-track">
          <View className="h-full rounded-full bg-accent" style={{ width: `${value * 100}%` }} />
          {children}
          <View className="absolute -ml-2.5 size-5 rounded-full bg-accent" style={{ left: `${value * 100}%` }} />
        </View>
      </View>
    </GestureDetector>
  );
}
