import type { ReactElement } from "react";
import { useNav } from "../../hooks/useNav";
import { useThreads } from "../../hooks/useThreads";
import { Section } from "../ui/Card";
import { ThreadRow } from "./ThreadRow";

const MAX_THREADS = 2;

export function UnreadMessages(): ReactElement | null {
  const navigation = useNav();
  const unread = useThreads().filter((thread) => thread.unread > 0);
  if (unread.length === 0) return null;
  const seeAll = {
    label: `See all ${unread.length}`,
    onPress: () => navigation.navigate("Tabs", { screen: "Messages" }),
  };
  return (
    <Section title="Unread messages" action={unread.length > MAX_THREADS ? seeAll : undefined}>
      {unread.slice(0, MAX_THREADS).map((thread) => (
        <ThreadRow key={thread.id} thread={thread} />
      ))}
    </Section>
  );
}
