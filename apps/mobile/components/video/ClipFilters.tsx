import type { VideoFilter } from "@rollaway/contracts";
import { type ComponentType, type ReactElement, useState } from "react";
import { useAthletes } from "../../hooks/useMembers";
import { useNames } from "../../hooks/useNames";
import { SkillPicker } from "../curriculum/SkillPicker";
import { AthletePicker } from "../members/AthletePicker";
import { Chip, ChipWrap } from "../ui/Chip";
import type { PickerProps } from "../ui/PickerSheet";

interface FilterChipProps {
  noun: string;
  selectedName: string | undefined;
  picker: ComponentType<PickerProps>;
  onChange(id: string | undefined): void;
}

function FilterChip({ noun, selectedName, picker: Picker, onChange }: FilterChipProps): ReactElement {
  const [isPicking, setPicking] = useState(false);
  if (selectedName) return <Chip chosen icon="close" label={selectedName} onPress={() => onChange(undefined)} />;
  return (
    <>
      <Chip icon="chevron-down" label={`All ${noun}s`} onPress={() => setPicking(true)} />
      {isPicking && <Picker title={`Show one ${noun}`} onPick={onChange} onClose={() => setPicking(false)} />}
    </>
  );
}

export function ClipFilters({
  value,
  onChange,
}: {
  value: VideoFilter;
  onChange(value: VideoFilter): void;
}): ReactElement {
  const names = useNames();
  const hasSeveralAthletes = useAthletes().length > 1;
  return (
    <ChipWrap>
      {hasSeveralAthletes && (
        <FilterChip
          noun="athlete"
          picker={AthletePicker}
          selectedName={value.athleteId && names.member(value.athleteId)}
          onChange={(athleteId) => onChange({ ...value, athleteId })}
        />
      )}
      <FilterChip
        noun="skill"
        picker={SkillPicker}
        selectedName={value.skillId && names.skill(value.skillId)}
        onChange={(skillId) => onChange({ ...value, skillId })}
      />
    </ChipWrap>
  );
}
