import type { CoreServices } from "../../../apps/mobile/services";
import type { VoiceServices } from "../../../apps/mobile/services/voice/voiceServices";

export function createVoiceStandIns(_core: CoreServices): VoiceServices {
  return {};
}
