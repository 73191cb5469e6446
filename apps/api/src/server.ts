import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { serve } from "@hono/node-server";
import { createApp } from "./app";
import type { Context } from "./lib/context";
import { startSockets } from "./socket";

const DRAIN_MS = 10_000;
// Longer than a proxy's or a phone's idle time, so they close first and never send into a closing connection.
const KEEP_ALIVE_MS = 75_000;

export interface ApiServer {
  port: number;
  stop(): Promise<void>;
}

export async function startServer(context: Context): Promise<ApiServer> {
  const app = createApp(context);
  const sockets = await startSockets(app, context);
  const server = serve({
    fetch: app.fetch,
    hostname: context.settings.HOST,
    port: context.settings.PORT,
    serverOptions: { keepAliveTimeout: KEEP_ALIVE_MS },
    websocket: { server: sockets.server },
  }) as Server;
  await once(server, "listening");
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const closed = once(server.close(), "close");
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await Promise.all([sockets.stop(), closed]);
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
