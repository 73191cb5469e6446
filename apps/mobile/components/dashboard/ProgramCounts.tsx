import type { Dashboard } from "@rollaway/contracts";
import { formatCounts, formatRate, perWeek } from "@rollaway/progress";
import type { ReactElement } from "react";
import { useCalendar } from "../../hooks/useCalendar";
import { useAthletes } from "../../hooks/useMembers";
import { useTerms } from "../../hooks/useTerms";
import { formatNumber } from "../../lib/text";
import { StatTile, StatTiles } from "../ui/StatTile";

export function ProgramCounts({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { period, activeAthletes, sessions, attempts, mastered, masteredThisTerm } = dashboard;
  const { today } = useCalendar();
  const term = useTerms().current;
  const roster = useAthletes().length;
  const isThisTerm = period.from === term.from && period.to === term.to;
  return (
    <StatTiles>
      <StatTile
        icon="people"
        value={formatNumber(activeAthletes)}
        label="Active athletes"
        detail={`${formatNumber(roster)} on the roster`}
      />
      <StatTile
        icon="calendar"
        value={formatNumber(Math.round(10 * perWeek(sessions, period, today)) / 10)}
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
        detail={isThisTerm ? term.name : `${formatNumber(mastered)} in these dates`}
      />
    </StatTiles>
  );
}
