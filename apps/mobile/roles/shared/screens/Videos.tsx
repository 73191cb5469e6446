import type { VideoFilter } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { shallowEqual } from "react-redux";
import type { HeroProps } from "../../../components/navigation/Hero";
import { ListScreen } from "../../../components/navigation/Screen";
import { Button } from "../../../components/ui/Button";
import { EmptyState, ErrorBanner, Skeleton } from "../../../components/ui/States";
import { ClipFilters } from "../../../components/video/ClipFilters";
import { ManagedClipRow } from "../../../components/video/ManagedClipRow";
import { UploadQueue } from "../../../components/video/UploadQueue";
import { useClips } from "../../../hooks/useClips";
import { useMe } from "../../../hooks/useMe";
import { useNav } from "../../../hooks/useNav";
import { useRow } from "../../../hooks/useRows";
import { useAppSelector } from "../../../hooks/useStore";
import type { ScreenProps } from "../../../lib/routes";
import { selectIsOffline } from "../../../store/selectors";
import { selectOwnUploads } from "../../../store/video/selectors";

function NoClips({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { isStaff } = useMe();
  if (isFiltered)
    return <EmptyState icon="search" tone="muted" title="No clips match" detail="Try another athlete or skill." />;
  const detail = isStaff
    ? "Film a trick, tag who rode it, then draw and talk over it. It works without a signal."
    : "When a coach films a trick, the clip and their feedback show here.";
  return <EmptyState icon="videocam-outline" title="No clips yet" detail={detail} />;
}

function ClipBrowser({ hero, initialFilter = {} }: { hero?: HeroProps; initialFilter?: VideoFilter }): ReactElement {
  const navigation = useNav();
  const { isStaff } = useMe();
  const [filter, setFilter] = useState(initialFilter);
  const session = useRow("sessions", filter.sessionId);
  const { clips, isLoading, error, retry, loadMore } = useClips(filter);
  const queuedIds = useAppSelector((state) => selectOwnUploads(state).map(({ id }) => id), shallowEqual);
  const isOffline = useAppSelector(selectIsOffline);
  const isFiltered = Boolean(filter.athleteId || filter.skillId);
  const listedClips = clips.filter(({ id }) => !queuedIds.includes(id));
  return (
    <ListScreen
      title="Videos"
      subtitle={session?.title}
      hero={hero}
      items={listedClips}
      keyOf={(video) => video.id}
      renderItem={(video) => <ManagedClipRow video={video} />}
      empty={queuedIds.length === 0 && (isLoading ? <Skeleton /> : <NoClips isFiltered={isFiltered} />)}
      onEndReached={loadMore}
      end={!isOffline && <ErrorBanner error={error} retry={retry} />}
      footer={
        isStaff && (
          <Button
            size="main"
            icon="videocam"
            label="Record a clip"
            onPress={() => navigation.navigate("Record", filter)}
          />
        )
      }
    >
      <UploadQueue />
      {(isFiltered || listedClips.length > 0) && <ClipFilters value={filter} onChange={setFilter} />}
    </ListScreen>
  );
}

export function Videos(): ReactElement {
  return <ClipBrowser hero={{ lead: "Your" }} />;
}

export function VideoLibrary({ route }: ScreenProps<"VideoLibrary">): ReactElement {
  return <ClipBrowser initialFilter={route.params} />;
}
