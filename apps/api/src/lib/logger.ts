import { Logger as JobLogger } from "graphile-worker";
import { type DestinationStream, type Logger, pino } from "pino";
import { driverError } from "../db/errors";

// A driver's other fields, and Drizzle's wrapper, quote the values that were sent.
function describeError(error: unknown): object {
  const cause = driverError(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  return { type: cause.name, code: "code" in cause ? cause.code : undefined, stack: cause.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}

export function jobLogger(log: Logger): JobLogger {
  return new JobLogger(() => (level, message) => {
    log[level === "error" || level === "warning" ? "warn" : "debug"](message);
  });
}
