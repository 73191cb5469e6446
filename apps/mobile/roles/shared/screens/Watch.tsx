import type { FullFeedback } from "@rollaway/contracts";
import { type ReactElement, useEffect, useMemo, useRef } from "react";
import { CommentStrip } from "../../../components/feedback/CommentStrip";
import { Drawings } from "../../../components/feedback/Drawings";
import { SentFeedbackRow } from "../../../components/feedback/SentFeedbackRow";
import { useNarration } from "../../../components/feedback/useNarration";
import { SpeakingTimer, UnheardBanner } from "../../../components/feedback/VoiceStatus";
import { Picture } from "../../../components/player/Picture";
import { PlayerScreen } from "../../../components/player/PlayerScreen";
import { PlayerWait } from "../../../components/player/PlayerWait";
import { Transport } from "../../../components/player/Transport";
import { useClipPlayer } from "../../../components/player/useClipPlayer";
import { type Footage, useFootage } from "../../../components/player/useFootage";
import { usePlayback, usePlaybackState } from "../../../components/player/usePlayback";
import { ChipChoice } from "../../../components/ui/Chip";
import { Banner, ErrorBanner } from "../../../components/ui/States";
import { ClipMenu } from "../../../components/video/ClipMenu";
import { useClipWords } from "../../../components/video/useClipWords";
import { useMe } from "../../../hooks/useMe";
import { useNames } from "../../../hooks/useNames";
import { useBack, useNav } from "../../../hooks/useNav";
import { type Remote, useRemote } from "../../../hooks/useRemote";
import { useRow } from "../../../hooks/useRows";
import { useAppDispatch } from "../../../hooks/useStore";
import { momentsOf, NO_COMMENTS } from "../../../lib/feedback";
import type { Playback } from "../../../lib/playback/playback";
import { frameAt } from "../../../lib/playback/timeline";
import type { ScreenProps } from "../../../lib/routes";
import { dotted } from "../../../lib/text";
import { enqueue } from "../../../store/queue";

/** Feedback counts as seen once the viewer has played, or gone, as far as its first comment. */
function useSeenMark(playback: Playback, feedback: FullFeedback | undefined): void {
  const dispatch = useAppDispatch();
  const me = useMe();
  const markedIds = useRef(new Set<string>());
  const firstMs = Math.min(...momentsOf(feedback ?? NO_COMMENTS));
  const isReached = usePlaybackState(playback, ({ timeline, positionMs, isPlaying }) => {
    const frame = frameAt(timeline, positionMs);
    return (isPlaying || frame > 0) && frame >= frameAt(timeline, firstMs);
  });
  const id = isReached && !me.isStaff && !feedback?.seenBy.includes(me.id) ? feedback?.id : undefined;
  useEffect(() => {
    if (!id || markedIds.current.has(id)) return;
    markedIds.current.add(id);
    dispatch(enqueue("markFeedbackSeen", { params: { id } }));
  }, [dispatch, id]);
}

interface ViewerProps {
  footage: Footage;
  feedbackList: Remote<{ items: FullFeedback[] }>;
  feedbackId: string | undefined;
}

function Viewer({ footage, feedbackList, feedbackId }: ViewerProps): ReactElement {
  const navigation = useNav();
  const goBack = useBack();
  const names = useNames();
  const { title, athletes, when } = useClipWords(footage.video);
  const sentFeedback = feedbackList.data?.items.filter((row) => row.state === "sent") ?? [];
  const feedback = sentFeedback.find((row) => row.id === feedbackId) ?? sentFeedback[0];
  const isStillSent = useRow("feedback", feedbackId)?.state === "sent" || feedback?.id === feedbackId;
  const comments = feedback ?? NO_COMMENTS;
  const markersMs = useMemo(() => momentsOf(comments), [comments]);

  const clip = useClipPlayer(footage);
  const playback = usePlayback(clip.driver, footage.source);
  useNarration(playback, comments.voiceNotes);
  useSeenMark(playback, feedback);

  function showFeedback(id: string): void {
    playback.jumpTo(0);
    navigation.setParams({ feedbackId: id });
  }

  return (
    <PlayerScreen
      title={title}
      subtitle={dotted(athletes, when)}
      actions={<ClipMenu video={footage.video} onDeleted={goBack} />}
      stage={
        <>
          <Picture clip={clip}>
            {(size) => <Drawings playback={playback} drawings={comments.drawings} size={size} />}
          </Picture>
          <SpeakingTimer playback={playback} />
        </>
      }
      fullScreen={{
        controls: (
          <>
            <UnheardBanner playback={playback} />
            <Transport inline playback={playback} markersMs={markersMs} />
          </>
        ),
      }}
    >
      <Transport playback={playback} markersMs={markersMs} />
      <UnheardBanner playback={playback} />
      {!feedbackList.data && <ErrorBanner error={feedbackList.error} retry={feedbackList.retry} />}
      {feedbackList.data && feedbackId !== undefined && !isStillSent && (
        <Banner icon="arrow-undo" title="That feedback was withdrawn" detail="You can still watch the clip." />
      )}
      {feedback && <CommentStrip playback={playback} comments={feedback} />}
      {sentFeedback.length > 1 && (
        <ChipChoice
          scrolls
          label="Feedback"
          options={sentFeedback.map(({ id, coachId }, index) => ({
            value: id,
            label: `${sentFeedback.length - index}. ${names.member(coachId)}`,
          }))}
          value={feedback?.id}
          onChange={showFeedback}
        />
      )}
      {feedback && <SentFeedbackRow feedback={feedback} />}
    </PlayerScreen>
  );
}

export function Watch({ route: { params } }: ScreenProps<"Watch">): ReactElement {
  const footage = useFootage(params.videoId);
  const isOnServer = footage.data ? footage.data.video.status === "ready" : true;
  const feedbackList = useRemote("listFeedback", isOnServer ? { params: { id: params.videoId } } : null);
  // The clip waits for its feedback, or a quick tap on Play would run past the first comment.
  const isLoading = isOnServer && !feedbackList.data && feedbackList.error === undefined;
  if (!footage.data || isLoading) return <PlayerWait title="Clip" remote={footage} />;
  return (
    <Viewer key={footage.data.key} footage={footage.data} feedbackList={feedbackList} feedbackId={params.feedbackId} />
  );
}
