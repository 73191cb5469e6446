import { readJsonByPrefix } from "../../services/device/storage";
import type { Thunk } from "..";
import { workPrefix } from "../storageKeys";
import { writeWork } from "../sync/queueStorage";
import { type StoredUpload, uploadChanged, uploadsAdded } from "./uploadsSlice";

function uploadPrefix(accountId: string): string {
  return `${workPrefix(accountId)}upload/`;
}

export function storeUpload(upload: StoredUpload): Thunk<Promise<void>> {
  return (_dispatch, _getState, { storage }) =>
    writeWork(storage, [[uploadPrefix(upload.accountId) + upload.id, JSON.stringify(upload)]]);
}

export function loadUploads(accountId: string, signal: AbortSignal): Thunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const uploads = await readJsonByPrefix<StoredUpload>(storage, uploadPrefix(accountId));
    if (!signal.aborted) dispatch(uploadsAdded(uploads.sort((a, b) => (a.madeAt < b.madeAt ? -1 : 1))));
  };
}

/** A change that should outlast a restart. */
export function amendUpload(id: string, changes: Partial<StoredUpload>): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(uploadChanged({ ...changes, id }));
    const upload = getState().uploads[id];
    // On a full device the earlier record stays, and the worst that follows is one needless try after a restart.
    if (upload && !upload.isFileRemoved) await dispatch(storeUpload(upload)).catch(() => {});
  };
}

/** The record goes last, so that no file is ever left without one. */
export function eraseUpload({ id, accountId, fileName }: StoredUpload): Thunk<Promise<void>> {
  return async (_dispatch, _getState, { files, storage }) => {
    await files.remove(fileName);
    await storage.remove([uploadPrefix(accountId) + id]);
  };
}
