import type { Thunk } from "..";
import { cachePulled } from "../replicaReducer";
import { forgetReplies } from "../replies";
import { pullPages } from "./pages";
import { recoverFromRestore } from "./recovery";

/**
 * Brings one membership's cache up to date, and resolves to whether it started over. Call it only while no sent item is
 * unanswered: the pages then hold the effect of exactly the acknowledged items, which leave the overlay in the same step.
 */
export function pullChanges(accountId: string, memberId: string, signal: AbortSignal): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { cacheStorage, storage }) => {
    const before = getState().replica.caches[memberId];
    const pulled = await dispatch(pullPages(memberId, before, signal));
    const cache =
      before && pulled.restored
        ? await dispatch(recoverFromRestore(memberId, before, pulled.cache, signal))
        : pulled.cache;

    if (pulled.reset) await forgetReplies(storage, memberId);
    const { queue, acknowledged } = getState().replica;
    const settledIds = queue
      .filter((item) => item.memberId === memberId && acknowledged[item.id])
      .map((item) => item.id);
    // With no room for the cache it lives in memory, and each pull tries again.
    await cacheStorage.save(accountId, memberId, cache, settledIds).catch(() => {});
    dispatch(cachePulled({ memberId, cache }));
    return pulled.reset;
  };
}
