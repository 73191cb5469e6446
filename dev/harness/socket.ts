import { EventEmitter, once } from "node:events";
import { type ClientFrame, type ServerFrame, SOCKET_PATH } from "@rollaway/contracts";
import { WebSocket } from "ws";
import type { Person } from "./person";

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

export interface TestSocket {
  raw: WebSocket;
  /** Everything that the server has sent, in order. */
  frames: ServerFrame[];
  send(frame: ClientFrame): void;
  /** The earliest frame of this type that no earlier call took. Rejects if the socket closes without one. */
  next<Type extends ServerFrame["type"]>(type: Type): Promise<FrameOf<Type>>;
  closed: Promise<{ code: number; reason: string }>;
  close(): Promise<unknown>;
}

/** A socket that hasn't signed in. */
export async function connectSocket(apiUrl: string, headers?: Record<string, string>): Promise<TestSocket> {
  const raw = new WebSocket(apiUrl + SOCKET_PATH, { headers });
  const frames: ServerFrame[] = [];
  const untaken: ServerFrame[] = [];
  const changes = new EventEmitter();
  raw.on("message", (data) => {
    const frame = JSON.parse(String(data));
    frames.push(frame);
    untaken.push(frame);
    changes.emit("change");
  });
  // A close follows every error.
  raw.on("error", () => {});
  const closed = new Promise<{ code: number; reason: string }>((resolve) => {
    raw.on("close", (code, reason) => {
      resolve({ code, reason: String(reason) });
      changes.emit("change");
    });
  });
  await once(raw, "open");
  return {
    raw,
    frames,
    closed,
    send: (frame) => raw.send(JSON.stringify(frame)),
    async next(type) {
      for (;;) {
        const index = untaken.findIndex((frame) => frame.type === type);
        if (index >= 0) return untaken.splice(index, 1)[0] as FrameOf<typeof type>;
        if (raw.readyState === raw.CLOSED)
          throw new Error(`The socket closed with ${(await closed).code} before ${type}`);
        await once(changes, "change");
      }
    },
    close() {
      raw.close();
      return closed;
    },
  };
}

export async function openSocket(apiUrl: string, { id, tokens }: Pick<Person, "id" | "tokens">): Promise<TestSocket> {
  const socket = await connectSocket(apiUrl);
  socket.send({ type: "auth", accessToken: tokens.accessToken, memberId: id || undefined });
  await socket.next("ready");
  return socket;
}
