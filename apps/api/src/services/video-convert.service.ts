import { createWriteStream } from "node:fs";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { ApiError } from "@rollaway/contracts";
import { and, eq, type SQL } from "drizzle-orm";
import type { MediaStore } from "../adapters/media-store";
import { videos } from "../db/schema/videos";
import { convertClip, RejectedClip } from "../lib/clip-conversion";
import { PLAYBACK_FILE, THUMBNAIL_FILE } from "../lib/clip-recipe";
import type { Context } from "../lib/context";
import type { Job } from "../lib/job-queue";
import { withScratch } from "../lib/scratch";
import { publishWaitingFeedback } from "./feedback-send.service";
import { saveVideos, type VideoColumns } from "./video.service";
import { partNumbers, partsPrefix, surveyParts } from "./video-parts.service";
import { writeAcademy } from "./write.service";

type VideoRow = typeof videos.$inferSelect;
type Target = Pick<VideoRow, "id" | "storageKey">;

function isTarget({ id, storageKey }: Target): SQL | undefined {
  return and(eq(videos.id, id), eq(videos.storageKey, storageKey));
}

async function* joinedParts(media: MediaStore, video: VideoRow): AsyncGenerator<Uint8Array> {
  for (const part of partNumbers(video)) yield* await media.read(partsPrefix(video) + part);
}

function storeConverted({ db, media, settings }: Context, video: VideoRow): Promise<void> {
  return withScratch(settings.MEDIA_DIR, async (folder) => {
    const source = join(folder, "upload");
    await pipeline(joinedParts(media, video), createWriteStream(source));
    const { fullQualityFile, ...facts } = await convertClip(source, folder);
    for (const file of [PLAYBACK_FILE, THUMBNAIL_FILE, fullQualityFile])
      await media.putFile(video.storageKey + file, join(folder, file));
    await db
      .update(videos)
      .set({ ...facts, fullQualityKey: video.storageKey + fullQualityFile })
      .where(isTarget(video));
  });
}

async function outcomeOf(context: Context, video: VideoRow): Promise<VideoColumns> {
  // An earlier try stored the files, and was stopped before it could say so.
  if (video.fullQualityKey) return { status: "ready" };
  // The store has lost parts, as after a restore. The phone still has its file, and sends it again.
  if ((await surveyParts(context.media, video)).missing.length > 0) return { status: "uploading" };
  try {
    await storeConverted(context, video);
    return { status: "ready" };
  } catch (error) {
    if (error instanceof RejectedClip) return { status: "failed", failure: error.message };
    throw error;
  }
}

async function convertVideo(context: Context, video: VideoRow): Promise<void> {
  const outcome = await outcomeOf(context, video);
  // The parts hold the clip's location, so they go before anyone is told that it is ready.
  if (outcome.status !== "uploading") await context.media.remove(partsPrefix(video));
  await writeAcademy(context, video.academyId, async (write) => {
    const isConverting = await write.db.$count(videos, and(isTarget(video), videos.converting));
    if (!isConverting) return;
    await saveVideos(write, [video.id], { ...outcome, converting: false });
    await publishWaitingFeedback(write, video.id);
  }).catch((error: unknown) => {
    const isAcademyDeleted = error instanceof ApiError && error.code === "not_found";
    if (!isAcademyDeleted) throw error;
  });
}

export const convertVideoJob: Job<Target> = {
  name: "convert_video",
  slow: true,
  async run(context, target) {
    const { db, media } = context;
    const [video] = await db.select().from(videos).where(isTarget(target));
    if (video?.converting) await convertVideo(context, video);
    // A clip that was deleted meanwhile had its folder removed before these files went in.
    if ((await db.$count(videos, isTarget(target))) === 0) await media.remove(target.storageKey);
  },
};
