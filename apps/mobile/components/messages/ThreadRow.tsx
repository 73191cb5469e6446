import { otherParticipant } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useMe } from "../../hooks/useMe";
import { useNames } from "../../hooks/useNames";
import { useNav } from "../../hooks/useNav";
import type { StartedThread } from "../../hooks/useThreads";
import { useTimestampLabel } from "../../hooks/useTimestampLabel";
import { dotted } from "../../lib/text";
import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { Badge } from "../ui/Pill";
import { Press } from "../ui/Press";
import { ROW_LAYOUT } from "../ui/Row";
import { Text } from "../ui/Text";
import { DeliveryStatus } from "./DeliveryStatus";
import { getMessageText } from "./MessageBubble";

export function ThreadRow({ thread }: { thread: StartedThread }): ReactElement {
  const navigation = useNav();
  const me = useMe();
  const names = useNames();
  const { athleteId, lastMessage, unread } = thread;
  const sentLabel = useTimestampLabel(lastMessage.sentAt);
  const withId = otherParticipant(thread, me.id);
  const isUnread = unread > 0;
  return (
    <Press
      className={`${ROW_LAYOUT} rounded-row bg-card px-4 py-3`}
      onPress={() => navigation.navigate("Thread", { athleteId, withId })}
    >
      <Avatar name={names.member(withId)} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="row" numberOfLines={1} className="flex-1">
            {names.member(withId)}
          </Text>
          <Text variant="small" tone={isUnread ? "accent" : "muted"} maxFontSizeMultiplier={1.2}>
            {sentLabel}
          </Text>
        </View>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {dotted(thread.blockedBy.length > 0 && "Blocked", `About ${names.member(athleteId)}`)}
        </Text>
        <View className="flex-row items-center gap-1">
          {lastMessage.senderId === me.id && <DeliveryStatus message={lastMessage} tone="muted" />}
          {lastMessage.videoId && <Icon name="film-outline" tone="muted" size={16} />}
          <Text
            variant={isUnread ? "strong" : "body"}
            tone={isUnread ? "ink" : "secondary"}
            numberOfLines={1}
            className="flex-1"
          >
            {getMessageText(lastMessage)}
          </Text>
          {isUnread && (
            <View role="img" aria-label={`${unread} unread`}>
              <Badge count={unread} />
            </View>
          )}
        </View>
      </View>
    </Press>
  );
}
