import type { CoreServices } from "..";
import type { VoiceServices } from "./voiceServices";

export function createBrowserVoice(_core: CoreServices): VoiceServices {
  return {};
}
