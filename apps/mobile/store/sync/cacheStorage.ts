import { COLLECTION_NAMES, type CollectionName } from "@rollaway/contracts";
import type { CoreServices } from "../../services";
import { readJson, writeJson } from "../../services/device/storage";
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
  const awaitingRemoval = new Map<string, string[]>();

  function identify(tables: Tables): { entry: Manifest["shards"][number]; shard: Shard }[] {
    return COLLECTION_NAMES.flatMap((name) =>
      Object.entries(tables[name] ?? {}).map(([number, shard]) => {
        const id = shardIds.get(shard) ?? newId();
        shardIds.set(shard, id);
        return { entry: [name, Number(number), id], shard };
      }),
    );
  }

  return {
    async load(accountId, memberId) {
      const manifest = await readJson<Manifest>(storage, manifestKey(memberId));
      if (manifest?.format !== CACHE_FORMAT) return undefined;
      const { cursor, horizon, serverTime, shards, settledIds } = manifest;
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
      return { cursor, horizon, serverTime, tables };
    },

    async save(accountId, memberId, { tables, ...position }, newlySettledIds) {
      const settledIds = [...(awaitingRemoval.get(memberId) ?? []), ...newlySettledIds];
      awaitingRemoval.set(memberId, settledIds);
      const prefix = shardPrefix(memberId);
      const shards = identify(tables);
      const unused = new Set(await storage.keys(prefix));
      const missing = shards.filter(({ entry }) => !unused.delete(prefix + entry[2]));
      await storage.write(missing.map(({ entry, shard }) => [prefix + entry[2], shardJson(shard)]));
      const manifest: Manifest = {
        ...position,
        format: CACHE_FORMAT,
        shards: shards.map(({ entry }) => entry),
        settledIds,
      };
      await writeJson(storage, manifestKey(memberId), manifest);
      await removeItems(storage, accountId, settledIds);
      awaitingRemoval.delete(memberId);
      await storage.remove([...unused]);
    },
  };
}
