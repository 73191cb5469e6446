import assert from "node:assert/strict";
import { COLLECTION_NAMES, collections } from "@rollaway/contracts";
import { closedReason, lastOutcomes } from "@rollaway/progress";
import { attemptsIn } from "../../store/logging";
import { cachePrefix } from "../../store/storageKeys";
import { findRow, rowsOf } from "../../store/tables";
import { isParentLinked } from "./academy";
import {
  canReadMessage,
  getMessageKey,
  getMessages,
  getTapKey,
  getUndoKey,
  getWriteKeys,
  indexAttempts,
} from "./model";

// Each assertion message is "<violation>: <details>".

const getTallyKey = ({ sessionId, athleteId, skillId }) => `${sessionId} ${athleteId} ${skillId}`;

function assertTalliesMatch(sourceName, tallies, expectedAttempts) {
  const talliesByKey = new Map(tallies.map((tally) => [getTallyKey(tally), tally]));
  const expectedByKey = new Map();
  for (const attempt of expectedAttempts) {
    const key = getTallyKey(attempt);
    const { landings = 0, attempts = 0 } = expectedByKey.get(key) ?? {};
    expectedByKey.set(key, { landings: landings + Number(attempt.landed), attempts: attempts + 1 });
  }
  const formatTally = ({ landings = 0, attempts = 0 } = {}) => `${landings} of ${attempts}`;
  for (const key of new Set([...talliesByKey.keys(), ...expectedByKey.keys()])) {
    const actual = formatTally(talliesByKey.get(key));
    const expected = formatTally(expectedByKey.get(key));
    if (actual !== expected) assert.fail(`wrong count: ${sourceName} has ${actual}, expected ${expected}, for ${key}`);
  }
}

/** Must hold for every store state, because a screen can render any of them. */
export function assertStateInvariants({ academy }, { name, model, wasSignInRevoked }, { account, replica }) {
  assert.ok(!account.expired || wasSignInRevoked, `unexpected sign-out: ${name}`);
  for (const member of account.account?.members ?? []) {
    const view = replica.views[member.id];
    if (!view) continue;
    const snapshot = academy.snapshotsByCursor.get(replica.caches[member.id].cursor);
    assertTalliesMatch(name, rowsOf(view, "tallies"), model.getExpectedAttempts(replica, member, snapshot));
    const messageIds = rowsOf(view, "messages").map((message) => message.id);
    const actual = messageIds.sort().join();
    const expected = model.getExpectedMessageIds(replica, member, snapshot).sort().join();
    if (actual !== expected) assert.fail(`wrong messages: ${name} has [${actual}], expected [${expected}]`);
  }
}

function assertFailedSavesReported({ name, device, model }) {
  const { replica, syncStatus } = device.getState();
  const keysShownAsSaved = getWriteKeys(replica.queue.filter(({ id }) => !syncStatus.unstoredIds.includes(id)));
  for (const key of keysShownAsSaved) {
    const writes = model.writes.filter((write) => write.key === key);
    const isUnsaved = writes.length > 0 && writes.every((write) => !write.isSaved && !write.wasAcknowledged);
    assert.ok(!isUnsaved, `failed save not reported: ${name}, ${key}`);
  }
}

/** After a restart, an older cache would lack the taps that have left the queue since it was written. */
function assertStoredCacheCurrent({ name, device, storage }) {
  for (const [memberId, { cursor }] of Object.entries(device.getState().replica.caches)) {
    const manifest = storage.entries.get(`${cachePrefix(memberId)}manifest`);
    assert.ok(!manifest || manifest.includes(cursor), `stale cache in storage: ${name}, member ${memberId}`);
  }
}

/** Must hold whenever the phone's storage has no pending calls. */
export function assertStorageInvariants(phone) {
  assertFailedSavesReported(phone);
  assertStoredCacheCurrent(phone);
}

function assertQueueDrained(_simulation, { name, device, storage }) {
  const { queue, notSaved } = device.getState().replica;
  assert.equal(queue.length, 0, `queue not drained: ${name}`);
  for (const key of storage.entries.keys()) {
    const isStaleItem = key.includes("/queue/") && !notSaved.some(({ id }) => key.endsWith(id));
    assert.ok(!isStaleItem, `queue not drained: ${name} still stores ${key}`);
  }
}

