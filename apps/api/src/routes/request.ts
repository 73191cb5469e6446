import type { HttpBindings } from "@hono/node-server";
import { ApiError, type Endpoint, parseInput } from "@rollaway/contracts";
import type { Context as HonoContext } from "hono";
import getRawBody, { type RawBodyError } from "raw-body";

export type HttpEnv = { Bindings: HttpBindings };
export type Http = HonoContext<HttpEnv>;

const MAX_JSON_BYTES = 1024 * 1024;

export function bearerToken(http: Http): string | undefined {
  return http.req.header("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** Each trusted proxy appends the address it heard from. Anything before those is the client's own claim. */
export function clientAddress(http: Http, trustedProxies: number): string {
  const forwarded = trustedProxies > 0 ? http.req.header("X-Forwarded-For")?.split(",").at(-trustedProxies) : undefined;
  return forwarded?.trim() ?? http.env.incoming.socket.remoteAddress ?? "";
}

/** The whole request body, refused as soon as it is known to pass `limit`. */
export function readBytes(http: Http, limit: number): Promise<Buffer> {
  return getRawBody(http.env.incoming, { limit, length: http.req.header("Content-Length") }).catch(
    (error: RawBodyError) => {
      throw error.type === "entity.too.large"
        ? new ApiError("too_large", `That is too large to send. The limit is ${Math.floor(limit / 1e6)} MB.`)
        : new ApiError("bad_input", "The request was cut off.");
    },
  );
}

async function readJson(http: Http): Promise<unknown> {
  const text = new TextDecoder().decode(await readBytes(http, MAX_JSON_BYTES));
  try {
    return JSON.parse(text || "{}");
  } catch {
    throw new ApiError("bad_input", "The request body isn't valid JSON.");
  }
}

export async function readInput(http: Http, { params, query, body }: Endpoint): Promise<Record<string, unknown>> {
  return {
    params: params && parseInput(params, http.req.param()),
    query:
      query && parseInput(query, Object.fromEntries(Object.entries(http.req.query()).filter(([, value]) => value))),
    body: body && parseInput(body, await readJson(http)),
  };
}
