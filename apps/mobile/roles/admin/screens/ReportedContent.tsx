import type { ReactElement } from "react";
import { ConcernCard } from "../../../components/moderation/ConcernCard";
import { ListScreen } from "../../../components/navigation/Screen";
import { EmptyState } from "../../../components/ui/States";
import { useRows } from "../../../hooks/useRows";
import { sortNewestFirst } from "../../../store/chat/notices";

export function ReportedContent(): ReactElement {
  const openFirst = sortNewestFirst(useRows("concerns")).sort((a, b) => Number(!b.outcome) - Number(!a.outcome));
  return (
    <ListScreen
      title="Reported content"
      items={openFirst}
      keyOf={(concern) => concern.id}
      renderItem={(concern) => <ConcernCard concern={concern} />}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title="Nothing to review"
          detail="When a member reports a message or a clip, it shows here and you get an e-mail."
        />
      }
    />
  );
}
