import { randomUUID } from "node:crypto";
import { dayOf, instantAt, shiftDay } from "@rollaway/progress";
import { addMinutes } from "date-fns";
import { sql } from "drizzle-orm";
import { transaction } from "../../apps/api/src/db/client";
import { academies } from "../../apps/api/src/db/schema/academies";
import { stateChanges } from "../../apps/api/src/db/schema/mastery";
import { sessionAthletes, sessionBlocks, sessions } from "../../apps/api/src/db/schema/sessions";
import type { AcademyWrite, Context } from "../../apps/api/src/lib/context";
import { storeAttempts } from "../../apps/api/src/services/attempt-store.service";
import { lockAcademy, writeAcademy } from "../../apps/api/src/services/write.service";
import type { Blueprint } from "./blueprint";
import { insertCurriculum, insertPeople } from "./people";
import { pick, seededRandom } from "./random";
import { createTraining, type Practice } from "./training";

const SKILLS_PER_SESSION = 3;
const DURATION_MIN = 90;
const WEEKS_AHEAD = 2;
const ABSENCE_RATE = 0.05;
const NOTE_RATE = 0.3;
const NOTES = [
  "Much more commitment today. Keep the shoulders level on landing.",
  "Great focus. Looking ahead instead of down made the difference.",
  "A tired day, but kept going. We'll slow it down next week.",
  "Bending the knees more now. Ten minutes on flat ground at home would help.",
];

interface PlannedSession extends Practice {
  title: string;
  day: string;
  location: string;
  isPast: boolean;
}

async function insertSession(
  write: AcademyWrite,
  session: PlannedSession,
  train: ReturnType<typeof createTraining>,
  random: () => number,
): Promise<void> {
  const { db, stamp } = write;
  const { isPast, athleteIds, skillIds, finishedAt, ...fields } = session;
  const sessionId = session.id;
  const roster = athleteIds.map((athleteId, order) => {
    const absent = isPast && random() < ABSENCE_RATE;
    const coachNote = isPast && !absent && random() < NOTE_RATE ? pick(NOTES, Math.floor(random() * NOTES.length)) : "";
    return { sessionId, athleteId, order, absent, coachNote };
  });
  await db
    .insert(sessions)
    .values({ ...stamp, ...fields, durationMin: DURATION_MIN, ...(isPast && { state: "completed", finishedAt }) });
  await db.insert(sessionAthletes).values(roster);
  await db.insert(sessionBlocks).values([
    { sessionId, order: 0, skillIds: skillIds.slice(0, 2), targetAttempts: 10, notes: "Warm up on what they know" },
    { sessionId, order: 1, skillIds: skillIds.slice(2), targetAttempts: 10, notes: "Demo first, then one at a time" },
  ]);
  if (!isPast) return;
  const { attempts, changes } = train({
    ...session,
    athleteIds: roster.filter((entry) => !entry.absent).map((entry) => entry.athleteId),
  });
  await storeAttempts(write, session.coachId, attempts, []);
  if (changes.length > 0) await db.insert(stateChanges).values(changes.map((change) => ({ ...stamp, ...change })));
}

/** Writes an academy with years of history straight into the database, and returns its id. */
export async function generateAcademy(context: Context, blueprint: Blueprint): Promise<string> {
  const { name, timezone, weeks } = blueprint;
  const academyId = randomUUID();
  const today = dayOf(context.clock(), timezone);
  const { people, curriculum } = await transaction(context.pool, async (db) => {
    await db.insert(academies).values({
      id: academyId,
      name,
      timezone,
      createdAt: instantAt(shiftDay(today, -7 * weeks - 7), "12:00", timezone),
    });
    const write = await lockAcademy({ ...context, db }, academyId);
    return { people: await insertPeople(write, blueprint), curriculum: await insertCurriculum(write, blueprint) };
  });

  const random = seededRandom(blueprint.seed);
  const train = createTraining(random, blueprint.attemptsPerSkill);
  for (let week = 0; week <= weeks + WEEKS_AHEAD; week++) {
    await writeAcademy(context, academyId, async (write) => {
      for (const [index, group] of blueprint.groups.entries()) {
        const day = shiftDay(today, 7 * (week - weeks) - group.daysAgo);
        const startsAt = instantAt(day, group.time, timezone);
        const path = pick(curriculum, group.discipline);
        // A group gets most of the way through its discipline, so that something is left to learn.
        const reached = Math.floor((week / (weeks + WEEKS_AHEAD)) * (path.length - SKILLS_PER_SESSION) * 0.85);
        const session = {
          id: randomUUID(),
          title: group.name,
          location: group.location,
          coachId: pick(people.staffIds, group.coach),
          day,
          startsAt,
          finishedAt: addMinutes(startsAt, DURATION_MIN).toISOString(),
          isPast: day < today,
          athleteIds: people.athleteIds.filter((_, athlete) => pick(blueprint.athletes, athlete).group === index),
          skillIds: path.slice(reached, reached + SKILLS_PER_SESSION),
        };
        await insertSession(write, session, train, random);
      }
    });
    // Plans made for empty tables turn slow as the tables fill.
    if (Number.isInteger(Math.log2(week + 1))) await context.db.execute(sql`analyze`);
  }
  await context.db.execute(sql`
    update skill_statuses as status set state = latest."to", updated_at = latest.at, updated_by = latest.changed_by
    from (select distinct on (athlete_id, skill_id) * from state_changes where academy_id = ${academyId} order by athlete_id, skill_id, at desc) as latest
    where (status.athlete_id, status.skill_id) = (latest.athlete_id, latest.skill_id)`);
  return academyId;
}
