import { athleteProfileSchema, type Member, nameKey, nameText, newMemberSchema } from "@rollaway/contracts";
import { saveRows } from "../../db/bulk";
import { athleteProfiles, members } from "../../db/schema/members";
import type { Scope, Write } from "../../lib/context";
import { byId, fileUnder, groupBy } from "../../lib/maps";
import { readYear } from "../../lib/sheets/spellings";
import { listMembers } from "../member-read.service";
import type { Cells } from "./cells";
import { findByReference, hasOtherReference, idFor, looseKey } from "./identity";
import type { Save } from "./importer";
import { quoted, type Review, RowProblem } from "./review";

type AthleteField = "athlete" | "firstName" | "lastName" | "birthYear" | "athleteId";

const BIRTH_HEADERS = ["date of birth", "dob", "d.o.b.", "born", "birthday", "birthdate", "yob", "year born"];

export const ATHLETE_HEADERS: Record<AthleteField, string[]> = {
  athlete: ["name"],
  firstName: ["athlete first name", "first"],
  lastName: ["athlete last name", "last"],
  birthYear: ["athlete birth year", ...BIRTH_HEADERS.flatMap((header) => [header, `athlete ${header}`])],
  athleteId: ["athlete number", "athlete no", "membership number"],
};

export const ATHLETE_NAME: AthleteField[] = ["athlete", "firstName"];

export const personNameSchema = newMemberSchema.shape.displayName;
export const referenceSchema = nameText("An ID").overwrite(nameKey);

/** How a row says whom it is about. */
export interface AthleteMention {
  row: number;
  displayName: string;
  birthYear?: number | null;
  reference?: string;
}

/** A "Name" beside a "Surname" may be the first name or the whole one. */
export function joinNames(name = "", lastName = ""): string | undefined {
  const whole = nameKey(name).endsWith(` ${nameKey(lastName)}`) ? name : `${name} ${lastName}`.trim();
  const problem = name && lastName && personNameSchema.safeParse(whole).error?.issues[0]?.message;
  if (problem) throw new RowProblem(problem);
  return whole || undefined;
}

export function readMention(cells: Cells<AthleteField>): AthleteMention {
  const [whole, first, last] = (["athlete", "firstName", "lastName"] as const).map((field) =>
    cells.name(field, personNameSchema),
  );
  const isSurname = first && whole && !looseKey(whole).includes(looseKey(first));
  const displayName = first && (last || isSurname) ? joinNames(first, last ?? whole) : joinNames(whole ?? first, last);
  const reference = cells.known("athleteId", referenceSchema);
  if (displayName && !reference && !/\p{L}/u.test(displayName)) {
    throw new RowProblem(`${quoted(displayName)} isn't an athlete's name.`);
  }
  return {
    row: cells.row,
    displayName: displayName ?? cells.missing("athlete"),
    birthYear: cells.known("birthYear", athleteProfileSchema.shape.birthYear, readYear),
    reference,
  };
}

/** An ID under another name may come from a renumbered sheet, and following it would give a child to the wrong family. */
export function requireSameName(mention: AthleteMention, holder: { displayName: string }): void {
  if (looseKey(mention.displayName) === looseKey(holder.displayName)) return;
  throw new RowProblem(
    `This Athlete ID belongs to ${holder.displayName}, not ${mention.displayName}. Correct the name, or clear the ID.`,
  );
}

export function newMember(fields: Pick<Member, "id" | "role" | "displayName"> & Partial<Member>): Member {
  return {
    ...{ status: fields.email ? "invited" : "active", email: null, invitedAt: null, hasLogin: false, athleteIds: [] },
    ...{ birthYear: null, stance: "n/a", groups: [], doNotFilm: false },
    ...fields,
  };
}

export async function saveMembers({ db, stamp }: Write, added: Member[], changed: Member[] = []): Promise<void> {
  const rowsOf = (people: Member[]): (typeof members.$inferInsert)[] =>
    people.map(({ id, role, displayName, email, status }) => ({ ...stamp, id, role, displayName, email, status }));
  await saveRows(db, members, rowsOf(added));
  await saveRows(db, members, rowsOf(changed), ["id"]);
  const profiles = [...added, ...changed]
    .filter(({ role }) => role === "athlete")
    .map(({ id, birthYear, stance, groups, doNotFilm }) => ({ memberId: id, birthYear, stance, groups, doNotFilm }));
  await saveRows(db, athleteProfiles, profiles, ["memberId"]);
}

function likeliest(namesakes: Member[], { birthYear, reference }: AthleteMention): Member[] {
  const possible = namesakes.filter(
    (athlete) =>
      !hasOtherReference(athlete.id, reference) && (!birthYear || (athlete.birthYear ?? birthYear) === birthYear),
  );
  const preferences = [
    (athlete: Member) => athlete.birthYear === birthYear,
    (athlete: Member) => athlete.status !== "removed",
  ];
  return preferences.reduce((left, prefers) => (left.some(prefers) ? left.filter(prefers) : left), possible);
}

export interface AthleteFinder {
  /** Nothing for someone who isn't on the roster and isn't to be added. */
  find(mention: AthleteMention): Member | undefined;
  save: Save;
}

export const NOT_ON_ROSTER = "Not on the roster";

/** For sheets whose rows are about athletes who are expected to be on the roster already. */
export async function athleteFinder(scope: Scope, review: Review): Promise<AthleteFinder> {
  const { academyId } = scope.actor;
  const athletes = (await listMembers(scope)).filter(({ role }) => role === "athlete");
  const known = byId(athletes);
  const byName = groupBy(athletes, ({ displayName }) => looseKey(displayName));
  const added: Member[] = [];

  function addIfWanted({ row, displayName, birthYear = null, reference }: AthleteMention): Member | undefined {
    const who = birthYear ? `${displayName}, born ${birthYear},` : displayName;
    const answer = review.ask("newAthletes", `${who} in row ${row} isn't on the roster. What about names like this?`, [
      { value: "add", label: "Add them as athletes" },
      { value: "skip", label: "Leave their rows out" },
    ]);
    if (answer !== "add") return undefined;
    const athlete = newMember({ id: idFor(academyId, reference), role: "athlete", displayName, birthYear });
    added.push(athlete);
    known.set(athlete.id, athlete);
    fileUnder(byName, looseKey(displayName), athlete);
    review.note({ row, noun: "athlete", outcome: "added", title: displayName }, birthYear && `Born ${birthYear}`);
    return athlete;
  }

  return {
    save: (write) => saveMembers(write, added),
    find(mention) {
      const holder = findByReference(known, academyId, mention.reference);
      if (holder) requireSameName(mention, holder);
      const matches = holder ? [holder] : likeliest(byName.get(looseKey(mention.displayName)) ?? [], mention);
      if (matches.length < 2) return matches[0] ?? addIfWanted(mention);
      throw new RowProblem(cannotTell(mention, matches.length));
    },
  };
}

export function cannotTell({ displayName }: AthleteMention, count: number): string {
  return `${count} athletes are named ${displayName}, and this row doesn't say which is meant. Add their birth year, or their Athlete ID from an export.`;
}
