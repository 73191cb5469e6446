import type { Member, VideoFilter } from "@rollaway/contracts";
import { useState } from "react";
import { useAthletes } from "../../hooks/useMembers";
import { useRow } from "../../hooks/useRows";
import type { Tagging } from "../../lib/tagging";

interface TaggingState {
  tagging: Tagging;
  setTagging(tagging: Tagging): void;
  /** Athletes marked "Do not film": those selected or in the selected session, or all of them if there is no session. */
  doNotFilmAthletes: Member[];
}

/** A new clip's tags. The initial ids come from route params, so unknown ids and "Do not film" athletes are dropped. */
export function useTagging({ athleteId, skillId, sessionId }: VideoFilter): TaggingState {
  const [selection, setTagging] = useState<Tagging>({
    athleteIds: athleteId ? [athleteId] : [],
    skillId: skillId ?? null,
    sessionId: sessionId ?? null,
  });
  const athletes = useAthletes();
  const skill = useRow("skills", selection.skillId);
  const session = useRow("sessions", selection.sessionId);
  const canFilm = (id: string): boolean => athletes.some((athlete) => athlete.id === id && !athlete.doNotFilm);
  const canBePresent = (id: string): boolean =>
    !session || selection.athleteIds.includes(id) || session.roster.some((entry) => entry.athleteId === id);
  return {
    tagging: {
      athleteIds: selection.athleteIds.filter(canFilm),
      skillId: skill?.id ?? null,
      sessionId: session?.id ?? null,
    },
    setTagging,
    doNotFilmAthletes: athletes.filter(({ id, doNotFilm }) => doNotFilm && canBePresent(id)),
  };
}
