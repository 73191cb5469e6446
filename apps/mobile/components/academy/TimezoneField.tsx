import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useRemote } from "../../hooks/useRemote";
import { Field, type FieldProps, SelectButton } from "../ui/Field";
import { PickerSheet } from "../ui/PickerSheet";

function zoneName(zone: string): string {
  return zone.replaceAll("_", " ").replaceAll("/", " / ");
}

export function TimezoneField<Values extends FieldValues, Output>({
  control,
  name,
  ...frame
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setPicking] = useState(false);
  const zones = useRemote("listTimezones", {}).data?.items ?? [];
  return (
    <Field {...frame} ref={field.ref} error={fieldState.error?.message}>
      <SelectButton label={frame.label} value={zoneName(field.value)} onPress={() => setPicking(true)} />
      {isPicking && (
        <PickerSheet
          title={frame.label}
          options={zones.map((zone) => ({ id: zone, title: zoneName(zone) }))}
          empty="Connect to see the list of time zones."
          chosenIds={[field.value]}
          onPick={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
