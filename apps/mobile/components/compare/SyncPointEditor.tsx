import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { Picture } from "../player/Picture";
import { PlayerScreen } from "../player/PlayerScreen";
import { Transport } from "../player/Transport";
import { useClipPlayer } from "../player/useClipPlayer";
import type { Footage } from "../player/useFootage";
import { usePlayback } from "../player/usePlayback";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { useClipWords } from "../video/useClipWords";

interface SyncPointEditorProps {
  footage: Footage;
  initialMs: number;
  onSave(syncPointMs: number): void;
  onCancel(): void;
}

export function SyncPointEditor({ footage, initialMs, onSave, onCancel }: SyncPointEditorProps): ReactElement {
  const clip = useClipPlayer(footage);
  const playback = usePlayback(clip.driver, footage.source);
  useEffect(() => playback.seek(initialMs), [playback, initialMs]);
  // The editor shares its route with the comparison, which Back returns to.
  usePreventRemove(true, onCancel);
  return (
    <PlayerScreen
      title="Set the sync point"
      subtitle={useClipWords(footage.video).when}
      stage={<Picture clip={clip} />}
      footer={
        <View className="flex-row gap-2">
          <Button label="Cancel" variant="plain" size="main" onPress={onCancel} />
          <Button
            label="Use this frame"
            size="main"
            className="flex-1"
            onPress={() => onSave(Math.round(playback.state.positionMs))}
          />
        </View>
      }
    >
      <Transport playback={playback} />
      <Text variant="caption" tone="secondary" className="text-center">
        Go to the frame of the pop. It is saved for everyone.
      </Text>
    </PlayerScreen>
  );
}
