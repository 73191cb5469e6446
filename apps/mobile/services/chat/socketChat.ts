import {
  ApiError,
  type ClientFrame,
  HEARTBEAT_MS,
  type ServerFrame,
  SOCKET_PATH,
  serverFrameSchema,
} from "@rollaway/contracts";
import type { CoreServices } from "..";
import { Unreachable } from "../sync/syncService";
import type { ChatService } from "./chatServices";

/** A phone that changes network gets no close, only silence. */
const LONGEST_SILENCE_MS = 1.5 * HEARTBEAT_MS;

/** A newer server may send frames that this version doesn't know. */
function knownFrame(text: string): ServerFrame | undefined {
  try {
    return serverFrameSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function createSocketChat(
  { apiUrl, clock }: Pick<CoreServices, "apiUrl" | "clock">,
  Socket: typeof WebSocket = WebSocket,
): ChatService {
  return {
    connect: ({ accessToken, memberId, signal, onFrame }) =>
      new Promise((resolve, reject) => {
        if (signal.aborted) return reject(new Unreachable());
        const socket = new Socket(apiUrl.replace(/^http/, "ws") + SOCKET_PATH);
        const send = (frame: ClientFrame): void => socket.send(JSON.stringify(frame));
        let markClosed: () => void;
        const closed = new Promise<void>((resolveClosed) => {
          markClosed = resolveClosed;
        });
        let stopWaiting = clock.after(LONGEST_SILENCE_MS, end);

        function end(): void {
          stopWaiting();
          signal.removeEventListener("abort", end);
          socket.onopen = socket.onmessage = socket.onclose = null;
          socket.close();
          reject(new Unreachable());
          markClosed();
        }

        signal.addEventListener("abort", end);
        socket.onclose = socket.onerror = end;
        // The token goes in a frame: a browser can't set headers, and addresses get logged.
        socket.onopen = () => send({ type: "auth", accessToken, memberId });
        socket.onmessage = ({ data }) => {
          stopWaiting();
          stopWaiting = clock.after(LONGEST_SILENCE_MS, end);
          const frame = knownFrame(data);
          if (frame?.type === "ready") resolve({ send, closed });
          else if (frame?.type === "error") reject(new ApiError(frame.code, frame.error));
          else if (frame) onFrame(frame);
        };
      }),
  };
}
