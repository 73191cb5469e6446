import { type Participants, type Thread, threadClosure } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useMe } from "../../hooks/useMe";
import { useNav } from "../../hooks/useNav";
import { useRow } from "../../hooks/useRows";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { counted } from "../../lib/text";
import { selectRefusedCount, setThreadBlocked } from "../../store/chat/messages";
import { Banner } from "../ui/States";
import { Composer } from "./Composer";

const REMOVED_MEMBER = { status: "removed" as const, athleteIds: [] };

/** The composer, or the reason that the thread is closed to new messages. */
export function ThreadFooter({ participants, thread }: { participants: Participants; thread?: Thread }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const me = useMe();
  const { coachId, parentId, athleteId } = participants;
  const coach = useRow("members", coachId) ?? REMOVED_MEMBER;
  const parent = useRow("members", parentId) ?? REMOVED_MEMBER;
  const refusedCount = useAppSelector((state) => selectRefusedCount(state, participants));
  const closedReason = threadClosure({ coach, parent, athleteId, blockedBy: thread?.blockedBy ?? [] });
  const unblockAction = thread?.blockedBy.includes(me.id)
    ? { label: "Unblock", onPress: () => dispatch(setThreadBlocked(thread.id, false)) }
    : undefined;
  return (
    <>
      {refusedCount > 0 && (
        <Banner
          icon="alert-circle"
          tone="danger"
          title={`${counted(refusedCount, "message")} not sent`}
          action={{ label: "Review", onPress: () => navigation.navigate("SyncStatus") }}
        />
      )}
      {closedReason ? (
        <Banner icon="lock-closed" tone="warning" title={closedReason} action={unblockAction} />
      ) : (
        <Composer participants={participants} />
      )}
    </>
  );
}
