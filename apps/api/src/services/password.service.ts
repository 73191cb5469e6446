import { randomInt } from "node:crypto";
import { fieldError, RESET_CODE_DIGITS, type Tokens } from "@rollaway/contracts";
import { addMinutes } from "date-fns";
import { and, eq, gt } from "drizzle-orm";
import { type Database, transaction } from "../db/client";
import { passwordResets, users } from "../db/schema/accounts";
import type { Context, SignIn } from "../lib/context";
import { enqueue, type Job } from "../lib/job-queue";
import { keyedHash } from "../lib/secrets";
import { confirmPassword, findUser, hashPassword, holdPassword } from "./account.service";
import { endUserSignIns, startSignIn } from "./sign-in.service";
import { forgetGuesses, guess, type Limit, spend } from "./throttle.service";

const CODE_MINUTES = 30;
const CODES_FOR_ACCOUNT: Limit = { name: "reset-account", times: 5 };
const CODES_FROM_ADDRESS: Limit = { name: "reset-address", times: 300 };

function hashCode({ settings }: Context, userId: string, code: string): string {
  return keyedHash(settings.AUTH_SECRET, "reset", userId, code);
}

// The job makes the code itself, so the code is never stored, not even in the job's payload.
export const resetMailJob: Job<{ userId: string }> = {
  name: "reset_mail",
  async run(context, { userId }) {
    const [user] = await context.db.select().from(users).where(eq(users.id, userId));
    if (!user) return;
    const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, "0");
    const reset = {
      codeHash: hashCode(context, userId, code),
      expiresAt: addMinutes(context.clock(), CODE_MINUTES).toISOString(),
    };
    await context.db
      .insert(passwordResets)
      .values({ userId, ...reset })
      .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
    await context.mail.send({
      to: user.email,
      subject: "Your Rollaway password reset code",
      text: `Your code is ${code}\n\nEnter it in Rollaway within ${CODE_MINUTES} minutes to choose a new password.\nIf you didn't ask for it, you can ignore this e-mail.\n`,
    });
  },
};

export async function requestReset(context: Context, address: string, email: string): Promise<void> {
  await spend(context, CODES_FROM_ADDRESS, address);
  await spend(context, CODES_FOR_ACCOUNT, email);
  const user = await findUser(context, email);
  if (user) await enqueue(context.db, resetMailJob, [{ userId: user.id }]);
}

async function replacePassword(
  db: Database,
  userId: string,
  passwordHash: string,
  keptSignInId?: string,
): Promise<void> {
  await db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await db.delete(passwordResets).where(eq(passwordResets.userId, userId));
  await endUserSignIns(db, userId, keptSignInId);
}

async function redeemCode(context: Context, userId: string, code: string): Promise<boolean> {
  const { rowCount } = await context.db
    .delete(passwordResets)
    .where(
      and(
        eq(passwordResets.userId, userId),
        eq(passwordResets.codeHash, hashCode(context, userId, code)),
        gt(passwordResets.expiresAt, context.clock().toISOString()),
      ),
    );
  return rowCount === 1;
}

export async function resetPassword(
  context: Context,
  address: string,
  { email, code, password }: { email: string; code: string; password: string },
): Promise<Tokens> {
  const tokens = await guess(context, { address, target: `reset ${email}` }, async () => {
    const [user, passwordHash] = await Promise.all([findUser(context, email), hashPassword(password)]);
    return transaction(context.pool, async (db) => {
      if (!user || !(await redeemCode({ ...context, db }, user.id, code))) {
        throw fieldError("bad_input", "code", "That code is wrong or has expired.");
      }
      await replacePassword(db, user.id, passwordHash);
      return startSignIn({ ...context, db }, user.id);
    });
  });
  await forgetGuesses(context, email);
  return tokens;
}

export async function changePassword(
  context: Context,
  address: string,
  { userId, signInId }: SignIn,
  { currentPassword, password }: { currentPassword: string; password: string },
): Promise<void> {
  const user = await confirmPassword(context, address, { userId, password: currentPassword, field: "currentPassword" });
  const passwordHash = await hashPassword(password);
  await transaction(context.pool, async (db) => {
    await holdPassword({ ...context, db }, user);
    await replacePassword(db, userId, passwordHash, signInId);
  });
}
