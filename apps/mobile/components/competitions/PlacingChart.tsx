import type { Competition } from "@rollaway/contracts";
import { formatDay, ordinal } from "@rollaway/progress";
import type { ReactElement } from "react";
import { dotted } from "../../lib/text";
import { LineChart } from "../charts/LineChart";

export interface PlacingLine {
  name: string;
  /** Newest first. */
  results: (Pick<Competition, "name" | "date" | "fieldSize"> & { placing?: number | null })[];
}

/** Placings over time, with first place at the top. */
export function PlacingChart({ lines }: { lines: PlacingLine[] }): ReactElement {
  const series = lines.map((line) => ({
    name: line.name,
    points: line.results
      .flatMap(({ name, date, fieldSize, placing }) =>
        placing
          ? { day: date, value: placing, label: dotted(fieldSize && `of ${fieldSize}`, name, formatDay(date)) }
          : [],
      )
      .reverse(),
  }));
  return (
    <LineChart
      inverted
      label="Placings over time"
      series={series}
      min={1}
      max={5}
      format={ordinal}
      empty="Placings show here once results are entered."
    />
  );
}
