import type { Session } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { useNav } from "../../hooks/useNav";
import { useAppDispatch } from "../../hooks/useStore";
import { enqueue } from "../../store/queue";
import { useConfirm } from "../ui/Confirm";
import { Menu } from "../ui/Menu";
import { CoachPicker } from "./CoachPicker";

export function SessionMenu({ session, editable }: { session: Session; editable: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const confirm = useConfirm();
  const [isHandingOver, setHandingOver] = useState(false);
  const sessionId = session.id;

  async function cancel(): Promise<void> {
    const question = {
      title: "Cancel this session?",
      detail: "Its families are told, and it can't be logged afterwards.",
      action: "Cancel session",
      cancel: "Keep it",
    };
    if (await confirm(question)) dispatch(enqueue("cancelSession", { params: session }));
  }

  return (
    <>
      <Menu
        title={session.title}
        items={[
          editable && {
            title: "Edit plan",
            icon: "create-outline",
            onPress: () => navigation.navigate("Planner", { sessionId }),
          },
          editable &&
            session.state === "completed" && {
              title: "Edit attempts",
              icon: "list-outline",
              onPress: () => navigation.navigate("Logger", { sessionId }),
            },
          {
            title: "Duplicate",
            icon: "copy-outline",
            onPress: () => navigation.navigate("Planner", { copyOf: sessionId }),
          },
          editable && { title: "Hand to another coach", icon: "swap-horizontal", onPress: () => setHandingOver(true) },
          session.state === "planned" && {
            title: "Cancel session",
            icon: "close-circle-outline",
            tone: "danger",
            onPress: cancel,
          },
        ]}
      />
      {isHandingOver && (
        <CoachPicker
          title="Who runs it?"
          chosenIds={[session.coachId]}
          onPick={(coachId) => dispatch(enqueue("updateSession", { params: session, body: { coachId } }))}
          onClose={() => setHandingOver(false)}
        />
      )}
    </>
  );
}
