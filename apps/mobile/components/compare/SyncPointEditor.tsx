import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { Picture } from "../player/Picture";
import { PlayerScreen } from "../player/PlayerScreen";
import { Transport } from "../player/Transport";
import type { Footage } from "../player/useFootage";
import { usePlayback } from "../player/usePlayback";
import { useReel } from "../player/useReel";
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
  const reel = useReel(footage);
  const playback = usePlayback(reel.deck, footage.source);
  useEffect(() => playback.seek(initialMs), [playback, initialMs]);
  return (
    <PlayerScreen
      title="Set the sync point"
      subtitle={useClipWords(footage.video).when}
      stage={<Picture reel={reel} />}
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
        Go to the frame of the pop. It is remembered, for families too.
      </Text>
    </PlayerScreen>
  );
}
