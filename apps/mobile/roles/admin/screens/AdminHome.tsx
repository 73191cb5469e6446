import { shiftDay, weekStart } from "@rollaway/progress";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ProgramCounts } from "../../../components/dashboard/ProgramCounts";
import { WeeklyTrends } from "../../../components/dashboard/WeeklyTrends";
import { CoachingDay } from "../../../components/home/CoachingDay";
import { HomeScreen } from "../../../components/home/HomeScreen";
import { useSetupStep } from "../../../components/home/useSetupStep";
import { isUpcoming } from "../../../components/sessions/SessionList";
import { Section } from "../../../components/ui/Card";
import { Loaded } from "../../../components/ui/States";
import { useCalendar } from "../../../hooks/useCalendar";
import { useIsWide } from "../../../hooks/useIsWide";
import { useMe } from "../../../hooks/useMe";
import { useNav } from "../../../hooks/useNav";
import { useRemote } from "../../../hooks/useRemote";
import { useRows } from "../../../hooks/useRows";

const TREND_WEEKS = 12;

function ProgramSummary(): ReactElement {
  const navigation = useNav();
  const { today } = useCalendar();
  const from = shiftDay(weekStart(today), 7 * (1 - TREND_WEEKS));
  const remote = useRemote("getDashboard", { query: { from, to: today } });
  return (
    <Section
      title={`Last ${TREND_WEEKS} weeks`}
      action={{ label: "Dashboard", onPress: () => navigation.navigate("Dashboard") }}
    >
      <Loaded remote={remote} shapes={["tiles", "tiles", "card"]}>
        {({ item }) => (
          <View className="gap-3">
            <ProgramCounts dashboard={item} />
            <WeeklyTrends dashboard={item} />
          </View>
        )}
      </Loaded>
    </Section>
  );
}

/** An owner who is holding a phone and has a session to run today gets that first. */
function RunningAcademy(): ReactElement[] {
  const { id } = useMe();
  const { today } = useCalendar();
  const isWide = useIsWide();
  const coachesToday = useRows("sessions").some(
    (session) => session.coachId === id && session.day === today && isUpcoming(session, today),
  );
  const parts = [<ProgramSummary key="program" />, <CoachingDay key="coaching" />];
  return coachesToday && !isWide ? parts.reverse() : parts;
}

export function AdminHome(): ReactElement {
  const setupStep = useSetupStep();
  return <HomeScreen wide={!setupStep}>{setupStep ?? <RunningAcademy />}</HomeScreen>;
}
