import type { Session } from "@rollaway/contracts";
import { type ReactElement, useMemo } from "react";
import { RecentFeedback } from "../../../components/feedback/RecentFeedback";
import { HomeScreen } from "../../../components/home/HomeScreen";
import { UnreadMessages } from "../../../components/messages/UnreadMessages";
import { ChildSwitch } from "../../../components/progress/ChildSwitch";
import { Improving } from "../../../components/progress/Improving";
import { Milestones } from "../../../components/progress/Milestones";
import { useAchievements } from "../../../components/progress/useAchievements";
import { ResultCard } from "../../../components/sessions/ResultCard";
import { SessionRow } from "../../../components/sessions/SessionRow";
import { Section } from "../../../components/ui/Card";
import { EmptyState, Loaded } from "../../../components/ui/States";
import { useAttendedSessions, useNextSessions } from "../../../hooks/useAthleteSessions";
import { useCalendar } from "../../../hooks/useCalendar";
import { useChosenChild } from "../../../hooks/useChosenChild";
import { useAthletes } from "../../../hooks/useMembers";
import { useRows, useTables } from "../../../hooks/useRows";
import { useSessionResults } from "../../../hooks/useSessionResults";
import { newsOf } from "../../../store/figures";

function LatestResult({ session, athleteId }: { session: Session; athleteId: string }): ReactElement {
  return (
    <Section title="Latest session">
      <SessionRow session={session} />
      <Loaded remote={useSessionResults(session.id)} shapes={["card"]}>
        {({ results }) =>
          results.map((result) => result.athleteId === athleteId && <ResultCard key={result.id} result={result} />)
        }
      </Loaded>
    </Section>
  );
}

/** Every child's, whichever is chosen: a parent has to get them all there. */
function NextSessions(): ReactElement | null {
  const sessions = useNextSessions(useAthletes().map(({ id }) => id));
  if (sessions.length === 0) return null;
  return (
    <Section title="Coming up">
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
    </Section>
  );
}

function News({ athleteId }: { athleteId: string }): ReactElement {
  const tables = useTables();
  const { today } = useCalendar();
  const news = useMemo(() => newsOf(tables, athleteId, today), [tables, athleteId, today]);
  const [latest] = useAttendedSessions(athleteId);
  const hasTrained = useRows("skillStatuses", athleteId).some((status) => status.lastTriedOn);
  return (
    <>
      {hasTrained || latest ? (
        <Improving athleteId={athleteId} trends={news.improving} />
      ) : (
        <EmptyState icon="hourglass-outline" title="No results yet" detail="They show here after the first session." />
      )}
      <UnreadMessages />
      <NextSessions />
      {latest && <LatestResult session={latest} athleteId={athleteId} />}
      <RecentFeedback />
      <Milestones athleteId={athleteId} news={news} />
    </>
  );
}

export function FamilyHome(): ReactElement {
  const child = useChosenChild();
  return (
    <HomeScreen pills={useAchievements(child?.id)}>
      <ChildSwitch chosen={child} />
      {child && <News key={child.id} athleteId={child.id} />}
    </HomeScreen>
  );
}
