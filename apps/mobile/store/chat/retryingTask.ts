import { backoffMs } from "../../lib/backoff";
import type { CoreServices } from "../../services";
import type { AppStore, BackgroundTask, RootState } from "..";

export interface TaskRun {
  accountId: string;
  key: string;
  signal: AbortSignal;
  resetBackoff(): void;
}

interface RetryingTaskOptions {
  /** The task is idle while this returns undefined. */
  selectKey(state: RootState): string | undefined;
  /** A rejection counts as "retry". */
  runTask(run: TaskRun): Promise<"done" | "retry">;
}

/**
 * Calls `runTask`, with backoff between retries, until it is done.
 * It restarts when the key changes, the network reconnects, or the app returns to the foreground.
 */
export function createRetryingTask(
  store: AppStore,
  { clock, network }: CoreServices,
  { selectKey, runTask }: RetryingTaskOptions,
): BackgroundTask {
  let currentKey: string | undefined;
  let controller: AbortController | undefined;
  let cancelRetryTimer: (() => void) | undefined;
  let failureCount = 0;
  let unsubscribers: (() => void)[] = [];

  function resetBackoff(): void {
    failureCount = 0;
  }

  function cancelRun(): void {
    controller?.abort();
    cancelRetryTimer?.();
  }

  async function runWithRetry(run: TaskRun): Promise<void> {
    const outcome = await runTask(run).catch(() => "retry");
    if (outcome === "done" || run.signal.aborted) return;
    failureCount++;
    cancelRetryTimer = clock.after(backoffMs(failureCount), () => runWithRetry(run));
  }

  function restartRun(accountId: string): void {
    cancelRun();
    resetBackoff();
    currentKey = selectKey(store.getState());
    if (currentKey === undefined) return;
    controller = new AbortController();
    void runWithRetry({ accountId, key: currentKey, signal: controller.signal, resetBackoff });
  }

  return {
    start(accountId) {
      unsubscribers = [
        store.subscribe(() => {
          if (selectKey(store.getState()) !== currentKey) restartRun(accountId);
        }),
        network.watch((isConnected) => {
          if (isConnected) restartRun(accountId);
        }),
      ];
      restartRun(accountId);
    },
    stop() {
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
      cancelRun();
    },
  };
}
