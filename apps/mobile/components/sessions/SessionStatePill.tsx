import type { SessionState } from "@rollaway/progress";
import type { ReactElement } from "react";
import { Pill, type PillLook } from "../ui/Pill";

const LOOKS: Record<SessionState, PillLook> = {
  planned: { label: "Planned", tone: "info" },
  in_progress: { label: "In progress", tone: "warning" },
  completed: { label: "Completed", tone: "accent" },
  cancelled: { label: "Cancelled", tone: "danger" },
};

export function SessionStatePill({ state }: { state: SessionState }): ReactElement {
  return <Pill {...LOOKS[state]} />;
}
