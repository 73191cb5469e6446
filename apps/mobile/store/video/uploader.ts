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
import { clipDeleted, type Upload, uploadChanged } from "./uploadsSlice";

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
  const failures = new Map<string, { count: number; sentBytes: number }>();
  const delayTimers = new Map<string, () => void>();

  function delayUpload(id: string, ms: number): void {
    const cancel = clock.after(ms, () => {
      delayTimers.delete(id);
      scheduleNext();
    });
    delayTimers.set(id, cancel);
  }

  async function handleFailure(id: string, error: unknown, signal: AbortSignal): Promise<void> {
    // A sync tells a lost connection, which aborts `signal` and costs no retry, from a failure of the upload itself.
    if (!signal.aborted) await dispatch(syncNow());
    if (signal.aborted) return;
    const { sentBytes = 0 } = getState().uploads[id] ?? {};
    const last = failures.get(id);
    const count = last && sentBytes <= last.sentBytes ? last.count + 1 : 1;
    failures.set(id, { count, sentBytes });
    // A server that says "later" is waited for like a connection.
    const isServerAway = error instanceof ApiError && error.code === "unavailable";
    if (count <= RETRIES || isServerAway) return delayUpload(id, backoffMs(count + 1));
    failures.delete(id);
    const failure = error instanceof Unreachable ? KEPT_DROPPING : describeFailure(error).title;
    await dispatch(amendUpload(id, { failure }));
  }

  function hasMembershipEnded({ memberId }: Upload): boolean {
    const { account } = getState().account;
    return account !== undefined && !account.members.some((member) => member.id === memberId);
  }

  async function processUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    const { id } = upload;
    if (hasMembershipEnded(upload)) {
      dispatch(clipDeleted(id));
      return dispatch(eraseUpload(upload)).catch(() => {});
    }
    if (upload.stage === "ready") {
      dispatch(uploadChanged({ id, isFileRemoved: true }));
      // What can't be removed now is found again on the next start.
      return dispatch(eraseUpload(upload)).catch(() => {});
    }
    try {
      await dispatch(advanceUpload(upload, signal));
      failures.delete(id);
      if (!getState().uploads[id]?.failure) delayUpload(id, CONVERSION_POLL_MS);
    } catch (error) {
      await handleFailure(id, error, signal);
    }
  }

  function isDue(upload: Upload): boolean {
    const { id, stage, viewers, isFileRemoved, failure } = upload;
    if (hasMembershipEnded(upload)) return true;
    if (stage === "ready") return viewers === 0 && !isFileRemoved;
    return !failure && !delayTimers.has(id) && selectCanUpload(getState()) && !selectAwaitsCreation(getState(), id);
  }

  function scheduleNext(): void {
    const state = getState();
    if (current && !(state.uploads[current.id] && selectCanUpload(state))) current.controller.abort();
    const upload = running && !current && Object.values(state.uploads).find(isDue);
    if (!upload) return;
    const controller = new AbortController();
    // Deferred, because `processUpload` dispatches, which calls this again before `current` would be set.
    const ended = Promise.resolve().then(async () => {
      await processUpload(upload, controller.signal);
      current = undefined;
      scheduleNext();
    });
    current = { id: upload.id, controller, ended };
  }

  return {
    start(accountId) {
      running ??= { controller: new AbortController(), unsubscribe: subscribe(scheduleNext) };
      void dispatch(loadUploads(accountId, running.controller.signal));
    },
    async stop() {
      running?.controller.abort();
      running?.unsubscribe();
      running = undefined;
      current?.controller.abort();
      await current?.ended;
      for (const cancel of delayTimers.values()) cancel();
      delayTimers.clear();
    },
    wipe: (accountId) => files.remove(`${accountId}/`),
  };
}
