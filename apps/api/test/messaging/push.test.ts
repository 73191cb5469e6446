import { NOTICE_KINDS } from "@rollaway/contracts";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { makeClip, uploadClip } from "../../../../dev/harness/clips";
import { giveFeedback } from "../../../../dev/harness/feedback";
import { createWorld, type World } from "../../../../dev/harness/world";
import { pushNoticesJob } from "../../src/services/push.service";
import { createThread, sendMessage } from "../support/chat";
import { pullAll, serverForFile } from "../support/server";

const server = serverForFile();
let world: World;

function getToken(person) {
  return `ExponentPushToken[${person.id}]`;
}

function registerDevice(person, token = getToken(person)) {
  return person.call("registerPush", { body: { token } });
}

async function listNotices(person) {
  return (await pullAll(person)).changes.notices ?? [];
}

async function countPushJobs() {
  const sql = "select from graphile_worker.jobs where task_identifier = 'push_notices'";
  return (await server.context.pool.query(sql)).rowCount;
}

/** Waits for pending push jobs first. */
async function listPushes(person) {
  await expect.poll(countPushJobs).toBe(0);
  return server.push.sent.filter(({ token }) => token === getToken(person));
}

async function listPushedKinds(person) {
  return (await listPushes(person)).map(({ notice }) => notice.kind).sort();
}

async function cancelNewSession(fields?) {
  await world.coach.call("cancelSession", { params: await world.plan(fields) });
}

/** Causes one notice of each kind for `world.athlete`'s family. */
async function triggerEveryNoticeKind() {
  const { athlete, coach, skill } = world;
  const athleteIds = [athlete.id];
  const session = await world.plan({ athleteIds });
  await world.log("11111111", { sessionId: session.id });
  await coach.call("finishSession", { params: session });
  await coach.call("setSkillState", {
    params: { id: athlete.id, skillId: skill.id },
    body: { from: "not_started", to: "mastered" },
  });
  await cancelNewSession({ athleteIds });
  await sendMessage(coach, await createThread(world), "Private text");
  const clip = await uploadClip(coach, await makeClip({ seconds: 1 }), { tags: [{ athleteId: athlete.id }] });
  await giveFeedback(coach, clip.id, athleteIds, { voiceNotes: [] });
}

describe("with every kind enabled", () => {
  beforeAll(async () => {
    world = await createWorld(server);
    for (const person of [world.parent, world.athlete, world.otherParent, world.coach]) await registerDevice(person);
    await triggerEveryNoticeKind();
  });

  test("the parent gets one push of each kind", async () => {
    expect(await listPushedKinds(world.parent)).toEqual(["cancellation", "feedback", "mastery", "message", "result"]);
  });

  test("the athlete gets every kind but messages", async () => {
    expect(await listPushedKinds(world.athlete)).toEqual(["cancellation", "feedback", "mastery", "result"]);
  });

  test("another family gets none", async () => {
    expect(await listPushes(world.otherParent)).toEqual([]);
  });

  test("the coach who caused them gets none", async () => {
    expect(await listPushes(world.coach)).toEqual([]);
  });

  test("a push holds no name, title or message text", async () => {
    expect(JSON.stringify(await listPushes(world.parent))).not.toMatch(/Ava|Stone|Cal |Private|Bunny|Saturday/);
  });
});

describe("with only mastery enabled", () => {
  function setPreference(kind, enabled) {
    return world.parent.call("setPushPreference", { params: { kind }, body: { enabled } });
  }

  async function findNotice(kind) {
    return (await listNotices(world.parent)).find((notice) => notice.kind === kind);
  }

  beforeAll(async () => {
    world = await createWorld(server);
    await registerDevice(world.parent);
    for (const kind of NOTICE_KINDS) await setPreference(kind, false);
    await setPreference("mastery", true);
    await triggerEveryNoticeKind();
  });

  test("no other kind is pushed", async () => {
    expect(await listPushedKinds(world.parent)).toEqual(["mastery"]);
  });

  test("the inbox still gets every kind", async () => {
    expect(await listNotices(world.parent)).toHaveLength(NOTICE_KINDS.length);
  });

  test("the recipient can mark a notice as read", async () => {
    await world.parent.call("readNotices", { body: { ids: [(await findNotice("result")).id] } });
    expect((await findNotice("result")).readAt).not.toBeNull();
  });

  test("another member can't mark the recipient's notice as read", async () => {
    await world.athlete.call("readNotices", { body: { ids: [(await findNotice("mastery")).id] } });
    expect((await findNotice("mastery")).readAt).toBeNull();
  });
});

describe("delivery", () => {
  beforeEach(async () => {
    world = await createWorld(server);
  });

  /** Runs `revokeAccess` between the creation of both families' notices and their push job. */
  async function runDelayedPushJob(revokeAccess) {
    await cancelNewSession();
    const notices = [...(await listNotices(world.parent)), ...(await listNotices(world.otherParent))];
    await registerDevice(world.parent);
    await registerDevice(world.otherParent);
    await revokeAccess();
    await pushNoticesJob.run(server.context, { noticeIds: notices.map(({ id }) => id) });
    expect(await listPushes(world.otherParent)).toHaveLength(1);
  }

  test("a pending push is dropped when the parent is unlinked", async () => {
    await runDelayedPushJob(() => world.admin.call("updateMember", { params: world.parent, body: { athleteIds: [] } }));
    expect(await listPushes(world.parent)).toEqual([]);
  });

  test("a pending push is dropped when the member is removed", async () => {
    await runDelayedPushJob(() => world.admin.call("removeMember", { params: world.parent }));
    expect(await listPushes(world.parent)).toEqual([]);
  });

  test("a token registered by a second account gets only that account's pushes", async () => {
    await registerDevice(world.parent);
    await registerDevice(world.otherParent, getToken(world.parent));
    await cancelNewSession();
    expect(await listPushes(world.parent)).toMatchObject([{ notice: { memberId: world.otherParent.id } }]);
  });

  test("a token is deleted when its receipt reports an unregistered device", async () => {
    const { pool } = server.context;
    const [deadToken, liveToken] = [getToken(world.parent), getToken(world.otherParent)];
    await registerDevice(world.parent);
    await registerDevice(world.otherParent);
    server.push.deadTokens.add(deadToken);
    await cancelNewSession();
    await expect.poll(countPushJobs).toBe(0);

    await pool.query(`select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where task_identifier = 'read_push_receipts'), run_at => now())`);
    const listRegistrations = async () =>
      (await pool.query("select token from push_registrations where token in ($1, $2)", [deadToken, liveToken])).rows;
    await expect.poll(listRegistrations).toEqual([{ token: liveToken }]);
  });
});
