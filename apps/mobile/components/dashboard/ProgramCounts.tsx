import type { Dashboard } from "@rollaway/contracts";
import { computeWeeklyMean, formatCounts, formatRate, isSameRange } from "@rollaway/progress";
import type { ReactElement } from "react";
import { useCalendar } from "../../hooks/useCalendar";
import { useAthletes } from "../../hooks/useMembers";
import { useCurrentTerm } from "../../hooks/usePeriod";
import { formatNumber } from "../../lib/text";
import { StatTile, StatTiles } from "../ui/StatTile";

export function ProgramCounts({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { period, activeAthletes, sessions, firstSessionDay, attempts, mastered, masteredThisTerm } = dashboard;
  const { today } = useCalendar();
  const term = useCurrentTerm();
  const athleteCount = useAthletes().length;
  return (
    <StatTiles>
      <StatTile
        icon="people"
        value={formatNumber(activeAthletes)}
        label="Active athletes"
        detail={`${formatNumber(athleteCount)} on the roster`}
      />
      <StatTile
        icon="calendar"
        value={formatNumber(Math.round(10 * computeWeeklyMean(sessions, period, today, firstSessionDay)) / 10)}
        label="Sessions per week"
        detail={`${formatNumber(sessions)} completed`}
      />
      <StatTile
        icon="pulse"
        value={formatRate(dashboard)}
        label="Landing rate"
        detail={attempts > 0 ? formatCounts(dashboard) : "No attempts"}
      />
      <StatTile
        icon="ribbon"
        value={formatNumber(masteredThisTerm)}
        label="Mastered this term"
        detail={isSameRange(period, term) ? term.name : `${formatNumber(mastered)} in these dates`}
      />
    </StatTiles>
  );
}
