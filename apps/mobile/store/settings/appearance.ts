import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { readJson, writeJson } from "../../services/device/storage";
import type { Thunk } from "..";

export type Appearance = "system" | "light" | "dark";

// The key has no account prefix, so the value persists across sign-outs.
const APPEARANCE_KEY = "appearance";

export const appearanceSlice = createSlice({
  name: "appearance",
  initialState: "system" as Appearance,
  reducers: { appearanceChosen: (_state, { payload }: PayloadAction<Appearance>) => payload },
});

const { appearanceChosen } = appearanceSlice.actions;

export function chooseAppearance(appearance: Appearance): Thunk<Promise<void>> {
  return (dispatch, _getState, { storage }) => {
    dispatch(appearanceChosen(appearance));
    return writeJson(storage, APPEARANCE_KEY, appearance);
  };
}

export function restoreAppearance(): Thunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    // `restoreAccount` reads the same storage and reports a read failure.
    const stored = await readJson<Appearance>(storage, APPEARANCE_KEY).catch(() => undefined);
    if (stored) dispatch(appearanceChosen(stored));
  };
}
