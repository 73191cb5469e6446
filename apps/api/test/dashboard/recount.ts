// The dashboard worked out the slow way, from raw rows, with none of the product's tallies, days or rules.

const distinct = (rows, field) => [...new Set(rows.map((row) => row[field]))].sort();
const where = (rows, field, value) => rows.filter((row) => row[field] === value);
const counts = (taps) => ({ attempts: taps.length, landings: where(taps, "landed", true).length });

function mondayOf(day) {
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

export function recount(raw, { timezone, term }, { disciplineId, ...range }) {
  const dayOf = new Intl.DateTimeFormat("sv", { timeZone: timezone }).format;
  const during = (at, { from, to } = range) => at !== null && from <= dayOf(at) && dayOf(at) <= to;
  const row = (table, id) => raw[table].find((candidate) => candidate.id === id);
  const levelOf = (skillId) => row("levels", row("skills", skillId)?.level_id);
  const inDiscipline = ({ skill_id }) => !disciplineId || levelOf(skill_id)?.discipline_id === disciplineId;
  const showsDiscipline = (videoId) => where(raw.tags, "video_id", videoId).some(inDiscipline);

  const held = raw.sessions
    .filter((session) => during(session.starts_at))
    .map((session) => ({ ...session, week: mondayOf(dayOf(session.starts_at)) }));
  const taps = held.flatMap(({ id, week, coach_id }) =>
    where(raw.attempts, "session_id", id)
      .filter((tap) => !tap.deleted && inDiscipline(tap))
      .map((tap) => ({ ...tap, week, coach_id, levelId: levelOf(tap.skill_id).id })),
  );
  const sessions = where(held, "state", "completed").filter(
    ({ id }) => !disciplineId || where(taps, "session_id", id).length > 0,
  );
  const clips = where(raw.videos, "status", "ready")
    .filter((video) => during(video.recorded_at) && showsDiscipline(video.id))
    .map((video) => ({ coach_id: video.uploader_id }));
  const sent = raw.feedback.filter((feedback) => during(feedback.sent_at) && showsDiscipline(feedback.video_id));
  const standing = where(raw.state_changes, "to", "mastered").filter(
    (change) =>
      change.source !== "imported" &&
      inDiscipline(change) &&
      where(where(raw.state_changes, "athlete_id", change.athlete_id), "skill_id", change.skill_id).every(
        (other) => other.at <= change.at,
      ),
  );

  return {
    ...counts(taps),
    activeAthletes: distinct(taps, "athlete_id").length,
    sessions: sessions.length,
    mastered: standing.filter((change) => during(change.at)).length,
    masteredThisTerm: standing.filter((change) => during(change.at, term)).length,
    weeks: distinct([...taps, ...sessions], "week").map((week) => ({
      week,
      sessions: where(sessions, "week", week).length,
      ...counts(where(taps, "week", week)),
    })),
    levels: distinct(taps, "levelId").map((levelId) => ({ levelId, ...counts(where(taps, "levelId", levelId)) })),
    coaches: distinct([...taps, ...sessions, ...clips, ...sent], "coach_id").map((coachId) => {
      const own = (rows) => where(rows, "coach_id", coachId).length;
      return { coachId, sessions: own(sessions), attempts: own(taps), clips: own(clips), feedback: own(sent) };
    }),
  };
}
