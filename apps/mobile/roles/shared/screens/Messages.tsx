import { otherParticipant } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { ThreadRow } from "../../../components/messages/ThreadRow";
import { ListScreen } from "../../../components/navigation/Screen";
import { Button } from "../../../components/ui/Button";
import { SearchField } from "../../../components/ui/Input";
import { EmptyState } from "../../../components/ui/States";
import { useMe } from "../../../hooks/useMe";
import { useNames } from "../../../hooks/useNames";
import { useNav } from "../../../hooks/useNav";
import { useAppSelector } from "../../../hooks/useStore";
import { useThreads } from "../../../hooks/useThreads";
import { matchesSearch, nounFor } from "../../../lib/text";
import { selectMessagesBadge } from "../../../store/chat/badges";

const MIN_THREADS_FOR_SEARCH = 6;

export function Messages(): ReactElement {
  const navigation = useNav();
  const me = useMe();
  const names = useNames();
  const threads = useThreads();
  const unreadCount = useAppSelector(selectMessagesBadge);
  const [search, setSearch] = useState("");
  const matchingThreads = threads.filter((thread) =>
    matchesSearch(`${names.member(otherParticipant(thread, me.id))} ${names.member(thread.athleteId)}`, search),
  );
  const newMessageAction = { label: "New message", onPress: () => navigation.navigate("NewThread") };

  return (
    <ListScreen
      title="Messages"
      hero={{
        lead: "Your",
        pills: [
          { icon: "chatbubbles-outline", value: threads.length, label: nounFor(threads.length, "conversation") },
          { icon: "mail-unread-outline", value: unreadCount, label: "unread" },
        ],
      }}
      items={matchingThreads}
      keyOf={(thread) => thread.id}
      renderItem={(thread) => <ThreadRow thread={thread} />}
      empty={
        threads.length > 0 ? (
          <EmptyState icon="search" tone="muted" title="No conversations match" detail="Try another name." />
        ) : (
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title="No messages yet"
            detail={me.isStaff ? "Write to a parent about their child." : "Ask a coach about your child's riding."}
            action={newMessageAction}
          />
        )
      }
      footer={threads.length > 0 && <Button size="main" icon="create-outline" {...newMessageAction} />}
    >
      {(threads.length >= MIN_THREADS_FOR_SEARCH || search !== "") && (
        <SearchField label="Search conversations" value={search} onChange={setSearch} />
      )}
    </ListScreen>
  );
}
