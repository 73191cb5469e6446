import type { Message } from "@rollaway/contracts";
import { useMemo, useRef, useState } from "react";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectLocalMessages } from "../../store/chat/messages";
import { findContiguousStart, isQueued, mergeMessages } from "../../store/chat/threads";
import { readOrRecall } from "../../store/replies";

export interface MessageHistory {
  /** Oldest first, with none missing between them. */
  messages: Message[];
  hasOlder: boolean;
  loadOlder(): void;
  error?: unknown;
}

interface LoadedPages {
  messages: Message[];
  firstPosition: number;
}

/** The thread's messages on the device, plus the older pages loaded since it was opened. */
export function useMessageHistory(threadId = ""): MessageHistory {
  const dispatch = useAppDispatch();
  const localMessages = useAppSelector((state) => selectLocalMessages(state, threadId));
  const [pages, setPages] = useState<LoadedPages>();
  const [error, setError] = useState<unknown>();
  const isLoading = useRef(false);
  const firstPosition = pages?.firstPosition ?? findContiguousStart(localMessages);

  // A pull can cache a single old message, such as a removed one. It stays hidden until the pages reach it.
  const messages = useMemo(
    () =>
      mergeMessages([...(pages?.messages ?? []), ...localMessages]).filter(({ position }) => position >= firstPosition),
    [pages, localMessages, firstPosition],
  );

  async function loadOlder(): Promise<void> {
    if (isLoading.current || firstPosition === 1) return;
    isLoading.current = true;
    setError(undefined);
    try {
      const { items, nextCursor } = await dispatch(
        readOrRecall("listMessages", { params: { id: threadId }, query: { before: firstPosition } }),
      );
      const oldest = items.at(-1);
      // Keeping all of `messages` prevents a gap if a sync reset shortens the cache while the thread is open.
      const storedMessages = messages.filter((message) => !isQueued(message));
      setPages({ messages: [...items, ...storedMessages], firstPosition: nextCursor && oldest ? oldest.position : 1 });
    } catch (cause) {
      setError(cause);
    }
    isLoading.current = false;
  }

  return { messages, hasOlder: firstPosition > 1, loadOlder, error };
}
