import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { AppState } from "react-native";
import type { CoreServices } from "..";
import { type AppLifecycle, type ChatServices, NO_PUSH } from "./chatServices";
import { createExpoPush } from "./expoPush";
import { createSocketChat } from "./socketChat";

const phoneLifecycle: AppLifecycle = {
  watchBackground(listener) {
    const subscription = AppState.addEventListener("change", (state) => listener(state === "background"));
    listener(AppState.currentState === "background");
    return () => subscription.remove();
  },
};

export function createPhoneChat(core: CoreServices): ChatServices {
  const projectId: string | undefined = Constants.expoConfig?.extra?.pushProjectId;
  return {
    chat: createSocketChat(core),
    push: projectId && !isRunningInExpoGo() ? createExpoPush(projectId) : NO_PUSH,
    lifecycle: phoneLifecycle,
  };
}
