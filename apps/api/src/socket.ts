import { WebSocketServer } from "ws";
import type { App } from "./app";
import type { Context } from "./lib/context";

export interface Sockets {
  server: WebSocketServer;
  stop(): Promise<void>;
}

export async function startSockets(_app: App, _context: Context): Promise<Sockets> {
  const server = new WebSocketServer({ noServer: true });
  return { server, stop: async () => server.close() };
}
