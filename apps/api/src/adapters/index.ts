import type { Settings } from "../config/env";
import type { Adapters } from "../lib/context";
import { createLogger } from "../lib/logger";
import { createAccessTokens } from "./access-tokens";
import { createSmtpMailer } from "./mail";
import { createMediaStore } from "./media-store";
import { createPushSender } from "./push";

export async function createAdapters(settings: Settings): Promise<Adapters> {
  return {
    log: createLogger(settings.LOG_LEVEL),
    clock: () => new Date(),
    accessTokens: await createAccessTokens(settings.AUTH_SECRET),
    mail: createSmtpMailer(settings),
    push: createPushSender(settings),
    media: await createMediaStore(settings),
  };
}
