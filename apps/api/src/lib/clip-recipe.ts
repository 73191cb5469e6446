import { join } from "node:path";
import { MAX_MEASURED_CLIP_MS } from "@rollaway/contracts";
import type { Picture, Size } from "./clip-probe";

export const PLAYBACK_FILE = "playback.mp4";
export const THUMBNAIL_FILE = "thumbnail.jpg";

/** The codecs that are taken, each with a container that can hold it untouched. */
export const CONTAINERS: Record<string, string> = {
  h264: "mp4",
  hevc: "mp4",
  av1: "mp4",
  vp9: "mp4",
  mpeg4: "mp4",
  vp8: "mkv",
  prores: "mov",
  mjpeg: "mov",
  h263: "mov",
};

/** A step back decodes from the keyframe before it. */
const KEYFRAME_EVERY = 15;

// 203 nits is HDR's reference white. Mobius leaves the tones below it nearly alone, and rolls off the highlights.
const TONE_MAP =
  "zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0,zscale=t=bt709:m=bt709:r=tv,sidedata=delete";

// The length is capped too, since only the picture was measured and a sound track could run for hours.
const EVERY_COPY = ["-map_metadata", "-1", "-map_chapters", "-1", "-t", `${MAX_MEASURED_CLIP_MS}ms`];
const INDEX_FIRST = ["-movflags", "+faststart", "-write_tmcd", "0"];

export function fullQualityFile({ codec }: Picture): string {
  return `full.${CONTAINERS[codec]}`;
}

function scaleWithin({ width, height }: Size, longSide: number, shortSide: number): string {
  const ratio = Math.min(1, longSide / Math.max(width, height), shortSide / Math.min(width, height));
  const even = (side: number): number => Math.max(2, 2 * Math.round((side * ratio) / 2));
  return `scale=${even(width)}:${even(height)}`;
}

function filters(picture: Picture): string {
  const middle = Math.floor(picture.frameTimesMs.length / 2);
  const steps = [`${scaleWithin(picture, 1280, 720)}:out_range=tv`, "setsar=1", ...(picture.isHdr ? [TONE_MAP] : [])];
  return [
    `[0:${picture.streamIndex}]${steps.join(",")},format=yuv420p,split[playback][stills]`,
    `[stills]trim=start_frame=${middle}:end_frame=${middle + 1},${scaleWithin(picture, 640, 360)}:out_range=pc[thumbnail]`,
  ].join(";");
}

/** ffmpeg's outputs for one pass over a clip: the copy that plays, its thumbnail, and the full-quality copy. */
export function clipRecipe(picture: Picture, soundCodec: string | undefined, folder: string): string[] {
  const sound = (...codec: string[]): string[] => (soundCodec ? ["-map", "0:a:0", "-c:a", ...codec] : []);
  // x264 declares its level by this. The header's rate can be 1,000, and phones refuse the level that goes with that.
  const meanRate = Math.ceil((1000 * picture.frameTimesMs.length) / Math.max(picture.lengthMs, 1000));
  return [
    ["-filter_complex", filters(picture)],

    ["-map", "[playback]", "-c:v", "libx264", "-preset", "veryfast", "-crf", "23", "-g", String(KEYFRAME_EVERY)],
    // With B-frames at a variable rate, decode and presentation times diverge, and Chromium's seeks skip frames.
    ["-bf", "0"],
    ["-fps_mode", "passthrough", "-enc_time_base:v", picture.timeBase, "-x264-params", `fps=${meanRate}`],
    [...sound("aac", "-ac", "2", "-ar", "48000"), ...EVERY_COPY, ...INDEX_FIRST, join(folder, PLAYBACK_FILE)],

    ["-map", "[thumbnail]", "-fps_mode", "passthrough", "-q:v", "5", "-update", "1", join(folder, THUMBNAIL_FILE)],

    ["-map", `0:${picture.streamIndex}`, "-c:v", "copy", ...sound(soundCodec === "aac" ? "copy" : "aac")],
    // Apple's players open HEVC under this tag only.
    picture.codec === "hevc" ? ["-tag:v", "hvc1"] : [],
    CONTAINERS[picture.codec] === "mkv" ? [] : INDEX_FIRST,
    [...EVERY_COPY, join(folder, fullQualityFile(picture))],
  ].flat();
}
