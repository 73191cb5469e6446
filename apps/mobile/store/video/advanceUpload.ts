import { ApiError, type VideoDetail } from "@rollaway/contracts";
import type { DeviceFile } from "../../services/media/mediaServices";
import type { Thunk } from "..";
import { call } from "../calls";
import { amendUpload } from "./uploadStorage";
import { type Upload, uploadChanged } from "./uploadsSlice";

/** A part times out below this speed, which is about 100 kbit/s. */
const MIN_BYTES_PER_MS = 12;

const FILE_GONE = "This clip's file is no longer on this device.";
const UNKNOWN = "This clip was removed from the server. Retry to send it again, or delete it.";

function sendMissingParts(
  { id, memberId }: Upload,
  file: DeviceFile,
  { partSize, receivedParts }: VideoDetail,
  signal: AbortSignal,
): Thunk<Promise<void>> {
  return async (dispatch) => {
    const timeoutMs = Math.ceil(partSize / MIN_BYTES_PER_MS);
    // Parts are sent sequentially, so an interruption resends at most one.
    for (let n = 1, start = 0; start < file.size; n++, start += partSize) {
      if (receivedParts.includes(n)) continue;
      dispatch(uploadChanged({ id, stage: "uploading", sentBytes: start }));
      const bytes = await file.read(start, start + partSize);
      await dispatch(call("putVideoPart", { params: { id, n } }, { memberId, signal, bytes, timeoutMs }));
    }
    dispatch(uploadChanged({ id, sentBytes: file.size }));
  };
}

/** Asks the server where an upload stands, and takes it as far as it can go now. Rejects where another try may help. */
export function advanceUpload(upload: Upload, signal: AbortSignal): Thunk<Promise<void>> {
  return async (dispatch, _getState, { files, syncLoop }) => {
    const { id, memberId } = upload;
    const reply = await dispatch(call("getVideo", { params: { id } }, { memberId, signal })).catch((error: unknown) => {
      if (!(error instanceof ApiError && error.code === "not_found")) throw error;
    });
    if (!reply) return dispatch(amendUpload(id, { failure: UNKNOWN, isUnknown: true }));

    const video = reply.item;
    if (video.status === "ready") {
      syncLoop.runSoon();
      return void dispatch(uploadChanged({ id, stage: "ready" }));
    }
    if (video.failure && upload.isSent) return dispatch(amendUpload(id, { failure: video.failure }));
    if (!video.converting) {
      const file = await files.find(upload.fileName);
      if (!file) return dispatch(amendUpload(id, { failure: FILE_GONE }));
      await dispatch(sendMissingParts(upload, file, video, signal));
      await dispatch(amendUpload(id, { isSent: true }));
      await dispatch(call("completeVideo", { params: { id } }, { memberId, signal }));
    }
    dispatch(uploadChanged({ id, stage: "converting" }));
  };
}
