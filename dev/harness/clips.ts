import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { Readable } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import type { CallInput, VideoDetail } from "@rollaway/contracts";
import type { Person } from "./person";
import { temporaryPath } from "./temporary";

const CONVERSION_WAIT_MS = 240_000;
const POLL_MS = 25;

/** A numbered frame shows its number in binary, as this many black or white cells across its top quarter. */
export const NUMBER_CELLS = 10;

interface ClipOptions {
  seconds?: number;
  fps?: number;
  width?: number;
  height?: number;
  sound?: boolean;
  numbered?: boolean;
  extension?: string;
  /** A further video filter. */
  filter?: string;
  /** Further output options, which win over the defaults. */
  args?: string[];
}

/** Resolves to what it wrote to its standard output. */
export async function runFfmpeg(args: string[], input: Iterable<Buffer> = []): Promise<Buffer> {
  const run = promisify(execFile)("ffmpeg", ["-v", "error", "-y", ...args], { encoding: "buffer", maxBuffer: 2 ** 28 });
  if (run.child.stdin) Readable.from(input).pipe(run.child.stdin);
  return (await run).stdout;
}

function numberFilters(): string[] {
  const cell = (bit: number): string =>
    `drawbox=x=iw*${bit}/${NUMBER_CELLS}:w=iw/${NUMBER_CELLS}:h=ih/4:c=white:t=fill:enable='bitand(n,${2 ** bit})'`;
  return ["drawbox=h=ih/4:c=black:t=fill", ...Array.from({ length: NUMBER_CELLS }, (_, bit) => cell(bit))];
}

/** A frame's number, counted from 0, from the brightness at the middle of each cell. */
export function frameNumber(brightnesses: Iterable<number>): number {
  return [...brightnesses].reduce((number, brightness, bit) => number + (brightness > 127 ? 2 ** bit : 0), 0);
}

/** Generates a clip, by default a second of small H.264 with sound. Returns its path. */
export async function makeClip(options: ClipOptions = {}): Promise<string> {
  const { seconds = 1, fps = 30, width = 320, height = 180, sound = true, numbered, filter, args = [] } = options;
  const path = temporaryPath(options.extension ?? ".mp4");
  const filters = ["format=yuv420p", ...(numbered ? numberFilters() : []), ...(filter ? [filter] : [])];
  await runFfmpeg(
    [
      ["-f", "lavfi", "-i", `testsrc2=s=${width}x${height}:r=${fps}:d=${seconds}`],
      sound ? ["-f", "lavfi", "-i", `sine=r=48000:d=${seconds}`] : [],
      ["-vf", filters.join(","), "-fps_mode", "passthrough", "-preset", "ultrafast", ...args, path],
    ].flat(),
  );
  return path;
}

type ClipFields = Omit<CallInput<"createVideo">["body"], "sizeBytes">;

/** Creates a clip and sends all of its parts, but doesn't complete it. */
export async function sendParts(coach: Person, path: string, fields: ClipFields): Promise<VideoDetail> {
  const file = await readFile(path);
  const { item } = await coach.call("createVideo", { body: { ...fields, sizeBytes: file.length } });
  for (let n = 1; (n - 1) * item.partSize < file.length; n++) {
    const bytes = file.subarray((n - 1) * item.partSize, n * item.partSize);
    await coach.call("putVideoPart", { params: { id: item.id, n } }, { bytes });
  }
  return item;
}

/** Resolves once the clip is ready or has failed. */
export async function whenConverted(coach: Person, id: string): Promise<VideoDetail> {
  for (const deadline = Date.now() + CONVERSION_WAIT_MS; Date.now() < deadline; await sleep(POLL_MS)) {
    const { item } = await coach.call("getVideo", { params: { id } });
    if (item.status === "ready" || item.status === "failed") return item;
  }
  throw new Error("The clip was never converted.");
}

/** Uploads a file through the API, and resolves once it is ready or has failed. */
export async function uploadClip(coach: Person, path: string, fields: ClipFields): Promise<VideoDetail> {
  const { id } = await sendParts(coach, path, fields);
  await coach.call("completeVideo", { params: { id } });
  return whenConverted(coach, id);
}
