import { createStore, delMany, get, keys, set } from "idb-keyval";
import type { DeviceFile, DeviceFiles } from "./mediaServices";

function deviceFile(uri: string, blob: Blob): DeviceFile {
  return {
    uri,
    size: blob.size,
    read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
  };
}

// A blob is a handle: none of this loads a recording into the page's memory.
async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function createBrowserFiles(): DeviceFiles {
  const store = createStore("rollaway-recordings", "files");
  const uris = new Map<string, string>();

  function forgetUri(name: string): void {
    URL.revokeObjectURL(uris.get(name) ?? "");
    uris.delete(name);
  }

  return {
    open: async (uri) => deviceFile(uri, await blobAt(uri)),
    async draft({ mimeType }) {
      let blob = new Blob();
      return {
        async write(bytes, position) {
          const gap = new Uint8Array(Math.max(0, position - blob.size));
          blob = new Blob([blob.slice(0, position), gap, bytes, blob.slice(position + bytes.length)]);
        },
        close: async () => URL.createObjectURL(new Blob([blob], { type: mimeType })),
      };
    },
    discard: async (uri) => URL.revokeObjectURL(uri),
    async keep(uri, name) {
      await set(name, await blobAt(uri), store);
      URL.revokeObjectURL(uri);
      forgetUri(name);
    },
    async find(name) {
      const blob = await get<Blob>(name, store);
      if (!blob) return undefined;
      const uri = uris.get(name) ?? URL.createObjectURL(blob);
      uris.set(name, uri);
      return deviceFile(uri, blob);
    },
    async remove(name) {
      const names = name.endsWith("/") ? (await keys<string>(store)).filter((key) => key.startsWith(name)) : [name];
      await delMany(names, store);
      names.forEach(forgetUri);
    },
  };
}
