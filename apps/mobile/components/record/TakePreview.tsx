import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useEffect } from "react";

const FILL = { position: "absolute", width: "100%", height: "100%" } as const;

/** Plays a clip that isn't saved yet, and jumps to `atMs` whenever that changes. */
export function TakePreview({ uri, atMs = 0 }: { uri: string; atMs?: number }): ReactElement {
  const player = useVideoPlayer(uri);
  useEffect(() => {
    player.currentTime = atMs / 1000;
  }, [player, atMs]);
  return <VideoView player={player} style={FILL} playsInline allowsVideoFrameAnalysis={false} />;
}
