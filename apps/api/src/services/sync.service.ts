import { type Changes, type CollectionName, daySchema, type Removal, type SyncPage } from "@rollaway/contracts";
import { dayOf, daysEnding, ROLLING_DAYS } from "@rollaway/progress";
import { millisecondsInDay } from "date-fns/constants";
import { and, eq, gt, isNull, lte, or, type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import { transaction } from "../db/client";
import { tombstones } from "../db/schema/academies";
import type { Actor, Scope } from "../lib/context";
import { decodeCursor, encodeCursor } from "../lib/cursor";
import type { Feed, Feeds } from "../lib/feed";
import { academyFeeds } from "./academy.service";
import { visibleAthlete } from "./access.service";
import { reloadActor } from "./actor.service";
import { attemptFeeds } from "./attempt-store.service";
import { competitionFeeds } from "./competition-read.service";
import { curriculumFeeds } from "./curriculum-read.service";
import { feedbackFeeds } from "./feedback-read.service";
import { masteryFeeds } from "./mastery.service";
import { memberFeeds } from "./member-read.service";
import { messageFeeds } from "./message-read.service";
import { moderationFeeds } from "./moderation-read.service";
import { noticeFeeds } from "./notice.service";
import { sessionFeeds } from "./session-read.service";
import { tallyFeeds } from "./tally.service";
import { videoFeeds } from "./video-read.service";

const collectionFeeds: Feeds<CollectionName> = {
  ...academyFeeds,
  ...memberFeeds,
  ...curriculumFeeds,
  ...sessionFeeds,
  ...attemptFeeds,
  ...tallyFeeds,
  ...masteryFeeds,
  ...competitionFeeds,
  ...videoFeeds,
  ...feedbackFeeds,
  ...messageFeeds,
  ...moderationFeeds,
  ...noticeFeeds,
};

const removalFeed: Feed<Removal> = {
  table: tombstones,
  visible: ({ actor }) =>
    and(
      eq(tombstones.academyId, actor.academyId),
      or(isNull(tombstones.athleteId), visibleAthlete(actor, tombstones.athleteId)),
      or(isNull(tombstones.memberId), eq(tombstones.memberId, actor.id)),
    ),
  // A device that starts from nothing has nothing to remove.
  recent: () => sql`false`,
  load: ({ db }, where) =>
    db
      .select({ collection: tombstones.collection, group: tombstones.group, key: tombstones.key })
      .from(tombstones)
      .where(where),
};

const feeds: Record<CollectionName | "removals", Feed<unknown>> = { ...collectionFeeds, removals: removalFeed };
const FEED_NAMES = Object.keys(feeds) as (keyof typeof feeds)[];

/** A page ends with the write that takes any one collection to this many rows. */
const PAGE_ROWS = 20_000;

/** A device starts over this often, which keeps its cache bounded and lets old tombstones go. */
export const CURSOR_LIFETIME_MS = 30 * millisecondsInDay;

const version = z.int().nonnegative();
const cursorSchema = z.object({
  academyEpoch: z.string(),
  scope: z.string(),
  /** The device has seen every write up to this one. */
  version,
  /** The academy's version when the device started over. Writes up to it are sent from the horizon on only. */
  baseVersion: version,
  horizon: daySchema,
  expiresAt: z.number(),
});
type Cursor = z.infer<typeof cursorSchema>;

function scopeOf(actor: Actor): string {
  return `${actor.id}:${actor.scopeEpoch}`;
}

function holds(cursor: Cursor, { actor, clock }: Scope): boolean {
  return !followsRestore(cursor, actor) && cursor.scope === scopeOf(actor) && cursor.expiresAt > clock().getTime();
}

function followsRestore(cursor: Cursor, actor: Actor): boolean {
  return cursor.academyEpoch !== actor.academyEpoch || cursor.version > actor.academyVersion;
}

function firstCursor({ actor, clock }: Scope): Cursor {
  return {
    academyEpoch: actor.academyEpoch,
    scope: scopeOf(actor),
    version: 0,
    baseVersion: actor.academyVersion,
    horizon: daysEnding(dayOf(clock(), actor.timezone), ROLLING_DAYS).from,
    expiresAt: clock().getTime() + CURSOR_LIFETIME_MS,
  };
}

function unseenRows({ table, visible, recent }: Feed<unknown>, scope: Scope, cursor: Cursor): SQL | undefined {
  const bounded = recent && cursor.version < cursor.baseVersion;
  return and(
    visible(scope),
    gt(table.version, cursor.version),
    bounded ? or(gt(table.version, cursor.baseVersion), recent(cursor.horizon, scope)) : undefined,
  );
}

/** Asks in one query which feeds have anything new, and the last version that fits the page. */
async function surveyFeeds(scope: Scope, cursor: Cursor): Promise<{ names: (keyof typeof feeds)[]; upTo: number }> {
  const surveys = FEED_NAMES.map((name) => {
    const { table } = feeds[name];
    return sql`
      select ${name}::text as name, count(*)::int as rows, max(version)::float8 as last
      from (select ${table.version} from ${table} where ${unseenRows(feeds[name], scope, cursor)} order by 1 limit ${PAGE_ROWS}) as unseen
      having count(*) > 0`;
  });
  const { rows } = await scope.db.execute<{ name: keyof typeof feeds; rows: number; last: number }>(
    sql.join(surveys, sql` union all `),
  );
  const cuts = rows.filter((feed) => feed.rows === PAGE_ROWS).map((feed) => feed.last);
  return { names: rows.map((feed) => feed.name), upTo: Math.min(scope.actor.academyVersion, ...cuts) };
}

function emptyPage({ actor, clock }: Scope, cursor: Cursor): SyncPage {
  return {
    cursor: encodeCursor(cursor),
    more: cursor.version < actor.academyVersion,
    reset: false,
    restored: false,
    horizon: cursor.horizon,
    serverTime: clock().toISOString(),
    removals: [],
    changes: {},
  };
}

async function readPage(scope: Scope, given: Cursor | undefined): Promise<SyncPage> {
  const cursor = given && holds(given, scope) ? given : firstCursor(scope);
  const { names, upTo } = await surveyFeeds(scope, cursor);
  const loaded: Record<string, unknown[]> = {};
  for (const name of names) {
    const feed = feeds[name];
    loaded[name] = await feed.load(scope, and(unseenRows(feed, scope, cursor), lte(feed.table.version, upTo)));
  }
  const { removals = [], ...changes }: Changes & { removals?: Removal[] } = loaded;
  return {
    ...emptyPage(scope, { ...cursor, version: upTo }),
    reset: cursor !== given,
    restored: given !== undefined && followsRestore(given, scope.actor),
    removals,
    changes,
  };
}

export async function pull(scope: Scope, since: string | undefined): Promise<SyncPage> {
  const cursor = since ? decodeCursor(cursorSchema, since) : undefined;
  if (cursor && holds(cursor, scope) && cursor.version === scope.actor.academyVersion) return emptyPage(scope, cursor);
  return transaction(
    scope.pool,
    // The actor is read again, so that their links, the academy's version and the rows all come from one snapshot.
    async (db) => readPage({ ...scope, db, actor: await reloadActor({ ...scope, db }, scope.actor) }, cursor),
    "snapshot",
  );
}
