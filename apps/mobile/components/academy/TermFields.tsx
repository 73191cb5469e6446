import { type Academy, daySchema } from "@rollaway/contracts";
import { shiftDay } from "@rollaway/progress";
import type { ReactElement } from "react";
import { type Control, useFieldArray, useWatch } from "react-hook-form";
import { View } from "react-native";
import { useCalendar } from "../../hooks/useCalendar";
import { Button, IconButton } from "../ui/Button";
import { Card, Section } from "../ui/Card";
import { MomentField, TextField } from "../ui/Field";
import { Text } from "../ui/Text";

const DEFAULT_TERM_DAYS = 12 * 7;

type Settings = Omit<Academy, "id">;

export function TermFields({ control }: { control: Control<Settings, unknown, Settings> }): ReactElement {
  const { today } = useCalendar();
  const { fields, append, remove } = useFieldArray({ control, name: "terms" });
  const terms = useWatch({ control, name: "terms" });

  function addTerm(): void {
    const endDays = terms.map((term) => term.to).filter((day) => daySchema.safeParse(day).success);
    const lastDay = endDays.sort().at(-1);
    const from = lastDay ? shiftDay(lastDay, 1) : today;
    append({ name: "", from, to: shiftDay(from, DEFAULT_TERM_DAYS - 1) });
  }

  return (
    <Section title="Terms">
      <Text tone="secondary">
        The dashboard and reports count by term. A day outside your terms belongs to its calendar quarter.
      </Text>
      {fields.map((field, index) => (
        <Card key={field.id} role="group" aria-label={`Term ${index + 1}`}>
          <View className="flex-row gap-1">
            <TextField
              control={control}
              name={`terms.${index}.name`}
              label="Term name"
              kind="name"
              className="flex-1"
            />
            <IconButton
              label={`Remove term ${index + 1}`}
              icon="trash-outline"
              variant="ghost"
              className="mt-6.5 -mr-2"
              onPress={() => remove(index)}
            />
          </View>
          <View className="flex-row gap-2">
            <MomentField
              control={control}
              name={`terms.${index}.from`}
              label="First day"
              mode="date"
              className="flex-1"
            />
            <MomentField control={control} name={`terms.${index}.to`} label="Last day" mode="date" className="flex-1" />
          </View>
        </Card>
      ))}
      <Button variant="plain" icon="add" label="Add a term" onPress={addTerm} />
    </Section>
  );
}
