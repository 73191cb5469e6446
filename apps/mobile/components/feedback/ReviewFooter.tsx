import { type Feedback, MAX_VOICE_NOTES, type Video } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Toast from "react-native-toast-message";
import { useBack, useNav } from "../../hooks/useNav";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { isUnderWay } from "../../lib/feedback";
import { sendDraft } from "../../store/feedback/drafts";
import { selectAwaitingFeedback } from "../../store/feedback/worklists";
import { enqueue } from "../../store/queue";
import { selectIsOffline } from "../../store/selectors";
import { Button, IconButton } from "../ui/Button";
import { Banner } from "../ui/States";
import { SendSheet } from "./SendSheet";
import type { VoiceRecorder } from "./useVoiceRecorder";

interface ReviewFooterProps {
  video: Video;
  draft: Feedback | undefined;
  recorder: VoiceRecorder;
  hasSentFeedback: boolean;
  /** Icon buttons only, for the full-screen layout. */
  compact?: boolean;
}

/** The other clips that await feedback. `openNextClip` goes back when there are none. */
function useReviewQueue(video: Video): { remainingCount: number; openNextClip(): void } {
  const navigation = useNav();
  const goBack = useBack();
  const remaining = useAppSelector(selectAwaitingFeedback).filter(({ id }) => id !== video.id);
  const next = remaining.find(({ recordedAt }) => recordedAt <= video.recordedAt) ?? remaining[0];
  return {
    remainingCount: remaining.length,
    openNextClip: () => (next ? navigation.replace("Review", { videoId: next.id }) : goBack()),
  };
}

/** Why feedback on `video` can't be delivered yet, if it can't. */
function useDelayMessage(video: Video): string | undefined {
  const isOffline = useAppSelector(selectIsOffline);
  if (isOffline) return "It goes out when you're back online.";
  return video.status === "ready" ? undefined : "It goes out once the clip has uploaded.";
}

function RecordButton({ draft, recorder, compact, fillsRow }: ReviewFooterProps & { fillsRow: boolean }): ReactElement {
  const label = "Record a voice note";

  function startRecording(): void {
    if ((draft?.comments?.voiceNotes.length ?? 0) < MAX_VOICE_NOTES) recorder.start();
    else Toast.show({ type: "error", text1: `Feedback can have at most ${MAX_VOICE_NOTES} voice notes.` });
  }

  if (compact) return <IconButton label={label} icon="mic" variant="soft" onPress={startRecording} />;
  return (
    <Button
      label={fillsRow ? label : "Voice"}
      aria-label={label}
      icon="mic"
      variant="soft"
      size="main"
      className={fillsRow ? "grow" : ""}
      onPress={startRecording}
    />
  );
}

function StopButton({ recorder, compact }: ReviewFooterProps): ReactElement {
  const isStarting = recorder.startedAt === undefined;
  const button = { label: "Stop recording", icon: "stop", variant: "danger", onPress: recorder.stop } as const;
  return compact ? (
    <IconButton {...button} disabled={isStarting} />
  ) : (
    <Button {...button} size="main" busy={isStarting} />
  );
}

function SendButton({ video, draft, compact }: ReviewFooterProps & { draft: Feedback }): ReactElement {
  const dispatch = useAppDispatch();
  const goBack = useBack();
  const { remainingCount, openNextClip } = useReviewQueue(video);
  const delayMessage = useDelayMessage(video);
  const [isSheetOpen, setSheetOpen] = useState(false);

  function sendFeedback(athleteIds: string[], opensNext: boolean): void {
    setSheetOpen(false);
    dispatch(sendDraft(draft, athleteIds));
    const title = delayMessage ? "Feedback queued" : "Feedback is on its way";
    Toast.show({ type: "success", text1: title, text2: delayMessage });
    if (opensNext) openNextClip();
    else goBack();
  }

  return (
    <>
      {compact ? (
        <IconButton label="Send feedback" icon="send" variant="solid" onPress={() => setSheetOpen(true)} />
      ) : (
        <Button label="Send feedback" size="main" className="grow" onPress={() => setSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <SendSheet video={video} remaining={remainingCount} onSend={sendFeedback} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
}

function SkipButton({ video }: { video: Video }): ReactElement {
  const dispatch = useAppDispatch();
  const { openNextClip } = useReviewQueue(video);

  function skipClip(): void {
    dispatch(enqueue("updateVideo", { params: { id: video.id }, body: { noFeedbackNeeded: true } }));
    Toast.show({ type: "success", text1: "Marked as needing no feedback" });
    openNextClip();
  }

  return <Button label="No feedback needed" variant="plain" size="small" className="grow" onPress={skipClip} />;
}

function PendingSendBanner({ video, draftId }: { video: Video; draftId: string }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Banner
      icon="time-outline"
      title="Waiting to send"
      detail={useDelayMessage(video) ?? "It goes out once all of it has uploaded."}
      action={{ label: "Edit", onPress: () => dispatch(enqueue("withdrawFeedback", { params: { id: draftId } })) }}
    />
  );
}

export function ReviewFooter(props: ReviewFooterProps): ReactElement {
  const { video, draft, recorder, hasSentFeedback, compact } = props;
  if (recorder.isBusy) return <StopButton {...props} />;
  if (draft?.isSending) return <PendingSendBanner video={video} draftId={draft.id} />;

  const canSend = draft !== undefined && isUnderWay(draft);
  const canSkip = !canSend && !compact && !hasSentFeedback && !video.noFeedbackNeeded;
  return (
    <View className="flex-row flex-wrap gap-2">
      <RecordButton {...props} fillsRow={!canSend && !canSkip} />
      {canSend && <SendButton {...props} draft={draft} />}
      {canSkip && <SkipButton video={video} />}
    </View>
  );
}
