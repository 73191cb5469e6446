import { eq, inArray } from "drizzle-orm";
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

export async function omitErasedIds(db: Database, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .select()
    .from(erasedIds)
    .where(inArray(erasedIds.hash, ids.map(hashToken)));
  const erasedHashes = new Set(rows.map((row) => row.hash));
  return ids.filter((id) => !erasedHashes.has(hashToken(id)));
}
