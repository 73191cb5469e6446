import { ApiError } from "@rollaway/contracts";
import { backoffMs } from "../../lib/backoff";
import type { Services } from "../../services";
import type { AppStore, BackgroundTask, RootState, Thunk } from "..";
import { call, syncNow } from "../calls";
import { createdId } from "../queueItem";
import { eraseRecording, fileNameOf, loadRecordings, noteOf, type Recording, recordingsHeld } from "./recordings";

type Chore = Thunk<Promise<void>>;

/** Lets the longest note through at 50 kbit/s. */
const UPLOAD_TIMEOUT_MS = 180_000;

function isOwnFault(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.code === "bad_input" || error.code === "too_large");
}

function upload(recording: Recording, signal: AbortSignal): Chore {
  return async (dispatch, _getState, { files }) => {
    const { id: noteId, feedbackId: id, memberId } = recording;
    try {
      const file = await files.find(fileNameOf(recording));
      if (!file) throw new ApiError("bad_input", "This voice note is no longer on this device. Record it again.");
      const options = { memberId, signal, bytes: await file.read(0, file.size), timeoutMs: UPLOAD_TIMEOUT_MS };
      await dispatch(call("uploadVoiceAudio", { params: { id, noteId } }, options));
      await dispatch(syncNow());
    } catch (error) {
      if (!isOwnFault(error)) throw error;
      dispatch(recordingsHeld([{ ...recording, failure: error.message }]));
    }
  };
}

/** Goes by what the server last said, so a file is erased only once its note was really sent or deleted. */
function nextChore({ recordings, replica, syncStatus, account }: RootState, signal: AbortSignal): Chore | undefined {
  if (syncStatus.connection !== "online" || account.expired) return undefined;
  for (const recording of Object.values(recordings)) {
    const cache = replica.caches[recording.memberId];
    if (!cache || [...replica.queue, ...replica.notSaved].some((item) => createdId(item) === recording.id)) continue;
    const note = noteOf(recording, cache.tables);
    if (!note) return eraseRecording(recording);
    if (!note.hasAudio && !recording.failure) return upload(recording, signal);
  }
  return undefined;
}

/** Sends voice notes' audio beside the sync loop, so that it never holds up attempts or messages. */
export function createVoiceUploader({ dispatch, getState, subscribe }: AppStore, { clock }: Services): BackgroundTask {
  let running: { controller: AbortController; unsubscribe(): void } | undefined;
  let current: Promise<void> | undefined;
  let cancelRest: (() => void) | undefined;
  let failures = 0;

  function endRest(): void {
    cancelRest?.();
    cancelRest = undefined;
    review();
  }

  async function perform(chore: Chore): Promise<void> {
    try {
      await dispatch(chore);
      failures = 0;
    } catch {
      cancelRest = clock.after(backoffMs(++failures), endRest);
    }
    current = undefined;
    review();
  }

  function review(): void {
    const chore = running && !current && !cancelRest && nextChore(getState(), running.controller.signal);
    if (chore) current = perform(chore);
  }

  return {
    start(accountId) {
      if (running) return;
      running = { controller: new AbortController(), unsubscribe: subscribe(review) };
      current = perform(loadRecordings(accountId));
    },
    async stop() {
      running?.controller.abort();
      running?.unsubscribe();
      running = undefined;
      await current;
      endRest();
    },
  };
}
