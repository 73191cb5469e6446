import type { Services } from "../../services";
import type { AppStore, BackgroundTask } from "..";

export const settingsReducers = {};

export function settingsTasks(_store: AppStore, _services: Services): BackgroundTask[] {
  return [];
}
