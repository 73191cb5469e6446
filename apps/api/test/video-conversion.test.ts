import { readFile, stat, truncate, writeFile } from "node:fs/promises";
import { basename } from "node:path";
import { buffer } from "node:stream/consumers";
import { beforeAll, describe, expect, test } from "vitest";
import { makeClip, runFfmpeg, uploadClip } from "../../../dev/harness/clips";
import { foundAcademy } from "../../../dev/harness/person";
import { temporaryPath } from "../../../dev/harness/temporary";
import { ffmpeg, ffprobe } from "../src/lib/ffmpeg";
import { createRange, listStoredKeys, readFrameNumbers } from "./support/clips";
import { serverForFile } from "./support/server";

const server = serverForFile();
let coach = null;
beforeAll(async () => {
  coach = await foundAcademy(server.url);
});

async function writeTemporaryFile(content) {
  const path = temporaryPath();
  await writeFile(path, content);
  return path;
}

const downloadFile = async (url) => writeTemporaryFile(Buffer.from(await (await fetch(url)).arrayBuffer()));

async function uploadAndConvert(path) {
  const clip = await uploadClip(coach, path, { tags: [] });
  expect(clip).toMatchObject({ status: "ready", failure: null });
  const playback = await downloadFile(clip.playbackUrl);
  const { frameTimesMs } = (await coach.call("getVideoFrames", { params: clip })).item;
  return { ...clip, playback, frameTimesMs };
}

const probeStreams = async (path) => (await ffprobe(path, ["-show_streams"])).streams;

/** As a phone writes it: `filter` rotates the pixels, and the track's display matrix rotates them back by `degrees`. */
async function makeRotatedClip(degrees, filter) {
  const file = await readFile(await makeClip({ numbered: true, filter, seconds: 0.3 }));
  const matrixOffset = file.lastIndexOf("tkhd", file.lastIndexOf("vide")) + 44;
  const radians = (degrees * Math.PI) / 180;
  // Matrix entries are 16.16 fixed point.
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)].map((value) => 0x10000 * Math.round(value));
  for (const [index, value] of [cos, sin, 0, -sin, cos].entries()) file.writeInt32BE(value, matrixOffset + 4 * index);
  return writeTemporaryFile(file);
}

const HEVC = ["-c:v", "libx265", "-x265-params", "log-level=none"];

function makePortraitHevcClip() {
  const args = [...HEVC, "-c:a", "pcm_s16le"];
  return makeClip({ numbered: true, seconds: 0.2, width: 1080, height: 1920, extension: ".mov", args });
}

