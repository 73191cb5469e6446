import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { moved } from "../../lib/lists";
import { Icon } from "./Icon";
import type { MenuItem } from "./Menu";

interface Drag {
  from: number;
  to: number;
  offset: number;
  rowHeight: number;
}

interface ReorderableProps<Item> {
  items: readonly Item[];
  onReorder(ids: string[]): void;
  renderItem(item: Item, handle: ReactNode, index: number): ReactNode;
}

/** The same moves as dragging, for a menu, a keyboard or a screen reader. */
export function moveItems(index: number, count: number, move: (to: number) => void): (MenuItem | false)[] {
  return [
    index > 0 && { title: "Move up", icon: "arrow-up", onPress: () => move(index - 1) },
    index < count - 1 && { title: "Move down", icon: "arrow-down", onPress: () => move(index + 1) },
  ];
}

interface DraggableProps {
  index: number;
  count: number;
  drag: SharedValue<Drag | null>;
  onDrop(from: number, to: number): void;
  children(handle: ReactNode): ReactNode;
}

function Draggable({ index, count, drag, onDrop, children }: DraggableProps): ReactElement {
  const height = useSharedValue(1);
  const pan = Gesture.Pan()
    .minDistance(2)
    .onUpdate(({ translationY }) => {
      const rowHeight = height.get();
      const offset = Math.max(-index * rowHeight, Math.min((count - 1 - index) * rowHeight, translationY));
      drag.set({ from: index, to: index + Math.round(offset / rowHeight), offset, rowHeight });
    })
    .onFinalize((_event, completed) => {
      const to = drag.get()?.to ?? index;
      if (completed && to !== index) scheduleOnRN(onDrop, index, to);
      else drag.set(null);
    });

  const position = useAnimatedStyle(() => {
    const { from = -1, to = -1, offset = 0, rowHeight = 0 } = drag.get() ?? {};
    const makesWay = Math.min(from, to) <= index && index <= Math.max(from, to);
    const shift = makesWay ? Math.sign(from - to) * rowHeight : 0;
    return {
      zIndex: from === index ? 1 : 0,
      transform: [{ translateY: from === index ? offset : shift }, { scale: from === index ? 1.02 : 1 }],
    };
  });

  return (
    <Animated.View style={position} onLayout={(event) => height.set(event.nativeEvent.layout.height)}>
      {children(
        <GestureDetector gesture={pan}>
          <View
            aria-hidden
            collapsable={false}
            testID="drag-handle"
            className="size-11 web:cursor-grab items-center justify-center"
          >
            <Icon name="reorder-two" tone="muted" size={24} />
          </View>
        </GestureDetector>,
      )}
    </Animated.View>
  );
}

/** Rows of equal height that are put in order by dragging their handles. */
export function Reorderable<Item extends { id: string }>({
  items,
  onReorder,
  renderItem,
}: ReorderableProps<Item>): ReactElement {
  const drag = useSharedValue<Drag | null>(null);
  const ids = items.map((item) => item.id);
  const order = ids.join();
  // biome-ignore lint/correctness/useExhaustiveDependencies: a dropped row stays put until the new order is drawn
  useLayoutEffect(() => drag.set(null), [drag, order]);
  return (
    <View>
      {items.map((item, index) => (
        <Draggable
          key={item.id}
          index={index}
          count={items.length}
          drag={drag}
          onDrop={(from, to) => onReorder(moved(ids, from, to))}
        >
          {(handle) => renderItem(item, handle, index)}
        </Draggable>
      ))}
    </View>
  );
}
