import { readFile, writeFile } from "node:fs/promises";
import { MAX_CLIP_MS } from "@rollaway/contracts";
import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { makeClip, uploadClip } from "../../../dev/harness/clips";
import { openDevice } from "../../../dev/harness/device";
import { foundAcademy } from "../../../dev/harness/person";
import { temporaryPath } from "../../../dev/harness/temporary";
import { probeClip } from "../../api/src/lib/clip-probe";
import { createRange, padClip, readFrameNumbers } from "../../api/test/support/clips";
import { serverForFile } from "../../api/test/support/server";
import { getMaxRangeMs, moveRangeEdge, needsTrimming } from "../lib/unsavedClip";
import { measureClip } from "../services/media/clipEditor";
import { openUnsavedClip, trimUnsavedClip } from "../store/video/unsavedClips";

const server = serverForFile();
let device = null;
let coach = null;
beforeAll(async () => {
  [device, coach] = await Promise.all([openDevice(server.url), foundAcademy(server.url)]);
});

describe.each([
  [".mp4", "-bf 2"],
  [".mov", "-c:a pcm_s16le -c:v libx265 -x265-params log-level=none:open-gop=0"],
  [".webm", "-compression_level 0 -c:v libvpx -deadline realtime -keyint_min 10 -live 1"],
])("a 200 s %s, once trimmed,", (extension, codecArgs) => {
  let trimmed = null;
  beforeAll(async () => {
    const args = ["-g", "10", "-ar", "8000", "-metadata", "comment=at +11.1111", ...codecArgs.split(" ")];
    const uri = await makeClip({ seconds: 200, fps: 2, width: 160, height: 90, numbered: true, extension, args });
    const clip = await device.dispatch(openUnsavedClip(uri));
    trimmed = await device.dispatch(trimUnsavedClip(clip, { startMs: 12_000, endMs: 192_000 }));
  });

  test("starts at the keyframe before the range", async () => {
    expect((await readFrameNumbers(trimmed.uri)).slice(0, 355)).toEqual(createRange(355).map((frame) => frame + 20));
  });

  test("keeps its audio", async () => {
    expect((await probeClip(trimmed.uri)).soundCodec).toBeDefined();
  });

  test("holds no location", async () => {
    expect((await readFile(trimmed.uri)).includes("11.1111")).toBe(false);
  });

  test("is within the limits on the device and the server", async () => {
    expect(needsTrimming(trimmed)).toBe(false);
    expect(await uploadClip(coach, trimmed.uri, { tags: [] })).toMatchObject({ status: "ready" });
  });
});

test.each([
  { durationMs: 181_000, sizeBytes: 500_000_000, expected: false },
  { durationMs: 181_001, sizeBytes: 1, expected: true },
  { durationMs: 1000, sizeBytes: 500_000_001, expected: true },
])("needsTrimming is $expected for $durationMs ms and $sizeBytes bytes", ({ expected, ...clip }) => {
  expect(needsTrimming(clip)).toBe(expected);
});

test("a short clip over 500 MB is trimmed in proportion to its size", async () => {
  const clip = await device.dispatch(openUnsavedClip(await padClip(await makeClip({ seconds: 4 }), 600_000_000)));
  expect(getMaxRangeMs(clip)).toBe(3000);
  expect(needsTrimming(await device.dispatch(trimUnsavedClip(clip, { startMs: 0, endMs: 3000 })))).toBe(false);
});

test("the device and the server agree on a clip's frames, so feedback drawn offline stays in place", async () => {
  const uri = await makeClip({ fps: 60, filter: "select='lt(n,10)+not(mod(n,7))'", args: ["-bf", "2"] });
  const local = await measureClip(await device.services.files.open(uri));
  const clip = await uploadClip(coach, uri, { tags: [] });
  const { frameTimesMs } = (await coach.call("getVideoFrames", { params: clip })).item;
  expect(local.frameTimesMs).toEqual(frameTimesMs.map((time) => expect.closeTo(time, 1)));
  expect(local).toMatchObject({ width: clip.width, height: clip.height });
});

test("a clip from the library keeps the time it was filmed", async () => {
  const recordedAt = "2024-05-04T10:30:00.000Z";
  const uri = await makeClip({ args: ["-metadata", `creation_time=${recordedAt}`] });
  expect(await device.dispatch(openUnsavedClip(uri))).toMatchObject({ recordedAt, durationMs: 1000 });
});

test.each([
  ["", "is empty"],
  ["Saturday: bring helmets", "isn't a video"],
])("a file holding %j is rejected before anything is sent", async (content, reason) => {
  const uri = temporaryPath(".mp4");
  await writeFile(uri, content);
  await expect(device.dispatch(openUnsavedClip(uri))).rejects.toThrow(reason);
});

test("however its ends are dragged, a range stays inside the clip and the limit", () => {
  const drags = fc.array(fc.tuple(fc.constantFrom("startMs", "endMs"), fc.integer({ min: -9000, max: 999_000 })));
  fc.assert(
    fc.property(fc.integer({ min: 182_000, max: 900_000 }), drags, (durationMs, moves) => {
      const clip = { durationMs, sizeBytes: 1e8 };
      const initialRange = { startMs: 0, endMs: getMaxRangeMs(clip) };
      const { startMs, endMs } = moves.reduce(
        (range, [edge, ms]) => moveRangeEdge(range, edge, ms, clip),
        initialRange,
      );
      return startMs >= 0 && endMs <= durationMs && endMs - startMs >= 1000 && endMs - startMs <= MAX_CLIP_MS;
    }),
    { seed: 1 },
  );
});