function assertRefusalsExpected({ injectedFaults }, { name, device }) {
  for (const item of device.getState().replica.notSaved) {
    const isMessage = getMessages(item).length > 0;
    const isTap = attemptsIn(item).some((attempt) => !attempt.deleted);
    const isExpectedByCode = {
      session_cancelled: true,
      session_locked: injectedFaults.has("lockFinishedSessions"),
      not_a_member: injectedFaults.has("removeMember"),
      server_fault: injectedFaults.has("failQueuedItem"),
      not_found: injectedFaults.size > 0,
      // Edits and undos can conflict with another phone's. A tap gets this code only if its new session was refused.
      conflict: isTap ? injectedFaults.has("removeMember") || injectedFaults.has("failQueuedItem") : !isMessage,
      // The simulated user also writes about athletes to whom the parent is not linked.
      refused: isMessage,
    };
    assert.ok(isExpectedByCode[item.refusal.code], `unexpected refusal: ${name}, ${item.name}, ${item.refusal.code}`);
  }
}

function assertNoAttemptLost({ academy }, { name, device, model }) {
  const refusedAttempts = indexAttempts(device.getState().replica.notSaved);
  const isRemovedCoach = device.getState().account.account.members.every(({ role }) => role === "parent");
  for (const { key, attempt, isExempt, precedesRestore, wasAcknowledged } of model.writes.filter(
    (write) => write.attempt,
  )) {
    const stored = academy.snapshot.attempts.find(({ id }) => id === attempt.id);
    for (const field of ["athleteId", "skillId", "landed"])
      assert.ok(!stored || stored[field] === attempt[field], `attempt changed: ${name}, ${key}, ${field}`);
    // A removed coach's phone wipes its cache, so it can't resend what a restore rolled back.
    if (isExempt || (isRemovedCoach && precedesRestore && wasAcknowledged)) continue;
    const refusedUndo = refusedAttempts.get(getUndoKey(attempt));
    if (attempt.deleted)
      assert.ok(!stored || stored.deleted || refusedUndo?.sessionId === stored.sessionId, `undo lost: ${name}, ${key}`);
    else assert.ok(stored || refusedAttempts.has(key) || refusedUndo, `tap lost: ${name}, ${key}`);
  }
}

function assertNoMessageLost({ academy }, { name, device, model }) {
  const refusedKeys = getWriteKeys(device.getState().replica.notSaved);
  for (const { key, message, isExempt } of model.writes.filter((write) => write.message)) {
    const stored = academy.snapshot.messages.find(({ id }) => id === message.id);
    if (stored) assert.deepEqual(stored, { ...stored, ...message }, `message changed: ${name}, ${key}`);
    else assert.ok(isExempt || refusedKeys.has(key), `message lost: ${name}, ${key}`);
  }
}

/** Compares the order of the keys that occur in both `storedKeys` and `writes`. */
function assertSameOrder(storedKeys, writes, message) {
  const writtenKeys = writes.filter((write) => !write.isExempt).map((write) => write.key);
  const actual = storedKeys.filter((key) => writtenKeys.includes(key));
  const expected = writtenKeys.filter((key) => storedKeys.includes(key));
  assert.deepEqual(actual, expected, message);
}

function assertTapOrder({ academy }, { name, model, hasClockChanged }) {
  // The server clamps a future timestamp to the arrival time, which for a resent tap is after later taps.
  const writes = model.writes.filter((write) => !(hasClockChanged && (write.wasRefused || write.precedesRestore)));
  const storedKeys = academy.snapshot.attempts.filter((attempt) => !attempt.deleted).map(getTapKey);
  assertSameOrder(storedKeys, writes, `taps out of order: ${name}`);
}

function assertMessageOrder({ academy }, { name, model }) {
  const { messages } = academy.snapshot;
  // A message that is retried from "Not saved" is appended to its thread.
  const writes = model.writes.filter((write) => !write.wasRefused);
  for (const threadId of new Set(messages.map((message) => message.threadId))) {
    const storedKeys = messages.filter((message) => message.threadId === threadId).map(getMessageKey);
    assertSameOrder(storedKeys, writes, `messages out of order: ${name}, thread ${threadId}`);
  }
}

