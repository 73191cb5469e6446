import { mkdir, mkdtemp, readdir, rm, stat } from "node:fs/promises";
import { join, resolve, sep } from "node:path";
import { millisecondsInHour } from "date-fns/constants";
import { ifMissing } from "./error-codes";

/** Longer than any conversion may take. */
const STALE_MS = 2 * millisecondsInHour;

/** Holds unfinished files. It is on the media folder's disk, so finishing one is a rename. */
export function scratchRoot(mediaDir: string): string {
  return resolve(mediaDir, "scratch");
}

/** Removes what killed processes left behind. */
export async function sweepScratch(mediaDir: string): Promise<void> {
  const root = scratchRoot(mediaDir);
  for (const name of await readdir(root).catch(ifMissing([]))) {
    const entry = await stat(join(root, name)).catch(ifMissing(undefined));
    if (entry && Date.now() - entry.mtimeMs > STALE_MS) await rm(join(root, name), { recursive: true, force: true });
  }
}

/** Lends `work` an empty folder. */
export async function withScratch<Result>(
  mediaDir: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await sweepScratch(mediaDir);
  await mkdir(scratchRoot(mediaDir), { recursive: true });
  const folder = await mkdtemp(scratchRoot(mediaDir) + sep);
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}
