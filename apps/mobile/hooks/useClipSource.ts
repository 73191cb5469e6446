import { ApiError, type Video } from "@rollaway/contracts";
import { useEffect, useMemo, useState } from "react";
import type { ClipFacts } from "../services/media/clipEditor";
import { call } from "../store/calls";
import { viewersChanged } from "../store/video/uploadsSlice";
import { useClipLinks } from "./useClipLinks";
import { useLoad } from "./useLoad";
import type { Remote } from "./useRemote";
import { useServices } from "./useServices";
import { useAppDispatch, useAppSelector } from "./useStore";

export interface ClipSource extends ClipFacts {
  uri: string;
  isLocal: boolean;
}

function useLocalSource(videoId: string, fileName: string | null): Remote<ClipSource> {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  useEffect(() => {
    if (!fileName) return;
    dispatch(viewersChanged({ id: videoId, by: 1 }));
    return () => void dispatch(viewersChanged({ id: videoId, by: -1 }));
  }, [dispatch, videoId, fileName]);
  return useLoad(fileName, async (name) => {
    const [file, { measureClip }] = await Promise.all([files.find(name), import("../services/media/clipEditor")]);
    if (!file) throw new Error("The clip's file is gone.");
    return { ...(await measureClip(file)), uri: file.uri, isLocal: true };
  });
}

function notReady({ failure }: Video): ApiError {
  return new ApiError("conflict", failure ?? "This clip is still uploading. It opens here as soon as it is ready.");
}

function useServerSource(videoId: string, clip: Remote<Video>, isEnabled: boolean): Remote<ClipSource> {
  const dispatch = useAppDispatch();
  const readyId = isEnabled && clip.data?.status === "ready" ? videoId : null;
  const links = useClipLinks(readyId);
  const frames = useLoad(readyId, (id) => dispatch(call("getVideoFrames", { params: { id } })));
  const data = useMemo(() => {
    const { playbackUrl: uri, width, height, durationMs } = links.data ?? {};
    if (!uri || !width || !height || !frames.data) return undefined;
    const { frameTimesMs } = frames.data.item;
    return { uri, width, height, durationMs: durationMs ?? 0, frameTimesMs, isLocal: false };
  }, [links.data, frames.data]);
  if (!clip.data) return { error: clip.error, retry: clip.retry };
  return {
    data,
    error: readyId ? (links.error ?? frames.error) : notReady(clip.data),
    retry() {
      links.retry();
      frames.retry();
    },
  };
}

/** What to play: the file while it is on this device, else the server's copy. It never changes under an open screen. */
export function useClipSource(videoId: string, clip: Remote<Video>): Remote<ClipSource> & { skipLocal(): void } {
  const [skippedId, setSkippedId] = useState<string>();
  const fileName = useAppSelector(({ uploads: { [videoId]: upload } }) =>
    upload && !upload.isFileRemoved && skippedId !== videoId ? upload.fileName : null,
  );
  const local = useLocalSource(videoId, fileName);
  const isLocal = fileName !== null && local.error === undefined;
  const server = useServerSource(videoId, clip, !isLocal);
  return { ...(isLocal ? local : server), skipLocal: () => setSkippedId(videoId) };
}
