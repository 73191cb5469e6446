import { ApiError } from "@rollaway/contracts";
import { backoffMs } from "../../lib/backoff";
import { describeFailure } from "../../lib/failure";
import type { Services } from "../../services";
import { Unreachable } from "../../services/sync/syncService";
import type { AppStore, BackgroundTask } from "..";
import { syncNow } from "../calls";
import { advanceUpload } from "./advanceUpload";
import { selectAwaitsCreation, selectCanUpload } from "./selectors";
import { amendUpload, eraseUpload, loadUploads } from "./uploadStorage";
import { type Upload, uploadChanged } from "./uploadsSlice";

const RETRIES = 3;
const CONVERSION_POLL_MS = 2000;
const KEPT_DROPPING = "The connection kept dropping. Retry when the signal is better.";

/** Sends clips one at a time, oldest first, beside the sync loop and never in its way. */
export function createUploader(
  { dispatch, getState, subscribe }: AppStore,
  { clock, files }: Services,
): BackgroundTask {
  let running: { controller: AbortController; unsubscribe(): void } | undefined;
  let current: { id: string; controller: AbortController; ended: Promise<void> } | undefined;
  /** Failures in a row, and how far the upload had got at the last one. */
  const setbacks = new Map<string, { count: number; sentBytes: number }>();
  const rests = new Map<string, () => void>();

  function rest(id: string, ms: number): void {
    const cancel = clock.after(ms, () => {
      rests.delete(id);
      review();
    });
    rests.set(id, cancel);
  }

  async function recover(id: string, error: unknown, signal: AbortSignal): Promise<void> {
    // A sync tells a lost connection, which aborts this turn and costs no retry, from a failure of the upload itself.
    if (!signal.aborted) await dispatch(syncNow());
    if (signal.aborted) return;
    const { sentBytes = 0 } = getState().uploads[id] ?? {};
    const last = setbacks.get(id);
    const count = last && sentBytes <= last.sentBytes ? last.count + 1 : 1;
    setbacks.set(id, { count, sentBytes });
    // A server that says "later" is waited for like a connection.
    const isServerAway = error instanceof ApiError && error.code === "unavailable";
    if (count <= RETRIES || isServerAway) return rest(id, backoffMs(count + 1));
    setbacks.delete(id);
    const failure = error instanceof Unreachable ? KEPT_DROPPING : describeFailure(error).title;
    await dispatch(amendUpload(id, { failure }));
  }

  async function takeTurn(upload: Upload, signal: AbortSignal): Promise<void> {
    const { id } = upload;
    if (upload.stage === "ready") {
      dispatch(uploadChanged({ id, isFileRemoved: true }));
      // What can't be removed now is found again on the next start.
      return dispatch(eraseUpload(upload)).catch(() => {});
    }
    try {
      await dispatch(advanceUpload(upload, signal));
      setbacks.delete(id);
      if (!getState().uploads[id]?.failure) rest(id, CONVERSION_POLL_MS);
    } catch (error) {
      await recover(id, error, signal);
    }
  }

  function isDue({ id, stage, viewers, isFileRemoved, failure }: Upload): boolean {
    if (stage === "ready") return viewers === 0 && !isFileRemoved;
    return !failure && !rests.has(id) && selectCanUpload(getState()) && !selectAwaitsCreation(getState(), id);
  }

  function review(): void {
    const state = getState();
    if (current && !(state.uploads[current.id] && selectCanUpload(state))) current.controller.abort();
    const upload = running && !current && Object.values(state.uploads).find(isDue);
    if (!upload) return;
    const controller = new AbortController();
    // Deferred, because the turn dispatches, which calls this again before `current` would be set.
    const ended = Promise.resolve().then(async () => {
      await takeTurn(upload, controller.signal);
      current = undefined;
      review();
    });
    current = { id: upload.id, controller, ended };
  }

  return {
    start(accountId) {
      running ??= { controller: new AbortController(), unsubscribe: subscribe(review) };
      void dispatch(loadUploads(accountId, running.controller.signal));
    },
    async stop() {
      running?.controller.abort();
      running?.unsubscribe();
      running = undefined;
      current?.controller.abort();
      await current?.ended;
      for (const cancel of rests.values()) cancel();
      rests.clear();
    },
    wipe: (accountId) => files.remove(`${accountId}/`),
  };
}
