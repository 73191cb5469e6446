import type { Services } from "../../services";
import type { AppStore, BackgroundTask } from "..";
import { recordingsSlice } from "./recordings";
import { createVoiceUploader } from "./voiceUploader";

export const feedbackReducers = { recordings: recordingsSlice.reducer };

export function feedbackTasks(store: AppStore, services: Services): BackgroundTask[] {
  return [createVoiceUploader(store, services)];
}
