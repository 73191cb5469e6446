import { COLLECTION_NAMES, type CollectionName } from "@rollaway/contracts";
import type { CoreServices } from "../../services";
import { readJson, removePrefix, writeJson } from "../../services/device/storage";
import type { Cache } from "../replicaReducer";
import { cachePrefix } from "../storageKeys";
import { type Shard, shardJson, type Tables } from "../tables";
import { removeItems } from "./queueStorage";

/** Raise it when a synced row changes shape: a cache in another format is dropped and pulled again. */
const CACHE_FORMAT = 1;

// Shards go under fresh keys and the manifest is written last, so a kill leaves the old cache or the new, never a mix.
interface Manifest extends Omit<Cache, "tables"> {
  format: number;
  shards: [name: CollectionName, number: number, id: string][];
  /** Queue items whose effect this cache holds. Any that a kill left behind must not be laid over it again. */
  settledIds: string[];
}

export interface CacheStorage {
  /** Call it before reading the queue: it removes the items that the cache already reflects. */
  load(accountId: string, memberId: string): Promise<Cache | undefined>;
  /** Stores the cache, then removes the queue items that it settles. After a failure, the next save catches up. */
  save(accountId: string, memberId: string, cache: Cache, settledIds: string[]): Promise<void>;
}

const manifestKey = (memberId: string): string => `${cachePrefix(memberId)}manifest`;
const shardPrefix = (memberId: string): string => `${cachePrefix(memberId)}shard/`;

export function createCacheStorage({ storage, newId }: CoreServices): CacheStorage {
  const shardIds = new WeakMap<Shard, string>();

  function identify(tables: Tables): { entry: Manifest["shards"][number]; shard: Shard }[] {
    return COLLECTION_NAMES.flatMap((name) =>
      Object.entries(tables[name] ?? {}).map(([number, shard]) => {
        const id = shardIds.get(shard) ?? newId();
        shardIds.set(shard, id);
        return { entry: [name, Number(number), id], shard };
      }),
    );
  }

  async function read(accountId: string, memberId: string): Promise<Cache | undefined> {
    const manifest = await readJson<Manifest>(storage, manifestKey(memberId));
    if (manifest?.format !== CACHE_FORMAT) return undefined;
    const { format: _, shards, settledIds, ...position } = manifest;
    await removeItems(storage, accountId, settledIds);
    const texts = await storage.read(shards.map(([, , id]) => shardPrefix(memberId) + id));
    const tables: Tables = {};
    for (const [index, [name, number, id]] of shards.entries()) {
      const json = texts[index];
      if (json === undefined) return undefined;
      const shard = { json };
      shardIds.set(shard, id);
      tables[name] ??= {};
      tables[name][number] = shard;
    }
    return { ...position, tables };
  }

  const write: CacheStorage["save"] = async (accountId, memberId, { tables, ...position }, settledIds) => {
    const prefix = shardPrefix(memberId);
    const shards = identify(tables);
    const stored = await readJson<Manifest>(storage, manifestKey(memberId));
    const unused = new Set(await storage.keys(prefix));
    const missing = shards.filter(({ entry }) => !unused.delete(prefix + entry[2]));
    if (stored?.cursor === position.cursor && missing.length + unused.size + settledIds.length === 0) return;
    await storage.write(missing.map(({ entry, shard }) => [prefix + entry[2], shardJson(shard)]));
    const manifest: Manifest = {
      ...position,
      format: CACHE_FORMAT,
      shards: shards.map(({ entry }) => entry),
      settledIds,
    };
    await writeJson(storage, manifestKey(memberId), manifest);
    await removeItems(storage, accountId, settledIds);
    await storage.remove([...unused]);
  };

  return {
    // A cache that can't be read is pulled again. It must not keep the app, or the queue, from opening.
    load: (accountId, memberId) => read(accountId, memberId).catch(() => undefined),
    save: (accountId, memberId, cache, settledIds) =>
      write(accountId, memberId, cache, settledIds).catch(async () => {
        // With no room for both, the old cache goes first: it may hold what the member may no longer see.
        await removePrefix(storage, cachePrefix(memberId));
        await removeItems(storage, accountId, settledIds);
        await write(accountId, memberId, cache, []);
      }),
  };
}
