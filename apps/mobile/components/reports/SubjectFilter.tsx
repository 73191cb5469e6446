import { type ReactElement, useState } from "react";
import { useMe } from "../../hooks/useMe";
import { useAthletes, useGroups } from "../../hooks/useMembers";
import { athleteDetail } from "../../lib/members";
import { counted } from "../../lib/text";
import type { ReportSubject } from "../../store/reports";
import { Chip } from "../ui/Chip";
import { PickerSheet } from "../ui/PickerSheet";

interface SubjectFilterProps {
  name: string;
  value: ReportSubject;
  onChange(subject: ReportSubject): void;
}

/** Selects the report's subject: an athlete or, for staff, a group. */
export function SubjectFilter({ name, value, onChange }: SubjectFilterProps): ReactElement | null {
  const { isStaff } = useMe();
  const athletes = useAthletes();
  const allGroups = useGroups();
  const [isPicking, setPicking] = useState(false);
  const groups = isStaff ? allGroups : [];
  if (athletes.length + groups.length < 2) return null;
  const options = [
    ...groups.map((group) => ({
      id: group.name,
      title: group.name,
      detail: counted(group.athleteIds.length, "athlete"),
      heading: "Groups",
    })),
    ...athletes.map((athlete) => ({
      id: athlete.id,
      title: athlete.displayName,
      detail: athleteDetail(athlete),
      heading: "Athletes",
    })),
  ];
  return (
    <>
      <Chip
        icon={"group" in value ? "people-outline" : "person-outline"}
        label={name}
        aria-label={`Report for, ${name}`}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          title="Report for"
          options={options}
          empty=""
          chosenIds={["group" in value ? value.group : value.athleteId]}
          onPick={(id) => onChange(athletes.some((athlete) => athlete.id === id) ? { athleteId: id } : { group: id })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
