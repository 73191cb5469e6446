import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";
import type { DeviceFile, DeviceFiles } from "./mediaServices";

function at<Result>(file: File, mode: FileMode, offset: number, work: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return work(handle);
  } finally {
    handle.close();
  }
}

// `File.slice` would load the whole file.
function deviceFile(file: File): DeviceFile {
  const { uri, size } = file;
  return {
    uri,
    size,
    read: async (start, end) =>
      at(file, FileMode.ReadOnly, start, (handle) => handle.readBytes(Math.min(end, size) - start)),
  };
}

async function deleteIfThere(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export function createPhoneFiles(newId: () => string): DeviceFiles {
  // iOS moves the documents folder between builds, which is why names are stored and uris are not.
  const root = (): Directory => new Directory(Paths.document, "recordings");
  return {
    open: async (uri) => deviceFile(new File(uri)),
    async draft({ fileExtension }) {
      const file = new File(Paths.cache, newId() + fileExtension);
      file.create();
      return {
        write: async (bytes, position) => at(file, FileMode.ReadWrite, position, (handle) => handle.writeBytes(bytes)),
        close: async () => file.uri,
      };
    },
    discard: (uri) => deleteIfThere(new File(uri)),
    async keep(uri, name) {
      const kept = new File(root(), name);
      kept.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(uri).move(kept, { overwrite: true });
    },
    async find(name) {
      const file = new File(root(), name);
      return file.exists ? deviceFile(file) : undefined;
    },
    remove: (name) => deleteIfThere(name.endsWith("/") ? new Directory(root(), name) : new File(root(), name)),
  };
}
