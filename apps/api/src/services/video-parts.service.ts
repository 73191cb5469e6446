import { MAX_PART_BYTES } from "@rollaway/contracts";
import type { MediaStore } from "../adapters/media-store";

const LEAST_PART_BYTES = 2 * 2 ** 20;
const AIMED_PARTS = 25;

export interface PartedUpload {
  storageKey: string;
  sizeBytes: number;
  partSize: number;
}

/** Small parts lose little to a dropped connection. A large clip needs a good one anyway, where large parts wait less. */
export function partSizeFor(sizeBytes: number): number {
  return Math.min(MAX_PART_BYTES, LEAST_PART_BYTES * Math.ceil(sizeBytes / AIMED_PARTS / LEAST_PART_BYTES));
}

export function partsPrefix({ storageKey }: Pick<PartedUpload, "storageKey">): string {
  return `${storageKey}parts/`;
}

export function partNumbers({ sizeBytes, partSize }: PartedUpload): number[] {
  return Array.from({ length: Math.ceil(sizeBytes / partSize) }, (_, index) => index + 1);
}

/** The store is the only record of which parts have arrived, so the two can't disagree. */
export async function surveyParts(
  media: MediaStore,
  upload: PartedUpload,
): Promise<Record<"received" | "missing", number[]>> {
  const keys = new Set(await media.list(partsPrefix(upload)));
  const isHere = (part: number): boolean => keys.has(partsPrefix(upload) + part);
  const parts = partNumbers(upload);
  return { received: parts.filter(isHere), missing: parts.filter((part) => !isHere(part)) };
}
