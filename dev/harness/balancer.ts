import { once } from "node:events";
import { createServer, type IncomingMessage, request } from "node:http";
import { type AddressInfo, connect } from "node:net";
import { pipeline } from "node:stream";

const HOST = "127.0.0.1";

export interface Balancer {
  port: number;
  stop(): Promise<unknown>;
}

function headOf({ method, url, headers }: IncomingMessage): string {
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return `${method} ${url} HTTP/1.1\r\n${lines.join("")}\r\n`;
}

/** Hands each request, and each socket, to the next of `ports` in turn. */
export async function startBalancer(ports: number[]): Promise<Balancer> {
  let turn = 0;
  const nextPort = (): number => ports[turn++ % ports.length] as number;
  const server = createServer({ keepAliveTimeout: 0 }, (incoming, outgoing) => {
    const { method, url: path, headers } = incoming;
    const onward = request({ host: HOST, port: nextPort(), method, path, headers }, (reply) => {
      pipeline(reply, outgoing.writeHead(reply.statusCode as number, reply.headers), () => {});
    });
    // An instance may refuse a large body, and hang up, while it is still being sent.
    onward.on("error", () => (outgoing.headersSent ? incoming.resume() : outgoing.destroy()));
    outgoing.on("close", () => {
      if (outgoing.writableFinished && onward.writableFinished) return;
      // An unread request body would block the next request on the client's connection.
      incoming.unpipe(onward).resume();
      onward.destroy();
    });
    incoming.pipe(onward);
  });
  server.on("upgrade", (incoming, socket) => {
    const onward = connect(nextPort(), HOST);
    onward.write(headOf(incoming));
    pipeline(socket, onward, socket, () => {});
  });
  await once(server.listen(0, HOST), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    stop() {
      server.close().closeAllConnections();
      return once(server, "close");
    },
  };
}
