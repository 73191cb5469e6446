import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { accepts } from "hono/accepts";
import type { Http } from "./request";

const compress = promisify(gzip);

// Below this a reply fits the first packets anyway, and compressing it only adds delay.
const COMPRESS_FROM_BYTES = 8 * 1024;

export async function sendJson(http: Http, reply: unknown, status: 200 | 201 = 200): Promise<Response> {
  const text = JSON.stringify(reply);
  const headers = { "Content-Type": "application/json", "Cache-Control": "no-store" };
  const wantsGzip =
    text.length >= COMPRESS_FROM_BYTES &&
    accepts(http, { header: "Accept-Encoding", supports: ["gzip"], default: "identity" }) === "gzip";
  if (!wantsGzip) return http.body(text, status, headers);
  return http.body(await compress(text), status, { ...headers, "Content-Encoding": "gzip" });
}
