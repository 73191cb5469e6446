import type { Services } from "../../services";
import type { AppStore, BackgroundTask } from "..";
import { chatSlice } from "./chatSlice";
import { createPushTask } from "./pushTask";
import { createSocketTask } from "./socketTask";

export const chatReducers = { chat: chatSlice.reducer };

export function chatTasks(store: AppStore, services: Services): BackgroundTask[] {
  return [createSocketTask(store, services), createPushTask(store, services)];
}
