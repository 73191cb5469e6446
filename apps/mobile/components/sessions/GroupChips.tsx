import { type ReactElement, useMemo, useState } from "react";
import { type AthleteGroup, useGroups } from "../../hooks/useMembers";
import { useSessions } from "../../hooks/useSessions";
import { counted } from "../../lib/text";
import { Chip, ChipWrap } from "../ui/Chip";
import { Field } from "../ui/Field";
import { PickerSheet } from "../ui/PickerSheet";

const MAX_CHIP_COUNT = 6;

/** Every group, starting with those that have an athlete in one of `coachId`'s sessions. */
function useRankedGroups(coachId: string): AthleteGroup[] {
  const groups = useGroups();
  const sessions = useSessions();
  return useMemo(() => {
    const rosters = sessions.filter((session) => session.coachId === coachId).flatMap((session) => session.roster);
    const coachedIds = new Set(rosters.map((entry) => entry.athleteId));
    const coachedGroups = groups.filter((group) => group.athleteIds.some((id) => coachedIds.has(id)));
    return [...coachedGroups, ...groups.filter((group) => !coachedGroups.includes(group))];
  }, [groups, sessions, coachId]);
}

interface GroupChipsProps {
  coachId: string;
  /** The athletes already in the plan. A group with all of its athletes among them is not offered. */
  athleteIds: string[];
  onAdd(athleteIds: string[]): void;
}

/** Adds a group in one tap. Groups beyond `MAX_CHIP_COUNT` are reached through a searchable sheet. */
export function GroupChips({ coachId, athleteIds, onAdd }: GroupChipsProps): ReactElement | null {
  const [isPicking, setPicking] = useState(false);
  const groups = useRankedGroups(coachId).filter((group) => group.athleteIds.some((id) => !athleteIds.includes(id)));
  if (groups.length === 0) return null;
  const addGroup = (name: string): void => onAdd(groups.find((group) => group.name === name)?.athleteIds ?? []);
  return (
    <Field label="Add a whole group">
      <ChipWrap>
        {groups.slice(0, MAX_CHIP_COUNT).map(({ name }) => (
          <Chip key={name} icon="people" label={name} onPress={() => addGroup(name)} />
        ))}
        {groups.length > MAX_CHIP_COUNT && <Chip icon="search" label="All groups" onPress={() => setPicking(true)} />}
      </ChipWrap>
      {isPicking && (
        <PickerSheet
          title="Add a whole group"
          options={groups.map((group) => ({
            id: group.name,
            title: group.name,
            detail: counted(group.athleteIds.length, "athlete"),
          }))}
          empty="Every group is in the plan."
          onPick={addGroup}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
