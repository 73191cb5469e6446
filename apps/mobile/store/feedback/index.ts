import type { Services } from "../../services";
import type { AppStore, BackgroundTask } from "..";

export const feedbackReducers = {};

export function feedbackTasks(_store: AppStore, _services: Services): BackgroundTask[] {
  return [];
}
