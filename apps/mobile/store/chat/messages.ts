import { createSelector } from "@reduxjs/toolkit";
import type { NewMessage, Participants } from "@rollaway/contracts";
import type { RootState, Thunk } from "..";
import { enqueue } from "../queue";
import { isCall, type QueueItem } from "../queueItem";
import { selectTables } from "../selectors";
import { findRow, rowsOf } from "../tables";
import { inOrder, threadName, threadOf } from "./threads";

export function messagesIn(item: QueueItem): NewMessage[] {
  return isCall(item, "sendMessages") ? item.input.body.messages : [];
}

export function sendMessage(participants: Participants, content: Pick<NewMessage, "body" | "videoId">): Thunk {
  return (dispatch, getState, { newId }) => {
    const threadId = threadOf(selectTables(getState()), participants)?.id ?? newId();
    dispatch(enqueue("sendMessages", { body: { messages: [{ id: newId(), threadId, participants, ...content }] } }));
  };
}

export function setBlocked(threadId: string, blocked: boolean): Thunk<string> {
  return enqueue("blockThread", { params: { id: threadId }, body: { blocked } });
}

/** How many messages for these people's thread are in "Not saved". */
export function selectRefusedCount({ replica }: RootState, people: Participants): number {
  return replica.notSaved
    .flatMap(messagesIn)
    .filter(({ participants }) => participants && threadName(participants) === threadName(people)).length;
}

/** All that the device has of a thread, whether pulled, queued or brought by the socket. */
export const selectHeldMessages = createSelector(
  (state: RootState, threadId: string) => findRow(selectTables(state), "threads", threadId),
  (state: RootState, threadId: string) => rowsOf(selectTables(state), "messages", threadId),
  (state: RootState) => state.chat.arrivals,
  (thread, rows, arrivals) => {
    const ahead = arrivals.map((arrival) => arrival.message).filter((message) => message.threadId === thread?.id);
    return inOrder([...ahead, ...(thread?.lastMessage ? [thread.lastMessage] : []), ...rows]);
  },
);
