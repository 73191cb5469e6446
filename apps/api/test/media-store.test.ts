import { randomBytes } from "node:crypto";
import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { buffer, text } from "node:stream/consumers";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { hasS3, startS3 } from "../../../dev/harness/s3";
import { temporaryPath } from "../../../dev/harness/temporary";
import { createMediaStore } from "../src/adapters/media-store";
import { isOutage } from "../src/lib/outage";
import { scratchRoot, withScratch } from "../src/lib/scratch";
import { MIB } from "./support/clips";

const MEDIA_DIR = temporaryPath();

function keepsItsContract(open) {
  let store = null;
  const put = (key, content = "x") => store.put(key, [Buffer.from(content)]);
  beforeAll(async () => {
    store = await open();
  });

  test("reads back what was put, whole and by range", async () => {
    await store.put("one/a/file", [Buffer.from("roll"), Buffer.from("away")]);
    expect(await store.size("one/a/file")).toBe(8);
    expect(await text(await store.read("one/a/file"))).toBe("rollaway");
    expect(await text(await store.read("one/a/file", { start: 0, end: 0 }))).toBe("r");
    expect(await text(await store.read("one/a/file", { start: 4, end: 7 }))).toBe("away");
  });

  test("knows a key that isn't there from an outage", async () => {
    expect(await store.size("two/nothing")).toBeUndefined();
    expect(await store.list("two/")).toEqual([]);
    expect(await store.read("two/nothing").catch(isOutage)).toBe(false);
    await store.remove("two/nothing");
    await store.remove("two/");
  });

  test("a write is all or nothing, and the last one wins", async () => {
    async function* cutOff() {
      yield Buffer.from("half");
      throw new Error("cut off");
    }
    await put("three/old", "first");
    for (const key of ["three/old", "three/new"]) await expect(store.put(key, cutOff())).rejects.toThrow("cut off");
    expect(await store.list("three/")).toEqual(["three/old"]);
    expect(await text(await store.read("three/old"))).toBe("first");
    await put("three/old", "next");
    expect(await text(await store.read("three/old"))).toBe("next");
  });

  test("takes a large file from a scratch folder", async () => {
    const content = randomBytes(17 * MIB);
    await withScratch(MEDIA_DIR, async (folder) => {
      await writeFile(join(folder, "clip"), content);
      await store.putFile("four/clip", join(folder, "clip"));
    });
    expect((await buffer(await store.read("four/clip"))).equals(content)).toBe(true);
    expect(await readdir(scratchRoot(MEDIA_DIR))).toEqual([]);
  });

  test("lists and removes by key or prefix, and leaves lookalikes alone", async () => {
    for (const key of ["five/a/1", "five/a/10", "five/a/deep/2", "five/ab/1"]) await put(key);
    await store.remove("five/a/1");
    expect((await store.list("five/a/")).sort()).toEqual(["five/a/10", "five/a/deep/2"]);
    await store.remove("five/a/");
    expect(await store.list("five/")).toEqual(["five/ab/1"]);
  });
}

describe("the folder store", () => {
  keepsItsContract(() => createMediaStore({ MEDIA_DIR }));

  test("keeps to its folder", async () => {
    const store = await createMediaStore({ MEDIA_DIR: join(MEDIA_DIR, "inner") });
    await expect(store.put("../outside", [])).rejects.toThrow("inside the store");
    await expect(store.remove("")).rejects.toThrow("inside the store");
  });
});

describe.skipIf(!hasS3)("the S3 store", () => {
  let s3 = null;
  let S3_URL = "";
  keepsItsContract(async () => {
    s3 = await startS3();
    S3_URL = await s3.newBucket();
    return createMediaStore({ MEDIA_DIR, S3_URL });
  });
  afterAll(() => s3.stop());

  test("won't start with a wrong secret or a missing bucket", async () => {
    for (const change of [{ password: "wrong" }, { pathname: "/no-such-bucket" }]) {
      const { href } = Object.assign(new URL(S3_URL), change);
      await expect(createMediaStore({ MEDIA_DIR, S3_URL: href })).rejects.toThrow("S3_URL names a bucket");
    }
  });

  test("reports an outage while its server is away", async () => {
    const store = await createMediaStore({ MEDIA_DIR, S3_URL });
    await s3.stop();
    const calls = [store.put("a/b", [Buffer.from("x")]), store.size("a/b"), store.list("a/"), store.remove("a/b")];
    expect(await Promise.all(calls.map((call) => call.catch(isOutage)))).toEqual([true, true, true, true]);
  });
});
