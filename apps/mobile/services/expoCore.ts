import { randomUUID } from "expo-crypto";
import type { CoreServices } from ".";
import { createAuthService, type Vault } from "./auth/authService";
import { systemClock } from "./device/clock";
import { expoNetwork } from "./device/expoNetwork";
import type { KeyValueStorage } from "./device/storage";
import { createHttpSync } from "./sync/httpSync";

export function createExpoCore(apiUrl: string, storage: KeyValueStorage, vault: Vault): CoreServices {
  const sync = createHttpSync(apiUrl);
  return {
    apiUrl,
    sync,
    storage,
    auth: createAuthService(vault, sync),
    network: expoNetwork,
    clock: systemClock,
    newId: randomUUID,
  };
}
