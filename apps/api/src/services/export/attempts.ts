import { groupBy } from "@rollaway/progress";
import { sql } from "drizzle-orm";
import { preparedStatement } from "../../db/client";
import { sessions } from "../../db/schema/sessions";
import { type Cell, formatCsvHeader, formatCsvRows } from "../../lib/sheets/csv";
import type { ZipEntry } from "../../lib/zip";
import { visibleSession } from "../access.service";
import { type ExportScope, splitIntoBatches } from "./scope";

const HEADERS = [
  "Day",
  "Athlete",
  "Discipline",
  "Level",
  "Skill",
  "When",
  "Landed",
  "Logged by",
  "Athlete ID",
  "Session ID",
];
const SESSIONS_PER_BATCH = 10;

/** The attempts that one coach logged of one athlete at one skill in a session. */
interface AttemptGroup {
  sessionId: string;
  athleteId: string;
  skillId: string;
  loggedBy: string;
  /** One `When,Landed` line per attempt. */
  outcomes: string;
}

// An academy can have millions of attempts. Grouping them in SQL lets the shared cells be formatted once per group.
const selectAttemptGroups = preparedStatement<{ sessionIds: string[] }, AttemptGroup>(
  "export_attempt_groups",
  (value) => sql`
    select session_id as "sessionId", athlete_id as "athleteId", skill_id as "skillId", logged_by as "loggedBy",
      string_agg(
        to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z,"') || case when landed then 'Yes' else 'No' end,
        chr(10) order by at, arrival
      ) as outcomes
    from attempts where session_id = any(${value("sessionIds")}::uuid[]) and not deleted
    group by 1, 2, 3, 4 order by array_position(${value("sessionIds")}::uuid[], session_id), athlete_id, min(at)`,
);

function formatCells(...cells: Cell[]): string {
  return formatCsvRows([cells]).trimEnd();
}

async function* generateAttemptsCsv(
  scope: ExportScope,
  sessionDays: { id: string; day: string }[],
): AsyncGenerator<string> {
  const { db, skills, getMemberName } = scope;
  const days = new Map(sessionDays.map(({ id, day }) => [id, day]));
  const formatGroup = ({ sessionId, athleteId, skillId, loggedBy, outcomes }: AttemptGroup): string => {
    const { discipline, level, skill } = skills.get(skillId) ?? {};
    const prefix = formatCells(days.get(sessionId), getMemberName(athleteId), discipline, level, skill);
    const suffix = formatCells(getMemberName(loggedBy), athleteId, sessionId);
    const lines = outcomes.split("\n").map((outcome) => `${prefix},${outcome},${suffix}\r\n`);
    return lines.join("");
  };
  yield formatCsvHeader(HEADERS);
  for (const sessionIds of splitIntoBatches([...days.keys()], SESSIONS_PER_BATCH)) {
    const groups = await selectAttemptGroups(db, { sessionIds });
    if (groups.length > 0) yield groups.map(formatGroup).join("");
  }
}

/** Admins only: it isn't filtered by athlete. One file per year keeps the row count within a spreadsheet's limit. */
export async function* exportAttempts(scope: ExportScope): AsyncGenerator<ZipEntry> {
  const sessionDays = await scope.db
    .select({ id: sessions.id, day: sessions.day })
    .from(sessions)
    .where(visibleSession(scope.actor))
    .orderBy(sessions.startsAt);
  for (const [year, sessionsInYear] of groupBy(sessionDays, ({ day }) => day.slice(0, 4)))
    yield { name: `attempts-${year}.csv`, content: generateAttemptsCsv(scope, sessionsInYear) };
}
