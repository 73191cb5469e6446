import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** Drizzle wraps the driver's error in one whose text holds the query's parameters. */
export function driverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(error: unknown): boolean {
  const cause = driverError(error);
  return cause instanceof pg.DatabaseError && cause.code === "23505";
}

export function isDatabaseAway(error: unknown): boolean {
  const cause = driverError(error);
  // Connection faults, exhausted resources, shutdowns, and a database that is missing or closed.
  if (cause instanceof pg.DatabaseError) return /^(08|53|57P|3D000|55000)/.test(cause.code ?? "");
  if (!(cause instanceof Error)) return false;
  const code = "code" in cause ? String(cause.code) : "";
  return (
    /^E(CONNREFUSED|CONNRESET|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|PIPE|AI_AGAIN)$/.test(code) ||
    /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/.test(cause.message)
  );
}
