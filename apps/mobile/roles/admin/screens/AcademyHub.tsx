import { isStaff } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { Screen } from "../../../components/navigation/Screen";
import { Section } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Row";
import { useAthletes, useMembers } from "../../../hooks/useMembers";
import { useNav } from "../../../hooks/useNav";
import { nounFor } from "../../../lib/text";

const SECTIONS = {
  Program: [
    {
      screen: "Dashboard",
      icon: "stats-chart",
      title: "Program dashboard",
      detail: "Athletes, sessions, rates and coaches",
    },
    { screen: "Curriculum", icon: "layers", title: "Curriculum", detail: "Disciplines, levels and skills" },
    { screen: "Members", icon: "people", title: "Members", detail: "Coaches, parents, athletes and invites" },
    { screen: "Competitions", icon: "trophy", title: "Competitions", detail: "Results and placings over time" },
    { screen: "VideoLibrary", icon: "videocam", title: "Videos", detail: "Clips and feedback" },
    { screen: "TermReport", icon: "document-text", title: "Term reports", detail: "For one athlete or a whole group" },
  ],
  Manage: [
    { screen: "AcademySettings", icon: "options", title: "Academy settings", detail: "Name, time zone and terms" },
    { screen: "Import", icon: "document-attach", title: "Import", detail: "Bring in a spreadsheet" },
    { screen: "Export", icon: "download", title: "Export", detail: "Download all of the academy's data" },
    {
      screen: "ReportedContent",
      icon: "flag",
      title: "Reported content",
      detail: "Messages and clips that members reported",
    },
  ],
} as const;

export function AcademyHub(): ReactElement {
  const navigation = useNav();
  const athletes = useAthletes().length;
  const coaches = useMembers().filter((member) => isStaff(member.role) && member.hasLogin).length;
  return (
    <Screen
      title="Academy"
      hero={{
        lead: "Your",
        pills: [
          { icon: "people-outline", value: athletes, label: nounFor(athletes, "athlete") },
          { icon: "megaphone-outline", value: coaches, label: nounFor(coaches, "coach", "coaches") },
        ],
      }}
    >
      {Object.entries(SECTIONS).map(([title, rows]) => (
        <Section key={title} title={title}>
          {rows.map(({ screen, ...row }) => (
            <Row key={screen} {...row} onPress={() => navigation.navigate(screen)} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
