import { daysEnding, isWithin } from "@rollaway/progress";
import type { ReactElement } from "react";
import { useCalendar } from "../../hooks/useCalendar";
import { useMe } from "../../hooks/useMe";
import { useNav } from "../../hooks/useNav";
import { useSessions } from "../../hooks/useSessions";
import { SessionRow } from "../sessions/SessionRow";
import { IconButton } from "../ui/Button";
import { Section } from "../ui/Card";

/** The coach's sessions of the past week that nothing of the same title follows yet. */
export function PlanAgain(): ReactElement | null {
  const navigation = useNav();
  const me = useMe();
  const pastWeek = daysEnding(useCalendar().today, 8);
  const sessions = useSessions();
  const unrepeated = sessions
    .filter((session) => session.coachId === me.id && session.state === "completed" && isWithin(session.day, pastWeek))
    .filter((session) => !sessions.some((later) => later.title === session.title && later.day > session.day));
  if (unrepeated.length === 0) return null;
  return (
    <Section title="Plan again">
      {unrepeated.map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          action={
            <IconButton
              variant="soft"
              icon="repeat"
              label={`Plan again: ${session.title}`}
              onPress={() => navigation.navigate("Planner", { copyOf: session.id })}
            />
          }
        />
      ))}
    </Section>
  );
}
