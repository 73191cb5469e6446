import { readdir, readFile, stat } from "node:fs/promises";
import { request } from "node:http";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { makeClip, whenConverted } from "../../../../dev/harness/clips";
import { createWorld } from "../../../../dev/harness/world";
import { scratchRoot } from "../../src/lib/scratch";
import { MIB, padClip } from "../support/clips";
import { countStoredAttempts, tapLanded } from "./support/attempts";
import { createDeployment } from "./support/deployment";
import { waitUntil } from "./support/wait";

let deployment = null;
let server = null;
let world = null;
beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startProcess();
  world = await createWorld(deployment);
});
afterAll(() => deployment.stop());

describe("when the API is killed in the middle of a batch of attempts", () => {
  let session = null;
  let phone = null;
  let countsAfterKill = null;

  beforeAll(async () => {
    session = await world.plan();
    phone = await deployment.openPhone(world.coach);
    tapLanded(phone, world, session.id, 3);
    await phone.sync();

    // A batch writes skill_statuses last, so it blocks with its attempts and tallies written but not committed.
    const unlockTables = await deployment.lockTables("skill_statuses");
    tapLanded(phone, world, session.id, 200);
    await deployment.waitForBlockedQueries(1);
    await server.stop("SIGKILL");
    await unlockTables();
    countsAfterKill = await countStoredAttempts(deployment, session.id);
    server = await deployment.startProcess();
  });

  test("the database has the acknowledged attempts and no part of the batch", () => {
    expect(countsAfterKill).toEqual({ rowCount: 3, tallyCount: 3 });
  });

  test("the phone resends the batch without user action", async () => {
    await expect.poll(() => phone.getState().replica.queue.length).toBe(0);
    expect(await countStoredAttempts(deployment, session.id)).toEqual({ rowCount: 203, tallyCount: 203 });
  });
});

describe("when the API is killed in the middle of an upload's second part", () => {
  let file = null;
  let video = null;

  const getPartBytes = (n) => file.subarray((n - 1) * video.partSize, n * video.partSize);
  const putPart = (n) => world.coach.call("putVideoPart", { params: { id: video.id, n } }, { bytes: getPartBytes(n) });

  function sendHalfOfPart(n) {
    const bytes = getPartBytes(n);
    const headers = { Authorization: `Bearer ${world.coach.tokens.accessToken}`, "Content-Length": bytes.length };
    const upload = request(`${deployment.url}/videos/${video.id}/parts/${n}`, { method: "PUT", headers });
    // The kill resets the connection.
    upload.on("error", () => {});
    upload.write(bytes.subarray(0, bytes.length / 2));
  }

  async function getScratchFileSize() {
    const directory = scratchRoot(deployment.environment.MEDIA_DIR);
    const [fileName] = await readdir(directory);
    return fileName ? (await stat(join(directory, fileName))).size : 0;
  }

  beforeAll(async () => {
    file = await readFile(await padClip(await makeClip({ seconds: 0.2 }), 3 * MIB));
    video = (await world.coach.call("createVideo", { body: { tags: [], sizeBytes: file.length } })).item;
    await putPart(1);
    sendHalfOfPart(2);
    await waitUntil(async () => (await getScratchFileSize()) > 0);
    await server.stop("SIGKILL");
    server = await deployment.startProcess();
  });

  test("the server lists the acknowledged part and not the partial one", async () => {
    const { item } = await world.coach.call("getVideo", { params: video });
    expect(item.receivedParts).toEqual([1]);
  });

  test("the upload completes once the second part is resent", async () => {
    await putPart(2);
    await world.coach.call("completeVideo", { params: video });
    expect(await whenConverted(world.coach, video.id)).toMatchObject({ status: "ready" });
  });
});
