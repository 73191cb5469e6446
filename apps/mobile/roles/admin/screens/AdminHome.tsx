import { shiftDay, weekStart } from "@rollaway/progress";
import type { ReactElement } from "react";
import { ProgramFigures } from "../../../components/dashboard/ProgramFigures";
import { AwaitingFeedback } from "../../../components/feedback/AwaitingFeedback";
import { CoachingDay } from "../../../components/home/CoachingDay";
import { HomeScreen } from "../../../components/home/HomeScreen";
import { useSetupStep } from "../../../components/home/useSetupStep";
import { UnreadMessages } from "../../../components/messages/UnreadMessages";
import { isUpcoming } from "../../../components/sessions/SessionList";
import { Section } from "../../../components/ui/Card";
import { useCalendar } from "../../../hooks/useCalendar";
import { useIsWide } from "../../../hooks/useIsWide";
import { useMe } from "../../../hooks/useMe";
import { useNav } from "../../../hooks/useNav";
import { useRows } from "../../../hooks/useRows";

const TREND_WEEKS = 12;

function ProgramSummary(): ReactElement {
  const navigation = useNav();
  const { today } = useCalendar();
  const from = shiftDay(weekStart(today), -7 * (TREND_WEEKS - 1));
  return (
    <Section
      title={`Last ${TREND_WEEKS} weeks`}
      action={{ label: "Dashboard", onPress: () => navigation.navigate("Dashboard") }}
    >
      <ProgramFigures query={{ from, to: today }} />
    </Section>
  );
}

/** On a narrow screen, `CoachingDay` comes first when the admin has a session to run today. */
function HomeSections(): ReactElement {
  const { id } = useMe();
  const { today } = useCalendar();
  const isWide = useIsWide();
  const hasSessionToday = useRows("sessions").some(
    (session) => session.coachId === id && session.day === today && isUpcoming(session, today),
  );
  const isSummaryFirst = isWide || !hasSessionToday;
  return (
    <>
      {isSummaryFirst && <ProgramSummary />}
      <CoachingDay />
      {!isSummaryFirst && <ProgramSummary />}
    </>
  );
}

export function AdminHome(): ReactElement {
  const setupStep = useSetupStep();
  return (
    <HomeScreen wide={!setupStep}>
      <UnreadMessages />
      {setupStep ?? <HomeSections />}
      {setupStep && <AwaitingFeedback />}
    </HomeScreen>
  );
}
