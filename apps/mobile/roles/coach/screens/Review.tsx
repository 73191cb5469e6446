import { type Feedback, MAX_DRAWINGS, type NewDrawing } from "@rollaway/contracts";
import { type ReactElement, useLayoutEffect, useMemo, useState } from "react";
import { View } from "react-native";
import Toast from "react-native-toast-message";
import { DraftComments } from "../../../components/feedback/DraftComments";
import { Drawings, type Pen, Sketchpad } from "../../../components/feedback/Drawings";
import { PenPicker } from "../../../components/feedback/PenPicker";
import { MicrophoneRefused, RefusedVoiceNotes } from "../../../components/feedback/ReviewBanners";
import { ReviewFooter } from "../../../components/feedback/ReviewFooter";
import { SentFeedbackRow } from "../../../components/feedback/SentFeedbackRow";
import { useDraftNarration } from "../../../components/feedback/useNarration";
import { useVoiceRecorder } from "../../../components/feedback/useVoiceRecorder";
import { RecordingTimer, SpeakingTimer, UnheardBanner } from "../../../components/feedback/VoiceStatus";
import { Picture } from "../../../components/player/Picture";
import { PlayerScreen } from "../../../components/player/PlayerScreen";
import { PlayerWait } from "../../../components/player/PlayerWait";
import { Transport } from "../../../components/player/Transport";
import { useClipPlayer } from "../../../components/player/useClipPlayer";
import { type Footage, useFootage } from "../../../components/player/useFootage";
import { usePlayback } from "../../../components/player/usePlayback";
import { SyncIndicator } from "../../../components/sync/SyncIndicator";
import { IconButton } from "../../../components/ui/Button";
import { ChipChoice } from "../../../components/ui/Chip";
import { useConfirm } from "../../../components/ui/Confirm";
import { ClipMenu } from "../../../components/video/ClipMenu";
import { useClipWords } from "../../../components/video/useClipWords";
import { useBack, useNav } from "../../../hooks/useNav";
import { useAppDispatch, useAppSelector } from "../../../hooks/useStore";
import { isUnderWay, momentsOf, NO_COMMENTS } from "../../../lib/feedback";
import type { ScreenProps } from "../../../lib/routes";
import { dotted, sortedByText } from "../../../lib/text";
import { addDrawing } from "../../../store/feedback/drafts";
import { selectFeedbackByClip } from "../../../store/feedback/worklists";
import { enqueue } from "../../../store/queue";

const DISCARDING = {
  title: "Discard this draft?",
  detail: "Its drawings and voice notes go for good.",
  action: "Discard",
};

function DraftButtons({
  draft: { id, comments },
  isRecording,
}: {
  draft: Feedback;
  isRecording: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const drawingId = comments?.drawings.at(-1)?.id;
  const discard = async (): Promise<void> => {
    if (await confirm(DISCARDING)) dispatch(enqueue("discardFeedback", { params: { id } }));
  };
  return (
    <View className="absolute top-2 right-2 flex-row gap-2">
      {!isRecording && <IconButton label="Discard draft" icon="trash-outline" onPress={discard} />}
      {drawingId !== undefined && (
        <IconButton
          label="Undo last drawing"
          icon="arrow-undo"
          onPress={() => dispatch(enqueue("deleteDrawing", { params: { id, drawingId } }))}
        />
      )}
    </View>
  );
}

function ReviewEditor({ footage }: { footage: Footage }): ReactElement {
  const { video, source } = footage;
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const goBack = useBack();
  const { title, athletes, when } = useClipWords(video);
  const [pen, setPen] = useState<Pen>({ shape: "arrow", colour: "yellow" });

  const feedbackRows: Feedback[] = useAppSelector((state) => selectFeedbackByClip(state).get(video.id)) ?? [];
  const sentFeedback = feedbackRows.filter((row) => row.state === "sent");
  // A clip has several drafts after a withdrawal, or when two of the coach's devices each started one offline.
  const drafts = sortedByText(
    feedbackRows.filter((row) => row.state === "draft"),
    (row) => row.id,
  );
  const [selectedDraftId, setSelectedDraftId] = useState<string>();
  const draft = drafts.find((row) => row.id === selectedDraftId) ?? drafts[0];
  const comments = draft?.comments ?? NO_COMMENTS;
  const markersMs = useMemo(() => momentsOf(comments), [comments]);
  const isEditable = !draft?.isSending;
  const target = { videoId: video.id, draftId: draft?.id };

  const clip = useClipPlayer(footage);
  const playback = usePlayback(clip.driver, source);
  const recorder = useVoiceRecorder(playback, target);
  useDraftNarration(playback, draft);
  // On iOS a stroke that starts at the left edge would otherwise go back.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function saveDrawing(drawing: NewDrawing): void {
    if (comments.drawings.length < MAX_DRAWINGS) dispatch(addDrawing(target, drawing));
    else Toast.show({ type: "error", text1: `Feedback can have at most ${MAX_DRAWINGS} drawings.` });
  }

  const footerProps = { video, draft, recorder, hasSentFeedback: sentFeedback.length > 0 };
  const banners = (
    <>
      {recorder.isRefused && <MicrophoneRefused />}
      <RefusedVoiceNotes notes={comments.voiceNotes} />
      <UnheardBanner playback={playback} />
    </>
  );
  const fullScreen = {
    controls: (
      <>
        {banners}
        <Transport inline playback={playback} markersMs={markersMs} />
      </>
    ),
    tools: (
      <>
        <PenPicker vertical pen={pen} onChange={setPen} />
        <ReviewFooter compact {...footerProps} />
      </>
    ),
  };
  return (
    <PlayerScreen
      title={title}
      subtitle={dotted(athletes, when)}
      actions={
        <>
          <SyncIndicator quiet />
          {!recorder.isBusy && <ClipMenu video={video} onDeleted={goBack} />}
        </>
      }
      stage={
        <>
          <Picture clip={clip}>
            {(size) => (
              <>
                <Drawings playback={playback} drawings={comments.drawings} size={size} />
                {isEditable && <Sketchpad playback={playback} pen={pen} size={size} onDraw={saveDrawing} />}
              </>
            )}
          </Picture>
          <SpeakingTimer playback={playback} />
          {recorder.startedAt !== undefined && <RecordingTimer startedAt={recorder.startedAt} />}
          {draft && isUnderWay(draft) && <DraftButtons draft={draft} isRecording={recorder.isBusy} />}
        </>
      }
      footer={<ReviewFooter {...footerProps} />}
      fullScreen={isEditable ? fullScreen : undefined}
    >
      {banners}
      {isEditable && <PenPicker pen={pen} onChange={setPen} />}
      <Transport playback={playback} markersMs={markersMs} />
      {drafts.length > 1 && (
        <ChipChoice
          label="Draft"
          options={drafts.map(({ id }, index) => ({ value: id, label: `Draft ${index + 1}` }))}
          value={draft?.id}
          onChange={setSelectedDraftId}
        />
      )}
      <DraftComments playback={playback} draft={draft} recorder={recorder} />
      {sentFeedback.map((row) => (
        <SentFeedbackRow
          key={row.id}
          feedback={row}
          onPress={() => navigation.navigate("Watch", { videoId: video.id, feedbackId: row.id })}
        />
      ))}
    </PlayerScreen>
  );
}

export function Review({ route: { params } }: ScreenProps<"Review">): ReactElement {
  const footage = useFootage(params.videoId);
  return footage.data ? (
    <ReviewEditor key={footage.data.key} footage={footage.data} />
  ) : (
    <PlayerWait title="Review" remote={footage} />
  );
}
