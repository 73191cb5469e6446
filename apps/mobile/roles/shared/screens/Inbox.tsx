import type { ReactElement } from "react";
import { ListScreen } from "../../../components/navigation/Screen";
import { NoticeRow } from "../../../components/notices/NoticeRow";
import { PushPrompt } from "../../../components/notices/PushPrompt";
import { Button, IconButton } from "../../../components/ui/Button";
import { Row } from "../../../components/ui/Row";
import { EmptyState } from "../../../components/ui/States";
import { useMe } from "../../../hooks/useMe";
import { useNav } from "../../../hooks/useNav";
import { useRows } from "../../../hooks/useRows";
import { useAppDispatch, useAppSelector } from "../../../hooks/useStore";
import { counted } from "../../../lib/text";
import { selectOpenConcernCount } from "../../../store/chat/badges";
import { markNoticesRead, sortNewestFirst } from "../../../store/chat/notices";

export function Inbox(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const { isStaff } = useMe();
  const notices = sortNewestFirst(useRows("notices"));
  const reportCount = useAppSelector(selectOpenConcernCount);
  return (
    <ListScreen
      title="Inbox"
      actions={
        <IconButton
          label="Notification settings"
          icon="options-outline"
          onPress={() => navigation.navigate("NotificationSettings")}
        />
      }
      items={notices}
      keyOf={(notice) => notice.id}
      renderItem={(notice) => <NoticeRow notice={notice} />}
      empty={
        reportCount === 0 && (
          <EmptyState
            icon="notifications-outline"
            title="Nothing new"
            detail={isStaff ? "Messages from parents show here." : "Results, feedback and mastered skills show here."}
          />
        )
      }
      footer={
        notices.some((notice) => !notice.readAt) && (
          <Button
            size="main"
            variant="soft"
            icon="checkmark-done"
            label="Mark all as read"
            onPress={() => dispatch(markNoticesRead(notices))}
          />
        )
      }
    >
      <PushPrompt title="Hear about it straight away" detail="Get an alert when there is news." />
      {reportCount > 0 && (
        <Row
          icon="flag"
          tone="danger"
          title={`${counted(reportCount, "report")} to review`}
          onPress={() => navigation.navigate("ReportedContent")}
        />
      )}
    </ListScreen>
  );
}
