import type { Thunk } from "..";
import { signOut } from "../account";
import { call } from "../calls";

export function deleteAccount(password: string): Thunk<Promise<void>> {
  return async (dispatch, getState, { syncLoop }) => {
    // Attempts that a coach logged belong to the academy, and outlast the account.
    if (getState().replica.queue.length > 0) await syncLoop.runNow();
    await dispatch(call("deleteAccount", { body: { password } }));
    await dispatch(signOut());
  };
}

/** An ended sign-in keeps its data for the same person's return. After a deletion nobody will return. */
export function wipeIfDeleted(): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { account, expired } = getState().account;
    if (!account || !expired) return;
    const { item } = await dispatch(call("getAccountDeletion", { params: { id: account.id } }));
    if (item.deleted && getState().account.account?.id === account.id) await dispatch(signOut());
  };
}
