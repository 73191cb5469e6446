import { readFile, stat, truncate, writeFile } from "node:fs/promises";
import { basename } from "node:path";
import { buffer } from "node:stream/consumers";
import { beforeAll, describe, expect, test } from "vitest";
import { makeClip, runFfmpeg, uploadClip } from "../../../dev/harness/clips";
import { foundAcademy } from "../../../dev/harness/person";
import { temporaryPath } from "../../../dev/harness/temporary";
import { ffmpeg, ffprobe } from "../src/lib/ffmpeg";
import { numbersShown, storedKeys, upTo } from "./support/clips";
import { serverForFile } from "./support/server";

const server = serverForFile();
let coach = null;
beforeAll(async () => {
  coach = await foundAcademy(server.url);
});

async function saved(content) {
  const path = temporaryPath();
  await writeFile(path, content);
  return path;
}

const download = async (url) => saved(Buffer.from(await (await fetch(url)).arrayBuffer()));

async function convert(path) {
  const clip = await uploadClip(coach, path, { tags: [] });
  expect(clip).toMatchObject({ status: "ready", failure: null });
  const playback = await download(clip.playbackUrl);
  const { frameTimesMs } = (await coach.call("getVideoFrames", { params: clip })).item;
  return { ...clip, playback, frameTimesMs };
}

const streamsOf = async (path) => (await ffprobe(path, ["-show_streams"])).streams;

/** As a phone writes it: the picture lies as the sensor saw it, and the track's matrix says how to turn it. */
async function turned(degrees, filter) {
  const file = await readFile(await makeClip({ numbered: true, filter, seconds: 0.3 }));
  const matrix = file.lastIndexOf("tkhd", file.lastIndexOf("vide")) + 44;
  const [cos, sin] = [Math.cos, Math.sin].map((of) => 0x10000 * Math.round(of((degrees * Math.PI) / 180)));
  for (const [index, value] of [cos, sin, 0, -sin, cos].entries()) file.writeInt32BE(value, matrix + 4 * index);
  return saved(file);
}

const HEVC = ["-c:v", "libx265", "-x265-params", "log-level=none"];

describe("a clip comes out upright, as H.264, with every frame", () => {
  test.each([
    [90, "transpose=cclock"],
    [180, "hflip,vflip"],
    [270, "transpose=clock"],
  ])("turned %i°", async (degrees, filter) => {
    const clip = await convert(await turned(degrees, filter));
    expect(clip).toMatchObject({ width: 320, height: 180 });
    expect((await streamsOf(clip.playback))[0].side_data_list).toBeUndefined();
    expect(await numbersShown(clip.playback)).toEqual(upTo(9));
  });

  test("portrait 1080p HEVC with PCM sound", async () => {
    const args = [...HEVC, "-c:a", "pcm_s16le"];
    const clip = await convert(
      await makeClip({ numbered: true, seconds: 0.2, width: 1080, height: 1920, extension: ".mov", args }),
    );
    expect(await streamsOf(clip.playback)).toMatchObject([
      { codec_name: "h264", pix_fmt: "yuv420p", width: 720, height: 1280 },
      { codec_name: "aac" },
    ]);
    expect(await numbersShown(clip.playback)).toEqual(upTo(6));
    const [fullQualityKey] = await storedKeys(server, coach, clip.id);
    const [picture] = await streamsOf(await saved(await server.context.media.read(fullQualityKey)));
    expect(picture).toMatchObject({ codec_name: "hevc", width: 1080, height: 1920 });
  });

  test.each(["arib-std-b67", "smpte2084"])("HDR (%s) keeps its colours", async (transfer) => {
    const clay = [150, 90, 60];
    const filter = [
      `format=gbrp,lutrgb=r=${clay[0]}:g=${clay[1]}:b=${clay[2]}`,
      "setparams=color_primaries=bt709:color_trc=bt709:colorspace=gbr:range=pc",
      `zscale=p=bt2020:t=${transfer}:m=bt2020nc:r=tv:npl=203,format=yuv420p10le`,
    ].join(",");
    const args = [...HEVC, "-color_trc", transfer, "-color_primaries", "bt2020", "-colorspace", "bt2020nc"];
    const { playback } = await convert(await makeClip({ seconds: 0.2, filter, args }));
    expect((await streamsOf(playback))[0]).toMatchObject({ pix_fmt: "yuv420p", color_transfer: "bt709" });
    const pixel = await runFfmpeg([
      "-i",
      playback,
      "-vf",
      "format=rgb24,crop=1:1",
      "-frames:v",
      "1",
      "-f",
      "rawvideo",
      "-",
    ]);
    for (const [channel, value] of clay.entries()) expect(Math.abs(pixel[channel] - value)).toBeLessThan(10);
  });

  test("240 frames a second, with no sound, its index first and a keyframe every 15", async () => {
    const clip = await convert(await makeClip({ numbered: true, fps: 240, seconds: 0.5, sound: false }));
    expect(await numbersShown(clip.playback)).toEqual(upTo(120));
    expect(clip.frameTimesMs).toEqual(upTo(120).map((frame) => expect.closeTo((frame * 1000) / 240, 2)));
    const { streams, packets } = await ffprobe(clip.playback, ["-show_entries", "stream=codec_name:packet=flags"]);
    expect(streams).toHaveLength(1);
    expect(packets.map(({ flags }) => flags[0]).join("")).toMatch(/^(K_{0,14})+$/);
    const file = await readFile(clip.playback);
    expect(file.indexOf("moov")).toBeLessThan(file.indexOf("mdat"));
    expect(await numbersShown(await download(clip.thumbnailUrl))).toEqual([60]);
  });

  test("a variable rate keeps each frame's own time", async () => {
    const kept = upTo(60).filter((frame) => frame < 10 || frame % 7 === 0);
    const clip = await convert(await makeClip({ numbered: true, fps: 60, filter: "select='lt(n,10)+not(mod(n,7))'" }));
    expect(await numbersShown(clip.playback)).toEqual(kept);
    expect(clip.frameTimesMs).toEqual(kept.map((frame) => expect.closeTo((frame * 1000) / 60, 2)));
  });

  test("a browser's WebM, with no duration and an odd size", async () => {
    const args = ["-c:v", "libvpx", "-deadline", "realtime", "-live", "1"];
    const path = await makeClip({ numbered: true, extension: ".webm", filter: "scale=321:181,setsar=1", args });
    expect((await ffprobe(path, ["-show_format"])).format.duration).toBeUndefined();
    const clip = await convert(path);
    expect(await numbersShown(clip.playback)).toEqual(upTo(30));
    expect(clip.durationMs).toBeCloseTo(1000, -2);
  });
});

