import type { Session } from "@rollaway/contracts";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useCalendar } from "../../hooks/useCalendar";
import { useNames } from "../../hooks/useNames";
import { friendlyDay, sessionHours } from "../../lib/dates";
import { dotted } from "../../lib/text";
import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";
import { SessionStatePill } from "./SessionStatePill";

function FactLine({
  icon,
  text,
  trailing,
}: {
  icon: IconName;
  text: string;
  trailing?: ReactNode;
}): ReactElement | null {
  if (!text) return null;
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} tone="accent" size={18} />
      <Text tone="secondary" className="flex-1">
        {text}
      </Text>
      {trailing}
    </View>
  );
}

/** The session's time, state, location and coach. */
export function SessionFacts({ session }: { session: Session }): ReactElement {
  const { today, timezone } = useCalendar();
  const names = useNames();
  return (
    <View className="gap-1.5">
      <FactLine
        icon="time-outline"
        text={dotted(friendlyDay(session.day, today), sessionHours(session, timezone))}
        trailing={<SessionStatePill state={session.state} />}
      />
      <FactLine icon="location-outline" text={session.location} />
      <FactLine icon="megaphone-outline" text={names.member(session.coachId)} />
    </View>
  );
}
