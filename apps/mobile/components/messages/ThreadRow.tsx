import { otherParticipant } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useMe } from "../../hooks/useMe";
import { useNames } from "../../hooks/useNames";
import { useNav } from "../../hooks/useNav";
import type { StartedThread } from "../../hooks/useThreads";
import { useWhen } from "../../hooks/useWhen";
import { dotted } from "../../lib/text";
import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { Badge } from "../ui/Pill";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { DeliveryStatus } from "./DeliveryStatus";
import { getMessageText } from "./MessageBubble";

export function ThreadRow({ thread }: { thread: StartedThread }): ReactElement {
  const navigation = useNav();
  const me = useMe();
  const names = useNames();
  const { athleteId, lastMessage, unread } = thread;
  const sentLabel = useWhen(lastMessage.sentAt);
  const withId = otherParticipant(thread, me.id);
  return (
    <Row
      leading={<Avatar name={names.member(withId)} />}
      title={names.member(withId)}
      detail={dotted(`About ${names.member(athleteId)}`, thread.blockedBy.length > 0 && "Blocked")}
      trailing={
        <View className="items-end gap-2 self-start pt-1">
          <Text variant="small" tone={unread > 0 ? "accent" : "muted"}>
            {sentLabel}
          </Text>
          {unread > 0 && (
            <View role="img" aria-label={`${unread} unread`}>
              <Badge count={unread} />
            </View>
          )}
        </View>
      }
      onPress={() => navigation.navigate("Thread", { athleteId, withId })}
    >
      <View className="flex-row items-center gap-1">
        {lastMessage.senderId === me.id && <DeliveryStatus message={lastMessage} tone="muted" />}
        {lastMessage.videoId && <Icon name="film-outline" tone="muted" size={16} />}
        <Text
          variant={unread > 0 ? "strong" : "body"}
          tone={unread > 0 ? "ink" : "secondary"}
          numberOfLines={1}
          className="flex-1"
        >
          {getMessageText(lastMessage)}
        </Text>
      </View>
    </Row>
  );
}
