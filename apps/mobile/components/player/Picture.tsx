import { VideoView } from "expo-video";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { ActivityIndicator, Platform, View } from "react-native";
import { fitPicture, type Size } from "../../lib/playback/drawings";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import type { Reel } from "./useReel";

interface PictureProps {
  reel: Reel;
  mirrored?: boolean;
  /** Laid exactly over the picture, without its letterbox bars. */
  children?(size: Size): ReactNode;
}

export function Picture({ reel, mirrored, children }: PictureProps): ReactElement {
  const [box, setBox] = useState<Size>({ width: 0, height: 0 });
  const size = fitPicture(reel.footage.source, box);
  const view = useRef<VideoView>(null);
  // A browser that can't decode a picture plays its sound alone, and reports no error.
  const requirePicture = (): void => {
    if (Platform.OS === "web" && view.current?.nativeRef.current?.videoWidth === 0) reel.fail();
  };
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      onLayout={(event) => setBox(event.nativeEvent.layout)}
    >
      <View testID="picture" style={size}>
        <View aria-hidden style={{ transform: [{ scaleX: mirrored ? -1 : 1 }] }}>
          <VideoView
            ref={view}
            player={reel.player}
            onFirstFrameRender={requirePicture}
            style={size}
            nativeControls={false}
            playsInline
            allowsVideoFrameAnalysis={false}
            // Android's default surface can't be mirrored, faded or given round corners.
            surfaceType="textureView"
          />
        </View>
        {reel.deck && children?.(size)}
      </View>
      {!reel.deck && (
        <View className="absolute inset-0 items-center justify-center gap-3 bg-black p-4">
          {reel.hasFailed ? (
            <>
              <Text role="alert" variant="row" tone="white" className="text-center">
                This clip couldn't be played
              </Text>
              <Button label="Retry" size="small" onPress={reel.footage.reload} />
            </>
          ) : (
            <ActivityIndicator aria-label="Loading the clip" color="white" />
          )}
        </View>
      )}
    </View>
  );
}
