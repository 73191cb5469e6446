import { MAX_MESSAGE_LENGTH, messageBodySchema, type Participants } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useAppDispatch } from "../../hooks/useStore";
import { counted } from "../../lib/text";
import { sendMessage } from "../../store/chat/messages";
import { getThreadKey } from "../../store/chat/threads";
import { IconButton } from "../ui/Button";
import { Text } from "../ui/Text";
import { AttachedClip } from "./AttachedClip";
import { AttachSheet } from "./AttachSheet";
import { MessageInput } from "./MessageInput";
import { EMPTY_DRAFT, useMessageDraft } from "./useMessageDraft";

/** The counter shows once this many characters or fewer remain. */
const COUNTER_THRESHOLD = 200;

function ValidationHint({ text }: { text: string }): ReactElement | null {
  const length = [...text.trim()].length;
  if (length === 0) return null;
  const remaining = MAX_MESSAGE_LENGTH - length;
  const error = messageBodySchema.safeParse(text).error?.issues[0]?.message;
  if (error) {
    return (
      <Text role="alert" variant="caption" tone="danger" className="text-center">
        {remaining < 0 ? `${error} Remove ${counted(-remaining, "character")}.` : error}
      </Text>
    );
  }
  if (remaining > COUNTER_THRESHOLD) return null;
  return (
    <Text variant="caption" tone="muted" className="text-center">
      {counted(remaining, "character")} left
    </Text>
  );
}

export function Composer({ participants }: { participants: Participants }): ReactElement {
  const dispatch = useAppDispatch();
  const [{ text, videoId }, setDraft] = useMessageDraft(getThreadKey(participants));
  const [isAttaching, setAttaching] = useState(false);
  const body = messageBodySchema.safeParse(text);

  function sendDraft(): void {
    if (!body.success) return;
    dispatch(sendMessage(participants, { body: body.data, videoId }));
    setDraft(EMPTY_DRAFT);
  }

  return (
    <View className="gap-2">
      {videoId && (
        <AttachedClip
          videoId={videoId}
          action={
            <IconButton label="Remove the clip" icon="close" variant="ghost" onPress={() => setDraft({ text })} />
          }
        />
      )}
      <ValidationHint text={text} />
      <View className="flex-row items-end gap-2">
        <IconButton label="Attach a clip" icon="film-outline" className="mb-1" onPress={() => setAttaching(true)} />
        <MessageInput
          aria-label="Message"
          placeholder={videoId ? "Add a few words" : "Message"}
          value={text}
          onChangeText={(value) => setDraft({ text: value, videoId })}
          onSend={sendDraft}
          maxFontSizeMultiplier={2}
          className="max-h-32 min-w-0 flex-1 bg-card px-4 py-4"
        />
        <IconButton
          label="Send"
          icon="arrow-up"
          variant="solid"
          className="mb-1"
          disabled={!body.success}
          onPress={sendDraft}
        />
      </View>
      {isAttaching && (
        <AttachSheet
          athleteId={participants.athleteId}
          onPick={(pickedId) => setDraft({ text, videoId: pickedId })}
          onClose={() => setAttaching(false)}
        />
      )}
    </View>
  );
}
