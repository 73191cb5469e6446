import { type Competition, entryFieldsSchema, type Member, validatePlacing } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { FormScreen } from "../../../components/navigation/FormScreen";
import { MissingScreen } from "../../../components/navigation/MissingScreen";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { useConfirm } from "../../../components/ui/Confirm";
import { NumberField, TextField } from "../../../components/ui/Field";
import { useAppForm } from "../../../hooks/useAppForm";
import { useBack } from "../../../hooks/useNav";
import { useRow } from "../../../hooks/useRows";
import { useAppDispatch } from "../../../hooks/useStore";
import type { ScreenProps } from "../../../lib/routes";
import { enqueue } from "../../../store/queue";

function EntryEditor({ competition, athlete }: { competition: Competition; athlete: Member }): ReactElement {
  const dispatch = useAppDispatch();
  const goBack = useBack();
  const confirm = useConfirm();
  const entry = useRow("competitionEntries", competition.id, athlete.id);
  const params = { id: competition.id, athleteId: athlete.id };
  const form = useAppForm(entryFieldsSchema, entry ?? { placing: null, score: null, notes: "" }, (body) => {
    validatePlacing(body, competition.fieldSize);
    dispatch(enqueue("saveEntry", { params, body }));
    goBack();
  });

  async function removeEntry(): Promise<void> {
    const detail = `${competition.name} leaves ${athlete.displayName}'s history.`;
    if (!(await confirm({ title: "Remove this entry?", detail, action: "Remove" }))) return;
    dispatch(enqueue("deleteEntry", { params }));
    // Skips the unsaved-changes prompt, since the entry is deleted.
    form.saving.current = true;
    goBack();
  }

  const { control } = form;
  return (
    <FormScreen form={form} title={athlete.displayName} subtitle={competition.name} action="Save entry">
      <Card>
        <NumberField
          control={control}
          name="placing"
          label="Placing"
          hint="Leave it empty if they didn't finish. Tied athletes share a placing."
        />
        <NumberField decimal control={control} name="score" label="Score" />
        <TextField control={control} name="notes" label="Notes" kind="notes" hint="The athlete's family sees these." />
      </Card>
      {entry && <Button variant="danger" icon="trash-outline" label="Remove entry" onPress={removeEntry} />}
    </FormScreen>
  );
}

export function EntryForm({ route: { params } }: ScreenProps<"EntryForm">): ReactElement {
  const competition = useRow("competitions", params.competitionId);
  const athlete = useRow("members", params.athleteId);
  return competition && athlete?.role === "athlete" ? (
    <EntryEditor competition={competition} athlete={athlete} />
  ) : (
    <MissingScreen noun="entry" />
  );
}
