import type { ReactElement } from "react";
import { Screen } from "../../../components/navigation/Screen";
import { AthleteCard } from "../../../components/progress/AthleteCard";
import { AthleteRecord } from "../../../components/progress/AthleteRecord";
import { ChildSwitch } from "../../../components/progress/ChildSwitch";
import { useAchievements } from "../../../components/progress/useAchievements";
import { useChosenChild } from "../../../hooks/useChosenChild";
import { useMe } from "../../../hooks/useMe";
import { getFirstName } from "../../../lib/text";

export function Progress(): ReactElement {
  const child = useChosenChild();
  const lead = useMe().role === "parent" && child ? `${getFirstName(child.displayName)}'s` : "Your";
  return (
    <Screen title="Progress" hero={{ lead, pills: useAchievements(child?.id) }}>
      <ChildSwitch chosen={child} />
      {child && <AthleteCard athlete={child} />}
      {child && <AthleteRecord key={child.id} athleteId={child.id} />}
    </Screen>
  );
}
