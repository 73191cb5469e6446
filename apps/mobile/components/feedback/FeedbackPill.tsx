import { type Feedback, isStaff } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useAppSelector } from "../../hooks/useStore";
import { isUnderWay } from "../../lib/feedback";
import type { RootState } from "../../store";
import { selectFeedbackByClip, selectStuckDraftIds } from "../../store/feedback/worklists";
import { selectMembership } from "../../store/selectors";
import { Pill, type PillLook } from "../ui/Pill";

const LOOKS = {
  stuck: { label: "Not sent", tone: "danger", icon: "alert-circle" },
  draft: { label: "Draft", tone: "warning", icon: "create-outline" },
  sending: { label: "Waiting to send", tone: "info", icon: "time-outline" },
  sent: { label: "Sent", tone: "info", icon: "checkmark" },
  seen: { label: "Seen", tone: "accent", icon: "checkmark-done" },
  new: { label: "New feedback", tone: "accent", icon: "sparkles" },
  watched: { label: "Feedback", tone: "info", icon: "chatbubble-ellipses-outline" },
} satisfies Record<string, PillLook>;

function selectLook(state: RootState, videoId: string): PillLook | undefined {
  const me = selectMembership(state);
  const given: Feedback[] | undefined = selectFeedbackByClip(state).get(videoId);
  if (!me || !given) return undefined;
  if (!isStaff(me.role)) return given.every((row) => row.seenBy.includes(me.id)) ? LOOKS.watched : LOOKS.new;
  if (given.some((row) => selectStuckDraftIds(state).has(row.id))) return LOOKS.stuck;
  if (given.some(isUnderWay)) return LOOKS.draft;
  if (given.some((row) => row.isSending)) return LOOKS.sending;
  const sent = given.filter((row) => row.state === "sent");
  if (sent.length === 0) return undefined;
  return sent.every((row) => row.seenBy.length > 0) ? LOOKS.seen : LOOKS.sent;
}

/** Where a clip's feedback stands, for the member on screen. */
export function FeedbackPill({ videoId }: { videoId: string }): ReactElement | null {
  const look = useAppSelector((state) => selectLook(state, videoId));
  return look ? <Pill {...look} /> : null;
}
