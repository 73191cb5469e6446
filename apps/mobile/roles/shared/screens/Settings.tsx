import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Screen } from "../../../components/navigation/Screen";
import { AppearanceCard } from "../../../components/settings/AppearanceCard";
import { LinkGroup } from "../../../components/settings/LinkGroup";
import { MembershipSwitcher } from "../../../components/settings/MembershipSwitcher";
import { ProfileCard } from "../../../components/settings/ProfileCard";
import { SignOutButton } from "../../../components/settings/SignOutButton";
import { SyncBanner } from "../../../components/sync/SyncBanner";
import { selectSyncLook } from "../../../components/sync/SyncIndicator";
import { Section } from "../../../components/ui/Card";
import { Text } from "../../../components/ui/Text";
import { useMe } from "../../../hooks/useMe";
import { useRow } from "../../../hooks/useRows";
import { useAppSelector } from "../../../hooks/useStore";
import { dotted } from "../../../lib/text";

export function Settings(): ReactElement {
  // Missing for an account with no academy, and until the first sync ends.
  const member = useRow("members", useMe().id);
  const role = member?.role;
  const sync = useAppSelector(selectSyncLook);
  const notSaved = useAppSelector((state) => state.replica.notSaved.length);
  const syncDetail = dotted(sync.label, notSaved > 0 && `${notSaved} not saved`);
  return (
    <Screen title="Settings">
      <SyncBanner />
      <ProfileCard member={member} />
      <MembershipSwitcher />
      {member && (
        <Section title="Academy">
          <LinkGroup
            links={[
              { screen: "Curriculum", icon: "layers", title: "Curriculum" },
              { screen: "Competitions", icon: "trophy", title: "Competitions" },
              (role === "admin" || role === "parent") && { screen: "Export", icon: "download", title: "Export data" },
            ]}
          />
        </Section>
      )}
      <Section title="App">
        <LinkGroup
          links={[
            member && { screen: "NotificationSettings", icon: "notifications", title: "Notifications" },
            { screen: "SyncStatus", icon: sync.icon, tone: sync.tone, title: "Sync status", detail: syncDetail },
          ]}
        />
        <AppearanceCard />
      </Section>
      <Section title="Account">
        <LinkGroup
          links={[
            { screen: "ChangePassword", icon: "key", title: "Change password" },
            { screen: "AcceptInvite", icon: "mail-open", title: "Join with an invite" },
            {
              screen: "Privacy",
              icon: "shield-checkmark",
              title: "Privacy",
              detail: "What is stored, and who sees it",
            },
          ]}
        />
      </Section>
      <SignOutButton />
      <LinkGroup
        links={[
          { screen: "DeleteAccount", icon: "person-remove", tone: "danger", title: "Delete account" },
          role === "admin" && { screen: "DeleteAcademy", icon: "trash", tone: "danger", title: "Delete academy" },
        ]}
      />
      <Text variant="caption" tone="muted" className="text-center">
        {dotted("Rollaway", Constants.expoConfig?.version)}
      </Text>
    </Screen>
  );
}
