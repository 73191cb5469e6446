import { type ApiError, HEARTBEAT_MS, REFUSAL_CLOSE_BASE, type ServerFrame } from "@rollaway/contracts";
import type { WebSocket } from "ws";

/** Room for the largest batch of the longest messages. A client further behind than this catches up by pulling. */
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;

/** One client's socket: frames out, work in order, and a check that it is still there. */
export class Peer {
  /** Whether the next heartbeat should ask for a pull. */
  isBehind = false;
  private answeredPing = true;
  private latestTurn = Promise.resolve();
  private readonly socket: WebSocket;

  constructor(socket: WebSocket) {
    this.socket = socket;
    // Each socket keeps its own beat, which spreads a whole academy's pulls over the interval.
    const heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS * (0.75 + Math.random() / 4));
    this.onClose(() => clearInterval(heartbeat));
    socket.on("pong", () => {
      this.answeredPing = true;
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: ServerFrame): void {
    if (frame.type === "sync") this.isBehind = false;
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    if (this.isOpen) this.socket.send(JSON.stringify(frame));
  }

  refuse({ status, code }: ApiError): void {
    this.socket.close(REFUSAL_CLOSE_BASE + status, code);
  }

  onClose(listener: () => void): void {
    this.socket.once("close", listener);
  }

  /** Runs `work` after all earlier work, unless the socket has closed by then. */
  inTurn(work: () => Promise<void>, onError: (error: unknown) => void): Promise<void> {
    this.latestTurn = this.latestTurn.then(() => (this.isOpen ? work() : undefined)).catch(onError);
    return this.latestTurn;
  }

  private beat(): void {
    if (!this.answeredPing) this.socket.terminate();
    if (!this.isOpen) return;
    this.answeredPing = false;
    this.socket.ping();
    // Browsers hide pings from the page, so the client listens for this frame.
    this.send({ type: this.isBehind ? "sync" : "heartbeat" });
  }
}
