import { z } from "zod";
import { byId, type Endpoints, emptySchema, itemOf } from "../endpoint";
import { ADMINS, type Role } from "../roles";
import { passwordSchema } from "./auth";
import type { Member } from "./members";

/** The `displayName` of an erased member's row, by role. */
export const FORMER_NAMES: Record<Role, string> = {
  admin: "Former coach",
  coach: "Former coach",
  parent: "Former parent",
  athlete: "Former athlete",
};

type ErasableMember = Pick<Member, "role" | "status" | "displayName" | "hasLogin">;

export function isErased({ role, status, displayName, hasLogin }: ErasableMember): boolean {
  return status === "removed" && !hasLogin && displayName === FORMER_NAMES[role];
}

/** True for any member without an account, and for a removed athlete. Other members delete their own account. */
export function canAdminErase(member: ErasableMember): boolean {
  if (isErased(member)) return false;
  return !member.hasLogin || (member.role === "athlete" && member.status === "removed");
}

export const deletionSchema = z.object({ password: passwordSchema });

export const erasureEndpoints = {
  deleteAccount: {
    method: "DELETE",
    path: "/account",
    summary: "Delete the account, and erase its personal data in every academy",
    access: "account",
    body: deletionSchema,
    reply: emptySchema,
  },
  getAccountDeletion: {
    method: "GET",
    path: "/accounts/:id/deletion",
    summary: "Ask whether an account was deleted, so that its other devices can wipe themselves",
    access: "public",
    params: byId,
    reply: itemOf(z.object({ deleted: z.boolean() })),
  },
  eraseMember: {
    method: "DELETE",
    path: "/members/:id/personal-data",
    summary: "Erase a member who has no login, or a removed athlete; attempts stay, anonymous",
    access: ADMINS,
    params: byId,
    reply: emptySchema,
  },
  deleteAcademy: {
    method: "DELETE",
    path: "/academy",
    summary: "Delete the academy with all of its records and files",
    access: ADMINS,
    body: deletionSchema,
    reply: emptySchema,
  },
} as const satisfies Endpoints;
