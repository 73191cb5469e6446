import type { CoreServices } from "..";
import type { ChatServices } from "./chatServices";

export function createPhoneChat(_core: CoreServices): ChatServices {
  return {};
}
