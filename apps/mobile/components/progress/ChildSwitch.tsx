import type { Member } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useAthletes } from "../../hooks/useMembers";
import { useAppDispatch } from "../../hooks/useStore";
import { childChosen } from "../../store/chosenChildSlice";
import { ChipChoice } from "../ui/Chip";
import { EmptyState } from "../ui/States";

/** A chip for each child, for a parent of several. */
export function ChildSwitch({ chosen }: { chosen: Member | undefined }): ReactElement | null {
  const dispatch = useAppDispatch();
  const options = useAthletes().map(({ id, displayName }) => ({ value: id, label: displayName }));
  if (!chosen) {
    return (
      <EmptyState
        icon="people-outline"
        title="No athlete is linked to you"
        detail="Ask your academy to link your child, and their progress shows here."
      />
    );
  }
  if (options.length < 2) return null;
  return (
    <ChipChoice
      scrolls
      label="Child"
      options={options}
      value={chosen.id}
      onChange={(id) => dispatch(childChosen(id))}
    />
  );
}
