import { type Removal, UNGROUPED } from "@rollaway/contracts";
import { eq, sql } from "drizzle-orm";
import { preparedStatement, transaction } from "../db/client";
import { tombstones } from "../db/schema/academies";
import { idempotencyKeys } from "../db/schema/accounts";
import type { AcademyWrite, Context } from "../lib/context";
import { found } from "../lib/found";

/** Carries the academy's id to every API instance when a write commits. */
export const ACADEMY_CHANGED_CHANNEL = "academy_changed";

const bumpVersion = preparedStatement<{ academyId: string }, { version: number; timezone: string }>(
  "bump_version",
  (value) => sql`
    update academies set version = version + 1 where id = ${value("academyId")}
    returning version::float8, timezone, pg_notify(${ACADEMY_CHANGED_CHANNEL}, id::text)`,
);

/** Takes an academy's lock in a transaction that is already open. Its writes then commit in version order. */
export async function lockAcademy<Base extends Context>(base: Base, academyId: string): Promise<Base & AcademyWrite> {
  const { version, timezone } = found(await bumpVersion(base.db, { academyId }), "academy");
  return { ...base, stamp: { academyId, version }, timezone, now: base.clock().toISOString() };
}

/** Every change to an academy goes through here. Other writers wait meanwhile, so do nothing slow in `work`. */
export function writeAcademy<Base extends Context, Result>(
  base: Base,
  academyId: string,
  work: (write: Base & AcademyWrite) => Promise<Result>,
): Promise<Result> {
  return transaction(base.pool, async (db) => work(await lockAcademy({ ...base, db }, academyId)));
}

/** All that a write may leave with its idempotency key: the id of what it made, or nothing. */
// biome-ignore lint/suspicious/noConfusingVoidType: most writes return nothing
export type WriteResult = string | void;

/** Runs `work` unless this key already did. The caller holds a lock that a repeat would also need. */
export async function once<Result extends WriteResult>(
  { db, clock }: Context,
  keyHash: string | undefined,
  work: () => Promise<Result>,
): Promise<{ result: Result; repeated: boolean }> {
  if (!keyHash) return { result: await work(), repeated: false };
  const [earlier] = await db.select().from(idempotencyKeys).where(eq(idempotencyKeys.hash, keyHash));
  if (earlier) return { result: (earlier.resultId ?? undefined) as Result, repeated: true };
  const result = await work();
  await db
    .insert(idempotencyKeys)
    .values({ hash: keyHash, resultId: result || null, createdAt: clock().toISOString() });
  return { result, repeated: false };
}

type Deletion = Omit<Removal, "group"> & { group?: string; athleteId?: string; memberId?: string };

/** Tells devices that rows are gone. */
export async function recordDeletions({ db, stamp, now }: AcademyWrite, deletions: Deletion[]): Promise<void> {
  if (deletions.length === 0) return;
  await db.insert(tombstones).values(deletions.map((row) => ({ group: UNGROUPED, ...row, ...stamp, createdAt: now })));
}
