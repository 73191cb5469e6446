import type { SkillHistory, SkillStatus, StateChange } from "@rollaway/contracts";
import { type Day, dayOf, formatCounts } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useCalendar } from "../../hooks/useCalendar";
import type { HistoryStatus } from "../../hooks/useHistory";
import { useNames } from "../../hooks/useNames";
import { useNav } from "../../hooks/useNav";
import { friendlyDay } from "../../lib/dates";
import { MASTERY_LOOKS } from "../mastery/MasteryPill";
import { Card, Section } from "../ui/Card";
import type { PillLook } from "../ui/Pill";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { describeSource, ProofSheet } from "./ProofSheet";

interface Step extends PillLook {
  key: string;
  day: Day;
  detail?: string;
  onPress?(): void;
}

/** From the first attempt, through the first landing, to each state. A state opens on its proof. */
export function Journey({
  history: { sessions, changes, isWhole },
  status,
}: {
  history: SkillHistory & HistoryStatus;
  status: SkillStatus;
}): ReactElement | null {
  const navigation = useNav();
  const names = useNames();
  const { today, timezone } = useCalendar();
  const [opened, setOpened] = useState<StateChange>();

  function milestone(label: string, icon: Step["icon"], day: Day | null | undefined, landings: number): Step[] {
    if (!day) return [];
    const session = sessions.find((other) => other.day === day && other.landings >= landings);
    const detail = session && `${formatCounts(session)} landed`;
    const onPress = session && (() => navigation.navigate("Session", { sessionId: session.sessionId }));
    return [{ key: label, label, icon, tone: "muted", day, detail, onPress }];
  }

  const steps: Step[] = [
    ...milestone("First attempt", "flag", isWhole ? sessions[0]?.day : null, 0),
    ...milestone("First landing", "sparkles", status.firstLandedOn, 1),
    ...changes.map((change) => ({
      ...MASTERY_LOOKS[change.to],
      key: change.id,
      day: dayOf(change.at, timezone),
      detail: describeSource(change, names),
      onPress: () => setOpened(change),
    })),
  ].sort((a, b) => Date.parse(a.day) - Date.parse(b.day));
  if (steps.length === 0) return null;

  return (
    <Section title="Journey">
      <Card>
        <View role="list">
          {steps.map(({ key, label, day, ...row }, index) => (
            <View key={key} role="listitem">
              {index > 0 && <View className="-my-1.5 ml-[21px] h-6 w-0.5 rounded-full bg-track" />}
              <Row bare {...row} title={label}>
                <Text variant="caption" tone="muted">
                  {friendlyDay(day, today)}
                </Text>
              </Row>
            </View>
          ))}
        </View>
      </Card>
      {opened && <ProofSheet change={opened} onClose={() => setOpened(undefined)} />}
    </Section>
  );
}
