import type { CoreServices } from "..";
import type { VoiceServices } from "./voiceServices";

export function createPhoneVoice(_core: CoreServices): VoiceServices {
  return {};
}
