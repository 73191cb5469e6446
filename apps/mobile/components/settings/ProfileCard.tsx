import { type Member, ROLE_LABELS } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useNav } from "../../hooks/useNav";
import { useAppSelector } from "../../hooks/useStore";
import { dotted } from "../../lib/text";
import { selectMembership } from "../../store/selectors";
import { IdentityCard } from "../members/IdentityCard";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

export function ProfileCard({ member }: { member: Member | undefined }): ReactElement {
  const navigation = useNav();
  const account = useAppSelector((state) => state.account.account);
  const membership = useAppSelector(selectMembership);

  function openProfileForm(): void {
    if (member?.role === "athlete") navigation.navigate("AthleteForm", { athleteId: member.id });
    else navigation.navigate("Profile");
  }

  return (
    <IdentityCard
      name={(member ?? account)?.displayName ?? ""}
      email={account?.email}
      status={
        <Text variant="strong" tone={membership ? "accent" : "muted"} numberOfLines={2} className="shrink">
          {membership ? dotted(ROLE_LABELS[membership.role], membership.academyName) : "No academy yet"}
        </Text>
      }
    >
      {member && <Button variant="soft" icon="create-outline" label="Edit profile" onPress={openProfileForm} />}
    </IdentityCard>
  );
}
