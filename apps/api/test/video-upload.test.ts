import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { beforeAll, describe, expect, test } from "vitest";
import { makeClip, sendParts, uploadClip, whenConverted } from "../../../dev/harness/clips";
import { foundAcademy } from "../../../dev/harness/person";
import { convertVideoJob } from "../src/services/video-convert.service";
import { putVideoPart, sweepAbandonedUploads } from "../src/services/video-upload.service";
import { listStoredKeys, MIB, padClip } from "./support/clips";
import { DAY, serverForFile } from "./support/server";

const server = serverForFile();
let coach = null;
let smallClipPath = null;
beforeAll(async () => {
  [coach, smallClipPath] = await Promise.all([foundAcademy(server.url), makeClip({ seconds: 0.2 })]);
});

const createVideo = async (sizeBytes) => (await coach.call("createVideo", { body: { sizeBytes, tags: [] } })).item;
const putPart = ({ id }, n, bytes, headers?) => coach.call("putVideoPart", { params: { id, n } }, { bytes, headers });
const getVideo = async (params) => (await coach.call("getVideo", { params })).item;
const completeVideo = async (params) => (await coach.call("completeVideo", { params })).item;

/** Sends `chunks` as part 1, with no Content-Length. */
const putChunkedPart = ({ id }, chunks) =>
  fetch(`${server.url}/videos/${id}/parts/1`, {
    method: "PUT",
    headers: { Authorization: `Bearer ${coach.tokens.accessToken}` },
    body: chunks,
    duplex: "half",
  });

/** A completed upload with no job enqueued, so that the test can run the conversion itself. */
async function createPendingConversion() {
  const { id } = await sendParts(coach, smallClipPath, { tags: [] });
  const query = 'update videos set converting = true where id = $1 returning id, storage_key as "storageKey"';
  return (await server.context.pool.query(query, [id])).rows[0];
}

describe("an upload of three parts", () => {
  let file = null;
  beforeAll(async () => {
    file = await readFile(await padClip(await makeClip({ seconds: 0.2 }), 5 * MIB));
  });

  async function startUpload(partNumbers) {
    const clip = await createVideo(file.length);
    await Promise.all(
      partNumbers.map((n) => putPart(clip, n, file.subarray((n - 1) * clip.partSize, n * clip.partSize))),
    );
    return clip;
  }

  test("is queued until a part arrives", async () => {
    expect(await startUpload([])).toMatchObject({ status: "queued", partSize: 2 * MIB, receivedParts: [] });
  });

  test("lists the parts received, whatever their order or repeats", async () => {
    expect(await getVideo(await startUpload([3, 1, 1]))).toMatchObject({ status: "uploading", receivedParts: [1, 3] });
  });

  test("can't be completed while a part is missing", async () => {
    await expect(completeVideo(await startUpload([1, 3]))).rejects.toMatchObject({
      status: 409,
      message: "Part 2 of this clip hasn't arrived yet.",
    });
  });

  test("treats a repeated complete as a success", async () => {
    const clip = await startUpload([3, 2, 1]);
    await Promise.all([completeVideo(clip), completeVideo(clip)]);
    await whenConverted(coach, clip.id);
    expect((await completeVideo(clip)).status).toBe("ready");
  });
});

test("a part that is repeated after the clip is ready is not stored", async () => {
  const clip = await uploadClip(coach, smallClipPath, { tags: [] });
  await putPart(clip, 1, await readFile(smallClipPath));
  expect(await listStoredKeys(server, coach, clip.id)).toHaveLength(3);
});

test("500 MB is accepted, and a byte more is refused", async () => {
  expect((await createVideo(500_000_000)).partSize).toBe(4 * MIB);
  await expect(createVideo(500_000_001)).rejects.toMatchObject({
    status: 413,
    message: expect.stringContaining("500 MB"),
  });
});

describe("a clip declared as 100 bytes", () => {
  test.each([
    { n: 1, sizeBytes: 101, status: 413 },
    { n: 1, sizeBytes: 4 * MIB, status: 413 },
    { n: 1, sizeBytes: 99, status: 400 },
    { n: 1, sizeBytes: 0, status: 400 },
    { n: 2, sizeBytes: 100, status: 400 },
    { n: 0, sizeBytes: 100, status: 400 },
    { n: "x", sizeBytes: 100, status: 400 },
  ])("refuses part $n of $sizeBytes bytes with a $status", async ({ n, sizeBytes, status }) => {
    const clip = await createVideo(100);
    await expect(putPart(clip, n, new Uint8Array(sizeBytes))).rejects.toMatchObject({ status });
    expect(await listStoredKeys(server, coach, clip.id)).toEqual([]);
  });

  test("refuses a longer part that has no Content-Length", async () => {
    const clip = await createVideo(100);
    expect((await putChunkedPart(clip, new Blob([new Uint8Array(200)]).stream())).status).toBe(413);
    expect(await listStoredKeys(server, coach, clip.id)).toEqual([]);
  });
});

