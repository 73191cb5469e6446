import { randomUUID } from "node:crypto";
import { type Member, nameKey, newMemberSchema, STANCE_LABELS } from "@rollaway/contracts";
import { saveRows } from "../../db/bulk";
import { parentLinks } from "../../db/schema/members";
import type { Scope } from "../../lib/context";
import { addToGroup } from "../../lib/maps";
import { resetScopes } from "../access.service";
import { listMembers } from "../member-read.service";
import { ATHLETE_HEADER_ALIASES, ATHLETE_NAME_FIELDS, buildMember, saveMembers } from "./athletes";
import { createRecordId } from "./identity";
import type { Importer, SaveChanges } from "./importer";
import { mergeFields } from "./merge";
import { type PreviewBuilder, RowError, truncateText } from "./preview";
import { matchEmailColumns } from "./roster-columns";
import { matchRoster, type RosterMatch } from "./roster-matching";
import { type ParentInput, PROFILE_LABELS, type RosterRow, readRosterRows } from "./roster-rows";

/** The names and children that the sheet gives for one parent e-mail address. `row` is its first row. */
interface SheetParent {
  row: number;
  email: string;
  names: string[];
  children: Set<Member>;
}

interface RosterPlan {
  academyId: string;
  preview: PreviewBuilder;
  added: Member[];
  changed: Member[];
  links: (typeof parentLinks.$inferInsert)[];
  athleteNameByEmail: Map<string | null, string>;
  sheetParentsByEmail: Map<string, SheetParent>;
}

const WAS_REMOVED = "Was removed from the academy. To bring them back, add them under Members";

export function groupParentsByAthleteId(members: Member[]): Map<string, Member[]> {
  const parents = new Map<string, Member[]>();
  for (const member of members) {
    for (const athleteId of member.athleteIds) addToGroup(parents, athleteId, member);
  }
  return parents;
}

/** Gives each group the academy's spelling, or else the sheet's first, so that "park team" isn't a second group. */
function normalizeGroups(rows: RosterRow[], members: Member[]): RosterRow[] {
  const names = new Set([...members, ...rows].flatMap(({ groups = [] }) => groups));
  const spellings = new Map([...names].reverse().map((name) => [nameKey(name), name]));
  return rows.map((row) => ({ ...row, groups: row.groups?.map((name) => spellings.get(nameKey(name)) ?? name) }));
}

function reserveAthleteEmail(plan: RosterPlan, { email, displayName }: Member, match: RosterMatch): void {
  if (!email) return;
  if ([...match.parents, ...(match.athlete?.parents ?? [])].some((parent) => parent.email === email)) {
    throw new RowError(`${displayName} and their parent can't both use ${email}.`);
  }
  const ownerName = plan.athleteNameByEmail.get(email);
  if (ownerName && email !== match.athlete?.email) {
    throw new RowError(`${ownerName} already uses ${email}. A family's address goes under Parent e-mail.`);
  }
  plan.athleteNameByEmail.set(email, displayName);
}

function planNewAthlete(plan: RosterPlan, match: RosterMatch): Member {
  const { row, displayName, removed, externalId, hasNamesake } = match;
  const email = removed ? undefined : match.email;
  const id = createRecordId(plan.academyId, externalId);
  const defaults = buildMember({ id, role: "athlete", displayName, email: email ?? null });
  const { merged: athlete } = mergeFields(defaults, { ...match, email }, PROFILE_LABELS);
  if (removed) athlete.status = "removed";
  reserveAthleteEmail(plan, athlete, match);
  plan.added.push(athlete);
  plan.preview.addLine(
    { row, noun: "athlete", outcome: "added", title: displayName },
    athlete.birthYear && `Born ${athlete.birthYear}`,
    athlete.stance !== "n/a" && STANCE_LABELS[athlete.stance],
    athlete.groups.join(", "),
    email,
    athlete.doNotFilm && "Do not film",
    removed && "Removed",
    hasNamesake && "Shares a name with another athlete",
  );
  return athlete;
}

/** Returns the athlete as they will be saved, or undefined if the row is skipped. */
function planAthlete(plan: RosterPlan, match: RosterMatch): Member | undefined {
  const { row, athlete } = match;
  if (!athlete) return planNewAthlete(plan, match);
  const line = { row, noun: "athlete", title: athlete.displayName } as const;
  if (athlete.status === "removed") {
    plan.preview.addLine({ ...line, outcome: "skipped" }, WAS_REMOVED);
    return undefined;
  }
  // Once an invite has been sent, only its recipient decides the address.
  const email = athlete.hasLogin || athlete.invitedAt ? undefined : match.email;
  const { merged, changes, outcome } = mergeFields(athlete, { ...match, email }, PROFILE_LABELS);
  reserveAthleteEmail(plan, merged, match);
  if (outcome === "changed") plan.changed.push(merged);
  plan.preview.addLine({ ...line, outcome }, ...changes);
  return merged;
}

function addSheetParent(plan: RosterPlan, { row, email, displayName }: ParentInput, child: Member): void {
  const parent: SheetParent = plan.sheetParentsByEmail.get(email) ?? { row, email, names: [], children: new Set() };
  if (displayName) parent.names.push(displayName);
  parent.children.add(child);
  plan.sheetParentsByEmail.set(email, parent);
}

