import { ApiError, type NewMessage, type ServerFrame } from "@rollaway/contracts";
import type { Services } from "../../services";
import type { ChatConnection } from "../../services/chat/chatServices";
import type { AppStore, BackgroundTask, RootState, Thunk } from "..";
import { syncNow } from "../calls";
import { isCall } from "../queueItem";
import { messageArrived } from "./chatSlice";
import { keepTrying } from "./keepTrying";
import { messagesIn } from "./messages";
import { lastPositionIn } from "./threads";

function heed(memberId: string, frame: ServerFrame): Thunk {
  return (dispatch, getState, { syncLoop }) => {
    if (frame.type === "heartbeat") return;
    syncLoop.runSoon();
    if (frame.type !== "message.new") return;
    const { message } = frame;
    const { chat, replica } = getState();
    const ahead = chat.arrivals.filter(
      (arrival) => arrival.memberId === memberId && arrival.message.threadId === message.threadId,
    );
    const last =
      ahead.at(-1)?.message.position ?? lastPositionIn(replica.caches[memberId]?.tables ?? {}, message.threadId);
    // After a gap it waits for the pull, so that no message shows ahead of an earlier one.
    if (message.position === (last ?? 0) + 1) dispatch(messageArrived({ memberId, message }));
  };
}

/** The oldest queued message that the server hasn't echoed. Sending only this one keeps later ones from overtaking it. */
function nextToSend({ chat, replica }: RootState, memberId: string): NewMessage | undefined {
  const echoedIds = new Set(chat.arrivals.map((arrival) => arrival.message.id));
  return replica.queue
    .filter((item) => isCall(item, "sendMessages") && item.memberId === memberId)
    .flatMap(messagesIn)
    .find((message) => !echoedIds.has(message.id));
}

/** The socket is only a short cut: each message stays queued, and the sync call settles it. Returns a function that stops it. */
function sendAhead(store: AppStore, connection: ChatConnection, memberId: string): () => void {
  // What was queued before the socket opened is left to the sync call.
  const offeredIds = new Set(
    store
      .getState()
      .replica.queue.flatMap(messagesIn)
      .map((message) => message.id),
  );
  return store.subscribe(() => {
    const message = nextToSend(store.getState(), memberId);
    if (!message || offeredIds.has(message.id)) return;
    offeredIds.add(message.id);
    connection.send({ type: "message.send", ...message });
  });
}

/** The sync loop finds out when the server is back in reach, and when a sign-in or a membership is over. */
function selectListeningMember({ account, syncStatus }: RootState): string | undefined {
  return account.expired || syncStatus.connection === "offline" ? undefined : account.memberId;
}

/** Keeps a socket open for the member on screen. */
export function createSocketTask(store: AppStore, services: Services): BackgroundTask {
  const { auth, chat } = services;
  return keepTrying(
    store,
    services,
    selectListeningMember,
    async ({ accountId, key: memberId, signal, onProgress }) => {
      const onFrame = (frame: ServerFrame): void => store.dispatch(heed(memberId, frame));
      const connection = await auth
        .withAccessToken(accountId, (accessToken) => chat.connect({ accessToken, memberId, signal, onFrame }))
        .catch((error: unknown) => (error instanceof ApiError ? null : Promise.reject(error)));
      if (connection) {
        onProgress();
        void store.dispatch(syncNow());
        await connection.closed.then(sendAhead(store, connection, memberId));
      }
      // A pull finds out why the server refused or hung up.
      if (!signal.aborted) onFrame({ type: "sync" });
      return "again";
    },
  );
}
