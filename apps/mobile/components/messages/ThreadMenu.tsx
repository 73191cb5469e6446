import type { Thread } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useMe } from "../../hooks/useMe";
import { useNames } from "../../hooks/useNames";
import { useNav } from "../../hooks/useNav";
import { useAppDispatch } from "../../hooks/useStore";
import type { Routes } from "../../lib/routes";
import { setThreadBlocked } from "../../store/chat/messages";
import { useConfirm } from "../ui/Confirm";
import { Menu } from "../ui/Menu";

type ThreadMenuProps = Routes["Thread"] & { thread?: Thread; onReport?(): void };

export function ThreadMenu({ athleteId, withId, thread, onReport }: ThreadMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const confirm = useConfirm();
  const me = useMe();
  const names = useNames();

  async function confirmBlock(threadId: string): Promise<void> {
    const detail = `Neither you nor ${names.member(withId)} can write here until you unblock it. They will see that it is blocked.`;
    if (await confirm({ title: "Block this conversation?", detail, action: "Block" }))
      dispatch(setThreadBlocked(threadId, true));
  }

  return (
    <Menu
      title={names.member(withId)}
      items={[
        {
          title: "Open athlete profile",
          detail: names.member(athleteId),
          icon: "stats-chart",
          onPress: () => navigation.navigate("Athlete", { athleteId }),
        },
        onReport && { title: "Report a message", icon: "flag", onPress: onReport },
        thread &&
          !thread.blockedBy.includes(me.id) && {
            title: "Block this conversation",
            icon: "ban",
            tone: "danger",
            onPress: () => confirmBlock(thread.id),
          },
      ]}
    />
  );
}
