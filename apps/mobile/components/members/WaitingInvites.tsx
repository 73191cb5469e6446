import type { ReactElement } from "react";
import { useAction } from "../../hooks/useAction";
import { useMembers } from "../../hooks/useMembers";
import { useServices } from "../../hooks/useServices";
import { useAppDispatch } from "../../hooks/useStore";
import { inviteState } from "../../lib/members";
import { counted } from "../../lib/text";
import { writeNow } from "../../store/calls";
import { useConfirm } from "../ui/Confirm";
import { Banner } from "../ui/States";

/** An import mails nobody. This sends all of its invites in one action. */
export function WaitingInvites(): ReactElement | null {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { clock } = useServices();
  const { run } = useAction();
  const waiting = useMembers().filter((member) => inviteState(member, clock.now()) === "unsent").length;
  if (waiting === 0) return null;
  const invites = counted(waiting, "invite");
  const send = async (): Promise<void> => {
    const detail = "Each parent gets an e-mail, and sees their linked children once they join.";
    if (await confirm({ title: `Send ${invites}?`, detail, action: "Send invites", harmless: true })) {
      await run(() => dispatch(writeNow("sendWaitingInvites", {})), `${invites} sent`);
    }
  };
  return (
    <Banner icon="mail-unread-outline" title={`${invites} not sent yet`} action={{ label: "Send", onPress: send }} />
  );
}
