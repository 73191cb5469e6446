import type { SkillHistory, SkillSession } from "@rollaway/contracts";
import {
  type Counts,
  compareSession,
  daysEnding,
  formatCounts,
  formatRate,
  formatRateWithCounts,
  ROLLING_DAYS,
} from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useCalendar } from "../../hooks/useCalendar";
import type { HistoryStatus } from "../../hooks/useHistory";
import { friendlyDay } from "../../lib/dates";
import { dotted } from "../../lib/text";
import { Card } from "../ui/Card";
import { SelectButton } from "../ui/Field";
import { Meter } from "../ui/Meter";
import { PickerSheet } from "../ui/PickerSheet";
import { Text } from "../ui/Text";
import { PointsPill } from "./PointsPill";

interface SessionPanelProps {
  history: SkillHistory & HistoryStatus;
  session: SkillSession;
  onChoose(sessionId: string): void;
}

function Rate({ label, counts }: { label: string; counts: Counts | undefined }): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-1 gap-1">
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
        {counts ? formatRate(counts) : "—"}
      </Text>
      <Meter value={counts?.landings ?? 0} of={counts?.attempts ?? 0} />
      <Text variant="caption" tone="secondary">
        {counts ? formatCounts(counts) : "Needs earlier sessions"}
      </Text>
    </View>
  );
}

function describeBefore(before: Counts | null, isWhole: boolean): string {
  if (!before && isWhole) return "First session";
  return before?.attempts ? `Before this session: ${formatRateWithCounts(before)}` : "First session in 90 days";
}

/** One session's rate beside that of the 90 days which end on its day. */
export function SessionPanel({ history, session, onChoose }: SessionPanelProps): ReactElement {
  const { today, horizon } = useCalendar();
  const [isPicking, setPicking] = useState(false);
  const { rolling, difference, before } = compareSession(history.sessions, session);
  // A rate over part of the 90 days would be a wrong one.
  const isKnown = history.isWhole || daysEnding(session.day, ROLLING_DAYS).from >= horizon;
  const nameOf = ({ day, title }: SkillSession): string => dotted(friendlyDay(day, today), title);
  return (
    <Card>
      <SelectButton label="Session" value={nameOf(session)} onPress={() => setPicking(true)} />
      <View className="flex-row gap-5">
        <Rate label="This session" counts={session} />
        <Rate label="90-day rate" counts={isKnown ? rolling : undefined} />
      </View>
      {isKnown && (
        <View className="gap-2 border-divider border-t pt-4">
          <View className="flex-row items-center gap-2">
            <PointsPill difference={difference ?? 0} />
            <Text variant="strong" className="flex-1">
              against the 90-day rate
            </Text>
          </View>
          <Text tone="secondary">{describeBefore(before, history.isWhole)}</Text>
        </View>
      )}
      {isPicking && (
        <PickerSheet
          title="Choose a session"
          options={history.sessions
            .map((other) => ({ id: other.sessionId, title: nameOf(other), detail: formatRateWithCounts(other) }))
            .reverse()}
          empty="No sessions yet."
          chosenIds={[session.sessionId]}
          onPick={onChoose}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
