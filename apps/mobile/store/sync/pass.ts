import { ApiError } from "@rollaway/contracts";
import type { Thunk } from "..";
import { storeUnstoredItems } from "../queue";
import { refreshAccount } from "./memberships";
import { pullChanges } from "./pull";
import { pushQueue } from "./push";

function hasEnded(error: unknown): true {
  if (error instanceof ApiError && error.code === "not_a_member") return true;
  throw error;
}

/** Sends the queue, then pulls for every membership. Passes never overlap, so nothing is sent during a pull. */
export function syncPass(signal: AbortSignal, checkMemberships: boolean): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { account, expired } = getState().account;
    if (!account) return;
    await dispatch(storeUnstoredItems(account.id));
    if (expired) return;
    await dispatch(pushQueue(signal));
    const { members } = checkMemberships ? await dispatch(refreshAccount(signal)) : account;
    for (const member of members) {
      const hadCache = member.id in getState().replica.caches;
      // A reset may mean a new role.
      const mayHaveChanged = await dispatch(pullChanges(account.id, member.id, signal)).then(
        (reset) => reset && hadCache,
        hasEnded,
      );
      if (mayHaveChanged) await dispatch(refreshAccount(signal));
    }
  };
}
