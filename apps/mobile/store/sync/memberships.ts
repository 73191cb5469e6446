import type { Account } from "@rollaway/contracts";
import type { KeyValueStorage } from "../../services/device/storage";
import type { Thunk } from "..";
import { accountRefreshed, type OpenAccount } from "../accountSlice";
import { call } from "../calls";
import { CACHE_PREFIX, cachePrefix, OPEN_ACCOUNT_KEY } from "../storageKeys";
import { removeItems, writeWork } from "./queueStorage";

/** Stores who is signed in, and wipes the cache of every membership that isn't theirs. */
export async function rememberAccount(storage: KeyValueStorage, { account, memberId }: OpenAccount): Promise<void> {
  const isHeld = (key: string): boolean => account.members.some((member) => key.startsWith(cachePrefix(member.id)));
  await storage.remove((await storage.keys(CACHE_PREFIX)).filter((key) => !isHeld(key)));
  await writeWork(storage, [[OPEN_ACCOUNT_KEY, JSON.stringify({ account, memberId })]]);
}

/** Learns of memberships that began, changed or ended. */
export function refreshAccount(signal?: AbortSignal): Thunk<Promise<Account>> {
  return async (dispatch, getState, { storage }) => {
    const { item: account } = await dispatch(call("getAccount", {}, { signal }));
    const known = getState().account.account;
    if (known?.id !== account.id || JSON.stringify(known) === JSON.stringify(account)) return account;
    const acknowledgedIds = Object.keys(getState().replica.acknowledged);
    dispatch(accountRefreshed(account));
    const { replica } = getState();
    const dequeuedIds = acknowledgedIds.filter((id) => !replica.acknowledged[id]);
    try {
      await rememberAccount(storage, { account, memberId: getState().account.memberId });
    } finally {
      // Also when storage is full: after a restart these items would be resent, refused, and listed as not saved.
      await removeItems(storage, account.id, dequeuedIds);
    }
    return account;
  };
}
