import { useIsFocused } from "@react-navigation/native";
import type { Message, Thread } from "@rollaway/contracts";
import { useEffect, useRef } from "react";
import { useIsForeground } from "../../hooks/useIsForeground";
import { useMe } from "../../hooks/useMe";
import { useAppDispatch } from "../../hooks/useStore";
import { isQueued } from "../../store/chat/threads";
import { enqueue } from "../../store/queue";

/** Marks the thread as read up to its newest message, while that message is on screen. */
export function useReadReceipts(thread: Thread, messages: readonly Message[], isAtEnd: boolean): void {
  const dispatch = useAppDispatch();
  const me = useMe();
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground && isAtEnd;
  const readPosition = useRef(0);
  const newest = messages.filter((message) => !isQueued(message)).at(-1);
  // A message received by the socket isn't counted in `thread.unread` until the next pull.
  const hasUnread = thread.unread > 0 || (newest?.senderId !== me.id && newest?.readAt === null);

  useEffect(() => {
    if (!isVisible || !hasUnread || !newest || newest.position <= readPosition.current) return;
    readPosition.current = newest.position;
    dispatch(enqueue("readThread", { params: { id: newest.threadId }, body: { upTo: newest.position } }));
  }, [dispatch, isVisible, hasUnread, newest]);
}
