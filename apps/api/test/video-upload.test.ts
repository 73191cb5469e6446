import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { beforeAll, expect, test } from "vitest";
import { makeClip, sendParts, whenConverted } from "../../../dev/harness/clips";
import { foundAcademy } from "../../../dev/harness/person";
import { convertVideoJob } from "../src/services/video-convert.service";
import { putVideoPart, sweepAbandonedUploads } from "../src/services/video-upload.service";
import { MIB, padded, storedKeys } from "./support/clips";
import { DAY, serverForFile } from "./support/server";

const server = serverForFile();
let coach = null;
let small = null;
beforeAll(async () => {
  [coach, small] = await Promise.all([foundAcademy(server.url), makeClip({ seconds: 0.2 })]);
});

const start = async (sizeBytes) => (await coach.call("createVideo", { body: { sizeBytes, tags: [] } })).item;
const put = ({ id }, n, bytes, headers?) => coach.call("putVideoPart", { params: { id, n } }, { bytes, headers });
const read = async (params) => (await coach.call("getVideo", { params })).item;

/** A part with no Content-Length, sent as `chunks` yields it. */
const stream = ({ id }, chunks) =>
  fetch(`${server.url}/videos/${id}/parts/1`, {
    method: "PUT",
    headers: { Authorization: `Bearer ${coach.tokens.accessToken}` },
    body: chunks,
    duplex: "half",
  });

/** A complete upload that no worker has been told of, for the test to convert itself. */
async function awaitingConversion() {
  const { id } = await sendParts(coach, small, { tags: [] });
  const query = 'update videos set converting = true where id = $1 returning id, storage_key as "storageKey"';
  return (await server.context.pool.query(query, [id])).rows[0];
}

test("parts arrive in any order and any number of times, and complete may be repeated", async () => {
  const file = await readFile(await padded(await makeClip(), 5 * MIB));
  const clip = await start(file.length);
  const send = (n) => put(clip, n, file.subarray((n - 1) * clip.partSize, n * clip.partSize));
  expect(clip).toMatchObject({ status: "queued", partSize: 2 * MIB, receivedParts: [] });

  await Promise.all([send(3), send(1), send(1)]);
  expect(await read(clip)).toMatchObject({ status: "uploading", receivedParts: [1, 3] });
  await expect(coach.call("completeVideo", { params: clip })).rejects.toMatchObject({
    status: 409,
    message: "Part 2 of this clip hasn't arrived yet.",
  });

  await send(2);
  await Promise.all([1, 2].map(() => coach.call("completeVideo", { params: clip })));
  expect((await whenConverted(coach, clip.id)).status).toBe("ready");
  await send(3);
  expect((await coach.call("completeVideo", { params: clip })).item.status).toBe("ready");
  expect(await storedKeys(server, coach, clip.id)).toHaveLength(3);
});

test("500 MB is taken, and a byte more is refused", async () => {
  expect((await start(500_000_000)).partSize).toBe(8 * MIB);
  await expect(start(500_000_001)).rejects.toMatchObject({ status: 413, message: expect.stringContaining("500 MB") });
});

test("the real bytes must be the ones declared", async () => {
  const clip = await start(100);
  await expect(put(clip, 1, new Uint8Array(101))).rejects.toMatchObject({ status: 413 });
  await expect(put(clip, 1, new Uint8Array(4 * MIB))).rejects.toMatchObject({ status: 413 });
  for (const [n, size] of [
    [1, 99],
    [1, 0],
    [2, 100],
    [0, 100],
    ["x", 100],
  ])
    await expect(put(clip, n, new Uint8Array(size))).rejects.toMatchObject({ status: 400 });
  expect((await stream(clip, new Blob([new Uint8Array(200)]).stream())).status).toBe(413);
  expect(await storedKeys(server, coach, clip.id)).toEqual([]);
});

test("a Content-Digest is checked", async () => {
  const clip = await start(5);
  const digestOf = (text) => ({ "Content-Digest": `sha-256=:${createHash("sha256").update(text).digest("base64")}:` });
  await expect(put(clip, 1, Buffer.from("ollie"), digestOf("other"))).rejects.toThrow("damaged on its way");
  await expect(put(clip, 1, Buffer.from("ollie"), { "Content-Digest": "abc" })).rejects.toMatchObject({ status: 400 });
  expect((await read(clip)).receivedParts).toEqual([]);
  await put(clip, 1, Buffer.from("ollie"), digestOf("ollie"));
  expect((await read(clip)).receivedParts).toEqual([1]);
});

test("a part that lands after its clip was deleted leaves no file", async () => {
  const clip = await start(2);
  const { context } = server;
  const actor = { id: coach.id, academyId: (await coach.call("getAcademy", {})).item.id };
  async function* chunks() {
    yield new Uint8Array(1);
    await context.pool.query("delete from videos where id = $1", [clip.id]);
    yield new Uint8Array(1);
  }
  await putVideoPart({ ...context, actor }, clip.id, 1, { chunks: chunks() });
  await expect.poll(() => storedKeys(server, coach, clip.id)).toEqual([]);
});

test("a conversion that ends after its clip was deleted leaves no file", async () => {
  const clip = await awaitingConversion();
  const { media, pool } = server.context;
  const putFile = (...file) =>
    pool.query("delete from videos where id = $1", [clip.id]).then(() => media.putFile(...file));
  await convertVideoJob.run({ ...server.context, media: { ...media, putFile } }, clip);
  expect(await storedKeys(server, coach, clip.id)).toEqual([]);
});

test("a conversion that is stopped once its parts are gone still ends ready, and a repeat changes nothing", async () => {
  const clip = await awaitingConversion();
  const { media } = server.context;
  const remove = (prefix) => media.remove(prefix).then(() => Promise.reject(new Error("stopped")));
  await expect(convertVideoJob.run({ ...server.context, media: { ...media, remove } }, clip)).rejects.toThrow(
    "stopped",
  );
  for (const _ of [1, 2]) await convertVideoJob.run(server.context, clip);
  expect((await fetch((await read(clip)).playbackUrl, { method: "HEAD" })).status).toBe(200);
});

test("an upload whose parts were lost opens again for them", async () => {
  const clip = await awaitingConversion();
  await server.context.media.remove(clip.storageKey);
  await convertVideoJob.run(server.context, clip);
  expect(await read(clip)).toMatchObject({ status: "uploading", converting: false, receivedParts: [] });
});

test("an abandoned upload is swept after 30 days, and can start over", async () => {
  const clip = await sendParts(coach, small, { tags: [] });
  const sweepAfter = (days) =>
    sweepAbandonedUploads({ ...server.context, clock: () => new Date(Date.now() + days * DAY) });
  await sweepAfter(29);
  expect(await read(clip)).toMatchObject({ status: "uploading", receivedParts: [1] });
  await sweepAfter(31);
  await expect.poll(() => read(clip)).toMatchObject({ status: "failed", receivedParts: [] });
  await expect
    .poll(
      async () =>
        (await server.context.pool.query("select from graphile_worker.jobs where task_identifier = 'remove_media'"))
          .rowCount,
    )
    .toBe(0);

  await put(clip, 1, await readFile(small));
  await coach.call("completeVideo", { params: clip });
  expect(await whenConverted(coach, clip.id)).toMatchObject({ status: "ready", failure: null });
});
