import type { Services } from "../../services";
import type { AppStore, BackgroundTask } from "..";
import { backgroundChanged, chatSlice } from "./chatSlice";
import { createPushTask } from "./pushTask";
import { createSocketTask } from "./socketTask";

export const chatReducers = { chat: chatSlice.reducer };

function createLifecycleTask(store: AppStore, { lifecycle }: Services): BackgroundTask {
  let unsubscribe: (() => void) | undefined;
  return {
    start() {
      unsubscribe = lifecycle.watchBackground((isBackground) => store.dispatch(backgroundChanged(isBackground)));
    },
    stop: () => unsubscribe?.(),
  };
}

export function createChatTasks(store: AppStore, services: Services): BackgroundTask[] {
  return [createLifecycleTask(store, services), createSocketTask(store, services), createPushTask(store, services)];
}
