import { skillHasHistory } from "../queries";
import { rowsOf, type Tables, type TablesDraft } from "../tables";
import type { Effects } from "./effect";

function after(siblings: readonly { order: number }[]): number {
  return Math.max(-1, ...siblings.map((sibling) => sibling.order)) + 1;
}

function orderInLevel(tables: Tables, levelId: string, skillId: string): number {
  const siblings = rowsOf(tables, "skills").filter((skill) => skill.levelId === levelId);
  return siblings.find((skill) => skill.id === skillId)?.order ?? after(siblings);
}

function reorder(draft: TablesDraft, name: "levels" | "skills", ids: string[]): void {
  for (const [order, id] of ids.entries()) draft.patch(name, id, { order });
}

export const curriculumEffects: Effects = {
  createDiscipline: (draft, { body }, { id }) => draft.put("disciplines", { ...body, id }),
  renameDiscipline: (draft, { params, body }) => draft.patch("disciplines", params.id, body),
  deleteDiscipline: (draft, { params }) => draft.remove("disciplines", params.id),
  orderLevels: (draft, { body }) => reorder(draft, "levels", body.ids),

  createLevel(draft, { body }, { id }) {
    const siblings = rowsOf(draft.tables, "levels").filter((level) => level.disciplineId === body.disciplineId);
    draft.put("levels", { ...body, id, order: after(siblings) });
  },
  renameLevel: (draft, { params, body }) => draft.patch("levels", params.id, body),
  deleteLevel: (draft, { params }) => draft.remove("levels", params.id),
  orderSkills: (draft, { body }) => reorder(draft, "skills", body.ids),

  createSkill: (draft, { body }, { id }) =>
    draft.put("skills", { ...body, id, archived: false, order: orderInLevel(draft.tables, body.levelId, id) }),
  updateSkill: (draft, { params: { id }, body }) =>
    draft.patch("skills", id, body.levelId ? { ...body, order: orderInLevel(draft.tables, body.levelId, id) } : body),
  deleteSkill(draft, { params: { id } }) {
    if (skillHasHistory(draft.tables, id)) draft.patch("skills", id, { archived: true });
    else draft.remove("skills", id);
  },
};
