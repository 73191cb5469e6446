import type { NewVideo } from "@rollaway/contracts";
import { unique } from "./lists";

/** The tag form's value: one skill, applied to every athlete. */
export interface Tagging {
  athleteIds: string[];
  skillId: string | null;
  sessionId: string | null;
}

export type ClipLabels = Pick<NewVideo, "tags" | "sessionId">;

export function buildClipLabels({ athleteIds, skillId, sessionId }: Tagging): ClipLabels {
  return { sessionId, tags: athleteIds.map((athleteId) => ({ athleteId, skillId })) };
}

export function buildTagging({ tags, sessionId }: ClipLabels): Tagging {
  const skillId = tags.find((tag) => tag.skillId)?.skillId ?? null;
  return { athleteIds: unique(tags.map((tag) => tag.athleteId)), skillId, sessionId };
}
