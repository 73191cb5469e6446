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
import { byAthlete, readFeed, type Source } from "./source";
import { expand, skillColumns, table, yes } from "./tables";

function readSessions(source: Source): AsyncGenerator<Session[]> {
  return readFeed(source, sessionFeeds.sessions, sessions.id, desc(sessions.startsAt), desc(sessions.id));
}

function sessionTable(source: Source): ZipEntry {
  return table("sessions", readSessions(source), {
    Day: (row) => row.day,
    Session: (row) => row.title,
    Starts: (row) => row.startsAt,
    Minutes: (row) => row.durationMin,
    Location: (row) => row.location,
    Coach: (row) => source.nameOf(row.coachId),
    State: (row) => row.state,
    Note: (row) => row.note,
    "Session ID": (row) => row.id,
  });
}

function planTable(source: Source): ZipEntry {
  const batches = expand(readSessions(source), (session) =>
    session.blocks.flatMap((block, index) => block.skillIds.map((skillId) => ({ session, block, index, skillId }))),
  );
  return table("session-plans", batches, {
    Day: (row) => row.session.day,
    Session: (row) => row.session.title,
    Block: (row) => row.index + 1,
    ...skillColumns(source),
    "Target attempts": (row) => row.block.targetAttempts,
    Notes: (row) => row.block.notes,
    "Session ID": (row) => row.session.id,
  });
}

function attendanceTable(source: Source): ZipEntry {
  const batches = expand(readSessions(source), (session) => session.roster.map((entry) => ({ session, entry })));
  return table("session-athletes", batches, {
    Day: (row) => row.session.day,
    Session: (row) => row.session.title,
    Athlete: (row) => source.nameOf(row.entry.athleteId),
    Absent: (row) => yes(row.entry.absent),
    "Coach's note": (row) => row.entry.coachNote,
    "Athlete ID": (row) => row.entry.athleteId,
    "Session ID": (row) => row.session.id,
  });
}

function tallyTable(source: Source): ZipEntry {
  const batches = byAthlete(source, async ({ id }) =>
    (await listTallies(source, eq(tallies.athleteId, id))).filter(({ attempts }) => attempts > 0),
  );
  return table("session-results", batches, {
    Athlete: (row) => source.nameOf(row.athleteId),
    Day: (row) => row.day,
    ...skillColumns(source),
    Attempts: (row) => row.attempts,
    Landings: (row) => row.landings,
    "Athlete ID": (row) => row.athleteId,
    "Session ID": (row) => row.sessionId,
  });
}

function changeTable(source: Source): ZipEntry {
  const batches = byAthlete(source, ({ id }) => listStateChanges(source, eq(stateChanges.athleteId, id)));
  return table("state-changes", batches, {
    Athlete: (row) => source.nameOf(row.athleteId),
    When: (row) => row.at,
    ...skillColumns(source),
    From: (row) => MASTERY_LABELS[row.from],
    To: (row) => MASTERY_LABELS[row.to],
    By: (row) => source.nameOf(row.changedBy),
    How: (row) => row.source,
    "Athlete ID": (row) => row.athleteId,
    "Session ID": (row) => row.sessionId,
  });
}

export function trainingTables(source: Source): ZipEntry[] {
  return [sessionTable, planTable, attendanceTable, tallyTable, changeTable].map((tableOf) => tableOf(source));
}
