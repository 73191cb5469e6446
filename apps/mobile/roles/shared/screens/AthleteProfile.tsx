import type { ReactElement } from "react";
import { MissingScreen } from "../../../components/navigation/MissingScreen";
import { Screen } from "../../../components/navigation/Screen";
import { AthleteCard } from "../../../components/progress/AthleteCard";
import { AthleteRecord } from "../../../components/progress/AthleteRecord";
import { useAchievements } from "../../../components/progress/useAchievements";
import { SessionList } from "../../../components/sessions/SessionList";
import { SyncIndicator } from "../../../components/sync/SyncIndicator";
import { StatTile, StatTiles } from "../../../components/ui/StatTile";
import { useRow } from "../../../hooks/useRows";
import type { ScreenProps } from "../../../lib/routes";

export function AthleteProfile({ route }: ScreenProps<"Athlete">): ReactElement {
  const athlete = useRow("members", route.params.athleteId);
  const achievements = useAchievements(athlete?.id);
  if (athlete?.role !== "athlete") return <MissingScreen noun="athlete" />;
  return (
    <Screen title={athlete.displayName} actions={<SyncIndicator quiet />}>
      <AthleteCard athlete={athlete} />
      {achievements.length > 0 && (
        <StatTiles>
          {achievements.map((achievement) => (
            <StatTile key={achievement.icon} {...achievement} />
          ))}
        </StatTiles>
      )}
      <AthleteRecord key={athlete.id} athleteId={athlete.id} />
    </Screen>
  );
}

export function AthleteSessions({ route }: ScreenProps<"AthleteSessions">): ReactElement {
  const athlete = useRow("members", route.params.athleteId);
  if (athlete?.role !== "athlete") return <MissingScreen noun="athlete" />;
  return <SessionList title="Sessions" subtitle={athlete.displayName} athleteId={athlete.id} />;
}
