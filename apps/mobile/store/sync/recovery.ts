import { type Attempt, isStaff, MAX_BATCH } from "@rollaway/contracts";
import type { Thunk } from "..";
import { call } from "../calls";
import { nextPlace, requeueItems } from "../queue";
import { QUEUE_FORMAT, type QueueItem } from "../queueItem";
import { acknowledgementsVoided, type Cache } from "../replicaReducer";
import { findRow, type Tables } from "../tables";
import {
  type Comparison,
  lostAttempts,
  lostEndings,
  lostGroundwork,
  lostSessions,
  lostStateChanges,
  type Redo,
} from "./lostWork";
import { pullPages } from "./pages";
import { type DeliveryHandlers, deliverRun, isRefusal, park, pushQueue, type Run } from "./push";

type Step = (comparison: Comparison, signal: AbortSignal) => Thunk<Promise<void>>;

/** A refusal is passed over: another phone has done the same already, or something newer stands. */
function redo(findLost: (comparison: Comparison) => Redo[]): Step {
  return (comparison, signal) => async (dispatch) => {
    for (const [name, input] of findLost(comparison)) {
      await dispatch(call(name, input, { memberId: comparison.memberId, signal })).catch((error) => {
        if (!isRefusal(error)) throw error;
      });
    }
  };
}

// The item takes the attempt's id, so a recovery that is cut short and runs again lists it only once.
function itemOf(attempt: Attempt, memberId: string, place: number): QueueItem {
  const input = { body: { attempts: [attempt] } };
  return { format: QUEUE_FORMAT, id: attempt.id, place, memberId, name: "logAttempts", input, madeAt: attempt.at };
}

const resendAttempts: Step = (comparison, signal) => async (dispatch, getState, tools) => {
  const { queue, notSaved } = getState().replica;
  const listedIds = new Set([...queue, ...notSaved].map((item) => item.id));
  const first = nextPlace(getState(), tools.clock.now());
  const items = lostAttempts(comparison).map((attempt, index) => itemOf(attempt, comparison.memberId, first + index));
  const handlers: DeliveryHandlers = {
    async confirmRefusal(_run, error) {
      if (error.code !== "server_fault") throw error;
      await dispatch(call("deepHealth", {}, { signal }));
    },
    recordResults: (_run, refused) => dispatch(park(refused.filter((item) => !listedIds.has(item.id)))),
  };
  while (items.length > 0) await dispatch(deliverRun(items.splice(0, MAX_BATCH) as Run, handlers, signal));
};

/** The queue is sent before each pull, so some of it met the restored server before what it names was back. */
const replayQueue: Step =
  ({ memberId }, signal) =>
  async (dispatch, getState) => {
    const { notSaved } = getState().replica;
    await dispatch(
      requeueItems(notSaved.filter((item) => item.memberId === memberId && item.refusal.code === "not_found")),
    );
    dispatch(acknowledgementsVoided());
    await dispatch(pushQueue(signal));
  };

const STAFF_STEPS = [redo(lostSessions), resendAttempts, redo(lostEndings), redo(lostStateChanges), replayQueue];

function stepsFor(memberId: string, restored: Tables): Step[] {
  const role = findRow(restored, "members", memberId)?.role;
  if (role === "admin") return [redo(lostGroundwork), ...STAFF_STEPS];
  return role && isStaff(role) ? STAFF_STEPS : [replayQueue];
}

/**
 * Gives a server that was restored from a backup what this phone holds and it lacks, and resolves to the cache that
 * results. The old cache stays in storage until then, so after a failure or a kill all of this happens again.
 */
export function recoverFromRestore(
  memberId: string,
  held: Cache,
  restored: Cache,
  signal: AbortSignal,
): Thunk<Promise<Cache>> {
  return async (dispatch) => {
    let cache = restored;
    for (const step of stepsFor(memberId, restored.tables)) {
      await dispatch(step({ memberId, held: held.tables, restored: cache.tables }, signal));
      const pulled = await dispatch(pullPages(memberId, cache, signal));
      if (pulled.restored) return dispatch(recoverFromRestore(memberId, held, pulled.cache, signal));
      cache = pulled.cache;
    }
    return cache;
  };
}
