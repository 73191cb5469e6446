import { buildMessage, createThread, getParticipants, sendMessage } from "../support/chat";
import { ANY_ACCOUNT, ANY_MEMBER } from "./callers";

const PARTICIPANTS = ["coach", "parent"];
const buildThreadCase = (body?) => ({
  allowed: PARTICIPANTS,
  input: async (world) => ({ params: await createThread(world), body }),
});

async function buildConcernInput(world) {
  const { id } = await sendMessage(world.coach, await createThread(world));
  return { body: { id: crypto.randomUUID(), subject: "message", subjectId: id, reason: "other" } };
}

export default {
  listThreads: { allowed: ANY_MEMBER.filter((caller) => caller !== "athlete") },
  createThread: { allowed: PARTICIPANTS, input: (world) => ({ body: getParticipants(world) }) },
  listMessages: buildThreadCase(),
  sendMessages: {
    allowed: PARTICIPANTS,
    input: async (world) => ({ body: { messages: [buildMessage(await createThread(world), "Ava Stone did well")] } }),
  },
  readThread: buildThreadCase({}),
  blockThread: buildThreadCase({ blocked: false }),

  readNotices: { allowed: ANY_MEMBER, input: () => ({ body: { ids: [] } }) },
  setPushPreference: { allowed: ANY_MEMBER, input: () => ({ params: { kind: "result" }, body: { enabled: true } }) },
  registerPush: { allowed: ANY_ACCOUNT, input: () => ({ body: { token: "ExponentPushToken[access]" } }) },

  raiseConcern: {
    allowed: PARTICIPANTS,
    async input(world, { caller }) {
      const { body } = await buildConcernInput(world);
      const reply = await sendMessage(world.parent, await createThread(world));
      return { body: caller === world.coach ? { ...body, subjectId: reply.id } : body };
    },
  },
  settleConcern: {
    allowed: ["admin"],
    async input(world) {
      const { body } = await buildConcernInput(world);
      await world.parent.call("raiseConcern", { body });
      return { params: body, body: { outcome: "kept" } };
    },
  },
};
