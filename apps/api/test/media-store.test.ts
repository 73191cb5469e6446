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

function testStoreContract(openStore) {
  let store = null;
  const putText = (key, content = "x") => store.put(key, [Buffer.from(content)]);
  beforeAll(async () => {
    store = await openStore();
  });

  test("reads back what was put", async () => {
    await store.put("one/a/file", [Buffer.from("roll"), Buffer.from("away")]);
    expect(await store.size("one/a/file")).toBe(8);
    expect(await text(await store.read("one/a/file"))).toBe("rollaway");
  });

  test("reads a range, both ends included", async () => {
    await putText("one/a/file", "rollaway");
    expect(await text(await store.read("one/a/file", { start: 0, end: 0 }))).toBe("r");
    expect(await text(await store.read("one/a/file", { start: 4, end: 7 }))).toBe("away");
  });

  test("a missing key is not an outage", async () => {
    expect(await store.size("two/nothing")).toBeUndefined();
    expect(await store.list("two/")).toEqual([]);
    expect(await store.read("two/nothing").catch(isOutage)).toBe(false);
    await store.remove("two/nothing");
    await store.remove("two/");
  });

  test("a failed write changes nothing", async () => {
    async function* generateThenThrow() {
      yield Buffer.from("half");
      throw new Error("cut off");
    }
    await putText("three/old", "first");
    for (const key of ["three/old", "three/new"])
      await expect(store.put(key, generateThenThrow())).rejects.toThrow("cut off");
    expect(await store.list("three/")).toEqual(["three/old"]);
    expect(await text(await store.read("three/old"))).toBe("first");
  });

  test("a second write replaces the first", async () => {
    await putText("replaced/file", "first");
    await putText("replaced/file", "next");
    expect(await text(await store.read("replaced/file"))).toBe("next");
  });

  test("stores a large file from a scratch directory", async () => {
    const content = randomBytes(17 * MIB);
    await withScratch(MEDIA_DIR, async (directory) => {
      await writeFile(join(directory, "clip"), content);
      await store.putFile("four/clip", join(directory, "clip"));
    });
    expect((await buffer(await store.read("four/clip"))).equals(content)).toBe(true);
    expect(await readdir(scratchRoot(MEDIA_DIR))).toEqual([]);
  });

  test("removing a key keeps keys that start with it", async () => {
    for (const key of ["five/1", "five/10"]) await putText(key);
    await store.remove("five/1");
    expect(await store.list("five/")).toEqual(["five/10"]);
  });

  test("removing a prefix removes every key under it and no other", async () => {
    for (const key of ["six/a/1", "six/a/deep/2", "six/ab/1"]) await putText(key);
    await store.remove("six/a/");
    expect(await store.list("six/")).toEqual(["six/ab/1"]);
  });
}

describe("the folder store", () => {
  testStoreContract(() => createMediaStore({ MEDIA_DIR }));

  test("refuses a key outside its directory", async () => {
    const store = await createMediaStore({ MEDIA_DIR: join(MEDIA_DIR, "inner") });
    await expect(store.put("../outside", [])).rejects.toThrow("inside the store");
    await expect(store.remove("")).rejects.toThrow("inside the store");
  });
});

describe.skipIf(!hasS3)("the S3 store", () => {
  let s3 = null;
  let S3_URL = "";
  testStoreContract(async () => {
    s3 = await startS3();
    S3_URL = await s3.createBucket();
    return createMediaStore({ MEDIA_DIR, S3_URL });
  });
  afterAll(() => s3.stop());

  test("won't start with a wrong secret or a missing bucket", async () => {
    for (const change of [{ password: "wrong" }, { pathname: "/no-such-bucket" }]) {
      const { href } = Object.assign(new URL(S3_URL), change);
      await expect(createMediaStore({ MEDIA_DIR, S3_URL: href })).rejects.toThrow("S3_URL names a bucket");
    }
  });

  test("reports an outage while its server is down", async () => {
    const store = await createMediaStore({ MEDIA_DIR, S3_URL });
    await s3.stop();
    const calls = [store.put("a/b", [Buffer.from("x")]), store.size("a/b"), store.list("a/"), store.remove("a/b")];
    expect(await Promise.all(calls.map((call) => call.catch(isOutage)))).toEqual([true, true, true, true]);
  });
});
