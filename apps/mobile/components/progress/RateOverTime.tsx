import {
  countsByPeriod,
  type Day,
  type DayRange,
  daysBetween,
  daysEnding,
  formatCounts,
  formatDay,
  formatRateWithCounts,
  landingRate,
  pool,
  ROLLING_DAYS,
} from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { useCalendar } from "../../hooks/useCalendar";
import { useAthleteHistory } from "../../hooks/useHistory";
import { LineChart } from "../charts/LineChart";
import { PERCENT_AXIS } from "../charts/scales";
import { Card, Section } from "../ui/Card";
import { ChipChoice, optionsFrom } from "../ui/Chip";
import { Skeleton } from "../ui/States";
import { Text } from "../ui/Text";
import { OlderHistoryBanner } from "./OlderHistoryBanner";

const SPANS = { recent: "90 days", year: "Year", all: "All time" };
const WEEKLY_UP_TO_DAYS = 182;

function rangeOf(span: keyof typeof SPANS, today: Day, firstDay: Day = today): DayRange {
  const range = daysEnding(today, span === "year" ? 365 : ROLLING_DAYS);
  return span === "all" && firstDay < range.from ? { from: firstDay, to: today } : range;
}

/** All of an athlete's skills together, week by week or month by month. */
export function RateOverTime({ athleteId }: { athleteId: string }): ReactElement {
  const { today } = useCalendar();
  const history = useAthleteHistory(athleteId);
  const [span, setSpan] = useState<keyof typeof SPANS>("recent");
  const range = rangeOf(span, today, history.sessions[0]?.day);
  const unit = daysBetween(range.from, range.to) > WEEKLY_UP_TO_DAYS ? "month" : "week";
  const periods = countsByPeriod(history.sessions, range, unit);
  const total = pool(periods);
  const points = periods.map((period) => ({
    day: period.from,
    label: formatDay(period.from, unit === "week" ? "'Week of' d MMM" : "MMMM yyyy"),
    value: landingRate(period),
    detail: period.attempts > 0 ? formatCounts(period) : "No attempts",
  }));
  const waiting =
    history.error === undefined ? <Skeleton shapes={["card"]} /> : <OlderHistoryBanner history={history} />;
  return (
    <Section title="Landing rate">
      <ChipChoice label="Time span" options={optionsFrom(SPANS)} value={span} onChange={setSpan} />
      {span === "recent" || history.isWhole ? (
        <Card>
          <LineChart
            key={span}
            {...PERCENT_AXIS}
            label={`Landing rate by ${unit}`}
            series={[{ name: "All skills", points }]}
            empty="No attempts in this time."
          />
          {total.attempts > 0 && (
            <Text variant="caption" tone="secondary">
              All skills together: {formatRateWithCounts(total)}. A dip often means a step up to harder skills.
            </Text>
          )}
        </Card>
      ) : (
        waiting
      )}
    </Section>
  );
}
