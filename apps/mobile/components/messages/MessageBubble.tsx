import type { Message } from "@rollaway/contracts";
import { timeOf } from "@rollaway/progress";
import type { ReactElement } from "react";
import { View } from "react-native";
import { tv } from "tailwind-variants/lite";
import { useNames } from "../../hooks/useNames";
import { Text } from "../ui/Text";
import { AttachedClip } from "./AttachedClip";
import { DeliveryStatus } from "./DeliveryStatus";

const bubble = tv({
  base: "max-w-[82%] shrink gap-0.5 rounded-[17px] px-3.5 pt-2.5 pb-1.5",
  variants: {
    isOwn: { true: "rounded-br-[6px]", false: "rounded-bl-[6px]" },
    isAccented: { true: "bg-accent", false: "bg-card" },
    isGrouped: { true: "" },
    hasClip: { true: "w-80" },
  },
  compoundVariants: [
    { isGrouped: true, isOwn: true, className: "rounded-tr-[6px]" },
    { isGrouped: true, isOwn: false, className: "rounded-tl-[6px]" },
  ],
});

export function getMessageText({ removed, body }: Message): string {
  return removed ? "Removed by an admin" : body;
}

interface MessageBubbleProps {
  message: Message;
  timezone: string;
  isOwn: boolean;
  /** It directly follows another message from the same sender. */
  isGrouped: boolean;
}

export function MessageBubble({ message, timezone, isOwn, isGrouped }: MessageBubbleProps): ReactElement {
  const senderName = useNames().member(message.senderId);
  const isAccented = isOwn && !message.removed;
  const plainTone = message.removed ? "muted" : "ink";
  return (
    <View
      role="article"
      aria-label={`From ${isOwn ? "you" : senderName}`}
      className={bubble({ isOwn, isAccented, isGrouped, hasClip: message.videoId !== null })}
    >
      {message.videoId && (
        <View className="-mx-2 -mt-1 mb-1">
          <AttachedClip videoId={message.videoId} />
        </View>
      )}
      <Text selectable variant="lead" tone={isAccented ? "on-accent" : plainTone}>
        {getMessageText(message)}
      </Text>
      <View className="flex-row items-center gap-1 self-end">
        <Text variant="small" tone={isAccented ? "on-accent" : "muted"}>
          {timeOf(message.sentAt, timezone)}
        </Text>
        {isAccented && <DeliveryStatus message={message} tone="on-accent" />}
      </View>
    </View>
  );
}
