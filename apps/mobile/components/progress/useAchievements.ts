import { useMemo } from "react";
import { useFocusedTables } from "../../hooks/useFocusedTables";
import { formatNumber, nounFor } from "../../lib/text";
import { achievementsOf } from "../../store/figures";
import type { IconName } from "../ui/Icon";

interface Achievement {
  icon: IconName;
  value: string;
  label: string;
}

function ifAny(count: number, icon: IconName, noun: string, state: string): Achievement[] {
  return count > 0 ? [{ icon, value: formatNumber(count), label: `${nounFor(count, noun)} ${state}` }] : [];
}

/** An athlete's headline figures, for a hero's pills or for stat tiles. A beginner isn't greeted with zeros. */
export function useAchievements(athleteId: string | undefined): Achievement[] {
  const tables = useFocusedTables();
  return useMemo(() => {
    if (!athleteId) return [];
    const { skills, levels } = achievementsOf(tables, athleteId);
    return [
      ...ifAny(skills, "ribbon-outline", "skill", "mastered"),
      ...ifAny(levels, "layers-outline", "level", "complete"),
    ];
  }, [tables, athleteId]);
}
