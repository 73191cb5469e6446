import { backoffMs } from "../../lib/backoff";
import type { CoreServices } from "../../services";
import type { AppStore, BackgroundTask, RootState } from "..";

interface Try {
  accountId: string;
  key: string;
  signal: AbortSignal;
  /** Makes the next wait short again. */
  onProgress(): void;
}

/**
 * Runs `work` while the state has a key for it, and again with backoff until it is done.
 * It starts afresh when the key changes, the network returns, or the app comes to the front.
 */
export function keepTrying(
  store: AppStore,
  { clock, network }: CoreServices,
  selectKey: (state: RootState) => string | undefined,
  work: (attempt: Try) => Promise<"done" | "again">,
): BackgroundTask {
  let current: { key?: string; controller: AbortController; stopWaiting?(): void } | undefined;
  let subscriptions: (() => void)[] = [];

  function cancel(): void {
    current?.controller.abort();
    current?.stopWaiting?.();
  }

  function restart(accountId: string): void {
    cancel();
    const key = selectKey(store.getState());
    const run: NonNullable<typeof current> = { key, controller: new AbortController() };
    current = run;
    if (key === undefined) return;
    const { signal } = run.controller;
    let failures = 0;
    const onProgress = (): void => {
      failures = 0;
    };
    const attempt = async (): Promise<void> => {
      const outcome = await work({ accountId, key, signal, onProgress }).catch(() => "again");
      if (outcome === "again" && !signal.aborted) run.stopWaiting = clock.after(backoffMs(++failures), attempt);
    };
    void attempt();
  }

  return {
    start(accountId) {
      subscriptions = [
        store.subscribe(() => selectKey(store.getState()) !== current?.key && restart(accountId)),
        network.watch((connected) => connected && restart(accountId)),
      ];
      restart(accountId);
    },
    stop() {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      cancel();
    },
  };
}
