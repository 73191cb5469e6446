import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { newEmail } from "../../../../dev/harness/person";
import { openSocket } from "../../../../dev/harness/socket";
import { createWorld } from "../../../../dev/harness/world";
import { countStoredAttempts, tapLanded } from "./support/attempts";
import { createDeployment } from "./support/deployment";
import { startTcpProxy } from "./support/tcp-proxy";

const POSTGRES_PORT = 5432;
// An interrupted job stays locked until the heartbeat timeout of 30 s.
const JOB_RECOVERY_TIMEOUT_MS = 180_000;

let deployment = null;
let databaseProxy = null;
let server = null;
let world = null;
let session = null;
let phone = null;
let socket = null;

/** What a client sees of a shutdown: SQLSTATE 57P01 on each open connection, then ECONNREFUSED. */
async function simulateDatabaseShutdown() {
  // The test's own lock stays, so that the blocked queries cannot finish first.
  await deployment.queryRows(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and application_name <> 'rollaway-test'`);
  databaseProxy.stop();
}

beforeAll(async () => {
  deployment = await createDeployment();
  databaseProxy = await startTcpProxy(deployment.environment.DATABASE_URL, POSTGRES_PORT);
  server = await deployment.startProcess({ overrides: { DATABASE_URL: databaseProxy.url } });
  world = await createWorld(deployment);
  session = await world.plan();
  await world.log("11", { sessionId: session.id });
  phone = await deployment.openPhone(world.coach);
  socket = await openSocket(deployment.url, world.parent);

  // The shutdown interrupts one request and one job.
  const unlockTables = await deployment.lockTables("skill_statuses", "password_resets");
  tapLanded(phone, world, session.id, 3);
  await world.parent.call("forgotPassword", { body: { email: world.parent.email } });
  await deployment.waitForBlockedQueries(2);
  await simulateDatabaseShutdown();
  await unlockTables();
});

afterAll(async () => {
  await deployment.stop();
  databaseProxy.stop();
});

describe("while PostgreSQL is down", () => {
  test("a request gets a 503", async () => {
    await expect(world.plan()).rejects.toMatchObject({ status: 503 });
  });

  test.each([
    ["/health", 200],
    ["/health/deep", 503],
  ])("%s returns %i", async (path, expectedStatus) => {
    expect((await fetch(deployment.url + path)).status).toBe(expectedStatus);
  });

  test("a phone keeps its taps queued", async () => {
    await phone.sync();
    expect(phone.getState().replica.queue).toHaveLength(3);
  });
});

describe("after PostgreSQL has restarted", () => {
  beforeAll(async () => {
    await databaseProxy.restart();
  });

  test("a phone sends its queued taps without user action", async () => {
    await expect.poll(() => phone.getState().replica.queue.length).toBe(0);
    expect(await countStoredAttempts(deployment, session.id)).toEqual({ rowCount: 5, tallyCount: 5 });
  });

  test("LISTEN resumes, so a socket that stayed open receives new messages", async () => {
    const participants = { coachId: world.coach.id, parentId: world.parent.id, athleteId: world.athlete.id };
    const { item: thread } = await world.coach.call("createThread", { body: participants });
    // A message that is committed before LISTEN resumes arrives by a pull instead, so send until one is delivered.
    async function sendAndListFrameTypes() {
      const messages = [{ id: crypto.randomUUID(), threadId: thread.id, body: "Hello" }];
      await world.coach.call("sendMessages", { body: { messages } });
      return socket.frames.map((frame) => frame.type);
    }
    await expect.poll(sendAndListFrameTypes, { interval: 250 }).toContain("message.new");
  });

  test("the worker runs new jobs", async () => {
    const email = newEmail();
    await world.admin.call("createMember", { body: { role: "coach", displayName: "New Coach", email } });
    expect((await deployment.inbox.take(email)).text).toContain("/invite/");
  });

  test("the worker reruns the interrupted job", { timeout: JOB_RECOVERY_TIMEOUT_MS }, async () => {
    const listSubjects = () => deployment.inbox.mails.map((mail) => mail.subject).join();
    await expect.poll(listSubjects, { timeout: JOB_RECOVERY_TIMEOUT_MS }).toContain("password reset");
  });

  test("the server still shuts down cleanly", async () => {
    expect(await server.stop("SIGTERM")).toBe(0);
  });
});
