import type { CoreServices } from "../../../apps/mobile/services";
import type { VoiceServices } from "../../../apps/mobile/services/voice/voiceServices";
import { makeSpeech } from "../feedback";

/** Its microphone always hears a second of tone, and it has no loudspeaker. */
export function createVoiceStandIns(_core: CoreServices): VoiceServices {
  return {
    voice: {
      record: async () => ({ stop: () => makeSpeech() }),
      open() {
        throw new Error("This device can't play sound.");
      },
    },
  };
}
