import { isStaff } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useMembers } from "../../hooks/useMembers";
import { type PickerProps, PickerSheet } from "../ui/PickerSheet";

export function CoachPicker(picker: PickerProps): ReactElement {
  const options = useMembers()
    .filter((member) => isStaff(member.role))
    .map((coach) => ({
      id: coach.id,
      title: coach.displayName,
      detail: coach.hasLogin ? undefined : "Hasn't joined yet",
    }));
  return <PickerSheet {...picker} options={options} empty="There are no coaches yet." />;
}
