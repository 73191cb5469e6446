import { z } from "zod";
import { byId, type Endpoints, emptySchema, itemOf } from "../endpoint";
import { ADMINS, type Role } from "../roles";
import { passwordSchema } from "./auth";
import type { Member } from "./members";

/** The name under which an erased member's history stays. */
export const FORMER_NAMES: Record<Role, string> = {
  admin: "Former coach",
  coach: "Former coach",
  parent: "Former parent",
  athlete: "Former athlete",
};

export function isErased({ role, status, displayName }: Pick<Member, "role" | "status" | "displayName">): boolean {
  return status === "removed" && displayName === FORMER_NAMES[role];
}

/** An athlete who can still sign in to the academy deletes their own account instead. */
export function adminMayErase({ role, status, hasLogin }: Pick<Member, "role" | "status" | "hasLogin">): boolean {
  return role === "athlete" && (status === "removed" || !hasLogin);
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
  eraseAthlete: {
    method: "DELETE",
    path: "/athletes/:id",
    summary: "Erase an athlete who has no login or was removed; their attempts stay, anonymous",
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
