import type { CoreServices } from "..";
import type { MediaServices } from "./mediaServices";

export function createBrowserMedia(_core: CoreServices): MediaServices {
  return {};
}
