import type { Message } from "@rollaway/contracts";
import { dayOf } from "@rollaway/progress";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { differenceInMinutes } from "date-fns";
import { memo, type ReactElement, useEffect, useRef } from "react";
import { ActivityIndicator, View } from "react-native";
import { useCalendar } from "../../hooks/useCalendar";
import { useMe } from "../../hooks/useMe";
import { friendlyDay } from "../../lib/dates";
import { usePalette } from "../../theme/palette";
import { columnClass } from "../navigation/Screen";
import { IconButton } from "../ui/Button";
import { ErrorBanner } from "../ui/States";
import { Text } from "../ui/Text";
import { Bubble } from "./Bubble";
import type { History } from "./useMessages";

const JOIN_WITHIN_MINUTES = 5;
const NEAR_END = 80;
const FROM_THE_END = { startRenderingFromBottom: true };

interface LineProps {
  message: Message;
  previous?: Message;
  /** Set while the user is choosing a message to report. */
  onReport?(messageId: string): void;
}

const Line = memo(function Line({ message, previous, onReport }: LineProps): ReactElement {
  const { timezone, today } = useCalendar();
  const isMine = useMe().id === message.senderId;
  const day = dayOf(message.sentAt, timezone);
  const startsDay = !previous || dayOf(previous.sentAt, timezone) !== day;
  const isJoined =
    !startsDay &&
    previous.senderId === message.senderId &&
    differenceInMinutes(message.sentAt, previous.sentAt) < JOIN_WITHIN_MINUTES;
  return (
    <View id={message.id} className={`${columnClass()} ${isJoined ? "pt-0.5" : "pt-3"}`}>
      {startsDay && (
        <Text variant="label" tone="muted" className="pt-1 pb-3 text-center">
          {friendlyDay(day, today)}
        </Text>
      )}
      <View className={`flex-row items-center gap-2 ${isMine ? "justify-end" : ""}`}>
        <Bubble message={message} isMine={isMine} isJoined={isJoined} />
        {onReport && !isMine && !message.removed && (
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

function Earlier({ hasOlder, error, loadOlder }: History): ReactElement | null {
  const { accent } = usePalette();
  if (!hasOlder) return null;
  return (
    <View className={`${columnClass()} py-3`}>
      <ErrorBanner error={error} retry={loadOlder} />
      {error === undefined && <ActivityIndicator aria-label="Loading earlier messages" color={accent} />}
    </View>
  );
}

/** Opens at the newest message and stays there, unless the reader has scrolled up. */
export function MessageList({ history, onReport }: { history: History } & Pick<LineProps, "onReport">): ReactElement {
  const { messages } = history;
  const me = useMe();
  const list = useRef<FlashListRef<Message>>(null);
  const isAtEnd = useRef(true);
  const last = messages.at(-1);
  const [lastId, isLastMine] = [last?.id, last?.senderId === me.id];

  const followEnd = (): void => {
    if (isAtEnd.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };
  useEffect(() => {
    if (lastId && isLastMine && !isAtEnd.current) void list.current?.scrollToEnd({ animated: false });
  }, [lastId, isLastMine]);

  // Recycled rows stand in any order in a browser's document, so screen readers are told the true one.
  const readingOrder = messages.map((message) => message.id).join(" ");
  return (
    <View role="group" aria-label="Conversation" aria-owns={readingOrder} className="flex-1" onLayout={followEnd}>
      <FlashList
        ref={list}
        tabIndex={0}
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item, index }) => <Line message={item} previous={messages[index - 1]} onReport={onReport} />}
        ListHeaderComponent={<Earlier {...history} />}
        maintainVisibleContentPosition={FROM_THE_END}
        onStartReached={history.loadOlder}
        onStartReachedThreshold={0.5}
        onContentSizeChange={followEnd}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          isAtEnd.current = contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END;
        }}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
