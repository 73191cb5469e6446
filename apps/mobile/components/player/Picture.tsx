import { useEvent } from "expo";
import { type VideoPlayer, VideoView } from "expo-video";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { fitPicture, type Size } from "../../lib/playback/drawings";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import type { ClipPlayer } from "./useClipPlayer";
import { hasDecodedVideo } from "./videoDecoding";

/** Android reports `loading` during every seek, so shorter waits show no indicator. */
const BUFFERING_DELAY_MS = 700;

function BufferingIndicator({ player }: { player: VideoPlayer }): ReactElement | null {
  const isLoading = useEvent(player, "statusChange")?.status === "loading";
  const [isVisible, setVisible] = useState(false);
  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setVisible(true), BUFFERING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setVisible(false);
    };
  }, [isLoading]);
  if (!isVisible) return null;
  return (
    <View className="pointer-events-none absolute rounded-full bg-black/75 p-3">
      <ActivityIndicator aria-label="Loading the clip" color="white" />
    </View>
  );
}

function LoadingCover({ clip }: { clip: ClipPlayer }): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center gap-3 bg-black p-4">
      {clip.hasFailed ? (
        <>
          <Text role="alert" variant="row" tone="white" className="text-center">
            This clip couldn't be played
          </Text>
          <Button label="Retry" size="small" onPress={clip.footage.reload} />
        </>
      ) : (
        <ActivityIndicator aria-label="Loading the clip" color="white" />
      )}
    </View>
  );
}

interface PictureProps {
  clip: ClipPlayer;
  mirrored?: boolean;
  /** Rendered exactly over the video frame, whose `size` excludes the letterbox bars. */
  children?(size: Size): ReactNode;
}

export function Picture({ clip, mirrored, children }: PictureProps): ReactElement {
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const size = fitPicture(clip.footage.source, bounds);
  const videoView = useRef<VideoView>(null);

  function checkDecoding(): void {
    if (videoView.current && !hasDecodedVideo(videoView.current)) clip.reportFailure();
  }

  return (
    <View
      className="absolute inset-0 items-center justify-center"
      onLayout={(event) => setBounds(event.nativeEvent.layout)}
    >
      <View testID="picture" style={size}>
        <View aria-hidden style={{ transform: [{ scaleX: mirrored ? -1 : 1 }] }}>
          <VideoView
            ref={videoView}
            player={clip.player}
            onFirstFrameRender={checkDecoding}
            style={size}
            nativeControls={false}
            playsInline
            allowsVideoFrameAnalysis={false}
            // Android's default SurfaceView supports no transforms, opacity or clipping.
            surfaceType="textureView"
          />
        </View>
        {clip.driver && children?.(size)}
      </View>
      {clip.driver ? <BufferingIndicator player={clip.player} /> : <LoadingCover clip={clip} />}
    </View>
  );
}
