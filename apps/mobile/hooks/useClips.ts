import type { Page, Video, VideoFilter } from "@rollaway/contracts";
import { useMemo } from "react";
import { matchesFilter, newestFirst, queuedVideo } from "../lib/clips";
import { readOrRecall } from "../store/replies";
import { useCalendar } from "./useCalendar";
import { useLoad } from "./useLoad";
import { type Remote, useRemote } from "./useRemote";
import { useRow, useRows } from "./useRows";
import { useAppDispatch, useAppSelector } from "./useStore";

/** One clip of any age, from the device where it is held. */
export function useClip(videoId: string): Remote<Video> {
  const row = useRow("videos", videoId);
  const upload = useAppSelector((state) => (row ? undefined : state.uploads[videoId]));
  const held = useMemo(
    () => row ?? (upload && upload.stage !== "ready" ? queuedVideo(upload.clip, upload) : undefined),
    [row, upload],
  );
  const remote = useRemote("getVideo", held ? null : { params: { id: videoId } });
  return { ...remote, data: held ?? remote.data?.item };
}

export interface ClipList {
  /** Newest first. Those on the device show at once, and older ones join them. */
  clips: Video[];
  isLoading: boolean;
  /** Why older clips couldn't be read. */
  error?: unknown;
  retry(): void;
  /** Set while there are more to read. */
  loadMore?(): void;
}

export function useClips({ athleteId, skillId, sessionId }: VideoFilter): ClipList {
  const dispatch = useAppDispatch();
  const rows = useRows("videos");
  const query = { athleteId, skillId, sessionId, before: useCalendar().horizon };
  const deletedIds = useAppSelector((state) => state.deletedClipIds);
  // Each load adds the next page to those already read.
  const { data, error, retry } = useLoad(JSON.stringify(query), async (): Promise<Page<Video>> => {
    const page = await dispatch(readOrRecall("listVideos", { query: { ...query, cursor: data?.nextCursor } }));
    return { ...page, items: [...(data?.items ?? []), ...page.items] };
  });
  const clips = useMemo(() => {
    const older = data?.items.filter(({ id }) => !deletedIds.includes(id)) ?? [];
    const byId = new Map([...older, ...rows].map((clip) => [clip.id, clip]));
    return newestFirst([...byId.values()].filter((clip) => matchesFilter(clip, { athleteId, skillId, sessionId })));
  }, [data, deletedIds, rows, athleteId, skillId, sessionId]);
  return {
    clips,
    error,
    retry,
    isLoading: !data && error === undefined,
    loadMore: data?.nextCursor ? retry : undefined,
  };
}
