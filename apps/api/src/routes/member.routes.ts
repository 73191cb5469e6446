import { revokeInvite, sendInvite, sendWaitingInvites } from "../services/invite.service";
import { createMember, removeMember, updateMember } from "../services/member.service";
import { getMember, listMembers } from "../services/member-read.service";
import type { Router } from "./router";

export function memberRoutes({ on, write }: Router): void {
  on("listMembers", async (scope) => ({ items: await listMembers(scope) }));
  write(
    "createMember",
    (tx, { body }) => createMember(tx, body),
    (scope, { id }) => getMember(scope, id),
  );
  write(
    "updateMember",
    (tx, { params, body }) => updateMember(tx, params.id, body),
    (scope, { params }) => getMember(scope, params.id),
  );
  write("removeMember", (tx, { params }) => removeMember(tx, params.id));
  write(
    "sendInvite",
    (tx, { params, body }) => sendInvite(tx, params.id, body.email),
    (scope, { params }) => getMember(scope, params.id),
  );
  write("revokeInvite", (tx, { params }) => revokeInvite(tx, params.id));
  write("sendWaitingInvites", sendWaitingInvites);
}
