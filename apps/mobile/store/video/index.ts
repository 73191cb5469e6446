import { createReducer } from "@reduxjs/toolkit";
import { clipLinksSlice } from "./clipLinks";
import { clipDeleted, uploadsSlice } from "./uploadsSlice";

/** Older clips are read once and not synced, so lists must be told which of them were deleted here since. */
const deletedClipIds = createReducer<string[]>([], (builder) =>
  builder.addCase(clipDeleted, (ids, { payload }) => [...ids, payload]),
);

export const videoReducers = { deletedClipIds, uploads: uploadsSlice.reducer, clipLinks: clipLinksSlice.reducer };
