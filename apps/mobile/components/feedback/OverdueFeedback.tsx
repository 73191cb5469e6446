import { daysBetween } from "@rollaway/progress";
import type { ReactElement } from "react";
import { useCalendar } from "../../hooks/useCalendar";
import { useNav } from "../../hooks/useNav";
import { useAppSelector } from "../../hooks/useStore";
import { selectOverdueAthletes } from "../../store/feedback/worklists";
import { Avatar } from "../ui/Avatar";
import { IconButton } from "../ui/Button";
import { Row } from "../ui/Row";
import { ShortList } from "./ShortList";

export function OverdueFeedback(): ReactElement {
  const navigation = useNav();
  const { today } = useCalendar();
  return (
    <ShortList title="No feedback for a month" items={useAppSelector((state) => selectOverdueAthletes(state, today))}>
      {({ athlete: { id: athleteId, displayName }, lastDay }) => (
        <Row
          key={athleteId}
          leading={<Avatar name={displayName} />}
          title={displayName}
          detail={lastDay ? `Last feedback ${daysBetween(lastDay, today)} days ago` : "None in the last 3 months"}
          onPress={() => navigation.navigate("Athlete", { athleteId })}
          action={
            <IconButton
              label={`Film ${displayName}`}
              icon="videocam"
              variant="soft"
              onPress={() => navigation.navigate("Record", { athleteId })}
            />
          }
        />
      )}
    </ShortList>
  );
}
