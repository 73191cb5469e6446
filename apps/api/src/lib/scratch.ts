import { mkdir, mkdtemp, readdir, rm, stat } from "node:fs/promises";
import { join, resolve, sep } from "node:path";
import { ApiError } from "@rollaway/contracts";
import { millisecondsInHour } from "date-fns/constants";

/** Longer than any conversion may take. */
const STALE_MS = 2 * millisecondsInHour;

export function hasCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && "code" in error && codes.includes(String(error.code));
}

/** A rejection handler that stands `fallback` in for a file that isn't there. */
export function ifMissing<Fallback>(fallback: Fallback): (error: unknown) => Fallback {
  return (error) => {
    if (hasCode(error, "ENOENT")) return fallback;
    throw error;
  };
}

export function cannotStore(cause: unknown): ApiError {
  const message = "The server can't store files right now. Nothing was lost: try again later.";
  return Object.assign(new ApiError("unavailable", message), { cause });
}

export function explainFullDisk(error: unknown): never {
  throw hasCode(error, "ENOSPC", "EDQUOT") ? cannotStore(error) : error;
}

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
  await mkdir(scratchRoot(mediaDir), { recursive: true }).catch(explainFullDisk);
  const folder = await mkdtemp(scratchRoot(mediaDir) + sep).catch(explainFullDisk);
  return work(folder)
    .catch(explainFullDisk)
    .finally(() => rm(folder, { recursive: true, force: true }));
}
