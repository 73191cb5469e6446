import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The id of the child that a parent is looking at, which Home and Progress share. */
export const chosenChildSlice = createSlice({
  name: "chosenChild",
  initialState: "",
  reducers: { childChosen: (_id, { payload }: PayloadAction<string>) => payload },
});

export const { childChosen } = chosenChildSlice.actions;
