import { appendFile, stat, truncate } from "node:fs/promises";
import { frameNumber, NUMBER_CELLS, runFfmpeg } from "../../../../dev/harness/clips";

export const MIB = 2 ** 20;

/** Decodes the number burned into each frame of a numbered clip. The result is correct only for an upright picture. */
export async function readFrameNumbers(path) {
  const filter = `crop=iw:ih/8:0:ih/16,format=gray,scale=${NUMBER_CELLS}:1:flags=area`;
  const cells = await runFfmpeg(["-i", path, "-vf", filter, "-fps_mode", "passthrough", "-f", "rawvideo", "-"]);
  return Array.from({ length: cells.length / NUMBER_CELLS }, (_, index) =>
    frameNumber(cells.subarray(index * NUMBER_CELLS, (index + 1) * NUMBER_CELLS)),
  );
}

/** Extends the MP4 at `path` to `sizeBytes` with a `free` box, which players skip. Returns `path`. */
export async function padClip(path, sizeBytes) {
  const box = Buffer.from("....free");
  box.writeUInt32BE(sizeBytes - (await stat(path)).size);
  await appendFile(path, box);
  await truncate(path, sizeBytes);
  return path;
}

export async function listStoredKeys({ context }, person, videoId) {
  const academy = (await person.call("getAcademy", {})).item;
  return (await context.media.list(`${academy.id}/`)).filter((key) => key.includes(videoId)).sort();
}

/** The integers from 0 to `count - 1`. */
export const createRange = (count) => Array.from({ length: count }, (_, index) => index);
