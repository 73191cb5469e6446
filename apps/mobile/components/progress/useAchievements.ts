import { useMemo } from "react";
import { useTables } from "../../hooks/useRows";
import { formatNumber, nounFor } from "../../lib/text";
import { achievementsOf } from "../../store/figures";
import type { IconName } from "../ui/Icon";

/** An athlete's headline figures, for a hero's pills or for stat tiles. */
export function useAchievements(athleteId: string | undefined): { icon: IconName; value: string; label: string }[] {
  const tables = useTables();
  return useMemo(() => {
    if (!athleteId) return [];
    const { skills, levels } = achievementsOf(tables, athleteId);
    return [
      { icon: "ribbon-outline", value: formatNumber(skills), label: `${nounFor(skills, "skill")} mastered` },
      { icon: "layers-outline", value: formatNumber(levels), label: `${nounFor(levels, "level")} complete` },
    ];
  }, [tables, athleteId]);
}
