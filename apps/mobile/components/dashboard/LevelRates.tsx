import type { Dashboard } from "@rollaway/contracts";
import { type Counts, formatCounts, formatRate, pool } from "@rollaway/progress";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useCurriculum } from "../../hooks/useCurriculum";
import { Meter } from "../ui/Meter";
import { Text } from "../ui/Text";
import { Panel } from "./Panel";

function LevelRate({ name, counts }: { name: string; counts: Counts }): ReactElement {
  return (
    <View role="group" aria-label={name} className="gap-1.5">
      <View className="flex-row items-baseline gap-3">
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {name}
        </Text>
        <Text variant="caption" tone="secondary">
          <Text variant="row">{formatRate(counts)}</Text>
          {counts.attempts > 0 && ` · ${formatCounts(counts)}`}
        </Text>
      </View>
      <Meter value={counts.landings} of={counts.attempts} />
    </View>
  );
}

export function LevelRates({ levels }: Pick<Dashboard, "levels">): ReactElement {
  const countsByLevel = new Map(levels.map((counts) => [counts.levelId, counts]));
  const activeDisciplines = useCurriculum().filter((discipline) =>
    discipline.levels.some(({ id }) => countsByLevel.has(id)),
  );
  return (
    <Panel title="Landing rate by level">
      {activeDisciplines.length === 0 && <Text tone="secondary">No attempts were logged in these dates.</Text>}
      {activeDisciplines.map((discipline) => (
        <View key={discipline.id} role="group" aria-label={discipline.name} className="gap-3">
          <Text variant="label" tone="accent">
            {discipline.name}
          </Text>
          {discipline.levels.map(({ id, name }) => (
            <LevelRate key={id} name={name} counts={countsByLevel.get(id) ?? pool([])} />
          ))}
        </View>
      ))}
    </Panel>
  );
}
