import type { Session } from "@rollaway/contracts";
import { timeOf } from "@rollaway/progress";
import type { ReactElement, ReactNode } from "react";
import { useCalendar } from "../../hooks/useCalendar";
import { useMe } from "../../hooks/useMe";
import { useChildNameFormatter } from "../../hooks/useMembers";
import { useNames } from "../../hooks/useNames";
import { useNav } from "../../hooks/useNav";
import { friendlyDay } from "../../lib/dates";
import { counted, dotted } from "../../lib/text";
import { DateTile } from "../ui/DateTile";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { SessionStatePill } from "./SessionStatePill";

/** The athlete count and coach for staff, and the children on the roster for a family. */
function useRosterSummary({ roster, coachId }: Session): string {
  const names = useNames();
  const { isStaff } = useMe();
  const formatChildName = useChildNameFormatter();
  if (isStaff) return dotted(counted(roster.length, "athlete"), names.member(coachId));
  return roster.map(({ athleteId }) => formatChildName(names.member(athleteId))).join(", ");
}

export function SessionRow({ session, action }: { session: Session; action?: ReactNode }): ReactElement {
  const navigation = useNav();
  const rosterSummary = useRosterSummary(session);
  const { today, timezone } = useCalendar();
  const { day } = session;
  return (
    <Row
      leading={<DateTile day={day} highlighted={day === today} />}
      title={session.title}
      detail={dotted(friendlyDay(day, today), timeOf(session.startsAt, timezone))}
      trailing={action ? null : <SessionStatePill state={session.state} />}
      action={action}
      onPress={() => navigation.navigate("Session", { sessionId: session.id })}
    >
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {rosterSummary}
      </Text>
    </Row>
  );
}
