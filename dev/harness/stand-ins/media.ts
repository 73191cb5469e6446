import { mkdir, open, rename, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { ifMissing } from "../../../apps/api/src/lib/error-codes";
import type { CoreServices } from "../../../apps/mobile/services";
import type { DeviceFile, DeviceFiles, MediaServices } from "../../../apps/mobile/services/media/mediaServices";
import { temporaryPath } from "../temporary";

async function openFile(path: string): Promise<DeviceFile> {
  const { size } = await stat(path);
  return {
    uri: path,
    size,
    async read(start, end) {
      const bytes = Buffer.allocUnsafeSlow(Math.min(end, size) - start);
      const handle = await open(path);
      await handle.read(bytes, 0, bytes.length, start).finally(() => handle.close());
      return bytes;
    },
  };
}

/** A folder stands in for the device, and a uri is a path. */
function createFolderFiles(folder: string): DeviceFiles {
  return {
    open: openFile,
    async draft({ fileExtension }) {
      const path = temporaryPath(fileExtension);
      const handle = await open(path, "w");
      return {
        write: async (bytes, position) => void (await handle.write(bytes, 0, bytes.length, position)),
        close: () => handle.close().then(() => path),
      };
    },
    discard: (uri) => rm(uri, { force: true }),
    async keep(uri, name) {
      await mkdir(dirname(join(folder, name)), { recursive: true });
      await rename(uri, join(folder, name));
    },
    find: (name) => openFile(join(folder, name)).catch(ifMissing(undefined)),
    remove: (name) => rm(join(folder, name), { recursive: true, force: true }),
  };
}

// A device that restarts on the same storage finds the same files.
const filesByStorage = new WeakMap<object, DeviceFiles>();

export function createMediaStandIns({ storage }: CoreServices): MediaServices {
  const files = filesByStorage.get(storage) ?? createFolderFiles(temporaryPath());
  filesByStorage.set(storage, files);
  return {
    files,
    camera: { access: async () => "unavailable", pickFromLibrary: async () => undefined, Viewfinder: () => null },
  };
}
