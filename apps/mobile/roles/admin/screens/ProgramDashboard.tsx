import { formatDayRange } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { DisciplineFilter } from "../../../components/academy/DisciplineFilter";
import { PeriodFilter } from "../../../components/academy/PeriodFilter";
import { CoachActivities } from "../../../components/dashboard/CoachActivities";
import { LevelRates } from "../../../components/dashboard/LevelRates";
import { Panels } from "../../../components/dashboard/Panel";
import { ProgramCounts } from "../../../components/dashboard/ProgramCounts";
import { WeeklyTrends } from "../../../components/dashboard/WeeklyTrends";
import { Screen } from "../../../components/navigation/Screen";
import { ChipWrap } from "../../../components/ui/Chip";
import { Banner, Loaded } from "../../../components/ui/States";
import { useRemote } from "../../../hooks/useRemote";
import { useTerms } from "../../../hooks/useTerms";

export function ProgramDashboard(): ReactElement {
  const [period, setPeriod] = useState(useTerms().current);
  const [disciplineId, setDisciplineId] = useState<string>();
  const remote = useRemote("getDashboard", { query: { from: period.from, to: period.to, disciplineId } });
  return (
    <Screen wide title="Program dashboard" subtitle={formatDayRange(period)}>
      <View className="gap-2 lg:flex-row lg:justify-between lg:gap-8">
        <ChipWrap>
          <PeriodFilter value={period} onChange={setPeriod} />
        </ChipWrap>
        <View className="shrink">
          <DisciplineFilter value={disciplineId} onChange={setDisciplineId} />
        </View>
      </View>
      <Loaded remote={remote} shapes={["tiles", "tiles", "card"]}>
        {({ item }) => (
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
            <ProgramCounts dashboard={item} />
            <WeeklyTrends dashboard={item} />
            <Panels>
              <LevelRates levels={item.levels} />
              <CoachActivities coaches={item.coaches} />
            </Panels>
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
