import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useClips } from "../../hooks/useClips";
import { useNames } from "../../hooks/useNames";
import { Sheet } from "../ui/Sheet";
import { EmptyState, ErrorBanner, Skeleton } from "../ui/States";
import { ClipRow } from "../video/ClipRow";

interface AttachSheetProps {
  athleteId: string;
  onPick(videoId: string): void;
  onClose(): void;
}

export function AttachSheet({ athleteId, onPick, onClose }: AttachSheetProps): ReactElement {
  const { clips, isLoading, error, retry, loadMore } = useClips({ athleteId });
  const athlete = useNames().member(athleteId);
  const pickClip = (videoId: string): void => {
    onClose();
    onPick(videoId);
  };
  const placeholder = isLoading ? (
    <Skeleton />
  ) : (
    <EmptyState icon="film-outline" title="No clips yet" detail={`Clips that coaches film of ${athlete} show here.`} />
  );
  return (
    <Sheet tall title="Attach a clip" onClose={onClose}>
      <FlashList
        data={clips.filter((clip) => clip.status === "ready")}
        keyExtractor={(clip) => clip.id}
        renderItem={({ item }) => (
          <View className="pb-3">
            <ClipRow bare video={item} onPress={() => pickClip(item.id)} />
          </View>
        )}
        onEndReached={loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={error === undefined ? placeholder : null}
        ListFooterComponent={<ErrorBanner error={error} retry={retry} />}
      />
    </Sheet>
  );
}
