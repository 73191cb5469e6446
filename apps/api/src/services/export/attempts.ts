import { sql } from "drizzle-orm";
import { preparedStatement } from "../../db/client";
import { sessions } from "../../db/schema/sessions";
import { groupBy } from "../../lib/maps";
import { type Cell, csvLines } from "../../lib/sheets/csv";
import type { ZipEntry } from "../../lib/zip";
import { visibleSession } from "../access.service";
import { inBatches, type Source } from "./source";
import { headerLine } from "./tables";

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
interface Run {
  sessionId: string;
  athleteId: string;
  skillId: string;
  loggedBy: string;
  /** A line of the When and Landed cells for each. */
  outcomes: string;
}

// There can be millions, so they arrive in runs, and the cells that a run shares are written once.
const selectRuns = preparedStatement<{ sessionIds: string[] }, Run>(
  "export_attempt_runs",
  (value) => sql`
    select session_id as "sessionId", athlete_id as "athleteId", skill_id as "skillId", logged_by as "loggedBy",
      string_agg(
        to_char(at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z,"') || case when landed then 'Yes' else 'No' end,
        chr(10) order by at, arrival
      ) as outcomes
    from attempts where session_id = any(${value("sessionIds")}::uuid[]) and not deleted
    group by 1, 2, 3, 4 order by array_position(${value("sessionIds")}::uuid[], session_id), athlete_id, min(at)`,
);

function joined(...cells: Cell[]): string {
  return csvLines([cells]).slice(0, -2);
}

async function* attemptLines(source: Source, dated: { id: string; day: string }[]): AsyncGenerator<string> {
  const { db, skills, nameOf } = source;
  const days = new Map(dated.map(({ id, day }) => [id, day]));
  const linesOfRun = ({ sessionId, athleteId, skillId, loggedBy, outcomes }: Run): string => {
    const { discipline, level, skill } = skills.get(skillId) ?? {};
    const before = joined(days.get(sessionId), nameOf(athleteId), discipline, level, skill);
    const after = joined(nameOf(loggedBy), athleteId, sessionId);
    return `${before},${outcomes.split("\n").join(`,${after}\r\n${before},`)},${after}\r\n`;
  };
  yield headerLine(HEADERS);
  for (const sessionIds of inBatches([...days.keys()], SESSIONS_PER_BATCH)) {
    const runs = await selectRuns(db, { sessionIds });
    if (runs.length > 0) yield runs.map(linesOfRun).join("");
  }
}

/** For staff only. A file for each year keeps them within what a spreadsheet can open. */
export async function* attemptFiles(source: Source): AsyncGenerator<ZipEntry> {
  const dated = await source.db
    .select({ id: sessions.id, day: sessions.day })
    .from(sessions)
    .where(visibleSession(source.actor))
    .orderBy(sessions.startsAt);
  for (const [year, ofYear] of groupBy(dated, ({ day }) => day.slice(0, 4)))
    yield { name: `attempts-${year}.csv`, content: attemptLines(source, ofYear) };
}
