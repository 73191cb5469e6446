import { randomUUID } from "node:crypto";
import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import type { Logger } from "pino";

/** One line a request. It names the route, never the address, which may hold a token. */
export function requestLog(log: Logger): MiddlewareHandler {
  return async (c, next) => {
    const id = randomUUID();
    const start = performance.now();
    c.header("X-Request-Id", id);
    await next();
    const { status } = c.res;
    const line = { id, method: c.req.method, route: routePath(c), status, ms: Math.round(performance.now() - start) };
    if (status >= 500) log.error({ ...line, err: c.error }, "request");
    else log.info(line, "request");
  };
}
