import type { Skill } from "@rollaway/contracts";
import type { Scope } from "../lib/context";
import { byId } from "../lib/maps";
import { listDisciplines, listLevels, listSkills } from "./curriculum-read.service";

/** A skill as a sheet names it. */
export interface PlacedSkill extends Pick<Skill, "id" | "archived"> {
  discipline: string;
  level: string;
  skill: string;
}

export async function listPlacedSkills(scope: Scope): Promise<PlacedSkill[]> {
  const skills = await listSkills(scope);
  const levels = byId(await listLevels(scope));
  const disciplines = byId(await listDisciplines(scope));
  return skills.map(({ id, name, archived, levelId }) => {
    const level = levels.get(levelId);
    const discipline = level && disciplines.get(level.disciplineId);
    return { id, archived, discipline: discipline?.name ?? "", level: level?.name ?? "", skill: name };
  });
}
