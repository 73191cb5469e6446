import { randomUUID } from "node:crypto";
import { type Member, nameKey, newMemberSchema, STANCE_LABELS } from "@rollaway/contracts";
import { saveRows } from "../../db/bulk";
import { parentLinks } from "../../db/schema/members";
import type { Scope } from "../../lib/context";
import { fileUnder } from "../../lib/maps";
import { resetScopes } from "../access.service";
import { listMembers } from "../member-read.service";
import { ATHLETE_HEADERS, ATHLETE_NAME, newMember, saveMembers } from "./athletes";
import { idFor } from "./identity";
import type { Importer, Save } from "./importer";
import { merge, type Review, RowProblem } from "./review";
import { type Match, matchRoster } from "./roster-matching";
import { type ParentMention, PROFILE_LABELS, type RosterRow, readRoster } from "./roster-rows";

interface RosterPlan {
  academyId: string;
  review: Review;
  added: Member[];
  changed: Member[];
  links: (typeof parentLinks.$inferInsert)[];
  /** The name of the athlete at each address. */
  addresses: Map<string | null, string>;
  /** The rows that name each parent's address. */
  mentions: Map<string, (ParentMention & { child: Member })[]>;
}

const WAS_REMOVED = "Was removed from the academy. To bring them back, add them under Members";

/** Each athlete's parents, removed ones too. */
export function parentsByChild(people: Member[]): Map<string, Member[]> {
  const parents = new Map<string, Member[]>();
  for (const person of people) for (const id of person.athleteIds) fileUnder(parents, id, person);
  return parents;
}

/** Spells each group as the academy does, or as the sheet first did, so that "park team" isn't a second group. */
function withGroupsRespelled(rows: RosterRow[], people: Member[]): RosterRow[] {
  const names = [...people, ...rows].flatMap(({ groups = [] }) => groups);
  const spellings = new Map(names.reverse().map((name) => [nameKey(name), name]));
  return rows.map((row) => ({ ...row, groups: row.groups?.map((name) => spellings.get(nameKey(name)) ?? name) }));
}

function claimAddress({ addresses }: RosterPlan, { email, displayName }: Member, match: Match): void {
  if (!email) return;
  if ([...match.parents, ...(match.athlete?.parents ?? [])].some((parent) => parent.email === email)) {
    throw new RowProblem(`${displayName} and their parent can't both use ${email}.`);
  }
  if (email !== match.athlete?.email && addresses.has(email)) {
    throw new RowProblem(`${addresses.get(email)} already uses ${email}. A family's address goes under Parent e-mail.`);
  }
  addresses.set(email, displayName);
}