/** Everything that the phone has cached for `memberId`, in storage and in memory. */
function serializeCache({ device, storage }, memberId) {
  const tables = device.getState().replica.caches[memberId]?.tables ?? {};
  const storedEntries = [...storage.entries].filter(([key]) => key.startsWith(cachePrefix(memberId)));
  return JSON.stringify([storedEntries, COLLECTION_NAMES.map((collection) => rowsOf(tables, collection))]);
}

function assertNoUnauthorizedData({ academy }, phone) {
  const { snapshot, parentIds, athletes } = academy;
  const currentIds = phone.device.getState().account.account.members.map((member) => member.id);
  for (const memberId of [...currentIds, ...snapshot.removedMemberIds]) {
    const cacheText = serializeCache(phone, memberId);
    const isActive = !snapshot.removedMemberIds.includes(memberId);
    for (const { id, display_name } of athletes) {
      const canRead = isActive && (!parentIds.includes(memberId) || isParentLinked(snapshot, memberId, id));
      const isCached = cacheText.includes(id) || cacheText.includes(display_name);
      assert.ok(canRead || !isCached, `unauthorized data: ${phone.name} caches athlete ${id}`);
    }
    for (const message of snapshot.messages) {
      const canRead = isActive && canReadMessage(snapshot, memberId, message);
      const isCached = cacheText.includes(message.body);
      assert.ok(canRead || !isCached, `unauthorized data: ${phone.name} caches message ${message.id}`);
    }
  }
}

function indexRows(collection, rows) {
  const { groupOf, keyOf } = collections[collection];
  // The server sends outcomes beyond the mastery window only while they can be undone.
  const normalizeRow = (row) => (row.recent ? { ...row, recent: lastOutcomes(row.recent, 10) } : row);
  return Object.fromEntries(rows.map((row) => [groupOf(row) + keyOf(row), normalizeRow(row)]));
}

/** The view that the phone built from incremental pulls must equal a first sync. */
async function assertConverged({ academy, server }, { name, device, userId }) {
  const { account, replica } = device.getState();
  for (const member of account.account.members) {
    const view = replica.views[member.id];
    const { changes } = await academy.callAsUser(userId, "pull", { query: {} }, member.id);
    for (const collection of COLLECTION_NAMES) {
      let rows = rowsOf(view, collection);
      // A first sync omits the attempts of a locked session, while a phone keeps those that it has.
      if (collection === "attempts")
        rows = rows.filter((row) => !closedReason(findRow(view, "sessions", row.sessionId), server.now));
      const expected = indexRows(collection, changes[collection] ?? []);
      assert.deepEqual(indexRows(collection, rows), expected, `replica diverged: ${name}, ${collection}`);
    }
    const undeletedAttempts = academy.snapshot.attempts.filter((attempt) => !attempt.deleted);
    if (member.role !== "parent") assertTalliesMatch("the server", changes.tallies ?? [], undeletedAttempts);
  }
}

function assertNoUnknownWrites({ academy: { snapshot }, phones }) {
  const recordedKeys = new Set(phones.flatMap(({ model }) => model.writes.map((write) => write.key)));
  for (const key of [...snapshot.attempts.map(getTapKey), ...snapshot.messages.map(getMessageKey)])
    assert.ok(recordedKeys.has(key), `unknown write: the server has ${key}, which no phone made`);
}

const PHONE_ASSERTIONS = [
  assertQueueDrained,
  assertRefusalsExpected,
  assertNoAttemptLost,
  assertNoMessageLost,
  assertTapOrder,
  assertMessageOrder,
  assertNoUnauthorizedData,
  assertConverged,
];

/** Must hold once fault injection has stopped and every phone is idle. */
export async function assertFinalInvariants(simulation) {
  assertNoUnknownWrites(simulation);
  for (const phone of simulation.phones) for (const assertion of PHONE_ASSERTIONS) await assertion(simulation, phone);
}
