import type { Membership } from "@rollaway/contracts";
import type { RootState } from ".";
import type { Cache } from "./replicaReducer";
import type { Tables } from "./tables";

const NO_TABLES: Tables = {};

export function selectMembership({ account: { account, memberId } }: RootState): Membership | undefined {
  return account?.members.find((member) => member.id === memberId);
}

/** What the member on screen sees, queued changes included. */
export function selectTables({ account, replica }: RootState): Tables {
  return replica.views[account.memberId ?? ""] ?? NO_TABLES;
}

export function selectCache({ account, replica }: RootState): Cache | undefined {
  return replica.caches[account.memberId ?? ""];
}

export function selectUnsentCount({ replica }: RootState): number {
  return replica.queue.length - Object.keys(replica.acknowledged).length;
}

export function selectIsOffline({ syncStatus }: RootState): boolean {
  return syncStatus.connection === "offline";
}
