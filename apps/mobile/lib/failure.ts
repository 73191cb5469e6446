import { ApiError } from "@rollaway/contracts";
import { Unreachable } from "../services/sync/syncService";

export interface Failure {
  title: string;
  detail?: string;
  /** Whether the same request might work next time. */
  retryable: boolean;
}

/** Any error, in words for the person who met it. */
export function describeFailure(error: unknown): Failure {
  if (error instanceof Unreachable)
    return { title: error.message, detail: "Check your connection, then try again.", retryable: true };
  if (error instanceof ApiError) return { title: error.message, retryable: error.status >= 429 };
  return { title: "That didn't work", detail: "Nothing was lost. Try again.", retryable: true };
}
