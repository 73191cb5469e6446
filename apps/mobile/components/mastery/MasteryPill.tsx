import { MASTERY_LABELS, type MasteryState } from "@rollaway/progress";
import type { ReactElement } from "react";
import { Pill, type PillLook } from "../ui/Pill";

export const MASTERY_LOOKS: Record<MasteryState, Required<PillLook>> = {
  not_started: { label: MASTERY_LABELS.not_started, tone: "muted", icon: "ellipse-outline" },
  learning: { label: MASTERY_LABELS.learning, tone: "warning", icon: "footsteps" },
  consistent: { label: MASTERY_LABELS.consistent, tone: "info", icon: "repeat" },
  mastered: { label: MASTERY_LABELS.mastered, tone: "accent", icon: "ribbon" },
};

export function MasteryPill({ state }: { state: MasteryState }): ReactElement {
  return <Pill {...MASTERY_LOOKS[state]} />;
}
