import { nameKey } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { type FieldError, type FieldValues, useController } from "react-hook-form";
import { useGroups } from "../../hooks/useMembers";
import { Chip, ChipWrap } from "../ui/Chip";
import { Field, type FieldProps } from "../ui/Field";
import { Input } from "../ui/Input";

/** The academy's groups as chips, and a line for a new one, which counts as soon as it is typed. */
export function GroupsField<Values extends FieldValues, Output>({
  control,
  name,
  ...frame
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const groups = useGroups();
  const [{ ticked, typed }, setEntry] = useState<{ ticked: string[]; typed: string }>({
    ticked: field.value ?? [],
    typed: "",
  });
  const change = (entry: { ticked: string[]; typed: string }): void => {
    setEntry(entry);
    field.onChange(entry.typed.trim() ? [...entry.ticked, entry.typed] : entry.ticked);
  };
  const [error] = [fieldState.error as FieldError | FieldError[] | undefined].flat();
  return (
    <Field {...frame} error={error?.message}>
      {groups.length > 0 && (
        <ChipWrap>
          {groups.map((group) => {
            const others = ticked.filter((other) => nameKey(other) !== nameKey(group.name));
            const isTicked = others.length < ticked.length;
            return (
              <Chip
                key={group.name}
                label={group.name}
                chosen={isTicked}
                onPress={() => change({ ticked: isTicked ? others : [...ticked, group.name], typed })}
              />
            );
          })}
        </ChipWrap>
      )}
      <Input
        ref={field.ref}
        aria-label="New group"
        placeholder="New group, such as Groms"
        value={typed}
        onChangeText={(text) => change({ ticked, typed: text })}
      />
    </Field>
  );
}
