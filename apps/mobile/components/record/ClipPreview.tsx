import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useEffect } from "react";

const FILL = { position: "absolute", width: "100%", height: "100%" } as const;

/** Plays an unsaved clip with the platform's controls, and seeks whenever `positionMs` changes. */
export function ClipPreview({ uri, positionMs = 0 }: { uri: string; positionMs?: number }): ReactElement {
  const player = useVideoPlayer(uri);
  useEffect(() => {
    player.currentTime = positionMs / 1000;
  }, [player, positionMs]);
  return <VideoView player={player} style={FILL} playsInline allowsVideoFrameAnalysis={false} />;
}
