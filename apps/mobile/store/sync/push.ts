import { ApiError, type BatchResult, type Endpoint, endpoints, MAX_BATCH } from "@rollaway/contracts";
import type { RootState, Thunk } from "..";
import { call } from "../calls";
import { storeItems } from "../queue";
import { dependentsOf, type QueueItem, type Refusal, type RefusedItem } from "../queueItem";
import { itemsAcknowledged, itemsRefused } from "../replicaReducer";

/** Items that go in one request: a single call, or neighbours that make a batch. */
export type Run = [QueueItem, ...QueueItem[]];

const FAULTS_BEFORE_PARKING = 3;
const WORTH_RETRYING = [401, 429, 503];
const DEPENDENT: Refusal = { code: "conflict", message: "It depends on another change that wasn't saved." };

export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !WORTH_RETRYING.includes(error.status);
}

/** A new session can clash only over its id, so it is there: after a restore, another phone may have put it back. */
function isAlreadyDone({ name }: QueueItem, { code }: ApiError): boolean {
  return name === "createSession" && code === "conflict";
}

function batchField({ name }: QueueItem): string | undefined {
  return (endpoints[name] as Endpoint).batch;
}

function unanswered({ replica }: RootState): QueueItem[] {
  return replica.queue.filter((item) => !replica.acknowledged[item.id]);
}

function firstRun([first, ...rest]: QueueItem[]): Run | undefined {
  if (!first) return undefined;
  const room = rest.slice(0, batchField(first) ? MAX_BATCH - 1 : 0);
  const end = room.findIndex((item) => item.name !== first.name || item.memberId !== first.memberId);
  return [first, ...(end < 0 ? room : room.slice(0, end))];
}

/** Resolves to the items that the server turned down one by one. */
function send(run: Run, signal: AbortSignal): Thunk<Promise<RefusedItem[]>> {
  return async (dispatch) => {
    const [{ id, name, input, memberId }] = run;
    const field = batchField(run[0]);
    if (!field) {
      await dispatch(call(name, input, { memberId, idempotencyKey: id, signal }));
      return [];
    }
    const rows = run.map((item) => (item.input as { body: Record<string, unknown[]> }).body[field] ?? []);
    const reply: unknown = await dispatch(call(name, { body: { [field]: rows.flat() } }, { memberId, signal }));
    const results = [...(reply as { results: BatchResult[] }).results];
    return run.flatMap((item, index) => {
      const refused = results.splice(0, rows[index]?.length ?? 0).find((result) => result.status === "refused");
      if (!refused) return [];
      const { code, message } = new ApiError(refused.code ?? "refused", refused.error);
      return [{ ...item, refusal: { code, message } }];
    });
  };
}

export function park(refused: RefusedItem[]): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (refused.length === 0) return;
    const dependents = dependentsOf(refused, unanswered(getState())).map((item) => ({ ...item, refusal: DEPENDENT }));
    dispatch(itemsRefused([...refused, ...dependents]));
    // `dependents` are written first, so an interrupted write can't leave one queued without its prerequisite.
    await dispatch(storeItems([...dependents, ...refused]));
  };
}

/** Rejects unless the fault is the items' own: they keep getting it from a server that is otherwise well. */
function requireLastingFault(run: Run, fault: ApiError, signal: AbortSignal): Thunk<Promise<void>> {
  return async (dispatch, _getState, { serverFaults }) => {
    const counts = run.map((item) => {
      const count = (serverFaults.get(item) ?? 0) + 1;
      serverFaults.set(item, count);
      return count;
    });
    if (Math.max(...counts) < FAULTS_BEFORE_PARKING) throw fault;
    await dispatch(call("deepHealth", {}, { signal }));
  };
}

export interface DeliveryHandlers {
  /** Rejects if `error`, the reply to the whole of `run`, must not be attributed to its items. */
  confirmRefusal(run: Run, error: ApiError): Promise<void>;
  /** Called for each answered part of a run. Items that aren't in `refused` were accepted. */
  recordResults(run: Run, refused: RefusedItem[]): Promise<void>;
}

/** Sends `run`. A refused batch is bisected, so that one bad item doesn't fail the others. */
export function deliverRun(run: Run, handlers: DeliveryHandlers, signal: AbortSignal): Thunk<Promise<void>> {
  return async (dispatch) => {
    try {
      await handlers.recordResults(run, await dispatch(send(run, signal)));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (isAlreadyDone(run[0], error)) return handlers.recordResults(run, []);
      await handlers.confirmRefusal(run, error);
      if (run.length === 1 || error.status === 403) {
        const refused = run.map((item) => ({ ...item, refusal: { code: error.code, message: error.message } }));
        return handlers.recordResults(run, refused);
      }
      const middle = Math.ceil(run.length / 2);
      await dispatch(deliverRun(run.slice(0, middle) as Run, handlers, signal));
      await dispatch(deliverRun(run.slice(middle) as Run, handlers, signal));
    }
  };
}

/** Gets an answer for every item that is queued now, or rejects. Later items wait, so steady tapping can't starve the pull. */
export function pushQueue(signal: AbortSignal): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const handlers: DeliveryHandlers = {
      async confirmRefusal(run, error) {
        if (error.code === "server_fault") await dispatch(requireLastingFault(run, error, signal));
      },
      async recordResults(run, refused) {
        const refusedIds = new Set(refused.map((item) => item.id));
        dispatch(itemsAcknowledged(run.map((item) => item.id).filter((id) => !refusedIds.has(id))));
        await dispatch(park(refused));
      },
    };
    const due = new Set(getState().replica.queue);
    const nextRun = (): Run | undefined => firstRun(unanswered(getState()).filter((item) => due.has(item)));
    for (let run = nextRun(); run; run = nextRun()) await dispatch(deliverRun(run, handlers, signal));
  };
}