describe("a clip comes out upright, as H.264, with every frame", () => {
  test.each([
    [90, "transpose=cclock"],
    [180, "hflip,vflip"],
    [270, "transpose=clock"],
  ])("rotated %i°", async (degrees, filter) => {
    const clip = await uploadAndConvert(await makeRotatedClip(degrees, filter));
    expect(clip).toMatchObject({ width: 320, height: 180 });
    expect((await probeStreams(clip.playback))[0].side_data_list).toBeUndefined();
    expect(await readFrameNumbers(clip.playback)).toEqual(createRange(9));
  });

  test("portrait 1080p HEVC with PCM audio", async () => {
    const clip = await uploadAndConvert(await makePortraitHevcClip());
    expect(await probeStreams(clip.playback)).toMatchObject([
      { codec_name: "h264", pix_fmt: "yuv420p", width: 720, height: 1280 },
      { codec_name: "aac" },
    ]);
    expect(await readFrameNumbers(clip.playback)).toEqual(createRange(6));
  });

  test.each(["arib-std-b67", "smpte2084"])("HDR (%s) keeps its colours", async (transfer) => {
    const expectedRgb = [150, 90, 60];
    const filter = [
      `format=gbrp,lutrgb=r=${expectedRgb[0]}:g=${expectedRgb[1]}:b=${expectedRgb[2]}`,
      "setparams=color_primaries=bt709:color_trc=bt709:colorspace=gbr:range=pc",
      `zscale=p=bt2020:t=${transfer}:m=bt2020nc:r=tv:npl=203,format=yuv420p10le`,
    ].join(",");
    const args = [...HEVC, "-color_trc", transfer, "-color_primaries", "bt2020", "-colorspace", "bt2020nc"];
    const { playback } = await uploadAndConvert(await makeClip({ seconds: 0.2, filter, args }));
    expect((await probeStreams(playback))[0]).toMatchObject({ pix_fmt: "yuv420p", color_transfer: "bt709" });
    const firstPixelArgs = ["-vf", "format=rgb24,crop=1:1", "-frames:v", "1", "-f", "rawvideo", "-"];
    const pixel = await runFfmpeg(["-i", playback, ...firstPixelArgs]);
    for (const [channel, value] of expectedRgb.entries()) expect(Math.abs(pixel[channel] - value)).toBeLessThan(10);
  });

  test("240 frames a second", async () => {
    const clip = await uploadAndConvert(await makeClip({ numbered: true, fps: 240, seconds: 0.5 }));
    expect(await readFrameNumbers(clip.playback)).toEqual(createRange(120));
    expect(clip.frameTimesMs).toEqual(createRange(120).map((frame) => expect.closeTo((frame * 1000) / 240, 2)));
  });

  test("no audio", async () => {
    const clip = await uploadAndConvert(await makeClip({ seconds: 0.2, sound: false }));
    expect(await probeStreams(clip.playback)).toMatchObject([{ codec_name: "h264", nb_frames: "6" }]);
  });

  test("a variable rate keeps each frame's own time", async () => {
    const expectedFrames = createRange(60).filter((frame) => frame < 10 || frame % 7 === 0);
    const clip = await uploadAndConvert(
      await makeClip({ numbered: true, fps: 60, filter: "select='lt(n,10)+not(mod(n,7))'" }),
    );
    expect(await readFrameNumbers(clip.playback)).toEqual(expectedFrames);
    expect(clip.frameTimesMs).toEqual(expectedFrames.map((frame) => expect.closeTo((frame * 1000) / 60, 2)));
  });

  test("a browser's WebM, with no duration and an odd size", async () => {
    const args = ["-c:v", "libvpx", "-deadline", "realtime", "-live", "1"];
    const path = await makeClip({ numbered: true, extension: ".webm", filter: "scale=321:181,setsar=1", args });
    expect((await ffprobe(path, ["-show_format"])).format.duration).toBeUndefined();
    const clip = await uploadAndConvert(path);
    expect(await readFrameNumbers(clip.playback)).toEqual(createRange(30));
    expect(clip.durationMs).toBeCloseTo(1000, -2);
  });
});

describe("the converted files", () => {
  let clip = null;
  beforeAll(async () => {
    clip = await uploadAndConvert(await makeClip({ numbered: true, seconds: 2 }));
  });

  test("the playback copy has a keyframe at least every 15 frames", async () => {
    const { packets } = await ffprobe(clip.playback, ["-select_streams", "v", "-show_entries", "packet=flags"]);
    expect(packets.map(({ flags }) => flags[0]).join("")).toMatch(/^(K_{0,14})+$/);
  });

  test("the playback copy has no B-frames, so that a seek reaches every frame", async () => {
    expect((await probeStreams(clip.playback))[0].has_b_frames).toBe(0);
  });

  test("the playback copy has its index before its media data", async () => {
    const file = await readFile(clip.playback);
    expect(file.indexOf("moov")).toBeLessThan(file.indexOf("mdat"));
  });

  test("the thumbnail is the middle frame", async () => {
    expect(await readFrameNumbers(await downloadFile(clip.thumbnailUrl))).toEqual([30]);
  });

  test("the full-quality copy keeps the source's codec and size", async () => {
    const { id } = await uploadAndConvert(await makePortraitHevcClip());
    const [fullQualityKey] = await listStoredKeys(server, coach, id);
    const [videoStream] = await probeStreams(await writeTemporaryFile(await server.context.media.read(fullQualityKey)));
    expect(videoStream).toMatchObject({ codec_name: "hevc", width: 1080, height: 1920 });
  });
});

