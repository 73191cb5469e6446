import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

const HOST = "127.0.0.1";

/** Forwards a loopback port to `targetUrl`, so that a test can cut off a server without stopping it. */
export async function startTcpProxy(targetUrl, defaultPort?) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  const server = createServer({ noDelay: true }, (socket) => {
    const upstream = connect({ host: target.hostname, port: Number(target.port || defaultPort), noDelay: true });
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, HOST), "listening");
  const { port } = server.address();
  const url = new URL(targetUrl);
  url.host = `${HOST}:${port}`;

  return {
    /** `targetUrl` with the proxy's host and port. */
    url: url.href,
    /** Closes the open connections and refuses new ones. */
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    restart: () => once(server.listen(port, HOST), "listening"),
  };
}
