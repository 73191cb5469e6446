import { COLLECTION_NAMES, type SyncPage } from "@rollaway/contracts";
import type { Thunk } from "..";
import { call } from "../calls";
import { type Cache, cachePulled } from "../replicaReducer";
import { forgetReplies } from "../replies";
import { TablesDraft } from "../tables";

const PAGE_TIMEOUT_MS = 60_000;

function withPage(
  cache: Cache | undefined,
  { cursor, horizon, serverTime, reset, removals, changes }: SyncPage,
): Cache {
  const draft = new TablesDraft(reset || !cache ? {} : cache.tables);
  for (const { collection, key, group } of removals) draft.remove(collection, key, group);
  for (const name of COLLECTION_NAMES) for (const row of changes[name] ?? []) draft.put(name, row);
  return { cursor, horizon, serverTime, tables: draft.tables };
}

/**
 * Brings one membership's cache up to date, and resolves to whether it started over. Call it only while no sent item is
 * unanswered: the pages then hold the effect of exactly the acknowledged items, which leave the overlay in the same step.
 */
export function pullChanges(accountId: string, memberId: string, signal: AbortSignal): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { cacheStorage, storage }) => {
    const before = getState().replica.caches[memberId];
    let cache = before;
    let page: SyncPage;
    let wasReset = false;
    // Pages agree with each other only once the last is in, so none is shown or stored before that.
    do {
      const query = { since: cache?.cursor };
      page = await dispatch(call("pull", { query }, { memberId, signal, timeoutMs: PAGE_TIMEOUT_MS }));
      cache = withPage(cache, page);
      wasReset ||= page.reset;
    } while (page.more);

    if (wasReset) await forgetReplies(storage, memberId);
    const { queue, acknowledged } = getState().replica;
    const settledIds = queue
      .filter((item) => item.memberId === memberId && acknowledged[item.id])
      .map((item) => item.id);
    if (cache.cursor !== before?.cursor || settledIds.length > 0) {
      // With no room for it, the stored queue keeps the settled items, and a restart replays them harmlessly.
      await cacheStorage.save(accountId, memberId, cache, settledIds).catch(() => {});
    }
    dispatch(cachePulled({ memberId, cache }));
    return wasReset;
  };
}
