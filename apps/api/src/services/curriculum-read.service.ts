import type { Discipline, Level, Skill } from "@rollaway/contracts";
import { and, eq, type SQL } from "drizzle-orm";
import { disciplines, levels, skills } from "../db/schema/curriculum";
import type { Scope } from "../lib/context";
import type { Feeds } from "../lib/feed";
import { found } from "../lib/found";

export type CurriculumTable = typeof disciplines | typeof levels | typeof skills;

export function inCurriculum(table: CurriculumTable, academyId: string): SQL | undefined {
  return and(eq(table.academyId, academyId), eq(table.deleted, false));
}

export function listDisciplines({ db, actor }: Scope, where?: SQL): Promise<Discipline[]> {
  return db
    .select({ id: disciplines.id, name: disciplines.name })
    .from(disciplines)
    .where(and(inCurriculum(disciplines, actor.academyId), where))
    .orderBy(disciplines.nameKey);
}

export function listLevels({ db, actor }: Scope, where?: SQL): Promise<Level[]> {
  return db
    .select({ id: levels.id, disciplineId: levels.disciplineId, name: levels.name, order: levels.order })
    .from(levels)
    .where(and(inCurriculum(levels, actor.academyId), where))
    .orderBy(levels.disciplineId, levels.order);
}

export function listSkills({ db, actor }: Scope, where?: SQL): Promise<Skill[]> {
  const { id, levelId, name, description, order, masteryLandings, masteryWindow, archived } = skills;
  return db
    .select({ id, levelId, name, description, order, masteryLandings, masteryWindow, archived })
    .from(skills)
    .where(and(inCurriculum(skills, actor.academyId), where))
    .orderBy(levelId, order);
}

export async function getDiscipline(scope: Scope, id: string): Promise<Discipline> {
  return found(await listDisciplines(scope, eq(disciplines.id, id)), "discipline");
}

export async function getLevel(scope: Scope, id: string): Promise<Level> {
  return found(await listLevels(scope, eq(levels.id, id)), "level");
}

export async function getSkill(scope: Scope, id: string): Promise<Skill> {
  return found(await listSkills(scope, eq(skills.id, id)), "skill");
}

export const curriculumFeeds: Feeds<"disciplines" | "levels" | "skills"> = {
  disciplines: {
    table: disciplines,
    visible: ({ actor }) => inCurriculum(disciplines, actor.academyId),
    load: listDisciplines,
  },
  levels: { table: levels, visible: ({ actor }) => inCurriculum(levels, actor.academyId), load: listLevels },
  skills: { table: skills, visible: ({ actor }) => inCurriculum(skills, actor.academyId), load: listSkills },
};
