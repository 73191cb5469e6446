import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Endpoint } from "@rollaway/contracts";
import { accepts } from "hono/accepts";
import type { Http } from "./request";

const compress = promisify(gzip);

// Below this a reply fits the first packets anyway, and compressing it only adds delay.
const COMPRESS_FROM_BYTES = 8 * 1024;

export async function sendJson(http: Http, reply: unknown, endpoint: Endpoint): Promise<Response> {
  const status = endpoint.status ?? 200;
  const text = JSON.stringify(reply);
  const headers = { "Content-Type": "application/json", "Cache-Control": "no-store" };
  // A batch's reply is a fraction of its uncompressed request, so compressing it saves little.
  const shouldCompress =
    !endpoint.batch &&
    text.length >= COMPRESS_FROM_BYTES &&
    accepts(http, { header: "Accept-Encoding", supports: ["gzip"], default: "identity" }) === "gzip";
  if (!shouldCompress) return http.body(text, status, headers);
  return http.body(await compress(text), status, { ...headers, "Content-Encoding": "gzip" });
}
