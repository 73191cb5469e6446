import { createStore, getMany, promisifyRequest } from "idb-keyval";
import type { KeyValueStorage } from "./storage";

export function createBrowserStorage(): KeyValueStorage {
  const store = createStore("rollaway", "values");

  function commitChanges(applyChanges: (values: IDBObjectStore) => void): Promise<void> {
    return store("readwrite", (values) => {
      applyChanges(values);
      // An automatic commit waits for the page's event loop, so a reload straight after a tap would abort it.
      values.transaction.commit();
      return promisifyRequest(values.transaction);
    });
  }

  return {
    keys: (prefix) =>
      store("readonly", (values) =>
        promisifyRequest(values.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
      ) as Promise<string[]>,
    read: (keys) => getMany(keys, store),
    write: (entries) =>
      commitChanges((values) => {
        for (const [key, value] of entries) values.put(value, key);
      }),
    remove: (keys) =>
      commitChanges((values) => {
        for (const key of keys) values.delete(key);
      }),
  };
}
