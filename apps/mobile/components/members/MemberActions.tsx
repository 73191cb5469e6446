import { isStaff, type Member } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useAction } from "../../hooks/useAction";
import { useBack } from "../../hooks/useNav";
import { useAppDispatch } from "../../hooks/useStore";
import { writeNow } from "../../store/calls";
import { Button } from "../ui/Button";
import { useConfirm } from "../ui/Confirm";

const ROLE_CHANGES = {
  admin: {
    action: "Make admin",
    detail: "Admins manage the curriculum, members and settings, and can delete the academy.",
  },
  coach: { action: "Make coach", detail: "They keep coaching, and no longer manage the academy." },
};

export function MemberActions({ member }: { member: Member }): ReactElement | null {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const goBack = useBack();
  const { busy, run } = useAction();
  const params = { id: member.id };
  const role = member.role === "admin" ? "coach" : "admin";

  async function changeRole(): Promise<void> {
    if (!(await confirm({ ...ROLE_CHANGES[role], title: `Change ${member.displayName}'s role?`, harmless: true })))
      return;
    await run(() => dispatch(writeNow("updateMember", { params, body: { role } })), "Role changed");
  }

  async function remove(): Promise<void> {
    const detail = "They lose access at once. Their history stays with the academy.";
    if (!(await confirm({ title: `Remove ${member.displayName}?`, detail, action: "Remove" }))) return;
    await run(() => dispatch(writeNow("removeMember", { params })).then(goBack), "Member removed");
  }

  if (member.status === "removed") return null;
  return (
    <>
      {isStaff(member.role) && member.hasLogin && (
        <Button variant="soft" label={ROLE_CHANGES[role].action} disabled={busy} onPress={changeRole} />
      )}
      <Button variant="danger" label="Remove from academy" disabled={busy} onPress={remove} />
    </>
  );
}
