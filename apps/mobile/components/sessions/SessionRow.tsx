import type { Session } from "@rollaway/contracts";
import { timeOf } from "@rollaway/progress";
import type { ReactElement, ReactNode } from "react";
import { useCalendar } from "../../hooks/useCalendar";
import { useMe } from "../../hooks/useMe";
import { useNames } from "../../hooks/useNames";
import { useNav } from "../../hooks/useNav";
import { friendlyDay } from "../../lib/dates";
import { counted, dotted } from "../../lib/text";
import { DateTile } from "../ui/DateTile";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { SessionStatePill } from "./SessionStatePill";

export function SessionRow({ session, action }: { session: Session; action?: ReactNode }): ReactElement {
  const navigation = useNav();
  const names = useNames();
  const { isStaff } = useMe();
  const { today, timezone } = useCalendar();
  const { day, roster } = session;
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
        {isStaff
          ? dotted(counted(roster.length, "athlete"), names.member(session.coachId))
          : roster.map(({ athleteId }) => names.member(athleteId)).join(", ")}
      </Text>
    </Row>
  );
}
