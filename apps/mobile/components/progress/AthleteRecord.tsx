import type { ReactElement } from "react";
import { useAttendedSessions, useNextSessions } from "../../hooks/useAthleteSessions";
import { useNav } from "../../hooks/useNav";
import { AthleteCompetitions } from "../competitions/AthleteCompetitions";
import { SessionRow } from "../sessions/SessionRow";
import { Section } from "../ui/Card";
import { Row } from "../ui/Row";
import { ClipShelf } from "../video/ClipShelf";
import { RateOverTime } from "./RateOverTime";
import { SkillGrid } from "./SkillGrid";

const SESSIONS_SHOWN = 3;

function NearestSessions({ athleteId }: { athleteId: string }): ReactElement {
  const navigation = useNav();
  const sessions = [...useNextSessions([athleteId]), ...useAttendedSessions(athleteId)].slice(0, SESSIONS_SHOWN);
  return (
    <Section
      title="Sessions"
      action={{ label: "All sessions", onPress: () => navigation.navigate("AthleteSessions", { athleteId }) }}
    >
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
      {sessions.length === 0 && (
        <Row
          icon="calendar-outline"
          title="No recent sessions"
          detail="They show here as soon as a coach plans them."
        />
      )}
    </Section>
  );
}

/** All that is measured about one athlete. Skills come first, since an overall rate falls as tricks get harder. */
export function AthleteRecord({ athleteId }: { athleteId: string }): ReactElement {
  return (
    <>
      <SkillGrid athleteId={athleteId} />
      <RateOverTime athleteId={athleteId} />
      <NearestSessions athleteId={athleteId} />
      <AthleteCompetitions athleteId={athleteId} />
      <ClipShelf athleteId={athleteId} />
    </>
  );
}
