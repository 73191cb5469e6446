import assert from "node:assert/strict";
import { attemptsIn } from "../../store/logging";
import { findRow, rowsOf } from "../../store/tables";

// What a phone's user did, kept apart from the app, and the counts that must follow from it.

export const deedKey = ({ id, deleted }) => `${deleted ? "undo" : "tap"} ${id}`;
export const deedsIn = (items) => new Map(items.flatMap(attemptsIn).map((attempt) => [deedKey(attempt), attempt]));

const tileOf = ({ sessionId, athleteId, skillId }) => `${sessionId} ${athleteId} ${skillId}`;

export function assertCounts(tallies, liveAttempts, complaint) {
  const expected = {};
  for (const attempt of liveAttempts) {
    const [landings, attempts] = expected[tileOf(attempt)] ?? [0, 0];
    expected[tileOf(attempt)] = [landings + Number(attempt.landed), attempts + 1];
  }
  const shown = Object.fromEntries(tallies.map((tally) => [tileOf(tally), [tally.landings, tally.attempts]]));
  for (const tile of Object.keys({ ...expected, ...shown })) {
    const [is, shouldBe] = [shown, expected].map((counts) => (counts[tile] ?? [0, 0]).join(" of "));
    if (is !== shouldBe) assert.fail(`${complaint} shows ${is}, not ${shouldBe}, for ${tile}`);
  }
}

export function createLedger() {
  /** Each tap and undo, in order. `isExcused` marks one that the app is no longer answerable for. */
  const deeds = new Map();

  /** The server's attempts as of the last pull, with the member's own taps and undos that weren't refused. */
  function liveAttempts({ queue, notSaved, views }, member, truth) {
    if (member.role === "parent")
      return truth.attempts.filter(
        ({ athleteId, deleted }) => !deleted && truth.links.includes(`${member.id} ${athleteId}`),
      );
    const [queued, parked] = [queue, notSaved].map(deedsIn);
    const attempts = new Map(truth.attempts.map((attempt) => [attempt.id, attempt]));
    for (const [key, deed] of deeds) {
      deed.wasRefused ||= parked.has(key);
      const isParked = parked.has(key) || parked.has(deedKey({ ...deed.attempt, deleted: true }));
      if (!queued.has(key) && !isParked && !deed.isExcused) queued.set(key, deed.attempt);
    }
    for (const attempt of queued.values()) {
      const known = attempts.get(attempt.id);
      if (!known || (attempt.deleted && known.sessionId === attempt.sessionId)) attempts.set(attempt.id, attempt);
    }
    return [...attempts.values()].filter(
      ({ deleted, sessionId }) => !deleted && findRow(views[member.id], "sessions", sessionId),
    );
  }

  return {
    deeds,
    liveAttempts,
    record: (attempt) => deeds.set(deedKey(attempt), { attempt }),

    markSaved(item) {
      for (const key of deedsIn([item]).keys()) if (deeds.has(key)) deeds.get(key).isSaved = true;
    },

    excuse(isExcused) {
      for (const [key, deed] of deeds) deed.isExcused ||= isExcused(deed, key);
    },

    /** What a restore took from the server is owed only by a phone that still holds it. */
    excuseRolledBack({ queue, notSaved, caches }) {
      const held = deedsIn([...queue, ...notSaved]);
      for (const { tables } of Object.values(caches))
        for (const row of rowsOf(tables, "attempts")) held.set(deedKey(row), row).set(deedKey({ id: row.id }), row);
      this.excuse((deed, key) => deed.precedesRestore && !held.has(key));
    },
  };
}
