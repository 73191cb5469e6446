import type { Feedback } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAppDispatch } from "../../hooks/useStore";
import { momentsOf } from "../../lib/feedback";
import type { Playback } from "../../lib/playback/playback";
import { enqueue } from "../../store/queue";
import { IconButton } from "../ui/Button";
import { useConfirm } from "../ui/Confirm";
import { Text } from "../ui/Text";
import { type Comment, CommentStrip, commentName } from "./CommentStrip";
import type { VoiceRecorder } from "./useVoiceRecorder";

const DELETING = { title: "Delete this voice note?", detail: "It can't be brought back.", action: "Delete" };

interface DraftCommentsProps {
  playback: Playback;
  draft: Feedback | undefined;
  recorder: VoiceRecorder;
}

export function DraftComments({ playback, draft, recorder }: DraftCommentsProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  if (!draft?.comments || momentsOf(draft.comments).length === 0) {
    return (
      <View className="min-h-11 justify-center">
        <Text variant="caption" tone="secondary" className="text-center">
          Draw on the picture, or talk over it. While you talk, the family sees every pause, step and replay.
        </Text>
      </View>
    );
  }

  const { id } = draft;
  const remove = async (comment: Comment): Promise<void> => {
    if ("shape" in comment) dispatch(enqueue("deleteDrawing", { params: { id, drawingId: comment.id } }));
    else if (await confirm(DELETING)) dispatch(enqueue("deleteVoiceNote", { params: { id, noteId: comment.id } }));
  };
  const actionsFor = (comment: Comment): ReactElement => {
    const name = commentName(comment).toLowerCase();
    return (
      <>
        {"track" in comment && (
          <IconButton
            label={`Re-record ${name}`}
            icon="refresh"
            variant="ghost"
            onPress={() => recorder.start(comment)}
          />
        )}
        <IconButton label={`Delete ${name}`} icon="trash-outline" variant="ghost" onPress={() => remove(comment)} />
      </>
    );
  };
  const isEditable = !draft.isSending && !recorder.isBusy;
  return <CommentStrip playback={playback} comments={draft.comments} actionFor={isEditable ? actionsFor : undefined} />;
}
