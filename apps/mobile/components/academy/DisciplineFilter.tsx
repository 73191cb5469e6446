import type { ReactElement } from "react";
import { useCurriculum } from "../../hooks/useCurriculum";
import { ChipChoice } from "../ui/Chip";

interface DisciplineFilterProps {
  /** A discipline id, or undefined for all disciplines. */
  value: string | undefined;
  onChange(disciplineId: string | undefined): void;
}

export function DisciplineFilter(props: DisciplineFilterProps): ReactElement | null {
  const options = useCurriculum().map(({ id, name }) => ({ value: id, label: name }));
  if (options.length < 2) return null;
  return (
    <ChipChoice
      scrolls
      label="Discipline"
      options={[{ value: undefined, label: "All disciplines" }, ...options]}
      {...props}
    />
  );
}
