import {
  ApiError,
  type ClientFrame,
  HEARTBEAT_MS,
  type ServerFrame,
  SOCKET_PATH,
  serverFrameSchema,
} from "@rollaway/contracts";
import type { CoreServices } from "..";
import type { Clock } from "../device/clock";
import { Unreachable } from "../sync/syncService";
import type { ChatConnection, ChatRequest, ChatService } from "./chatServices";

/** A phone that changes network gets no close event, so a missed heartbeat closes the connection. */
const IDLE_TIMEOUT_MS = 1.5 * HEARTBEAT_MS;

/** Returns undefined for a frame that this version doesn't know, which a newer server may send. */
function parseFrame(text: string): ServerFrame | undefined {
  try {
    return serverFrameSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Passes each frame to `onFrame`. Resolves when the socket closes, fails or times out, or when `signal` aborts. */
function receiveFrames(
  socket: WebSocket,
  clock: Clock,
  { signal, onFrame }: Pick<ChatRequest, "signal" | "onFrame">,
): Promise<void> {
  return new Promise((resolve) => {
    let cancelIdleTimer = clock.after(IDLE_TIMEOUT_MS, closeSocket);

    function closeSocket(): void {
      cancelIdleTimer();
      signal.removeEventListener("abort", closeSocket);
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      resolve();
    }

    signal.addEventListener("abort", closeSocket);
    socket.onclose = closeSocket;
    socket.onerror = closeSocket;
    socket.onmessage = ({ data }) => {
      cancelIdleTimer();
      cancelIdleTimer = clock.after(IDLE_TIMEOUT_MS, closeSocket);
      const frame = parseFrame(data);
      if (frame) onFrame(frame);
    };
  });
}

export function createSocketChat(
  { apiUrl, clock }: Pick<CoreServices, "apiUrl" | "clock">,
  Socket: typeof WebSocket = WebSocket,
): ChatService {
  async function connect({ accessToken, memberId, signal, onFrame }: ChatRequest): Promise<ChatConnection> {
    if (signal.aborted) throw new Unreachable();
    const socket = new Socket(apiUrl.replace(/^http/, "ws") + SOCKET_PATH);

    function send(frame: ClientFrame): void {
      if (socket.readyState === socket.OPEN) socket.send(JSON.stringify(frame));
    }

    // The token goes in a frame: a browser can't set upgrade headers, and URLs get logged.
    socket.onopen = () => send({ type: "auth", accessToken, memberId });

    return new Promise((resolve, reject) => {
      function handleFrame(frame: ServerFrame): void {
        if (frame.type === "ready") resolve({ send, closed });
        else if (frame.type === "error") reject(new ApiError(frame.code, frame.error));
        else onFrame(frame);
      }

      const closed = receiveFrames(socket, clock, { signal, onFrame: handleFrame });
      void closed.then(() => reject(new Unreachable()));
    });
  }

  return { connect };
}
