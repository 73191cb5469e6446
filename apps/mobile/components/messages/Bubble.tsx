import type { Message } from "@rollaway/contracts";
import { timeOf } from "@rollaway/progress";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useCalendar } from "../../hooks/useCalendar";
import { useNames } from "../../hooks/useNames";
import { Text } from "../ui/Text";
import { AttachedClip } from "./AttachedClip";
import { DeliveryMark } from "./DeliveryMark";

export function messageText({ removed, body }: Message): string {
  return removed ? "Removed by an admin" : body;
}

interface BubbleProps {
  message: Message;
  isMine: boolean;
  /** It follows another from the same person, so the two sit close. */
  isJoined: boolean;
}

export function Bubble({ message, isMine, isJoined }: BubbleProps): ReactElement {
  const { timezone } = useCalendar();
  const sender = useNames().member(message.senderId);
  const isAccented = isMine && !message.removed;
  const corners = isMine
    ? `rounded-br-[6px] ${isJoined ? "rounded-tr-[6px]" : ""}`
    : `rounded-bl-[6px] ${isJoined ? "rounded-tl-[6px]" : ""}`;
  const quietTone = isAccented ? "on-accent" : "muted";
  return (
    <View
      role="article"
      aria-label={`From ${isMine ? "you" : sender}`}
      className={`max-w-[82%] shrink gap-0.5 rounded-[17px] px-3.5 pt-2.5 pb-1.5 ${corners} ${isAccented ? "bg-accent" : "bg-card"} ${message.videoId ? "w-80" : ""}`}
    >
      {message.videoId && (
        <View className="-mx-2 -mt-1 mb-1">
          <AttachedClip videoId={message.videoId} />
        </View>
      )}
      <Text selectable variant="lead" tone={isMine || message.removed ? quietTone : "ink"}>
        {messageText(message)}
      </Text>
      <View className="flex-row items-center gap-1 self-end">
        <Text variant="small" tone={quietTone}>
          {timeOf(message.sentAt, timezone)}
        </Text>
        {isAccented && <DeliveryMark message={message} tone="on-accent" />}
      </View>
    </View>
  );
}
