import type { Services } from ".";
import { storageVault } from "./auth/storageVault";
import { createBrowserChat } from "./chat/browserChat";
import { browserDocuments } from "./device/browserDocuments";
import { browserPrinter } from "./device/browserPrinter";
import { createBrowserStorage } from "./device/browserStorage";
import { createSentryReporter } from "./device/sentryReporter";
import { createExpoCore } from "./expoCore";
import { createBrowserMedia } from "./media/browserMedia";
import { createBrowserVoice } from "./voice/browserVoice";

export function createBrowserServices(apiUrl: string): Services {
  const storage = createBrowserStorage();
  const core = createExpoCore(apiUrl, storage, storageVault(storage));
  return {
    ...core,
    ...createBrowserMedia(core),
    ...createBrowserChat(core),
    ...createBrowserVoice(core),
    crashes: createSentryReporter(),
    documents: browserDocuments,
    printer: browserPrinter,
  };
}
