export const OPEN_ACCOUNT_KEY = "open-account";

/** A person's own unsent work. Nothing under it is ever evicted, and signing out wipes it. */
export function workPrefix(accountId: string): string {
  return `work/${accountId}/`;
}

/** Copies of what the server holds, evicted when the device runs out of room. */
export const CACHE_PREFIX = "cache/";

export function cachePrefix(memberId: string): string {
  return `${CACHE_PREFIX}${memberId}/`;
}
