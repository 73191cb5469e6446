import type { Services } from "../../services";
import type { AppStore, BackgroundTask } from "..";

export const videoReducers = {};

export function videoTasks(_store: AppStore, _services: Services): BackgroundTask[] {
  return [];
}
