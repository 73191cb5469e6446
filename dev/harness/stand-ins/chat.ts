import type { CoreServices } from "../../../apps/mobile/services";
import type { ChatServices } from "../../../apps/mobile/services/chat/chatServices";

export function createChatStandIns(_core: CoreServices): ChatServices {
  return {};
}
