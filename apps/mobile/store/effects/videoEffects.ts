import { queuedVideo } from "../../lib/clips";
import type { Effects } from "./effect";

export const videoEffects: Effects = {
  createVideo: (draft, { body }, origin) => draft.put("videos", queuedVideo(body, origin)),
  updateVideo: (draft, { params, body }) => draft.patch("videos", params.id, body),
  deleteVideo: (draft, { params }) => draft.remove("videos", params.id),
};
