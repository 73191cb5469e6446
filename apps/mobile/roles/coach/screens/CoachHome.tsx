import { isWithin, shiftDay, weekStart } from "@rollaway/progress";
import type { ReactElement } from "react";
import { AwaitingFeedback } from "../../../components/feedback/AwaitingFeedback";
import { CoachingDay } from "../../../components/home/CoachingDay";
import { HomeScreen } from "../../../components/home/HomeScreen";
import { useSetupStep } from "../../../components/home/useSetupStep";
import { UnreadMessages } from "../../../components/messages/UnreadMessages";
import type { HeroProps } from "../../../components/navigation/Hero";
import { useCalendar } from "../../../hooks/useCalendar";
import { useMe } from "../../../hooks/useMe";
import { useSessions } from "../../../hooks/useSessions";
import { nounFor } from "../../../lib/text";

function useWeekPills(): HeroProps["pills"] {
  const me = useMe();
  const monday = weekStart(useCalendar().today);
  const week = { from: monday, to: shiftDay(monday, 6) };
  const sessions = useSessions().filter(
    ({ coachId, state, day }) => coachId === me.id && state !== "cancelled" && isWithin(day, week),
  );
  if (sessions.length === 0) return [];
  const athletes = new Set(sessions.flatMap(({ roster }) => roster.map((entry) => entry.athleteId))).size;
  return [
    { icon: "calendar-outline", value: sessions.length, label: `${nounFor(sessions.length, "session")} this week` },
    { icon: "people-outline", value: athletes, label: nounFor(athletes, "athlete") },
  ];
}

export function CoachHome(): ReactElement {
  const setupStep = useSetupStep();
  return (
    <HomeScreen pills={useWeekPills()}>
      <UnreadMessages />
      {setupStep ?? <CoachingDay />}
      {setupStep && <AwaitingFeedback />}
    </HomeScreen>
  );
}
