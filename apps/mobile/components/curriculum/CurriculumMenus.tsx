import { disciplineNameSchema, levelNameSchema } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { type DisciplineNode, type LevelNode, useCurriculum } from "../../hooks/useCurriculum";
import { useNav } from "../../hooks/useNav";
import { useRows } from "../../hooks/useRows";
import { useAppDispatch } from "../../hooks/useStore";
import { moved } from "../../lib/lists";
import { enqueue } from "../../store/queue";
import { Button } from "../ui/Button";
import { useConfirm } from "../ui/Confirm";
import { Menu, type MenuItem } from "../ui/Menu";
import { moveItems } from "../ui/Reorderable";
import { NameSheet, type Naming } from "./NameSheet";

function useNaming(): [sheet: ReactElement | undefined, ask: (naming: Naming) => void] {
  const [naming, setNaming] = useState<Naming>();
  return [naming && <NameSheet {...naming} onClose={() => setNaming(undefined)} />, setNaming];
}

function useDeleteItem(): (call: "deleteDiscipline" | "deleteLevel", row: { id: string; name: string }) => MenuItem {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return (call, { id, name }) => ({
    title: `Delete ${name}`,
    icon: "trash-outline",
    tone: "danger",
    async onPress() {
      if (await confirm({ title: `Delete ${name}?`, detail: "It is empty, so no history is lost.", action: "Delete" }))
        dispatch(enqueue(call, { params: { id } }));
    },
  });
}

export function DisciplineMenu({
  discipline,
  onAdded,
}: {
  discipline?: DisciplineNode;
  onAdded(id: string): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const disciplines = useCurriculum();
  const deleteItem = useDeleteItem();
  const [sheet, askName] = useNaming();
  const hasCompetitions = useRows("competitions").some(({ disciplineId }) => disciplineId === discipline?.id);
  const schema = disciplineNameSchema;
  const add = (): void =>
    askName({
      title: "New discipline",
      schema,
      name: "",
      siblings: disciplines,
      save: (body) => onAdded(dispatch(enqueue("createDiscipline", { body }))),
    });
  const rename = ({ id, name }: DisciplineNode): void =>
    askName({
      title: "Rename discipline",
      schema,
      name,
      siblings: disciplines.filter((other) => other.id !== id),
      save: (body) => dispatch(enqueue("renameDiscipline", { params: { id }, body })),
    });
  return (
    <>
      <Menu
        title="Curriculum"
        items={[
          { title: "Add a discipline", icon: "add", onPress: add },
          {
            title: "Use a starter curriculum",
            icon: "sparkles-outline",
            onPress: () => navigation.navigate("StarterCurricula"),
          },
          {
            title: "Import a spreadsheet",
            icon: "document-attach-outline",
            onPress: () => navigation.navigate("Import", { kind: "curriculum" }),
          },
          discipline && {
            title: `Rename ${discipline.name}`,
            icon: "create-outline",
            onPress: () => rename(discipline),
          },
          discipline?.levels.length === 0 && !hasCompetitions && deleteItem("deleteDiscipline", discipline),
        ]}
      />
      {sheet}
    </>
  );
}

export function LevelMenu({ discipline, level }: { discipline: DisciplineNode; level: LevelNode }): ReactElement {
  const dispatch = useAppDispatch();
  const deleteItem = useDeleteItem();
  const [sheet, askName] = useNaming();
  const order = discipline.levels.map(({ id }) => id);
  const index = order.indexOf(level.id);
  const rename = (): void =>
    askName({
      title: "Rename level",
      schema: levelNameSchema,
      name: level.name,
      siblings: discipline.levels.filter((other) => other !== level),
      save: (body) => dispatch(enqueue("renameLevel", { params: { id: level.id }, body })),
    });
  const move = (to: number): unknown =>
    dispatch(enqueue("orderLevels", { params: { id: discipline.id }, body: { ids: moved(order, index, to) } }));
  const isEmpty = level.skills.length + level.archivedSkills.length === 0;
  return (
    <>
      <Menu
        title={level.name}
        items={[
          { title: "Rename", icon: "create-outline", onPress: rename },
          ...moveItems(index, order.length, move),
          isEmpty && deleteItem("deleteLevel", level),
        ]}
      />
      {sheet}
    </>
  );
}

export function AddLevelButton({ discipline: { id, levels } }: { discipline: DisciplineNode }): ReactElement {
  const dispatch = useAppDispatch();
  const [sheet, askName] = useNaming();
  const add = (): void =>
    askName({
      title: "New level",
      schema: levelNameSchema,
      name: `Level ${levels.length + 1}`,
      siblings: levels,
      save: (body) => dispatch(enqueue("createLevel", { body: { ...body, disciplineId: id } })),
    });
  return (
    <>
      <Button variant="plain" icon="add" label="Add level" onPress={add} />
      {sheet}
    </>
  );
}
