import { sql } from "drizzle-orm";
import { transaction } from "../db/client";
import { academies } from "../db/schema/academies";
import { passwordResets, signIns } from "../db/schema/accounts";
import type { Context } from "../lib/context";

/** Readies a database that was just restored from a backup. Returns how many academies it holds. */
export function markRestored({ pool }: Context): Promise<number> {
  return transaction(pool, async (db) => {
    // The backup brought back sign-ins and codes that have since been ended or used.
    await db.delete(signIns);
    await db.delete(passwordResets);
    const { rowCount } = await db.update(academies).set({ epoch: sql`gen_random_uuid()` });
    return rowCount ?? 0;
  });
}
