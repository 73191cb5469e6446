import { sql } from "drizzle-orm";
import { bigint, check, index, integer, pgTable, text, uuid, varchar } from "drizzle-orm/pg-core";
import { CASCADE, instant, primaryId } from "../columns";

export const users = pgTable(
  "users",
  {
    id: primaryId(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    displayName: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [check("users_email_is_lower_case", sql`${table.email} = lower(${table.email})`)],
);

/** One device's sign-in: the family of refresh tokens that began with one password entry. */
export const signIns = pgTable(
  "sign_ins",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    usedGeneration: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    hash: text().primaryKey(),
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, CASCADE),
    generation: integer().notNull(),
  },
  (table) => [index().on(table.signInId)],
);

export const passwordResets = pgTable("password_resets", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, CASCADE),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});

export const idempotencyKeys = pgTable("idempotency_keys", {
  hash: text().primaryKey(),
  resultId: uuid(),
  createdAt: instant().notNull(),
});

/** The layout that rate-limiter-flexible expects. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
