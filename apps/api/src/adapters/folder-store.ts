import { randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import { dirname, join, relative, resolve, sep } from "node:path";
import { pipeline } from "node:stream/promises";
import { SettingsError } from "../config/env";
import { ifMissing } from "../lib/error-codes";
import { scratchRoot } from "../lib/scratch";
import type { MediaStore } from "./media-store";

// The network's small chunks gather into few writes.
const WRITE_BUFFER_BYTES = 2 ** 20;

async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

// Phones delete their copy on the server's word, so a file must outlast a power cut before that word is given.
async function moveInto(target: string, source: string): Promise<void> {
  await Promise.all([flush(source), mkdir(dirname(target), { recursive: true })]);
  await rename(source, target);
  await flush(dirname(target));
}

export async function createFolderStore(mediaDir: string): Promise<MediaStore> {
  const root = resolve(mediaDir);
  await mkdir(scratchRoot(root), { recursive: true }).catch((error: Error) => {
    throw new SettingsError(`MEDIA_DIR can't be written to: ${error.message}`);
  });

  function pathOf(key: string): string {
    const path = resolve(root, key);
    if (!path.startsWith(root + sep)) throw new Error("A media key must name something inside the store.");
    return path;
  }

  return {
    async put(key, content) {
      const target = pathOf(key);
      const draft = join(scratchRoot(root), randomUUID());
      try {
        await pipeline(content, (await open(draft, "w")).createWriteStream({ highWaterMark: WRITE_BUFFER_BYTES }));
        await moveInto(target, draft);
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
    },
    putFile: async (key, path) => moveInto(pathOf(key), path),
    size: async (key) => stat(pathOf(key)).then(({ size }) => size, ifMissing(undefined)),
    read: async (key, range) => (await open(pathOf(key))).createReadStream(range),
    async list(prefix) {
      const entries = await readdir(pathOf(prefix), { recursive: true, withFileTypes: true }).catch(ifMissing([]));
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => relative(root, join(entry.parentPath, entry.name)).replaceAll(sep, "/"));
    },
    remove: async (keyOrPrefix) => rm(pathOf(keyOrPrefix), { recursive: true, force: true }),
  };
}
