import {
  disciplineNameSchema,
  fieldError,
  isReachable,
  levelNameSchema,
  nameKey,
  skillFieldsSchema,
  THRESHOLD_MESSAGE,
} from "@rollaway/contracts";
import { DEFAULT_THRESHOLD } from "@rollaway/progress";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { z } from "zod";
import { FormScreen } from "../../../components/navigation/FormScreen";
import { MissingScreen } from "../../../components/navigation/MissingScreen";
import { Card } from "../../../components/ui/Card";
import { ChipChoice } from "../../../components/ui/Chip";
import { useConfirm } from "../../../components/ui/Confirm";
import { NumberField, TextField } from "../../../components/ui/Field";
import { Heading, Text } from "../../../components/ui/Text";
import { useAppForm } from "../../../hooks/useAppForm";
import { useCurriculum } from "../../../hooks/useCurriculum";
import { useBack } from "../../../hooks/useNav";
import { useRow } from "../../../hooks/useRows";
import { useAppDispatch } from "../../../hooks/useStore";
import type { ScreenProps } from "../../../lib/routes";
import { enqueue } from "../../../store/queue";

// The discipline and level are entered by name, and are created with the skill if they don't exist.
const formSchema = skillFieldsSchema
  .omit({ levelId: true })
  .extend({ discipline: disciplineNameSchema.shape.name, level: levelNameSchema.shape.name })
  .refine(isReachable, { path: ["masteryLandings"], message: THRESHOLD_MESSAGE });

function findByName<Row extends { name: string }>(rows: readonly Row[] | undefined, name: string): Row | undefined {
  return rows?.find((row) => nameKey(row.name) === nameKey(name));
}

interface ExistingNamesProps {
  label: string;
  rows: readonly { name: string }[] | undefined;
  typed: string;
  onChoose(name: string): void;
}

function ExistingNames({ label, rows = [], typed, onChoose }: ExistingNamesProps): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <ChipChoice
      scrolls
      label={label}
      options={rows.map(({ name }) => ({ value: name, label: name }))}
      value={findByName(rows, typed)?.name}
      onChange={onChoose}
    />
  );
}

export function SkillForm({ route }: ScreenProps<"SkillForm">): ReactElement {
  const dispatch = useAppDispatch();
  const goBack = useBack();
  const confirm = useConfirm();
  const disciplines = useCurriculum();
  const skill = useRow("skills", route.params?.skillId);
  const startLevel = useRow("levels", skill?.levelId ?? route.params?.levelId);
  const startDiscipline = useRow("disciplines", startLevel?.disciplineId) ?? disciplines[0];

  async function saveSkill({
    discipline: disciplineName,
    level: levelName,
    ...fields
  }: z.output<typeof formSchema>): Promise<void> {
    const discipline = findByName(disciplines, disciplineName);
    const level = findByName(discipline?.levels, levelName);
    const siblings = level && [...level.skills, ...level.archivedSkills].filter(({ id }) => id !== skill?.id);
    const namesake = findByName(siblings, fields.name);
    if (namesake) {
      const question = {
        title: `Restore ${namesake.name}?`,
        detail: "This level has an archived skill of that name. Restoring it keeps its history.",
        action: "Restore",
        harmless: true,
      };
      if (skill || !namesake.archived || !(await confirm(question)))
        throw fieldError("conflict", "name", `${levelName} already has a skill with this name.`);
      dispatch(enqueue("updateSkill", { params: namesake, body: { archived: false } }));
    } else {
      const disciplineId = discipline?.id ?? dispatch(enqueue("createDiscipline", { body: { name: disciplineName } }));
      const levelId = level?.id ?? dispatch(enqueue("createLevel", { body: { disciplineId, name: levelName } }));
      const body = { ...fields, levelId };
      dispatch(skill ? enqueue("updateSkill", { params: skill, body }) : enqueue("createSkill", { body }));
    }
    goBack();
  }

  const parentNames = {
    discipline: startDiscipline?.name ?? "",
    level: startLevel?.name ?? disciplines[0]?.levels[0]?.name ?? "Level 1",
  };
  const form = useAppForm(
    formSchema,
    { name: "", description: "", ...DEFAULT_THRESHOLD, ...skill, ...parentNames },
    saveSkill,
  );
  const { control, watch, setValue } = form;
  if (route.params?.skillId && !skill) return <MissingScreen noun="skill" />;
  return (
    <FormScreen form={form} title={skill ? "Edit skill" : "New skill"} action="Save skill">
      <Card>
        <TextField control={control} name="name" label="Skill name" />
        <TextField
          control={control}
          name="description"
          label="Description"
          kind="notes"
          placeholder="What counts as landed?"
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="discipline"
          label="Discipline"
          kind="name"
          placeholder="Skateboarding, BMX, scooter…"
        />
        <ExistingNames
          label="Existing disciplines"
          rows={disciplines}
          typed={watch("discipline")}
          onChoose={(name) => setValue("discipline", name)}
        />
        <TextField control={control} name="level" label="Level" kind="name" />
        <ExistingNames
          label="Existing levels"
          rows={findByName(disciplines, watch("discipline"))?.levels}
          typed={watch("level")}
          onChoose={(name) => setValue("level", name)}
        />
      </Card>
      <Card>
        <View className="gap-1">
          <Heading>Mastery threshold</Heading>
          <Text tone="secondary">Rollaway suggests Mastered when this many of an athlete's latest attempts land.</Text>
        </View>
        <View className="flex-row gap-3">
          <NumberField control={control} name="masteryLandings" label="Landings" className="flex-1" />
          <NumberField control={control} name="masteryWindow" label="Of the last" className="flex-1" />
        </View>
      </Card>
    </FormScreen>
  );
}
