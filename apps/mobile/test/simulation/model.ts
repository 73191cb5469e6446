import { attemptGroup } from "@rollaway/contracts";
import { closedReason } from "@rollaway/progress";
import { attemptsIn } from "../../store/logging";
import { isCall } from "../../store/queueItem";
import { findRow, rowsOf } from "../../store/tables";
import { isParentLinked } from "./academy";

const getAttemptKey = ({ id, deleted }) => `${deleted ? "undo" : "tap"} ${id}`;
export const getTapKey = ({ id }) => getAttemptKey({ id, deleted: false });
export const getUndoKey = ({ id }) => getAttemptKey({ id, deleted: true });
export const getMessageKey = ({ id }) => `message ${id}`;

export function getMessages(queueItem) {
  return isCall(queueItem, "sendMessages") ? queueItem.input.body.messages : [];
}

export function indexAttempts(queueItems) {
  return new Map(queueItems.flatMap(attemptsIn).map((attempt) => [getAttemptKey(attempt), attempt]));
}

/** The keys of the taps, undos and messages in `queueItems`. */
export function getWriteKeys(queueItems) {
  return new Set([...indexAttempts(queueItems).keys(), ...queueItems.flatMap(getMessages).map(getMessageKey)]);
}

export function canReadMessage(snapshot, memberId, { coachId, parentId, athleteId }) {
  return memberId === coachId || (memberId === parentId && isParentLinked(snapshot, parentId, athleteId));
}

/** A pull counts a locked session's attempts without sending their rows, so the app cannot apply an undo to them. */
function isLockedAndUncached({ tables, serverTime }, attempt) {
  const session = findRow(tables, "sessions", attempt.sessionId);
  const isLocked = session && closedReason(session, Date.parse(serverTime));
  return isLocked && !findRow(tables, "attempts", attempt.id, attemptGroup(attempt));
}

interface RecordedWrite {
  key: string;
  attempt?: object;
  message?: object;
  /** Its queue item reached the phone's storage. */
  isSaved?: boolean;
  /** It has been in "Not saved". */
  wasRefused?: boolean;
  wasAcknowledged?: boolean;
  precedesRestore?: boolean;
  /** It may be lost: the app was killed before the save ended, the user discarded it, or a restore rolled it back. */
  isExempt?: boolean;
}

/** The reference model of one phone: its user's writes, recorded outside the app, and what the app must then show. */
export function createModel() {
  const writes: RecordedWrite[] = [];

  function setFlag(flag, keys) {
    for (const write of writes) if (keys.has(write.key)) write[flag] = true;
  }

  function exemptWrites(predicate) {
    for (const write of writes) write.isExempt ||= predicate(write);
  }

  /** The writes that must be on screen, whether they are still queued or already pulled. */
  function getAcceptedWrites(notSaved) {
    const refusedKeys = getWriteKeys(notSaved);
    const isRefused = ({ key, attempt }) => refusedKeys.has(key) || (attempt && refusedKeys.has(getUndoKey(attempt)));
    return writes.filter((write) => !write.isExempt && !isRefused(write));
  }

  return {
    writes,
    exemptWrites,
    recordAttempt: (attempt) => writes.push({ key: getAttemptKey(attempt), attempt }),
    recordMessage: (message) => writes.push({ key: getMessageKey(message), message }),
    markSaved: (queueItem) => setFlag("isSaved", getWriteKeys([queueItem])),
    markDiscarded: (queueItems) => setFlag("isExempt", getWriteKeys(queueItems)),

    recordResponses({ queue, acknowledged, notSaved, caches }) {
      setFlag("wasAcknowledged", getWriteKeys(queue.filter((item) => acknowledged[item.id])));
      setFlag("wasRefused", getWriteKeys(notSaved));
      // A pull answered before a restore can arrive after it, and settle a locked session's taps without their rows.
      for (const cache of Object.values(caches))
        exemptWrites(
          ({ attempt, precedesRestore, wasAcknowledged }) =>
            attempt && precedesRestore && wasAcknowledged && isLockedAndUncached(cache, attempt),
        );
    },

    /** After a restore, a phone must resend only its queue and the attempts that are still in its cache. */
    exemptRolledBackWrites({ queue, notSaved, caches }) {
      const localKeys = getWriteKeys([...queue, ...notSaved]);
      for (const { tables } of Object.values(caches))
        for (const attempt of rowsOf(tables, "attempts")) localKeys.add(getAttemptKey(attempt)).add(getTapKey(attempt));
      exemptWrites((write) => write.precedesRestore && !localKeys.has(write.key));
    },

    /** The undeleted attempts that `member` must see: those in `snapshot`, with the phone's own writes applied. */
    getExpectedAttempts({ queue, notSaved, caches, views }, member, snapshot) {
      if (member.role === "parent")
        return snapshot.attempts.filter((row) => !row.deleted && isParentLinked(snapshot, member.id, row.athleteId));
      const localAttempts = indexAttempts(queue);
      for (const { key, attempt } of getAcceptedWrites(notSaved))
        if (attempt && !localAttempts.has(key)) localAttempts.set(key, attempt);
      const attemptsById = new Map(snapshot.attempts.map((attempt) => [attempt.id, attempt]));
      for (const attempt of localAttempts.values()) {
        const existing = attemptsById.get(attempt.id);
        if (snapshot.attempts.includes(existing) && isLockedAndUncached(caches[member.id], existing)) continue;
        const deletesExisting = attempt.deleted && existing?.sessionId === attempt.sessionId;
        if (!existing || deletesExisting) attemptsById.set(attempt.id, attempt);
      }
      return [...attemptsById.values()].filter(
        ({ deleted, sessionId }) => !deleted && findRow(views[member.id], "sessions", sessionId),
      );
    },

    getExpectedMessageIds({ queue, notSaved }, member, snapshot) {
      const accepted = getAcceptedWrites(notSaved).flatMap((write) => write.message ?? []);
      const readable = [...snapshot.messages, ...accepted].filter((row) => canReadMessage(snapshot, member.id, row));
      const queued = queue.filter((item) => item.memberId === member.id).flatMap(getMessages);
      return [...new Set([...readable, ...queued].map((message) => message.id))];
    },
  };
}
