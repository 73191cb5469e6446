import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useAppForm } from "../../hooks/useAppForm";
import { useNames } from "../../hooks/useNames";
import { unique } from "../../lib/lists";
import { type Plan, planSchema } from "../../lib/sessionPlan";
import { AthletePicker } from "../members/AthletePicker";
import { FormScreen } from "../navigation/FormScreen";
import { Card } from "../ui/Card";
import { ChoiceField, Field, MomentField, NumberField, SelectButton, TextField } from "../ui/Field";
import { PickedField } from "../ui/PickedField";
import { BlockFields } from "./BlockFields";
import { CoachPicker } from "./CoachPicker";
import { GroupChips } from "./GroupChips";

const REPEATS = [
  { value: 1, label: "Once" },
  ...[4, 6, 8, 10, 12].map((weeks) => ({ value: weeks, label: `${weeks} weeks` })),
];

interface PlanFormProps {
  plan: Plan;
  isNew: boolean;
  /** Also gets the plan as it was when the form opened. */
  onSave(plan: Plan, opened: Plan): void;
}

export function PlanForm({ plan, isNew, onSave }: PlanFormProps): ReactElement {
  const names = useNames();
  const [opened] = useState(plan);
  const [isPickingCoach, setPickingCoach] = useState(false);
  const form = useAppForm(planSchema, opened, (values) => onSave(values, opened));
  const { control, setValue } = form;
  const [athleteIds, coachId, weeks] = form.watch(["athleteIds", "coachId", "weeks"]);

  return (
    <FormScreen
      form={form}
      title={isNew ? "Plan a session" : "Edit plan"}
      action={weeks > 1 ? `Save ${weeks} sessions` : "Save session"}
    >
      <Card>
        <TextField control={control} name="title" label="Title" />
        <MomentField control={control} name="day" label="Date" mode="date" />
        <View className="flex-row gap-3">
          <MomentField control={control} name="time" label="Start" mode="time" className="flex-1" />
          <NumberField control={control} name="durationMin" label="Minutes" className="flex-1" />
        </View>
        <TextField control={control} name="location" label="Location" />
        {isNew && <ChoiceField control={control} name="weeks" label="Repeat weekly" options={REPEATS} />}
      </Card>
      <Card>
        <PickedField
          control={control}
          name="athleteIds"
          label="Athletes"
          action="Choose athletes"
          picker={AthletePicker}
          nameOf={names.member}
        />
        <GroupChips
          coachId={coachId}
          athleteIds={athleteIds}
          onAdd={(addedIds) => setValue("athleteIds", unique([...athleteIds, ...addedIds]))}
        />
      </Card>
      <BlockFields control={control} />
      <Card>
        <Field label="Coach">
          <SelectButton label="Coach" value={names.member(coachId)} onPress={() => setPickingCoach(true)} />
        </Field>
        <TextField
          control={control}
          name="note"
          label="Session note"
          kind="notes"
          placeholder="Only coaches see this"
        />
      </Card>
      {isPickingCoach && (
        <CoachPicker
          title="Who runs it?"
          chosenIds={[coachId]}
          onPick={(id) => setValue("coachId", id)}
          onClose={() => setPickingCoach(false)}
        />
      )}
    </FormScreen>
  );
}
