import type { Scope } from "../lib/context";
import { indexById } from "../lib/maps";
import { listDisciplines, listLevels, listSkills } from "./curriculum-read.service";

/** A skill's id with the names of its discipline, its level and itself. */
export interface SkillPath {
  id: string;
  discipline: string;
  level: string;
  skill: string;
}

export async function listSkillPaths(scope: Scope): Promise<SkillPath[]> {
  const skills = await listSkills(scope);
  const levels = indexById(await listLevels(scope));
  const disciplines = indexById(await listDisciplines(scope));
  return skills.map(({ id, name, levelId }) => {
    const level = levels.get(levelId);
    const discipline = level && disciplines.get(level.disciplineId);
    return { id, discipline: discipline?.name ?? "", level: level?.name ?? "", skill: name };
  });
}
