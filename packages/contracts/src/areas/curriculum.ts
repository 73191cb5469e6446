import { DEFAULT_THRESHOLD, MAX_MASTERY_WINDOW, type Threshold } from "@rollaway/progress";
import { z } from "zod";
import { collectionById } from "../collection";
import { byId, type Endpoints, emptySchema, itemOf, listOf } from "../endpoint";
import { idList, idSchema, nameText, optionalText, wholeNumber } from "../fields";
import { ADMINS, ROLES } from "../roles";

export const THRESHOLD_MESSAGE = "Landings can't be more than the attempts they are counted in.";

export function isReachable(threshold: Threshold): boolean {
  return threshold.masteryLandings <= threshold.masteryWindow;
}

export const disciplineNameSchema = z.object({ name: nameText("Discipline") });
export const levelNameSchema = z.object({ name: nameText("Level") });

export const skillFieldsSchema = z.object({
  levelId: idSchema,
  name: nameText("Skill name"),
  description: optionalText("Description", 2000),
  masteryLandings: wholeNumber("Landings", 1, MAX_MASTERY_WINDOW),
  masteryWindow: wholeNumber("Attempts", 1, MAX_MASTERY_WINDOW),
});

const { description, masteryLandings, masteryWindow } = skillFieldsSchema.shape;

const newSkillSchema = skillFieldsSchema
  .extend({
    id: idSchema.optional(),
    description: description.default(""),
    masteryLandings: masteryLandings.default(DEFAULT_THRESHOLD.masteryLandings),
    masteryWindow: masteryWindow.default(DEFAULT_THRESHOLD.masteryWindow),
  })
  .refine(isReachable, { path: ["masteryLandings"], message: THRESHOLD_MESSAGE });
export type NewSkill = z.infer<typeof newSkillSchema>;

const skillChangesSchema = skillFieldsSchema.extend({ archived: z.boolean() }).partial();
export type SkillChanges = z.infer<typeof skillChangesSchema>;

const orderSchema = z.object({ ids: idList(10_000) });

const disciplineSchema = z.object({ id: z.string(), name: z.string() });
export type Discipline = z.infer<typeof disciplineSchema>;

const levelSchema = z.object({ id: z.string(), disciplineId: z.string(), name: z.string(), order: z.number() });
export type Level = z.infer<typeof levelSchema>;

const skillSchema = z.object({
  id: z.string(),
  levelId: z.string(),
  name: z.string(),
  description: z.string(),
  order: z.number(),
  masteryLandings: z.number(),
  masteryWindow: z.number(),
  archived: z.boolean(),
});
export type Skill = z.infer<typeof skillSchema>;

export const curriculumCollections = {
  disciplines: collectionById(disciplineSchema),
  levels: collectionById(levelSchema),
  skills: collectionById(skillSchema),
};

export const curriculumEndpoints = {
  listDisciplines: {
    method: "GET",
    path: "/disciplines",
    summary: "List disciplines",
    access: ROLES,
    reply: listOf(disciplineSchema),
  },
  createDiscipline: {
    method: "POST",
    path: "/disciplines",
    summary: "Add a discipline",
    access: ADMINS,
    body: disciplineNameSchema.extend({ id: idSchema.optional() }),
    reply: itemOf(disciplineSchema),
    status: 201,
  },
  renameDiscipline: {
    method: "PATCH",
    path: "/disciplines/:id",
    summary: "Rename a discipline",
    access: ADMINS,
    params: byId,
    body: disciplineNameSchema,
    reply: itemOf(disciplineSchema),
  },
  deleteDiscipline: {
    method: "DELETE",
    path: "/disciplines/:id",
    summary: "Delete a discipline that has no levels",
    access: ADMINS,
    params: byId,
    reply: emptySchema,
  },
  orderLevels: {
    method: "PUT",
    path: "/disciplines/:id/order",
    summary: "Reorder a discipline's levels",
    access: ADMINS,
    params: byId,
    body: orderSchema,
    reply: emptySchema,
  },
  listLevels: { method: "GET", path: "/levels", summary: "List levels", access: ROLES, reply: listOf(levelSchema) },
  createLevel: {
    method: "POST",
    path: "/levels",
    summary: "Add a level",
    access: ADMINS,
    body: levelNameSchema.extend({ id: idSchema.optional(), disciplineId: idSchema }),
    reply: itemOf(levelSchema),
    status: 201,
  },
  renameLevel: {
    method: "PATCH",
    path: "/levels/:id",
    summary: "Rename a level",
    access: ADMINS,
    params: byId,
    body: levelNameSchema,
    reply: itemOf(levelSchema),
  },
  deleteLevel: {
    method: "DELETE",
    path: "/levels/:id",
    summary: "Delete a level that has no skills",
    access: ADMINS,
    params: byId,
    reply: emptySchema,
  },
  orderSkills: {
    method: "PUT",
    path: "/levels/:id/order",
    summary: "Reorder a level's skills",
    access: ADMINS,
    params: byId,
    body: orderSchema,
    reply: emptySchema,
  },
  listSkills: { method: "GET", path: "/skills", summary: "List skills", access: ROLES, reply: listOf(skillSchema) },
  createSkill: {
    method: "POST",
    path: "/skills",
    summary: "Add a skill",
    access: ADMINS,
    body: newSkillSchema,
    reply: itemOf(skillSchema),
    status: 201,
  },
  updateSkill: {
    method: "PATCH",
    path: "/skills/:id",
    summary: "Change or restore a skill",
    access: ADMINS,
    params: byId,
    body: skillChangesSchema,
    reply: itemOf(skillSchema),
  },
  deleteSkill: {
    method: "DELETE",
    path: "/skills/:id",
    summary: "Delete a skill, or archive it if it has history",
    access: ADMINS,
    params: byId,
    reply: emptySchema,
  },
} as const satisfies Endpoints;
