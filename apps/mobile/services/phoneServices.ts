import type { Services } from ".";
import { secureVault } from "./auth/secureVault";
import { createPhoneChat } from "./chat/phoneChat";
import { phoneDocuments } from "./device/phoneDocuments";
import { phonePrinter } from "./device/phonePrinter";
import { phoneStorage } from "./device/phoneStorage";
import { createSentryReporter } from "./device/sentryReporter";
import { createExpoCore } from "./expoCore";
import { createPhoneMedia } from "./media/phoneMedia";
import { createPhoneVoice } from "./voice/phoneVoice";

export function createPhoneServices(apiUrl: string): Services {
  const core = createExpoCore(apiUrl, phoneStorage, secureVault);
  return {
    ...core,
    ...createPhoneMedia(core),
    ...createPhoneChat(core),
    ...createPhoneVoice(core),
    crashes: createSentryReporter(),
    documents: phoneDocuments,
    printer: phonePrinter,
  };
}
