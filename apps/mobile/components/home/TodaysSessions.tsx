import type { Session } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useCalendar } from "../../hooks/useCalendar";
import { useMe } from "../../hooks/useMe";
import { useNav } from "../../hooks/useNav";
import { useSessions } from "../../hooks/useSessions";
import { LogButton } from "../sessions/LogButton";
import { SessionFacts } from "../sessions/SessionFacts";
import { SessionRow } from "../sessions/SessionRow";
import { Card, Section } from "../ui/Card";
import { Press } from "../ui/Press";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";

function ReadyToLog({ session }: { session: Session }): ReactElement {
  const navigation = useNav();
  return (
    <Card role="group" aria-label={session.title}>
      <Press className="gap-2" onPress={() => navigation.navigate("Session", { sessionId: session.id })}>
        <Text variant="heading">{session.title}</Text>
        <SessionFacts session={session} />
      </Press>
      <LogButton session={session} />
    </Card>
  );
}

/** The coach's own sessions first and one tap from the logger, with any that they left unfinished on an earlier day. */
export function TodaysSessions(): ReactElement {
  const navigation = useNav();
  const me = useMe();
  const { today } = useCalendar();
  const sessions = useSessions();
  const mine = sessions.filter((session) => session.coachId === me.id);
  const ready = mine.filter(({ state, day }) => state === "in_progress" || (state === "planned" && day === today));
  const others = sessions.filter((session) => session.day === today && !ready.includes(session));
  const next = mine.find((session) => session.state === "planned" && session.day > today);
  return (
    <>
      <Section title="Today" action={{ label: "Plan a session", onPress: () => navigation.navigate("Planner") }}>
        {ready.map((session) => (
          <ReadyToLog key={session.id} session={session} />
        ))}
        {others.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
        {ready.length + others.length === 0 && <Row icon="sunny-outline" title="No sessions today" />}
      </Section>
      {ready.length === 0 && next && (
        <Section title="Your next session">
          <SessionRow session={next} />
        </Section>
      )}
    </>
  );
}
