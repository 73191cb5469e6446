import type { Thunk } from "..";
import { signOut } from "../account";
import { call } from "../calls";

export function deleteAccount(password: string): Thunk<Promise<void>> {
  return async (dispatch, getState, { syncLoop }) => {
    // Queued attempts belong to the academy, so they are sent before the account is deleted.
    if (getState().replica.queue.length > 0) await syncLoop.runNow();
    await dispatch(call("deleteAccount", { body: { password } }));
    await dispatch(signOut());
  };
}

/** Wipes the device if its sign-in expired because the account was deleted. Any other expiry keeps the local data. */
export function wipeDeletedAccount(): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { account, expired } = getState().account;
    if (!account || !expired) return;
    const { item } = await dispatch(call("getAccountDeletion", { params: { id: account.id } }));
    if (item.deleted && getState().account.account?.id === account.id) await dispatch(signOut());
  };
}
