import { ApiError } from "@rollaway/contracts";
import type { ErrorHandler } from "hono";
import { isDatabaseAway, isUniqueViolation } from "../db/errors";

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isUniqueViolation(error)) return new ApiError("conflict");
  return new ApiError(isDatabaseAway(error) ? "unavailable" : "server_fault");
}

export const replyWithError: ErrorHandler = (error, c) => {
  const known = toApiError(error);
  return c.json(known.toReply(), known.status);
};
