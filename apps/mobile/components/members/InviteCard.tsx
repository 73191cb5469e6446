import { emailSchema, INVITE_DAYS, type Member } from "@rollaway/contracts";
import type { ReactElement } from "react";
import Toast from "react-native-toast-message";
import { z } from "zod";
import { useAction } from "../../hooks/useAction";
import { useAppForm } from "../../hooks/useAppForm";
import { useBack } from "../../hooks/useNav";
import { useAppDispatch } from "../../hooks/useStore";
import { writeNow } from "../../store/calls";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { useConfirm } from "../ui/Confirm";
import { TextField } from "../ui/Field";
import { Submit } from "../ui/Submit";
import { Heading } from "../ui/Text";

const inviteSchema = z.object({ email: emailSchema });

/** Sends, resends or revokes the invite of a member who has no login yet. */
export function InviteCard({ member }: { member: Member }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const goBack = useBack();
  const revoking = useAction();
  const params = { id: member.id };
  const form = useAppForm(inviteSchema, { email: member.email ?? "" }, async (body) => {
    await dispatch(writeNow("sendInvite", { params, body }));
    Toast.show({ type: "success", text1: "Invite sent" });
  });

  async function revoke(): Promise<void> {
    const stays = member.role === "athlete";
    const detail = `The link stops working, and ${member.displayName} ${stays ? "stays on the roster without a login" : "leaves the member list"}.`;
    if (!(await confirm({ title: "Revoke this invite?", detail, action: "Revoke" }))) return;
    await revoking.run(async () => {
      await dispatch(writeNow("revokeInvite", { params }));
      if (!stays) goBack();
    }, "Invite revoked");
  }

  return (
    <Card>
      <Heading>{member.role === "athlete" ? "A login of their own" : "Invite"}</Heading>
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        hint={`The link works once, for ${INVITE_DAYS} days. A new one ends the last.`}
      />
      <Submit form={form} label={member.invitedAt ? "Resend invite" : "Send invite"} />
      {member.invitedAt && <Button variant="danger" label="Revoke invite" busy={revoking.busy} onPress={revoke} />}
    </Card>
  );
}
