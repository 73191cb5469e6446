import type { ReactElement } from "react";
import { isUpcoming, SessionList } from "../../../components/sessions/SessionList";
import { Button } from "../../../components/ui/Button";
import { useCalendar } from "../../../hooks/useCalendar";
import { useMe } from "../../../hooks/useMe";
import { useNav } from "../../../hooks/useNav";
import { useSessions } from "../../../hooks/useSessions";

export function Sessions(): ReactElement {
  const navigation = useNav();
  const { isStaff } = useMe();
  const { today } = useCalendar();
  const sessions = useSessions().filter((session) => session.state !== "cancelled");
  return (
    <SessionList
      title="Sessions"
      hero={{
        lead: "Your",
        pills: [
          { icon: "today-outline", value: sessions.filter((session) => session.day === today).length, label: "today" },
          {
            icon: "calendar-outline",
            value: sessions.filter((session) => isUpcoming(session, today)).length,
            label: "coming up",
          },
        ],
      }}
      footer={
        isStaff && (
          <Button size="main" icon="add" label="Plan a session" onPress={() => navigation.navigate("Planner")} />
        )
      }
    />
  );
}
