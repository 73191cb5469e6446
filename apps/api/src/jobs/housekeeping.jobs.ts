import { subDays, subMilliseconds } from "date-fns";
import { and, eq, exists, lt, sql } from "drizzle-orm";
import { tombstones } from "../db/schema/academies";
import { idempotencyKeys, passwordResets, rateLimits, refreshTokens, signIns } from "../db/schema/accounts";
import type { Job } from "../lib/job-queue";
import { CURSOR_LIFETIME_MS } from "../services/sync.service";

const IDEMPOTENCY_DAYS = 365;
const KEPT_REFRESH_GENERATIONS = 1000;

const sweepExpiredJob: Job = {
  name: "sweep_expired",
  schedule: "17 3 * * *",
  async run({ db, clock }) {
    const now = clock();
    await db.delete(signIns).where(lt(signIns.expiresAt, now.toISOString()));
    await db.delete(passwordResets).where(lt(passwordResets.expiresAt, now.toISOString()));
    await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
    await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, subDays(now, IDEMPOTENCY_DAYS).toISOString()));
    await db
      .delete(tombstones)
      .where(lt(tombstones.createdAt, subMilliseconds(now, 2 * CURSOR_LIFETIME_MS).toISOString()));
    const longReplaced = and(
      eq(signIns.id, refreshTokens.signInId),
      lt(refreshTokens.generation, sql`${signIns.usedGeneration} - ${KEPT_REFRESH_GENERATIONS}`),
    );
    await db.delete(refreshTokens).where(exists(db.select().from(signIns).where(longReplaced)));
  },
};

export const housekeepingJobs: Job[] = [sweepExpiredJob];
