import { pgTable, text } from "drizzle-orm/pg-core";

/** The hashed ids of deleted accounts and erased athletes, for the devices that still hold them. */
export const erasedIds = pgTable("erased_ids", { hash: text().primaryKey() });
