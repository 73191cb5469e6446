import { canAdminErase, isStaff, type Member } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useAction } from "../../hooks/useAction";
import { useIsOnlyAdmin } from "../../hooks/useIsOnlyAdmin";
import { useMe } from "../../hooks/useMe";
import { useBack, useNav } from "../../hooks/useNav";
import { useAppDispatch } from "../../hooks/useStore";
import { call, syncNow, writeNow } from "../../store/calls";
import { Button } from "../ui/Button";
import { useConfirm } from "../ui/Confirm";
import { Banner } from "../ui/States";

interface MemberProps {
  member: Member;
}

const ROLE_CHANGES = {
  admin: {
    action: "Make admin",
    detail: "Admins manage the curriculum, members and settings, and can delete the academy.",
  },
  coach: { action: "Make coach", detail: "Coaches run sessions and give feedback, but don't manage the academy." },
};

const ATHLETE_ERASURE_DETAIL =
  "Their profile, coach notes, competition results, feedback, messages about them and clips of them alone are deleted for good. Their attempts stay in the academy's totals, with no name.";
const ADULT_ERASURE_DETAIL = "They never joined. Their name and e-mail address are deleted for good.";

function ChangeRoleButton({ member }: MemberProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { busy, run } = useAction();
  const role = member.role === "admin" ? "coach" : "admin";
  const title = member.id === useMe().id ? "Change your role?" : `Change ${member.displayName}'s role?`;

  async function changeRole(): Promise<void> {
    if (!(await confirm({ ...ROLE_CHANGES[role], title, harmless: true }))) return;
    await run(() => dispatch(writeNow("updateMember", { params: { id: member.id }, body: { role } })), "Role changed");
  }

  return <Button variant="soft" label={ROLE_CHANGES[role].action} busy={busy} onPress={changeRole} />;
}

function LeaveButton({ member }: MemberProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { busy, run } = useAction();

  async function leaveAcademy(): Promise<void> {
    const detail = "You lose access at once, and need a new invite to come back. Your sessions stay with the academy.";
    if (!(await confirm({ title: "Leave this academy?", detail, action: "Leave" }))) return;
    await run(() => dispatch(writeNow("removeMember", { params: { id: member.id } })), "You left the academy");
  }

  return <Button variant="danger" label="Leave academy" busy={busy} onPress={leaveAcademy} />;
}

function RemoveButton({ member }: MemberProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const goBack = useBack();
  const { busy, run } = useAction();

  async function removeMember(): Promise<void> {
    const isErasableLater = canAdminErase({ ...member, status: "removed" });
    const erasureHint = isErasableLater ? " You can erase it later, under Removed in Members." : "";
    const detail = `They lose access at once. Their history stays with the academy.${erasureHint}`;
    if (!(await confirm({ title: `Remove ${member.displayName}?`, detail, action: "Remove" }))) return;
    await run(() => dispatch(writeNow("removeMember", { params: { id: member.id } })).then(goBack), "Member removed");
  }

  return <Button variant="danger" label="Remove from academy" busy={busy} onPress={removeMember} />;
}

function EraseButton({ member }: MemberProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const navigation = useNav();
  const { busy, run } = useAction();

  async function eraseMember(): Promise<void> {
    const detail = member.role === "athlete" ? ATHLETE_ERASURE_DETAIL : ADULT_ERASURE_DETAIL;
    if (!(await confirm({ title: `Erase ${member.displayName}?`, detail, action: "Erase for good" }))) return;
    await run(async () => {
      // Queued attempts for this member would be refused after the erasure.
      await dispatch(syncNow());
      await dispatch(call("eraseMember", { params: { id: member.id } }));
      // Navigates before the pull, which deletes the row that this screen renders.
      navigation.popTo("Members");
      await dispatch(syncNow());
    }, "Their details were erased");
  }

  return (
    <Button variant="danger" icon="trash-outline" label={`Erase ${member.role}`} busy={busy} onPress={eraseMember} />
  );
}

export function MemberActions({ member }: MemberProps): ReactElement {
  const isSelf = member.id === useMe().id;
  const isOnlyAdmin = useIsOnlyAdmin();
  const isCurrent = member.status !== "removed";
  const isAthlete = member.role === "athlete";
  // Revoking an adult's invite, in `InviteCard`, also removes them.
  const isInvitedAdult = !isAthlete && member.invitedAt !== null;
  if (isSelf && isOnlyAdmin)
    return (
      <Banner
        icon="key-outline"
        title="You're the only admin"
        detail="To step down or leave, make a coach an admin first."
      />
    );
  return (
    <>
      {isCurrent && isStaff(member.role) && member.hasLogin && <ChangeRoleButton member={member} />}
      {isSelf && <LeaveButton member={member} />}
      {isCurrent && !isSelf && !isInvitedAdult && <RemoveButton member={member} />}
      {(isAthlete || !isCurrent) && canAdminErase(member) && <EraseButton member={member} />}
    </>
  );
}
