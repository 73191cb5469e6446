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
import { Button } from "../ui/Button";
import { Banner } from "../ui/States";
import { SendSheet } from "./SendSheet";
import type { VoiceRecorder } from "./useVoiceRecorder";

interface ReviewFooterProps {
  video: Video;
  draft: Feedback | undefined;
  recorder: VoiceRecorder;
}

function holdUp(video: Video, isOffline: boolean): string | undefined {
  if (isOffline) return "It goes out when you're back online.";
  return video.status === "ready" ? undefined : "It goes out once the clip has uploaded.";
}

export function ReviewFooter({ video, draft, recorder }: ReviewFooterProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const goBack = useBack();
  const others = useAppSelector(selectAwaitingFeedback).filter(({ id }) => id !== video.id);
  const delay = useAppSelector((state) => holdUp(video, state.syncStatus.connection === "offline"));
  const [isChoosing, setChoosing] = useState(false);

  function leave(opensNext: boolean): void {
    const next = others.find(({ recordedAt }) => recordedAt <= video.recordedAt) ?? others[0];
    if (opensNext && next) navigation.replace("Review", { videoId: next.id });
    else goBack();
  }

  function send(athleteIds: string[], opensNext: boolean): void {
    setChoosing(false);
    if (draft) dispatch(sendDraft(draft, athleteIds));
    Toast.show({ type: "success", text1: delay ? "Feedback queued" : "Feedback is on its way", text2: delay });
    leave(opensNext);
  }

  function pass(): void {
    dispatch(enqueue("updateVideo", { params: video, body: { noFeedbackNeeded: true } }));
    leave(true);
  }

  function record(): void {
    if ((draft?.comments?.voiceNotes.length ?? 0) < MAX_VOICE_NOTES) recorder.start();
    else Toast.show({ type: "error", text1: `Feedback can have at most ${MAX_VOICE_NOTES} voice notes.` });
  }

  if (recorder.isBusy) {
    const isLive = recorder.startedAt !== undefined;
    return (
      <Button label="Stop recording" icon="stop" variant="danger" size="main" busy={!isLive} onPress={recorder.stop} />
    );
  }
  if (draft?.isSending) {
    return (
      <Banner
        icon="time-outline"
        title="Waiting to send"
        detail={delay ?? "It goes out once its voice notes have uploaded."}
        action={{ label: "Edit", onPress: () => dispatch(enqueue("withdrawFeedback", { params: draft })) }}
      />
    );
  }
  return (
    <View className="flex-row gap-2">
      <Button label="Voice" aria-label="Record a voice note" icon="mic" variant="soft" size="main" onPress={record} />
      {draft && isUnderWay(draft) ? (
        <Button label="Send feedback" size="main" className="flex-1" onPress={() => setChoosing(true)} />
      ) : (
        <Button label="No feedback needed" variant="plain" className="flex-1" onPress={pass} />
      )}
      {isChoosing && (
        <SendSheet video={video} remaining={others.length} onSend={send} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}
