import type { ReactElement } from "react";
import type { InviteState } from "../../lib/members";
import { Pill, type PillLook } from "../ui/Pill";

const LOOKS: Record<InviteState, PillLook> = {
  joined: { label: "Joined", tone: "accent" },
  pending: { label: "Invited", tone: "info" },
  expired: { label: "Invite expired", tone: "danger" },
  unsent: { label: "Not invited yet", tone: "warning" },
  noLogin: { label: "No login", tone: "muted" },
};

export function InvitePill({ state }: { state: InviteState }): ReactElement {
  return <Pill {...LOOKS[state]} />;
}
