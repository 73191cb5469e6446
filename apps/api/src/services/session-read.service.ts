import { ApiError, daySchema, idSchema, instantSchema, isStaff, type Page, type Session } from "@rollaway/contracts";
import { type Day, EDIT_WINDOW_MS } from "@rollaway/progress";
import { and, desc, eq, gt, gte, isNull, lt, or, type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import { sessions } from "../db/schema/sessions";
import type { Scope } from "../lib/context";
import { decodeCursor, toPage } from "../lib/cursor";
import type { Feeds } from "../lib/feed";
import { found } from "../lib/found";
import { requireAthlete, sessionIncludes, visibleAthlete, visibleSession } from "./access.service";

const PAGE_SIZE = 50;
const positionSchema = z.tuple([daySchema, instantSchema, idSchema]);

function loadSessions({ db, actor }: Scope, where: SQL | undefined, limit?: number): Promise<Session[]> {
  const forStaff = (note: SQL): SQL<string> => (isStaff(actor.role) ? sql`${note}` : sql`''::text`);
  const { id, coachId, title, startsAt, day, durationMin, location, state, finishedAt } = sessions;
  const query = db
    .select({
      ...{ id, coachId, title, startsAt, day, durationMin, location, state, finishedAt },
      note: forStaff(sql`sessions.note`),
      blocks: sql<Session["blocks"]>`array_to_json(array(
        select json_build_object('skillIds', skill_ids, 'targetAttempts', target_attempts, 'notes', ${forStaff(sql`notes`)})
        from session_blocks where session_id = sessions.id order by "order"))`,
      roster: sql<Session["roster"]>`array_to_json(array(
        select json_build_object('athleteId', athlete_id, 'coachNote', coach_note, 'absent', absent)
        from session_athletes where session_id = sessions.id and ${visibleAthlete(actor, sql`athlete_id`)} order by "order"))`,
    })
    .from(sessions)
    .where(where)
    .orderBy(desc(day), desc(startsAt), desc(id));
  return limit ? query.limit(limit) : query;
}

export async function getSession(scope: Scope, id: string): Promise<Session> {
  const { actor } = scope;
  const session = found(
    await loadSessions(scope, and(eq(sessions.academyId, actor.academyId), eq(sessions.id, id))),
    "session",
  );
  if (!isStaff(actor.role) && session.roster.length === 0) throw new ApiError("refused");
  return session;
}

function olderThan(cursor: string): SQL {
  const [day, startsAt, id] = decodeCursor(positionSchema, cursor);
  return sql`(${sessions.day}, ${sessions.startsAt}, ${sessions.id}) < (${day}, ${new Date(startsAt)}, ${id})`;
}

export async function listSessions(
  scope: Scope,
  { athleteId, before, cursor }: { athleteId?: string; before?: Day; cursor?: string },
): Promise<Page<Session>> {
  if (athleteId) await requireAthlete(scope, athleteId);
  const where = and(
    visibleSession(scope.actor),
    athleteId ? sessionIncludes([athleteId]) : undefined,
    before ? lt(sessions.day, before) : undefined,
    cursor ? olderThan(cursor) : undefined,
  );
  return toPage(await loadSessions(scope, where, PAGE_SIZE + 1), PAGE_SIZE, (session) => [
    session.day,
    session.startsAt,
    session.id,
  ]);
}

/** Sessions that have attempts and still take changes. */
function isOpenForEdits({ clock }: Scope): SQL | undefined {
  const lockedBefore = new Date(clock().getTime() - EDIT_WINDOW_MS).toISOString();
  return or(and(isNull(sessions.finishedAt), eq(sessions.state, "in_progress")), gt(sessions.finishedAt, lockedBefore));
}

/** The ids of those sessions, as an SQL array. */
export function openSessionIds(scope: Scope): SQL {
  return sql`array(select ${sessions.id} from ${sessions} where ${and(eq(sessions.academyId, scope.actor.academyId), isOpenForEdits(scope))})`;
}

export const sessionFeeds: Feeds<"sessions"> = {
  sessions: {
    table: sessions,
    visible: ({ actor }) => visibleSession(actor),
    recent: (horizon, scope) => or(gte(sessions.day, horizon), isOpenForEdits(scope)),
    // A weekly session's roster repeats, and compresses away when the repeats stand together.
    load: async (scope, where) => (await loadSessions(scope, where)).sort((a, b) => a.title.localeCompare(b.title)),
  },
};
