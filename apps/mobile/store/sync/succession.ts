import type { Account, Membership } from "@rollaway/contracts";
import type { Thunk } from "..";
import { removeItems, writeItems } from "./queueStorage";

/** Pairs each membership that `before` had and `after` lacks with the one that took its place. */
function successions(before: Account | undefined, after: Account): [ended: Membership, heir: Membership][] {
  if (before?.email !== after.email) return [];
  return before.members.flatMap((ended) => {
    const heir = after.members.find(({ academyId, role }) => academyId === ended.academyId && role === ended.role);
    return heir && heir.id !== ended.id ? [[ended, heir] as [Membership, Membership]] : [];
  });
}

/**
 * A restore forgets whoever joined after the backup, and they come back by a new invite, under new ids. This stores
 * their cache and unsent work under those, and resolves to whether there was any such change.
 */
export function inheritWork(account: Account): Thunk<Promise<boolean>> {
  return async (_dispatch, getState, { cacheStorage, storage }) => {
    const before = getState().account.account;
    const { caches, queue, notSaved } = getState().replica;
    const pairs = successions(before, account);
    if (!before || pairs.length === 0) return false;
    const heirIds = new Map(pairs.map(([ended, heir]) => [ended.id, heir.id]));
    const items = [...queue, ...notSaved];
    for (const [endedId, heirId] of heirIds) {
      const cache = caches[endedId];
      if (cache) await cacheStorage.save(account.id, heirId, cache, []);
    }
    const inherited = items.map((item) => ({ ...item, memberId: heirIds.get(item.memberId) ?? item.memberId }));
    await writeItems(storage, account.id, inherited);
    if (before.id !== account.id)
      await removeItems(
        storage,
        before.id,
        items.map((item) => item.id),
      );
    return true;
  };
}
