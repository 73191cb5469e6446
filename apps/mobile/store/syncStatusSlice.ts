import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { accountClosed } from "./accountSlice";
import { itemsAcknowledged, itemsRefused } from "./replicaReducer";

export type Connection = "unknown" | "online" | "offline" | "failing";

interface SyncStatusState {
  connection: Connection;
  /** Items that the device's storage refused. They live in memory until a later save, or the server, takes them. */
  unstoredIds: string[];
  /** The latest problem to tell the user of. */
  alert?: { title: string; detail: string };
}

export const STORAGE_ALERT = {
  title: "Couldn't save on this device",
  detail: "Free some storage, and keep Rollaway open until it syncs.",
};

const initialState: SyncStatusState = { connection: "unknown", unstoredIds: [] };

function forget(state: SyncStatusState, { payload }: PayloadAction<string[]>): void {
  if (state.unstoredIds.length === 0) return;
  const safeIds = new Set(payload);
  state.unstoredIds = state.unstoredIds.filter((id) => !safeIds.has(id));
}

export const syncStatusSlice = createSlice({
  name: "syncStatus",
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Connection>) {
      state.connection = payload;
    },
    storingFailed(state, { payload }: PayloadAction<string[]>) {
      state.unstoredIds = [...new Set([...state.unstoredIds, ...payload])];
      state.alert = { ...STORAGE_ALERT };
    },
    storingRecovered: forget,
  },
  extraReducers: (builder) =>
    builder
      .addCase(itemsAcknowledged, forget)
      .addCase(itemsRefused, (state, { payload: [first] }) => {
        if (first) state.alert = { title: "Not saved", detail: first.refusal.message };
      })
      .addCase(accountClosed, () => initialState),
});

export const { connectionChanged, storingFailed, storingRecovered } = syncStatusSlice.actions;
