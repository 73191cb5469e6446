import { type Day, isBegun } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { type LevelNode, useCurriculum } from "../../hooks/useCurriculum";
import { useRows } from "../../hooks/useRows";
import { type StatusFinder, statusFinder } from "../../store/figures";
import { Section } from "../ui/Card";
import { ChipChoice } from "../ui/Chip";
import { Row } from "../ui/Row";
import { LevelCard } from "./LevelCard";

/** A discipline with more skills than this opens only the levels that the athlete is working on. */
const ALL_OPEN_UP_TO = 12;

/** The levels of the athlete's last day of practice, or without one the highest where they hold a state. */
function currentLevels(levels: LevelNode[], statusIn: StatusFinder): LevelNode[] {
  const daysOf = (level: LevelNode): Day[] => level.skills.flatMap(({ id }) => statusIn(id)?.lastTriedOn ?? []);
  const lastDay = levels.flatMap(daysOf).sort().pop();
  if (lastDay) return levels.filter((level) => daysOf(level).includes(lastDay));
  const begun = levels.filter((level) => level.skills.some(({ id }) => isBegun(statusIn(id))));
  return begun.length > 0 ? begun.slice(-1) : levels.slice(0, 1);
}

export function SkillGrid({ athleteId }: { athleteId: string }): ReactElement {
  const statusIn = statusFinder(useRows("skillStatuses", athleteId));
  const curriculum = useCurriculum();
  const [chosenId, setChosenId] = useState<string>();
  const allLevels = curriculum
    .flatMap((discipline) => discipline.levels)
    .filter((level) => level.skills.length > 0 || level.archivedSkills.some(({ id }) => isBegun(statusIn(id))));
  const options = curriculum
    .filter(({ id }) => allLevels.some((level) => level.disciplineId === id))
    .map(({ id, name }) => ({ value: id, label: name }));
  const disciplineId = options.some(({ value }) => value === chosenId)
    ? chosenId
    : currentLevels(allLevels, statusIn)[0]?.disciplineId;
  const levels = allLevels.filter((level) => level.disciplineId === disciplineId);
  const isShort = levels.flatMap((level) => level.skills).length <= ALL_OPEN_UP_TO;
  const open = isShort ? levels : currentLevels(levels, statusIn);
  return (
    <Section title="Skills">
      {options.length > 1 && (
        <ChipChoice scrolls label="Discipline" options={options} value={disciplineId} onChange={setChosenId} />
      )}
      {levels.map((level) => (
        <LevelCard
          key={level.id}
          level={level}
          startsOpen={open.includes(level)}
          athleteId={athleteId}
          statusIn={statusIn}
        />
      ))}
      {levels.length === 0 && (
        <Row icon="layers-outline" title="No skills yet" detail="They show here once the academy has a curriculum." />
      )}
    </Section>
  );
}
