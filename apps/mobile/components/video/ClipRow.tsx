import type { Video } from "@rollaway/contracts";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Meter } from "../ui/Meter";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { ClipThumbnail } from "./ClipThumbnail";
import { useClipState } from "./useClipState";
import { useClipWords } from "./useClipWords";

interface ClipRowProps {
  video: Video;
  onPress?(): void;
  action?: ReactNode;
  bare?: boolean;
  /** Further pills. */
  children?: ReactNode;
}

export function ClipRow({ video, children, ...row }: ClipRowProps): ReactElement {
  const { title, athletes, when } = useClipWords(video);
  const { look, note, percentSent } = useClipState(video);
  return (
    <Row {...row} leading={<ClipThumbnail videoId={video.id} />} title={title}>
      <View>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {athletes}
        </Text>
        <Text variant="caption" tone="muted">
          {when}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1 pt-0.5">
        {look && <Pill {...look} />}
        {children}
      </View>
      {percentSent !== undefined && <Meter value={percentSent} of={100} />}
      {note ? (
        <Text variant="caption" tone="secondary">
          {note}
        </Text>
      ) : null}
    </Row>
  );
}
