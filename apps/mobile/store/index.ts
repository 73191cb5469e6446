import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { Services } from "../services";
import { accountSlice } from "./accountSlice";
import { chatReducers, createChatTasks } from "./chat";
import { chosenChildSlice } from "./chosenChildSlice";
import { feedbackReducers } from "./feedback";
import { createVoiceUploader } from "./feedback/voiceUploader";
import type { QueueItem } from "./queueItem";
import { replicaReducer } from "./replicaReducer";
import { createReportTask } from "./reports";
import { createSettingsTask, settingsReducers } from "./settings";
import { type CacheStorage, createCacheStorage } from "./sync/cacheStorage";
import { createSyncLoop, type SyncLoop } from "./sync/loop";
import { syncStatusSlice } from "./syncStatusSlice";
import { videoReducers } from "./video";
import { createUploader } from "./video/uploader";

const reducer = combineReducers({
  account: accountSlice.reducer,
  chosenChild: chosenChildSlice.reducer,
  replica: replicaReducer,
  syncStatus: syncStatusSlice.reducer,
  ...videoReducers,
  ...feedbackReducers,
  ...chatReducers,
  ...settingsReducers,
});

/** Work that runs for as long as an account is open, whichever screen shows. */
export interface BackgroundTask {
  start(accountId: string): void;
  /** May be called when it isn't running. */
  stop(): void | Promise<void>;
  /** On sign-out, after `stop`: removes what the task keeps outside the key-value storage. */
  wipe?(accountId: string): Promise<void>;
}

interface ThunkTools extends Services {
  syncLoop: SyncLoop;
  cacheStorage: CacheStorage;
  serverFaults: WeakMap<QueueItem, number>;
  tasks: BackgroundTask[];
  isRetired?: true;
}

export type RootState = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, ThunkTools, UnknownAction>;
export interface AppStore extends Store<RootState> {
  dispatch: Dispatch;
}

export function createAppStore(services: Services): AppStore {
  const dispatch = ((action: UnknownAction) => store.dispatch(action)) as Dispatch;
  const tools: ThunkTools = {
    ...services,
    syncLoop: createSyncLoop(dispatch, services),
    cacheStorage: createCacheStorage(services),
    serverFaults: new WeakMap(),
    tasks: [],
  };
  const store: AppStore = configureStore({
    reducer,
    devTools: false,
    // The development checks would walk the whole cache on every tap.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: tools }, immutableCheck: false, serializableCheck: false }),
  });
  tools.tasks = [
    createUploader(store, services),
    createVoiceUploader(store, services),
    ...createChatTasks(store, services),
    createSettingsTask(store, services),
    createReportTask(services),
  ];
  return store;
}
