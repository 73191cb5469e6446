import { ApiError, type NewVideo } from "@rollaway/contracts";
import type { ClipLabels } from "../../lib/tagging";
import type { Thunk } from "..";
import { discardItems, enqueue, retryItems } from "../queue";
import { dependentsOf, isCall, type QueueItem } from "../queueItem";
import { selectRefusedCreation } from "./selectors";
import { amendUpload, eraseUpload, storeUpload } from "./uploadStorage";
import { clipDeleted, type StoredUpload, UPLOAD_FORMAT, uploadsAdded } from "./uploadsSlice";

/** Takes a temporary file into the upload queue, with or without a connection. Resolves to the clip's id. */
export function addClip(uri: string, fields: Omit<NewVideo, "id" | "sizeBytes">): Thunk<Promise<string>> {
  return async (dispatch, getState, { clock, files, newId }) => {
    const { account, memberId } = getState().account;
    if (!account || !memberId) throw new ApiError("not_a_member");
    const id = newId();
    const upload: StoredUpload = {
      ...{ format: UPLOAD_FORMAT, id, accountId: account.id, memberId },
      madeAt: new Date(clock.now()).toISOString(),
      // iOS chooses how to open a file by its extension.
      fileName: `${account.id}/clips/${id}${/\.\w{3,4}$/.exec(uri)?.[0] ?? ""}`,
      clip: { ...fields, id, sizeBytes: (await files.open(uri)).size },
    };
    try {
      await dispatch(storeUpload(upload));
      await files.keep(uri, upload.fileName);
    } catch (error) {
      await dispatch(eraseUpload(upload));
      throw error;
    }
    // The ordinary queue creates it, so that it follows its session and comes before its feedback.
    dispatch(enqueue("createVideo", { body: upload.clip }, memberId));
    dispatch(uploadsAdded([upload]));
    return id;
  };
}

export function retryUpload(id: string): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const upload = getState().uploads[id];
    if (!upload) return;
    const refused = selectRefusedCreation(getState(), id);
    if (refused) return dispatch(retryItems([{ ...refused, input: { body: upload.clip } }]));
    if (upload.isUnknown) dispatch(enqueue("createVideo", { body: upload.clip }, upload.memberId));
    await dispatch(amendUpload(id, { failure: undefined, isSent: false, isUnknown: false }));
  };
}

function isRetag(item: QueueItem): boolean {
  return isCall(item, "updateVideo") && item.input.body.tags !== undefined;
}

export function retagClip(id: string, labels: ClipLabels): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const upload = getState().uploads[id];
    if (upload) await dispatch(amendUpload(id, { clip: { ...upload.clip, ...labels } }));
    const refused = selectRefusedCreation(getState(), id);
    if (refused) {
      // Earlier retags would replay after the creation and overwrite `labels`.
      const dependents = dependentsOf([refused], getState().replica.notSaved);
      await dispatch(discardItems(dependents.filter(isRetag)));
    }
    if (refused || upload?.isUnknown) await dispatch(retryUpload(id));
    else dispatch(enqueue("updateVideo", { params: { id }, body: labels }, upload?.memberId));
  };
}

/** Deletes a clip wherever it has got to, which also cancels its upload. */
export function deleteClip(id: string): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { uploads, replica } = getState();
    const upload = uploads[id];
    const refused = selectRefusedCreation(getState(), id);
    dispatch(clipDeleted(id));
    if (refused) await dispatch(discardItems([refused, ...dependentsOf([refused], replica.notSaved)]));
    else if (!upload?.isUnknown) dispatch(enqueue("deleteVideo", { params: { id } }, upload?.memberId));
    if (upload) await dispatch(eraseUpload(upload));
  };
}
