import type { Message, Thread } from "@rollaway/contracts";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { ActivityIndicator, Keyboard, View } from "react-native";
import { useMe } from "../../hooks/useMe";
import { usePalette } from "../../theme/palette";
import { columnClass } from "../navigation/Screen";
import { PushPrompt } from "../notices/PushPrompt";
import { IconButton } from "../ui/Button";
import { Badge } from "../ui/Pill";
import { ErrorBanner } from "../ui/States";
import { MessageRow, type MessageRowProps } from "./MessageRow";
import type { MessageHistory } from "./useMessageHistory";
import { useReadReceipts } from "./useReadReceipts";
import { useScrollAnchor } from "./useScrollAnchor";

const START_AT_END = { startRenderingFromBottom: true };

function OlderMessagesStatus({ hasOlder, error, loadOlder }: MessageHistory): ReactElement | null {
  const { accent } = usePalette();
  if (!hasOlder) return null;
  return (
    <View className={`${columnClass()} py-3`}>
      <ErrorBanner error={error} retry={loadOlder} />
      {error === undefined && <ActivityIndicator aria-label="Loading earlier messages" color={accent} />}
    </View>
  );
}

function ScrollToEndButton({ unreadCount, onPress }: { unreadCount: number; onPress(): void }): ReactElement {
  return (
    <View className="absolute bottom-2 self-center">
      <IconButton
        label={unreadCount > 0 ? `Latest messages, ${unreadCount} new` : "Latest messages"}
        icon="arrow-down"
        variant="soft"
        className="border border-track"
        onPress={onPress}
      />
      <Badge count={unreadCount} className="absolute -top-0.5 -right-0.5" />
    </View>
  );
}

interface MessageListProps extends Pick<MessageRowProps, "onReport"> {
  thread: Thread;
  history: MessageHistory;
}

/** Opens at the newest message and follows new ones, unless the user has scrolled up. */
export function MessageList({ thread, history, onReport }: MessageListProps): ReactElement {
  const { messages } = history;
  const me = useMe();
  const list = useRef<FlashListRef<Message>>(null);
  const { isAtEnd, handleScroll, handleResize, scrollToEnd } = useScrollAnchor(list);
  const newest = messages.at(-1);
  const newestOwnId = newest?.senderId === me.id ? newest.id : undefined;
  useReadReceipts(thread, messages, isAtEnd);

  useEffect(() => {
    if (newestOwnId) scrollToEnd();
  }, [newestOwnId, scrollToEnd]);

  // Recycled rows are in arbitrary order in a browser's DOM, so `aria-owns` gives screen readers the visual order.
  const rowIds = messages.map((message) => message.id).join(" ");
  return (
    <View role="group" aria-label="Conversation" aria-owns={rowIds} className="flex-1" onLayout={handleResize}>
      <FlashList
        ref={list}
        tabIndex={0}
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item, index }) => (
          <MessageRow message={item} previous={messages[index - 1]} onReport={onReport} />
        )}
        ListHeaderComponent={<OlderMessagesStatus {...history} />}
        ListFooterComponent={
          <View className={`${columnClass()} pt-2`}>{newestOwnId && <PushPrompt title="Know when they reply" />}</View>
        }
        maintainVisibleContentPosition={START_AT_END}
        onStartReached={history.loadOlder}
        onStartReachedThreshold={0.5}
        onContentSizeChange={handleResize}
        onScroll={handleScroll}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
      />
      {!isAtEnd && <ScrollToEndButton unreadCount={thread.unread} onPress={scrollToEnd} />}
    </View>
  );
}
