import { ApiError, type Feedback, type NewDrawing, type NewVoiceNote } from "@rollaway/contracts";
import type { Thunk } from "..";
import { enqueue } from "../queue";
import { selectTables } from "../selectors";
import { rowsOf } from "../tables";
import { keepRecording, RECORDING_FORMAT, type Recording, recordingsHeld } from "./recordings";

/** The clip under review, and which of the coach's drafts is meant where it has several. */
export interface DraftTarget {
  videoId: string;
  draftId?: string;
}

/** The first comment on a clip starts its draft. */
function openDraft({ videoId, draftId }: DraftTarget): Thunk<string> {
  return (dispatch, getState) => {
    const open = rowsOf(selectTables(getState()), "feedback").filter(
      (row) => row.videoId === videoId && row.state === "draft" && !row.isSending,
    );
    const draft = open.find((row) => row.id === draftId) ?? open[0];
    return draft?.id ?? dispatch(enqueue("createFeedback", { body: { videoId } }));
  };
}

export function addDrawing(target: DraftTarget, body: NewDrawing): Thunk {
  return (dispatch) => void dispatch(enqueue("addDrawing", { params: { id: dispatch(openDraft(target)) }, body }));
}

/** Takes a temporary audio file into the draft. The note that it replaces goes only once the new one is safe. */
export function addVoiceNote(
  target: DraftTarget,
  uri: string,
  body: NewVoiceNote & { id: string },
  replacedId?: string,
): Thunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const { account, memberId } = getState().account;
    if (!account || !memberId) throw new ApiError("not_a_member");
    const id = dispatch(openDraft(target));
    if ((await files.open(uri)).size === 0) {
      await files.discard(uri);
      throw new ApiError("bad_input", "Nothing was recorded. Try again.");
    }
    const recording: Recording = {
      format: RECORDING_FORMAT,
      id: body.id,
      feedbackId: id,
      accountId: account.id,
      memberId,
    };
    await dispatch(keepRecording(recording, uri)).catch(() => {
      throw new ApiError("too_large", "Couldn't save the voice note. Free some storage, then record it again.");
    });
    if (replacedId) dispatch(enqueue("deleteVoiceNote", { params: { id, noteId: replacedId } }, memberId));
    dispatch(enqueue("addVoiceNote", { params: { id }, body }, memberId));
    dispatch(recordingsHeld([recording]));
  };
}

/** Naming the voice notes ties the send to them: if the server refuses one, the send is refused with it. */
export function sendDraft({ id, comments }: Feedback, athleteIds: string[]): Thunk<string> {
  const voiceNoteIds = comments?.voiceNotes.map((note) => note.id);
  return enqueue("sendFeedback", { params: { id }, body: { athleteIds, voiceNoteIds } });
}
