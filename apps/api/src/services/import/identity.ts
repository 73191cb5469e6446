import { nameKey } from "@rollaway/contracts";
import { v4, v5 } from "uuid";

// An external id is the "Athlete ID" or "Competition ID" of a row: a club's own number, or an id from an export.

const EXTERNAL_ID_NAMESPACE = "0c1c7a4e-52f6-4c0b-9a53-6f1d2b8e7c34";
const UUID_VERSION_INDEX = 14;

/** Ignores case, accents, typographic punctuation and a final period: `Zoe O’Neil` equals `zoë o'neil.` */
export function getMatchKey(name: string): string {
  return nameKey(name)
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]|\u200b/g, "")
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/\p{Pd}/gu, "-")
    .replace(/\.$/, "");
}

/** Derives a new record's id from `externalId`, so that a later sheet with the same value finds the record again. */
export function createRecordId(academyId: string, externalId: string | undefined): string {
  return externalId ? v5(`${academyId}/${externalId}`, EXTERNAL_ID_NAMESPACE) : v4();
}

export function findByExternalId<Item>(
  itemsById: Map<string, Item>,
  academyId: string,
  externalId: string | undefined,
): Item | undefined {
  if (!externalId) return undefined;
  return itemsById.get(externalId) ?? itemsById.get(createRecordId(academyId, externalId));
}

/** For an `externalId` that matched no record: whether `recordId` was derived from a different one. */
export function hasOtherExternalId(recordId: string, externalId: string | undefined): boolean {
  return externalId !== undefined && recordId.charAt(UUID_VERSION_INDEX) === "5";
}
