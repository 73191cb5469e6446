import { expect, test } from "vitest";
import { makeClip, uploadClip } from "../../../../dev/harness/clips";
import { join } from "../../../../dev/harness/person";
import { createWorld } from "../../../../dev/harness/world";
import { bodiesIn, messageFor, say, sendAll, startThread } from "../support/chat";
import { pullAll, serverForFile } from "../support/server";

const server = serverForFile();
const concernsOf = async (person) => (await pullAll(person)).changes.concerns ?? [];
const report = (person, subject, { id }) =>
  person.call("raiseConcern", { body: { subject, subjectId: id, reason: "harassment", note: "Please look" } });
const settle = (admin, params, outcome) => admin.call("settleConcern", { params, body: { outcome } });

test("an admin sees only the reported message, and can remove it for good", async () => {
  const world = await createWorld(server);
  const thread = await startThread(world);
  const rude = messageFor(thread, "Rude words");
  await sendAll(world.coach, [messageFor(thread, "Private words"), rude]);
  await report(world.parent, "message", rude);
  await report(world.parent, "message", rude);

  const concerns = await concernsOf(world.admin);
  expect(concerns).toMatchObject([
    { body: "Rude words", authorId: world.coach.id, reporterId: world.parent.id, outcome: null },
  ]);
  expect(JSON.stringify(await pullAll(world.admin))).not.toContain("Private words");
  expect(await concernsOf(world.coach)).toEqual([]);
  const { text } = await server.inbox.take(world.admin.email);
  expect(text).toContain("/app/reported");
  expect(text).not.toMatch(/Rude|Stone/);

  await settle(world.admin, concerns[0], "removed");
  await sendAll(world.coach, [rude]);
  expect(await bodiesIn(world.parent, thread)).toEqual(["Private words", ""]);
  for (const person of [world.admin, world.coach, world.parent])
    expect(JSON.stringify(await pullAll(person))).not.toContain("Rude");
  await expect(settle(world.admin, concerns[0], "kept")).rejects.toThrow("An admin has already removed this message.");
});

test("a message that is kept stays in its thread, and leaves the admin's sight", async () => {
  const world = await createWorld(server);
  const thread = await startThread(world);
  const message = await say(world.parent, thread, "Fair words");
  await expect(report(world.parent, "message", message)).rejects.toThrow("You can't report your own message.");
  await report(world.coach, "message", message);
  await settle(world.admin, (await concernsOf(world.admin))[0], "kept");
  expect(await concernsOf(world.admin)).toMatchObject([{ outcome: "kept", body: null }]);
  expect(await bodiesIn(world.coach, thread)).toEqual(["Fair words"]);
});

test("a report of the only admin, under any of their memberships, goes to support and never to them", async () => {
  const world = await createWorld(server);
  const adminAsCoach = await join(server, world.admin, {
    role: "coach",
    displayName: "Olive Owner",
    email: world.admin.email,
  });
  for (const coach of [world.admin, adminAsCoach]) {
    await report(world.parent, "message", await say(coach, await startThread({ ...world, coach }), "Rude words"));
    const { text } = await server.inbox.take("hello@rollaway.test");
    for (const part of ["> Rude words", "> Please look", world.parent.email, "Northside Academy"])
      expect(text).toContain(part);
  }
  expect(await concernsOf(world.admin)).toEqual([]);

  const second = await join(server, world.admin, { role: "admin", displayName: "Ali Admin" });
  const [concern] = await concernsOf(second);
  await expect(settle(world.admin, concern, "kept")).rejects.toMatchObject({ status: 404 });
  await settle(second, concern, "removed");
});

test("a family can report a clip that it sees, and removing it settles every report of it", async () => {
  const world = await createWorld(server);
  const clip = await uploadClip(world.coach, await makeClip({ seconds: 1 }), {
    tags: [{ athleteId: world.athlete.id }],
  });
  await expect(report(world.otherParent, "clip", clip)).rejects.toMatchObject({ status: 403 });
  await report(world.parent, "clip", clip);
  await report(world.athlete, "clip", clip);
  const concerns = await concernsOf(world.admin);
  expect(concerns).toMatchObject([{ videoId: clip.id }, { videoId: clip.id }]);

  await settle(world.admin, concerns[0], "removed");
  expect(await concernsOf(world.admin)).toMatchObject([{ outcome: "removed" }, { outcome: "removed" }]);
  await expect(world.coach.call("getVideo", { params: clip })).rejects.toMatchObject({ status: 404 });
});
