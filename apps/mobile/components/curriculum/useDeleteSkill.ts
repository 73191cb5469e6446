import type { Skill } from "@rollaway/contracts";
import { useTables } from "../../hooks/useRows";
import { useAppDispatch } from "../../hooks/useStore";
import { skillHasHistory } from "../../store/queries";
import { enqueue } from "../../store/queue";
import { useConfirm } from "../ui/Confirm";

export function useDeleteSkill(): (skill: Skill) => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const tables = useTables();
  return async ({ id, name }) => {
    const question = skillHasHistory(tables, id)
      ? {
          title: `Archive ${name}?`,
          detail: "Athletes have worked on it, so it stays in their history and is hidden from planning.",
          action: "Archive",
        }
      : { title: `Delete ${name}?`, detail: "Nobody has attempted it yet.", action: "Delete" };
    if (await confirm(question)) dispatch(enqueue("deleteSkill", { params: { id } }));
  };
}
