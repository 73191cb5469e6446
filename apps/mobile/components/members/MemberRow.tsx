import { type Member, ROLE_LABELS } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNames } from "../../hooks/useNames";
import { useNav } from "../../hooks/useNav";
import { athleteDetail } from "../../lib/members";
import { dotted } from "../../lib/text";
import { Avatar } from "../ui/Avatar";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { MemberStatusPill } from "./MemberStatusPill";

export function MemberRow({ member }: { member: Member }): ReactElement {
  const navigation = useNav();
  const names = useNames();
  const detail =
    member.athleteIds.length > 0
      ? `Parent of ${member.athleteIds.map(names.member).join(", ")}`
      : dotted(ROLE_LABELS[member.role], athleteDetail(member));
  return (
    <Row
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      onPress={() => navigation.push("Member", { memberId: member.id })}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="caption" tone="secondary" numberOfLines={3} className="max-w-full">
          {detail}
        </Text>
        <MemberStatusPill member={member} />
      </View>
    </Row>
  );
}
