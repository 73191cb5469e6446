import { ApiError, type CallInput, type CallName, type Endpoint, endpoints } from "@rollaway/contracts";
import type { RootState, Thunk } from ".";
import { createdId, dependentsOf, QUEUE_FORMAT, type QueueItem } from "./queueItem";
import { itemQueued, itemsDiscarded, itemsRetried } from "./replicaReducer";
import { removeItems, writeItems } from "./sync/queueStorage";
import { storingFailed, storingRecovered } from "./syncStatusSlice";

export function nextPlace({ replica }: RootState, now: number): number {
  return Math.max(now, (replica.queue.at(-1)?.place ?? 0) + 1, (replica.notSaved.at(-1)?.place ?? 0) + 1);
}

export function storeItems(items: readonly QueueItem[]): Thunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const { account } = getState().account;
    if (account)
      await writeItems(storage, account.id, items).catch(() => dispatch(storingFailed(items.map((item) => item.id))));
  };
}

export function storeUnstoredItems(accountId: string): Thunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const { replica, syncStatus } = getState();
    if (syncStatus.unstoredIds.length === 0) return;
    const ids = new Set(syncStatus.unstoredIds);
    const items = [...replica.queue, ...replica.notSaved].filter((item) => ids.has(item.id));
    await writeItems(storage, accountId, items).then(
      () => dispatch(storingRecovered(syncStatus.unstoredIds)),
      // The user has been told, and the next pass tries again.
      () => {},
    );
  };
}

/**
 * Makes a write that works offline: screens show it at once, and it is stored and sent in order.
 * Returns the id of what it creates.
 */
export function enqueue<Name extends CallName>(name: Name, input: CallInput<Name>, asMemberId?: string): Thunk<string> {
  return (dispatch, getState, { clock, newId, syncLoop }) => {
    const memberId = asMemberId ?? getState().account.memberId;
    if (!memberId) throw new ApiError("not_a_member");
    const { params, body }: Endpoint = endpoints[name];
    const given = input as { params?: object; body?: object };
    const id = newId();
    // A body that takes an id gets one here. The trip through JSON makes the item the same before and after a restart.
    const parsed = JSON.stringify({ params: params?.parse(given.params), body: body?.parse({ id, ...given.body }) });
    const now = clock.now();
    const item: QueueItem = {
      format: QUEUE_FORMAT,
      id,
      place: nextPlace(getState(), now),
      memberId,
      name,
      input: JSON.parse(parsed),
      madeAt: new Date(now).toISOString(),
    };
    dispatch(itemQueued(item));
    void dispatch(storeItems([item])).then(syncLoop.runSoon);
    return createdId(item) ?? id;
  };
}

/** `items`, the refused items that they depend on, and the dependents of both, in their original order. */
function includeRelatedItems(items: readonly QueueItem[], notSaved: readonly QueueItem[]): QueueItem[] {
  const itemIds = new Set(items.map((item) => item.id));
  const isGiven = (item: QueueItem): boolean => itemIds.has(item.id);
  const prerequisites = notSaved.filter((item) => !isGiven(item) && dependentsOf([item], notSaved).some(isGiven));
  const roots = [...prerequisites, ...items];
  return [...roots, ...dependentsOf(roots, notSaved)].sort((a, b) => a.place - b.place);
}

/** Moves `items` from "Not saved" to the end of the queue, with their prerequisites and dependents. */
export function requeueItems(items: readonly QueueItem[]): Thunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const first = nextPlace(getState(), clock.now());
    const retried = includeRelatedItems(items, getState().replica.notSaved).map(({ refusal: _, ...item }, index) => ({
      ...item,
      place: first + index,
    }));
    dispatch(itemsRetried(retried));
    await dispatch(storeItems(retried));
  };
}

export function retryItems(items: readonly QueueItem[]): Thunk<Promise<void>> {
  return async (dispatch, _getState, { syncLoop }) => {
    await dispatch(requeueItems(items));
    await syncLoop.runNow();
  };
}

export function discardItems(items: QueueItem[]): Thunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const { account } = getState().account;
    dispatch(itemsDiscarded(items));
    if (account)
      await removeItems(
        storage,
        account.id,
        items.map((item) => item.id),
      );
  };
}
