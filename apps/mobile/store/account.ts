import type { Tokens } from "@rollaway/contracts";
import { readJson, removePrefix } from "../services/device/storage";
import type { Thunk } from ".";
import { accountClosed, accountOpened, memberChosen, type OpenAccount } from "./accountSlice";
import { call } from "./calls";
import type { RefusedItem } from "./queueItem";
import { type Cache, replicaLoaded } from "./replicaReducer";
import { CACHE_PREFIX, OPEN_ACCOUNT_KEY, workPrefix } from "./storageKeys";
import { rememberAccount } from "./sync/memberships";
import { readItems } from "./sync/queueStorage";
import { inheritWork } from "./sync/succession";

const LOGOUT_TIMEOUT_MS = 4000;

function stopWork(): Thunk<Promise<unknown>> {
  return (_dispatch, _getState, { syncLoop, tasks }) => Promise.all([syncLoop, ...tasks].map((task) => task.stop()));
}

/** Stops for good, because another copy of the app has taken over the device's storage. */
export function retire(): Thunk<Promise<unknown>> {
  return (dispatch, _getState, tools) => {
    tools.isRetired = true;
    return dispatch(stopWork());
  };
}

function open(opened: OpenAccount): Thunk<Promise<void>> {
  return async (dispatch, getState, tools) => {
    const { cacheStorage, storage, syncLoop, tasks } = tools;
    const { account } = opened;
    // Signing in again after an expiry keeps what is in memory: a full device may not have stored all of it.
    if (getState().account.account?.id !== account.id) {
      const caches: Record<string, Cache> = {};
      for (const member of account.members) {
        const cache = await cacheStorage.load(account.id, member.id);
        if (cache) caches[member.id] = cache;
      }
      const items = await readItems(storage, account.id);
      const notSaved = items.filter((item): item is RefusedItem => item.refusal !== undefined);
      if (getState().account.account) dispatch(accountClosed());
      dispatch(replicaLoaded({ caches, notSaved, queue: items.filter((item) => !item.refusal) }));
    }
    dispatch(accountOpened(opened));
    if (tools.isRetired) return;
    syncLoop.start();
    for (const task of tasks) task.start(account.id);
  };
}

/** Opens the account that was last signed in, from the device alone. */
export function restoreAccount(): Thunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    if (getState().account.ready) return;
    const opened = await readJson<OpenAccount>(storage, OPEN_ACCOUNT_KEY);
    if (opened) await dispatch(open(opened));
    else dispatch(accountClosed());
  };
}

/** Someone else's unsent work stays on the device, out of sight, until they sign in again. */
export function signIn({ memberId, ...tokens }: Tokens & { memberId?: string }): Thunk<Promise<void>> {
  return async (dispatch, getState, { auth, storage, sync }) => {
    const { item: account } = await sync.send("getAccount", {}, { accessToken: tokens.accessToken });
    const opened = { account, memberId: memberId ?? getState().account.memberId };
    await auth.hold(account.id, tokens);
    await dispatch(stopWork());
    try {
      const hasInherited = await dispatch(inheritWork(account));
      await rememberAccount(storage, opened);
      if (hasInherited) dispatch(accountClosed());
    } catch (error) {
      // A full device can't remember the sign-in, but what was open must go on syncing.
      const { account: wasOpen, memberId: onScreen } = getState().account;
      if (wasOpen) await dispatch(open({ account: wasOpen, memberId: onScreen }));
      throw error;
    }
    await dispatch(open(opened));
  };
}

export function chooseMember(memberId: string): Thunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const { account } = getState().account;
    dispatch(memberChosen(memberId));
    if (account) await rememberAccount(storage, { account, memberId });
  };
}

/** Ends the sign-in and wipes all of the person's data from the device, unsent work included. */
export function signOut(): Thunk<Promise<void>> {
  return async (dispatch, getState, { auth, storage, tasks }) => {
    const { account } = getState().account;
    if (!account) return;
    await dispatch(stopWork());
    // With no connection the device still forgets the tokens, and the sign-in lapses unused.
    await dispatch(call("logout", {}, { timeoutMs: LOGOUT_TIMEOUT_MS })).catch(() => {});
    await Promise.all(tasks.map((task) => task.wipe?.(account.id)));
    await removePrefix(storage, CACHE_PREFIX);
    await removePrefix(storage, workPrefix(account.id));
    await storage.remove([OPEN_ACCOUNT_KEY]);
    await auth.release();
    dispatch(accountClosed());
  };
}
