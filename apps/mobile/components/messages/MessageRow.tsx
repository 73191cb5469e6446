import type { Message } from "@rollaway/contracts";
import { dayOf } from "@rollaway/progress";
import { differenceInMinutes } from "date-fns";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useCalendar } from "../../hooks/useCalendar";
import { useMe } from "../../hooks/useMe";
import { friendlyDay } from "../../lib/dates";
import { columnClass } from "../navigation/Screen";
import { IconButton } from "../ui/Button";
import { Text } from "../ui/Text";
import { MessageBubble } from "./MessageBubble";

const GROUP_INTERVAL_MINUTES = 5;

export interface MessageRowProps {
  message: Message;
  previous?: Message;
  /** Set while the user is choosing a message to report. */
  onReport?(messageId: string): void;
}

export const MessageRow = memo(function MessageRow({ message, previous, onReport }: MessageRowProps): ReactElement {
  const { timezone, today } = useCalendar();
  const isOwn = useMe().id === message.senderId;
  const day = dayOf(message.sentAt, timezone);
  const isFirstOfDay = !previous || dayOf(previous.sentAt, timezone) !== day;
  const isGrouped =
    !isFirstOfDay &&
    previous.senderId === message.senderId &&
    differenceInMinutes(message.sentAt, previous.sentAt) < GROUP_INTERVAL_MINUTES;
  return (
    <View id={message.id} className={`${columnClass()} ${isGrouped ? "pt-0.5" : "pt-3"}`}>
      {isFirstOfDay && (
        <Text variant="label" tone="muted" className="pt-1 pb-3 text-center">
          {friendlyDay(day, today)}
        </Text>
      )}
      <View className={`flex-row items-center gap-2 ${isOwn ? "justify-end" : ""}`}>
        <MessageBubble message={message} timezone={timezone} isOwn={isOwn} isGrouped={isGrouped} />
        {onReport && !isOwn && !message.removed && (
          <IconButton
            label={`Report: ${message.body}`}
            icon="flag"
            variant="danger"
            onPress={() => onReport(message.id)}
          />
        )}
      </View>
    </View>
  );
});
