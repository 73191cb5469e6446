import { randomUUID } from "node:crypto";
import { MASTERY_STATES } from "@rollaway/progress";
import fc from "fast-check";
import { foundAcademy, join } from "../../../../dev/harness/person";
import { feedback } from "../../src/db/schema/feedback";
import { videos, videoTags } from "../../src/db/schema/videos";

// Clocks changed on 31 March 2024 in London and Beirut, the latter at midnight, and on 7 April in Auckland.
const FIRST_DAY = Date.parse("2024-03-24");
const DAYS = 18;
const HALF_HOUR = 1_800_000;
const ATHLETES = 4;
const SKILLS = 6;

const zone = fc.constantFrom("Europe/London", "Asia/Beirut", "Pacific/Auckland", "America/Los_Angeles", "Asia/Kolkata");
const instant = fc.nat(DAYS * 48).map((halves) => new Date(FIRST_DAY + halves * HALF_HOUR).toISOString());
export const day = instant.map((at) => at.slice(0, 10));
const [athlete, skill, coach] = [ATHLETES, SKILLS, 2].map((count) => fc.nat(count - 1));
const rarely = fc.nat(4).map((roll) => roll === 0);
const some = (item, minLength, maxLength) => fc.array(fc.record(item), { minLength, maxLength, size: "max" });

export const season = fc.record({
  zone,
  laterZone: zone,
  termStart: day,
  sessions: some(
    {
      coach,
      startsAt: instant,
      movedTo: fc.option(instant, { freq: 2 }),
      leftOpen: rarely,
      taps: some({ athlete, skill, landed: fc.boolean(), undone: rarely, late: rarely }, 0, 9),
    },
    6,
    10,
  ),
  changes: some(
    {
      athlete: fc.nat(1),
      skill,
      at: instant,
      to: fc.constantFrom(...MASTERY_STATES, "mastered", "mastered"),
      imported: rarely,
    },
    12,
    18,
  ),
  clips: some(
    { coach, skills: fc.array(skill, { maxLength: 2 }), at: instant, failed: rarely, sentAt: fc.option(instant) },
    2,
    4,
  ),
  deletedSkill: skill,
  movedSkill: skill,
  removedAthlete: athlete,
  coachLeaves: fc.boolean(),
});

async function inTurn(count, make) {
  const made = [];
  for (let index = 0; index < count; index++) made.push((await make(index)).item);
  return made;
}

async function runSession({ staff, athletes, skills }, { coach, startsAt, movedTo, leftOpen, taps }) {
  const body = { title: "Session", startsAt, durationMin: 240, athleteIds: [], blocks: [] };
  const { item: params } = await staff[coach].call("createSession", { body });
  const [admin] = staff;
  const rows = taps.map((tap, index) => ({
    ...tap,
    id: randomUUID(),
    sessionId: params.id,
    athleteId: athletes[tap.athlete].id,
    skillId: skills[tap.skill].id,
    at: new Date(Date.parse(startsAt) + index * HALF_HOUR).toISOString(),
  }));
  const send = (attempts) => attempts.length > 0 && admin.call("logAttempts", { body: { attempts } });
  const hasStarted = await send(rows.filter((row) => !row.late));
  if (movedTo) await admin.call("updateSession", { params, body: { startsAt: movedTo } });
  if (!leftOpen) await admin.call(hasStarted ? "finishSession" : "cancelSession", { params });
  await send(rows);
  await send(rows.filter((row) => row.undone).map((row) => ({ ...row, deleted: true })));
}

async function changeStates({ context }, { staff: [admin], athletes, skills }, changes) {
  const states = {};
  for (const { athlete, skill, at, to, imported } of changes) {
    const body = { id: randomUUID(), from: states[[athlete, skill]] ?? "not_started", to, at };
    await admin.call("setSkillState", { params: { id: athletes[athlete].id, skillId: skills[skill].id }, body });
    if (imported) await context.pool.query("update state_changes set source = 'imported' where id = $1", [body.id]);
    states[[athlete, skill]] = to;
  }
}

async function addClip({ context: { db } }, { academyId, staff, athletes, skills }, clip) {
  const { at, sentAt } = clip;
  const [videoId, coachId, stamp] = [randomUUID(), staff[clip.coach].id, { academyId, version: 1 }];
  const file = { storageKey: `${videoId}/`, sizeBytes: 1, partSize: 1, status: clip.failed ? "failed" : "ready" };
  await db
    .insert(videos)
    .values({ ...stamp, ...file, id: videoId, uploaderId: coachId, recordedAt: at, createdAt: at, statusAt: at });
  const tags = [null, ...clip.skills].map((skill, order) => ({
    videoId,
    order,
    athleteId: athletes[order].id,
    skillId: skills[skill]?.id,
  }));
  await db.insert(videoTags).values(tags);
  await db.insert(feedback).values({ ...stamp, videoId, coachId, sentAt, state: sentAt ? "sent" : "draft" });
}

/** Plays a season in an academy of its own. */
export async function play(server, plan) {
  const admin = await foundAcademy(server.url, { timezone: plan.zone });
  const add = (name, body) => admin.call(name, { body: { name: randomUUID(), ...body } });
  const disciplines = await inTurn(2, () => add("createDiscipline", {}));
  const levels = await inTurn(3, (index) => add("createLevel", { disciplineId: disciplines[index % 2].id }));
  const academy = {
    academyId: (await admin.call("getAcademy", {})).item.id,
    staff: [admin, await join(server, admin, { role: "coach", displayName: "Cal Coach" })],
    athletes: await inTurn(ATHLETES, () => add("createMember", { role: "athlete", displayName: "Athlete" })),
    skills: await inTurn(SKILLS, (index) => add("createSkill", { levelId: levels[index % 3].id })),
  };

  for (const session of plan.sessions) await runSession(academy, session);
  await changeStates(server, academy, plan.changes);
  for (const clip of plan.clips) await addClip(server, academy, clip);
  await admin.call("updateSkill", { params: academy.skills[plan.movedSkill], body: { levelId: levels[1].id } });
  await admin.call("deleteSkill", { params: academy.skills[plan.deletedSkill] });
  await admin.call("removeMember", { params: academy.athletes[plan.removedAthlete] });
  if (plan.coachLeaves) await admin.call("removeMember", { params: academy.staff[1] });
  const term = { name: "Long term", from: plan.termStart, to: "2199-12-31" };
  await admin.call("updateAcademy", { body: { timezone: plan.laterZone, terms: [term] } });
  return { ...academy, admin, disciplines, term, timezone: plan.laterZone };
}
