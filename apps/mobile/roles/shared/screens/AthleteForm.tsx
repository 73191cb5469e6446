import { editableFields, endpoints, type Member, STANCE_LABELS } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { GroupsField } from "../../../components/members/GroupsField";
import { FormScreen } from "../../../components/navigation/FormScreen";
import { MissingScreen } from "../../../components/navigation/MissingScreen";
import { Card } from "../../../components/ui/Card";
import { optionsFrom } from "../../../components/ui/Chip";
import { SwitchRow } from "../../../components/ui/Choice";
import { ChoiceField, NumberField, TextField } from "../../../components/ui/Field";
import { useAppForm } from "../../../hooks/useAppForm";
import { useMe } from "../../../hooks/useMe";
import { useBack } from "../../../hooks/useNav";
import { useRow } from "../../../hooks/useRows";
import { useAppDispatch } from "../../../hooks/useStore";
import { changedFields } from "../../../lib/changedFields";
import type { ScreenProps } from "../../../lib/routes";
import { enqueue } from "../../../store/queue";

function Details({ athlete, editor }: { athlete: Member; editor: Member }): ReactElement {
  const dispatch = useAppDispatch();
  const goBack = useBack();
  const [opened] = useState(athlete);
  const fields = editableFields(editor, athlete);
  const form = useAppForm(
    endpoints.updateMember.body,
    Object.fromEntries(fields.map((field) => [field, opened[field]])),
    (values) => {
      dispatch(enqueue("updateMember", { params: athlete, body: changedFields(opened, values) }));
      goBack();
    },
  );
  const { control } = form;
  return (
    <FormScreen form={form} title="Edit details" subtitle={athlete.displayName} action="Save details">
      <Card>
        {fields.includes("displayName") && <TextField control={control} name="displayName" label="Name" kind="name" />}
        {fields.includes("birthYear") && <NumberField control={control} name="birthYear" label="Birth year" />}
        {fields.includes("stance") && (
          <ChoiceField control={control} name="stance" label="Stance" options={optionsFrom(STANCE_LABELS)} />
        )}
        {fields.includes("groups") && <GroupsField control={control} name="groups" label="Groups" />}
        {fields.includes("doNotFilm") && (
          <SwitchRow
            title="Do not film"
            detail="Coaches see this in the logger and the camera, and can't tag this athlete in new clips."
            checked={form.watch("doNotFilm") ?? false}
            onChange={(checked) => form.setValue("doNotFilm", checked)}
          />
        )}
      </Card>
    </FormScreen>
  );
}

export function AthleteForm({ route }: ScreenProps<"AthleteForm">): ReactElement {
  const athlete = useRow("members", route.params.athleteId);
  const editor = useRow("members", useMe().id);
  return athlete?.role === "athlete" && editor ? (
    <Details athlete={athlete} editor={editor} />
  ) : (
    <MissingScreen noun="athlete" />
  );
}
