import { type CoachActivity, type Dashboard, isStaff } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useMembers } from "../../hooks/useMembers";
import { useNames } from "../../hooks/useNames";
import { formatNumber, sortedByText } from "../../lib/text";
import { Text } from "../ui/Text";
import { Panel } from "./Panel";

function CoachActivityRow({ name, activity }: { name: string; activity: CoachActivity }): ReactElement {
  const { sessions, attempts, clips, feedback } = activity;
  const figures = { Sessions: sessions, Attempts: attempts, Clips: clips, Feedback: feedback };
  return (
    <View role="group" aria-label={name} className="gap-1 rounded-field bg-field px-4 py-3">
      <Text variant="strong" numberOfLines={2}>
        {name}
      </Text>
      <View className="flex-row flex-wrap gap-x-1">
        {Object.entries(figures).map(([label, value]) => (
          <View key={label} className="min-w-14 grow">
            <Text variant="section" tone={value > 0 ? "accent" : "secondary"}>
              {formatNumber(value)}
            </Text>
            <Text variant="small" tone="secondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function CoachActivities({ coaches }: Pick<Dashboard, "coaches">): ReactElement {
  const names = useNames();
  const inactiveStaff = useMembers().filter(
    ({ id, role, hasLogin }) => isStaff(role) && hasLogin && !coaches.some(({ coachId }) => coachId === id),
  );
  const sortedCoaches = sortedByText(coaches, ({ coachId }) => names.member(coachId)).sort(
    (a, b) => b.sessions - a.sessions,
  );
  return (
    <Panel title="Coach activity">
      {coaches.length > 0 && (
        <View className="gap-2">
          {sortedCoaches.map((activity) => (
            <CoachActivityRow key={activity.coachId} name={names.member(activity.coachId)} activity={activity} />
          ))}
        </View>
      )}
      {inactiveStaff.length > 0 && (
        <Text tone="secondary">
          No activity here from {inactiveStaff.map((coach) => coach.displayName).join(", ")}.
        </Text>
      )}
    </Panel>
  );
}
