import { appendFile, stat, truncate } from "node:fs/promises";
import { frameNumber, NUMBER_CELLS, runFfmpeg } from "../../../../dev/harness/clips";

export const MIB = 2 ** 20;

/** The number that each frame of a numbered clip shows. They read true only where the picture is upright. */
export async function numbersShown(path) {
  const filter = `crop=iw:ih/8:0:ih/16,format=gray,scale=${NUMBER_CELLS}:1:flags=area`;
  const cells = await runFfmpeg(["-i", path, "-vf", filter, "-fps_mode", "passthrough", "-f", "rawvideo", "-"]);
  return Array.from({ length: cells.length / NUMBER_CELLS }, (_, index) =>
    frameNumber(cells.subarray(index * NUMBER_CELLS, (index + 1) * NUMBER_CELLS)),
  );
}

/** Grows an MP4 to an exact size with a box that players skip. */
export async function padded(path, size) {
  const box = Buffer.from("....free");
  box.writeUInt32BE(size - (await stat(path)).size);
  await appendFile(path, box);
  await truncate(path, size);
  return path;
}

export async function storedKeys({ context }, person, videoId) {
  const academy = (await person.call("getAcademy", {})).item;
  return (await context.media.list(`${academy.id}/`)).filter((key) => key.includes(videoId)).sort();
}

export const upTo = (count) => Array.from({ length: count }, (_, index) => index);
