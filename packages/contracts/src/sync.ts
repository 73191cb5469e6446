import { z } from "zod";
import { academyCollections } from "./areas/academy";
import { attemptCollections } from "./areas/attempts";
import { competitionCollections } from "./areas/competitions";
import { curriculumCollections } from "./areas/curriculum";
import { feedbackCollections } from "./areas/feedback";
import { masteryCollections } from "./areas/mastery";
import { memberCollections } from "./areas/members";
import { messageCollections } from "./areas/messages";
import { moderationCollections } from "./areas/moderation";
import { noticeCollections } from "./areas/notices";
import { sessionCollections } from "./areas/sessions";
import { videoCollections } from "./areas/videos";
import type { Collection } from "./collection";
import type { Endpoints } from "./endpoint";
import { type PackedRows, packedRowsOf, packRows } from "./packing";
import { ROLES } from "./roles";

const declared = {
  ...academyCollections,
  ...attemptCollections,
  ...competitionCollections,
  ...curriculumCollections,
  ...feedbackCollections,
  ...masteryCollections,
  ...memberCollections,
  ...messageCollections,
  ...moderationCollections,
  ...noticeCollections,
  ...sessionCollections,
  ...videoCollections,
};

export type CollectionName = keyof typeof declared;
type Rows = { [Name in CollectionName]: z.infer<(typeof declared)[Name]["schema"]> };
export type RowOf<Name extends CollectionName> = Rows[Name];

export const collections: { [Name in CollectionName]: Collection<RowOf<Name>> } = declared;
export const COLLECTION_NAMES = Object.keys(collections) as CollectionName[];

export type Changes = { [Name in CollectionName]?: RowOf<Name>[] };

export type PackedChanges = { [Name in CollectionName]?: PackedRows };

export function packChanges(changes: Changes): PackedChanges {
  return Object.fromEntries(
    Object.entries(changes).flatMap(([name, rows]) => (rows.length > 0 ? [[name, packRows(rows)]] : [])),
  );
}

const changesSchema = z.object(
  Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      packedRowsOf(collections[name].schema as z.ZodType as z.ZodObject).optional(),
    ]),
  ),
) as z.ZodType as z.ZodType<Changes, PackedChanges>;

const removalSchema = z.object({ collection: z.enum(COLLECTION_NAMES), group: z.string(), key: z.string() });
export type Removal = z.infer<typeof removalSchema>;

const syncPageSchema = z.object({
  cursor: z.string(),
  more: z.boolean().describe("Pages agree with each other once one says false"),
  reset: z.boolean().describe("This page and those after it replace all that the device holds"),
  restored: z.boolean().describe("The reset follows a restore from a backup"),
  horizon: z.string().describe("The device holds every tally and session from this day on"),
  serverTime: z.string(),
  removals: z.array(removalSchema).describe("Applied before the page's changes"),
  changes: changesSchema,
});
export type SyncPage = z.infer<typeof syncPageSchema>;

export const syncEndpoints = {
  pull: {
    method: "GET",
    path: "/sync",
    summary: "Read what changed since a cursor",
    access: ROLES,
    query: z.object({ since: z.string().max(500).optional() }),
    reply: syncPageSchema,
  },
} as const satisfies Endpoints;
