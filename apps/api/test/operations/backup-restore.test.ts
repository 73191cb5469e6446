import { cp, rm } from "node:fs/promises";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { dropDatabase, ensureDatabase, queryServer } from "../../../../dev/database";
import { makeClip, uploadClip } from "../../../../dev/harness/clips";
import { join, logIn } from "../../../../dev/harness/person";
import { temporaryPath } from "../../../../dev/harness/temporary";
import { createWorld } from "../../../../dev/harness/world";
import { undoAttempt } from "../../../mobile/store/logging";
import { findRow, rowsOf } from "../../../mobile/store/tables";
import { countStoredAttempts, tapLanded } from "./support/attempts";
import { createDeployment, runProgram } from "./support/deployment";

/** False where PostgreSQL runs elsewhere, such as in a container, and no pg_dump of its version is on the PATH. */
async function hasMatchingPgDump() {
  const { stdout } = await runProgram("pg_dump", ["--version"]).catch(() => ({ stdout: "" }));
  const [{ server_version }] = (await queryServer("show server_version")).rows;
  const getMajorVersion = (text) => /\d+/.exec(text)?.[0];
  return getMajorVersion(stdout) === getMajorVersion(server_version);
}

// `createBackup` and `restoreBackup` follow docs/production.md.

async function createBackup({ environment: { DATABASE_URL, MEDIA_DIR } }) {
  const backup = { dumpPath: temporaryPath(".dump"), mediaDirectory: temporaryPath() };
  await runProgram("pg_dump", ["--format=custom", `--file=${backup.dumpPath}`, DATABASE_URL]);
  await cp(MEDIA_DIR, backup.mediaDirectory, { recursive: true });
  return backup;
}

async function restoreBackup(deployment, backup) {
  const { DATABASE_URL, MEDIA_DIR } = deployment.environment;
  await dropDatabase(DATABASE_URL);
  await ensureDatabase(DATABASE_URL);
  await runProgram("pg_restore", ["--no-owner", "--single-transaction", `--dbname=${DATABASE_URL}`, backup.dumpPath]);
  await rm(MEDIA_DIR, { recursive: true });
  await cp(backup.mediaDirectory, MEDIA_DIR, { recursive: true });
  await deployment.runCommand("after-restore");
}

describe.runIf(await hasMatchingPgDump())("after a restore from a backup", () => {
  const sessions = {};
  const phones = {};
  let deployment = null;
  let world = null;
  let newCoach = null;
  let video = null;
  let newDiscipline = null;

  async function writeBeforeBackup() {
    for (const name of ["synced", "undone", "queued", "newCoach"]) sessions[name] = await world.plan();
    phones.coach = await deployment.openPhone(world.coach);
    tapLanded(phones.coach, world, sessions.synced.id, 2);
    tapLanded(phones.coach, world, sessions.undone.id, 2);
    await phones.coach.sync();
    const tags = [{ athleteId: world.athlete.id }];
    video = await uploadClip(world.coach, await makeClip({ seconds: 0.2 }), { tags });
  }

  async function writeAfterBackup() {
    tapLanded(phones.coach, world, sessions.synced.id, 3);
    const attempt = rowsOf(phones.coach.tables(), "attempts").find((row) => row.sessionId === sessions.undone.id);
    phones.coach.dispatch(undoAttempt(attempt));
    sessions.created = await world.plan();
    tapLanded(phones.coach, world, sessions.created.id, 4);
    await phones.coach.sync();
    await world.coach.call("finishSession", { params: sessions.created });
    await phones.coach.sync();
    phones.coach.setOnline(false);
    tapLanded(phones.coach, world, sessions.queued.id, 6);

    newCoach = await join(deployment, world.admin, { role: "coach", displayName: "New Coach" });
    phones.newCoach = await deployment.openPhone(newCoach);
    tapLanded(phones.newCoach, world, sessions.newCoach.id, 7);
    await phones.newCoach.sync();

    newDiscipline = (await world.admin.call("createDiscipline", { body: { name: "Scooter" } })).item;
    phones.parent = await deployment.openPhone(world.parent);
  }

  beforeAll(async () => {
    deployment = await createDeployment();
    const server = await deployment.startInProcess();
    world = await createWorld(deployment);
    await writeBeforeBackup();
    const backup = await createBackup(deployment);
    await writeAfterBackup();
    await server.stop();
    await restoreBackup(deployment, backup);
    await deployment.startInProcess();
    phones.coach.setOnline(true);
    await phones.coach.signIn(world.coach);
  }, 180_000);
  afterAll(() => deployment.stop());

  test("sign-ins from before the backup are revoked", async () => {
    await expect(world.admin.call("getAccount", {})).rejects.toMatchObject({ status: 401 });
  });

  test("a clip from before the backup plays", async () => {
    const parent = await logIn(deployment.url, world.parent);
    const { item } = await parent.call("getVideo", { params: video });
    const response = await fetch(item.playbackUrl, { headers: { Range: "bytes=4-7" } });
    expect(await response.text()).toBe("ftyp");
  });

  test("a phone resends the attempts that it synced after the backup", async () => {
    expect(await countStoredAttempts(deployment, sessions.synced.id)).toEqual({ rowCount: 5, tallyCount: 5 });
  });

  test("an attempt that was undone after the backup stays deleted", async () => {
    expect(await countStoredAttempts(deployment, sessions.undone.id)).toEqual({ rowCount: 1, tallyCount: 1 });
  });

  test("a phone keeps and sends its queue", async () => {
    expect(await countStoredAttempts(deployment, sessions.queued.id)).toEqual({ rowCount: 6, tallyCount: 6 });
  });

  test("a session that was planned and finished after the backup is recreated", async () => {
    const { id } = sessions.created;
    expect(await deployment.queryRows("select state from sessions where id = $1", [id])).toEqual([
      { state: "completed" },
    ]);
    expect(await countStoredAttempts(deployment, id)).toEqual({ rowCount: 4, tallyCount: 4 });
  });

  test("a phone resets its cache, dropping rows that the backup does not have", async () => {
    expect(findRow(phones.parent.tables(), "disciplines", newDiscipline.id)).toBeDefined();
    await phones.parent.signIn(world.parent);
    expect(findRow(phones.parent.tables(), "disciplines", newDiscipline.id)).toBeUndefined();
  });

  test("a coach who joined after the backup resends their attempts once invited again", async () => {
    const admin = await logIn(deployment.url, world.admin);
    const rejoined = await join(deployment, admin, { role: "coach", displayName: "New Coach", email: newCoach.email });
    await phones.newCoach.signIn(rejoined);
    expect(await countStoredAttempts(deployment, sessions.newCoach.id)).toEqual({ rowCount: 7, tallyCount: 7 });
  });
});
