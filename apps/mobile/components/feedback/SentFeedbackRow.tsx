import type { Feedback } from "@rollaway/contracts";
import { dayOf } from "@rollaway/progress";
import type { ReactElement } from "react";
import { useAction } from "../../hooks/useAction";
import { useCalendar } from "../../hooks/useCalendar";
import { useMe } from "../../hooks/useMe";
import { useNames } from "../../hooks/useNames";
import { useAppDispatch } from "../../hooks/useStore";
import { friendlyDay } from "../../lib/dates";
import { dotted } from "../../lib/text";
import { writeNow } from "../../store/calls";
import { Avatar } from "../ui/Avatar";
import { useConfirm } from "../ui/Confirm";
import { Menu } from "../ui/Menu";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";

const WITHDRAWING = {
  title: "Withdraw this feedback?",
  detail: "Families lose it at once. It becomes its coach's draft again, to change and resend or to discard.",
  action: "Withdraw",
};

interface SentFeedbackRowProps {
  feedback: Omit<Feedback, "comments">;
  onPress?(): void;
}

export function SentFeedbackRow({ feedback, onPress }: SentFeedbackRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { run } = useAction();
  const me = useMe();
  const names = useNames();
  const { timezone, today } = useCalendar();
  const { id, coachId, athleteIds, seenBy, sentAt } = feedback;
  const listed = (ids: string[]): string => ids.map(names.member).join(", ");
  const withdraw = async (): Promise<void> => {
    if (await confirm(WITHDRAWING))
      await run(() => dispatch(writeNow("withdrawFeedback", { params: { id } })), "Feedback withdrawn");
  };
  const title = `Feedback from ${names.member(coachId)}`;
  return (
    <Row
      leading={<Avatar name={names.member(coachId)} />}
      title={title}
      detail={dotted(`For ${listed(athleteIds)}`, sentAt && friendlyDay(dayOf(sentAt, timezone), today))}
      onPress={onPress}
      action={
        (me.isAdmin || me.id === coachId) && (
          <Menu
            title={title}
            items={[{ title: "Withdraw feedback", icon: "arrow-undo", tone: "danger", onPress: withdraw }]}
          />
        )
      }
    >
      {me.isStaff && (
        <Text variant="small" tone={seenBy.length > 0 ? "accent" : "secondary"}>
          {seenBy.length > 0 ? `Seen by ${listed(seenBy)}` : "Not seen yet"}
        </Text>
      )}
    </Row>
  );
}
