import { MAX_MESSAGE_LENGTH, messageBodySchema, type Participants } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { Platform, type TextInputKeyPressEvent, View } from "react-native";
import { useIsWide } from "../../hooks/useIsWide";
import { useAppDispatch } from "../../hooks/useStore";
import { counted } from "../../lib/text";
import { sendMessage } from "../../store/chat/messages";
import { threadName } from "../../store/chat/threads";
import { IconButton } from "../ui/Button";
import { Input } from "../ui/Input";
import { Text } from "../ui/Text";
import { AttachedClip } from "./AttachedClip";
import { AttachSheet } from "./AttachSheet";
import { useDraft } from "./useDraft";

const COUNT_FROM = 200;
// A browser's text area starts two lines high. On a phone this would be its greatest height instead.
const FIRST_HEIGHT = Platform.OS === "web" ? { rows: 1 } : {};

function Allowance({ text, problem }: { text: string; problem?: string }): ReactElement | null {
  const left = MAX_MESSAGE_LENGTH - [...text.trim()].length;
  if (!problem && left > COUNT_FROM) return null;
  return (
    <Text
      role={problem ? "alert" : undefined}
      variant="caption"
      tone={problem ? "danger" : "muted"}
      className="text-center"
    >
      {problem ?? `${counted(left, "character")} left`}
      {left < 0 && ` Remove ${counted(-left, "character")}.`}
    </Text>
  );
}

export function Composer({ people }: { people: Participants }): ReactElement {
  const dispatch = useAppDispatch();
  const entersToSend = useIsWide() && Platform.OS === "web";
  const [text, setText] = useDraft(threadName(people));
  const [videoId, setVideoId] = useState<string>();
  const [isAttaching, setAttaching] = useState(false);
  const body = messageBodySchema.safeParse(text);

  function send(): void {
    if (!body.success) return;
    dispatch(sendMessage(people, { body: body.data, videoId }));
    setText("");
    setVideoId(undefined);
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <View className="gap-2">
      {videoId && (
        <AttachedClip
          videoId={videoId}
          action={
            <IconButton label="Remove the clip" icon="close" variant="ghost" onPress={() => setVideoId(undefined)} />
          }
        />
      )}
      <Allowance text={text} problem={text.trim() ? body.error?.issues[0]?.message : undefined} />
      <View className="flex-row items-end gap-2">
        <IconButton label="Attach a clip" icon="film-outline" className="mb-1" onPress={() => setAttaching(true)} />
        <Input
          multiline
          {...FIRST_HEIGHT}
          aria-label="Message"
          placeholder={videoId ? "Add a few words" : "Message"}
          value={text}
          onChangeText={setText}
          onKeyPress={entersToSend ? sendOnEnter : undefined}
          className="web:field-sizing-content max-h-36 min-w-0 flex-1 bg-card px-4 py-4"
        />
        <IconButton
          label="Send"
          icon="arrow-up"
          variant="solid"
          className="mb-1"
          disabled={!body.success}
          onPress={send}
        />
      </View>
      {isAttaching && (
        <AttachSheet athleteId={people.athleteId} onPick={setVideoId} onClose={() => setAttaching(false)} />
      )}
    </View>
  );
}
