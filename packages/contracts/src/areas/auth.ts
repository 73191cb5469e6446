import { z } from "zod";
import { type Endpoints, emptySchema, itemOf } from "../endpoint";
import { emailSchema, nameText } from "../fields";
import { ROLES } from "../roles";

export const passwordSchema = z
  .string("Enter your password.")
  .min(1, "Enter your password.")
  .max(200, "A password can be at most 200 characters.");

const newPasswordSchema = z
  .string("Choose a password.")
  .min(8, "Use at least 8 characters.")
  .max(200, "A password can be at most 200 characters.");

const secretSchema = z.string().min(1).max(200);

export const RESET_CODE_DIGITS = 8;

export const loginSchema = z.object({ email: emailSchema, password: passwordSchema });

export const signupSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: nameText("Name"),
});

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: z
    .string("Enter the code.")
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .regex(new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`), `Enter the ${RESET_CODE_DIGITS} digits from the e-mail.`),
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({ currentPassword: passwordSchema, password: newPasswordSchema });

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

const membershipSchema = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  academyId: z.string(),
  academyName: z.string(),
});
export type Membership = z.infer<typeof membershipSchema>;

const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  members: z.array(membershipSchema),
  supportEmail: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

const invitePreviewSchema = z.object({
  academyName: z.string(),
  role: z.enum(ROLES),
  email: z.string(),
  displayName: z.string(),
  hasAccount: z.boolean(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const authEndpoints = {
  signup: {
    method: "POST",
    path: "/auth/signup",
    summary: "Create an account",
    access: "public",
    body: signupSchema,
    reply: tokensSchema,
    status: 201,
  },
  login: {
    method: "POST",
    path: "/auth/login",
    summary: "Sign in",
    access: "public",
    body: loginSchema,
    reply: tokensSchema,
  },
  refresh: {
    method: "POST",
    path: "/auth/refresh",
    summary: "Trade a refresh token for new tokens",
    access: "public",
    body: z.object({ refreshToken: secretSchema }),
    reply: tokensSchema,
  },
  logout: {
    method: "POST",
    path: "/auth/logout",
    summary: "End this sign-in",
    access: "account",
    reply: emptySchema,
  },
  previewInvite: {
    method: "POST",
    path: "/auth/preview-invite",
    summary: "Read what an invite is for",
    access: "public",
    body: z.object({ token: secretSchema }),
    reply: itemOf(invitePreviewSchema),
  },
  acceptInvite: {
    method: "POST",
    path: "/auth/accept-invite",
    summary: "Join an academy, with a new account or an existing account's password",
    access: "public",
    body: z.object({ token: secretSchema, password: passwordSchema, displayName: nameText("Name").optional() }),
    reply: tokensSchema.extend({ memberId: z.string() }),
  },
  forgotPassword: {
    method: "POST",
    path: "/auth/forgot-password",
    summary: "Mail a reset code, if the address has an account",
    access: "public",
    body: z.object({ email: emailSchema }),
    reply: emptySchema,
  },
  resetPassword: {
    method: "POST",
    path: "/auth/reset-password",
    summary: "Set a new password with a mailed code, ending every other sign-in",
    access: "public",
    body: resetPasswordSchema,
    reply: tokensSchema,
  },
  changePassword: {
    method: "POST",
    path: "/auth/change-password",
    summary: "Change the password, ending every other sign-in",
    access: "account",
    body: changePasswordSchema,
    reply: emptySchema,
  },
  getAccount: {
    method: "GET",
    path: "/me",
    summary: "Read the account and its memberships",
    access: "account",
    reply: itemOf(accountSchema),
  },
} as const satisfies Endpoints;