/** Links `parent` to those of `children` that aren't linked yet, and returns their names as a list. */
function planLinks(plan: RosterPlan, parent: Member, children: Set<Member>): string {
  const newChildren = [...children].filter(({ id }) => !parent.athleteIds.includes(id));
  const athleteIds = [...parent.athleteIds, ...newChildren.map(({ id }) => id)];
  if (!newMemberSchema.shape.athleteIds.safeParse(athleteIds).success) {
    throw new RowError(`${parent.email} would be the parent of ${athleteIds.length} athletes, which is too many.`);
  }
  plan.links.push(...newChildren.map(({ id }) => ({ parentId: parent.id, athleteId: id })));
  return newChildren.map((child) => child.displayName).join(", ");
}

function planNewParent(plan: RosterPlan, { row, email, names, children }: SheetParent): void {
  const displayName = names[0] ?? truncateText(email.replace(/@.*/, ""));
  const parent = buildMember({ id: randomUUID(), role: "parent", email, displayName });
  const childNames = planLinks(plan, parent, children);
  plan.added.push(parent);
  const line = { row, noun: "parent", outcome: "added", title: displayName } as const;
  plan.preview.addLine(line, email, `Will be linked to ${childNames}`);
}

function planSavedParent(plan: RosterPlan, { row, email, names, children }: SheetParent, parent: Member): void {
  if (parent.status === "removed") {
    plan.preview.addLine({ row, noun: "parent", outcome: "skipped", title: parent.displayName }, WAS_REMOVED);
    return;
  }
  const childNames = planLinks(plan, parent, children);
  // A parent who has a login chose their own name.
  const displayName = parent.hasLogin || names.includes(parent.displayName) ? undefined : names[0];
  const { merged, changes } = mergeFields(parent, { displayName }, { displayName: "Name" });
  if (childNames) changes.push(`Now also linked to ${childNames}`);
  const outcome = changes.length > 0 ? "changed" : "unchanged";
  if (outcome === "changed") plan.changed.push(merged);
  plan.preview.addLine({ row, noun: "parent", outcome, title: merged.displayName }, email, ...changes);
}

async function planRoster(scope: Scope, rows: RosterRow[], preview: PreviewBuilder): Promise<SaveChanges> {
  const { academyId } = scope.actor;
  const members = await listMembers(scope);
  const currentMembers = members.filter(({ status }) => status !== "removed");
  const parentsByAthleteId = groupParentsByAthleteId(members);
  const athletes = members
    .filter(({ role }) => role === "athlete")
    .map((athlete) => ({ ...athlete, parents: parentsByAthleteId.get(athlete.id) ?? [] }));
  const currentAthletes = currentMembers.filter(({ role }) => role === "athlete");
  const plan: RosterPlan = {
    academyId,
    preview,
    added: [],
    changed: [],
    links: [],
    athleteNameByEmail: new Map(currentAthletes.map(({ email, displayName }) => [email, displayName])),
    sheetParentsByEmail: new Map(),
  };

  const matches = await matchRoster(normalizeGroups(rows, currentAthletes), athletes, academyId, preview);
  await preview.forEachRow(matches, (match) => {
    const child = planAthlete(plan, match);
    if (!child) return;
    for (const parent of match.parents) addSheetParent(plan, parent, child);
  });

  // Current members come last, so they override a removed member with the same address.
  const savedParents = [...members, ...currentMembers].filter(({ role }) => role === "parent");
  const savedParentsByEmail = new Map(savedParents.map((parent) => [parent.email, parent]));
  await preview.forEachRow(plan.sheetParentsByEmail.values(), (sheetParent) => {
    const saved = savedParentsByEmail.get(sheetParent.email);
    if (saved) planSavedParent(plan, sheetParent, saved);
    else planNewParent(plan, sheetParent);
  });

  return async (write) => {
    const changedParentIds = plan.changed.filter(({ role }) => role === "parent").map(({ id }) => id);
    await resetScopes(write.db, changedParentIds);
    await saveMembers(write, plan.added, plan.changed);
    await saveRows(write.db, parentLinks, plan.links);
  };
}

export const rosterImporter: Importer<"roster"> = {
  requiredFields: [ATHLETE_NAME_FIELDS],
  matchByPosition: matchEmailColumns,
  headerAliases: {
    ...ATHLETE_HEADER_ALIASES,
    stance: ["footedness", "regular or goofy", "regular/goofy"],
    groups: ["group", "class", "classes", "team", "teams", "squad", "crew"],
    parent: ["parent first name", "parent or guardian"],
    parentEmail: ["parent or guardian e-mail", "contact e-mail", "family e-mail"],
    secondParent: ["second parent first name", "other parent", "parent"],
    secondParentEmail: ["other parent e-mail", "e-mail 2", "parent e-mail"],
    doNotFilm: ["no filming", "no video"],
  },
  templateRows: [
    {
      athlete: "Mia Example",
      birthYear: "2016",
      stance: "Goofy",
      groups: "Saturday beginners",
      parent: "Alex Example",
      parentEmail: "alex@example.com",
      secondParent: "Chris Example",
      secondParentEmail: "chris@example.com",
    },
    {
      athlete: "Leo Example",
      birthYear: "2013",
      stance: "Regular",
      groups: "Park team; Holiday camp",
      parent: "Alex Example",
      parentEmail: "alex@example.com",
    },
  ],
  async parseRows(readers, preview) {
    const rows = await readRosterRows(readers, preview);
    return (scope) => planRoster(scope, rows, preview);
  },
};
