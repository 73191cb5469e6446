import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "./storage";

// AsyncStorage refuses empty lists.
export const phoneStorage: KeyValueStorage = {
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  read: async (keys) =>
    keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? undefined),
  write: async (entries) => (entries.length === 0 ? undefined : AsyncStorage.multiSet(entries)),
  remove: async (keys) => (keys.length === 0 ? undefined : AsyncStorage.multiRemove(keys)),
};
