import { ApiError, type Session } from "@rollaway/contracts";
import type { ComponentType, ReactElement } from "react";
import { MissingScreen } from "../../components/navigation/MissingScreen";
import { Screen } from "../../components/navigation/Screen";
import { EmptyState } from "../../components/ui/States";
import { useNav } from "../../hooks/useNav";
import { useRow } from "../../hooks/useRows";
import { useClosedReason } from "../../hooks/useSessions";
import { useAppSelector } from "../../hooks/useStore";

/** Shows `screen` for as long as the session takes changes. */
export function OpenSession({
  sessionId,
  screen: Editor,
}: {
  sessionId: string;
  screen: ComponentType<{ session: Session }>;
}): ReactElement {
  const navigation = useNav();
  const session = useRow("sessions", sessionId);
  const closedReason = useClosedReason(session);
  const hasUnsaved = useAppSelector((state) => state.replica.notSaved.length > 0);
  if (!session) return <MissingScreen noun="session" />;
  if (!closedReason) return <Editor session={session} />;
  const action = hasUnsaved
    ? { label: "See what wasn't saved", onPress: () => navigation.replace("SyncStatus") }
    : { label: "Duplicate it", onPress: () => navigation.replace("Planner", { copyOf: sessionId }) };
  return (
    <Screen title={session.title}>
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title="It can't be changed"
        detail={new ApiError(closedReason).message}
        action={action}
      />
    </Screen>
  );
}
