import { randomUUID } from "node:crypto";
import { nameKey, type Role } from "@rollaway/contracts";
import { users } from "../../apps/api/src/db/schema/accounts";
import { disciplines, levels, skills } from "../../apps/api/src/db/schema/curriculum";
import { athleteProfiles, members, parentLinks } from "../../apps/api/src/db/schema/members";
import type { AcademyWrite } from "../../apps/api/src/lib/context";
import { hashPassword } from "../../apps/api/src/services/account.service";
import type { Blueprint } from "./blueprint";
import { pick } from "./random";

export interface People {
  staffIds: string[];
  athleteIds: string[];
}

export async function insertPeople({ db, stamp, now }: AcademyWrite, blueprint: Blueprint): Promise<People> {
  const passwordHash = await hashPassword(blueprint.password);

  async function insertMembers(
    people: { name: string; email?: string }[],
    roleAt: (index: number) => Role,
  ): Promise<string[]> {
    const rows = people.map(({ name, email }, index) => ({
      id: randomUUID(),
      userId: email && randomUUID(),
      role: roleAt(index),
      displayName: name,
      email,
    }));
    const accounts = rows.flatMap(({ userId, email, displayName }) =>
      email ? { id: userId, email, displayName, passwordHash, createdAt: now } : [],
    );
    if (accounts.length > 0) await db.insert(users).values(accounts);
    await db.insert(members).values(rows.map((row) => ({ ...stamp, ...row, status: "active" as const })));
    return rows.map((row) => row.id);
  }

  const staffIds = await insertMembers(blueprint.staff, (index) => (index === 0 ? "admin" : "coach"));
  const athleteIds = await insertMembers(blueprint.athletes, () => "athlete");
  const parentIds = await insertMembers(blueprint.parents, () => "parent");
  await db.insert(athleteProfiles).values(
    blueprint.athletes.map(({ birthYear, group }, index) => ({
      memberId: pick(athleteIds, index),
      birthYear,
      stance: pick(["regular", "goofy", "regular"] as const, index),
      groups: [pick(blueprint.groups, group).name],
    })),
  );
  await db
    .insert(parentLinks)
    .values(
      blueprint.parents.flatMap(({ children }, index) =>
        children.map((child) => ({ parentId: pick(parentIds, index), athleteId: pick(athleteIds, child) })),
      ),
    );
  return { staffIds, athleteIds };
}

/** Returns each discipline's skill ids in teaching order. */
export async function insertCurriculum({ db, stamp }: AcademyWrite, blueprint: Blueprint): Promise<string[][]> {
  const named = (name: string) => ({ ...stamp, id: randomUUID(), name, nameKey: nameKey(name) });
  const skillIds: string[][] = [];
  for (const plan of blueprint.disciplines) {
    const discipline = named(plan.name);
    const levelRows = plan.levels.map((level, order) => ({ ...named(level.name), disciplineId: discipline.id, order }));
    const skillRows = plan.levels.flatMap((level, index) =>
      level.skills.map(([name, description], order) => ({
        ...named(name),
        levelId: pick(levelRows, index).id,
        description,
        order,
      })),
    );
    await db.insert(disciplines).values(discipline);
    await db.insert(levels).values(levelRows);
    await db.insert(skills).values(skillRows);
    skillIds.push(skillRows.map((skill) => skill.id));
  }
  return skillIds;
}
