import { ApiError, type Video } from "@rollaway/contracts";
import { subDays } from "date-fns";
import { and, eq, inArray, lt, not, sql } from "drizzle-orm";
import { preparedStatement } from "../db/client";
import { videos } from "../db/schema/videos";
import { checkedBytes, type IncomingBytes } from "../lib/checked-bytes";
import type { Context, Scope, Write } from "../lib/context";
import { found } from "../lib/found";
import { enqueue } from "../lib/job-queue";
import { removeMedia } from "./media.service";
import { saveVideos } from "./video.service";
import { convertVideoJob } from "./video-convert.service";
import { type PartedUpload, partNumbers, partsPrefix, surveyParts } from "./video-parts.service";
import { writeAcademy } from "./write.service";

const ABANDONED_AFTER_DAYS = 30;

interface Upload extends PartedUpload, Pick<Video, "status" | "uploaderId"> {
  /** False once it is converting or ready. */
  takesParts: boolean;
}

const selectUpload = preparedStatement<{ academyId: string; id: string }, Upload>(
  "select_upload",
  (value) => sql`
    select storage_key as "storageKey", size_bytes as "sizeBytes", part_size as "partSize", status,
      uploader_id as "uploaderId", status <> 'ready' and not converting as "takesParts"
    from videos where id = ${value("id")} and academy_id = ${value("academyId")}`,
);

async function getOwnUpload({ db, actor }: Scope, id: string): Promise<Upload> {
  const upload = found(await selectUpload(db, { academyId: actor.academyId, id }), "clip");
  if (upload.uploaderId !== actor.id) throw new ApiError("refused");
  return upload;
}

/** The store is slow, so it is used outside the academy's lock, and the upload is looked at again inside. */
function changeOpenUpload(scope: Scope, id: string, change: (write: Write) => Promise<void>): Promise<void> {
  return writeAcademy(scope, scope.actor.academyId, async (write) => {
    if ((await getOwnUpload(write, id)).takesParts) await change(write);
  });
}

export async function putVideoPart(scope: Scope, id: string, part: number, bytes: IncomingBytes): Promise<void> {
  const { db, media, actor } = scope;
  const upload = await getOwnUpload(scope, id);
  const size = Math.min(upload.partSize, upload.sizeBytes - (part - 1) * upload.partSize);
  if (size <= 0) throw new ApiError("bad_input", `This clip's last part is number ${partNumbers(upload).length}.`);
  if (!upload.takesParts) return;
  await media.put(partsPrefix(upload) + part, checkedBytes(bytes, size));

  const [since] = await selectUpload(db, { academyId: actor.academyId, id });
  // Deleted or converted while this part was on its way, so nothing else would ever remove it.
  if (since?.storageKey !== upload.storageKey) return removeMedia(db, [upload.storageKey]);
  if (since.status === "ready") return removeMedia(db, [partsPrefix(upload)]);
  if (since.status !== "uploading")
    await changeOpenUpload(scope, id, (write) => saveVideos(write, [id], { status: "uploading", failure: null }));
}

export async function completeVideo(scope: Scope, id: string): Promise<void> {
  const upload = await getOwnUpload(scope, id);
  // A clip that has failed since the first `complete` answers its repeat with the reason.
  if (!upload.takesParts || upload.status === "failed") return;
  const { missing } = await surveyParts(scope.media, upload);
  await changeOpenUpload(scope, id, async (write) => {
    if (missing.length > 0) throw new ApiError("conflict", `Part ${missing[0]} of this clip hasn't arrived yet.`);
    await saveVideos(write, [id], { status: "uploading", converting: true });
    await enqueue(write.db, convertVideoJob, [{ id, storageKey: upload.storageKey }]);
  });
}

/** Frees the parts of uploads that stopped long ago. A phone that comes back can still send its clip from the start. */
export async function sweepAbandonedUploads(context: Context): Promise<void> {
  const isAbandoned = and(
    inArray(videos.status, ["queued", "uploading"]),
    not(videos.converting),
    lt(videos.statusAt, subDays(context.clock(), ABANDONED_AFTER_DAYS).toISOString()),
  );
  const { id, academyId, storageKey } = videos;
  for (const academy of await context.db.selectDistinct({ id: academyId }).from(videos).where(isAbandoned)) {
    await writeAcademy(context, academy.id, async (write) => {
      const uploads = await write.db
        .select({ id, storageKey })
        .from(videos)
        .where(and(eq(academyId, academy.id), isAbandoned));
      const failure = "This upload never finished. Open Rollaway on the device that filmed it.";
      const ids = uploads.map((upload) => upload.id);
      await saveVideos(write, ids, { status: "failed", failure });
      await removeMedia(write.db, uploads.map(partsPrefix));
    });
  }
}
