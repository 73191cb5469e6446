import type { CoreServices } from "../../../apps/mobile/services";
import type { MediaServices } from "../../../apps/mobile/services/media/mediaServices";

export function createMediaStandIns(_core: CoreServices): MediaServices {
  return {};
}
