import { upgradeWebSocket } from "@hono/node-server";
import { SOCKET_PATH } from "@rollaway/contracts";
import { type WebSocket, WebSocketServer } from "ws";
import type { App } from "./app";
import { listen } from "./db/listen";
import type { Context } from "./lib/context";
import { bearerToken } from "./routes/request";
import { SIGN_IN_ENDED_CHANNEL } from "./services/sign-in.service";
import { SIGNAL_CHANNEL, type Signal } from "./services/signal.service";
import { ACADEMY_CHANGED_CHANNEL } from "./services/write.service";
import { converse } from "./sockets/conversation";
import { Hub } from "./sockets/hub";

/** Fits the longest message with every character escaped. */
const MAX_FRAME_BYTES = 32 * 1024;
const CLOSE_WITHIN_MS = 2000;
const GOING_AWAY = 1001;

export interface Sockets {
  server: WebSocketServer;
  stop(): Promise<void>;
}

export async function startSockets(app: App, context: Context): Promise<Sockets> {
  const hub = new Hub(context);
  const stopListening = await listen(context.settings.DATABASE_URL, context.log, {
    channels: {
      [ACADEMY_CHANGED_CHANNEL]: (academyId) => hub.academyChanged(academyId),
      [SIGN_IN_ENDED_CHANNEL]: (signInId) => hub.signInEnded(signInId),
      [SIGNAL_CHANNEL]: (payload) => hub.deliver(...(JSON.parse(payload) as [string, Signal])),
    },
    onResume: () => hub.catchUp(),
  });

  app.get(
    SOCKET_PATH,
    upgradeWebSocket((http) => {
      const accessToken = bearerToken(http);
      const fromHeaders = accessToken ? { accessToken, memberId: http.req.header("X-Member-Id") } : undefined;
      return { onOpen: (_event, { raw }) => converse(context, hub, raw as WebSocket, fromHeaders) };
    }),
  );

  const options = { noServer: true, maxPayload: MAX_FRAME_BYTES, closeTimeout: CLOSE_WITHIN_MS };
  const server = new WebSocketServer(options);
  return {
    server,
    async stop() {
      server.close();
      for (const socket of server.clients) socket.close(GOING_AWAY);
      await stopListening();
    },
  };
}
