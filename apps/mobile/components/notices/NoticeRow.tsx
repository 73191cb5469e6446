import type { Notice } from "@rollaway/contracts";
import { formatDay } from "@rollaway/progress";
import type { ReactElement } from "react";
import { View } from "react-native";
import { namesIn } from "../../hooks/useNames";
import { useTables } from "../../hooks/useRows";
import { useAppDispatch } from "../../hooks/useStore";
import { useTimestampLabel } from "../../hooks/useTimestampLabel";
import { dotted } from "../../lib/text";
import { markNoticesRead } from "../../store/chat/notices";
import { findRow, type Tables } from "../../store/tables";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { NOTICE_ICONS } from "./noticeIcons";
import { useOpenNotice } from "./useOpenNotice";

function describeNotice({ kind, athleteId, subjectId }: Notice, tables: Tables): { title: string; detail: string } {
  const names = namesIn(tables);
  const athlete = names.member(athleteId);
  if (kind === "message") return { title: `Message from ${names.member(subjectId)}`, detail: `About ${athlete}` };
  if (kind === "mastery") return { title: `${names.skill(subjectId)} mastered`, detail: athlete };
  if (kind === "feedback") {
    const coachId = findRow(tables, "feedback", subjectId)?.coachId;
    return { title: coachId ? `Feedback from ${names.member(coachId)}` : "Video feedback", detail: `For ${athlete}` };
  }
  const session = findRow(tables, "sessions", subjectId);
  return {
    title: kind === "result" ? "Session result" : "Session cancelled",
    detail: dotted(athlete, session?.title, session && formatDay(session.day, "EEE d MMM")),
  };
}

export function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  const dispatch = useAppDispatch();
  const openNotice = useOpenNotice();
  const createdLabel = useTimestampLabel(notice.createdAt);
  const isUnread = !notice.readAt;
  return (
    <Row
      {...NOTICE_ICONS[notice.kind]}
      {...describeNotice(notice, useTables())}
      trailing={isUnread && <View role="img" aria-label="New" className="size-2.5 rounded-full bg-danger" />}
      onPress={() => {
        dispatch(markNoticesRead([notice]));
        void openNotice(notice);
      }}
    >
      <Text variant="small" tone={isUnread ? "accent" : "muted"}>
        {dotted("Received", createdLabel)}
      </Text>
    </Row>
  );
}
