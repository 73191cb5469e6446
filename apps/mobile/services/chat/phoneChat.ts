import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import type { CoreServices } from "..";
import { type ChatServices, NO_PUSH } from "./chatServices";
import { createExpoPush } from "./expoPush";
import { createSocketChat } from "./socketChat";

export function createPhoneChat(core: CoreServices): ChatServices {
  const projectId: string | undefined = Constants.expoConfig?.extra?.pushProjectId;
  return {
    chat: createSocketChat(core),
    push: projectId && !isRunningInExpoGo() ? createExpoPush(projectId) : NO_PUSH,
  };
}
