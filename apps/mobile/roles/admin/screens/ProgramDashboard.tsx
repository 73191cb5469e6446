import { formatDayRange } from "@rollaway/progress";
import type { ReactElement } from "react";
import { View } from "react-native";
import { DisciplineFilter } from "../../../components/academy/DisciplineFilter";
import { PeriodFilter } from "../../../components/academy/PeriodFilter";
import { ProgramFigures } from "../../../components/dashboard/ProgramFigures";
import { Screen } from "../../../components/navigation/Screen";
import { ChipWrap } from "../../../components/ui/Chip";
import { useCurriculum } from "../../../hooks/useCurriculum";
import { useNav } from "../../../hooks/useNav";
import { usePeriod } from "../../../hooks/usePeriod";
import type { ScreenProps } from "../../../lib/routes";

export function ProgramDashboard({ route: { params } }: ScreenProps<"Dashboard">): ReactElement {
  const navigation = useNav();
  const period = usePeriod(params);
  // An unknown or deleted `disciplineId` falls back to all disciplines.
  const discipline = useCurriculum().find(({ id }) => id === params?.disciplineId);
  return (
    <Screen wide title="Program dashboard" subtitle={formatDayRange(period)}>
      <View className="gap-2 lg:flex-row lg:justify-between lg:gap-8">
        <ChipWrap>
          <PeriodFilter value={period} onChange={(range) => navigation.setParams(range)} />
        </ChipWrap>
        <View className="shrink">
          <DisciplineFilter
            value={discipline?.id}
            onChange={(disciplineId) => navigation.setParams({ disciplineId })}
          />
        </View>
      </View>
      <ProgramFigures detailed query={{ from: period.from, to: period.to, disciplineId: discipline?.id }} />
    </Screen>
  );
}
