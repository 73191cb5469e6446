import type { ReactElement } from "react";
import { useMe } from "../../hooks/useMe";
import { useAthletes } from "../../hooks/useMembers";
import { useNav } from "../../hooks/useNav";
import { useRows } from "../../hooks/useRows";
import { FirstSkillPrompt } from "../curriculum/FirstSkillPrompt";
import { FirstAthletePrompt } from "../members/FirstAthletePrompt";
import { EmptyState } from "../ui/States";

/** What staff must do next before there is anything to log, or null once there is. */
export function useSetupStep(): ReactElement | null {
  const navigation = useNav();
  const { isAdmin } = useMe();
  const hasSkills = useRows("skills").length > 0;
  const hasAthletes = useAthletes().length > 0;
  const hasSessions = useRows("sessions").length > 0;
  if (hasSkills && hasAthletes) {
    if (hasSessions) return null;
    return (
      <EmptyState
        icon="calendar-outline"
        title="Plan your next session"
        detail="Choose athletes and skills, then log every attempt, with or without a signal."
        action={{ label: "Plan a session", onPress: () => navigation.navigate("Planner") }}
      />
    );
  }
  if (isAdmin) return hasSkills ? <FirstAthletePrompt /> : <FirstSkillPrompt />;
  return (
    <EmptyState
      icon="construct-outline"
      title="Nearly ready"
      detail="You can plan sessions once your academy's admin has added skills and athletes."
    />
  );
}
