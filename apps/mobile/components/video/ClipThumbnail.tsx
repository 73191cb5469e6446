import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useClipLinks } from "../../hooks/useClipLinks";
import { useRow } from "../../hooks/useRows";
import { clockTime } from "../../lib/clips";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

interface ClipThumbnailProps {
  videoId: string;
  /** Its size and corners. */
  className?: string;
}

/** A clip's picture and length. Whatever holds it says in words what the clip is. */
export function ClipThumbnail({ videoId, className = "h-16 w-24 rounded-tile" }: ClipThumbnailProps): ReactElement {
  const row = useRow("videos", videoId);
  const linked = useClipLinks(!row || row.status === "ready" ? videoId : null).data;
  const durationMs = (row ?? linked)?.durationMs;
  return (
    <View aria-hidden className={`items-center justify-center overflow-hidden bg-track ${className}`}>
      <Icon name="videocam" tone="muted" size={22} />
      {linked?.thumbnailUrl ? (
        <Image
          source={linked.thumbnailUrl}
          recyclingKey={videoId}
          // Nothing is left on the disk for a sign-out to miss.
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {durationMs ? (
        <View className="absolute right-1.5 bottom-1.5 rounded-full bg-black/70 px-1.5">
          <Text variant="small" tone="white" maxFontSizeMultiplier={1.2}>
            {clockTime(Math.max(1000, durationMs))}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
