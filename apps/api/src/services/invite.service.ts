import {
  ApiError,
  fieldError,
  INVITE_DAYS,
  type InvitePreview,
  invalidInput,
  signupSchema,
  type Tokens,
} from "@rollaway/contracts";
import { subDays } from "date-fns";
import { and, eq, gt, isNotNull, isNull, ne, type SQL } from "drizzle-orm";
import { academies } from "../db/schema/academies";
import { members } from "../db/schema/members";
import type { Context, Write } from "../lib/context";
import { enqueue, type Job } from "../lib/job-queue";
import { hashToken, randomToken } from "../lib/secrets";
import { checkPassword, createUser, findUser, hashPassword, holdPassword } from "./account.service";
import { findCurrentMember } from "./member-read.service";
import { requireFreeAddress, requireNoSelfLink } from "./member-rules.service";
import { startSignIn } from "./sign-in.service";
import { writeAcademy } from "./write.service";

export const NO_INVITE = { invitedAt: null, inviteHash: null };

type Invite = Omit<InvitePreview, "hasAccount"> & { memberId: string; academyId: string };

async function findInvite({ db, clock }: Context, which: SQL | undefined): Promise<Invite | undefined> {
  const [invite] = await db
    .select({
      memberId: members.id,
      academyId: members.academyId,
      academyName: academies.name,
      role: members.role,
      email: members.email,
      displayName: members.displayName,
    })
    .from(members)
    .innerJoin(academies, eq(academies.id, members.academyId))
    .where(and(which, gt(members.invitedAt, subDays(clock(), INVITE_DAYS).toISOString())));
  return invite?.email ? { ...invite, email: invite.email } : undefined;
}

async function requireInvite(context: Context, token: string): Promise<Invite> {
  const invite = await findInvite(context, eq(members.inviteHash, hashToken(token)));
  if (invite) return invite;
  throw new ApiError("not_found", "This invite has expired or was already used. Ask your academy to send a new one.");
}

// The job makes the token itself, so the token is never stored, not even in the job's payload.
export const inviteMailJob: Job<{ memberId: string; invitedAt: string }> = {
  name: "invite_mail",
  async run(context, { memberId, invitedAt }) {
    const { db, mail, settings } = context;
    const token = randomToken();
    await db
      .update(members)
      .set({ inviteHash: hashToken(token) })
      .where(and(eq(members.id, memberId), eq(members.invitedAt, invitedAt)));
    const invite = await findInvite(context, eq(members.inviteHash, hashToken(token)));
    if (!invite) return;
    await mail.send({
      to: invite.email,
      subject: `Join ${invite.academyName} on Rollaway`,
      text: [
        `Hi ${invite.displayName},`,
        `${invite.academyName} has invited you to Rollaway. Open this link to join:`,
        `${settings.APP_URL ?? settings.PUBLIC_URL}/invite/${token}`,
        `It works once, for ${INVITE_DAYS} days.\n`,
      ].join("\n\n"),
    });
  },
};

async function openInvites({ db, stamp, now }: Write, which: SQL | undefined): Promise<void> {
  const invited = await db
    .update(members)
    .set({ ...stamp, invitedAt: now, inviteHash: null })
    .where(and(eq(members.academyId, stamp.academyId), which))
    .returning({ memberId: members.id });
  await enqueue(
    db,
    inviteMailJob,
    invited.map(({ memberId }) => ({ memberId, invitedAt: now })),
  );
}

export async function sendInvite(write: Write, memberId: string, newEmail?: string): Promise<void> {
  const member = await findCurrentMember(write, memberId);
  if (member.userId) throw new ApiError("conflict", "This member has already joined.");
  if (newEmail && newEmail !== member.email) {
    await requireFreeAddress(write, newEmail, member.role);
    await write.db.update(members).set({ email: newEmail }).where(eq(members.id, memberId));
    await requireNoSelfLink(write, memberId);
  } else if (!member.email) {
    throw fieldError("bad_input", "email", "An e-mail address is needed to send the invite.");
  }
  await openInvites(write, eq(members.id, memberId));
}

export function sendWaitingInvites(write: Write): Promise<void> {
  return openInvites(
    write,
    and(ne(members.status, "removed"), isNotNull(members.email), isNull(members.userId), isNull(members.invitedAt)),
  );
}

export async function revokeInvite(write: Write, memberId: string): Promise<void> {
  const member = await findCurrentMember(write, memberId);
  if (member.userId) throw new ApiError("conflict", "This member has already joined.");
  // An athlete stays on the roster without a login. Anyone else has no place without one.
  const status = member.role === "athlete" ? "active" : "removed";
  await write.db
    .update(members)
    .set({ ...write.stamp, ...NO_INVITE, email: null, status })
    .where(eq(members.id, memberId));
}

export async function previewInvite(context: Context, token: string): Promise<InvitePreview> {
  const { academyName, role, email, displayName } = await requireInvite(context, token);
  return { academyName, role, email, displayName, hasAccount: Boolean(await findUser(context, email)) };
}

function hashNewPassword(password: string): Promise<string> {
  const { error } = signupSchema.pick({ password: true }).safeParse({ password });
  if (error) throw invalidInput(error);
  return hashPassword(password);
}

export async function acceptInvite(
  context: Context,
  address: string,
  { token, password, displayName: chosenName }: { token: string; password: string; displayName?: string },
): Promise<Tokens & { memberId: string }> {
  const { memberId, academyId, email, ...invite } = await requireInvite(context, token);
  const displayName = chosenName ?? invite.displayName;
  const existing = (await findUser(context, email)) && (await checkPassword(context, address, { email, password }));
  const passwordHash = existing?.passwordHash ?? (await hashNewPassword(password));
  return writeAcademy(context, academyId, async (write) => {
    // Checked again under the lock, which makes it single use.
    await requireInvite(write, token);
    if (existing) await holdPassword(write, existing);
    const user = existing ?? (await createUser(write, { email, passwordHash, displayName }));
    await write.db
      .update(members)
      .set({ ...write.stamp, ...NO_INVITE, userId: user.id, status: "active", displayName })
      .where(eq(members.id, memberId));
    return { ...(await startSignIn(write, user.id)), memberId };
  });
}
