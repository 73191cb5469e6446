import type { ClientFrame, PushedNotice, ServerFrame } from "@rollaway/contracts";

export interface ChatConnection {
  send(frame: ClientFrame): void;
  closed: Promise<void>;
}

export interface ChatRequest {
  accessToken: string;
  memberId: string;
  /** Aborting it closes the connection. */
  signal: AbortSignal;
  onFrame(frame: ServerFrame): void;
}

export interface ChatService {
  /** Resolves once signed in. Rejects with `ApiError` when the server said no, and `Unreachable` when it said nothing. */
  connect(request: ChatRequest): Promise<ChatConnection>;
}

/** Push is unavailable in a browser, and in a build with no push project. */
export type PushPermission = "unavailable" | "unasked" | "granted" | "denied";

export interface PushService {
  permission(): Promise<PushPermission>;
  /** Shows the system's question, or once it will no longer be asked, the app's page in the system's settings. */
  ask(): Promise<void>;
  token(): Promise<string>;
  /** Tells of each tapped push once, starting with the one that opened the app. Returns a function that stops it. */
  watchTaps(listener: (notice: PushedNotice) => void): () => void;
  /** Stops pushes at the device, which covers a sign-out that the server never heard of. */
  forget(): Promise<void>;
}

export const NO_PUSH: PushService = {
  permission: async () => "unavailable",
  ask: async () => {},
  token: () => Promise.reject(new Error("This device has no push token")),
  watchTaps: () => () => {},
  forget: async () => {},
};

export interface ChatServices {
  chat: ChatService;
  push: PushService;
}
