import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { VoiceNote } from "@rollaway/contracts";
import { readJsonByPrefix } from "../../services/device/storage";
import type { RootState, Thunk } from "..";
import { accountClosed } from "../accountSlice";
import { workPrefix } from "../storageKeys";
import { writeWork } from "../sync/queueStorage";
import { findRow, type Tables } from "../tables";

export const RECORDING_FORMAT = 1;

/** A voice note's audio on this device. It stays while the note is in a draft, so that drafts play offline. */
export interface Recording {
  format: typeof RECORDING_FORMAT;
  /** The voice note's id. */
  id: string;
  feedbackId: string;
  accountId: string;
  memberId: string;
  /** Why the server won't take it. Not stored, so the next start tries once more. */
  failure?: string;
}

export const recordingsSlice = createSlice({
  name: "recordings",
  initialState: {} as Record<string, Recording>,
  reducers: {
    recordingsHeld(state, { payload }: PayloadAction<Recording[]>) {
      for (const recording of payload) state[recording.id] = recording;
    },
    recordingErased(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => ({})),
});

export const { recordingsHeld } = recordingsSlice.actions;

function recordingPrefix(accountId: string): string {
  return `${workPrefix(accountId)}voice/`;
}

export function fileNameOf({ accountId, id }: Recording): string {
  return `${accountId}/voice/${id}.m4a`;
}

export function noteOf({ id, feedbackId }: Recording, tables: Tables = {}): VoiceNote | undefined {
  return findRow(tables, "feedback", feedbackId)?.comments?.voiceNotes.find((note) => note.id === id);
}

/** Voice notes whose audio would be lost with this device's files, of all the account's memberships. */
export function selectUnsentVoiceNoteCount({ recordings, replica }: RootState): number {
  return Object.values(recordings).filter((held) => noteOf(held, replica.views[held.memberId])?.hasAudio === false)
    .length;
}

/** The record is written first and erased last, so that no file is ever left without one. */
export function keepRecording(recording: Recording, uri: string): Thunk<Promise<void>> {
  return async (_dispatch, _getState, { files, storage }) => {
    await writeWork(storage, [[recordingPrefix(recording.accountId) + recording.id, JSON.stringify(recording)]]);
    await files.keep(uri, fileNameOf(recording));
  };
}

export function eraseRecording(recording: Recording): Thunk<Promise<void>> {
  return async (dispatch, _getState, { files, storage }) => {
    await files.remove(fileNameOf(recording));
    await storage.remove([recordingPrefix(recording.accountId) + recording.id]);
    dispatch(recordingsSlice.actions.recordingErased(recording.id));
  };
}

export function loadRecordings(accountId: string): Thunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    dispatch(recordingsHeld(await readJsonByPrefix<Recording>(storage, recordingPrefix(accountId))));
  };
}
