import { ApiError } from "@rollaway/contracts";
import { isDatabaseAway } from "../db/errors";
import { hasCode } from "./error-codes";

/** For an adapter to throw when its service is down, rather than unwilling to take this one thing. */
export class Outage extends Error {}

const DISK_FULL_CODES = ["ENOSPC", "EDQUOT"];

/** The fault isn't the request's or the job's own, so the same work will succeed later. */
export function isOutage(error: unknown): boolean {
  if (error instanceof ApiError) return error.code === "unavailable";
  if (error instanceof Outage || isDatabaseAway(error)) return true;
  return hasCode(error, ...DISK_FULL_CODES);
}
