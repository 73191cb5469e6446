import type { Services } from "../../services";
import type { AppStore, BackgroundTask, RootState, Thunk } from "..";
import { call } from "../calls";
import { pushPermissionChanged } from "./chatSlice";
import { createRetryingTask, type TaskRun } from "./retryingTask";

export function requestPushPermission(): Thunk<Promise<void>> {
  return async (dispatch, _getState, { push }) => {
    await push.requestPermission();
    dispatch(pushPermissionChanged(await push.getPermission()));
  };
}

function selectPermissionKey({ account, chat }: RootState): string | undefined {
  return account.expired ? undefined : chat.pushPermission;
}

/** Tracks the system's permission, and registers the device's token while it is granted. It never requests it. */
export function createPushTask(store: AppStore, services: Services): BackgroundTask {
  const { push } = services;

  async function registerDevice({ signal }: TaskRun): Promise<"done"> {
    const permission = await push.getPermission();
    // A changed permission restarts the task, which aborts `signal`.
    if (!signal.aborted) store.dispatch(pushPermissionChanged(permission));
    if (permission !== "granted" || signal.aborted) return "done";
    const token = await push.getToken();
    await store.dispatch(call("registerPush", { body: { token } }, { signal }));
    return "done";
  }

  return {
    ...createRetryingTask(store, services, { selectKey: selectPermissionKey, runTask: registerDevice }),
    async wipe() {
      // Android needs a connection to delete its token, and sign-out must not wait for one.
      push.unregisterDevice().catch(() => {});
    },
  };
}
