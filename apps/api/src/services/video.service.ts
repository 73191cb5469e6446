import { randomBytes, randomUUID } from "node:crypto";
import {
  ApiError,
  fieldError,
  MAX_CLIP_BYTES,
  type NewVideo,
  type VideoChanges,
  type VideoTag,
} from "@rollaway/contracts";
import { min } from "date-fns";
import { and, eq } from "drizzle-orm";
import { isAnyId } from "../db/client";
import { skills } from "../db/schema/curriculum";
import { athleteProfiles, members } from "../db/schema/members";
import { videos, videoTags } from "../db/schema/videos";
import type { AcademyWrite, Write } from "../lib/context";
import { found } from "../lib/found";
import { requireAthletes, resetFollowerScopes } from "./access.service";
import { deleteFeedbackOnClips, recallFromUntagged } from "./feedback-removal.service";
import { removeMedia } from "./media.service";
import { getSession } from "./session-read.service";
import { partSizeFor } from "./video-parts.service";
import { getVideo } from "./video-read.service";
import { recordDeletions } from "./write.service";

/** A tombstone about this athlete reaches staff alone. */
const NO_FAMILYS_ATHLETE = "00000000-0000-0000-0000-000000000000";

export type VideoColumns = Partial<typeof videos.$inferInsert>;

/** Changes clips' own columns, and sends them to devices again with their tags. */
export async function saveVideos(
  { db, stamp, now }: AcademyWrite,
  ids: readonly string[],
  columns: VideoColumns = {},
): Promise<void> {
  await db
    .update(videos)
    .set({ ...stamp, ...columns, statusAt: columns.status && now })
    .where(and(eq(videos.academyId, stamp.academyId), isAnyId(videos.id, ids)));
}

function athletesOnlyIn(tags: VideoTag[], others: VideoTag[]): string[] {
  return tags.map((tag) => tag.athleteId).filter((id) => !others.some((other) => other.athleteId === id));
}

async function requireFilmable({ db, stamp }: Write, athleteIds: string[]): Promise<void> {
  await requireAthletes(db, stamp.academyId, athleteIds);
  const [barred] = await db
    .select({ name: members.displayName })
    .from(members)
    .innerJoin(athleteProfiles, eq(athleteProfiles.memberId, members.id))
    .where(and(isAnyId(members.id, athleteIds), athleteProfiles.doNotFilm));
  if (barred) throw fieldError("conflict", "tags", `${barred.name} is marked "Do not film". Retag or delete the clip.`);
}

async function replaceTags(write: Write, videoId: string, tags: VideoTag[], before: VideoTag[]): Promise<void> {
  const { db, stamp } = write;
  await requireFilmable(write, athletesOnlyIn(tags, before));
  const skillIds = [...new Set(tags.flatMap((tag) => tag.skillId ?? []))];
  const known = await db.$count(skills, and(eq(skills.academyId, stamp.academyId), isAnyId(skills.id, skillIds)));
  if (known < skillIds.length) found([], "skill");
  await db.delete(videoTags).where(eq(videoTags.videoId, videoId));
  if (tags.length > 0) await db.insert(videoTags).values(tags.map((tag, order) => ({ ...tag, videoId, order })));
}

export async function createVideo(write: Write, input: NewVideo): Promise<string> {
  const { db, actor, stamp, now } = write;
  const { id = randomUUID(), tags, recordedAt = now, ...fields } = input;
  if (fields.sizeBytes > MAX_CLIP_BYTES)
    throw new ApiError("too_large", "This clip is larger than 500 MB. Trim it, then upload it again.");
  if (fields.sessionId) await getSession(write, fields.sessionId);
  await db.insert(videos).values({
    ...stamp,
    ...fields,
    id,
    uploaderId: actor.id,
    // A deleted clip may be sent again under its id while its old folder still waits to be removed.
    storageKey: `${actor.academyId}/videos/${id}-${randomBytes(4).toString("hex")}/`,
    partSize: partSizeFor(fields.sizeBytes),
    recordedAt: min([recordedAt, now]).toISOString(),
    createdAt: now,
    statusAt: now,
  });
  await replaceTags(write, id, tags, []);
  return id;
}

export async function updateVideo(write: Write, id: string, { tags, ...fields }: VideoChanges): Promise<void> {
  const before = await getVideo(write, id);
  if (fields.sessionId) await getSession(write, fields.sessionId);
  if (tags) {
    await replaceTags(write, id, tags, before.tags);
    const untaggedIds = athletesOnlyIn(before.tags, tags);
    await recallFromUntagged(write, id, untaggedIds);
    await resetFollowerScopes(write.db, [...untaggedIds, ...athletesOnlyIn(tags, before.tags)]);
  }
  await saveVideos(write, [id], fields);
}

/** Deletes clips with their files and all that refers to them. It checks no access. */
export async function deleteVideos(write: AcademyWrite, ids: readonly string[]): Promise<void> {
  const { db, stamp } = write;
  const tags = await db.select().from(videoTags).where(isAnyId(videoTags.videoId, ids));
  await deleteFeedbackOnClips(write, ids);
  const deleted = await db
    .delete(videos)
    .where(and(eq(videos.academyId, stamp.academyId), isAnyId(videos.id, ids)))
    .returning({ id: videos.id, storageKey: videos.storageKey });
  await recordDeletions(
    write,
    deleted.map(({ id }) => ({ collection: "videos", key: id, athleteId: NO_FAMILYS_ATHLETE })),
  );
  await resetFollowerScopes(
    db,
    tags.map((tag) => tag.athleteId),
  );
  await removeMedia(
    db,
    deleted.map((video) => video.storageKey),
  );
}

export async function deleteVideo(write: Write, id: string): Promise<void> {
  await getVideo(write, id);
  await deleteVideos(write, [id]);
}
