import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MessageList } from "../../../components/messages/MessageList";
import { ThreadFoot } from "../../../components/messages/ThreadFoot";
import { ThreadMenu } from "../../../components/messages/ThreadMenu";
import { useMessages, useReadMarks } from "../../../components/messages/useMessages";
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
import { threadOf } from "../../../store/chat/threads";
import { selectTables } from "../../../store/selectors";

const FILL = { flex: 1 };

function OpenConversation({ athleteId, withId }: Routes["Thread"]): ReactElement {
  const me = useMe();
  const names = useNames();
  const insets = useSafeAreaInsets();
  const people = { athleteId, coachId: me.isStaff ? me.id : withId, parentId: me.isStaff ? withId : me.id };
  const thread = useAppSelector((state) => threadOf(selectTables(state), people));
  const history = useMessages(thread?.id);
  const [reporting, setReporting] = useState<{ messageId?: string }>();
  const [name, athlete] = [names.member(withId), names.member(athleteId)];
  useScreenTitle(name);
  useReadMarks(thread, history.messages);
  const hasIncoming = history.messages.some((message) => message.senderId === withId && !message.removed);
  const stopReporting = (): void => setReporting(undefined);

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      {/* The keyboard covers the home bar, so the room left for that is given back. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={FILL}>
        <View className={columnClass()}>
          <TopBar
            title={name}
            subtitle={`About ${athlete}`}
            actions={
              <>
                <SyncIndicator quiet />
                <ThreadMenu
                  {...{ athleteId, withId, thread }}
                  onReport={hasIncoming ? () => setReporting({}) : undefined}
                />
              </>
            }
          />
          {reporting && (
            <Banner icon="flag" title="Tap a message's flag" action={{ label: "Cancel", onPress: stopReporting }} />
          )}
        </View>
        {history.messages.length > 0 ? (
          <MessageList history={history} onReport={reporting && ((messageId) => setReporting({ messageId }))} />
        ) : (
          <View className={`${columnClass()} flex-1 justify-center overflow-hidden`}>
            <EmptyState
              icon="chatbubbles-outline"
              title="Start the conversation"
              detail={`Only you and ${name} can read it. Admins see a message only if one of you reports it.`}
            />
          </View>
        )}
        <View className={`${columnClass()} gap-2 pt-3`} style={{ paddingBottom: insets.bottom + 12 }}>
          <ThreadFoot people={people} thread={thread} />
        </View>
      </KeyboardAvoidingView>
      {reporting?.messageId && <ReportSheet target={{ messageId: reporting.messageId }} onClose={stopReporting} />}
    </View>
  );
}

export function Conversation({ route: { params } }: ScreenProps<"Thread">): ReactElement {
  const other = useRow("members", params.withId);
  const athlete = useRow("members", params.athleteId);
  if (!other || !athlete) return <MissingScreen noun="conversation" />;
  // A tapped push can point this screen at another thread, which must not inherit its pages or its draft.
  return <OpenConversation key={other.id + athlete.id} {...params} />;
}
