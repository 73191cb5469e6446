import * as curriculum from "../services/curriculum.service";
import {
  getDiscipline,
  getLevel,
  getSkill,
  listDisciplines,
  listLevels,
  listSkills,
} from "../services/curriculum-read.service";
import type { Router } from "./router";

export function curriculumRoutes({ on, write }: Router): void {
  on("listDisciplines", async (scope) => ({ items: await listDisciplines(scope) }));
  write(
    "createDiscipline",
    (tx, { body }) => curriculum.createDiscipline(tx, body),
    (scope, { id }) => getDiscipline(scope, id),
  );
  write(
    "renameDiscipline",
    (tx, { params, body }) => curriculum.renameDiscipline(tx, params.id, body.name),
    (scope, { params }) => getDiscipline(scope, params.id),
  );
  write("deleteDiscipline", (tx, { params }) => curriculum.deleteDiscipline(tx, params.id));
  write("orderLevels", (tx, { params, body }) => curriculum.orderLevels(tx, params.id, body.ids));

  on("listLevels", async (scope) => ({ items: await listLevels(scope) }));
  write(
    "createLevel",
    (tx, { body }) => curriculum.createLevel(tx, body),
    (scope, { id }) => getLevel(scope, id),
  );
  write(
    "renameLevel",
    (tx, { params, body }) => curriculum.renameLevel(tx, params.id, body.name),
    (scope, { params }) => getLevel(scope, params.id),
  );
  write("deleteLevel", (tx, { params }) => curriculum.deleteLevel(tx, params.id));
  write("orderSkills", (tx, { params, body }) => curriculum.orderSkills(tx, params.id, body.ids));

  on("listSkills", async (scope) => ({ items: await listSkills(scope) }));
  write(
    "createSkill",
    (tx, { body }) => curriculum.createSkill(tx, body),
    (scope, { id }) => getSkill(scope, id),
  );
  write(
    "updateSkill",
    (tx, { params, body }) => curriculum.updateSkill(tx, params.id, body),
    (scope, { params }) => getSkill(scope, params.id),
  );
  write("deleteSkill", (tx, { params }) => curriculum.deleteSkill(tx, params.id));
}
