import { ApiError, type VideoDetail } from "@rollaway/contracts";
import type { DeviceFile } from "../../services/media/mediaServices";
import type { SendOptions } from "../../services/sync/syncService";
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
    const partNumbers = Array.from({ length: Math.ceil(file.size / partSize) }, (_, index) => index + 1);
    const missingParts = partNumbers.filter((n) => !receivedParts.includes(n));
    const readPart = async (n: number | undefined): Promise<SendOptions["bytes"]> =>
      n === undefined ? undefined : file.read((n - 1) * partSize, n * partSize);

    // Parts are sent sequentially, so an interruption resends at most one. The next part is read meanwhile.
    let bytes = await readPart(missingParts[0]);
    for (const [index, n] of missingParts.entries()) {
      dispatch(uploadChanged({ id, stage: "uploading", sentBytes: (n - 1) * partSize }));
      const request = dispatch(call("putVideoPart", { params: { id, n } }, { memberId, signal, bytes, timeoutMs }));
      [bytes] = await Promise.all([readPart(missingParts[index + 1]), request]);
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
