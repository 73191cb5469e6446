import type { StateChange, Video } from "@rollaway/contracts";
import { useEffect } from "react";
import { useClips } from "../../hooks/useClips";

/** The athlete's clip of the skill that was filmed nearest to the change. One from its own session comes first. */
export function useNearestClip({ athleteId, skillId, sessionId, at }: StateChange): Video | undefined {
  const { clips, loadMore } = useClips({ athleteId, skillId });
  useEffect(() => void loadMore?.(), [loadMore]);
  const fromSession = clips.filter((clip) => sessionId !== null && clip.sessionId === sessionId);
  const distance = (clip: Video): number => Math.abs(Date.parse(clip.recordedAt) - Date.parse(at));
  return [...(fromSession.length > 0 ? fromSession : clips)].sort((a, b) => distance(a) - distance(b))[0];
}
