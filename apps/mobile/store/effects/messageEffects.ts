import { type Message, type NewMessage, otherParticipant, type Thread, withPresence } from "@rollaway/contracts";
import { FIRST_QUEUED_POSITION, findThread } from "../chat/threads";
import { findRow, rowsOf, type Tables } from "../tables";
import type { Effects } from "./effect";

function resolveThread(tables: Tables, { threadId, participants }: NewMessage): Thread | undefined {
  const threadById = findRow(tables, "threads", threadId);
  if (threadById || !participants) return threadById;
  return (
    findThread(tables, participants) ?? { id: threadId, ...participants, blockedBy: [], lastMessage: null, unread: 0 }
  );
}

export const messageEffects: Effects = {
  sendMessages(draft, { body: { messages } }, { memberId, madeAt, place }) {
    for (const queued of messages) {
      const thread = resolveThread(draft.tables, queued);
      // The socket may have sent it already, and a pull cached it.
      if (!thread || findRow(draft.tables, "messages", queued.id, thread.id)) continue;
      const message: Message = {
        id: queued.id,
        threadId: thread.id,
        position: FIRST_QUEUED_POSITION + place,
        senderId: memberId,
        body: queued.body,
        videoId: queued.videoId ?? null,
        sentAt: madeAt,
        readAt: null,
        removed: false,
      };
      draft.put("messages", message);
      draft.put("threads", { ...thread, lastMessage: message });
    }
  },
  readThread(draft, { params, body: { upTo = FIRST_QUEUED_POSITION } }, { memberId, madeAt }) {
    const thread = findRow(draft.tables, "threads", params.id);
    if (!thread) return;
    const senderId = otherParticipant(thread, memberId);
    const unread = rowsOf(draft.tables, "messages", thread.id).filter(
      (message) => message.senderId === senderId && message.position > upTo && !message.readAt,
    ).length;
    draft.put("threads", { ...thread, unread });
    const notice = rowsOf(draft.tables, "notices").find(
      ({ subjectId, athleteId }) => subjectId === senderId && athleteId === thread.athleteId,
    );
    if (notice && unread === 0) draft.put("notices", { ...notice, readAt: notice.readAt ?? madeAt });
  },
  blockThread(draft, { params, body }, { memberId }) {
    const thread = findRow(draft.tables, "threads", params.id);
    if (thread) draft.put("threads", { ...thread, blockedBy: withPresence(thread.blockedBy, memberId, body.blocked) });
  },
};
