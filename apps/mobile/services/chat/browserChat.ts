import type { CoreServices } from "..";
import { ALWAYS_FOREGROUND, type ChatServices, NO_PUSH } from "./chatServices";
import { createSocketChat } from "./socketChat";

export function createBrowserChat(core: CoreServices): ChatServices {
  return { chat: createSocketChat(core), push: NO_PUSH, lifecycle: ALWAYS_FOREGROUND };
}
