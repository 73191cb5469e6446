import { ApiError } from "@rollaway/contracts";
import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { rateLimits } from "../db/schema/accounts";
import type { Context } from "../lib/context";
import { keyedHash } from "../lib/secrets";

const WINDOW_SECONDS = 15 * 60;

/** How often something may happen to one subject in 15 minutes, counted across all instances. */
export interface Limit {
  name: string;
  times: number;
}

const ACCOUNT_GUESSES: Limit = { name: "guess-account", times: 10 };
// A whole club may share one Wi-Fi, so an address gets far more room than an account.
const ADDRESS_GUESSES: Limit = { name: "guess-address", times: 300 };

function counter({ pool, settings }: Context, limit: Limit, subject: string): [RateLimiterPostgres, string] {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.times,
    duration: WINDOW_SECONDS,
  });
  return [limiter, keyedHash(settings.AUTH_SECRET, "throttle", subject)];
}

/** Counts one use, or refuses with 429. It takes a connection of its own, so call it outside a transaction. */
export async function spend(context: Context, limit: Limit, subject: string): Promise<void> {
  const [limiter, key] = counter(context, limit, subject);
  await limiter.consume(key).catch((error: unknown) => {
    throw error instanceof RateLimiterRes ? new ApiError("too_fast") : error;
  });
}

export async function forgetGuesses(context: Context, target: string): Promise<void> {
  const [limiter, key] = counter(context, ACCOUNT_GUESSES, target);
  await limiter.delete(key);
}

/** Guards the check of a secret. A guess is counted before it is checked, so parallel ones can't slip past. */
export async function guess<Result>(
  context: Context,
  { address, target }: { address: string; target: string },
  check: () => Promise<Result>,
): Promise<Result> {
  await spend(context, ADDRESS_GUESSES, address);
  await spend(context, ACCOUNT_GUESSES, target);
  const result = await check();
  const [limiter, key] = counter(context, ADDRESS_GUESSES, address);
  await Promise.all([limiter.reward(key), forgetGuesses(context, target)]);
  return result;
}
