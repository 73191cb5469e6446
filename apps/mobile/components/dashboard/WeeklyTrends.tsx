import type { Dashboard } from "@rollaway/contracts";
import {
  type Day,
  formatCounts,
  formatDay,
  formatWeek,
  getLastElapsedDay,
  landingRate,
  periodsOf,
} from "@rollaway/progress";
import { type ReactElement, useMemo } from "react";
import { useCalendar } from "../../hooks/useCalendar";
import { formatNumber, nounFor } from "../../lib/text";
import { BarChart } from "../charts/BarChart";
import { LineChart } from "../charts/LineChart";
import { PERCENT_AXIS } from "../charts/scales";
import { Panel, Panels } from "./Panel";

type Week = Dashboard["weeks"][number] & { tick: string; label: string };

/** Every week from the first of `weeks` to the last elapsed week of `period`, with zero counts where `weeks` has none. */
function fillMissingWeeks({ weeks, period }: Dashboard, today: Day): Week[] {
  const first = weeks[0];
  const last = weeks.at(-1);
  if (!first || !last) return [];
  const to = last.week > today ? last.week : getLastElapsedDay(period, today);
  const countsByWeek = new Map(weeks.map((counts) => [counts.week, counts]));
  return periodsOf({ from: first.week, to }, "week").map((week) => ({
    ...(countsByWeek.get(week.from) ?? { week: week.from, sessions: 0, attempts: 0, landings: 0 }),
    tick: formatDay(week.from, "d MMM"),
    label: formatWeek(week, period, today),
  }));
}

export function WeeklyTrends({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { today } = useCalendar();
  const weeks = useMemo(() => fillMissingWeeks(dashboard, today), [dashboard, today]);
  const points = weeks.map((week) => ({
    day: week.week,
    label: week.label,
    value: landingRate(week),
    detail: week.attempts > 0 ? formatCounts(week) : "No attempts",
  }));
  return (
    <Panels>
      <Panel title="Sessions by week">
        <BarChart
          label="Completed sessions by week"
          bars={weeks.map((week) => ({ ...week, value: week.sessions, detail: nounFor(week.sessions, "session") }))}
          format={formatNumber}
          empty="Sessions show here once they are finished."
        />
      </Panel>
      <Panel title="Landing rate by week">
        <LineChart
          label="Landing rate by week"
          series={[{ name: "Landing rate", points }]}
          {...PERCENT_AXIS}
          empty="The rate shows here once attempts are logged."
        />
      </Panel>
    </Panels>
  );
}
