import { readFile } from "node:fs/promises";
import { makeClip, uploadClip } from "../../../../dev/harness/clips";
import { ARROW, draftFeedback, giveFeedback, makeSpeech, NOTE } from "../../../../dev/harness/feedback";
import { OWN_FAMILY, STAFF } from "./callers";

function oncePerWorld(make) {
  const made = new WeakMap();
  return (world) => made.get(world) ?? made.set(world, make(world)).get(world);
}

const SILENT = { voiceNotes: [] };
const avasClip = oncePerWorld(async ({ coach, athlete }) =>
  uploadClip(coach, await makeClip(), { tags: [{ athleteId: athlete.id }] }),
);
const speech = oncePerWorld(async () => ({ bytes: await readFile(await makeSpeech()) }));
const draft = async (world) => ({ id: await draftFeedback(world.coach, (await avasClip(world)).id, SILENT) });
const sent = async (world, comments) => ({
  id: await giveFeedback(world.coach, (await avasClip(world)).id, [world.athlete.id], comments),
});
const spoken = oncePerWorld(sent);
const namingSent = async (world) => ({ params: await sent(world, SILENT) });

async function namingNote(world) {
  const params = await draft(world);
  const { item } = await world.coach.call("addVoiceNote", { params, body: NOTE });
  return { params: { ...params, noteId: item.id } };
}

const onOwnDraft = (body?) => ({
  allowed: ["coach"],
  input: async (world) => ({
    params: { ...(await draft(world)), drawingId: crypto.randomUUID() },
    body: body?.(world),
  }),
});

export default {
  listFeedback: { allowed: OWN_FAMILY, input: async (world) => ({ params: await avasClip(world) }) },
  getFeedback: { allowed: OWN_FAMILY, input: async (world) => ({ params: await spoken(world) }) },
  createFeedback: { allowed: STAFF, input: async (world) => ({ body: { videoId: (await avasClip(world)).id } }) },
  discardFeedback: onOwnDraft(),
  addDrawing: onOwnDraft(() => ARROW),
  deleteDrawing: onOwnDraft(),
  addVoiceNote: onOwnDraft(() => NOTE),
  sendFeedback: onOwnDraft(({ athlete }) => ({ athleteIds: [athlete.id] })),
  uploadVoiceAudio: { allowed: ["coach"], input: namingNote, options: speech },
  deleteVoiceNote: { allowed: ["coach"], input: namingNote },
  withdrawFeedback: { allowed: STAFF, input: namingSent },
  markFeedbackSeen: { allowed: ["parent", "athlete"], input: namingSent },
  playVoiceNote: {
    allowed: OWN_FAMILY,
    // Each caller brings whatever link they can get.
    async input(world, { caller }) {
      const params = await spoken(world);
      const noteFor = async (person) => (await person.call("getFeedback", { params })).item.voiceNotes[0];
      const link = await noteFor(caller).then(
        (note) => new URL(note.audioUrl).searchParams.get("link"),
        () => "",
      );
      return { params: await noteFor(world.coach), query: { link } };
    },
  },
};
