import { createAction, type UnknownAction } from "@reduxjs/toolkit";
import type { Account, SyncPage } from "@rollaway/contracts";
import { accountClosed, accountOpened, accountRefreshed } from "./accountSlice";
import { overlay } from "./effects";
import type { QueueItem, RefusedItem } from "./queueItem";
import type { Tables } from "./tables";

/** What the server last told one membership. */
export interface Cache extends Pick<SyncPage, "cursor" | "horizon" | "serverTime"> {
  tables: Tables;
  /** How far the server's clock was ahead of this device's. */
  clockOffsetMs: number;
}

export interface ReplicaState {
  /** Writes that the cache doesn't reflect yet, oldest first. */
  queue: readonly QueueItem[];
  /** Queued items that the server has taken. They stay in the overlay until a pull brings their effect. */
  acknowledged: Readonly<Record<string, true>>;
  notSaved: readonly RefusedItem[];
  caches: Readonly<Record<string, Cache>>;
  /** What screens show: each membership's cache with its queued items laid over it. */
  views: Readonly<Record<string, Tables>>;
}

export const replicaLoaded = createAction<Pick<ReplicaState, "queue" | "notSaved" | "caches">>("replica/loaded");
export const itemQueued = createAction<QueueItem>("replica/itemQueued");
export const itemsAcknowledged = createAction<string[]>("replica/itemsAcknowledged");
export const acknowledgementsVoided = createAction("replica/acknowledgementsVoided");
export const itemsRefused = createAction<RefusedItem[]>("replica/itemsRefused");
export const itemsRetried = createAction<QueueItem[]>("replica/itemsRetried");
export const itemsDiscarded = createAction<QueueItem[]>("replica/itemsDiscarded");
export const cachePulled = createAction<{ memberId: string; cache: Cache }>("replica/cachePulled");

const EMPTY: ReplicaState = { queue: [], acknowledged: {}, notSaved: [], caches: {}, views: {} };

function withViews(state: ReplicaState): ReplicaState {
  const views = Object.entries(state.caches).map(([memberId, { tables }]) => [
    memberId,
    overlay(
      tables,
      state.queue.filter((item) => item.memberId === memberId),
    ),
  ]);
  return { ...state, views: Object.fromEntries(views) };
}

function without<Item extends QueueItem>(items: readonly Item[], gone: readonly QueueItem[]): Item[] {
  const goneIds = new Set(gone.map((item) => item.id));
  return items.filter((item) => !goneIds.has(item.id));
}

function flags(ids: string[]): Record<string, true> {
  return Object.fromEntries(ids.map((id) => [id, true]));
}

function settle(state: ReplicaState, isSettled: (item: QueueItem) => boolean): ReplicaState {
  const queue = state.queue.filter((item) => !(state.acknowledged[item.id] && isSettled(item)));
  const acknowledged = flags(queue.map((item) => item.id).filter((id) => state.acknowledged[id]));
  return { ...state, queue, acknowledged };
}

function withinMemberships(state: ReplicaState, { members }: Account): ReplicaState {
  const isHeld = (memberId: string): boolean => members.some((member) => member.id === memberId);
  const held = <Value>(byMember: Readonly<Record<string, Value>>): Record<string, Value> =>
    Object.fromEntries(Object.entries(byMember).filter(([memberId]) => isHeld(memberId)));
  return settle({ ...state, caches: held(state.caches), views: held(state.views) }, (item) => !isHeld(item.memberId));
}

// A plain reducer: Immer would walk the whole queue on every tap.
export function replicaReducer(state: ReplicaState = EMPTY, action: UnknownAction): ReplicaState {
  if (itemQueued.match(action)) {
    const item = action.payload;
    const view = state.views[item.memberId];
    const views = view ? { ...state.views, [item.memberId]: overlay(view, [item]) } : state.views;
    return { ...state, queue: state.queue.concat(item), views };
  }
  if (itemsAcknowledged.match(action)) {
    return { ...state, acknowledged: { ...state.acknowledged, ...flags(action.payload) } };
  }
  if (acknowledgementsVoided.match(action)) return { ...state, acknowledged: {} };
  if (cachePulled.match(action)) {
    const { memberId, cache } = action.payload;
    const next = settle(
      { ...state, caches: { ...state.caches, [memberId]: cache } },
      (item) => item.memberId === memberId,
    );
    const isUnchanged = cache.tables === state.caches[memberId]?.tables && next.queue.length === state.queue.length;
    return isUnchanged ? next : withViews(next);
  }
  if (itemsRefused.match(action)) {
    return withViews({
      ...state,
      queue: without(state.queue, action.payload),
      notSaved: state.notSaved.concat(action.payload),
    });
  }
  if (itemsRetried.match(action)) {
    return withViews({
      ...state,
      queue: state.queue.concat(action.payload),
      notSaved: without(state.notSaved, action.payload),
    });
  }
  if (itemsDiscarded.match(action)) return { ...state, notSaved: without(state.notSaved, action.payload) };
  if (accountRefreshed.match(action)) return withinMemberships(state, action.payload);
  // What ended the last sign-in may have been a restore from a backup, which takes back acknowledged writes.
  if (accountOpened.match(action)) return withinMemberships({ ...state, acknowledged: {} }, action.payload.account);
  if (replicaLoaded.match(action)) return withViews({ ...EMPTY, ...action.payload });
  return accountClosed.match(action) ? EMPTY : state;
}
