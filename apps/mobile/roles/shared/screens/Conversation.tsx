import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MessageList } from "../../../components/messages/MessageList";
import { ThreadFooter } from "../../../components/messages/ThreadFooter";
import { ThreadMenu } from "../../../components/messages/ThreadMenu";
import { useMessageHistory } from "../../../components/messages/useMessageHistory";
import { ReportSheet } from "../../../components/moderation/ReportSheet";
import { MissingScreen } from "../../../components/navigation/MissingScreen";
import { columnClass, useScreenTitle } from "../../../components/navigation/Screen";
import { TopBar } from "../../../components/navigation/TopBar";
import { SyncIndicator } from "../../../components/sync/SyncIndicator";
import { Banner, EmptyState } from "../../../components/ui/States";
import { useMe } from "../../../hooks/useMe";
import { useNames } from "../../../hooks/useNames";
import { useRow } from "../../../hooks/useRows";
import { useAppSelector } from "../../../hooks/useStore";
import type { Routes, ScreenProps } from "../../../lib/routes";
import { findThread } from "../../../store/chat/threads";
import { selectTables } from "../../../store/selectors";

const FILL = { flex: 1 };

/** Scrolls, so that it fits above the keyboard and a tap on it dismisses the keyboard. */
function EmptyConversation({ otherName }: { otherName: string }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerClassName={`${columnClass()} grow justify-center`}>
      <EmptyState
        icon="chatbubbles-outline"
        title="Start the conversation"
        detail={`Only you and ${otherName} can read it. Admins see a message only if one of you reports it.`}
      />
    </ScrollView>
  );
}

function OpenConversation({ athleteId, withId }: Routes["Thread"]): ReactElement {
  const me = useMe();
  const names = useNames();
  const insets = useSafeAreaInsets();
  const participants = me.isStaff
    ? { athleteId, coachId: me.id, parentId: withId }
    : { athleteId, coachId: withId, parentId: me.id };
  const thread = useAppSelector((state) => findThread(selectTables(state), participants));
  const history = useMessageHistory(thread?.id);
  const [isReporting, setReporting] = useState(false);
  const [reportedMessageId, setReportedMessageId] = useState<string>();
  const otherName = names.member(withId);
  const canReport = history.messages.some((message) => message.senderId === withId && !message.removed);
  useScreenTitle(otherName);

  function stopReporting(): void {
    setReporting(false);
    setReportedMessageId(undefined);
  }

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      {/* The open keyboard covers the bottom inset, so the offset cancels the footer's padding for it. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={FILL}>
        <View className={columnClass()}>
          <TopBar
            title={otherName}
            subtitle={`About ${names.member(athleteId)}`}
            actions={
              <>
                <SyncIndicator quiet />
                <ThreadMenu
                  athleteId={athleteId}
                  withId={withId}
                  thread={thread}
                  onReport={canReport ? () => setReporting(true) : undefined}
                />
              </>
            }
          />
          {isReporting && (
            <Banner icon="flag" title="Tap a message's flag" action={{ label: "Cancel", onPress: stopReporting }} />
          )}
        </View>
        {thread && history.messages.length > 0 ? (
          <MessageList thread={thread} history={history} onReport={isReporting ? setReportedMessageId : undefined} />
        ) : (
          <EmptyConversation otherName={otherName} />
        )}
        <View className={`${columnClass()} gap-2 pt-2`} style={{ paddingBottom: insets.bottom + 12 }}>
          <ThreadFooter participants={participants} thread={thread} />
        </View>
      </KeyboardAvoidingView>
      {reportedMessageId && <ReportSheet target={{ messageId: reportedMessageId }} onClose={stopReporting} />}
    </View>
  );
}

export function Conversation({ route: { params } }: ScreenProps<"Thread">): ReactElement {
  const otherMember = useRow("members", params.withId);
  const athlete = useRow("members", params.athleteId);
  if (!otherMember || !athlete) return <MissingScreen noun="conversation" />;
  // A tapped push can change the route's params. The key keeps the next thread from inheriting pages or a draft.
  return <OpenConversation key={otherMember.id + athlete.id} {...params} />;
}
