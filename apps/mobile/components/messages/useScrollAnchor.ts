import type { Message } from "@rollaway/contracts";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useCallback, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

/** Within this many points of its end, the list counts as scrolled to the end. */
const END_THRESHOLD = 80;

interface ScrollAnchor {
  isAtEnd: boolean;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** Call when the content or the viewport changes size, as when a message arrives or the keyboard opens. */
  handleResize(): void;
  scrollToEnd(): void;
}

/** Keeps a list scrolled to its end until the user scrolls up. */
export function useScrollAnchor(list: RefObject<FlashListRef<Message> | null>): ScrollAnchor {
  const [isAtEnd, setAtEnd] = useState(true);
  const previousOffset = useRef(0);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const distanceToEnd = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset;
    // A resize also increases `distanceToEnd`, so only a decreasing offset counts as scrolling up.
    if (distanceToEnd < END_THRESHOLD) setAtEnd(true);
    else if (offset < previousOffset.current) setAtEnd(false);
    previousOffset.current = offset;
  }

  function handleResize(): void {
    if (isAtEnd) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  const scrollToEnd = useCallback(() => {
    setAtEnd(true);
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [list]);

  return { isAtEnd, handleScroll, handleResize, scrollToEnd };
}
