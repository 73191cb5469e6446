import { readFile } from "node:fs/promises";
import type { NewDrawing, NewVoiceNote } from "@rollaway/contracts";
import { runFfmpeg } from "./clips";
import type { Person } from "./person";
import { temporaryPath } from "./temporary";

interface NewComments {
  drawings?: NewDrawing[];
  /** `audio` is a file's path; by default, a tone of the note's length. */
  voiceNotes?: (NewVoiceNote & { audio?: string })[];
}

export const ARROW: NewDrawing = {
  tMs: 200,
  shape: "arrow",
  colour: "yellow",
  points: [
    { x: 0.25, y: 0.75 },
    { x: 0.5, y: 0.5 },
  ],
};
export const NOTE: NewVoiceNote = { tMs: 500, lengthS: 1, track: [] };

/** Generates a tone, by default as the Opus in WebM that browsers record. Returns its path. */
export async function makeSpeech(seconds = 1, extension = ".webm", args: string[] = []): Promise<string> {
  const path = temporaryPath(extension);
  await runFfmpeg(["-f", "lavfi", "-i", `sine=r=16000:d=${seconds}`, ...args, path]);
  return path;
}

/** By default an arrow and a voice note with its audio. Resolves to the draft's id. */
export async function draftFeedback(
  coach: Person,
  videoId: string,
  { drawings = [ARROW], voiceNotes = [NOTE] }: NewComments = {},
): Promise<string> {
  const { id } = (await coach.call("createFeedback", { body: { videoId } })).item;
  for (const body of drawings) await coach.call("addDrawing", { params: { id }, body });
  for (const { audio, ...body } of voiceNotes) {
    const noteId = (await coach.call("addVoiceNote", { params: { id }, body })).item.id;
    const bytes = await readFile(audio ?? (await makeSpeech(body.lengthS)));
    await coach.call("uploadVoiceAudio", { params: { id, noteId } }, { bytes });
  }
  return id;
}

/** Drafts feedback and sends it. */
export async function giveFeedback(
  coach: Person,
  videoId: string,
  athleteIds: string[],
  comments?: NewComments,
): Promise<string> {
  const id = await draftFeedback(coach, videoId, comments);
  await coach.call("sendFeedback", { params: { id }, body: { athleteIds } });
  return id;
}
