import { extname } from "node:path";
import { ApiError, type Drawing, type FullFeedback, type Video, type VoiceNote } from "@rollaway/contracts";
import { dayOf } from "@rollaway/progress";
import { desc } from "drizzle-orm";
import { isAnyId } from "../../db/client";
import { voiceNotes } from "../../db/schema/feedback";
import { videos } from "../../db/schema/videos";
import type { ZipEntry } from "../../lib/zip";
import { listFeedback } from "../feedback-read.service";
import { videoFeeds } from "../video-read.service";
import { type ExportScope, readFeed } from "./scope";
import { buildCsvFile, buildSkillColumns, flatMapBatches, padIfEmpty } from "./tables";

interface StoredFile {
  key: string;
  /** Its path in the zip. */
  name: string;
}

type Clip = Video & { file?: StoredFile };

const MAX_LABEL_LENGTH = 40;

function buildClipPath(
  { actor, skills, getMemberName }: ExportScope,
  { id, recordedAt, tags: [tag] }: Video,
  key: string,
): string {
  const label = `${tag ? getMemberName(tag.athleteId) : ""} ${skills.get(tag?.skillId ?? null)?.skill ?? ""}`;
  const truncated = [...label].slice(0, MAX_LABEL_LENGTH).join("");
  // Only letters and digits are valid in a file name on every system.
  const segments = truncated.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `clips/${[dayOf(recordedAt, actor.timezone), ...segments, id].join("-")}${extname(key)}`;
}

function buildVoiceNotePath(id: string): string {
  return `voice-notes/${id}.m4a`;
}

async function* readClips(scope: ExportScope): AsyncGenerator<Clip[]> {
  for await (const batch of readFeed(scope, videoFeeds.videos, videos.id, desc(videos.recordedAt), desc(videos.id))) {
    const ids = batch.map(({ id }) => id);
    const stored = await scope.db
      .select({ id: videos.id, key: videos.fullQualityKey })
      .from(videos)
      .where(isAnyId(videos.id, ids));
    const keys = new Map(stored.map(({ id, key }) => [id, key]));
    yield batch.map((video) => {
      const key = video.status === "ready" && keys.get(video.id);
      return key ? { ...video, file: { key, name: buildClipPath(scope, video, key) } } : video;
    });
  }
}

/** Excludes drafts, including the exporting admin's own. */
async function listSentFeedback(scope: ExportScope, clip: Clip): Promise<FullFeedback[]> {
  const all = await listFeedback(scope, clip.id).catch((error: unknown) => {
    // The clip was deleted or retagged during the download.
    if (error instanceof ApiError) return [];
    throw error;
  });
  return all.filter(({ state }) => state === "sent");
}

async function* readFeedback(scope: ExportScope): AsyncGenerator<FullFeedback[]> {
  for await (const clips of readClips(scope)) for (const clip of clips) yield listSentFeedback(scope, clip);
}

type Comment = { feedback: FullFeedback; drawing?: Drawing; note?: VoiceNote };

export function exportClipTables(scope: ExportScope): ZipEntry[] {
  const { getMemberName } = scope;
  const tags = flatMapBatches(readClips(scope), (clip) =>
    padIfEmpty(clip.tags).map((tag) => ({ clip, athleteId: tag?.athleteId ?? "", skillId: tag?.skillId ?? null })),
  );
  const comments = flatMapBatches(readFeedback(scope), (feedback): Comment[] => [
    ...feedback.drawings.map((drawing) => ({ feedback, drawing })),
    ...feedback.voiceNotes.map((note) => ({ feedback, note })),
  ]);
  return [
    buildCsvFile("clips", tags, {
      Filmed: (row) => row.clip.recordedAt,
      Athlete: (row) => getMemberName(row.athleteId),
      ...buildSkillColumns(scope),
      Seconds: (row) => row.clip.durationMs && row.clip.durationMs / 1000,
      By: (row) => getMemberName(row.clip.uploaderId),
      Status: (row) => row.clip.status,
      File: (row) => row.clip.file?.name,
      "Athlete ID": (row) => row.athleteId,
      "Session ID": (row) => row.clip.sessionId,
      "Clip ID": (row) => row.clip.id,
    }),
    buildCsvFile("feedback", comments, {
      Sent: (row) => row.feedback.sentAt,
      Coach: (row) => getMemberName(row.feedback.coachId),
      For: (row) => row.feedback.athleteIds.map(getMemberName).join("; "),
      "At second": (row) => ((row.drawing ?? row.note)?.tMs ?? 0) / 1000,
      Kind: (row) => row.drawing?.shape ?? "voice note",
      Colour: (row) => row.drawing?.colour,
      Points: (row) => JSON.stringify(row.drawing?.points),
      File: (row) => row.note && buildVoiceNotePath(row.note.id),
      "Playhead track": (row) => JSON.stringify(row.note?.track),
      "Clip ID": (row) => row.feedback.videoId,
      "Feedback ID": (row) => row.feedback.id,
    }),
  ];
}

async function listClipFiles(scope: ExportScope, clip: Clip): Promise<StoredFile[]> {
  const ids = (await listSentFeedback(scope, clip)).map(({ id }) => id);
  const notes = await scope.db
    .select({ id: voiceNotes.id, key: voiceNotes.storageKey })
    .from(voiceNotes)
    .where(isAnyId(voiceNotes.feedbackId, ids));
  const noteFiles = notes.flatMap(({ id, key }) => (key ? [{ key, name: buildVoiceNotePath(id) }] : []));
  return clip.file ? [clip.file, ...noteFiles] : noteFiles;
}

async function* streamMedia({ media }: ExportScope, key: string): AsyncGenerator<Buffer> {
  yield* await media.read(key);
}

export async function* exportMedia(scope: ExportScope): AsyncGenerator<ZipEntry> {
  for await (const clips of readClips(scope)) {
    for (const clip of clips) {
      for (const { key, name } of await listClipFiles(scope, clip)) {
        // The file is missing if its clip was deleted during the download.
        if ((await scope.media.size(key)) !== undefined)
          yield { name, content: streamMedia(scope, key), compress: false };
      }
    }
  }
}
