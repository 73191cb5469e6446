import { Readable } from "node:stream";
import { ApiError } from "@rollaway/contracts";
import type { ByteRange, MediaStore } from "../adapters/media-store";
import { hashToken } from "../lib/secrets";
import type { Http } from "./request";

/** Undefined for a header that is absent, malformed or asks for several ranges: HTTP lets a server ignore those. */
function rangeOf(header: string | undefined, size: number): ByteRange | undefined {
  const [, first, last] = header?.match(/^bytes=(\d*)-(\d*)$/) ?? [];
  if (!first) return last ? { start: Math.max(0, size - Number(last)), end: size - 1 } : undefined;
  if (last && Number(last) < Number(first)) return undefined;
  return { start: Number(first), end: Math.min(size - 1, last ? Number(last) : size) };
}

/** Serves a stored file, whole or by Range. What is stored under a served key must never change. */
export async function sendMedia(http: Http, media: MediaStore, key: string, contentType: string): Promise<Response> {
  // A browser may keep the bytes, but must ask before each use, so that lost access takes effect at once.
  const caching = { "Cache-Control": "private, no-cache", ETag: `"${hashToken(key)}"` };
  if (http.req.header("If-None-Match") === caching.ETag) return http.body(null, 304, caching);
  const size = await media.size(key);
  if (size === undefined) throw new ApiError("not_found");

  const range = rangeOf(http.req.header("Range"), size);
  if (range && range.start >= size) {
    const refusal = new ApiError("bad_input", "That range is past the end of the file.");
    return http.json(refusal.toReply(), 416, { "Content-Range": `bytes */${size}` });
  }
  const status = range ? 206 : 200;
  const headers = {
    ...caching,
    "Accept-Ranges": "bytes",
    "Content-Type": contentType,
    "Content-Length": String(range ? range.end - range.start + 1 : size),
    ...(range && { "Content-Range": `bytes ${range.start}-${range.end}/${size}` }),
  };
  // Hono drops a HEAD reply's body unread, which would leave the file open.
  if (http.req.method === "HEAD") return http.body(null, status, headers);
  const body = Readable.toWeb(await media.read(key, range), { strategy: { highWaterMark: 1 } });
  return http.body(body as ReadableStream, status, headers);
}
