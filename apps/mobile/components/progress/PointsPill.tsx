import { formatPoints } from "@rollaway/progress";
import type { ReactElement } from "react";
import { Pill } from "../ui/Pill";

/** A difference between two rates, in percentage points. */
export function PointsPill({ difference }: { difference: number }): ReactElement {
  const label = formatPoints(difference);
  if (label === formatPoints(0)) return <Pill label={label} tone="muted" icon="remove" />;
  return difference > 0 ? (
    <Pill label={label} tone="accent" icon="trending-up" />
  ) : (
    <Pill label={label} tone="warning" icon="trending-down" />
  );
}
