import type { ReactElement } from "react";
import { useNav } from "../../hooks/useNav";
import { useAppSelector } from "../../hooks/useStore";
import { selectAwaitingFeedback } from "../../store/feedback/worklists";
import { ClipRow } from "../video/ClipRow";
import { FeedbackPill } from "./FeedbackPill";
import { ShortList } from "./ShortList";

export function AwaitingFeedback(): ReactElement {
  const navigation = useNav();
  return (
    <ShortList title="Awaiting feedback" items={useAppSelector(selectAwaitingFeedback)}>
      {(video) => (
        <ClipRow key={video.id} video={video} onPress={() => navigation.navigate("Review", { videoId: video.id })}>
          <FeedbackPill videoId={video.id} />
        </ClipRow>
      )}
    </ShortList>
  );
}
