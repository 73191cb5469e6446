import type { Session } from "@rollaway/contracts";
import { MASTERY_LABELS } from "@rollaway/progress";
import { desc, eq } from "drizzle-orm";
import { tallies } from "../../db/schema/attempts";
import { stateChanges } from "../../db/schema/mastery";
import { sessions } from "../../db/schema/sessions";
import type { ZipEntry } from "../../lib/zip";
import { listStateChanges } from "../mastery.service";
import { sessionFeeds } from "../session-read.service";
import { listTallies } from "../tally.service";
import { type ExportScope, readFeed, readPerAthlete } from "./scope";
import { buildCsvFile, buildSkillColumns, flatMapBatches, formatFlag } from "./tables";

function readSessions(scope: ExportScope): AsyncGenerator<Session[]> {
  return readFeed(scope, sessionFeeds.sessions, sessions.id, desc(sessions.startsAt), desc(sessions.id));
}

function buildSessionsFile(scope: ExportScope): ZipEntry {
  return buildCsvFile("sessions", readSessions(scope), {
    Day: (row) => row.day,
    Session: (row) => row.title,
    Starts: (row) => row.startsAt,
    Minutes: (row) => row.durationMin,
    Location: (row) => row.location,
    Coach: (row) => scope.getMemberName(row.coachId),
    State: (row) => row.state,
    Note: (row) => row.note,
    "Session ID": (row) => row.id,
  });
}

function buildPlansFile(scope: ExportScope): ZipEntry {
  const batches = flatMapBatches(readSessions(scope), (session) =>
    session.blocks.flatMap((block, index) => block.skillIds.map((skillId) => ({ session, block, index, skillId }))),
  );
  return buildCsvFile("session-plans", batches, {
    Day: (row) => row.session.day,
    Session: (row) => row.session.title,
    Block: (row) => row.index + 1,
    ...buildSkillColumns(scope),
    "Target attempts": (row) => row.block.targetAttempts,
    Notes: (row) => row.block.notes,
    "Session ID": (row) => row.session.id,
  });
}

function buildAttendanceFile(scope: ExportScope): ZipEntry {
  const batches = flatMapBatches(readSessions(scope), (session) => session.roster.map((entry) => ({ session, entry })));
  return buildCsvFile("session-athletes", batches, {
    Day: (row) => row.session.day,
    Session: (row) => row.session.title,
    Athlete: (row) => scope.getMemberName(row.entry.athleteId),
    Absent: (row) => formatFlag(row.entry.absent),
    "Coach's note": (row) => row.entry.coachNote,
    "Athlete ID": (row) => row.entry.athleteId,
    "Session ID": (row) => row.session.id,
  });
}

function buildTalliesFile(scope: ExportScope): ZipEntry {
  const batches = readPerAthlete(scope, async ({ id }) =>
    (await listTallies(scope, eq(tallies.athleteId, id))).filter(({ attempts }) => attempts > 0),
  );
  return buildCsvFile("session-results", batches, {
    Athlete: (row) => scope.getMemberName(row.athleteId),
    Day: (row) => row.day,
    ...buildSkillColumns(scope),
    Attempts: (row) => row.attempts,
    Landings: (row) => row.landings,
    "Athlete ID": (row) => row.athleteId,
    "Session ID": (row) => row.sessionId,
  });
}

function buildStateChangesFile(scope: ExportScope): ZipEntry {
  const batches = readPerAthlete(scope, ({ id }) => listStateChanges(scope, eq(stateChanges.athleteId, id)));
  return buildCsvFile("state-changes", batches, {
    Athlete: (row) => scope.getMemberName(row.athleteId),
    When: (row) => row.at,
    ...buildSkillColumns(scope),
    From: (row) => MASTERY_LABELS[row.from],
    To: (row) => MASTERY_LABELS[row.to],
    By: (row) => scope.getMemberName(row.changedBy),
    How: (row) => row.source,
    "Athlete ID": (row) => row.athleteId,
    "Session ID": (row) => row.sessionId,
  });
}

export function exportTraining(scope: ExportScope): ZipEntry[] {
  return [buildSessionsFile, buildPlansFile, buildAttendanceFile, buildTalliesFile, buildStateChangesFile].map(
    (buildFile) => buildFile(scope),
  );
}
