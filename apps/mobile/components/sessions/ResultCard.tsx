import type { SessionResult } from "@rollaway/contracts";
import { formatCounts, formatRate, formatRateWithCounts, MASTERY_LABELS } from "@rollaway/progress";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useNames } from "../../hooks/useNames";
import { useNav } from "../../hooks/useNav";
import { MasteryPill } from "../mastery/MasteryPill";
import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { Meter } from "../ui/Meter";
import { Press } from "../ui/Press";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";

function summaryOf(result: SessionResult): string {
  if (result.absent) return "Absent";
  return result.attempts === 0 ? "No attempts" : `${formatCounts(result)} landed`;
}

/** One athlete's session. Children take the place of the coach's note. */
export function ResultCard({ result, children }: { result: SessionResult; children?: ReactNode }): ReactElement {
  const navigation = useNav();
  const names = useNames();
  const { athleteId, sessionId, coachNote } = result;
  const name = names.member(athleteId);
  const note = coachNote !== "" && (
    <View className="gap-1 rounded-field bg-field p-4">
      <Text variant="label" tone="secondary">
        Coach's note
      </Text>
      <Text selectable>{coachNote}</Text>
    </View>
  );
  return (
    <Card role="group" aria-label={`Result for ${name}`}>
      <Row
        bare
        leading={<Avatar name={name} />}
        title={name}
        detail={summaryOf(result)}
        trailing={
          result.attempts > 0 && (
            <Text variant="stat" maxFontSizeMultiplier={1.2}>
              {formatRate(result)}
            </Text>
          )
        }
      />
      {result.skills.length > 0 && (
        <View className="-mt-2">
          {result.skills.map(({ skillId, ...counts }) => (
            <Press
              key={skillId}
              className="min-h-11 justify-center gap-1.5 py-1"
              onPress={() => navigation.navigate("SkillProgress", { athleteId, skillId, sessionId })}
            >
              <View className="flex-row justify-between gap-3">
                <Text variant="strong" className="flex-1">
                  {names.skill(skillId)}
                </Text>
                <Text tone="secondary">{formatRateWithCounts(counts)}</Text>
              </View>
              <Meter value={counts.landings} of={counts.attempts} />
            </Press>
          ))}
        </View>
      )}
      {result.changes.map((change) => (
        <View key={change.id} className="flex-row items-center gap-2">
          <MasteryPill state={change.to} />
          <Text tone="secondary" className="flex-1">
            <Text variant="strong">{names.skill(change.skillId)}</Text>, from{" "}
            {MASTERY_LABELS[change.from].toLowerCase()}
          </Text>
        </View>
      ))}
      {children ?? note}
    </Card>
  );
}
