import type { Competition } from "@rollaway/contracts";
import { formatDay, formatOrdinal } from "@rollaway/progress";
import type { ReactElement } from "react";
import { dotted } from "../../lib/text";
import { LineChart, type LinePoint } from "../charts/LineChart";

interface PlacingResult extends Pick<Competition, "name" | "date" | "fieldSize"> {
  placing?: number | null;
}

export interface PlacingSeries {
  name: string;
  /** Newest first. */
  results: PlacingResult[];
}

/** Oldest first. Results without a placing are omitted. */
function buildPoints(results: PlacingResult[]): LinePoint[] {
  return results
    .filter(({ placing }) => placing)
    .map(({ name, date, fieldSize, placing = null }) => ({
      day: date,
      value: placing,
      label: dotted(name, formatDay(date)),
      detail: fieldSize ? `of ${fieldSize}` : undefined,
    }))
    .reverse();
}

/** Placings over time, with first place at the top. */
export function PlacingChart({ series }: { series: PlacingSeries[] }): ReactElement {
  return (
    <LineChart
      inverted
      label="Placings over time"
      series={series.map(({ name, results }) => ({ name, points: buildPoints(results) }))}
      min={1}
      max={5}
      format={formatOrdinal}
      empty="Placings show here once results are entered."
    />
  );
}
