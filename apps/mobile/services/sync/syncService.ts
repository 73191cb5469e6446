import type { CallInput, CallName, CallReply } from "@rollaway/contracts";

export interface SendOptions {
  accessToken?: string;
  memberId?: string;
  idempotencyKey?: string;
  /** The request body, for calls that take a file's bytes. */
  bytes?: Uint8Array<ArrayBuffer> | Blob;
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Carries calls to the server. Rejects with `ApiError` when the API said no, and `Unreachable` when it said nothing. */
export interface SyncService {
  send<Name extends CallName>(name: Name, input: CallInput<Name>, options?: SendOptions): Promise<CallReply<Name>>;
}

/** No answer came from the API, so the call may or may not have taken effect. */
export class Unreachable extends Error {
  constructor() {
    super("Can't connect");
  }
}
