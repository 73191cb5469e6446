import { ApiError, COLLECTION_NAMES, type SyncPage } from "@rollaway/contracts";
import type { Thunk } from "..";
import { call } from "../calls";
import type { Cache } from "../replicaReducer";
import { TablesDraft } from "../tables";

const PAGE_TIMEOUT_MS = 60_000;

type Pulled = Pick<SyncPage, "reset" | "restored"> & { cache: Cache };

function withPage(
  cache: Cache | undefined,
  { cursor, horizon, serverTime, reset, removals, changes }: SyncPage,
  now: number,
): Cache {
  const draft = new TablesDraft(reset || !cache ? {} : cache.tables);
  for (const { collection, key, group } of removals) draft.remove(collection, key, group);
  for (const name of COLLECTION_NAMES) for (const row of changes[name] ?? []) draft.put(name, row);
  return { cursor, horizon, serverTime, clockOffsetMs: Date.parse(serverTime) - now, tables: draft.tables };
}

function pullPage(memberId: string, since: string | undefined, signal: AbortSignal): Thunk<Promise<SyncPage>> {
  return (dispatch) =>
    dispatch(call("pull", { query: { since } }, { memberId, signal, timeoutMs: PAGE_TIMEOUT_MS })).catch((error) => {
      // A cursor that an upgraded server can't read would otherwise stop this phone's sync for good.
      const isUnreadable = since && error instanceof ApiError && error.code === "bad_input";
      return isUnreadable ? dispatch(pullPage(memberId, undefined, signal)) : Promise.reject(error);
    });
}

/** Pages agree with each other only once the last is in, so none is shown or stored before that. */
export function pullPages(memberId: string, from: Cache | undefined, signal: AbortSignal): Thunk<Promise<Pulled>> {
  return async (dispatch, _getState, { clock }) => {
    let cache = from;
    let page: SyncPage;
    let reset = false;
    let restored = false;
    do {
      page = await dispatch(pullPage(memberId, cache?.cursor, signal));
      cache = withPage(cache, page, clock.now());
      reset ||= page.reset;
      restored ||= page.restored;
    } while (page.more);
    return { cache, reset, restored };
  };
}
