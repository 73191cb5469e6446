import { ApiError, type CallInput, type CallName, type CallReply, endpoints } from "@rollaway/contracts";
import { isSignedOut } from "../services/auth/authService";
import type { SendOptions } from "../services/sync/syncService";
import type { Thunk } from ".";
import { signInExpired } from "./accountSlice";

/** Calls the API now, as the member on screen unless `options` names another. */
export function call<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  options: SendOptions = {},
): Thunk<Promise<CallReply<Name>>> {
  return async (dispatch, getState, { auth, sync }) => {
    if (endpoints[name].access === "public") return sync.send(name, input, options);
    const { account, memberId } = getState().account;
    if (!account) throw new ApiError("signed_out");
    try {
      return await auth.withAccessToken(account.id, (accessToken) =>
        sync.send(name, input, { memberId, ...options, accessToken }),
      );
    } catch (error) {
      if (isSignedOut(error) && getState().account.account === account) dispatch(signInExpired());
      throw error;
    }
  };
}

/** For a write that needs the server's answer, such as an invite. It resolves once screens show the change. */
export function writeNow<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  options?: SendOptions,
): Thunk<Promise<CallReply<Name>>> {
  return async (dispatch, getState, { syncLoop }) => {
    // The write may name something that is still queued.
    if (getState().replica.queue.length > 0) await syncLoop.runNow();
    const reply = await dispatch(call(name, input, options));
    await syncLoop.runNow();
    return reply;
  };
}

export function syncNow(): Thunk<Promise<void>> {
  return (_dispatch, _getState, { syncLoop }) => syncLoop.runNow();
}
