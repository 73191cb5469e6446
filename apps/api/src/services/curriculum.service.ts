import { randomUUID } from "node:crypto";
import {
  ApiError,
  fieldError,
  isReachable,
  type NewSkill,
  type SkillChanges,
  THRESHOLD_MESSAGE,
} from "@rollaway/contracts";
import { and, eq, isNotNull, or } from "drizzle-orm";
import { competitions } from "../db/schema/competitions";
import { disciplines, levels, skills } from "../db/schema/curriculum";
import { skillStatuses } from "../db/schema/mastery";
import type { Write } from "../lib/context";
import { getDiscipline, getLevel, getSkill } from "./curriculum-read.service";
import {
  claimName,
  DISCIPLINE,
  hide,
  LEVEL,
  nextOrder,
  reorder,
  requireNoChildren,
  SKILL,
} from "./curriculum-tree.service";

export async function createDiscipline(
  write: Write,
  { id = randomUUID(), name }: { id?: string; name: string },
): Promise<string> {
  const named = await claimName(write, DISCIPLINE, { id, parentId: write.stamp.academyId, name });
  await write.db.insert(disciplines).values({ ...write.stamp, ...named, id });
  return id;
}

export async function renameDiscipline(write: Write, id: string, name: string): Promise<void> {
  await getDiscipline(write, id);
  const named = await claimName(write, DISCIPLINE, { id, parentId: write.stamp.academyId, name });
  await write.db
    .update(disciplines)
    .set({ ...write.stamp, ...named })
    .where(eq(disciplines.id, id));
}

export async function deleteDiscipline(write: Write, id: string): Promise<void> {
  await getDiscipline(write, id);
  await requireNoChildren(write, LEVEL, id);
  if ((await write.db.$count(competitions, eq(competitions.disciplineId, id))) > 0) {
    throw new ApiError("conflict", "This discipline still has competitions, so it can't be deleted.");
  }
  await hide(write, DISCIPLINE, id);
}

export async function orderLevels(write: Write, disciplineId: string, ids: string[]): Promise<void> {
  await getDiscipline(write, disciplineId);
  await reorder(write, LEVEL, disciplineId, ids);
}

export async function createLevel(
  write: Write,
  { id = randomUUID(), disciplineId, name }: { id?: string; disciplineId: string; name: string },
): Promise<string> {
  await getDiscipline(write, disciplineId);
  const named = await claimName(write, LEVEL, { id, parentId: disciplineId, name });
  const order = await nextOrder(write, LEVEL, disciplineId);
  await write.db.insert(levels).values({ ...write.stamp, ...named, id, disciplineId, order });
  return id;
}

export async function renameLevel(write: Write, id: string, name: string): Promise<void> {
  const level = await getLevel(write, id);
  const named = await claimName(write, LEVEL, { id, parentId: level.disciplineId, name });
  await write.db
    .update(levels)
    .set({ ...write.stamp, ...named })
    .where(eq(levels.id, id));
}

export async function deleteLevel(write: Write, id: string): Promise<void> {
  await getLevel(write, id);
  await requireNoChildren(write, SKILL, id);
  await hide(write, LEVEL, id);
}

export async function orderSkills(write: Write, levelId: string, ids: string[]): Promise<void> {
  await getLevel(write, levelId);
  await reorder(write, SKILL, levelId, ids);
}

export async function createSkill(write: Write, { id = randomUUID(), ...skill }: NewSkill): Promise<string> {
  await getLevel(write, skill.levelId);
  const named = await claimName(write, SKILL, { id, parentId: skill.levelId, name: skill.name });
  const order = await nextOrder(write, SKILL, skill.levelId);
  await write.db.insert(skills).values({ ...write.stamp, ...skill, ...named, id, order });
  return id;
}

export async function updateSkill(write: Write, id: string, changes: SkillChanges): Promise<void> {
  const before = await getSkill(write, id);
  const skill = { ...before, ...changes };
  if (!isReachable(skill)) throw fieldError("bad_input", "masteryLandings", THRESHOLD_MESSAGE);
  if (skill.levelId !== before.levelId) {
    await getLevel(write, skill.levelId);
    skill.order = await nextOrder(write, SKILL, skill.levelId);
  }
  const named = await claimName(write, SKILL, { id, parentId: skill.levelId, name: skill.name });
  await write.db
    .update(skills)
    .set({ ...write.stamp, ...skill, ...named })
    .where(eq(skills.id, id));
  // Devices hold only as many outcomes as the old window needed.
  if (skill.masteryWindow > before.masteryWindow)
    await write.db.update(skillStatuses).set(write.stamp).where(eq(skillStatuses.skillId, id));
}

export async function deleteSkill(write: Write, id: string): Promise<void> {
  const { db, stamp } = write;
  await getSkill(write, id);
  await db
    .update(skills)
    .set({ ...stamp, archived: true })
    .where(eq(skills.id, id));
  const withHistory = and(
    eq(skillStatuses.skillId, id),
    or(isNotNull(skillStatuses.lastTriedOn), isNotNull(skillStatuses.updatedAt)),
  );
  if ((await db.$count(skillStatuses, withHistory)) === 0) await hide(write, SKILL, id);
}
