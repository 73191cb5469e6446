import { z } from "zod";
import { collectionById } from "../collection";
import { byId, type Endpoints, emptySchema, itemOf, listOf } from "../endpoint";
import { emailSchema, idList, idSchema, nameKey, nameText } from "../fields";
import { ADMINS, ROLES } from "../roles";

export const MEMBER_STATUSES = ["invited", "active", "removed"] as const;
export const STANCES = ["regular", "goofy", "n/a"] as const;
export type Stance = (typeof STANCES)[number];

export const STANCE_LABELS: Record<Stance, string> = { regular: "Regular", goofy: "Goofy", "n/a": "No stance" };

const MAX_CHILDREN = 50;
const BIRTH_YEAR_MESSAGE = "Birth year must be a year like 2015.";

function withoutRepeats(names: string[]): string[] {
  return [...new Map(names.map((name) => [nameKey(name), name])).values()];
}

export const athleteProfileSchema = z.object({
  birthYear: z
    .int(BIRTH_YEAR_MESSAGE)
    .min(1900, BIRTH_YEAR_MESSAGE)
    .refine((year) => year <= new Date().getFullYear(), "Birth year can't be in the future.")
    .nullable(),
  stance: z.enum(STANCES, "Stance is regular, goofy or n/a."),
  groups: z.array(nameText("Group", 40)).max(20, "An athlete can be in at most 20 groups.").overwrite(withoutRepeats),
  doNotFilm: z.boolean(),
});

export const newMemberSchema = z
  .object({
    id: idSchema.optional(),
    role: z.enum(ROLES, "Choose a role."),
    displayName: nameText("Name"),
    email: emailSchema.nullish(),
    athleteIds: idList(MAX_CHILDREN).default([]),
    ...athleteProfileSchema.partial().shape,
  })
  .refine((member) => member.role === "athlete" || member.email, {
    path: ["email"],
    message: "An e-mail address is needed to send the invite.",
  });
export type NewMember = z.infer<typeof newMemberSchema>;

const memberChangesSchema = z
  .object({ displayName: nameText("Name"), athleteIds: idList(MAX_CHILDREN), role: z.enum(["admin", "coach"]) })
  .extend(athleteProfileSchema.shape)
  .partial();
export type MemberChanges = z.infer<typeof memberChangesSchema>;

const memberSchema = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  displayName: z.string(),
  status: z.enum(MEMBER_STATUSES),
  hasLogin: z.boolean(),
  email: z.string().nullable().describe("Given to admins and to the member alone"),
  invitedAt: z.string().nullable().describe("When the open invite was sent; null where there is none"),
  athleteIds: z.array(z.string()).describe("A parent's children"),
  birthYear: z.number().nullable(),
  stance: z.enum(STANCES),
  groups: z.array(z.string()),
  doNotFilm: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const INVITE_DAYS = 7;

type Editor = Pick<Member, "id" | "role" | "athleteIds">;

/** The fields of `subject` that `editor` may change. */
export function editableFields(editor: Editor, subject: Pick<Member, "id" | "role">): (keyof MemberChanges)[] {
  const isSelf = editor.id === subject.id;
  if (subject.role !== "athlete") {
    if (editor.role === "admin") return ["displayName", subject.role === "parent" ? "athleteIds" : "role"];
    return isSelf ? ["displayName"] : [];
  }
  if (editor.role === "admin") return ["displayName", "birthYear", "stance", "groups", "doNotFilm"];
  if (editor.role === "coach") return ["birthYear", "stance", "groups"];
  if (isSelf) return ["displayName", "birthYear", "stance"];
  return editor.athleteIds.includes(subject.id) ? ["doNotFilm"] : [];
}

export const memberCollections = { members: collectionById(memberSchema) };

export const memberEndpoints = {
  listMembers: {
    method: "GET",
    path: "/members",
    summary: "List the members that the caller may see",
    access: ROLES,
    reply: listOf(memberSchema),
  },
  createMember: {
    method: "POST",
    path: "/members",
    summary: "Add a member; an e-mail address sends an invite",
    access: ADMINS,
    body: newMemberSchema,
    reply: itemOf(memberSchema),
    status: 201,
  },
  updateMember: {
    method: "PATCH",
    path: "/members/:id",
    summary: "Change a member's details",
    access: ROLES,
    params: byId,
    body: memberChangesSchema,
    reply: itemOf(memberSchema),
  },
  removeMember: {
    method: "DELETE",
    path: "/members/:id",
    summary: "End a member's access and keep their history",
    access: ADMINS,
    params: byId,
    reply: emptySchema,
  },
  sendInvite: {
    method: "POST",
    path: "/members/:id/invite",
    summary: "Send or resend an invite, ending any earlier one",
    access: ADMINS,
    params: byId,
    body: z.object({ email: emailSchema.optional() }),
    reply: itemOf(memberSchema),
  },
  revokeInvite: {
    method: "DELETE",
    path: "/members/:id/invite",
    summary: "Revoke an invite",
    access: ADMINS,
    params: byId,
    reply: emptySchema,
  },
  sendWaitingInvites: {
    method: "POST",
    path: "/invites",
    summary: "Invite everyone who was added with an e-mail address but no invite",
    access: ADMINS,
    reply: emptySchema,
  },
} as const satisfies Endpoints;
