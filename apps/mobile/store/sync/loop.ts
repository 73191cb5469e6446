import { backoffMs } from "../../lib/backoff";
import type { CoreServices } from "../../services";
import { Unreachable } from "../../services/sync/syncService";
import type { Dispatch } from "..";
import { connectionChanged } from "../syncStatusSlice";
import { syncPass } from "./pass";

/** The socket says when to pull. This is the fallback for when it can't. */
const IDLE_PULL_MS = 30_000;
const MEMBERSHIP_CHECK_MS = 5 * 60_000;
/** Quick taps share a request, and the pass stays out of the way of their paint. */
const GATHER_MS = 250;

export interface SyncLoop {
  start(): void;
  /** Resolves once no pass is running. */
  stop(): Promise<void>;
  /** Asks for a pass shortly, unless the loop is backing off. */
  runSoon(): void;
  /** Resolves when a pass that began after this call has ended, well or not. */
  runNow(): Promise<void>;
}

export function createSyncLoop(dispatch: Dispatch, { clock, network }: CoreServices): SyncLoop {
  let running: { controller: AbortController; stopWatching(): void } | undefined;
  let latestPass = Promise.resolve();
  let isPassWaiting = false;
  let timer: { cancel(): void; isIdle: boolean } | undefined;
  let failures = 0;
  let membershipsCheckedAt = Number.NEGATIVE_INFINITY;

  function setTimer(ms: number | null, isIdle = false): void {
    timer?.cancel();
    timer = ms === null ? undefined : { cancel: clock.after(ms, runNow), isIdle };
  }

  async function pass(): Promise<void> {
    isPassWaiting = false;
    setTimer(null);
    const signal = running?.controller.signal;
    if (!signal) return;
    const checkMemberships = Math.abs(clock.now() - membershipsCheckedAt) > MEMBERSHIP_CHECK_MS;
    try {
      await dispatch(syncPass(signal, checkMemberships));
      if (signal.aborted) return;
      if (checkMemberships) membershipsCheckedAt = clock.now();
      failures = 0;
      dispatch(connectionChanged("online"));
      if (!timer) setTimer(IDLE_PULL_MS, true);
    } catch (error) {
      if (signal.aborted) return;
      dispatch(connectionChanged(error instanceof Unreachable ? "offline" : "failing"));
      setTimer(backoffMs(++failures));
    }
  }

  function runNow(): Promise<void> {
    if (!isPassWaiting) latestPass = latestPass.then(pass);
    isPassWaiting = true;
    return latestPass;
  }

  return {
    runNow,
    runSoon() {
      if (running && (!timer || timer.isIdle)) setTimer(GATHER_MS);
    },
    start() {
      running ??= {
        controller: new AbortController(),
        stopWatching: network.watch((connected) => {
          failures = 0;
          if (connected) void runNow();
          else dispatch(connectionChanged("offline"));
        }),
      };
      void runNow();
    },
    stop() {
      running?.controller.abort();
      running?.stopWatching();
      running = undefined;
      setTimer(null);
      return latestPass;
    },
  };
}
