import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { serveStatic } from "@hono/node-server/serve-static";
import type { Hono, MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";
import type { HttpEnv } from "../routes/request";

const root = fileURLToPath(new URL("../../../mobile/dist/web", import.meta.url));

// The app's own addresses start with /app, so they never clash with the API's.
const PAGES = ["/", "/app/*", "/invite/*"];
const HASHED_FILES = ["/_expo/*", "/assets/*"];
const NAMED_FILES = ["/index.html", "/sw.js", "/favicon.ico"];

function cacheFor(policy: string): MiddlewareHandler {
  return async (c, next) => {
    await next();
    if (c.res.ok) c.header("Cache-Control", policy);
  };
}

const pageHeaders = secureHeaders({
  xFrameOptions: "DENY",
  permissionsPolicy: { camera: ["self"], microphone: ["self"], geolocation: false },
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // react-native-web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", "data:", "blob:"],
    mediaSrc: ["'self'", "blob:"],
    // Crash reports go to whichever Sentry host the app was built with.
    connectSrc: ["'self'", "blob:", "https:"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

/** Serves the browser app, once `npm run build` has made it. */
export function serveWebApp(app: Hono<HttpEnv>): void {
  if (!existsSync(root)) return;
  const files = serveStatic({ root, precompressed: true });
  app.on("GET", PAGES, pageHeaders, cacheFor("no-cache"), serveStatic({ root, path: "index.html" }));
  app.on("GET", NAMED_FILES, pageHeaders, cacheFor("no-cache"), files);
  app.on("GET", HASHED_FILES, cacheFor("public, max-age=31536000, immutable"), files);
}
