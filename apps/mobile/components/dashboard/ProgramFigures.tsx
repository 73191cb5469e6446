import type { DashboardQuery } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useRemote } from "../../hooks/useRemote";
import { Banner, Loaded } from "../ui/States";
import { CoachActivities } from "./CoachActivities";
import { LevelRates } from "./LevelRates";
import { Panels } from "./Panel";
import { ProgramCounts } from "./ProgramCounts";
import { WeeklyTrends } from "./WeeklyTrends";

interface ProgramFiguresProps {
  query: DashboardQuery;
  /** Adds the per-level and per-coach panels to the totals and weekly charts. */
  detailed?: boolean;
}

export function ProgramFigures({ query, detailed }: ProgramFiguresProps): ReactElement {
  const remote = useRemote("getDashboard", { query });
  return (
    <Loaded remote={remote} shapes={["tiles", "tiles", "card"]}>
      {({ item: dashboard }) => (
        <View className="gap-3">
          {remote.error !== undefined && (
            <Banner
              icon="cloud-offline-outline"
              tone="warning"
              title="These figures may be out of date"
              detail="They are from your last connection."
              action={{ label: "Retry", onPress: remote.retry }}
            />
          )}
          <ProgramCounts dashboard={dashboard} />
          <WeeklyTrends dashboard={dashboard} />
          {detailed && (
            <Panels>
              <LevelRates levels={dashboard.levels} />
              <CoachActivities coaches={dashboard.coaches} />
            </Panels>
          )}
        </View>
      )}
    </Loaded>
  );
}
