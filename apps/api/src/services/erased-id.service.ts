import { eq } from "drizzle-orm";
import type { Database } from "../db/client";
import { erasedIds } from "../db/schema/erasures";
import { hashToken } from "../lib/secrets";

export async function markErased(db: Database, id: string): Promise<void> {
  await db
    .insert(erasedIds)
    .values({ hash: hashToken(id) })
    .onConflictDoNothing();
}

export async function wasErased(db: Database, id: string): Promise<boolean> {
  return (await db.$count(erasedIds, eq(erasedIds.hash, hashToken(id)))) > 0;
}
