import type { Feedback } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { useClip } from "../../hooks/useClips";
import { useNav } from "../../hooks/useNav";
import { useAppSelector } from "../../hooks/useStore";
import { selectSentFeedback } from "../../store/feedback/worklists";
import { ClipRow } from "../video/ClipRow";
import { FeedbackPill } from "./FeedbackPill";
import { SentFeedbackRow } from "./SentFeedbackRow";
import { ShortList } from "./ShortList";

function RecentRow({ feedback }: { feedback: Feedback }): ReactElement {
  const navigation = useNav();
  const { id: feedbackId, videoId } = feedback;
  const video = useClip(videoId).data;
  const watch = (): void => navigation.navigate("Watch", { videoId, feedbackId });
  if (!video) return <SentFeedbackRow feedback={feedback} onPress={watch} />;
  return (
    <ClipRow video={video} onPress={watch}>
      <FeedbackPill videoId={videoId} />
    </ClipRow>
  );
}

/** For all of a family's athletes, so that none of it is missed behind the choice of a child. */
export function RecentFeedback(): ReactElement {
  return (
    <ShortList title="Recent feedback" items={useAppSelector(selectSentFeedback)}>
      {(feedback) => <RecentRow key={feedback.id} feedback={feedback} />}
    </ShortList>
  );
}
