const STORE = "apps/mobile/store";
const APP_SERVICES = "apps/mobile/services";
const API_SERVICES = "apps/api/src/services";

/** Replacing `original` with `replacement` in `file` removes the safeguard. */
export const mutations = [
  {
    safeguard: "A queue item is stored when it is made",
    file: `${STORE}/queue.ts`,
    original: "dispatch(storeItems([item])).then",
    replacement: "Promise.resolve().then",
  },
  {
    safeguard: "A failed save is reported",
    file: `${STORE}/queue.ts`,
    original: "dispatch(storingFailed(items.map((item) => item.id)))",
    replacement: "{}",
  },
  {
    safeguard: "The stored queue is loaded in order",
    file: `${STORE}/sync/queueStorage.ts`,
    original: "a.place - b.place",
    replacement: "a.id.localeCompare(b.id)",
  },
  {
    safeguard: "Tap timestamps are monotonic",
    file: `${STORE}/logging.ts`,
    original: "time ? Date.parse(time) + 1 : 0",
    replacement: "0",
  },
  {
    safeguard: "A tap that is moved to a copied session keeps its undo",
    file: `${STORE}/logging.ts`,
    original: "deleted: undoneIds.has(attempt.id)",
    replacement: "",
  },
  {
    safeguard: "An acknowledged item stays in the overlay until it is pulled",
    file: `${STORE}/replicaReducer.ts`,
    original: "state.queue.filter((item) => item.memberId === memberId)",
    replacement: "state.queue.filter((item) => item.memberId === memberId && !state.acknowledged[item.id])",
  },
  {
    safeguard: "A pull dequeues only acknowledged items",
    file: `${STORE}/replicaReducer.ts`,
    original: "state.acknowledged[item.id] && isSettled(item)",
    replacement: "isSettled(item)",
  },
  {
    safeguard: "The overlay applies an undo once",
    file: `${STORE}/effects/attemptEffects.ts`,
    original: "sent.deleted && !held.deleted",
    replacement: "sent.deleted",
  },
  {
    safeguard: "A failed sync pass is retried",
    file: `${STORE}/sync/loop.ts`,
    original: "setTimer(backoffMs(++failures));",
    replacement: "",
  },
  {
    safeguard: "A refused item is kept",
    file: `${STORE}/sync/push.ts`,
    original: "await dispatch(park(refused));",
    replacement: "dispatch(itemsAcknowledged([...refusedIds]));",
  },
  {
    safeguard: "A 429 or 503 is retried",
    file: `${STORE}/sync/push.ts`,
    original: "[401, 429, 503]",
    replacement: "[401]",
  },
  {
    safeguard: "An item that always gets a 500 leaves the queue",
    file: `${STORE}/sync/push.ts`,
    original: "FAULTS_BEFORE_PARKING = 3",
    replacement: "FAULTS_BEFORE_PARKING = Infinity",
  },
  {
    safeguard: "A reset replaces the cache",
    file: `${STORE}/sync/pages.ts`,
    original: "reset || !cache ? {}",
    replacement: "!cache ? {}",
  },
  {
    safeguard: "Cached attempts are resent after a restore",
    file: `${STORE}/sync/pull.ts`,
    original: "before && pulled.restored",
    replacement: "false",
  },
  {
    safeguard: "Pulled items leave storage only after the cache is written",
    file: `${STORE}/sync/cacheStorage.ts`,
    original: "const shards = identify(tables);",
    replacement: "const shards = identify(tables); await removeItems(storage, accountId, settledIds);",
  },
  {
    safeguard: "A cache that cannot be overwritten is deleted",
    file: `${STORE}/sync/cacheStorage.ts`,
    original: "await removePrefix(storage, cachePrefix(memberId));",
    replacement: "",
  },
  {
    safeguard: "A removed membership's cache is deleted",
    file: `${STORE}/sync/memberships.ts`,
    original: "!isHeld(key)",
    replacement: "false",
  },
  {
    safeguard: "Only the API's own 403 is a refusal",
    file: `${APP_SERVICES}/sync/httpSync.ts`,
    original: "if (!response.ok) {",
    replacement: 'if (!response.ok) { if (response.status === 403) throw new ApiError("not_a_member");',
  },
  {
    safeguard: "The access token is refreshed when storage is full",
    file: `${APP_SERVICES}/auth/authService.ts`,
    original: "if (held === stale) held = { ...stale, accessToken: tokens.accessToken };",
    replacement: "",
  },
  {
    safeguard: "A refresh token stays valid after a lost response",
    file: `${API_SERVICES}/sign-in.service.ts`,
    original: "usedGeneration: held.generation,",
    replacement: "usedGeneration: held.generation + 1,",
  },
  {
    safeguard: "A duplicate attempt is ignored",
    file: `${API_SERVICES}/attempt.service.ts`,
    original: "const earlier = stored.get(id);",
    replacement: "const earlier = attempt.deleted && stored.get(id);",
  },
  {
    safeguard: "An undo that arrives before its tap is stored",
    file: `${API_SERVICES}/attempt-store.service.ts`,
    original: "attempt.deleted ?? false",
    replacement: "false",
  },
  {
    safeguard: "An undo is synced to other devices",
    file: `${API_SERVICES}/attempt-store.service.ts`,
    original: "set deleted = true, version = ",
    replacement: "set deleted = true, version = version + 0 * ",
  },
  {
    safeguard: "A write is applied once for each idempotency key",
    file: `${API_SERVICES}/write.service.ts`,
    original: "if (!keyHash) return",
    replacement: "if (true) return",
  },
  {
    safeguard: "Changing a parent's links resets their cache",
    file: `${API_SERVICES}/member.service.ts`,
    original: "await resetScopes(db, [parentId]);",
    replacement: "",
  },
  {
    safeguard: "A duplicate message is acknowledged",
    file: `${API_SERVICES}/message.service.ts`,
    original: 'status: "duplicate"',
    replacement: 'status: "refused", code: "conflict"',
  },
  {
    safeguard: "A thread is synced only to its participants",
    file: `${API_SERVICES}/message-read.service.ts`,
    original: "or(eq(threads.coachId, actor.id), eq(threads.parentId, actor.id)),",
    replacement: "",
  },
];
