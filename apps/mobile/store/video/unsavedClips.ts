import { ApiError, MAX_CLIP_MS } from "@rollaway/contracts";
import type { UnsavedClip } from "../../lib/unsavedClip";
import type { TimeRange } from "../../services/media/mediaServices";
import type { Thunk } from "..";

/** A camera with no date set writes the epoch of its container, 1904 or 1970. */
const MIN_VALID_TIMESTAMP = Date.UTC(2000, 0);

const EMPTY_FILE = "That file is empty. Choose another clip, or film it again.";
const NOT_A_VIDEO = "That file isn't a video that Rollaway can read. Choose an MP4, MOV or WebM clip.";
const TRIM_FAILED = "This clip couldn't be trimmed. Check your free storage, or trim it in your library first.";

/**
 * Reads the size, duration and date of the temporary file at `uri`, and deletes the file if it is unusable.
 * A `knownDurationMs` within the limit, as the camera supplies, avoids parsing the file.
 */
export function openUnsavedClip(uri: string, knownDurationMs = 0): Thunk<Promise<UnsavedClip>> {
  return async (_dispatch, _getState, { clock, files }) => {
    const rejectFile = async (reason: string): Promise<never> => {
      await files.discard(uri);
      throw new ApiError("bad_input", reason);
    };
    const file = await files.open(uri);
    if (file.size === 0) return rejectFile(EMPTY_FILE);
    const clip = { uri, sizeBytes: file.size, recordedAt: new Date(clock.now()).toISOString() };
    if (knownDurationMs > 0 && knownDurationMs < MAX_CLIP_MS) return { ...clip, durationMs: knownDurationMs };

    const { measureClip } = await import("../../services/media/clipEditor");
    const { durationMs, filmedAt } = await measureClip(file).catch(() => rejectFile(NOT_A_VIDEO));
    const hasValidDate = filmedAt && filmedAt.getTime() > MIN_VALID_TIMESTAMP && filmedAt.getTime() < clock.now();
    return { ...clip, durationMs, recordedAt: hasValidDate ? filmedAt.toISOString() : clip.recordedAt };
  };
}

export function trimUnsavedClip({ uri, recordedAt }: UnsavedClip, range: TimeRange): Thunk<Promise<UnsavedClip>> {
  return async (dispatch, _getState, { files }) => {
    const { trimClip } = await import("../../services/media/clipEditor");
    const trimmedUri = await trimClip(files, await files.open(uri), range).catch(() => {
      throw new ApiError("conflict", TRIM_FAILED);
    });
    return { ...(await dispatch(openUnsavedClip(trimmedUri))), recordedAt };
  };
}
