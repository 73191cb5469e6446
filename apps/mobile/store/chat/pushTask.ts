import type { Services } from "../../services";
import type { AppStore, BackgroundTask, RootState, Thunk } from "..";
import { call } from "../calls";
import { pushPermissionRead } from "./chatSlice";
import { keepTrying } from "./keepTrying";

export function askForPush(): Thunk<Promise<void>> {
  return async (dispatch, _getState, { push }) => {
    await push.ask();
    dispatch(pushPermissionRead(await push.permission()));
  };
}

function selectKnownPermission({ account, chat }: RootState): string | undefined {
  return account.expired ? undefined : chat.pushPermission;
}

/** Follows the system's permission, and registers the device with each sign-in while it is granted. It never asks. */
export function createPushTask(store: AppStore, services: Services): BackgroundTask {
  const { push } = services;
  const task = keepTrying(store, services, selectKnownPermission, async ({ signal }) => {
    const permission = await push.permission();
    if (!signal.aborted) store.dispatch(pushPermissionRead(permission));
    if (permission === "granted" && !signal.aborted)
      await store.dispatch(call("registerPush", { body: { token: await push.token() } }, { signal }));
    return "done";
  });
  // Android needs a connection to give up its token, and signing out must not wait for one.
  return { ...task, wipe: async () => void push.forget().catch(() => {}) };
}
