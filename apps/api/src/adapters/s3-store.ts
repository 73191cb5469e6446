import { type BucketItem, Client } from "minio";
import { SettingsError } from "../config/env";
import { hasCode } from "../lib/error-codes";
import { Outage } from "../lib/outage";
import type { MediaStore } from "./media-store";

// The client holds one piece of a large file in memory at a time.
const PIECE_BYTES = 16 * 2 ** 20;

const MISSING = ["NotFound", "NoSuchKey"];

// Whatever else the store says, full, down or misconfigured, it isn't this file's fault.
function asOutage(error: Error): never {
  throw hasCode(error, ...MISSING) ? error : new Outage(`The S3 store failed: ${error.message || error.name}`);
}

/** `address` is `https://key:secret@host/bucket`, with `?region=` where the bucket can't be asked for it. */
export async function createS3Store(address: string): Promise<MediaStore> {
  const url = new URL(address);
  const bucket = url.pathname.replace(/^\/|\/$/g, "");
  const client = new Client({
    endPoint: url.hostname,
    port: Number(url.port),
    useSSL: url.protocol === "https:",
    accessKey: decodeURIComponent(url.username),
    secretKey: decodeURIComponent(url.password),
    region: url.searchParams.get("region") ?? undefined,
    partSize: PIECE_BYTES,
  });
  const problem = await client.bucketExists(bucket).then(
    (exists) => (exists ? undefined : "it doesn't exist"),
    (error: Error) => error.message || error.name,
  );
  if (problem) throw new SettingsError(`S3_URL names a bucket that can't be opened: ${problem}`);

  const list: MediaStore["list"] = async (prefix) => {
    const items: BucketItem[] = await client.listObjectsV2(bucket, prefix, true).toArray().catch(asOutage);
    return items.flatMap(({ name }) => (name && !name.endsWith("/") ? name : []));
  };

  return {
    list,
    async put(key, content) {
      const chunks: Uint8Array[] = [];
      for await (const chunk of content) chunks.push(chunk);
      await client.putObject(bucket, key, Buffer.concat(chunks)).catch(asOutage);
    },
    async putFile(key, path) {
      await client.fPutObject(bucket, key, path).catch(asOutage);
    },
    size: (key) =>
      client.statObject(bucket, key).then(
        ({ size }) => size,
        (error: Error) => (hasCode(error, ...MISSING) ? undefined : asOutage(error)),
      ),
    read: (key, range) =>
      (range
        ? client.getPartialObject(bucket, key, range.start, range.end - range.start + 1)
        : client.getObject(bucket, key)
      ).catch(asOutage),
    async remove(keyOrPrefix) {
      // One at a time, because the batch call reports a failed removal as a success of the whole.
      for (const key of keyOrPrefix.endsWith("/") ? await list(keyOrPrefix) : [keyOrPrefix])
        await client.removeObject(bucket, key).catch(asOutage);
    },
  };
}
