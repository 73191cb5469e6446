import type { CompetitionResult } from "@rollaway/contracts";
import { formatPlacing, isPodium } from "@rollaway/progress";
import type { ReactElement } from "react";
import { useCalendar } from "../../hooks/useCalendar";
import { Pill } from "../ui/Pill";

export function PlacingPill({ result }: { result: CompetitionResult }): ReactElement {
  const { today } = useCalendar();
  if (result.placing === null && result.date > today) return <Pill label="Entered" tone="info" />;
  const label = formatPlacing(result);
  return isPodium(result) ? <Pill label={label} tone="accent" icon="trophy" /> : <Pill label={label} tone="muted" />;
}
