import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

const FILL = { position: "absolute", width: "100%", height: "100%" } as const;

function NoPreview(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-2 px-8">
      <Icon name="film-outline" tone="white" size={32} />
      <Text tone="white" className="max-w-72 text-center">
        This device can't preview this format. The clip is converted when you upload it.
      </Text>
    </View>
  );
}

/** Plays an unsaved clip with the platform's controls, and seeks whenever `positionMs` changes. */
export function ClipPreview({ uri, positionMs = 0 }: { uri: string; positionMs?: number }): ReactElement {
  const player = useVideoPlayer(uri);
  const view = useRef<VideoView>(null);
  const status = useEvent(player, "statusChange")?.status;
  const [isUndecodable, setUndecodable] = useState(false);
  useEffect(() => {
    player.currentTime = positionMs / 1000;
  }, [player, positionMs]);
  if (status === "error" || isUndecodable) return <NoPreview />;
  return (
    <VideoView
      ref={view}
      player={player}
      style={FILL}
      playsInline
      allowsVideoFrameAnalysis={false}
      // A browser without the codec reports a width of 0 instead of an error.
      onFirstFrameRender={() => setUndecodable(view.current?.nativeRef.current?.videoWidth === 0)}
    />
  );
}
