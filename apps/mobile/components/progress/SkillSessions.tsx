import type { SkillHistory, SkillSession } from "@rollaway/contracts";
import {
  formatCounts,
  formatDay,
  formatRate,
  formatRateWithCounts,
  landingRate,
  pool,
  rollingCounts,
} from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import type { HistoryStatus } from "../../hooks/useHistory";
import { useNav } from "../../hooks/useNav";
import { counted, dotted, formatNumber } from "../../lib/text";
import { BarChart } from "../charts/BarChart";
import { LineChart } from "../charts/LineChart";
import { PERCENT_AXIS } from "../charts/scales";
import { Card, Section } from "../ui/Card";
import { ChipChoice, optionsFrom } from "../ui/Chip";
import { EmptyState, Skeleton } from "../ui/States";
import { Text } from "../ui/Text";
import { SessionPanel } from "./SessionPanel";

const CHARTS = { counts: "Landings", rate: "Rate" };
const BARS_SHOWN = 20;

interface CountsChartProps {
  sessions: SkillSession[];
  chosen: SkillSession;
  onChoose(sessionId: string | undefined): void;
}

/** Shows as many sessions as a finger can tell apart, in runs counted back from the latest. */
function CountsChart({ sessions, chosen, onChoose }: CountsChartProps): ReactElement {
  const later = sessions.length - 1 - sessions.indexOf(chosen);
  const end = sessions.length - later + (later % BARS_SHOWN);
  const shown = sessions.slice(Math.max(0, end - BARS_SHOWN), end);
  return (
    <BarChart
      label="Landings and attempts by session"
      format={formatNumber}
      bars={shown.map((session) => ({
        label: formatDay(session.day),
        tick: formatDay(session.day, "d MMM"),
        value: session.landings,
        outOf: session.attempts,
        detail: dotted(`landed of ${formatNumber(session.attempts)}`, formatRate(session)),
      }))}
      chosen={shown.indexOf(chosen)}
      onChoose={(index) => onChoose(shown[index]?.sessionId)}
    />
  );
}

function RateChart({ sessions, isWhole }: { sessions: SkillSession[]; isWhole: boolean }): ReactElement {
  const rolling = sessions.map(({ day }) => ({ day, ...rollingCounts(sessions, day) }));
  const series = Object.entries({ Session: sessions, ...(isWhole && { "90-day rate": rolling }) }).map(
    ([name, parts]) => ({
      name,
      points: parts.map((part) => ({ day: part.day, value: landingRate(part), detail: formatCounts(part) })),
    }),
  );
  return <LineChart {...PERCENT_AXIS} label="Landing rate by session" series={series} />;
}

interface SkillSessionsProps {
  history: SkillHistory & HistoryStatus;
  /** The latest session stands in where this names none. */
  sessionId: string | undefined;
  onChoose(sessionId: string | undefined): void;
}

/** A skill's sessions as a chart, and the chosen one against the long term. */
export function SkillSessions({ history, sessionId, onChoose }: SkillSessionsProps): ReactElement | null {
  const navigation = useNav();
  const [chart, setChart] = useState<keyof typeof CHARTS>("counts");
  const { sessions, isWhole, error } = history;
  const chosen = sessions.find((session) => session.sessionId === sessionId) ?? sessions.at(-1);
  if (!chosen && !isWhole) return error === undefined ? <Skeleton shapes={["card"]} /> : null;
  if (!chosen) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title="No attempts yet"
        detail="Every attempt that a coach logs shows here, session by session."
      />
    );
  }
  const openSession = (): void => navigation.navigate("Session", { sessionId: chosen.sessionId });
  return (
    <>
      <Section title="History">
        <Card>
          <ChipChoice label="Chart" options={optionsFrom(CHARTS)} value={chart} onChange={setChart} />
          {chart === "counts" ? (
            <CountsChart sessions={sessions} chosen={chosen} onChoose={onChoose} />
          ) : (
            <RateChart sessions={sessions} isWhole={isWhole} />
          )}
          {isWhole && (
            <Text variant="caption" tone="secondary">
              All time: {formatRateWithCounts(pool(sessions))}, over {counted(sessions.length, "session")}
            </Text>
          )}
        </Card>
      </Section>
      <Section title="Session vs long term" action={{ label: "Open session", onPress: openSession }}>
        <SessionPanel history={history} session={chosen} onChoose={onChoose} />
      </Section>
    </>
  );
}
