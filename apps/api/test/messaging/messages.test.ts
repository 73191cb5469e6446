import { randomUUID } from "node:crypto";
import type { NewMessage, Thread } from "@rollaway/contracts";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { join } from "../../../../dev/harness/person";
import { createWorld, type World } from "../../../../dev/harness/world";
import {
  buildMessage,
  buildNumberedMessages,
  createThread,
  getParticipants,
  listMessageBodies,
  listThreads,
  sendMessage,
  sendMessages,
} from "../support/chat";
import { pullAll, serverForFile } from "../support/server";

const server = serverForFile();
let world: World;
let thread: Thread;

function deleteThreads() {
  return server.context.pool.query("delete from threads");
}

beforeAll(async () => {
  world = await createWorld(server);
});

beforeEach(async () => {
  await deleteThreads();
  thread = await createThread(world);
});

describe("creating a thread", () => {
  function createThreadAs(person, fields) {
    return person.call("createThread", { body: { ...getParticipants(world), ...fields } });
  }

  test("returns the existing thread of the same coach, parent and athlete", async () => {
    const { item } = await createThreadAs(world.coach, { id: randomUUID() });
    expect(item.id).toBe(thread.id);
  });

  test("first messages sent concurrently by both sides end up in one thread", async () => {
    await deleteThreads();
    const participants = getParticipants(world);
    await Promise.all([
      sendMessage(world.coach, { id: randomUUID() }, "From the coach", { participants }),
      sendMessage(world.parent, { id: randomUUID() }, "From the parent", { participants }),
    ]);
    const threads = await listThreads(world.coach);
    expect(threads).toHaveLength(1);
    expect((await listMessageBodies(world.parent, threads[0])).sort()).toEqual(["From the coach", "From the parent"]);
  });

  test("is refused for an athlete who isn't linked to the parent", async () => {
    await expect(createThreadAs(world.coach, { athleteId: world.otherAthleteId })).rejects.toMatchObject({
      status: 403,
    });
  });

  test("is refused between a coach and an athlete", async () => {
    await expect(createThreadAs(world.coach, { parentId: world.athlete.id })).rejects.toMatchObject({ status: 404 });
  });

  test("is refused between two parents", async () => {
    await expect(createThreadAs(world.parent, { coachId: world.otherParent.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  test("is refused with the id of another thread", async () => {
    const fields = { id: thread.id, parentId: world.otherParent.id, athleteId: world.otherAthleteId };
    await expect(createThreadAs(world.coach, fields)).rejects.toMatchObject({ status: 409 });
  });
});

describe("sending", () => {
  test.each([
    ["is empty", ""],
    ["is only whitespace", " \n "],
    ["has 2,001 characters", "x".repeat(2001)],
    ["contains a NUL character", "a\0b"],
  ])("rejects a body that %s", async (_, body) => {
    await expect(sendMessage(world.parent, thread, body)).rejects.toMatchObject({ status: 400 });
  });

  test("counts an emoji as one of the 2,000 characters", async () => {
    await sendMessage(world.parent, thread, "🛹".repeat(2000));
    expect(await listMessageBodies(world.coach, thread)).toEqual(["🛹".repeat(2000)]);
  });

  test("stores a repeated id once", async () => {
    const message = buildMessage(thread, "Once");
    const results = await sendMessages(world.parent, [message, message]);
    expect(results).toMatchObject([{ status: "stored" }, { status: "duplicate" }]);
    expect(await listMessageBodies(world.coach, thread)).toEqual(["Once"]);
  });

  test("stores the rest of a batch in order when one message is refused", async () => {
    const batch = [buildMessage(thread, "First"), buildMessage({ id: randomUUID() }), buildMessage(thread, "Second")];
    const results = await sendMessages(world.parent, batch);
    expect(results).toMatchObject([{ status: "stored" }, { status: "refused" }, { status: "stored" }]);
    expect(await listMessageBodies(world.coach, thread)).toEqual(["First", "Second"]);
  });

  test("refuses the id of another sender's message", async () => {
    const message = buildMessage(thread);
    await sendMessages(world.parent, [message]);
    expect(await sendMessages(world.coach, [message])).toMatchObject([{ status: "refused", code: "conflict" }]);
  });
});

describe("attaching a clip", () => {
  async function createVideoId(athleteId) {
    return (await world.coach.call("createVideo", { body: { sizeBytes: 9, tags: [{ athleteId }] } })).item.id;
  }

  test("accepts a clip of the thread's athlete", async () => {
    const videoId = await createVideoId(world.athlete.id);
    await sendMessage(world.coach, thread, "Look", { videoId });
    expect(await listThreads(world.parent)).toMatchObject([{ lastMessage: { videoId } }]);
  });

  test("refuses a clip of another athlete", async () => {
    const videoId = await createVideoId(world.otherAthleteId);
    expect(await sendMessage(world.coach, thread, "Look", { videoId })).toMatchObject({ status: "refused" });
  });
});

describe("visibility", () => {
  const nonParticipants = {};

  beforeAll(async () => {
    const secondParent = { role: "parent", displayName: "Sam Stone", athleteIds: [world.athlete.id] };
    nonParticipants["the athlete's second parent"] = await join(server, world.admin, secondParent);
    nonParticipants["an admin"] = world.admin;
    nonParticipants["the athlete"] = world.athlete;
  });

  beforeEach(async () => {
    await sendMessage(world.parent, thread, "Private text");
  });

  describe.each(["an admin", "the athlete", "the athlete's second parent"])("%s", (name) => {
    test("syncs nothing of the thread", async () => {
      const pulled = JSON.stringify(await pullAll(nonParticipants[name]));
      expect(pulled).not.toContain("Private text");
      expect(pulled).not.toContain(thread.id);
    });

    test("can't list the thread's messages", async () => {
      await expect(listMessageBodies(nonParticipants[name], thread)).rejects.toMatchObject({ status: 403 });
    });
  });
});

describe("read receipts", () => {
  async function readAndPull(body) {
    await world.coach.call("readThread", { params: thread, body });
    return (await pullAll(world.coach)).changes;
  }

  beforeEach(async () => {
    await sendMessages(world.parent, buildNumberedMessages(thread, 3));
  });

  test("a sender's own messages don't count as unread", async () => {
    expect(await listThreads(world.parent)).toMatchObject([{ unread: 0 }]);
    expect(await listThreads(world.coach)).toMatchObject([{ unread: 3 }]);
  });

  test("messages after `upTo` stay unread", async () => {
    const { messages, threads } = await readAndPull({ upTo: 2 });
    expect(messages.map(({ readAt }) => readAt !== null)).toEqual([true, true, false]);
    expect(threads).toMatchObject([{ unread: 1 }]);
  });

  test("the thread's notice is marked as read with its last unread message", async () => {
    expect((await readAndPull({ upTo: 2 })).notices).toMatchObject([{ kind: "message", readAt: null }]);
    expect((await readAndPull({})).notices).toMatchObject([{ kind: "message", readAt: expect.any(String) }]);
  });
});

describe("a thread of 120 messages", () => {
  let bodies: string[];

  beforeEach(async () => {
    const messages = buildNumberedMessages(thread, 120);
    bodies = messages.map(({ body }) => body);
    await sendMessages(world.parent, messages);
  });

  test("is first synced with its last 30", async () => {
    const { changes } = await pullAll(world.coach);
    expect(changes.messages.map(({ body }) => body)).toEqual(bodies.slice(-30));
  });

  test("is first synced with only its last message when it has been idle for 100 days", async () => {
    await server.context.pool.query("update messages set sent_at = now() - interval '100 days'");
    const { changes } = await pullAll(world.coach);
    expect(changes.messages).toBeUndefined();
    expect(changes.threads).toMatchObject([{ lastMessage: { body: "Message 120." } }]);
  });

  test("pages back to its start without gaps while new messages arrive", async () => {
    const first = await world.coach.call("listMessages", { params: thread, query: { before: 91 } });
    await sendMessage(world.parent, thread);
    const second = await world.coach.call("listMessages", { params: thread, query: { cursor: first.nextCursor } });
    expect([...first.items, ...second.items].map(({ body }) => body).reverse()).toEqual(bodies.slice(0, 90));
    expect(second.nextCursor).toBeUndefined();
  });
});

describe("a thread that the parent blocked", () => {
  const BLOCKED = { status: "refused", error: "This conversation is blocked." };
  let storedMessage: NewMessage;

  function setBlocked(person, blocked) {
    return person.call("blockThread", { params: thread, body: { blocked } });
  }

  beforeEach(async () => {
    storedMessage = buildMessage(thread);
    await sendMessages(world.coach, [storedMessage]);
    await setBlocked(world.parent, true);
  });

  test.each(["coach", "parent"])("refuses the %s's messages", async (role) => {
    expect(await sendMessage(world[role], thread)).toMatchObject(BLOCKED);
  });

  test("refuses a message to the same participants under a new thread id", async () => {
    const participants = getParticipants(world);
    expect(await sendMessage(world.coach, { id: randomUUID() }, "Hello", { participants })).toMatchObject(BLOCKED);
  });

  test("acknowledges the replay of a message stored before the block", async () => {
    expect(await sendMessages(world.coach, [storedMessage])).toMatchObject([{ status: "duplicate" }]);
  });

  test("can't be unblocked by the coach", async () => {
    await setBlocked(world.coach, false);
    expect(await sendMessage(world.coach, thread)).toMatchObject(BLOCKED);
  });

  test("accepts messages once the parent unblocks it", async () => {
    await setBlocked(world.parent, false);
    expect(await sendMessage(world.coach, thread)).toMatchObject({ status: "stored" });
  });
});