test("no served or kept file holds the clip's location", async () => {
  const location = "+11.1111+022.2222/";
  const args = [
    ["-movflags", "use_metadata_tags", "-metadata", `com.apple.quicktime.location.ISO6709=${location}`],
    ["-metadata", `location=${location}`, "-metadata:s:v", `handler_name=${location}`, "-timecode", "01:00:00:00"],
  ].flat();
  const path = await makeClip({ seconds: 0.2, extension: ".mov", args });
  expect((await readFile(path)).includes(location)).toBe(true);
  const keys = await listStoredKeys(server, coach, (await uploadAndConvert(path)).id);
  expect(keys.map((key) => basename(key))).toEqual(["full.mp4", "playback.mp4", "thumbnail.jpg"]);
  for (const key of keys) {
    const file = await buffer(await server.context.media.read(key));
    for (const marker of ["11.1111", "loci", "location", "tmcd"])
      expect(file.includes(marker), `${marker} in ${key}`).toBe(false);
  }
});

describe("the length limit", () => {
  const makeLongClip = (seconds, options?) =>
    makeClip({ seconds, fps: 2, width: 64, height: 36, sound: false, ...options });

  test("accepts 180.0 s", async () => {
    expect((await uploadAndConvert(await makeLongClip(180))).durationMs).toBe(180_000);
  });

  test.each([
    ["an MP4", {}],
    ["a WebM that states no length", { extension: ".webm", args: ["-c:v", "libvpx", "-live", "1"] }],
  ])("refuses 185 s in %s, whatever the sender claims", async (_, format) => {
    const clip = await uploadClip(coach, await makeLongClip(185, format), { tags: [], durationMs: 1000 });
    expect(clip).toMatchObject({ status: "failed", failure: expect.stringContaining("longer than 3 minutes") });
  });
});

describe("a bad file fails with a reason, and nothing of it is kept", () => {
  const makeTruncatedClip = async (options) => {
    const path = await makeClip(options);
    await truncate(path, Math.floor((await stat(path)).size * 0.7));
    return path;
  };
  const makePlaylist = async () =>
    writeTemporaryFile(
      `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${await makeClip({ extension: ".ts" })}\n#EXT-X-ENDLIST\n`,
    );
  const makeAudioFile = async () =>
    writeTemporaryFile(await runFfmpeg(["-f", "lavfi", "-i", "sine=d=0.2", "-f", "webm", "-"]));

  test.each([
    ["text", () => writeTemporaryFile("Saturday: bring helmets"), "isn't a video"],
    ["audio only", makeAudioFile, "isn't a video"],
    ["a playlist that names another file", makePlaylist, "isn't a video"],
    ["an MP4 cut before its index", () => makeTruncatedClip({}), "cut off"],
    ["an MP4 cut after its index", () => makeTruncatedClip({ args: ["-movflags", "+faststart"] }), "cut off"],
    [
      "a cut WebM",
      () => makeTruncatedClip({ extension: ".webm", args: ["-c:v", "libvpx", "-deadline", "realtime"] }),
      "cut off",
    ],
  ])("%s", async (_, makeFile, reason) => {
    const clip = await uploadClip(coach, await makeFile(), { tags: [] });
    expect(clip).toMatchObject({ status: "failed", failure: expect.stringContaining(reason) });
    expect(await listStoredKeys(server, coach, clip.id)).toEqual([]);
  });

  test("an empty file", async () => {
    await expect(uploadClip(coach, await writeTemporaryFile(""), { tags: [] })).rejects.toThrow("This file is empty");
  });
});

test("repeating complete on a failed clip returns the same reason", async () => {
  const clip = await uploadClip(coach, await writeTemporaryFile("Saturday: bring helmets"), { tags: [] });
  expect((await coach.call("completeVideo", { params: clip })).item.failure).toBe(clip.failure);
});

test("ffmpeg is killed at its timeout", async () => {
  const infiniteLoopArgs = ["-vf", "loop=-1:1,realtime", "-f", "null", "-"];
  await expect(ffmpeg(await makeClip({ sound: false }), infiniteLoopArgs, 200)).rejects.toMatchObject({
    timedOut: true,
  });
});
