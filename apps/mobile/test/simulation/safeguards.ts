const STORE = "apps/mobile/store";
const SERVICES = "apps/api/src/services";

const byFile = {
  [`${STORE}/queue.ts`]: {
    "A tap is stored as it is made": ["dispatch(storeItems([item])).then", "Promise.resolve().then"],
    "A failed save is shown": ["dispatch(storingFailed(items.map((item) => item.id)))", "{}"],
  },
  [`${STORE}/logging.ts`]: {
    "A tap is dated after those before it": ["time ? Date.parse(time) + 1 : 0", "0"],
    "A moved tap takes its undo along": ["deleted: undoneIds.has(attempt.id)", ""],
  },
  [`${STORE}/replicaReducer.ts`]: {
    "An item stays in the overlay until a pull brings it": [
      "state.queue.filter((item) => item.memberId === memberId)",
      "state.queue.filter((item) => item.memberId === memberId && !state.acknowledged[item.id])",
    ],
    "A pull settles only acknowledged items": ["state.acknowledged[item.id] && isSettled(item)", "isSettled(item)"],
  },
  [`${STORE}/effects/attemptEffects.ts`]: {
    "The overlay counts an undo once": ["sent.deleted && !held.deleted", "sent.deleted"],
  },
  [`${STORE}/sync/loop.ts`]: { "A failed pass is tried again": ["setTimer(backoffMs(++failures));", ""] },
  [`${STORE}/sync/push.ts`]: {
    "A refused item is kept": ["await dispatch(park(refused));", "dispatch(itemsAcknowledged([...refusedIds]));"],
    "A busy server's answer is no refusal": ["[401, 429, 503]", "[401]"],
    "An item that keeps failing is parked": ["FAULTS_BEFORE_PARKING = 3", "FAULTS_BEFORE_PARKING = Infinity"],
  },
  [`${STORE}/sync/pages.ts`]: { "A reset replaces the cache": ["reset || !cache ? {}", "!cache ? {}"] },
  [`${STORE}/sync/pull.ts`]: { "A restored server is sent what it lost": ["before && pulled.restored", "false"] },
  [`${STORE}/sync/cacheStorage.ts`]: {
    "Items leave storage after the cache that holds them is in": [
      "const shards = identify(tables);",
      "const shards = identify(tables); await removeItems(storage, accountId, settledIds);",
    ],
    "A cache that can't be replaced is dropped": ["await removePrefix(storage, cachePrefix(memberId));", ""],
  },
  [`${STORE}/sync/memberships.ts`]: { "An ended membership's cache is wiped": ["!isHeld(key)", "false"] },
  "apps/mobile/services/sync/httpSync.ts": {
    "Only the API's own 403 is a refusal": [
      "if (!response.ok) {",
      'if (!response.ok) { if (response.status === 403) throw new ApiError("not_a_member");',
    ],
  },
  "apps/mobile/services/auth/authService.ts": {
    "A full phone still refreshes its token": [
      "if (held === stale) held = { ...stale, accessToken: tokens.accessToken };",
      "",
    ],
  },
  [`${SERVICES}/sign-in.service.ts`]: {
    "A refresh token outlives a lost reply": [
      "usedGeneration: held.generation,",
      "usedGeneration: held.generation + 1,",
    ],
  },
  [`${SERVICES}/attempt.service.ts`]: {
    "A repeated attempt is recognised": [
      "const earlier = stored.get(id);",
      "const earlier = attempt.deleted && stored.get(id);",
    ],
  },
  [`${SERVICES}/attempt-store.service.ts`]: {
    "An undo that overtakes its tap holds": ["attempt.deleted ?? false", "false"],
    "An undo reaches other devices": ["set deleted = true, version = ", "set deleted = true, version = version + 0 * "],
  },
  [`${SERVICES}/write.service.ts`]: { "A repeated write is made once": ["if (earlier) return", "if (false) return"] },
  [`${SERVICES}/member.service.ts`]: {
    "A change of links resets the parent": ["await resetScopes(db, [parentId]);", ""],
  },
};

/** Each is a piece of source, and what to put in its place to break it. */
export const safeguards = Object.entries(byFile).flatMap(([file, guards]) =>
  Object.entries(guards).map(([name, [intact, broken]]) => ({ name, file, intact, broken })),
);
