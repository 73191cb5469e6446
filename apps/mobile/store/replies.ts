import { ApiError, type CallInput, type CallName, type CallReply } from "@rollaway/contracts";
import { type KeyValueStorage, readJson, removePrefix } from "../services/device/storage";
import type { Thunk } from ".";
import { call } from "./calls";
import { cachePrefix } from "./storageKeys";

// Replies to reads of older history are cached so that they open offline.
const MAX_REPLY_COUNT = 256;
const MAX_REPLY_LENGTH = 250_000;

function replyPrefix(memberId: string): string {
  return `${cachePrefix(memberId)}reply/`;
}

function buildReplyKey(memberId: string, name: CallName, input: unknown): string {
  return replyPrefix(memberId) + JSON.stringify([name, input]);
}

/** At `MAX_REPLY_COUNT`, evicts from a random index, which needs no record of access times. */
async function cacheReply(storage: KeyValueStorage, memberId: string, key: string, text: string): Promise<void> {
  await storage.write([[key, text]]);
  const otherKeys = (await storage.keys(replyPrefix(memberId))).filter((otherKey) => otherKey !== key);
  const excessCount = otherKeys.length + 1 - MAX_REPLY_COUNT;
  if (excessCount <= 0) return;
  const startIndex = Math.floor(Math.random() * MAX_REPLY_COUNT);
  await storage.remove(otherKeys.slice(startIndex, startIndex + excessCount));
}

export function forgetReplies(storage: KeyValueStorage, memberId: string): Promise<void> {
  return removePrefix(storage, replyPrefix(memberId));
}

/** The server says that the member may not have this, or that it is gone. */
export function isDenial(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

export function readCachedReply<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Thunk<Promise<CallReply<Name> | undefined>> {
  return (_dispatch, getState, { storage }) =>
    readJson<CallReply<Name>>(storage, buildReplyKey(getState().account.memberId ?? "", name, input));
}

export function fetchAndCacheReply<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Thunk<Promise<CallReply<Name>>> {
  return async (dispatch, getState, { storage }) => {
    const { memberId = "" } = getState().account;
    const key = buildReplyKey(memberId, name, input);
    const reply = await dispatch(call(name, input)).catch(async (error: unknown) => {
      if (isDenial(error)) await storage.remove([key]);
      throw error;
    });
    const text = JSON.stringify(reply);
    // Caching is best-effort: it is skipped when storage is full or the member has signed out meanwhile.
    if (text.length <= MAX_REPLY_LENGTH && memberId in getState().replica.caches)
      cacheReply(storage, memberId, key, text).catch(() => {});
    return reply;
  };
}

/** The server's reply, or with no connection the one kept from before. */
export function readOrRecall<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Thunk<Promise<CallReply<Name>>> {
  return (dispatch) =>
    dispatch(fetchAndCacheReply(name, input)).catch(
      async (error: unknown) => (await dispatch(readCachedReply(name, input))) ?? Promise.reject(error),
    );
}
