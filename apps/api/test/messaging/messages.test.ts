import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { join } from "../../../../dev/harness/person";
import { createWorld } from "../../../../dev/harness/world";
import { bodiesIn, messageFor, peopleOf, say, sendAll, startThread } from "../support/chat";
import { pullAll, serverForFile } from "../support/server";

const server = serverForFile();
const threadsOf = async (person) => (await person.call("listThreads", {})).items;

test("three people have one thread, whoever starts it and however", async () => {
  const world = await createWorld(server);
  const participants = peopleOf(world);
  const [fromCoach, fromParent] = await Promise.all([
    say(world.coach, { id: randomUUID() }, "From the coach", { participants }),
    say(world.parent, { id: randomUUID() }, "From the parent", { participants }),
  ]);
  expect([fromCoach.status, fromParent.status]).toEqual(["stored", "stored"]);
  const thread = await startThread(world);
  expect((await threadsOf(world.coach)).map(({ id }) => id)).toEqual([thread.id]);
  expect((await bodiesIn(world.parent, thread)).sort()).toEqual(["From the coach", "From the parent"]);

  const start = (body) => world.coach.call("createThread", { body: { ...participants, ...body } });
  await expect(start({ athleteId: world.otherAthleteId })).rejects.toMatchObject({ status: 403 });
  await expect(start({ parentId: world.athlete.id })).rejects.toMatchObject({ status: 404 });
  await expect(
    start({ id: thread.id, parentId: world.otherParent.id, athleteId: world.otherAthleteId }),
  ).rejects.toMatchObject({ status: 409 });
  await expect(
    world.parent.call("createThread", { body: { ...participants, coachId: world.otherParent.id } }),
  ).rejects.toMatchObject({ status: 404 });
});

test("a message holds 1 to 2,000 characters, and arrives once and in order", async () => {
  const world = await createWorld(server);
  const thread = await startThread(world);
  for (const body of ["", " \n ", "x".repeat(2001), "a\0b"])
    await expect(say(world.parent, thread, body)).rejects.toMatchObject({ status: 400 });

  const batch = ["🛹".repeat(2000), "<b>two</b>", "three"].map((body) => messageFor(thread, body));
  const stray = messageFor({ id: randomUUID() });
  const results = await sendAll(world.parent, [batch[0], stray, batch[1], batch[0], batch[2]]);
  expect(results.map(({ status }) => status)).toEqual(["stored", "refused", "stored", "duplicate", "stored"]);
  expect(await sendAll(world.coach, [batch[1]])).toMatchObject([{ status: "refused", code: "conflict" }]);
  expect(await bodiesIn(world.coach, thread)).toEqual(batch.map(({ body }) => body));
});

test("neither an admin nor the child's other parent gets any of a thread", async () => {
  const world = await createWorld(server);
  const coParent = await join(server, world.admin, {
    role: "parent",
    displayName: "Sam Stone",
    athleteIds: [world.athlete.id],
  });
  const thread = await startThread(world);
  await say(world.parent, thread, "Private words");
  for (const outsider of [world.admin, coParent, world.athlete]) {
    expect(JSON.stringify(await pullAll(outsider))).not.toMatch(new RegExp(`Private words|${thread.id}`));
    await expect(bodiesIn(outsider, thread)).rejects.toMatchObject({ status: 403 });
  }
});

test("reading marks only what was seen, and clears the notice with the last message", async () => {
  const world = await createWorld(server);
  const thread = await startThread(world);
  for (const body of ["one", "two", "three"]) await say(world.parent, thread, body);
  expect(await threadsOf(world.parent)).toMatchObject([{ unread: 0, lastMessage: { body: "three", readAt: null } }]);

  await world.coach.call("readThread", { params: thread, body: { upTo: 2 } });
  const { changes } = await pullAll(world.coach);
  expect(changes.messages.map(({ readAt }) => readAt !== null)).toEqual([true, true, false]);
  expect(changes).toMatchObject({
    threads: [{ unread: 1 }],
    notices: [{ kind: "message", subjectId: world.parent.id, readAt: null }],
  });

  await world.coach.call("readThread", { params: thread, body: {} });
  expect((await pullAll(world.coach)).changes).toMatchObject({
    threads: [{ unread: 0 }],
    notices: [{ readAt: expect.any(String) }],
  });
});

test("a first sync brings a long thread's end, and pages bring the rest", async () => {
  const world = await createWorld(server);
  const thread = await startThread(world);
  const bodies = Array.from({ length: 120 }, (_, index) => `Message ${index + 1}`);
  await sendAll(
    world.parent,
    bodies.map((body) => messageFor(thread, body)),
  );
  const { changes } = await pullAll(world.coach);
  expect(changes.messages.map(({ body }) => body)).toEqual(bodies.slice(-30));
  expect(changes.threads[0].unread).toBe(120);

  const first = await world.coach.call("listMessages", { params: thread, query: { before: 91 } });
  await say(world.parent, thread, "Meanwhile");
  const second = await world.coach.call("listMessages", { params: thread, query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ body }) => body).reverse()).toEqual(bodies.slice(0, 90));
  expect(second.nextCursor).toBeUndefined();
});

test("only a clip of the thread's athlete can be attached", async () => {
  const world = await createWorld(server);
  const thread = await startThread(world);
  const clipOf = async (athleteId) =>
    (await world.coach.call("createVideo", { body: { sizeBytes: 9, tags: [{ athleteId }] } })).item.id;
  const attach = async (videoId) => (await say(world.coach, thread, "Look", { videoId })).status;
  expect(await attach(await clipOf(world.otherAthleteId))).toBe("refused");
  expect(await attach(randomUUID())).toBe("refused");
  const videoId = await clipOf(world.athlete.id);
  expect(await attach(videoId)).toBe("stored");
  expect(await threadsOf(world.parent)).toMatchObject([{ lastMessage: { videoId, position: 1 } }]);
});

test("a block stops both sides, and only whoever set it can lift it", async () => {
  const world = await createWorld(server);
  const thread = await startThread(world);
  const earlier = messageFor(thread);
  await sendAll(world.coach, [earlier]);
  const setBlocked = (person, blocked) => person.call("blockThread", { params: thread, body: { blocked } });
  await setBlocked(world.parent, true);
  await setBlocked(world.coach, false);
  const blocked = { status: "refused", error: "This conversation is blocked." };
  expect(await say(world.coach, thread)).toMatchObject(blocked);
  expect(await say(world.coach, { id: randomUUID() }, "Round it", { participants: peopleOf(world) })).toMatchObject(
    blocked,
  );
  expect(await say(world.parent, thread)).toMatchObject(blocked);
  expect(await sendAll(world.coach, [earlier])).toMatchObject([{ status: "duplicate" }]);

  await setBlocked(world.parent, false);
  expect(await say(world.coach, thread)).toMatchObject({ status: "stored" });
});
