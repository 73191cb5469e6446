import type { Video } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAppDispatch } from "../../hooks/useStore";
import { retryUpload } from "../../store/video/clips";
import { FeedbackPill } from "../feedback/FeedbackPill";
import { IconButton } from "../ui/Button";
import { ClipMenu } from "./ClipMenu";
import { ClipRow } from "./ClipRow";
import { useClipState } from "./useClipState";
import { useOpenClip } from "./useOpenClip";

/** A clip that opens when tapped, with its menu and, after a failed upload, its retry. */
export function ManagedClipRow({ video }: { video: Video }): ReactElement {
  const dispatch = useAppDispatch();
  const openClip = useOpenClip();
  const { canRetry } = useClipState(video);
  const actions = (
    <View className="-mr-2">
      {canRetry && (
        <IconButton
          label="Retry upload"
          icon="refresh"
          variant="soft"
          onPress={() => dispatch(retryUpload(video.id))}
        />
      )}
      {/* FlashList recycles rows, and the key stops an open sheet from moving to another clip. */}
      <ClipMenu key={video.id} video={video} />
    </View>
  );
  return (
    <ClipRow video={video} onPress={() => openClip(video.id)} action={actions}>
      <FeedbackPill videoId={video.id} />
    </ClipRow>
  );
}
