import { ApiError, type CallInput, type CallName, type CallReply } from "@rollaway/contracts";
import { bucketOf } from "../lib/bucket";
import { type KeyValueStorage, readJson, removePrefix } from "../services/device/storage";
import type { Thunk } from ".";
import { call } from "./calls";
import { cachePrefix } from "./storageKeys";

// Replies to reads of older history, kept so that they open offline. Each takes one of a fixed set of slots.
const SLOTS = 256;
const MAX_KEPT_CHARACTERS = 250_000;

function replyPrefix(memberId: string): string {
  return `${cachePrefix(memberId)}reply/`;
}

function slotOf(memberId: string, request: string): string {
  return replyPrefix(memberId) + bucketOf(request, SLOTS);
}

export function forgetReplies(storage: KeyValueStorage, memberId: string): Promise<void> {
  return removePrefix(storage, replyPrefix(memberId));
}

/** The server says that the member may not have this, or that it is gone. */
export function isDenial(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

export function keptReply<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Thunk<Promise<CallReply<Name> | undefined>> {
  return async (_dispatch, getState, { storage }) => {
    const request = JSON.stringify([name, input]);
    const slot = slotOf(getState().account.memberId ?? "", request);
    const kept = await readJson<{ request: string; reply: CallReply<Name> }>(storage, slot);
    return kept?.request === request ? kept.reply : undefined;
  };
}

export function readAndKeep<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Thunk<Promise<CallReply<Name>>> {
  return async (dispatch, getState, { storage }) => {
    const { memberId = "" } = getState().account;
    const request = JSON.stringify([name, input]);
    const slot = slotOf(memberId, request);
    const reply = await dispatch(call(name, input)).catch(async (error: unknown) => {
      if (isDenial(error)) await storage.remove([slot]);
      throw error;
    });
    const text = JSON.stringify({ request, reply });
    // Keeping it is a courtesy: a full device, or a sign-out in the meantime, just goes without.
    if (text.length <= MAX_KEPT_CHARACTERS && memberId in getState().replica.caches)
      storage.write([[slot, text]]).catch(() => {});
    return reply;
  };
}

/** The server's reply, or with no connection the one kept from before. */
export function readOrRecall<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Thunk<Promise<CallReply<Name>>> {
  return (dispatch) =>
    dispatch(readAndKeep(name, input)).catch(
      async (error: unknown) => (await dispatch(keptReply(name, input))) ?? Promise.reject(error),
    );
}
