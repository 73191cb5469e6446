import type { Member, VideoFilter } from "@rollaway/contracts";
import { useState } from "react";
import { useAthletes } from "../../hooks/useMembers";
import { useRow } from "../../hooks/useRows";
import type { Tagging } from "../../lib/clips";

interface NewClipTags {
  tagging: Tagging;
  setTagging(tagging: Tagging): void;
  /** Those marked "Do not film" who are likely to be near the camera. */
  barred: Member[];
}

/** A new clip's tags. They start from the screen's address, so only what the device knows and may film is kept. */
export function useTagging({ athleteId, skillId, sessionId }: VideoFilter): NewClipTags {
  const [chosen, setTagging] = useState<Tagging>({
    athleteIds: athleteId ? [athleteId] : [],
    skillId: skillId ?? null,
    sessionId: sessionId ?? null,
  });
  const athletes = useAthletes();
  const skill = useRow("skills", chosen.skillId);
  const session = useRow("sessions", chosen.sessionId);
  const isNear = (id: string): boolean =>
    chosen.athleteIds.includes(id) || (session?.roster.some((entry) => entry.athleteId === id) ?? true);
  const athleteIds = chosen.athleteIds.filter((id) =>
    athletes.some((athlete) => athlete.id === id && !athlete.doNotFilm),
  );
  return {
    tagging: { athleteIds, skillId: skill?.id ?? null, sessionId: session?.id ?? null },
    setTagging,
    barred: athletes.filter(({ id, doNotFilm }) => doNotFilm && isNear(id)),
  };
}
