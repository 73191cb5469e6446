import { endpoints } from "@rollaway/contracts";
import type { Scope } from "../lib/context";
import { addDrawing, createFeedback, deleteDrawing } from "../services/feedback.service";
import { getFeedback, getVoiceAudioKey, listFeedback } from "../services/feedback-read.service";
import { deleteVoiceNote, discardFeedback } from "../services/feedback-removal.service";
import { markFeedbackSeen, sendFeedback, withdrawFeedback } from "../services/feedback-send.service";
import { linkHolder } from "../services/media.service";
import { addVoiceNote, storeVoiceAudio } from "../services/voice-note.service";
import { sendMedia } from "./media-reply";
import { readBytes } from "./request";
import type { Router } from "./router";

async function justItsId(_scope: Scope, { id }: { id: string }): Promise<{ id: string }> {
  return { id };
}

export function feedbackRoutes({ on, write }: Router): void {
  on("listFeedback", async (scope, { params }) => ({ items: await listFeedback(scope, params.id) }));
  on("getFeedback", async (scope, { params }) => ({ item: await getFeedback(scope, params.id) }));
  write(
    "createFeedback",
    (tx, { body }) => createFeedback(tx, body),
    (scope, { id }) => getFeedback(scope, id),
  );
  write("discardFeedback", (tx, { params }) => discardFeedback(tx, params.id));
  write("addDrawing", (tx, { params, body }) => addDrawing(tx, params.id, body), justItsId);
  write("deleteDrawing", (tx, { params }) => deleteDrawing(tx, params.id, params.drawingId));
  write("addVoiceNote", (tx, { params, body }) => addVoiceNote(tx, params.id, body), justItsId);
  write("deleteVoiceNote", (tx, { params }) => deleteVoiceNote(tx, params.id, params.noteId));
  write("sendFeedback", (tx, { params, body }) => sendFeedback(tx, params.id, body));
  write("withdrawFeedback", (tx, { params }) => withdrawFeedback(tx, params.id));
  write("markFeedbackSeen", (tx, { params }) => markFeedbackSeen(tx, params.id));

  on("uploadVoiceAudio", async (scope, { params, http }) => {
    const audio = await readBytes(http, endpoints.uploadVoiceAudio.maxUploadBytes);
    await storeVoiceAudio(scope, params.id, params.noteId, audio);
    return {};
  });
  on("playVoiceNote", async (context, { params, query, http }) => {
    const scope = await linkHolder(context, http.req.path, query.link);
    return sendMedia(http, scope.media, await getVoiceAudioKey(scope, params.id), endpoints.playVoiceNote.reply);
  });
}
