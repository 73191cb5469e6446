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
import { readFeed, type Source } from "./source";
import { expand, orOneEmpty, skillColumns, table } from "./tables";

interface StoredFile {
  key: string;
  /** Its path in the zip. */
  name: string;
}

type Clip = Video & { file?: StoredFile };

const MAX_WORDS_LENGTH = 40;

function clipName({ actor, skills, nameOf }: Source, { id, recordedAt, tags: [tag] }: Video, key: string): string {
  const words = `${tag ? nameOf(tag.athleteId) : ""} ${skills.get(tag?.skillId ?? null)?.skill ?? ""}`;
  // Only letters and digits are safe in a file's name on every system.
  const safe =
    [...words]
      .slice(0, MAX_WORDS_LENGTH)
      .join("")
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `clips/${[dayOf(recordedAt, actor.timezone), ...safe, id].join("-")}${extname(key)}`;
}

function voiceNoteName(id: string): string {
  return `voice-notes/${id}.m4a`;
}

async function* readClips(source: Source): AsyncGenerator<Clip[]> {
  for await (const batch of readFeed(source, videoFeeds.videos, videos.id, desc(videos.recordedAt), desc(videos.id))) {
    const ids = batch.map(({ id }) => id);
    const stored = await source.db
      .select({ id: videos.id, key: videos.fullQualityKey })
      .from(videos)
      .where(isAnyId(videos.id, ids));
    const keys = new Map(stored.map(({ id, key }) => [id, key]));
    yield batch.map((video) => {
      const key = video.status === "ready" && keys.get(video.id);
      return key ? { ...video, file: { key, name: clipName(source, video, key) } } : video;
    });
  }
}

/** Sent feedback only: an admin's own drafts aren't the academy's. */
async function sentFeedback(source: Source, clip: Clip): Promise<FullFeedback[]> {
  const all = await listFeedback(source, clip.id).catch((error: unknown) => {
    // The clip was deleted or retagged during the download.
    if (error instanceof ApiError) return [];
    throw error;
  });
  return all.filter(({ state }) => state === "sent");
}

async function* readFeedback(source: Source): AsyncGenerator<FullFeedback[]> {
  for await (const clips of readClips(source)) for (const clip of clips) yield sentFeedback(source, clip);
}

type Comment = { feedback: FullFeedback; drawing?: Drawing; note?: VoiceNote };

export function clipTables(source: Source): ZipEntry[] {
  const { nameOf } = source;
  const tags = expand(readClips(source), (clip) =>
    orOneEmpty(clip.tags).map((tag) => ({ clip, athleteId: tag?.athleteId ?? "", skillId: tag?.skillId ?? null })),
  );
  const comments = expand(readFeedback(source), (feedback): Comment[] => [
    ...feedback.drawings.map((drawing) => ({ feedback, drawing })),
    ...feedback.voiceNotes.map((note) => ({ feedback, note })),
  ]);
  return [
    table("clips", tags, {
      Filmed: (row) => row.clip.recordedAt,
      Athlete: (row) => nameOf(row.athleteId),
      ...skillColumns(source),
      Seconds: (row) => row.clip.durationMs && row.clip.durationMs / 1000,
      By: (row) => nameOf(row.clip.uploaderId),
      Status: (row) => row.clip.status,
      File: (row) => row.clip.file?.name,
      "Athlete ID": (row) => row.athleteId,
      "Session ID": (row) => row.clip.sessionId,
      "Clip ID": (row) => row.clip.id,
    }),
    table("feedback", comments, {
      Sent: (row) => row.feedback.sentAt,
      Coach: (row) => nameOf(row.feedback.coachId),
      For: (row) => row.feedback.athleteIds.map(nameOf).join("; "),
      "At second": (row) => ((row.drawing ?? row.note)?.tMs ?? 0) / 1000,
      Kind: (row) => row.drawing?.shape ?? "voice note",
      Colour: (row) => row.drawing?.colour,
      Points: (row) => JSON.stringify(row.drawing?.points),
      File: (row) => row.note && voiceNoteName(row.note.id),
      "Playhead track": (row) => JSON.stringify(row.note?.track),
      "Clip ID": (row) => row.feedback.videoId,
      "Feedback ID": (row) => row.feedback.id,
    }),
  ];
}

async function filesOfClip(source: Source, clip: Clip): Promise<StoredFile[]> {
  const ids = (await sentFeedback(source, clip)).map(({ id }) => id);
  const notes = await source.db
    .select({ id: voiceNotes.id, key: voiceNotes.storageKey })
    .from(voiceNotes)
    .where(isAnyId(voiceNotes.feedbackId, ids));
  return [clip.file, ...notes.map(({ id, key }) => key && { key, name: voiceNoteName(id) })].flatMap(
    (file) => file || [],
  );
}

async function* bytesOf({ media }: Source, key: string): AsyncGenerator<Buffer> {
  yield* await media.read(key);
}

export async function* mediaFiles(source: Source): AsyncGenerator<ZipEntry> {
  for await (const clips of readClips(source)) {
    for (const clip of clips) {
      for (const { key, name } of await filesOfClip(source, clip)) {
        // Gone if its clip was deleted during the download.
        if ((await source.media.size(key)) !== undefined) yield { name, content: bytesOf(source, key), stored: true };
      }
    }
  }
}
