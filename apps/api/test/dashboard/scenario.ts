import { randomUUID } from "node:crypto";
import { MASTERY_STATES } from "@rollaway/progress";
import fc from "fast-check";
import { foundAcademy, join } from "../../../../dev/harness/person";
import { feedback } from "../../src/db/schema/feedback";
import { videos, videoTags } from "../../src/db/schema/videos";

// Spans the daylight-saving transitions of 31 March 2024 (London, and Beirut at midnight) and 7 April (Auckland).
const START_MS = Date.parse("2024-03-24");
const DAY_COUNT = 18;
const HALF_HOUR_MS = 1_800_000;
const TIMEZONES = ["Europe/London", "Asia/Beirut", "Pacific/Auckland", "America/Los_Angeles", "Asia/Kolkata"];
const ATHLETE_COUNT = 4;
const SKILL_COUNT = 6;

const timestamp = fc.nat(DAY_COUNT * 48).map((step) => new Date(START_MS + step * HALF_HOUR_MS).toISOString());
const athleteIndex = fc.nat(ATHLETE_COUNT - 1);
const skillIndex = fc.nat(SKILL_COUNT - 1);
const staffIndex = fc.nat(1);
const oneInFive = fc.nat(4).map((value) => value === 0);

const attemptArbitrary = fc.record({
  athleteIndex,
  skillIndex,
  landed: fc.boolean(),
  isUndone: oneInFive,
  syncsAfterFinish: oneInFive,
});
const sessionArbitrary = fc.record({
  staffIndex,
  startsAt: timestamp,
  rescheduledTo: fc.option(timestamp, { freq: 2 }),
  staysOpen: oneInFive,
  attempts: fc.array(attemptArbitrary, { maxLength: 9 }),
});
const stateChangeArbitrary = fc.record({
  // Only two athletes, so that athlete-skill pairs change more than once.
  athleteIndex: fc.nat(1),
  skillIndex,
  at: timestamp,
  to: fc.constantFrom(...MASTERY_STATES, "mastered", "mastered"),
  isImported: oneInFive,
});
const videoArbitrary = fc.record({
  staffIndex,
  skillIndexes: fc.array(skillIndex, { maxLength: 2 }),
  at: timestamp,
  hasFailed: oneInFive,
  feedbackSentAt: fc.option(timestamp),
});

export const dayArbitrary = timestamp.map((at) => at.slice(0, 10));

export const scenarioArbitrary = fc.record({
  initialTimezone: fc.constantFrom(...TIMEZONES),
  finalTimezone: fc.constantFrom(...TIMEZONES),
  termStart: dayArbitrary,
  sessions: fc.array(sessionArbitrary, { minLength: 6, maxLength: 10 }),
  stateChanges: fc.array(stateChangeArbitrary, { minLength: 12, maxLength: 18 }),
  videos: fc.array(videoArbitrary, { minLength: 2, maxLength: 4 }),
  deletedSkillIndex: skillIndex,
  movedSkillIndex: skillIndex,
  removedAthleteIndex: athleteIndex,
  removesCoach: fc.boolean(),
});

async function createRows(admin, callName, rowCount, buildBody) {
  const rows = [];
  for (let index = 0; index < rowCount; index++) {
    const { item } = await admin.call(callName, { body: buildBody(index) });
    rows.push(item);
  }
  return rows;
}

async function createAcademy(server, timezone) {
  const admin = await foundAcademy(server.url, { timezone });
  const coach = await join(server, admin, { role: "coach", displayName: "Cal Coach" });
  const disciplines = await createRows(admin, "createDiscipline", 2, (index) => ({ name: `Discipline ${index}` }));
  const levels = await createRows(admin, "createLevel", 3, (index) => ({
    name: `Level ${index}`,
    disciplineId: disciplines[index % disciplines.length].id,
  }));
  const skills = await createRows(admin, "createSkill", SKILL_COUNT, (index) => ({
    name: `Skill ${index}`,
    levelId: levels[index % levels.length].id,
  }));
  const athletes = await createRows(admin, "createMember", ATHLETE_COUNT, (index) => ({
    role: "athlete",
    displayName: `Athlete ${index}`,
  }));
  const { item } = await admin.call("getAcademy", {});
  return { academyId: item.id, admin, coach, staff: [admin, coach], disciplines, levels, skills, athletes };
}