describe("Content-Digest", () => {
  const formatDigest = (text) => `sha-256=:${createHash("sha256").update(text).digest("base64")}:`;
  const putWithDigest = (clip, digest) => putPart(clip, 1, Buffer.from("ollie"), { "Content-Digest": digest });

  test("a part that matches it is stored", async () => {
    const clip = await createVideo(5);
    await putWithDigest(clip, formatDigest("ollie"));
    expect((await getVideo(clip)).receivedParts).toEqual([1]);
  });

  test("a part that doesn't match it is refused", async () => {
    const clip = await createVideo(5);
    await expect(putWithDigest(clip, formatDigest("other"))).rejects.toThrow("damaged on its way");
    expect((await getVideo(clip)).receivedParts).toEqual([]);
  });

  test("a malformed header gets a 400", async () => {
    await expect(putWithDigest(await createVideo(5), "abc")).rejects.toMatchObject({ status: 400 });
  });
});

test("a part that arrives after its clip was deleted leaves no file", async () => {
  const clip = await createVideo(2);
  const { context } = server;
  const actor = { id: coach.id, academyId: (await coach.call("getAcademy", {})).item.id };
  async function* generateChunks() {
    yield new Uint8Array(1);
    await context.pool.query("delete from videos where id = $1", [clip.id]);
    yield new Uint8Array(1);
  }
  await putVideoPart({ ...context, actor }, clip.id, 1, { chunks: generateChunks() });
  await expect.poll(() => listStoredKeys(server, coach, clip.id)).toEqual([]);
});

test("a conversion that ends after its clip was deleted leaves no file", async () => {
  const clip = await createPendingConversion();
  const { media, pool } = server.context;
  const putFile = (...file) =>
    pool.query("delete from videos where id = $1", [clip.id]).then(() => media.putFile(...file));
  await convertVideoJob.run({ ...server.context, media: { ...media, putFile } }, clip);
  expect(await listStoredKeys(server, coach, clip.id)).toEqual([]);
});

test("a conversion that is interrupted after removing its parts ends ready when it is retried", async () => {
  const clip = await createPendingConversion();
  const { media } = server.context;
  const remove = (prefix) => media.remove(prefix).then(() => Promise.reject(new Error("stopped")));
  await expect(convertVideoJob.run({ ...server.context, media: { ...media, remove } }, clip)).rejects.toThrow(
    "stopped",
  );
  await convertVideoJob.run(server.context, clip);
  expect((await fetch((await getVideo(clip)).playbackUrl, { method: "HEAD" })).status).toBe(200);
});

test("a conversion job that runs twice changes nothing the second time", async () => {
  const clip = await createPendingConversion();
  const selectRow = async () => (await server.context.pool.query("select * from videos where id = $1", [clip.id])).rows;
  await convertVideoJob.run(server.context, clip);
  const expected = await selectRow();
  await convertVideoJob.run(server.context, clip);
  expect(await selectRow()).toEqual(expected);
});

test("an upload whose parts were lost accepts them again", async () => {
  const clip = await createPendingConversion();
  await server.context.media.remove(clip.storageKey);
  await convertVideoJob.run(server.context, clip);
  expect(await getVideo(clip)).toMatchObject({ status: "uploading", converting: false, receivedParts: [] });
});

describe("an abandoned upload", () => {
  async function sweepAfterDays(dayCount) {
    await sweepAbandonedUploads({ ...server.context, clock: () => new Date(Date.now() + dayCount * DAY) });
    const query = "select from graphile_worker.jobs where task_identifier = 'remove_media'";
    await expect.poll(async () => (await server.context.pool.query(query)).rowCount).toBe(0);
  }

  test.each([
    [29, { status: "uploading", receivedParts: [1] }],
    [31, { status: "failed", receivedParts: [] }],
  ])("after %i days is %j", async (dayCount, expected) => {
    const clip = await sendParts(coach, smallClipPath, { tags: [] });
    await sweepAfterDays(dayCount);
    expect(await getVideo(clip)).toMatchObject(expected);
  });

  test("can start over after it was swept", async () => {
    const clip = await sendParts(coach, smallClipPath, { tags: [] });
    await sweepAfterDays(31);
    await putPart(clip, 1, await readFile(smallClipPath));
    await completeVideo(clip);
    expect(await whenConverted(coach, clip.id)).toMatchObject({ status: "ready", failure: null });
  });
});
