import { type Member, ROLE_LABELS } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { ChildrenCard } from "../../../components/members/ChildrenCard";
import { IdentityCard } from "../../../components/members/IdentityCard";
import { InviteCard } from "../../../components/members/InviteCard";
import { MemberActions } from "../../../components/members/MemberActions";
import { MemberRow } from "../../../components/members/MemberRow";
import { MemberStatusPill } from "../../../components/members/MemberStatusPill";
import { MissingScreen } from "../../../components/navigation/MissingScreen";
import { Screen } from "../../../components/navigation/Screen";
import { Section } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Row";
import { useMembers } from "../../../hooks/useMembers";
import { useNav } from "../../../hooks/useNav";
import { useRow } from "../../../hooks/useRows";
import { athleteDetail } from "../../../lib/members";
import type { ScreenProps } from "../../../lib/routes";

function AthleteLinks({ athlete }: { athlete: Member }): ReactElement {
  const navigation = useNav();
  const athleteId = athlete.id;
  const parents = useMembers().filter((member) => member.athleteIds.includes(athleteId));
  return (
    <>
      <Row
        icon="create-outline"
        title="Edit details"
        detail={athleteDetail(athlete)}
        onPress={() => navigation.navigate("AthleteForm", { athleteId })}
      />
      <Section title="Parents">
        {parents.map((parent) => (
          <MemberRow key={parent.id} member={parent} />
        ))}
        <Row
          icon="person-add-outline"
          title="Invite a parent"
          onPress={() => navigation.navigate("AddMember", { role: "parent", athleteId })}
        />
      </Section>
    </>
  );
}

export function MemberDetail({ route }: ScreenProps<"Member">): ReactElement {
  const member = useRow("members", route.params.memberId);
  if (!member) return <MissingScreen noun="member" />;
  const isCurrent = member.status !== "removed";
  return (
    <Screen title={ROLE_LABELS[member.role]}>
      <IdentityCard name={member.displayName} email={member.email} status={<MemberStatusPill member={member} />} />
      {isCurrent && member.role === "athlete" && <AthleteLinks athlete={member} />}
      {isCurrent && member.role === "parent" && <ChildrenCard key={member.athleteIds.join()} parent={member} />}
      {isCurrent && !member.hasLogin && <InviteCard member={member} />}
      <MemberActions member={member} />
    </Screen>
  );
}
