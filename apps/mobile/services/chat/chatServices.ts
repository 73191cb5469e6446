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
  /** Resolves once authenticated. Rejects with `ApiError` on a refusal, and with `Unreachable` on a network failure. */
  connect(request: ChatRequest): Promise<ChatConnection>;
}

/** Push is unavailable in a browser, and in a build with no push project. */
export type PushPermission = "unavailable" | "undetermined" | "granted" | "denied";

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's permission dialog, or opens the app's system settings once the permission is denied. */
  requestPermission(): Promise<void>;
  getToken(): Promise<string>;
  /** Names the membership on screen. Its message pushes show no alert while the app is in the foreground. */
  setActiveMember(memberId: string | undefined): void;
  /** Calls `listener` once per tapped push, starting with the one that launched the app. Returns an unsubscribe function. */
  watchTaps(listener: (notice: PushedNotice) => void): () => void;
  /** Invalidates the device's token, which stops pushes after a sign-out that never reached the server. */
  unregisterDevice(): Promise<void>;
}

export const NO_PUSH: PushService = {
  getPermission: async () => "unavailable",
  requestPermission: async () => {},
  getToken: () => Promise.reject(new Error("getToken() was called on a device without push support")),
  setActiveMember: () => {},
  watchTaps: () => () => {},
  unregisterDevice: async () => {},
};

export interface AppLifecycle {
  /** Calls `listener` with the current state and on each change. Returns an unsubscribe function. */
  watchBackground(listener: (isBackground: boolean) => void): () => void;
}

/** For platforms that keep running when hidden. */
export const ALWAYS_FOREGROUND: AppLifecycle = { watchBackground: () => () => {} };

export interface ChatServices {
  chat: ChatService;
  push: PushService;
  lifecycle: AppLifecycle;
}
