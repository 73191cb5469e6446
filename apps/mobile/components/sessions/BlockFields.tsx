import type { ReactElement } from "react";
import { type Control, useFieldArray, useWatch } from "react-hook-form";
import { View } from "react-native";
import { useNames } from "../../hooks/useNames";
import { BLANK_BLOCK, type Plan, type PlanInput } from "../../lib/sessionPlan";
import { SkillPicker } from "../curriculum/SkillPicker";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { NumberField, TextField } from "../ui/Field";
import { Menu } from "../ui/Menu";
import { PickedField } from "../ui/PickedField";
import { moveItems } from "../ui/Reorderable";
import { Heading } from "../ui/Text";
import { SkillIdeas } from "./SkillIdeas";

export function BlockFields({ control }: { control: Control<PlanInput, unknown, Plan> }): ReactElement {
  const names = useNames();
  const { fields, append, update, move, remove } = useFieldArray({ control, name: "blocks" });
  const [blocks, athleteIds] = useWatch({ control, name: ["blocks", "athleteIds"] });

  function addSkill(skillId: string): void {
    const emptyIndex = blocks.findIndex((block) => block.skillIds.length === 0);
    const block = { ...BLANK_BLOCK, ...blocks[emptyIndex], skillIds: [skillId] };
    if (emptyIndex < 0) append(block, { shouldFocus: false });
    else update(emptyIndex, block);
  }

  return (
    <>
      <SkillIdeas
        athleteIds={athleteIds}
        plannedSkillIds={blocks.flatMap((block) => block.skillIds)}
        onAdd={addSkill}
      />
      {fields.map((field, index) => {
        const title = `Block ${index + 1}`;
        return (
          <Card key={field.id} role="group" aria-label={title}>
            <View className="-my-2 -mr-3 flex-row items-center justify-between">
              <Heading>{title}</Heading>
              <Menu
                title={title}
                items={[
                  ...moveItems(index, fields.length, (to) => move(index, to)),
                  { title: "Remove block", icon: "trash-outline", tone: "danger", onPress: () => remove(index) },
                ]}
              />
            </View>
            <PickedField
              control={control}
              name={`blocks.${index}.skillIds`}
              label="Skills"
              action="Choose skills"
              picker={SkillPicker}
              nameOf={names.skill}
            />
            <NumberField
              control={control}
              name={`blocks.${index}.targetAttempts`}
              label="Target attempts"
              hint="For each athlete, on each skill."
            />
            <TextField
              control={control}
              name={`blocks.${index}.notes`}
              label="Block notes"
              placeholder="Only coaches see these"
            />
          </Card>
        );
      })}
      <Button
        variant="plain"
        icon="add"
        label="Add block"
        onPress={() => append(BLANK_BLOCK, { shouldFocus: false })}
      />
    </>
  );
}
