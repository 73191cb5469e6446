import type { KeyValueStorage } from "../device/storage";
import type { Vault } from "./authService";

const KEY = "sign-in";

/** For browsers, which have no keychain. */
export function storageVault(storage: KeyValueStorage): Vault {
  return {
    read: async () => (await storage.read([KEY]))[0] ?? null,
    write: (secret) => storage.write([[KEY, secret]]),
    clear: () => storage.remove([KEY]),
  };
}
