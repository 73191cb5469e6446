import { randomUUID } from "node:crypto";
import { subMinutes } from "date-fns";
import { eq } from "drizzle-orm";
import { messages } from "../../apps/api/src/db/schema/messages";
import type { Demo } from ".";

type DemoMessage = [from: "staff" | "parent", minutesAgo: number, body: string, attachesClip?: true];

const CONVERSATIONS: { staff: "coach" | "admin"; child: string; history: DemoMessage[] }[] = [
  {
    staff: "admin",
    child: "Rohan Nair",
    history: [
      ["parent", 4400, "Is there room for Rohan at the next contest? He has asked every day this week."],
      ["staff", 4310, "There is, and he's ready for it. I'll put his name down."],
    ],
  },
  {
    staff: "coach",
    child: "Asha Nair",
    history: [
      ["parent", 1620, "Asha says her ollie is getting higher. Is there anything she can practise at home?"],
      ["staff", 1540, "It really is. Here's her latest.", true],
      ["staff", 1539, "Ten a day on grass, with her shoulders level, will do more than anything else."],
      ["parent", 35, "She has watched that clip twenty times. We may be five minutes late today, sorry!"],
    ],
  },
];

export async function seedMessages(demo: Demo): Promise<void> {
  const { parent, context } = demo;
  const { items: members } = await parent.call("listMembers", {});
  for (const { staff, child, history } of CONVERSATIONS) {
    const athleteId = members.find((member) => member.displayName === child)?.id ?? "";
    const participants = { coachId: demo[staff].id, parentId: parent.id, athleteId };
    const { item: thread } = await parent.call("createThread", { body: participants });
    const [clip] = (await parent.call("listVideos", { query: { athleteId } })).items;
    for (const [from, minutesAgo, body, attachesClip] of history) {
      const sender = from === "parent" ? parent : demo[staff];
      const message = { id: randomUUID(), threadId: thread.id, body, videoId: attachesClip && clip?.id };
      await sender.call("readThread", { params: thread, body: {} });
      await sender.call("sendMessages", { body: { messages: [message] } });
      const sentAt = subMinutes(context.clock(), minutesAgo).toISOString();
      await context.db.update(messages).set({ sentAt }).where(eq(messages.id, message.id));
    }
  }
}
