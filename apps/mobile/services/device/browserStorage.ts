import { createStore, delMany, getMany, promisifyRequest, setMany } from "idb-keyval";
import type { KeyValueStorage } from "./storage";

export function createBrowserStorage(): KeyValueStorage {
  const store = createStore("rollaway", "values");
  return {
    keys: (prefix) =>
      store("readonly", (values) =>
        promisifyRequest(values.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
      ) as Promise<string[]>,
    read: (keys) => getMany(keys, store),
    write: (entries) => setMany(entries, store),
    remove: (keys) => delMany(keys, store),
  };
}
