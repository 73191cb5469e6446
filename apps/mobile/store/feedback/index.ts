import { recordingsSlice } from "./recordings";

export const feedbackReducers = { recordings: recordingsSlice.reducer };
