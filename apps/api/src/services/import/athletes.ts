import { athleteProfileSchema, type Member, nameKey, nameText, newMemberSchema } from "@rollaway/contracts";
import { groupBy } from "@rollaway/progress";
import { saveRows } from "../../db/bulk";
import { athleteProfiles, members } from "../../db/schema/members";
import type { Scope, Write } from "../../lib/context";
import { addToGroup, indexById } from "../../lib/maps";
import { parseYear } from "../../lib/sheets/values";
import { listMembers } from "../member-read.service";
import { createRecordId, findByExternalId, getMatchKey, hasOtherExternalId } from "./identity";
import type { SaveChanges } from "./importer";
import { type PreviewBuilder, quoteText, RowError } from "./preview";
import type { RowReader } from "./row-reader";

type AthleteField = "athlete" | "firstName" | "lastName" | "birthYear" | "athleteId";

const BIRTH_HEADERS = ["date of birth", "dob", "d.o.b.", "born", "birthday", "birthdate", "yob", "year born"];

export const ATHLETE_HEADER_ALIASES: Record<AthleteField, string[]> = {
  athlete: ["name"],
  firstName: ["athlete first name", "first"],
  lastName: ["athlete last name", "last"],
  birthYear: ["athlete birth year", ...BIRTH_HEADERS.flatMap((header) => [header, `athlete ${header}`])],
  athleteId: ["athlete number", "athlete no", "membership number"],
};

export const ATHLETE_NAME_FIELDS: AthleteField[] = ["athlete", "firstName"];
export const NOT_ON_ROSTER = "Not on the roster";

export const personNameSchema = newMemberSchema.shape.displayName;
export const externalIdSchema = nameText("An ID").overwrite(nameKey);

/** The fields by which a row identifies an athlete. */
export interface AthleteInput {
  row: number;
  displayName: string;
  birthYear?: number | null;
  externalId?: string;
}

/** `name` may be a first name, or a full name that already ends with `lastName`. */
export function joinNames(name: string | undefined, lastName: string | undefined): string | undefined {
  if (!name || !lastName) return name ?? lastName;
  if (nameKey(name).endsWith(` ${nameKey(lastName)}`)) return name;
  const result = personNameSchema.safeParse(`${name} ${lastName}`);
  if (!result.success) throw new RowError(result.error.issues[0]?.message);
  return result.data;
}

function readDisplayName(reader: RowReader<AthleteField>): string | undefined {
  const name = reader.readName("athlete", personNameSchema);
  const firstName = reader.readName("firstName", personNameSchema);
  const lastName = reader.readName("lastName", personNameSchema);
  if (!firstName) return joinNames(name, lastName);
  if (!name || lastName) return joinNames(firstName, lastName);
  // Beside "First name", a "Name" column holds either the full name or the surname.
  return getMatchKey(name).includes(getMatchKey(firstName)) && name.includes(" ") ? name : joinNames(firstName, name);
}

export function readAthlete(reader: RowReader<AthleteField>): AthleteInput {
  const displayName = readDisplayName(reader) ?? reader.throwMissing("athlete");
  const externalId = reader.readOptional("athleteId", externalIdSchema);
  if (!externalId && !/\p{L}/u.test(displayName)) {
    throw new RowError(`${quoteText(displayName)} isn't an athlete's name.`);
  }
  const birthYear = reader.readOptional("birthYear", athleteProfileSchema.shape.birthYear, parseYear);
  return { row: reader.row, displayName, birthYear, externalId };
}

/** An id under another name may come from a renumbered sheet. Matching by it would link a child to the wrong family. */
export function requireSameName(input: AthleteInput, idOwner: { displayName: string }): void {
  if (getMatchKey(input.displayName) === getMatchKey(idOwner.displayName)) return;
  throw new RowError(
    `This Athlete ID belongs to ${idOwner.displayName}, not ${input.displayName}. Correct the name, or clear the ID.`,
  );
}

export function createAmbiguousNameError({ displayName }: AthleteInput, matchCount: number): RowError {
  return new RowError(
    `${matchCount} athletes are named ${displayName}, and this row doesn't say which is meant. Add their birth year, or their Athlete ID from an export.`,
  );
}

