import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "./storage";

// AsyncStorage refuses empty lists.
export const phoneStorage: KeyValueStorage = {
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  async read(keys) {
    if (keys.length === 0) return [];
    const entries = AsyncStorage.multiGet(keys);
    // `multiGet` is batched until the end of the tick, so a later write would overtake it and unrelated reads would share errors.
    AsyncStorage.flushGetRequests();
    return (await entries).map(([, value]) => value ?? undefined);
  },
  write: async (entries) => (entries.length === 0 ? undefined : AsyncStorage.multiSet(entries)),
  remove: async (keys) => (keys.length === 0 ? undefined : AsyncStorage.multiRemove(keys)),
};
