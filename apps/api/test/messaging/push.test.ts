import { expect, test } from "vitest";
import { createWorld } from "../../../../dev/harness/world";
import { pushNoticesJob } from "../../src/services/push.service";
import { say, startThread } from "../support/chat";
import { pullAll, serverForFile } from "../support/server";

const server = serverForFile();
const query = (text, ...values) => server.context.pool.query(text, values);
const tokenOf = (person) => `ExponentPushToken[${person.id}]`;
const register = (person, token = tokenOf(person)) => person.call("registerPush", { body: { token } });
const noticesOf = async (person) => (await pullAll(person)).changes.notices ?? [];

async function pushesTo(person) {
  const waiting = async () =>
    (await query("select from graphile_worker.jobs where task_identifier = 'push_notices'")).rowCount;
  await expect.poll(waiting).toBe(0);
  return server.push.sent.filter(({ token }) => token === tokenOf(person));
}

async function makeNews(world) {
  const athleteIds = [world.athlete.id];
  const session = await world.plan({ athleteIds });
  await world.log("11111111", { sessionId: session.id });
  await world.coach.call("finishSession", { params: session });
  await world.coach.call("setSkillState", {
    params: { id: world.athlete.id, skillId: world.skill.id },
    body: { from: "not_started", to: "mastered" },
  });
  await world.coach.call("cancelSession", { params: await world.plan({ athleteIds }) });
  await say(world.coach, await startThread(world), "Secret words");
}

test("each kind of news is pushed to its own family, with no name or message text", async () => {
  const world = await createWorld(server);
  await Promise.all([world.parent, world.athlete, world.otherParent, world.coach].map((person) => register(person)));
  await makeNews(world);
  const kindsFor = async (person) => (await pushesTo(person)).map(({ notice }) => notice.kind).sort();
  expect(await kindsFor(world.parent)).toEqual(["cancellation", "mastery", "message", "result"]);
  expect(await kindsFor(world.athlete)).toEqual(["cancellation", "mastery", "result"]);
  expect([...(await kindsFor(world.otherParent)), ...(await kindsFor(world.coach))]).toEqual([]);
  expect(JSON.stringify(server.push.sent)).not.toMatch(/Ava|Stone|Cal |Secret|Bunny|Saturday/);
});

test("each toggle silences its own pushes, and the inbox still fills", async () => {
  const world = await createWorld(server);
  await register(world.parent);
  const toggle = (kind, enabled) => world.parent.call("setPushPreference", { params: { kind }, body: { enabled } });
  for (const kind of ["feedback", "message", "result", "mastery", "cancellation"]) await toggle(kind, false);
  await toggle("mastery", true);
  await makeNews(world);
  expect(await pushesTo(world.parent)).toMatchObject([{ title: "Skill mastered" }]);
  const notices = await noticesOf(world.parent);
  expect(notices).toHaveLength(4);

  const ids = notices.map(({ id }) => id);
  await world.athlete.call("readNotices", { body: { ids } });
  await world.parent.call("readNotices", { body: { ids: [ids[0]] } });
  expect((await noticesOf(world.parent)).filter(({ readAt }) => readAt).map(({ id }) => id)).toEqual([ids[0]]);
});

test("a push that waited is dropped if its parent was unlinked or its athlete removed meanwhile", async () => {
  const world = await createWorld(server);
  await world.coach.call("cancelSession", { params: await world.plan() });
  const people = [world.parent, world.athlete, world.otherParent];
  const notices = (await Promise.all(people.map(noticesOf))).flat();
  await Promise.all(people.map((person) => register(person)));
  await world.admin.call("updateMember", { params: world.parent, body: { athleteIds: [] } });
  await world.admin.call("removeMember", { params: world.athlete });
  await pushNoticesJob.run(server.context, { noticeIds: notices.map(({ id }) => id) });
  expect((await Promise.all(people.map(pushesTo))).map((pushes) => pushes.length)).toEqual([0, 0, 1]);
});

test("a phone that changes hands gets only its new owner's pushes", async () => {
  const world = await createWorld(server);
  await register(world.parent);
  await register(world.otherParent, tokenOf(world.parent));
  await world.coach.call("cancelSession", { params: await world.plan() });
  expect(await pushesTo(world.parent)).toMatchObject([{ notice: { memberId: world.otherParent.id } }]);
});

test("receipts are read later, and dead tokens dropped", async () => {
  const world = await createWorld(server);
  const tokens = [tokenOf(world.parent), tokenOf(world.otherParent)];
  await Promise.all([register(world.parent), register(world.otherParent)]);
  server.push.deadTokens.add(tokens[0]);
  await world.coach.call("cancelSession", { params: await world.plan() });
  expect(await pushesTo(world.parent)).toHaveLength(1);

  await query(`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where task_identifier = 'read_push_receipts'), run_at => now())`);
  const registered = async () =>
    (await query("select token from push_registrations where token = any($1)", tokens)).rows;
  await expect.poll(registered).toEqual([{ token: tokens[1] }]);
});
