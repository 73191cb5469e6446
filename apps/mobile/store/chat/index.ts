import type { Services } from "../../services";
import type { AppStore, BackgroundTask } from "..";

export const chatReducers = {};

export function chatTasks(_store: AppStore, _services: Services): BackgroundTask[] {
  return [];
}
