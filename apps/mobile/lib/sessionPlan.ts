import {
  type Block,
  daySchema,
  type NewSession,
  newSessionSchema,
  type Session,
  type SessionChanges,
  sessionFieldsSchema,
} from "@rollaway/contracts";
import { type Day, daysBetween, instantAt, shiftDay, timeOf } from "@rollaway/progress";
import { z } from "zod";
import { changedFields } from "./changedFields";

/** A session as the planner shows it: on the academy's calendar and wall clock. */
export const planSchema = sessionFieldsSchema.omit({ startsAt: true }).extend({
  day: daySchema,
  time: z.iso.time({ precision: -1, message: "Choose a time." }),
  athleteIds: newSessionSchema.shape.athleteIds,
  weeks: z.number(),
});
export type Plan = z.output<typeof planSchema>;
export type PlanInput = z.input<typeof planSchema>;

export const BLANK_BLOCK = { skillIds: [], targetAttempts: 10, notes: "" };

export function blankPlan(coachId: string, today: Day, timeNow: string): Plan {
  const nextHour = Math.min(23, Number(timeNow.slice(0, 2)) + 1);
  const time = `${String(nextHour).padStart(2, "0")}:00`;
  return {
    title: "",
    day: today,
    time,
    durationMin: 60,
    location: "",
    note: "",
    coachId,
    athleteIds: [],
    blocks: [BLANK_BLOCK],
    weeks: 1,
  };
}

export function planOf(
  { title, day, startsAt, durationMin, location, note, coachId, blocks, roster }: Session,
  timezone: string,
): Plan {
  const athleteIds = roster.map((entry) => entry.athleteId);
  return {
    title,
    day,
    time: timeOf(startsAt, timezone),
    durationMin,
    location,
    note,
    coachId,
    blocks,
    athleteIds,
    weeks: 1,
  };
}

/** Keeps the skills for which `isKept` is true, and the blocks that still have one. */
export function filterBlockSkills(blocks: Block[], isKept: (skillId: string) => boolean): Block[] {
  return blocks
    .map((block) => ({ ...block, skillIds: block.skillIds.filter(isKept) }))
    .filter((block) => block.skillIds.length > 0);
}

/** The same plan on the next such weekday, without the athletes and skills that have gone since. */
export function planAgain(plan: Plan, today: Day, isCurrent: (id: string) => boolean): Plan {
  const weeksOn = Math.max(1, Math.ceil(daysBetween(plan.day, today) / 7));
  return {
    ...plan,
    day: shiftDay(plan.day, weeksOn * 7),
    athleteIds: plan.athleteIds.filter(isCurrent),
    blocks: filterBlockSkills(plan.blocks, isCurrent),
  };
}

/** One session for each week. Each starts at the same wall-clock time, whatever the clocks do in between. */
export function sessionsOf({ day, time, weeks, ...fields }: Plan, timezone: string): NewSession[] {
  return Array.from({ length: weeks }, (_, week) => ({
    ...fields,
    startsAt: instantAt(shiftDay(day, week * 7), time, timezone),
  }));
}

export function changesOf(before: Plan, after: Plan, timezone: string): SessionChanges {
  const { day, time, athleteIds, weeks: _, ...fields } = changedFields(before, after);
  return {
    ...fields,
    startsAt: day || time ? instantAt(after.day, after.time, timezone) : undefined,
    addAthleteIds: athleteIds?.filter((id) => !before.athleteIds.includes(id)),
    removeAthleteIds: athleteIds && before.athleteIds.filter((id) => !athleteIds.includes(id)),
  };
}
