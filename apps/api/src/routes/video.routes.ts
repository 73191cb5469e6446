import { endpoints } from "@rollaway/contracts";
import { PLAYBACK_FILE, THUMBNAIL_FILE } from "../lib/clip-recipe";
import { linkHolder } from "../services/media.service";
import { createVideo, deleteVideo, updateVideo } from "../services/video.service";
import { getFrameTimes, getVideo, getVideoDetail, getVideoFileKey, listVideos } from "../services/video-read.service";
import { completeVideo, putVideoPart } from "../services/video-upload.service";
import { sendMedia } from "./media-reply";
import type { Router } from "./router";

const SERVED_FILES = [
  ["playVideo", PLAYBACK_FILE],
  ["getVideoThumbnail", THUMBNAIL_FILE],
] as const;

export function videoRoutes({ on, write }: Router): void {
  on("listVideos", (scope, { query }) => listVideos(scope, query));
  on("getVideo", async (scope, { params }) => ({ item: await getVideoDetail(scope, params.id) }));
  on("getVideoFrames", async (scope, { params: { id } }) => ({
    item: { id, frameTimesMs: await getFrameTimes(scope, id) },
  }));
  write(
    "createVideo",
    (tx, { body }) => createVideo(tx, body),
    (scope, { id }) => getVideoDetail(scope, id),
  );
  write(
    "updateVideo",
    (tx, { params, body }) => updateVideo(tx, params.id, body),
    (scope, { params }) => getVideo(scope, params.id),
  );
  write("deleteVideo", (tx, { params }) => deleteVideo(tx, params.id));

  on("putVideoPart", async (scope, { params, http }) => {
    // The connection must outlive a refusal, to carry it.
    const chunks = http.env.incoming.iterator({ destroyOnReturn: false });
    await putVideoPart(scope, params.id, params.n, { chunks, digest: http.req.header("Content-Digest") });
    return {};
  });
  on("completeVideo", async (scope, { params }) => {
    await completeVideo(scope, params.id);
    return { item: await getVideoDetail(scope, params.id) };
  });

  for (const [name, file] of SERVED_FILES) {
    on(name, async (context, { params, query, http }) => {
      const scope = await linkHolder(context, http.req.path, query.link);
      return sendMedia(http, scope.media, await getVideoFileKey(scope, params.id, file), endpoints[name].reply);
    });
  }
}
