import { useIsFocused } from "@react-navigation/native";
import type { Message, Thread } from "@rollaway/contracts";
import { useEffect, useMemo, useRef, useState } from "react";
import { useIsInFront } from "../../hooks/useIsInFront";
import { useMe } from "../../hooks/useMe";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectHeldMessages } from "../../store/chat/messages";
import { inOrder, isQueued, unbrokenFrom } from "../../store/chat/threads";
import { enqueue } from "../../store/queue";
import { readOrRecall } from "../../store/replies";

export interface History {
  /** Oldest first. */
  messages: Message[];
  hasOlder: boolean;
  loadOlder(): void;
  error?: unknown;
}

interface Paged {
  messages: Message[];
  /** The pages reach back to this position. */
  from?: number;
  error?: unknown;
}

/** What the device holds of a thread, and the earlier pages asked for since it was opened. */
export function useMessages(threadId = ""): History {
  const dispatch = useAppDispatch();
  const held = useAppSelector((state) => selectHeldMessages(state, threadId));
  const [paged, setPaged] = useState<Paged>({ messages: [] });
  const isLoading = useRef(false);
  const messages = useMemo(() => inOrder([...paged.messages, ...held]), [paged.messages, held]);
  const before = useMemo(() => paged.from ?? unbrokenFrom(held), [paged.from, held]);

  async function loadOlder(): Promise<void> {
    if (isLoading.current || before === 1) return;
    isLoading.current = true;
    try {
      const { items, nextCursor } = await dispatch(
        readOrRecall("listMessages", { params: { id: threadId }, query: { before } }),
      );
      setPaged({ messages: [...paged.messages, ...items], from: nextCursor ? items.at(-1)?.position : 1 });
    } catch (error) {
      setPaged({ ...paged, error });
    }
    isLoading.current = false;
  }

  return { messages, hasOlder: before > 1, loadOlder, error: paged.error };
}

/** Marks the other person's messages as read for as long as they can really be seen. */
export function useReadMarks(thread: Thread | undefined, messages: readonly Message[]): void {
  const dispatch = useAppDispatch();
  const me = useMe();
  const isInFront = useIsInFront();
  const isSeen = useIsFocused() && isInFront;
  const markedUpTo = useRef(0);
  const last = messages.filter((message) => !isQueued(message)).at(-1);
  const hasUnread = thread && last && (thread.unread > 0 || (last.senderId !== me.id && !last.readAt));
  useEffect(() => {
    if (!isSeen || !hasUnread || last.position <= markedUpTo.current) return;
    markedUpTo.current = last.position;
    dispatch(enqueue("readThread", { params: { id: last.threadId }, body: { upTo: last.position } }));
  }, [dispatch, isSeen, hasUnread, last]);
}
