import { randomUUID } from "node:crypto";
import { ApiError, type Tokens } from "@rollaway/contracts";
import { addDays } from "date-fns";
import { and, eq, gt, ne, type SQL, sql } from "drizzle-orm";
import { type Database, transaction } from "../db/client";
import { refreshTokens, signIns } from "../db/schema/accounts";
import type { Context } from "../lib/context";
import { hashToken, keyedHash, randomToken } from "../lib/secrets";

/** Carries a sign-in's id to every API instance when it ends. */
export const SIGN_IN_ENDED_CHANNEL = "sign_in_ended";

const IDLE_DAYS = 90;

function idleExpiry({ clock }: Context): string {
  return addDays(clock(), IDLE_DAYS).toISOString();
}

async function issueTokens(
  context: Context,
  signInId: string,
  refreshToken: string,
  generation: number,
): Promise<Tokens> {
  await context.db
    .insert(refreshTokens)
    .values({ hash: hashToken(refreshToken), signInId, generation })
    .onConflictDoNothing();
  return { accessToken: await context.accessTokens.issue(signInId, context.clock()), refreshToken };
}

export async function startSignIn(context: Context, userId: string): Promise<Tokens> {
  const id = randomUUID();
  await context.db.insert(signIns).values({ id, userId, expiresAt: idleExpiry(context) });
  return issueTokens(context, id, randomToken(), 0);
}

async function endSignIns(db: Database, which: SQL | undefined): Promise<void> {
  await db
    .delete(signIns)
    .where(which)
    .returning({ told: sql`pg_notify(${SIGN_IN_ENDED_CHANNEL}, ${signIns.id}::text)` });
}

export function endSignIn(db: Database, signInId: string): Promise<void> {
  return endSignIns(db, eq(signIns.id, signInId));
}

export function endUserSignIns(db: Database, userId: string, exceptSignInId?: string): Promise<void> {
  return endSignIns(db, and(eq(signIns.userId, userId), exceptSignInId ? ne(signIns.id, exceptSignInId) : undefined));
}

export async function refreshSignIn(context: Context, refreshToken: string): Promise<Tokens> {
  const tokens = await transaction(context.pool, async (db) => {
    const [held] = await db
      .select({ signInId: signIns.id, generation: refreshTokens.generation, usedGeneration: signIns.usedGeneration })
      .from(refreshTokens)
      .innerJoin(signIns, eq(signIns.id, refreshTokens.signInId))
      .where(and(eq(refreshTokens.hash, hashToken(refreshToken)), gt(signIns.expiresAt, context.clock().toISOString())))
      .for("update", { of: signIns });
    if (!held) return null;
    // Its successor has been used, so two parties hold this family's tokens.
    if (held.generation < held.usedGeneration) {
      await endSignIn(db, held.signInId);
      return null;
    }
    await db
      .update(signIns)
      .set({ usedGeneration: held.generation, expiresAt: idleExpiry(context) })
      .where(eq(signIns.id, held.signInId));
    // A repeat gets the same successor, so a lost or late reply signs nobody out.
    const successor = keyedHash(context.settings.AUTH_SECRET, "refresh", refreshToken);
    return issueTokens({ ...context, db }, held.signInId, successor, held.generation + 1);
  });
  if (!tokens) throw new ApiError("signed_out");
  return tokens;
}
