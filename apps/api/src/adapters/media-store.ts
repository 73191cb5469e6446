import type { Readable } from "node:stream";
import type { Settings } from "../config/env";
import { createFolderStore } from "./folder-store";

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/**
 * Keeps clips, thumbnails and voice notes. A key is a path that starts with the academy's id, and a prefix is one that
 * ends with a slash. A write is all or nothing, and a store that is full or away rejects with an outage.
 */
export interface MediaStore {
  /** For a few megabytes. An error thrown by `content` passes through. */
  put(key: string, content: Iterable<Uint8Array> | AsyncIterable<Uint8Array>): Promise<void>;
  /** Takes a file of any size from a scratch folder, and may move it. */
  putFile(key: string, path: string): Promise<void>;
  /** Undefined where there is no such key. */
  size(key: string): Promise<number | undefined>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Every key under the prefix, in no order. */
  list(prefix: string): Promise<string[]>;
  remove(keyOrPrefix: string): Promise<void>;
}

export async function createMediaStore({
  MEDIA_DIR,
  S3_URL,
}: Pick<Settings, "MEDIA_DIR" | "S3_URL">): Promise<MediaStore> {
  return S3_URL ? (await import("./s3-store")).createS3Store(S3_URL) : createFolderStore(MEDIA_DIR);
}
