import { nameKey } from "@rollaway/contracts";
import { v4, v5 } from "uuid";

const REFERENCE_NAMESPACE = "0c1c7a4e-52f6-4c0b-9a53-6f1d2b8e7c34";

/** Equal for names that differ only as typing and word processors make them: `Zoe O’Neil` and `zoë o'neil`. */
export function looseKey(name: string): string {
  return nameKey(name)
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]|\u200b/g, "")
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/\p{Pd}/gu, "-");
}

/**
 * The id for something new. One with an ID in the sheet gets an id made from it, so that any later sheet with the same
 * ID finds it again: a club's own member number, or the id in another academy's export.
 */
export function idFor(academyId: string, reference: string | undefined): string {
  return reference ? v5(`${academyId}/${reference}`, REFERENCE_NAMESPACE) : v4();
}

export function findByReference<Item>(
  items: Map<string, Item>,
  academyId: string,
  reference: string | undefined,
): Item | undefined {
  return reference ? (items.get(reference) ?? items.get(idFor(academyId, reference))) : undefined;
}

/** Whether a row whose ID is new here can't mean `id`, because that came in under another ID. */
export function hasOtherReference(id: string, reference: string | undefined): boolean {
  return reference !== undefined && id.charAt(14) === "5";
}
