import { INVITE_DAYS, type Member } from "@rollaway/contracts";
import { addDays } from "date-fns";
import { dotted } from "./text";

/** What tells two athletes with one name apart. */
export function athleteDetail({ groups, birthYear }: Member): string {
  return dotted(groups.join(", "), birthYear && `Born ${birthYear}`);
}

export type InviteState = "joined" | "pending" | "expired" | "unsent" | "noLogin";

export function inviteState({ hasLogin, invitedAt, email }: Member, now: number): InviteState {
  if (hasLogin) return "joined";
  if (invitedAt) return addDays(invitedAt, INVITE_DAYS).getTime() > now ? "pending" : "expired";
  return email ? "unsent" : "noLogin";
}
