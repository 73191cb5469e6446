import { createSelector } from "@reduxjs/toolkit";
import type { Discipline, Level, Skill } from "@rollaway/contracts";
import { groupBy } from "@rollaway/progress";
import { sortedByText } from "../lib/text";
import type { RootState } from "../store";
import { selectTables } from "../store/selectors";
import { rowsOf } from "../store/tables";
import { useAppSelector } from "./useStore";

export interface LevelNode extends Level {
  skills: Skill[];
  archivedSkills: Skill[];
}

export interface DisciplineNode extends Discipline {
  levels: LevelNode[];
}

function inOrder<Row extends { order: number }>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => a.order - b.order);
}

const selectCurriculum = createSelector(
  (state: RootState) => rowsOf(selectTables(state), "disciplines"),
  (state: RootState) => rowsOf(selectTables(state), "levels"),
  (state: RootState) => rowsOf(selectTables(state), "skills"),
  (disciplines, levels, skills): DisciplineNode[] => {
    const skillsByLevel = groupBy(inOrder(skills), (skill) => skill.levelId);
    const nodes = inOrder(levels).map((level) => {
      const own: Skill[] = skillsByLevel.get(level.id) ?? [];
      return {
        ...level,
        skills: own.filter((skill) => !skill.archived),
        archivedSkills: own.filter((skill) => skill.archived),
      };
    });
    const levelsByDiscipline = groupBy(nodes, (level) => level.disciplineId);
    return sortedByText(disciplines, ({ name }) => name).map((discipline) => ({
      ...discipline,
      levels: levelsByDiscipline.get(discipline.id) ?? [],
    }));
  },
);

/** Disciplines by name, with their levels and skills in teaching order. */
export function useCurriculum(): DisciplineNode[] {
  return useAppSelector(selectCurriculum);
}
