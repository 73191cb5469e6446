import { type Participants, type Thread, threadClosure } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useMe } from "../../hooks/useMe";
import { useNav } from "../../hooks/useNav";
import { useRow } from "../../hooks/useRows";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { counted } from "../../lib/text";
import { selectRefusedCount, setBlocked } from "../../store/chat/messages";
import { PushPrompt } from "../notices/PushPrompt";
import { Banner } from "../ui/States";
import { Composer } from "./Composer";

const GONE = { status: "removed" as const, athleteIds: [] };

/** The composer, or in its place the reason that nobody can write. */
export function ThreadFoot({ people, thread }: { people: Participants; thread?: Thread }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const me = useMe();
  const coach = useRow("members", people.coachId) ?? GONE;
  const parent = useRow("members", people.parentId) ?? GONE;
  const refused = useAppSelector((state) => selectRefusedCount(state, people));
  const closure = threadClosure({ coach, parent, athleteId: people.athleteId, blockedBy: thread?.blockedBy ?? [] });
  const unblock = thread?.blockedBy.includes(me.id)
    ? { label: "Unblock", onPress: () => dispatch(setBlocked(thread.id, false)) }
    : undefined;
  return (
    <>
      {refused > 0 && (
        <Banner
          icon="alert-circle"
          tone="danger"
          title={`${counted(refused, "message")} not sent`}
          action={{ label: "Review", onPress: () => navigation.navigate("SyncStatus") }}
        />
      )}
      {!closure && thread?.lastMessage?.senderId === me.id && <PushPrompt title="Know when they reply" />}
      {closure ? (
        <Banner icon="lock-closed" tone="warning" title={closure} action={unblock} />
      ) : (
        <Composer people={people} />
      )}
    </>
  );
}
