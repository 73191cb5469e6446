import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { NewVideo } from "@rollaway/contracts";
import { accountClosed } from "../accountSlice";

export const UPLOAD_FORMAT = 1;

/** What outlasts a restart. The server knows how far the upload got. */
export interface StoredUpload {
  format: typeof UPLOAD_FORMAT;
  /** The clip's id. */
  id: string;
  accountId: string;
  memberId: string;
  madeAt: string;
  fileName: string;
  clip: NewVideo;
  /** All of it was sent, so a failure that the server reports is about this file. */
  isSent?: boolean;
  /** The server has no such clip, so a retry starts by creating it. */
  isUnknown?: boolean;
  /** Set while it waits for the coach to retry or delete it. */
  failure?: string;
}

export interface Upload extends StoredUpload {
  stage: "queued" | "uploading" | "converting" | "ready";
  sentBytes: number;
  /** Screens that are playing the file, which stays until they close. */
  viewers: number;
  isFileRemoved?: boolean;
}

export const uploadsSlice = createSlice({
  name: "uploads",
  initialState: {} as Record<string, Upload>,
  reducers: {
    uploadsAdded(state, { payload }: PayloadAction<StoredUpload[]>) {
      for (const upload of payload) state[upload.id] ??= { ...upload, stage: "queued", sentBytes: 0, viewers: 0 };
    },
    uploadChanged(state, { payload }: PayloadAction<Partial<Upload> & { id: string }>) {
      Object.assign(state[payload.id] ?? {}, payload);
    },
    viewersChanged(state, { payload: { id, by } }: PayloadAction<{ id: string; by: 1 | -1 }>) {
      if (state[id]) state[id].viewers += by;
    },
    clipDeleted(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => ({})),
});

export const { uploadsAdded, uploadChanged, viewersChanged, clipDeleted } = uploadsSlice.actions;
