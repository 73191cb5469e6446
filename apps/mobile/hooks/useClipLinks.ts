import type { VideoDetail } from "@rollaway/contracts";
import { mediaUrl } from "../lib/clips";
import { readClipLinks } from "../store/video/clipLinks";
import { useLoad } from "./useLoad";
import type { Remote } from "./useRemote";
import { useServices } from "./useServices";
import { useAppDispatch } from "./useStore";

/** A ready clip with links that this device can open. Pass null to skip. */
export function useClipLinks(videoId: string | null): Remote<VideoDetail> {
  const dispatch = useAppDispatch();
  const { apiUrl } = useServices();
  return useLoad(videoId, async (id, isRetry) => {
    const { playbackUrl, thumbnailUrl, ...clip } = await dispatch(readClipLinks(id, isRetry));
    return {
      ...clip,
      playbackUrl: playbackUrl && mediaUrl(apiUrl, playbackUrl),
      thumbnailUrl: thumbnailUrl && mediaUrl(apiUrl, thumbnailUrl),
    };
  });
}
