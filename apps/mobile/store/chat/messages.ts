import { createSelector } from "@reduxjs/toolkit";
import type { NewMessage, Participants } from "@rollaway/contracts";
import type { RootState, Thunk } from "..";
import { enqueue } from "../queue";
import { isCall, type QueueItem } from "../queueItem";
import { selectTables } from "../selectors";
import { findRow, rowsOf } from "../tables";
import { findThread, getThreadKey, mergeMessages } from "./threads";

export function getItemMessages(item: QueueItem): NewMessage[] {
  return isCall(item, "sendMessages") ? item.input.body.messages : [];
}

export function sendMessage(participants: Participants, content: Pick<NewMessage, "body" | "videoId">): Thunk {
  return (dispatch, getState, { newId }) => {
    const threadId = findThread(selectTables(getState()), participants)?.id ?? newId();
    dispatch(enqueue("sendMessages", { body: { messages: [{ id: newId(), threadId, participants, ...content }] } }));
  };
}

export function setThreadBlocked(threadId: string, blocked: boolean): Thunk<string> {
  return enqueue("blockThread", { params: { id: threadId }, body: { blocked } });
}

/** How many of the thread's messages are in "Not saved". */
export function selectRefusedCount({ replica }: RootState, participants: Participants): number {
  const key = getThreadKey(participants);
  return replica.notSaved
    .flatMap(getItemMessages)
    .filter((message) => message.participants && getThreadKey(message.participants) === key).length;
}

/** The thread's messages on the device, whether pulled, queued or received by the socket. Oldest first. */
export const selectLocalMessages = createSelector(
  (state: RootState, threadId: string) => findRow(selectTables(state), "threads", threadId),
  (state: RootState, threadId: string) => rowsOf(selectTables(state), "messages", threadId),
  (state: RootState) => state.chat.received,
  (thread, cached, received) => {
    const fromSocket = received.map(({ message }) => message).filter((message) => message.threadId === thread?.id);
    // A thread with no recent messages is synced with its last message only.
    const preview = thread?.lastMessage ? [thread.lastMessage] : [];
    return mergeMessages([...fromSocket, ...preview, ...cached]);
  },
);
