import {
  type Counts,
  formatCounts,
  formatPoints,
  formatRate,
  formatRateWithCounts,
  type SkillTrend,
} from "@rollaway/progress";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNames } from "../../hooks/useNames";
import { useNav } from "../../hooks/useNav";
import { Section } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Press } from "../ui/Press";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { PointsPill } from "./PointsPill";

const SKILLS_SHOWN = 3;

function PeriodRate({ label, counts }: { label: string; counts: Counts }): ReactElement {
  return (
    <View className="flex-1 gap-1">
      <Text variant="label" tone="on-accent">
        {label}
      </Text>
      <Text variant="hero" tone="on-accent" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
        {formatRate(counts)}
      </Text>
      <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full">
        <View className="bg-on-accent" style={{ flexGrow: counts.landings }} />
        <View className="bg-on-accent opacity-25" style={{ flexGrow: counts.attempts - counts.landings }} />
      </View>
      <Text variant="caption" tone="on-accent">
        {formatCounts(counts)} landed
      </Text>
    </View>
  );
}

function Headline({ trend, onPress }: { trend: SkillTrend; onPress(): void }): ReactElement {
  return (
    <Press className="gap-4 rounded-card bg-accent p-5" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Text variant="heading" tone="on-accent" numberOfLines={2} className="flex-1">
          {useNames().skill(trend.skillId)}
        </Text>
        <View className="flex-row items-center gap-1.5 rounded-full bg-on-accent px-3 py-1.5">
          <Icon name="trending-up" tone="accent" size={16} />
          <Text variant="strong" tone="accent">
            {formatPoints(trend.difference)}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-4">
        <PeriodRate label="Before" counts={trend.before} />
        <Icon name="arrow-forward" tone="on-accent" />
        <PeriodRate label="Lately" counts={trend.after} />
      </View>
    </Press>
  );
}

/** The skills whose rate rose most, the first of them large. */
export function Improving({ athleteId, trends }: { athleteId: string; trends: SkillTrend[] }): ReactElement {
  const navigation = useNav();
  const names = useNames();
  const [best, ...others] = trends.slice(0, SKILLS_SHOWN);
  const open = ({ skillId }: SkillTrend): void => navigation.navigate("SkillProgress", { athleteId, skillId });
  return (
    <Section
      title="Improving"
      action={{ label: "All skills", onPress: () => navigation.navigate("Tabs", { screen: "Progress" }) }}
    >
      {best ? (
        <Headline trend={best} onPress={() => open(best)} />
      ) : (
        <Row
          icon="trending-up"
          title="No clear rise yet"
          detail="A skill shows here once there are enough attempts to say that its landing rate is rising."
        />
      )}
      {others.map((trend) => (
        <Row
          key={trend.skillId}
          title={names.skill(trend.skillId)}
          detail={`Before: ${formatRateWithCounts(trend.before)}\nLately: ${formatRateWithCounts(trend.after)}`}
          trailing={<PointsPill difference={trend.difference} />}
          onPress={() => open(trend)}
        />
      ))}
    </Section>
  );
}
