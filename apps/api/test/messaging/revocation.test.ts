import { expect, test } from "vitest";
import { logIn } from "../../../../dev/harness/person";
import { openSocket } from "../../../../dev/harness/socket";
import { createWorld } from "../../../../dev/harness/world";
import { signal } from "../../src/services/signal.service";
import { bodiesIn, messageFor, say, startThread } from "../support/chat";
import { pullAll, serverForFile } from "../support/server";

const server = serverForFile();

async function pushTokensOf({ accountId }) {
  const { rows } = await server.context.pool.query(
    "select token from push_registrations join sign_ins on sign_ins.id = sign_in_id where user_id = $1 order by 1",
    [accountId],
  );
  return rows.map(({ token }) => token);
}

async function twoPhones() {
  const { parent } = await createWorld(server);
  const phones = [parent, await logIn(server.url, parent)];
  const tokens = phones.map((_, index) => `ExponentPushToken[${parent.id}-${index}]`);
  await Promise.all(phones.map((phone, index) => phone.call("registerPush", { body: { token: tokens[index] } })));
  expect(await pushTokensOf(parent)).toEqual(tokens);
  return { parent, tokens, sockets: await Promise.all(phones.map((phone) => openSocket(server.url, phone))) };
}

test("removing a member closes their open socket, and their threads take no more messages", async () => {
  const world = await createWorld(server);
  const thread = await startThread(world);
  const socket = await openSocket(server.url, world.parent);
  await world.admin.call("removeMember", { params: world.parent });
  expect(await say(world.coach, thread)).toMatchObject({
    status: "refused",
    error: "This person has left the academy.",
  });
  expect(await socket.closed).toEqual({ code: 4403, reason: "not_a_member" });
  await expect(openSocket(server.url, world.parent)).rejects.toThrow("4403");
});

test("unlinking a parent ends their access on an open socket, even to news already on its way", async () => {
  const world = await createWorld(server);
  const thread = await startThread(world);
  await say(world.coach, thread, "About Ava");
  const socket = await openSocket(server.url, world.parent);
  const { cursor } = await pullAll(world.parent);
  await world.admin.call("updateMember", { params: world.parent, body: { athleteIds: [] } });
  await socket.next("sync");

  for (const late of [
    { type: "message.new", threadId: thread.id, first: 1, last: 1 },
    { type: "message.read", threadId: thread.id, readerId: world.coach.id, upTo: 1, athleteId: world.athlete.id },
    { type: "sync" },
  ])
    await signal(server.context.db, [world.parent.id], late);
  await socket.next("sync");
  socket.send({ type: "message.send", ...messageFor(thread) });
  expect(await socket.next("message.result")).toMatchObject({ status: "refused" });
  expect(await say(world.coach, thread)).toMatchObject({ status: "refused" });
  expect(JSON.stringify(socket.frames)).not.toContain(thread.id);

  const next = await pullAll(world.parent, cursor);
  expect(next.reset).toBe(true);
  expect(JSON.stringify(next)).not.toMatch(new RegExp(`${thread.id}|${world.athlete.id}`));
  expect(await bodiesIn(world.coach, thread)).toEqual(["About Ava"]);
});

test("a password change ends every other socket and push registration, and signing out ends its own", async () => {
  const { parent, tokens, sockets } = await twoPhones();
  await parent.call("changePassword", { body: { currentPassword: parent.password, password: "another long phrase" } });
  expect(await sockets[1].closed).toEqual({ code: 4401, reason: "signed_out" });
  expect(sockets[0].raw.readyState).toBe(sockets[0].raw.OPEN);
  expect(await pushTokensOf(parent)).toEqual([tokens[0]]);

  await parent.call("logout", {});
  expect((await sockets[0].closed).code).toBe(4401);
  expect(await pushTokensOf(parent)).toEqual([]);
});

test("a password reset ends all sockets and push registrations", async () => {
  const { parent, sockets } = await twoPhones();
  const { email } = parent;
  await parent.call("forgotPassword", { body: { email } });
  const [code] = /\d{6,}/.exec((await server.inbox.take(email)).text);
  await parent.call("resetPassword", { body: { email, code, password: "another long phrase" } });
  for (const socket of sockets) expect((await socket.closed).code).toBe(4401);
  expect(await pushTokensOf(parent)).toEqual([]);
});
