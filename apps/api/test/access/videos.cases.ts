import { makeClip, sendParts, uploadClip } from "../../../../dev/harness/clips";
import { authenticate } from "../../src/services/actor.service";
import { signedLink } from "../../src/services/media.service";
import { OWN_FAMILY, STAFF } from "./callers";

let file = null;
const clipFile = () => (file ??= makeClip({ seconds: 0.2 }));
const ofAva = (world) => ({ tags: [{ athleteId: world.athlete.id, skillId: world.skill.id }] });
const started = async (world) =>
  (await world.coach.call("createVideo", { body: { ...ofAva(world), sizeBytes: 3 } })).item;

const readyClips = new WeakMap();
function ready(world) {
  if (!readyClips.has(world))
    readyClips.set(
      world,
      clipFile().then((path) => uploadClip(world.coach, path, ofAva(world))),
    );
  return readyClips.get(world);
}

const namingReady = async (world) => ({ params: await ready(world) });

// Each caller presents a link that was truly signed for them, so it is the second check of access that must refuse.
const byOwnLink =
  (name) =>
  async (world, { server: { context }, caller }) => {
    const { id } = await ready(world);
    if (!caller.tokens) return { params: { id }, query: {} };
    const { signInId } = await authenticate(context, caller.tokens.accessToken);
    const url = signedLink({ ...context, actor: { id: caller.id, signInId } }, `/media/videos/${id}/${name}`);
    return { params: { id }, query: { link: new URL(url).searchParams.get("link") } };
  };

export default {
  listVideos: { allowed: OWN_FAMILY, input: ({ athlete }) => ({ query: { athleteId: athlete.id } }) },
  getVideo: { allowed: OWN_FAMILY, input: namingReady },
  getVideoFrames: { allowed: OWN_FAMILY, input: namingReady },
  playVideo: { allowed: OWN_FAMILY, input: byOwnLink("playback.mp4") },
  getVideoThumbnail: { allowed: OWN_FAMILY, input: byOwnLink("thumbnail.jpg") },
  createVideo: { allowed: STAFF, input: (world) => ({ body: { ...ofAva(world), sizeBytes: 3 } }) },
  putVideoPart: {
    allowed: ["coach"],
    input: async (world) => ({ params: { id: (await started(world)).id, n: 1 } }),
    options: () => ({ bytes: new Uint8Array(3) }),
  },
  completeVideo: {
    allowed: ["coach"],
    input: async (world) => ({ params: await sendParts(world.coach, await clipFile(), ofAva(world)) }),
  },
  updateVideo: { allowed: STAFF, input: async (world) => ({ params: await ready(world), body: { syncPointMs: 100 } }) },
  deleteVideo: { allowed: STAFF, input: async (world) => ({ params: await started(world) }) },
};
