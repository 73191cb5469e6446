import { type ComponentType, type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { toggled } from "../../lib/lists";
import { Button } from "./Button";
import { Chip, ChipWrap } from "./Chip";
import { Field, type FieldProps } from "./Field";
import type { PickerProps } from "./PickerSheet";

interface PickedFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The words on the button that opens the picker. */
  action: string;
  picker: ComponentType<PickerProps>;
  nameOf(id: string): string;
}

/** A list of ids, shown as chips and chosen in a sheet. */
export function PickedField<Values extends FieldValues, Output>({
  control,
  name,
  action,
  picker: Picker,
  nameOf,
  ...frame
}: PickedFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setPicking] = useState(false);
  const ids: string[] = field.value ?? [];
  return (
    <Field {...frame} ref={field.ref} error={fieldState.error?.message}>
      <ChipWrap>
        {ids.map((id) => (
          <Chip
            key={id}
            icon="close"
            label={nameOf(id)}
            aria-label={`Remove ${nameOf(id)}`}
            onPress={() => field.onChange(toggled(ids, id))}
          />
        ))}
        <Button variant="soft" size="small" icon="add" label={action} onPress={() => setPicking(true)} />
      </ChipWrap>
      {isPicking && (
        <Picker title={frame.label} chosenIds={ids} onChange={field.onChange} onClose={() => setPicking(false)} />
      )}
    </Field>
  );
}
