import { type KeyValueStorage, removePrefix } from "../../services/device/storage";
import type { QueueItem } from "../queueItem";
import { CACHE_PREFIX, workPrefix } from "../storageKeys";

function queuePrefix(accountId: string): string {
  return `${workPrefix(accountId)}queue/`;
}

/** Stores a person's own work, giving up the cache to make room if it must. */
export async function writeWork(storage: KeyValueStorage, entries: [string, string][]): Promise<void> {
  try {
    await storage.write(entries);
  } catch {
    await removePrefix(storage, CACHE_PREFIX);
    await storage.write(entries);
  }
}

export function writeItems(storage: KeyValueStorage, accountId: string, items: readonly QueueItem[]): Promise<void> {
  return writeWork(
    storage,
    items.map((item) => [queuePrefix(accountId) + item.id, JSON.stringify(item)]),
  );
}

export function removeItems(storage: KeyValueStorage, accountId: string, ids: readonly string[]): Promise<void> {
  return storage.remove(ids.map((id) => queuePrefix(accountId) + id));
}

export async function readItems(storage: KeyValueStorage, accountId: string): Promise<QueueItem[]> {
  const texts = await storage.read(await storage.keys(queuePrefix(accountId)));
  return texts.flatMap((text): QueueItem[] => (text ? [JSON.parse(text)] : [])).sort((a, b) => a.place - b.place);
}
