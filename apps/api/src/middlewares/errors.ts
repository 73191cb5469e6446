import { ApiError } from "@rollaway/contracts";
import type { ErrorHandler } from "hono";
import { isUniqueViolation } from "../db/errors";
import { isOutage } from "../lib/outage";

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isUniqueViolation(error)) return new ApiError("conflict");
  return new ApiError(isOutage(error) ? "unavailable" : "server_fault");
}

export const replyWithError: ErrorHandler = (error, c) => {
  const known = toApiError(error);
  return c.json(known.toReply(), known.status);
};
