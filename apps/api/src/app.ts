import { OpenAPIHono } from "@hono/zod-openapi";
import { ApiError } from "@rollaway/contracts";
import { cors } from "hono/cors";
import type { Context } from "./lib/context";
import { replyWithError } from "./middlewares/errors";
import { requestLog } from "./middlewares/request-log";
import { serveWebApp } from "./middlewares/web-app";
import { routeGroups } from "./routes";
import { serveOpenApi } from "./routes/openapi";
import type { HttpEnv } from "./routes/request";
import { createRouter } from "./routes/router";

export type App = OpenAPIHono<HttpEnv>;

export function createApp(context: Context): App {
  const app = new OpenAPIHono<HttpEnv>();
  app.use(requestLog(context.log));
  app.use((c, next) => {
    c.header("X-Content-Type-Options", "nosniff");
    return next();
  });
  // Calls carry bearer tokens and no cookies, so another site gains nothing by being let in.
  app.use(cors({ maxAge: 7200, exposeHeaders: ["Content-Disposition", "X-Request-Id"] }));
  app.onError(replyWithError);
  app.notFound((c) => replyWithError(new ApiError("not_found"), c));

  const router = createRouter(app, context);
  for (const addRoutes of routeGroups) addRoutes(router);
  serveOpenApi(app);
  serveWebApp(app);
  return app;
}
