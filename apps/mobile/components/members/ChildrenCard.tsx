import type { Member } from "@rollaway/contracts";
import type { ReactElement } from "react";
import Toast from "react-native-toast-message";
import { z } from "zod";
import { useAppForm } from "../../hooks/useAppForm";
import { useNames } from "../../hooks/useNames";
import { useAppDispatch } from "../../hooks/useStore";
import { writeNow } from "../../store/calls";
import { useUnsavedFormConfirmation } from "../navigation/useUnsavedFormConfirmation";
import { Card } from "../ui/Card";
import { PickedField } from "../ui/PickedField";
import { Submit } from "../ui/Submit";
import { AthletePicker } from "./AthletePicker";

const linksSchema = z.object({ athleteIds: z.array(z.string()) });

export const CHILDREN_FIELD = {
  name: "athleteIds",
  label: "Children",
  action: "Choose children",
  hint: "A parent sees these athletes, and no others.",
  picker: AthletePicker,
} as const;

/** Links decide who sees a child, so they are saved on the server at once rather than queued. */
export function ChildrenCard({ parent }: { parent: Member }): ReactElement {
  const dispatch = useAppDispatch();
  const names = useNames();
  const form = useAppForm(linksSchema, { athleteIds: parent.athleteIds }, async (body) => {
    await dispatch(writeNow("updateMember", { params: { id: parent.id }, body }));
    Toast.show({ type: "success", text1: "Children saved" });
  });
  useUnsavedFormConfirmation(form);
  return (
    <Card>
      <PickedField control={form.control} nameOf={names.member} {...CHILDREN_FIELD} />
      {form.dirty && <Submit form={form} label="Save children" />}
    </Card>
  );
}
