import { type Academy, academySettingsSchema } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import Toast from "react-native-toast-message";
import { TermFields } from "../../../components/academy/TermFields";
import { TimezoneField } from "../../../components/academy/TimezoneField";
import { FormScreen } from "../../../components/navigation/FormScreen";
import { MissingScreen } from "../../../components/navigation/MissingScreen";
import { Card } from "../../../components/ui/Card";
import { TextField } from "../../../components/ui/Field";
import { useAppForm } from "../../../hooks/useAppForm";
import { useBack } from "../../../hooks/useNav";
import { useRows } from "../../../hooks/useRows";
import { useAppDispatch } from "../../../hooks/useStore";
import { changedFields } from "../../../lib/changedFields";
import { sortedByText } from "../../../lib/text";
import { writeNow } from "../../../store/calls";

function SettingsForm({ academy }: { academy: Academy }): ReactElement {
  const dispatch = useAppDispatch();
  const goBack = useBack();
  const [initial] = useState(academy);
  const form = useAppForm(academySettingsSchema, initial, async (settings) => {
    const terms = sortedByText(settings.terms, (term) => term.from);
    await dispatch(writeNow("updateAcademy", { body: changedFields(initial, { ...settings, terms }) }));
    Toast.show({ type: "success", text1: "Settings saved" });
    goBack();
  });
  const { control } = form;
  return (
    <FormScreen form={form} title="Academy settings" action="Save settings">
      <Card>
        <TextField control={control} name="name" label="Academy name" kind="name" />
        <TimezoneField
          control={control}
          name="timezone"
          label="Time zone"
          hint="Everyone sees days and times in this zone, for past sessions too."
        />
      </Card>
      <TermFields control={control} />
    </FormScreen>
  );
}

export function AcademySettings(): ReactElement {
  const [academy] = useRows("academies");
  return academy ? <SettingsForm academy={academy} /> : <MissingScreen noun="academy" />;
}
