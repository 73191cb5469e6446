import type { Services } from "../../services";
import type { AppStore, BackgroundTask } from "..";
import { selectMembership } from "../selectors";
import { appearanceSlice } from "./appearance";
import { wipeIfDeleted } from "./deletion";
import { observe } from "./observe";

export const settingsReducers = { appearance: appearanceSlice.reducer };

export function settingsTasks(store: AppStore, { crashes, network }: Services): BackgroundTask[] {
  let endings: (() => void)[] = [];
  // A check that fails is made again when the connection, or the app, next comes back.
  const checkDeletion = (): void => void store.dispatch(wipeIfDeleted()).catch(() => {});
  return [
    {
      start() {
        endings.push(
          observe(store, selectMembership, crashes.tag),
          observe(store, (state) => state.account.expired, checkDeletion),
          network.watch(checkDeletion),
        );
      },
      stop() {
        for (const end of endings) end();
        endings = [];
        crashes.tag(undefined);
      },
    },
  ];
}
