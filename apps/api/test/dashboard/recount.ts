// A reference implementation of the dashboard over raw rows. It uses no tallies, stored days or product code.

const listDistinct = (rows, field) => [...new Set(rows.map((row) => row[field]))].sort();
const filterRows = (rows, field, value) => rows.filter((row) => row[field] === value);
const countAttempts = (attempts) => ({
  attempts: attempts.length,
  landings: filterRows(attempts, "landed", true).length,
});

function getWeekStart(day) {
  const date = new Date(day);
  while (date.getUTCDay() !== 1) date.setUTCDate(date.getUTCDate() - 1);
  return date.toISOString().slice(0, 10);
}

export async function readRawRows({ context }, academyId) {
  const raw = { tags: (await context.pool.query("select * from video_tags")).rows };
  for (const table of ["attempts", "sessions", "skills", "levels", "state_changes", "videos", "feedback"])
    raw[table] = (await context.pool.query(`select * from ${table} where academy_id = $1`, [academyId])).rows;
  return raw;
}

export function recountDashboard(raw, { timezone, term }, { disciplineId, ...range }) {
  const formatLocalDay = new Intl.DateTimeFormat("sv", { timeZone: timezone }).format;
  const isInRange = (at, { from, to } = range) => at !== null && from <= formatLocalDay(at) && formatLocalDay(at) <= to;
  const findRow = (table, id) => raw[table].find((candidate) => candidate.id === id);
  const findLevel = (skillId) => findRow("levels", findRow("skills", skillId)?.level_id);
  const isInDiscipline = ({ skill_id }) => !disciplineId || findLevel(skill_id)?.discipline_id === disciplineId;
  const isVideoInDiscipline = (videoId) => filterRows(raw.tags, "video_id", videoId).some(isInDiscipline);

  const rangeSessions = raw.sessions
    .filter((session) => isInRange(session.starts_at))
    .map((session) => ({ ...session, week: getWeekStart(formatLocalDay(session.starts_at)) }));
  const attempts = rangeSessions.flatMap(({ id, week, coach_id }) =>
    filterRows(raw.attempts, "session_id", id)
      .filter((attempt) => !attempt.deleted && isInDiscipline(attempt))
      .map((attempt) => ({ ...attempt, week, coach_id, levelId: findLevel(attempt.skill_id).id })),
  );
  const sessions = filterRows(rangeSessions, "state", "completed").filter(
    ({ id }) => !disciplineId || filterRows(attempts, "session_id", id).length > 0,
  );
  const completedDays = filterRows(raw.sessions, "state", "completed").map(({ starts_at }) =>
    formatLocalDay(starts_at),
  );
  const clips = filterRows(raw.videos, "status", "ready")
    .filter((video) => isInRange(video.recorded_at) && isVideoInDiscipline(video.id))
    .map((video) => ({ coach_id: video.uploader_id }));
  const sentFeedback = raw.feedback.filter(
    (feedback) => isInRange(feedback.sent_at) && isVideoInDiscipline(feedback.video_id),
  );
  const currentMasteries = filterRows(raw.state_changes, "to", "mastered").filter(
    (change) =>
      change.source !== "imported" &&
      isInDiscipline(change) &&
      filterRows(filterRows(raw.state_changes, "athlete_id", change.athlete_id), "skill_id", change.skill_id).every(
        (other) => other.at <= change.at,
      ),
  );

  return {
    ...countAttempts(attempts),
    activeAthletes: listDistinct(attempts, "athlete_id").length,
    sessions: sessions.length,
    firstSessionDay: completedDays.toSorted()[0] ?? null,
    mastered: currentMasteries.filter((change) => isInRange(change.at)).length,
    masteredThisTerm: currentMasteries.filter((change) => isInRange(change.at, term)).length,
    weeks: listDistinct([...attempts, ...sessions], "week").map((week) => ({
      week,
      sessions: filterRows(sessions, "week", week).length,
      ...countAttempts(filterRows(attempts, "week", week)),
    })),
    levels: listDistinct(attempts, "levelId").map((levelId) => ({
      levelId,
      ...countAttempts(filterRows(attempts, "levelId", levelId)),
    })),
    coaches: listDistinct([...attempts, ...sessions, ...clips, ...sentFeedback], "coach_id").map((coachId) => {
      const countRows = (rows) => filterRows(rows, "coach_id", coachId).length;
      return {
        coachId,
        sessions: countRows(sessions),
        attempts: countRows(attempts),
        clips: countRows(clips),
        feedback: countRows(sentFeedback),
      };
    }),
  };
}
