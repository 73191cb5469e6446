import { ApiError, type Message, type NewMessage, type ServerFrame } from "@rollaway/contracts";
import type { Services } from "../../services";
import type { ChatConnection } from "../../services/chat/chatServices";
import type { AppStore, BackgroundTask, RootState, Thunk } from "..";
import { syncNow } from "../calls";
import { messageReceived } from "./chatSlice";
import { getItemMessages } from "./messages";
import { createRetryingTask, type TaskRun } from "./retryingTask";
import { getLastPosition } from "./threads";

function scheduleSync(): Thunk {
  return (_dispatch, _getState, { syncLoop }) => syncLoop.runSoon();
}

function isNextInThread({ chat, replica }: RootState, memberId: string, { threadId, position }: Message): boolean {
  const received = chat.received.filter((entry) => entry.memberId === memberId && entry.message.threadId === threadId);
  const cachedPosition = getLastPosition(replica.caches[memberId]?.tables ?? {}, threadId) ?? 0;
  const lastPosition = received.at(-1)?.message.position ?? cachedPosition;
  return position === lastPosition + 1;
}

function handleFrame(memberId: string, frame: ServerFrame): Thunk {
  return (dispatch, getState) => {
    if (frame.type === "heartbeat") return;
    dispatch(scheduleSync());
    // A message that follows a gap waits for the pull, so that it never shows before an earlier one.
    if (frame.type === "message.new" && isNextInThread(getState(), memberId, frame.message)) {
      dispatch(messageReceived({ memberId, message: frame.message }));
    }
  };
}

function listQueuedMessages({ replica }: RootState, memberId: string): NewMessage[] {
  return replica.queue
    .filter((item) => item.name === "sendMessages" && item.memberId === memberId)
    .flatMap(getItemMessages);
}

/** The oldest queued message that the server hasn't echoed. Sending only this one preserves the queue's order. */
function findNextToSend(state: RootState, memberId: string): NewMessage | undefined {
  const echoedIds = new Set(state.chat.received.map(({ message }) => message.id));
  return listQueuedMessages(state, memberId).find((message) => !echoedIds.has(message.id));
}

/**
 * Sends newly queued messages over `connection` until it closes. This only lowers latency: each message stays in the
 * queue until the sync call acknowledges it, and those queued before the connection opened are left to that call.
 */
async function forwardMessages(store: AppStore, connection: ChatConnection, memberId: string): Promise<void> {
  const handledIds = new Set(listQueuedMessages(store.getState(), memberId).map((message) => message.id));
  const unsubscribe = store.subscribe(() => {
    const message = findNextToSend(store.getState(), memberId);
    if (!message || handledIds.has(message.id)) return;
    handledIds.add(message.id);
    connection.send({ type: "message.send", ...message });
  });
  await connection.closed;
  unsubscribe();
}

/** The member to keep a socket open for. While offline, the sync loop detects when the server is reachable again. */
function selectSocketMemberId({ account, chat, syncStatus }: RootState): string | undefined {
  const isPaused = account.expired || chat.isBackground || syncStatus.connection === "offline";
  return isPaused ? undefined : account.memberId;
}

export function createSocketTask(store: AppStore, services: Services): BackgroundTask {
  const { auth, chat } = services;

  async function runConnection({ accountId, key: memberId, signal, resetBackoff }: TaskRun): Promise<"retry"> {
    const onFrame = (frame: ServerFrame): void => store.dispatch(handleFrame(memberId, frame));
    try {
      const connection = await auth.withAccessToken(accountId, (accessToken) =>
        chat.connect({ accessToken, memberId, signal, onFrame }),
      );
      resetBackoff();
      void store.dispatch(syncNow());
      await forwardMessages(store, connection, memberId);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
    // The server refused or closed the connection. A sync detects an ended sign-in or membership.
    if (!signal.aborted) store.dispatch(scheduleSync());
    return "retry";
  }

  return createRetryingTask(store, services, { selectKey: selectSocketMemberId, runTask: runConnection });
}
