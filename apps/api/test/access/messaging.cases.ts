import { messageFor, peopleOf, say, startThread } from "../support/chat";
import { ANY_ACCOUNT, ANY_MEMBER } from "./callers";

const PARTICIPANTS = ["coach", "parent"];
const onThread = (body?) => ({
  allowed: PARTICIPANTS,
  input: async (world) => ({ params: await startThread(world), body }),
});

async function aboutCoachsMessage(world) {
  const { id } = await say(world.coach, await startThread(world));
  return { body: { id: crypto.randomUUID(), subject: "message", subjectId: id, reason: "other" } };
}

export default {
  listThreads: { allowed: ANY_MEMBER.filter((who) => who !== "athlete") },
  createThread: { allowed: PARTICIPANTS, input: (world) => ({ body: peopleOf(world) }) },
  listMessages: onThread(),
  sendMessages: {
    allowed: PARTICIPANTS,
    input: async (world) => ({ body: { messages: [messageFor(await startThread(world), "Ava Stone did well")] } }),
  },
  readThread: onThread({}),
  blockThread: onThread({ blocked: false }),

  readNotices: { allowed: ANY_MEMBER, input: () => ({ body: { ids: [] } }) },
  setPushPreference: { allowed: ANY_MEMBER, input: () => ({ params: { kind: "result" }, body: { enabled: true } }) },
  registerPush: { allowed: ANY_ACCOUNT, input: () => ({ body: { token: "ExponentPushToken[access]" } }) },

  raiseConcern: {
    allowed: PARTICIPANTS,
    async input(world, { caller }) {
      const { body } = await aboutCoachsMessage(world);
      const reply = await say(world.parent, await startThread(world));
      return { body: caller === world.coach ? { ...body, subjectId: reply.id } : body };
    },
  },
  settleConcern: {
    allowed: ["admin"],
    async input(world) {
      const { body } = await aboutCoachsMessage(world);
      await world.parent.call("raiseConcern", { body });
      return { params: body, body: { outcome: "kept" } };
    },
  },
};
