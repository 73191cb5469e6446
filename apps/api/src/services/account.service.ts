import { hash, verify } from "@node-rs/argon2";
import { type Account, ApiError, fieldError, type Tokens } from "@rollaway/contracts";
import { and, eq } from "drizzle-orm";
import { supportAddress } from "../adapters/mail";
import { transaction } from "../db/client";
import { academies } from "../db/schema/academies";
import { users } from "../db/schema/accounts";
import { members } from "../db/schema/members";
import type { Context } from "../lib/context";
import { found } from "../lib/found";
import { startSignIn } from "./sign-in.service";
import { guess, type Limit, spend } from "./throttle.service";

export type User = typeof users.$inferSelect;

interface Credentials {
  email: string;
  password: string;
}

const SIGNUPS: Limit = { name: "signup", times: 1000 };

/** Argon2id, which is the library's default. The same password typed on another keyboard must match. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

export async function findUser({ db }: Context, email: string): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function createUser(
  { db, clock }: Context,
  details: Pick<User, "email" | "passwordHash" | "displayName">,
): Promise<User> {
  const [user] = await db
    .insert(users)
    .values({ ...details, createdAt: clock().toISOString() })
    .onConflictDoNothing()
    .returning();
  if (!user)
    throw fieldError("conflict", "email", "This e-mail already has an account. Sign in, or reset its password.");
  return user;
}

export async function signUp(
  context: Context,
  address: string,
  { password, ...details }: Credentials & { displayName: string },
): Promise<Tokens> {
  await spend(context, SIGNUPS, address);
  const passwordHash = await hashPassword(password);
  return transaction(context.pool, async (db) => {
    const user = await createUser({ ...context, db }, { ...details, passwordHash });
    return startSignIn({ ...context, db }, user.id);
  });
}

export function checkPassword(context: Context, address: string, { email, password }: Credentials): Promise<User> {
  return guess(context, { address, target: email }, async () => {
    const user = await findUser(context, email);
    // An unknown address takes as long to refuse as a wrong password.
    if (!user) await hashPassword(password);
    else if (await verify(user.passwordHash, password.normalize("NFKC"))) return user;
    throw new ApiError("wrong_password");
  });
}

/** Asks a signed-in user for their password again. A wrong one is an error on `field`, not a sign-out. */
export async function confirmPassword(
  context: Context,
  address: string,
  { userId, password, field }: { userId: string; password: string; field: string },
): Promise<User> {
  const { email } = found(await context.db.select().from(users).where(eq(users.id, userId)), "account");
  return checkPassword(context, address, { email, password }).catch((error: unknown) => {
    const isWrong = error instanceof ApiError && error.code === "wrong_password";
    throw isWrong ? fieldError("refused", field, "That password isn't right.") : error;
  });
}

/** In a transaction: fails if the password changed since it was checked, and holds off a change until the commit. */
export async function holdPassword({ db }: Context, user: User): Promise<void> {
  const unchanged = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
    .for("no key update");
  if (unchanged.length === 0) throw new ApiError("wrong_password");
}

export async function logIn(context: Context, address: string, credentials: Credentials): Promise<Tokens> {
  const user = await checkPassword(context, address, credentials);
  return transaction(context.pool, async (db) => {
    await holdPassword({ ...context, db }, user);
    return startSignIn({ ...context, db }, user.id);
  });
}

export async function getAccount({ db, settings }: Context, userId: string): Promise<Account> {
  const [user, memberships] = await Promise.all([
    db
      .select({ id: users.id, email: users.email, displayName: users.displayName })
      .from(users)
      .where(eq(users.id, userId)),
    db
      .select({ id: members.id, role: members.role, academyId: members.academyId, academyName: academies.name })
      .from(members)
      .innerJoin(academies, eq(academies.id, members.academyId))
      .where(and(eq(members.userId, userId), eq(members.status, "active")))
      .orderBy(academies.createdAt, members.role),
  ]);
  return { ...found(user, "account"), members: memberships, supportEmail: supportAddress(settings) };
}
