import type { ReactElement } from "react";
import { useCurriculum } from "../../hooks/useCurriculum";
import { dotted } from "../../lib/text";
import { type PickerProps, PickerSheet } from "../ui/PickerSheet";

/** Offers every skill that isn't archived. */
export function SkillPicker(picker: PickerProps): ReactElement {
  const options = useCurriculum().flatMap((discipline) =>
    discipline.levels.flatMap((level) =>
      level.skills.map((skill) => ({ id: skill.id, title: skill.name, heading: dotted(discipline.name, level.name) })),
    ),
  );
  return <PickerSheet {...picker} options={options} empty="The curriculum has no skills yet. An admin can add them." />;
}
