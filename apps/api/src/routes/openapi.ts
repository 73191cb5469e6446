import type { OpenAPIHono, RouteConfig } from "@hono/zod-openapi";
import {
  clientFrameSchema,
  type Endpoint,
  errorReplySchema,
  SOCKET_PATH,
  serverFrameSchema,
} from "@rollaway/contracts";
import { z } from "zod";
import type { HttpEnv } from "./request";

const BINARY = { schema: { type: "string", format: "binary" } } as const;

const FRAME_SCHEMAS = { ClientFrame: clientFrameSchema, ServerFrame: serverFrameSchema };

const INFO = {
  title: "Rollaway API",
  version: "0.1.0",
  description: [
    `Chat also runs over a WebSocket at \`${SOCKET_PATH}\`.`,
    "Sign in with the `Authorization` and `X-Member-Id` headers, or with an `auth` frame.",
    "Each frame is JSON: see the `ClientFrame` and `ServerFrame` schemas.",
  ].join(" "),
};

function headersOf({ access, method, path }: Endpoint): z.ZodObject {
  const isRepeatable = method !== "GET" && !path.startsWith("/auth/");
  return z.object({
    ...(Array.isArray(access) && { "X-Member-Id": z.string().optional().describe("Needed with several memberships") }),
    ...(isRepeatable && {
      "Idempotency-Key": z.string().optional().describe("Makes a repeat of the request harmless"),
    }),
  });
}

function bodyOf({ body, maxUploadBytes }: Endpoint): NonNullable<RouteConfig["request"]>["body"] {
  if (body) return { required: true, content: { "application/json": { schema: body } } };
  if (maxUploadBytes) return { required: true, content: { "application/octet-stream": BINARY } };
}

export function describeEndpoint(name: string, endpoint: Endpoint): RouteConfig {
  const { method, path, summary, access, params, query, reply, status = 200 } = endpoint;
  return {
    operationId: name,
    method: method.toLowerCase() as Lowercase<typeof method>,
    path: path.replace(/:(\w+)/g, "{$1}"),
    summary,
    description: typeof access === "string" ? undefined : `Roles: ${access.join(", ")}`,
    security: access === "public" ? [] : [{ bearer: [] }],
    request: { params, query, headers: headersOf(endpoint), body: bodyOf(endpoint) },
    responses: {
      [status]: {
        description: "Success",
        content: typeof reply === "string" ? { [reply]: BINARY } : { "application/json": { schema: reply } },
      },
      default: { description: "An error", content: { "application/json": { schema: errorReplySchema } } },
    },
  };
}

export function serveOpenApi(app: OpenAPIHono<HttpEnv>): void {
  app.openAPIRegistry.registerComponent("securitySchemes", "bearer", { type: "http", scheme: "bearer" });
  for (const [name, schema] of Object.entries(FRAME_SCHEMAS)) {
    const jsonSchema: object = z.toJSONSchema(schema, { io: "input" });
    app.openAPIRegistry.registerComponent("schemas", name, jsonSchema);
  }
  let document: object | undefined;
  app.get("/openapi.json", (c) => {
    document ??= app.getOpenAPI31Document({ openapi: "3.1.0", info: INFO });
    return c.json(document);
  });
}
