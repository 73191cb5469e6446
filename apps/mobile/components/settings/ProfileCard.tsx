import { type Member, ROLE_LABELS } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNav } from "../../hooks/useNav";
import { useAppSelector } from "../../hooks/useStore";
import { dotted } from "../../lib/text";
import { selectMembership } from "../../store/selectors";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Heading, Text } from "../ui/Text";

export function ProfileCard({ member }: { member: Member | undefined }): ReactElement {
  const navigation = useNav();
  const account = useAppSelector((state) => state.account.account);
  const membership = useAppSelector(selectMembership);
  const name = (member ?? account)?.displayName ?? "";
  const edit = (): void =>
    member?.role === "athlete"
      ? navigation.navigate("AthleteForm", { athleteId: member.id })
      : navigation.navigate("Profile");
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <Avatar large name={name} />
        <View className="flex-1 gap-0.5">
          <Heading variant="heading" numberOfLines={2}>
            {name}
          </Heading>
          <Text tone="secondary" numberOfLines={1}>
            {account?.email}
          </Text>
          <Text variant="strong" tone={membership ? "accent" : "muted"} numberOfLines={2}>
            {membership ? dotted(ROLE_LABELS[membership.role], membership.academyName) : "No academy yet"}
          </Text>
        </View>
      </View>
      {member && <Button variant="soft" icon="create-outline" label="Edit profile" onPress={edit} />}
    </Card>
  );
}
