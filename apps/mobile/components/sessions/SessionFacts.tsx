import type { Session } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useCalendar } from "../../hooks/useCalendar";
import { useNames } from "../../hooks/useNames";
import { friendlyDay, sessionHours } from "../../lib/dates";
import { dotted } from "../../lib/text";
import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";
import { SessionStatePill } from "./SessionStatePill";

/** When, where and with whom. */
export function SessionFacts({ session }: { session: Session }): ReactElement {
  const { today, timezone } = useCalendar();
  const facts: [IconName, string][] = [
    ["time-outline", dotted(friendlyDay(session.day, today), sessionHours(session, timezone))],
    ["location-outline", session.location],
    ["megaphone-outline", useNames().member(session.coachId)],
  ];
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1 gap-1.5">
        {facts
          .filter(([, text]) => text)
          .map(([icon, text]) => (
            <View key={icon} className="flex-row items-center gap-2">
              <Icon name={icon} tone="accent" size={18} />
              <Text tone="secondary" className="flex-1">
                {text}
              </Text>
            </View>
          ))}
      </View>
      <SessionStatePill state={session.state} />
    </View>
  );
}
