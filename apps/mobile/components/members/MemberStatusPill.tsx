import type { Member } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useServices } from "../../hooks/useServices";
import { type InviteState, inviteState } from "../../lib/members";
import { Pill, type PillLook } from "../ui/Pill";

const LOOKS: Record<InviteState, PillLook> = {
  joined: { label: "Joined", tone: "accent" },
  pending: { label: "Invited", tone: "info" },
  expired: { label: "Invite expired", tone: "danger" },
  unsent: { label: "Not invited yet", tone: "warning" },
  noLogin: { label: "No login", tone: "muted" },
};

export function MemberStatusPill({ member }: { member: Member }): ReactElement {
  const { clock } = useServices();
  if (member.status === "removed") return <Pill label="Removed" tone="muted" />;
  return <Pill {...LOOKS[inviteState(member, clock.now())]} />;
}
