import { ROLE_LABELS } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { chooseMember } from "../../store/account";
import { Avatar } from "../ui/Avatar";
import { Section } from "../ui/Card";
import { CheckRow } from "../ui/Choice";
import { RowGroup } from "./RowGroup";

export function MembershipSwitcher(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const { account, memberId } = useAppSelector((state) => state.account);
  if (!account || account.members.length < 2) return null;
  return (
    <Section title="Switch membership">
      <RowGroup role="radiogroup" aria-label="Membership">
        {account.members.map(({ id, role, academyName }) => (
          <CheckRow
            key={id}
            single
            leading={<Avatar name={academyName} />}
            title={ROLE_LABELS[role]}
            detail={academyName}
            checked={id === memberId}
            onChange={() => run(() => dispatch(chooseMember(id)))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
