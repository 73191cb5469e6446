import type { Services } from "../../services";
import type { AppStore, BackgroundTask } from "..";
import { selectMembership } from "../selectors";
import { appearanceSlice } from "./appearance";
import { wipeDeletedAccount } from "./deletion";
import { observeStore } from "./observeStore";

export const settingsReducers = { appearance: appearanceSlice.reducer };

export function createSettingsTask(store: AppStore, { crashes, network }: Services): BackgroundTask {
  let unsubscribers: (() => void)[] = [];
  // A failed check is repeated at the next network change or app launch.
  const checkDeletion = (): void => void store.dispatch(wipeDeletedAccount()).catch(() => {});
  return {
    start() {
      unsubscribers.push(
        observeStore(store, selectMembership, crashes.setTags),
        observeStore(store, (state) => state.account.expired, checkDeletion),
        network.watch(checkDeletion),
      );
    },
    stop() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      unsubscribers = [];
      crashes.setTags(undefined);
    },
  };
}
