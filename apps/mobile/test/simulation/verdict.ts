import assert from "node:assert/strict";
import { COLLECTION_NAMES, collections } from "@rollaway/contracts";
import { closedReason, lastOutcomes } from "@rollaway/progress";
import { attemptsIn } from "../../store/logging";
import { cachePrefix } from "../../store/storageKeys";
import { findRow, rowsOf } from "../../store/tables";
import { assertCounts, deedKey, deedsIn } from "./ledger";

// What must hold once the faults have stopped and the phones have gone quiet.

function checkNothingLost({ academy }, { name, device, ledger }) {
  const parked = deedsIn(device.getState().replica.notSaved);
  for (const [key, { attempt, isExcused }] of ledger.deeds) {
    const stored = academy.truth.attempts.find(({ id }) => id === attempt.id);
    for (const field of stored ? ["athleteId", "skillId", "landed"] : [])
      assert.equal(stored[field], attempt[field], `tap changed: ${name}, ${key}`);
    if (isExcused) continue;
    const parkedUndo = parked.get(deedKey({ ...attempt, deleted: true }));
    if (!attempt.deleted) assert.ok(stored || parked.has(key) || parkedUndo, `tap lost: ${name}, ${key}`);
    else
      assert.ok(
        !stored || stored.deleted || parkedUndo?.sessionId === stored.sessionId,
        `undone attempt is back: ${name}, ${key}`,
      );
  }
}

function checkTapOrder({ academy }, { name, ledger, hasClockJumped }) {
  // A tap dated in the future by a clock that jumped since the last pull, and then refused, is dated by its retry.
  const tapped = [...ledger.deeds].flatMap(([key, deed]) =>
    hasClockJumped && (deed.wasRefused || deed.precedesRestore) ? [] : key,
  );
  const stored = academy.truth.attempts.flatMap((attempt) => (attempt.deleted ? [] : deedKey(attempt)));
  const among = (keys, others) => keys.filter((key) => others.includes(key) && !ledger.deeds.get(key).isExcused);
  assert.deepEqual(among(stored, tapped), among(tapped, stored), `taps out of order: ${name}`);
}

function checkQueueDrained({ troubles }, { name, device, disk }) {
  const { queue, notSaved } = device.getState().replica;
  assert.equal(queue.length, 0, `queue stuck: ${name}`);
  for (const key of [...disk.values.keys()].filter((stored) => stored.includes("/queue/")))
    assert.ok(
      notSaved.some(({ id }) => key.endsWith(id)),
      `queue stuck: ${name} still stores ${key}`,
    );
  const causes = {
    session_cancelled: true,
    session_locked: troubles.has("sees finished sessions lock"),
    not_a_member: troubles.has("sees a member removed"),
    server_fault: troubles.has("holds an item that the server chokes on"),
    not_found: troubles.size > 0,
  };
  for (const item of notSaved) {
    // Edits and undos can clash with another phone's. A tap can't.
    const mayClash = attemptsIn(item).every((attempt) => attempt.deleted);
    assert.ok(
      { ...causes, conflict: mayClash }[item.refusal.code],
      `refused for no reason: ${name}, ${item.refusal.code}`,
    );
  }
}

const everyRow = (tables) => JSON.stringify(COLLECTION_NAMES.map((name) => rowsOf(tables ?? {}, name)));

function checkPrivacy({ academy }, { name, device, disk }) {
  const { caches } = device.getState().replica;
  const { links, removedIds } = academy.truth;
  for (const memberId of [...academy.parentIds, ...removedIds]) {
    const stored = [...disk.values].filter(([key]) => key.startsWith(cachePrefix(memberId)));
    const held = stored.join() + everyRow(caches[memberId]?.tables);
    for (const { id, display_name } of academy.athletes) {
      const maySee = links.includes(`${memberId} ${id}`) && !removedIds.includes(memberId);
      assert.ok(maySee || !(held.includes(id) || held.includes(display_name)), `holds what it may not see: ${name}`);
    }
  }
}

// Outcomes beyond the mastery window are sent only while they can be undone.
const comparable = (row) => (row.recent ? { ...row, recent: lastOutcomes(row.recent, 10) } : row);

async function checkAgreement({ academy, server }, { name, device, userId }) {
  const { account, replica } = device.getState();
  for (const member of account.account.members) {
    const view = replica.views[member.id];
    const { changes } = await academy.callAs(userId, "pull", { query: {} }, member.id);
    for (const collection of COLLECTION_NAMES) {
      const { groupOf, keyOf } = collections[collection];
      const byKey = (rows) => Object.fromEntries(rows.map((row) => [groupOf(row) + keyOf(row), comparable(row)]));
      // A locked session's attempts are no longer sent, and a phone may keep those that it had.
      const isCurrent = (row) =>
        collection !== "attempts" || !closedReason(findRow(view, "sessions", row.sessionId), server.now);
      const held = rowsOf(view, collection).filter(isCurrent);
      assert.deepEqual(
        byKey(held),
        byKey(changes[collection] ?? []),
        `disagrees with the server: ${name}, ${collection}`,
      );
    }
    const live = academy.truth.attempts.filter((attempt) => !attempt.deleted);
    if (member.role !== "parent") assertCounts(changes.tallies ?? [], live, "wrong count: the server");
  }
}

export async function checkOutcome(scene) {
  for (const { id } of scene.academy.truth.attempts)
    assert.ok(
      scene.phones.some(({ ledger }) => ledger.deeds.has(deedKey({ id }))),
      `attempt that nobody tapped: ${id}`,
    );
  for (const phone of scene.phones)
    for (const check of [checkQueueDrained, checkNothingLost, checkTapOrder, checkPrivacy, checkAgreement])
      await check(scene, phone);
}
