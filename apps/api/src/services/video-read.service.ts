import {
  ApiError,
  idSchema,
  instantSchema,
  isStaff,
  type Page,
  type Video,
  type VideoDetail,
  type VideoFilter,
} from "@rollaway/contracts";
import { type Day, instantAt } from "@rollaway/progress";
import { and, desc, eq, gte, not, type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import { videos, videoTags } from "../db/schema/videos";
import { PLAYBACK_FILE, THUMBNAIL_FILE } from "../lib/clip-recipe";
import type { Actor, Scope } from "../lib/context";
import { decodeCursor, toPage } from "../lib/cursor";
import type { Feeds } from "../lib/feed";
import { found } from "../lib/found";
import { requireAthlete, visibleAthlete } from "./access.service";
import { signedLink } from "./media.service";
import { type PartedUpload, surveyParts } from "./video-parts.service";

const PAGE_SIZE = 100;
const positionSchema = z.tuple([instantSchema, idSchema]);

interface StoredVideo extends PartedUpload {
  video: Video;
  converting: boolean;
}

function hasTag(condition: SQL | undefined): SQL {
  return sql`${videos.id} in (select ${videoTags.videoId} from ${videoTags} where ${condition})`;
}

/** Staff see all of the academy's clips. A family sees the ready ones that its own athletes are tagged in. */
function visibleVideo(actor: Actor): SQL | undefined {
  const inAcademy = eq(videos.academyId, actor.academyId);
  if (isStaff(actor.role)) return inAcademy;
  return and(inAcademy, eq(videos.status, "ready"), hasTag(visibleAthlete(actor, videoTags.athleteId)));
}

function loadStored({ db, actor }: Scope, where: SQL | undefined, limit?: number): Promise<StoredVideo[]> {
  const { id, uploaderId, sessionId, status, failure, recordedAt, createdAt, durationMs, width, height } = videos;
  const { syncPointMs, storageKey, sizeBytes, partSize, converting } = videos;
  const video = {
    ...{ id, uploaderId, sessionId, status, failure, recordedAt, createdAt, durationMs, width, height, syncPointMs },
    noFeedbackNeeded: sql<boolean>`videos.no_feedback_needed and ${isStaff(actor.role)}`,
    tags: sql<Video["tags"]>`array_to_json(array(
      select json_build_object('athleteId', athlete_id, 'skillId', skill_id)
      from video_tags where video_id = videos.id and ${visibleAthlete(actor, sql`athlete_id`)} order by "order"))`,
  };
  const query = db
    .select({ video, storageKey, sizeBytes, partSize, converting })
    .from(videos)
    .where(where)
    .orderBy(desc(recordedAt), desc(id));
  return limit ? query.limit(limit) : query;
}

async function loadVideos(scope: Scope, where: SQL | undefined, limit?: number): Promise<Video[]> {
  return (await loadStored(scope, where, limit)).map((stored) => stored.video);
}

async function getStored(scope: Scope, id: string): Promise<StoredVideo> {
  const { academyId, role } = scope.actor;
  const stored = found(await loadStored(scope, and(eq(videos.academyId, academyId), eq(videos.id, id))), "clip");
  const { status, tags } = stored.video;
  if (!isStaff(role) && (status !== "ready" || tags.length === 0)) throw new ApiError("refused");
  return stored;
}

/** 403 for another family's clip, 404 for one that the academy doesn't have. */
export async function getVideo(scope: Scope, id: string): Promise<Video> {
  return (await getStored(scope, id)).video;
}

export async function getVideoDetail(scope: Scope, id: string): Promise<VideoDetail> {
  const stored = await getStored(scope, id);
  const { video, sizeBytes, partSize, converting } = stored;
  const detail = { ...video, sizeBytes, partSize, converting, receivedParts: [] };
  if (converting) return detail;
  if (video.status !== "ready") return { ...detail, receivedParts: (await surveyParts(scope.media, stored)).received };
  const linkTo = (file: string): string => signedLink(scope, `/media/videos/${id}/${file}`);
  return { ...detail, playbackUrl: linkTo(PLAYBACK_FILE), thumbnailUrl: linkTo(THUMBNAIL_FILE) };
}

export async function getVideoFileKey(scope: Scope, id: string, file: string): Promise<string> {
  return (await getStored(scope, id)).storageKey + file;
}

export async function getFrameTimes(scope: Scope, id: string): Promise<number[]> {
  await getStored(scope, id);
  const rows = await scope.db.select({ times: videos.frameTimesMs }).from(videos).where(eq(videos.id, id));
  return found(rows, "clip").times;
}

function addedSince(day: Day, { actor }: Scope): SQL {
  return gte(videos.createdAt, instantAt(day, "00:00", actor.timezone));
}

function olderThan(cursor: string): SQL {
  const [recordedAt, id] = decodeCursor(positionSchema, cursor);
  return sql`(${videos.recordedAt}, ${videos.id}) < (${new Date(recordedAt)}, ${id})`;
}

export async function listVideos(
  scope: Scope,
  { athleteId, skillId, sessionId, before, cursor }: VideoFilter & { before?: Day; cursor?: string },
): Promise<Page<Video>> {
  if (athleteId) await requireAthlete(scope, athleteId);
  // A skill is matched among the caller's own tags, or the filter would tell what another child was working on.
  const wantedTag = and(
    athleteId ? eq(videoTags.athleteId, athleteId) : visibleAthlete(scope.actor, videoTags.athleteId),
    skillId ? eq(videoTags.skillId, skillId) : undefined,
  );
  const where = and(
    visibleVideo(scope.actor),
    athleteId || skillId ? hasTag(wantedTag) : undefined,
    sessionId ? eq(videos.sessionId, sessionId) : undefined,
    before ? not(addedSince(before, scope)) : undefined,
    cursor ? olderThan(cursor) : undefined,
  );
  return toPage(await loadVideos(scope, where, PAGE_SIZE + 1), PAGE_SIZE, (video) => [video.recordedAt, video.id]);
}

export const videoFeeds: Feeds<"videos"> = {
  videos: {
    table: videos,
    visible: ({ actor }) => visibleVideo(actor),
    recent: addedSince,
    load: loadVideos,
  },
};
