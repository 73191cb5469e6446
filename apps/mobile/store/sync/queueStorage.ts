import { type KeyValueStorage, readJsonByPrefix, removePrefix } from "../../services/device/storage";
import type { QueueItem } from "../queueItem";
import { CACHE_PREFIX, workPrefix } from "../storageKeys";

function queuePrefix(accountId: string): string {
  return `${workPrefix(accountId)}queue/`;
}

type Entry = [key: string, value: string];

const pendingEntriesByStorage = new WeakMap<KeyValueStorage, Map<string, Entry>>();

/** For each key with a write in progress, the entry of the latest such write. */
function getPendingEntries(storage: KeyValueStorage): Map<string, Entry> {
  const pendingEntries = pendingEntriesByStorage.get(storage) ?? new Map();
  pendingEntriesByStorage.set(storage, pendingEntries);
  return pendingEntries;
}

/** Writes a user's unsent work. If the write fails, evicts the cache and retries once. */
export async function writeWork(storage: KeyValueStorage, entries: Entry[]): Promise<void> {
  const pendingEntries = getPendingEntries(storage);
  const isLatest = (entry: Entry): boolean => pendingEntries.get(entry[0]) === entry;
  for (const entry of entries) pendingEntries.set(entry[0], entry);
  try {
    await storage.write(entries);
  } catch {
    await removePrefix(storage, CACHE_PREFIX);
    // A key that was rewritten or removed during the eviction must not get its old value back.
    await storage.write(entries.filter(isLatest));
  } finally {
    for (const [key] of entries.filter(isLatest)) pendingEntries.delete(key);
  }
}

export function writeItems(storage: KeyValueStorage, accountId: string, items: readonly QueueItem[]): Promise<void> {
  return writeWork(
    storage,
    items.map((item) => [queuePrefix(accountId) + item.id, JSON.stringify(item)]),
  );
}

export function removeItems(storage: KeyValueStorage, accountId: string, ids: readonly string[]): Promise<void> {
  const keys = ids.map((id) => queuePrefix(accountId) + id);
  for (const key of keys) getPendingEntries(storage).delete(key);
  return storage.remove(keys);
}

export async function readItems(storage: KeyValueStorage, accountId: string): Promise<QueueItem[]> {
  const items = await readJsonByPrefix<QueueItem>(storage, queuePrefix(accountId));
  return items.sort((a, b) => a.place - b.place);
}
