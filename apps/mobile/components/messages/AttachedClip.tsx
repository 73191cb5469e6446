import type { Video } from "@rollaway/contracts";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useClip } from "../../hooks/useClips";
import { isDenial } from "../../store/replies";
import { Row } from "../ui/Row";
import { ClipThumbnail } from "../video/ClipThumbnail";
import { useClipWords } from "../video/useClipWords";
import { useOpenClip } from "../video/useOpenClip";

function LoadedClip({ video, action }: { video: Video; action?: ReactNode }): ReactElement {
  const openClip = useOpenClip();
  const { title, when } = useClipWords(video);
  return (
    <Row
      bare
      leading={<ClipThumbnail videoId={video.id} className="h-16 w-24 rounded-small" />}
      title={title}
      detail={when}
      action={action}
      onPress={() => openClip(video.id)}
    />
  );
}

function describeLoadState(error: unknown, retry: () => void): { title: string; detail?: string; onPress?(): void } {
  if (isDenial(error)) return { title: "Clip no longer available" };
  if (error) return { title: "Clip", detail: "Can't load it. Tap to try again.", onPress: retry };
  return { title: "Clip", detail: "Loading…" };
}

export function AttachedClip({ videoId, action }: { videoId: string; action?: ReactNode }): ReactElement {
  const { data, error, retry } = useClip(videoId);
  return (
    <View className="rounded-tile bg-field p-1.5">
      {data ? (
        <LoadedClip video={data} action={action} />
      ) : (
        <Row bare icon="film-outline" tone="muted" action={action} {...describeLoadState(error, retry)} />
      )}
    </View>
  );
}
