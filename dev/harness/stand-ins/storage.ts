import type { KeyValueStorage } from "../../../apps/mobile/services/device/storage";

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    keys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    read: async (keys) => keys.map((key) => values.get(key)),
    async write(entries) {
      for (const [key, value] of entries) values.set(key, value);
    },
    async remove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
}