function addAthlete(plan: RosterPlan, match: Match): Member {
  const { row, displayName, removed, reference, hasNamesake } = match;
  const email = removed ? undefined : match.email;
  const blank = newMember({ id: idFor(plan.academyId, reference), role: "athlete", displayName, email: email ?? null });
  const { merged: athlete } = merge(blank, { ...match, email }, PROFILE_LABELS);
  if (removed) athlete.status = "removed";
  claimAddress(plan, athlete, match);
  plan.added.push(athlete);
  plan.review.note(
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

function planAthlete(plan: RosterPlan, match: Match): Member | undefined {
  const { row, athlete } = match;
  if (!athlete) return addAthlete(plan, match);
  const line = { row, noun: "athlete", title: athlete.displayName } as const;
  if (athlete.status === "removed") return void plan.review.note({ ...line, outcome: "skipped" }, WAS_REMOVED);
  // An address that has been invited belongs to whoever holds the invite.
  const email = athlete.hasLogin || athlete.invitedAt ? undefined : match.email;
  const { merged, changes, outcome } = merge(athlete, { ...match, email }, PROFILE_LABELS);
  claimAddress(plan, merged, match);
  if (outcome === "changed") plan.changed.push(merged);
  plan.review.note({ ...line, outcome }, ...changes);
  return merged;
}

function planParent(plan: RosterPlan, { row, email }: ParentMention, saved: Member | undefined): void {
  if (saved?.status === "removed") {
    plan.review.note({ row, noun: "parent", outcome: "skipped", title: saved.displayName }, WAS_REMOVED);
    return;
  }
  const mentions = plan.mentions.get(email) ?? [];
  const names = mentions.flatMap(({ displayName }) => displayName ?? []);
  const parent =
    saved ??
    newMember({
      id: randomUUID(),
      role: "parent",
      email,
      displayName: names[0] ?? email.replace(/@.*/, "").slice(0, 80),
    });
  const linked = new Set(parent.athleteIds);
  const children = [...new Set(mentions.map(({ child }) => child))].filter(({ id }) => !linked.has(id));
  if (!newMemberSchema.shape.athleteIds.safeParse([...linked, ...children.map(({ id }) => id)]).success) {
    throw new RowProblem(
      `${email} would be the parent of ${linked.size + children.length} athletes, which is too many.`,
    );
  }
  // A parent who has joined chose their own name.
  const keepsName = parent.hasLogin || names.includes(parent.displayName);
  const { merged, changes } = merge(parent, { displayName: keepsName ? undefined : names[0] }, { displayName: "Name" });
  const outcome = saved ? (changes.length + children.length > 0 ? "changed" : "unchanged") : "added";
  if (outcome !== "unchanged") plan[outcome].push(merged);
  plan.links.push(...children.map(({ id }) => ({ parentId: parent.id, athleteId: id })));
  plan.review.note(
    { row, noun: "parent", outcome, title: merged.displayName },
    email,
    ...changes,
    children.length > 0 &&
      `${saved ? "Now also" : "Will be"} linked to ${children.map((child) => child.displayName).join(", ")}`,
  );
}

async function planRoster(scope: Scope, rows: RosterRow[], review: Review): Promise<Save> {
  const { academyId } = scope.actor;
  const people = await listMembers(scope);
  const current = people.filter(({ status }) => status !== "removed");
  const parentsOf = parentsByChild(people);
  const athletes = people
    .filter(({ role }) => role === "athlete")
    .map((athlete) => ({ ...athlete, parents: parentsOf.get(athlete.id) ?? [] }));
  const addresses = new Map(
    current.filter(({ role }) => role === "athlete").map(({ email, displayName }) => [email, displayName]),
  );
  const plan: RosterPlan = { academyId, review, addresses, added: [], changed: [], links: [], mentions: new Map() };

  review.eachRow(matchRoster(withGroupsRespelled(rows, current), athletes, academyId, review), (match) => {
    const child = planAthlete(plan, match);
    if (child) for (const parent of match.parents) fileUnder(plan.mentions, parent.email, { ...parent, child });
  });
  // Someone who was removed and then added again is found as they are now.
  const parents = new Map(
    [...people, ...current].filter(({ role }) => role === "parent").map((parent) => [parent.email, parent]),
  );
  review.eachRow(
    [...plan.mentions.values()].flatMap((mentions) => mentions.slice(0, 1)),
    (mention) => planParent(plan, mention, parents.get(mention.email)),
  );

  return async (write) => {
    await resetScopes(
      write.db,
      plan.changed.filter(({ role }) => role === "parent").map(({ id }) => id),
    );
    await saveMembers(write, plan.added, plan.changed);
    await saveRows(write.db, parentLinks, plan.links);
  };
}

export const rosterImporter: Importer<"roster"> = {
  required: [ATHLETE_NAME],
  otherHeaders: {
    ...ATHLETE_HEADERS,
    stance: ["footedness", "regular or goofy", "regular/goofy"],
    groups: ["group", "class", "classes", "team", "teams", "squad", "crew"],
    parent: ["parent first name", "parent or guardian"],
    parentEmail: ["parent or guardian e-mail", "contact e-mail", "family e-mail", "e-mail"],
    secondParent: ["second parent first name", "other parent", "parent"],
    secondParentEmail: ["other parent e-mail", "e-mail 2", "parent e-mail"],
    doNotFilm: ["no filming", "no video"],
  },
  examples: [
    {
      ...{ athlete: "Mia Example", birthYear: "2016", stance: "Goofy", groups: "Saturday beginners" },
      ...{ parent: "Alex Example", parentEmail: "alex@example.com" },
      ...{ secondParent: "Chris Example", secondParentEmail: "chris@example.com" },
    },
    {
      ...{ athlete: "Leo Example", birthYear: "2013", stance: "Regular", groups: "Park team; Holiday camp" },
      ...{ parent: "Alex Example", parentEmail: "alex@example.com" },
    },
  ],
  read(sheet, review) {
    const rows = readRoster(sheet, review);
    return (scope) => planRoster(scope, rows, review);
  },
};
