import { competitionFieldsSchema, validateFieldSize } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { FormScreen } from "../../../components/navigation/FormScreen";
import { MissingScreen } from "../../../components/navigation/MissingScreen";
import { Screen } from "../../../components/navigation/Screen";
import { Card } from "../../../components/ui/Card";
import { ChoiceField, MomentField, NumberField, TextField } from "../../../components/ui/Field";
import { EmptyState } from "../../../components/ui/States";
import { useAppForm } from "../../../hooks/useAppForm";
import { useCalendar } from "../../../hooks/useCalendar";
import { type CompetitionWithEntries, useCompetitions } from "../../../hooks/useCompetitions";
import { useCurriculum } from "../../../hooks/useCurriculum";
import { useBack, useNav } from "../../../hooks/useNav";
import { useAppDispatch } from "../../../hooks/useStore";
import { changedFields } from "../../../lib/changedFields";
import type { ScreenProps } from "../../../lib/routes";
import { enqueue } from "../../../store/queue";

function CompetitionEditor({ competition }: { competition?: CompetitionWithEntries }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const goBack = useBack();
  const { today } = useCalendar();
  const disciplines = useCurriculum().map(({ id, name }) => ({ value: id, label: name }));
  const [initial] = useState(competition);
  const disciplineId = disciplines.length === 1 ? disciplines[0]?.value : "";
  const defaults = { name: "", date: today, disciplineId, location: "", fieldSize: null };
  const form = useAppForm(competitionFieldsSchema, initial ?? defaults, (body) => {
    if (initial) {
      validateFieldSize(competition?.entries ?? [], body.fieldSize);
      dispatch(enqueue("updateCompetition", { params: { id: initial.id }, body: changedFields(initial, body) }));
      goBack();
    } else {
      const competitionId = dispatch(enqueue("createCompetition", { body }));
      navigation.replace("Competition", { competitionId });
    }
  });
  const { control } = form;
  return (
    <FormScreen form={form} title={initial ? "Edit competition" : "New competition"} action="Save competition">
      <Card>
        <TextField control={control} name="name" label="Name" kind="name" />
        <MomentField control={control} name="date" label="Date" mode="date" />
        <ChoiceField control={control} name="disciplineId" label="Discipline" options={disciplines} />
        <TextField control={control} name="location" label="Location" />
        <NumberField
          control={control}
          name="fieldSize"
          label="Field size"
          hint="Optional. How many took part in all, as in “2nd of 40”."
        />
      </Card>
    </FormScreen>
  );
}

export function CompetitionForm({ route }: ScreenProps<"CompetitionForm">): ReactElement {
  const navigation = useNav();
  const hasDisciplines = useCurriculum().length > 0;
  const competitionId = route.params?.competitionId;
  const competition = useCompetitions().find(({ id }) => id === competitionId);
  if (competitionId && !competition) return <MissingScreen noun="competition" />;
  if (competition || hasDisciplines) return <CompetitionEditor competition={competition} />;
  return (
    <Screen title="New competition">
      <EmptyState
        icon="layers-outline"
        title="A discipline comes first"
        detail="Each competition belongs to one, such as BMX. An admin adds them in the curriculum."
        action={{ label: "Open the curriculum", onPress: () => navigation.navigate("Curriculum") }}
      />
    </Screen>
  );
}
