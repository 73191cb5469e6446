import type { Member } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useAppDispatch } from "../../hooks/useStore";
import { childChosen } from "../../store/chosenChildSlice";
import { ChildChips } from "../members/ChildChips";
import { EmptyState } from "../ui/States";

/** Selects the child that Home and Progress show. */
export function ChildSwitch({ chosen }: { chosen: Member | undefined }): ReactElement {
  const dispatch = useAppDispatch();
  if (!chosen) {
    return (
      <EmptyState
        icon="people-outline"
        title="No athlete is linked to you"
        detail="Ask your academy to link your child, and their progress shows here."
      />
    );
  }
  return <ChildChips label="Child" selectedId={chosen.id} onSelect={(id) => dispatch(childChosen(id))} />;
}
