import { adminMayErase, isErased, isStaff, type Member } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useAction } from "../../hooks/useAction";
import { useBack, useNav } from "../../hooks/useNav";
import { useAppDispatch } from "../../hooks/useStore";
import { call, syncNow, writeNow } from "../../store/calls";
import { Button } from "../ui/Button";
import { useConfirm } from "../ui/Confirm";

const ROLE_CHANGES = {
  admin: {
    action: "Make admin",
    detail: "Admins manage the curriculum, members and settings, and can delete the academy.",
  },
  coach: { action: "Make coach", detail: "They keep coaching, and no longer manage the academy." },
};

const REMOVAL = "They lose access at once. Their history stays with the academy.";
const ERASURE =
  "Their profile, coach notes, competition results, feedback, messages about them and clips of them alone are deleted for good. Their attempts stay in the academy's totals, with no name.";

export function MemberActions({ member }: { member: Member }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const navigation = useNav();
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
    const detail = member.role === "athlete" ? `${REMOVAL} You can erase it later, under Removed in Members.` : REMOVAL;
    if (!(await confirm({ title: `Remove ${member.displayName}?`, detail, action: "Remove" }))) return;
    await run(() => dispatch(writeNow("removeMember", { params })).then(goBack), "Member removed");
  }

  async function erase(): Promise<void> {
    if (!(await confirm({ title: `Erase ${member.displayName}?`, detail: ERASURE, action: "Erase for good" }))) return;
    await run(async () => {
      await dispatch(syncNow());
      await dispatch(call("eraseAthlete", { params }));
      // Before the pull, which would leave this screen with nobody to show.
      navigation.popTo("Members");
      await dispatch(syncNow());
    }, "Athlete erased");
  }

  const isCurrent = member.status !== "removed";
  return (
    <>
      {isCurrent && isStaff(member.role) && member.hasLogin && (
        <Button variant="soft" label={ROLE_CHANGES[role].action} disabled={busy} onPress={changeRole} />
      )}
      {isCurrent && <Button variant="danger" label="Remove from academy" disabled={busy} onPress={remove} />}
      {adminMayErase(member) && !isErased(member) && (
        <Button variant="danger" icon="trash-outline" label="Erase athlete" disabled={busy} onPress={erase} />
      )}
    </>
  );
}
