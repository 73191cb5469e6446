import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Screen } from "../../../components/navigation/Screen";
import { AppearanceCard } from "../../../components/settings/AppearanceCard";
import { MembershipSwitcher } from "../../../components/settings/MembershipSwitcher";
import { ProfileCard } from "../../../components/settings/ProfileCard";
import { RowGroup } from "../../../components/settings/RowGroup";
import { SignOutButton } from "../../../components/settings/SignOutButton";
import { SyncBanner } from "../../../components/sync/SyncBanner";
import { selectSyncLook } from "../../../components/sync/SyncIndicator";
import { Section } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Row";
import { Text } from "../../../components/ui/Text";
import { useMe } from "../../../hooks/useMe";
import { useNav } from "../../../hooks/useNav";
import { useRow } from "../../../hooks/useRows";
import { useAppSelector } from "../../../hooks/useStore";
import { dotted } from "../../../lib/text";

function AcademySection({ canExport }: { canExport: boolean }): ReactElement {
  const { navigate } = useNav();
  return (
    <Section title="Academy">
      <RowGroup>
        <Row bare icon="layers" title="Curriculum" onPress={() => navigate("Curriculum")} />
        <Row bare icon="trophy" title="Competitions" onPress={() => navigate("Competitions")} />
        {canExport && <Row bare icon="download" title="Export data" onPress={() => navigate("Export")} />}
      </RowGroup>
    </Section>
  );
}

function SyncStatusRow(): ReactElement {
  const { navigate } = useNav();
  const { label, icon, tone } = useAppSelector(selectSyncLook);
  const notSavedCount = useAppSelector((state) => state.replica.notSaved.length);
  const detail = dotted(label, notSavedCount > 0 && `${notSavedCount} not saved`);
  return (
    <Row bare icon={icon} tone={tone} title="Sync status" detail={detail} onPress={() => navigate("SyncStatus")} />
  );
}

export function Settings(): ReactElement {
  const { navigate } = useNav();
  // Undefined for an account with no academy, and until the first sync ends.
  const member = useRow("members", useMe().id);
  return (
    <Screen title="Settings">
      <SyncBanner />
      <ProfileCard member={member} />
      <MembershipSwitcher />
      {member && <AcademySection canExport={member.role === "admin" || member.role === "parent"} />}
      <Section title="App">
        <RowGroup>
          {member && (
            <Row bare icon="notifications" title="Notifications" onPress={() => navigate("NotificationSettings")} />
          )}
          <SyncStatusRow />
        </RowGroup>
        <AppearanceCard />
      </Section>
      <Section title="Account">
        <RowGroup>
          <Row bare icon="key" title="Change password" onPress={() => navigate("ChangePassword")} />
          <Row bare icon="mail-open" title="Join with an invite" onPress={() => navigate("AcceptInvite")} />
          <Row
            bare
            icon="shield-checkmark"
            title="Privacy"
            detail="What is stored, and who sees it"
            onPress={() => navigate("Privacy")}
          />
        </RowGroup>
      </Section>
      <SignOutButton />
      <RowGroup>
        <Row bare icon="person-remove" tone="danger" title="Delete account" onPress={() => navigate("DeleteAccount")} />
        {member?.role === "admin" && (
          <Row bare icon="trash" tone="danger" title="Delete academy" onPress={() => navigate("DeleteAcademy")} />
        )}
      </RowGroup>
      <Text variant="caption" tone="muted" className="text-center">
        {dotted("Rollaway", Constants.expoConfig?.version)}
      </Text>
    </Screen>
  );
}