export function buildMember(fields: Pick<Member, "id" | "role" | "displayName"> & Partial<Member>): Member {
  return {
    status: fields.email ? "invited" : "active",
    email: null,
    invitedAt: null,
    hasLogin: false,
    athleteIds: [],
    birthYear: null,
    stance: "n/a",
    groups: [],
    doNotFilm: false,
    ...fields,
  };
}

export async function saveMembers({ db, stamp }: Write, added: Member[], changed: Member[] = []): Promise<void> {
  const toRows = (people: Member[]): (typeof members.$inferInsert)[] =>
    people.map(({ id, role, displayName, email, status }) => ({ ...stamp, id, role, displayName, email, status }));
  await saveRows(db, members, toRows(added));
  await saveRows(db, members, toRows(changed), ["id"]);
  const profiles = [...added, ...changed]
    .filter(({ role }) => role === "athlete")
    .map(({ id, birthYear, stance, groups, doNotFilm }) => ({ memberId: id, birthYear, stance, groups, doNotFilm }));
  await saveRows(db, athleteProfiles, profiles, ["memberId"]);
}

/** Of the namesakes that don't contradict `input`, prefers an equal birth year, and then a current member. */
function findBestMatches(namesakes: Member[], { birthYear, externalId }: AthleteInput): Member[] {
  const compatible = namesakes
    .filter((athlete) => !hasOtherExternalId(athlete.id, externalId))
    .filter((athlete) => !birthYear || !athlete.birthYear || athlete.birthYear === birthYear);
  const sameYear = compatible.filter((athlete) => athlete.birthYear === birthYear);
  const candidates = sameYear.length > 0 ? sameYear : compatible;
  const current = candidates.filter((athlete) => athlete.status !== "removed");
  return current.length > 0 ? current : candidates;
}

export interface AthleteResolver {
  /** Returns undefined if the athlete isn't on the roster and the `newAthletes` answer isn't "add". */
  resolveAthlete(input: AthleteInput): Member | undefined;
  saveChanges: SaveChanges;
}

/** For the states and results importers, whose athletes are normally on the roster already. */
export async function createAthleteResolver(scope: Scope, preview: PreviewBuilder): Promise<AthleteResolver> {
  const { academyId } = scope.actor;
  const athletes = (await listMembers(scope)).filter(({ role }) => role === "athlete");
  const athletesById = indexById(athletes);
  const athletesByName = groupBy(athletes, ({ displayName }) => getMatchKey(displayName));
  const added: Member[] = [];

  function addAthleteIfConfirmed({ row, displayName, birthYear = null, externalId }: AthleteInput): Member | undefined {
    const subject = birthYear ? `${displayName}, born ${birthYear},` : displayName;
    const question = `${subject} in row ${row} isn't on the roster. What about names like this?`;
    const answer = preview.askQuestion("newAthletes", question, [
      { value: "add", label: "Add them as athletes" },
      { value: "skip", label: "Leave their rows out" },
    ]);
    if (answer !== "add") return undefined;
    const athlete = buildMember({ id: createRecordId(academyId, externalId), role: "athlete", displayName, birthYear });
    added.push(athlete);
    athletesById.set(athlete.id, athlete);
    addToGroup(athletesByName, getMatchKey(displayName), athlete);
    preview.addLine({ row, noun: "athlete", outcome: "added", title: displayName }, birthYear && `Born ${birthYear}`);
    return athlete;
  }

  return {
    saveChanges: (write) => saveMembers(write, added),
    resolveAthlete(input) {
      const idOwner = findByExternalId(athletesById, academyId, input.externalId);
      if (idOwner) {
        requireSameName(input, idOwner);
        return idOwner;
      }
      const matches = findBestMatches(athletesByName.get(getMatchKey(input.displayName)) ?? [], input);
      if (matches.length > 1) throw createAmbiguousNameError(input, matches.length);
      return matches[0] ?? addAthleteIfConfirmed(input);
    },
  };
}