async function runSession({ admin, staff, athletes, skills }, session) {
  const { startsAt, rescheduledTo } = session;
  const { item: params } = await staff[session.staffIndex].call("createSession", {
    body: { title: "Session", startsAt, durationMin: 240, athleteIds: [], blocks: [] },
  });
  const rows = session.attempts.map((attempt, index) => ({
    ...attempt,
    id: randomUUID(),
    sessionId: params.id,
    athleteId: athletes[attempt.athleteIndex].id,
    skillId: skills[attempt.skillIndex].id,
    at: new Date(Date.parse(startsAt) + index * HALF_HOUR_MS).toISOString(),
  }));
  async function sendAttempts(attempts) {
    if (attempts.length > 0) await admin.call("logAttempts", { body: { attempts } });
  }

  const earlyRows = rows.filter((row) => !row.syncsAfterFinish);
  await sendAttempts(earlyRows);
  if (rescheduledTo) await admin.call("updateSession", { params, body: { startsAt: rescheduledTo } });
  if (!session.staysOpen) await admin.call(earlyRows.length > 0 ? "finishSession" : "cancelSession", { params });
  await sendAttempts(rows);
  await sendAttempts(rows.filter((row) => row.isUndone).map((row) => ({ ...row, deleted: true })));
}

async function applyStateChanges({ context }, { admin, athletes, skills }, stateChanges) {
  const states = new Map();
  for (const { athleteIndex, skillIndex, at, to, isImported } of stateChanges) {
    const pairKey = `${athleteIndex}:${skillIndex}`;
    const params = { id: athletes[athleteIndex].id, skillId: skills[skillIndex].id };
    const body = { id: randomUUID(), from: states.get(pairKey) ?? "not_started", to, at };
    await admin.call("setSkillState", { params, body });
    // The import route cannot backdate a change.
    if (isImported) await context.pool.query("update state_changes set source = 'imported' where id = $1", [body.id]);
    states.set(pairKey, to);
  }
}

async function insertVideo({ context: { db } }, { academyId, staff, athletes, skills }, video) {
  const { at, feedbackSentAt: sentAt } = video;
  const videoId = randomUUID();
  const coachId = staff[video.staffIndex].id;
  const stamp = { academyId, version: 1 };
  const file = { storageKey: `${videoId}/`, sizeBytes: 1, partSize: 1, status: video.hasFailed ? "failed" : "ready" };
  await db
    .insert(videos)
    .values({ ...stamp, ...file, id: videoId, uploaderId: coachId, recordedAt: at, createdAt: at, statusAt: at });
  const skillIds = [null, ...video.skillIndexes.map((index) => skills[index].id)];
  await db
    .insert(videoTags)
    .values(skillIds.map((skillId, order) => ({ videoId, order, athleteId: athletes[order].id, skillId })));
  await db.insert(feedback).values({ ...stamp, videoId, coachId, sentAt, state: sentAt ? "sent" : "draft" });
}

/** Applies `scenario` to a new academy, and returns that academy. */
export async function runScenario(server, scenario) {
  const academy = await createAcademy(server, scenario.initialTimezone);
  const { admin, coach, athletes, levels, skills } = academy;
  for (const session of scenario.sessions) await runSession(academy, session);
  await applyStateChanges(server, academy, scenario.stateChanges);
  for (const video of scenario.videos) await insertVideo(server, academy, video);
  await admin.call("updateSkill", { params: skills[scenario.movedSkillIndex], body: { levelId: levels[1].id } });
  await admin.call("deleteSkill", { params: skills[scenario.deletedSkillIndex] });
  await admin.call("removeMember", { params: athletes[scenario.removedAthleteIndex] });
  if (scenario.removesCoach) await admin.call("removeMember", { params: coach });
  const term = { name: "Current term", from: scenario.termStart, to: "2199-12-31" };
  await admin.call("updateAcademy", { body: { timezone: scenario.finalTimezone, terms: [term] } });
  return { ...academy, term, timezone: scenario.finalTimezone };
}