test("no served or kept file holds the clip's location", async () => {
  const place = "+11.1111+022.2222/";
  const args = [
    ["-movflags", "use_metadata_tags", "-metadata", `com.apple.quicktime.location.ISO6709=${place}`],
    ["-metadata", `location=${place}`, "-metadata:s:v", `handler_name=${place}`, "-timecode", "01:00:00:00"],
  ].flat();
  const path = await makeClip({ seconds: 0.2, extension: ".mov", args });
  expect((await readFile(path)).includes(place)).toBe(true);
  const keys = await storedKeys(server, coach, (await convert(path)).id);
  expect(keys.map((key) => basename(key))).toEqual(["full.mp4", "playback.mp4", "thumbnail.jpg"]);
  for (const key of keys) {
    const file = await buffer(await server.context.media.read(key));
    for (const trace of ["11.1111", "loci", "location", "tmcd"])
      expect(file.includes(trace), `${trace} in ${key}`).toBe(false);
  }
});

describe("the length limit", () => {
  const lasting = (seconds, more?) => makeClip({ seconds, fps: 2, width: 64, height: 36, sound: false, ...more });

  test("takes 180.0 s", async () => {
    expect((await convert(await lasting(180))).durationMs).toBe(180_000);
  });

  test.each([
    ["an MP4", {}],
    ["a WebM that states no length", { extension: ".webm", args: ["-c:v", "libvpx", "-live", "1"] }],
  ])("refuses 185 s in %s, whatever the sender claims", async (_, format) => {
    const clip = await uploadClip(coach, await lasting(185, format), { tags: [], durationMs: 1000 });
    expect(clip).toMatchObject({ status: "failed", failure: expect.stringContaining("longer than 3 minutes") });
  });
});

describe("a bad file fails with a reason, and nothing of it is kept", () => {
  const cutOff = (options) => async () => {
    const path = await makeClip(options);
    await truncate(path, Math.floor((await stat(path)).size * 0.7));
    return path;
  };
  const playlist = async () =>
    saved(`#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${await makeClip({ extension: ".ts" })}\n#EXT-X-ENDLIST\n`);
  const soundOnly = async () => saved(await runFfmpeg(["-f", "lavfi", "-i", "sine=d=0.2", "-f", "webm", "-"]));

  test.each([
    ["text", () => saved("Saturday: bring helmets"), "isn't a video"],
    ["sound alone", soundOnly, "isn't a video"],
    ["a playlist that names another file", playlist, "isn't a video"],
    ["an MP4 cut before its index", cutOff({}), "cut off"],
    ["an MP4 cut after its index", cutOff({ args: ["-movflags", "+faststart"] }), "cut off"],
    ["a cut WebM", cutOff({ extension: ".webm", args: ["-c:v", "libvpx", "-deadline", "realtime"] }), "cut off"],
  ])("%s", async (_, make, reason) => {
    const clip = await uploadClip(coach, await make(), { tags: [] });
    expect(clip).toMatchObject({ status: "failed", failure: expect.stringContaining(reason) });
    expect(await storedKeys(server, coach, clip.id)).toEqual([]);
    expect((await coach.call("completeVideo", { params: clip })).item.failure).toBe(clip.failure);
  });

  test("an empty file", async () => {
    await expect(uploadClip(coach, await saved(""), { tags: [] })).rejects.toThrow("This file is empty");
  });
});

test("ffmpeg is stopped at its time limit", async () => {
  const endless = ["-vf", "loop=-1:1,realtime", "-f", "null", "-"];
  await expect(ffmpeg(await makeClip({ sound: false }), endless, 200)).rejects.toMatchObject({ timedOut: true });
});
