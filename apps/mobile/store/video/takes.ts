import { ApiError, MAX_CLIP_MS } from "@rollaway/contracts";
import type { Span, Take } from "../../lib/clips";
import type { Thunk } from "..";

/** Cameras that don't know the date write 1904 or 1970. */
const EARLIEST_BELIEVED = Date.UTC(2000, 0);

/** Looks at a temporary file. The camera knows how long it filmed for, which saves reading the file through. */
export function openTake(uri: string, filmedMs?: number): Thunk<Promise<Take>> {
  return async (_dispatch, _getState, { clock, files }) => {
    const refuse = async (reason: string): Promise<never> => {
      await files.discard(uri);
      throw new ApiError("bad_input", reason);
    };
    const file = await files.open(uri);
    if (file.size === 0) return refuse("That file is empty. Choose another clip, or film it again.");
    const take = { uri, size: file.size, recordedAt: new Date(clock.now()).toISOString() };
    if (filmedMs && filmedMs > 0 && filmedMs < MAX_CLIP_MS) return { ...take, durationMs: filmedMs };

    const { measureClip } = await import("../../services/media/clipEditor");
    const { durationMs, filmedAt } = await measureClip(file).catch(() =>
      refuse("That file isn't a video that Rollaway can read. Choose an MP4, MOV or WebM clip."),
    );
    const isDated = filmedAt && filmedAt.getTime() > EARLIEST_BELIEVED && filmedAt.getTime() < clock.now();
    return { ...take, durationMs, recordedAt: isDated ? filmedAt.toISOString() : take.recordedAt };
  };
}

export function trimTake({ uri, recordedAt }: Take, span: Span): Thunk<Promise<Take>> {
  return async (dispatch, _getState, { files }) => {
    const { trimClip } = await import("../../services/media/clipEditor");
    const trimmed = await dispatch(openTake(await trimClip(files, await files.open(uri), span)));
    return { ...trimmed, recordedAt };
  };
}
