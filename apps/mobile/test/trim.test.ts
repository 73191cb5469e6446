import { readFile, writeFile } from "node:fs/promises";
import { MAX_CLIP_MS } from "@rollaway/contracts";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { makeClip, uploadClip } from "../../../dev/harness/clips";
import { openDevice } from "../../../dev/harness/device";
import { foundAcademy } from "../../../dev/harness/person";
import { temporaryPath } from "../../../dev/harness/temporary";
import { probeClip } from "../../api/src/lib/clip-probe";
import { numbersShown, padded, upTo } from "../../api/test/support/clips";
import { serverForFile } from "../../api/test/support/server";
import { longestSpanMs, needsTrimming, withEdgeAt } from "../lib/clips";
import { measureClip } from "../services/media/clipEditor";
import { openTake, trimTake } from "../store/video/takes";

const server = serverForFile();
let device = null;
let coach = null;
beforeAll(async () => {
  [device, coach] = await Promise.all([openDevice(server.url), foundAcademy(server.url)]);
});

test.each([
  [".mp4", ["-ar", "8000", "-bf", "2"]],
  [".mov", ["-ar", "8000", "-c:a", "pcm_s16le", "-c:v", "libx265", "-x265-params", "log-level=none:open-gop=0"]],
  [
    ".webm",
    [
      "-ar",
      "8000",
      "-compression_level",
      "0",
      "-c:v",
      "libvpx",
      "-deadline",
      "realtime",
      "-keyint_min",
      "10",
      "-live",
      "1",
    ],
  ],
])(
  "a long %s is trimmed from the keyframe before the span, with its sound and without its location",
  async (extension, codecs) => {
    const args = ["-g", "10", "-metadata", "comment=at +11.1111", ...codecs];
    const uri = await makeClip({ seconds: 200, fps: 2, width: 160, height: 90, numbered: true, extension, args });
    const take = await device.dispatch(openTake(uri));
    expect(needsTrimming(take)).toBe(true);

    const trimmed = await device.dispatch(trimTake(take, { startMs: 12_000, endMs: 192_000 }));
    expect(needsTrimming(trimmed)).toBe(false);
    expect((await numbersShown(trimmed.uri)).slice(0, 355)).toEqual(upTo(355).map((frame) => frame + 20));
    expect((await probeClip(trimmed.uri)).soundCodec).toBeDefined();
    expect((await readFile(trimmed.uri)).includes("11.1111")).toBe(false);
    expect(await uploadClip(coach, trimmed.uri, { tags: [] })).toMatchObject({ status: "ready" });
  },
);

test("a short clip over 500 MB needs trimming too", async () => {
  const take = await device.dispatch(openTake(await padded(await makeClip({ seconds: 4 }), 600_000_000)));
  expect([needsTrimming(take), longestSpanMs(take)]).toEqual([true, 3000]);
  expect(needsTrimming(await device.dispatch(trimTake(take, { startMs: 0, endMs: 3000 })))).toBe(false);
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
  expect(await device.dispatch(openTake(uri))).toMatchObject({ recordedAt, durationMs: 1000 });
});

test.each([
  ["", "is empty"],
  ["Saturday: bring helmets", "isn't a video"],
])("a file holding %j is turned down before anything is sent", async (content, reason) => {
  const uri = temporaryPath(".mp4");
  await writeFile(uri, content);
  await expect(device.dispatch(openTake(uri))).rejects.toThrow(reason);
});

test("however its ends are dragged, a span stays inside the clip and the limit", () => {
  const drags = fc.array(fc.tuple(fc.constantFrom("startMs", "endMs"), fc.integer({ min: -9000, max: 999_000 })));
  fc.assert(
    fc.property(fc.integer({ min: 182_000, max: 900_000 }), drags, (durationMs, moves) => {
      const take = { durationMs, size: 1e8 };
      const first = { startMs: 0, endMs: longestSpanMs(take) };
      const { startMs, endMs } = moves.reduce((span, [edge, ms]) => withEdgeAt(span, edge, ms, take), first);
      return startMs >= 0 && endMs <= durationMs && endMs - startMs >= 1000 && endMs - startMs <= MAX_CLIP_MS;
    }),
    { seed: 1 },
  );
});
