import { randomUUID } from "node:crypto";
import type { CallInput, Discipline, Level, NewAttempt, Session, Skill } from "@rollaway/contracts";
import { foundAcademy, join, type Person, type Server } from "./person";

type Target = Pick<NewAttempt, "sessionId"> & Partial<Pick<NewAttempt, "athleteId" | "skillId">>;

/** A small academy made through the API: two families, whose children are Ava Stone and Ben Rivers. */
export interface World {
  admin: Person;
  coach: Person;
  /** Ava Stone, who has a login. */
  athlete: Person;
  parent: Person;
  /** Ben Rivers, who has none. */
  otherAthleteId: string;
  otherParent: Person;
  discipline: Discipline;
  level: Level;
  /** Bunny hop. */
  skill: Skill;
  /** Manual. */
  otherSkill: Skill;
  /** By default, for both athletes and both skills, starting now. */
  plan(fields?: Partial<CallInput<"createSession">["body"]>): Promise<Session>;
  /** Attempts from marks such as "110", by default Ava's at Bunny hop. */
  attempts(marks: string, target: Target): NewAttempt[];
  /** Sends them as the coach. */
  log(marks: string, target: Target): Promise<NewAttempt[]>;
}

export async function createWorld(server: Server, academy?: Parameters<typeof foundAcademy>[1]): Promise<World> {
  const admin = await foundAcademy(server.url, academy);
  const { item: discipline } = await admin.call("createDiscipline", { body: { name: "BMX" } });
  const { item: level } = await admin.call("createLevel", { body: { disciplineId: discipline.id, name: "Level 1" } });
  const { item: skill } = await admin.call("createSkill", { body: { levelId: level.id, name: "Bunny hop" } });
  const { item: otherSkill } = await admin.call("createSkill", { body: { levelId: level.id, name: "Manual" } });
  const otherAthleteId = (await admin.call("createMember", { body: { role: "athlete", displayName: "Ben Rivers" } }))
    .item.id;
  const [coach, athlete, otherParent] = await Promise.all([
    join(server, admin, { role: "coach", displayName: "Cal Coach" }),
    join(server, admin, { role: "athlete", displayName: "Ava Stone" }),
    join(server, admin, { role: "parent", displayName: "Robin Rivers", athleteIds: [otherAthleteId] }),
  ]);
  const parent = await join(server, admin, { role: "parent", displayName: "Pat Stone", athleteIds: [athlete.id] });
  return worldOf({ admin, coach, athlete, parent, otherAthleteId, otherParent, discipline, level, skill, otherSkill });
}

export function worldOf(cast: Omit<World, "plan" | "attempts" | "log">): World {
  const { coach, athlete, otherAthleteId, skill, otherSkill } = cast;
  const attempts: World["attempts"] = (marks, target) =>
    [...marks].map((mark) => ({
      id: randomUUID(),
      athleteId: athlete.id,
      skillId: skill.id,
      ...target,
      landed: mark === "1",
      at: new Date().toISOString(),
    }));

  return {
    ...cast,
    attempts,
    async plan(fields) {
      const body = {
        title: "Saturday session",
        startsAt: new Date().toISOString(),
        durationMin: 60,
        location: "The bowl",
        athleteIds: [athlete.id, otherAthleteId],
        blocks: [{ skillIds: [skill.id, otherSkill.id], targetAttempts: 10 }],
        ...fields,
      };
      return (await coach.call("createSession", { body })).item;
    },
    async log(marks, target) {
      const body = { attempts: attempts(marks, target) };
      await coach.call("logAttempts", { body });
      return body.attempts;
    },
  };
}
