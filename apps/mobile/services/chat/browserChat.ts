import type { CoreServices } from "..";
import type { ChatServices } from "./chatServices";

export function createBrowserChat(_core: CoreServices): ChatServices {
  return {};
}
