import type { ReactElement } from "react";
import { useAthletes } from "../../hooks/useMembers";
import { athleteDetail } from "../../lib/members";
import { type PickerProps, PickerSheet } from "../ui/PickerSheet";

export function AthletePicker({
  exceptIds = [],
  ...picker
}: PickerProps & { exceptIds?: readonly string[] }): ReactElement {
  const options = useAthletes()
    .filter((athlete) => !exceptIds.includes(athlete.id))
    .map((athlete) => ({ id: athlete.id, title: athlete.displayName, detail: athleteDetail(athlete) }));
  return (
    <PickerSheet
      {...picker}
      options={options}
      empty="There are no athletes to add. An admin can add them under Members."
    />
  );
}
