import { makeClip, sendParts, uploadClip } from "../../../../dev/harness/clips";
import { authenticate } from "../../src/services/actor.service";
import { signedLink } from "../../src/services/media.service";
import { OWN_FAMILY, STAFF } from "./callers";

let clipPath = null;
const getClipPath = () => (clipPath ??= makeClip({ seconds: 0.2 }));
const getAvaTags = (world) => ({ tags: [{ athleteId: world.athlete.id, skillId: world.skill.id }] });
const createQueuedVideo = async (world) =>
  (await world.coach.call("createVideo", { body: { ...getAvaTags(world), sizeBytes: 3 } })).item;

const readyClips = new WeakMap();
function getReadyVideo(world) {
  if (!readyClips.has(world))
    readyClips.set(
      world,
      getClipPath().then((path) => uploadClip(world.coach, path, getAvaTags(world))),
    );
  return readyClips.get(world);
}

const buildReadyVideoInput = async (world) => ({ params: await getReadyVideo(world) });

// Each caller gets a validly signed link, so a refusal can only come from the access check at request time.
const buildSignedLinkInput =
  (name) =>
  async (world, { server: { context }, caller }) => {
    const { id } = await getReadyVideo(world);
    if (!caller.tokens) return { params: { id }, query: {} };
    const { signInId } = await authenticate(context, caller.tokens.accessToken);
    const url = signedLink({ ...context, actor: { id: caller.id, signInId } }, `/media/videos/${id}/${name}`);
    return { params: { id }, query: { link: new URL(url).searchParams.get("link") } };
  };

export default {
  listVideos: { allowed: OWN_FAMILY, input: ({ athlete }) => ({ query: { athleteId: athlete.id } }) },
  getVideo: { allowed: OWN_FAMILY, input: buildReadyVideoInput },
  getVideoFrames: { allowed: OWN_FAMILY, input: buildReadyVideoInput },
  playVideo: { allowed: OWN_FAMILY, input: buildSignedLinkInput("playback.mp4") },
  getVideoThumbnail: { allowed: OWN_FAMILY, input: buildSignedLinkInput("thumbnail.jpg") },
  createVideo: { allowed: STAFF, input: (world) => ({ body: { ...getAvaTags(world), sizeBytes: 3 } }) },
  putVideoPart: {
    allowed: ["coach"],
    input: async (world) => ({ params: { id: (await createQueuedVideo(world)).id, n: 1 } }),
    options: () => ({ bytes: new Uint8Array(3) }),
  },
  completeVideo: {
    allowed: ["coach"],
    input: async (world) => ({ params: await sendParts(world.coach, await getClipPath(), getAvaTags(world)) }),
  },
  updateVideo: {
    allowed: STAFF,
    input: async (world) => ({ params: await getReadyVideo(world), body: { syncPointMs: 100 } }),
  },
  deleteVideo: { allowed: STAFF, input: async (world) => ({ params: await createQueuedVideo(world) }) },
};
