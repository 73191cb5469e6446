import type { CoreServices } from "..";
import type { MediaServices } from "./mediaServices";

export function createPhoneMedia(_core: CoreServices): MediaServices {
  return {};
}
