import { spawnSync } from "node:child_process";
import { readFile, rm, statfs, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { makeClip, sendParts, whenConverted } from "../../../../dev/harness/clips";
import { foundAcademy } from "../../../../dev/harness/person";
import { createWorld } from "../../../../dev/harness/world";
import { countStoredAttempts } from "./support/attempts";
import { createDeployment } from "./support/deployment";

/** A command prefix that mounts an 8 MB tmpfs at `directory`, in a mount namespace private to that command. */
function createTmpfsWrapper(directory) {
  const script = 'mount -t tmpfs -o size=8m tmpfs "$0" && exec "$@"';
  return ["unshare", "--user", "--map-root-user", "--mount", "sh", "-c", script, directory];
}

/** True on Linux where unprivileged user namespaces are enabled. */
function canMountTmpfs() {
  const [program, ...args] = createTmpfsWrapper(tmpdir());
  return spawnSync(program, [...args, "true"]).status === 0;
}

test("a part gets a 503 when the media store reports ENOSPC", async () => {
  const deployment = await createDeployment();
  onTestFinished(deployment.stop);
  const { context } = await deployment.startInProcess({ parts: ["api"] });
  vi.spyOn(context.media, "put").mockRejectedValue(Object.assign(new Error("write failed"), { code: "ENOSPC" }));
  const upload = sendParts(await foundAcademy(deployment.url), await makeClip({ seconds: 0.2 }), { tags: [] });
  await expect(upload).rejects.toMatchObject({ status: 503 });
});

describe.runIf(canMountTmpfs())("when the media directory's file system is full", () => {
  let deployment = null;
  let world = null;
  let clipPath = null;
  let mediaDirectory = null;

  async function fillDisk(freeBytes = 0) {
    const { bavail, bsize } = await statfs(mediaDirectory);
    const blockCount = bavail - Math.ceil(freeBytes / bsize);
    await writeFile(join(mediaDirectory, "filler"), Buffer.alloc(blockCount * bsize));
  }

  const freeDisk = () => rm(join(mediaDirectory, "filler"), { force: true });

  beforeAll(async () => {
    deployment = await createDeployment();
    const { MEDIA_DIR } = deployment.environment;
    const server = await deployment.startProcess({ wrapper: createTmpfsWrapper(MEDIA_DIR) });
    mediaDirectory = `/proc/${server.child.pid}/root${MEDIA_DIR}`;
    world = await createWorld(deployment);
    clipPath = await makeClip({ seconds: 0.2 });
  });
  afterEach(freeDisk);
  afterAll(() => deployment.stop());

  test("attempts are still stored", async () => {
    await fillDisk();
    const session = await world.plan();
    await world.log("101", { sessionId: session.id });
    expect(await countStoredAttempts(deployment, session.id)).toEqual({ rowCount: 3, tallyCount: 3 });
  });

  test("a part that does not fit gets a 503 and is not listed as received", async () => {
    const bytes = Buffer.alloc(50_000);
    const { item: video } = await world.coach.call("createVideo", { body: { tags: [], sizeBytes: bytes.length } });
    await fillDisk();
    const upload = world.coach.call("putVideoPart", { params: { id: video.id, n: 1 } }, { bytes });
    await expect(upload).rejects.toMatchObject({ status: 503 });
    expect((await world.coach.call("getVideo", { params: video })).item.receivedParts).toEqual([]);
  });

  test.each([
    { step: "joining the parts", freeClipSizes: 0 },
    { step: "running ffmpeg", freeClipSizes: 1 },
  ])("a conversion that runs out of space while $step succeeds once space is freed", async ({ freeClipSizes }) => {
    const video = await sendParts(world.coach, clipPath, { tags: [] });
    await fillDisk(freeClipSizes * (await readFile(clipPath)).length);
    await world.coach.call("completeVideo", { params: video });
    await expect.poll(() => deployment.listJobs("convert_video")).toMatchObject([{ last_error: expect.any(String) }]);
    await freeDisk();
    expect(await whenConverted(world.coach, video.id)).toMatchObject({ status: "ready" });
  });
});
