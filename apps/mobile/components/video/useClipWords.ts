import type { Video } from "@rollaway/contracts";
import { dayOf, timeOf } from "@rollaway/progress";
import { useCalendar } from "../../hooks/useCalendar";
import { useNames } from "../../hooks/useNames";
import { friendlyDay } from "../../lib/dates";
import { unique } from "../../lib/lists";

/** How every list names a clip: `Ollie`, `Asha Nair`, `Today, 16:20`. */
export function useClipWords({ tags, recordedAt }: Video): Record<"title" | "athletes" | "when", string> {
  const names = useNames();
  const { timezone, today } = useCalendar();
  const skillIds = unique(tags.flatMap((tag) => tag.skillId ?? []));
  const athleteIds = unique(tags.map((tag) => tag.athleteId));
  return {
    title: skillIds.map(names.skill).join(", ") || "Clip",
    athletes: athleteIds.map(names.member).join(", ") || "Nobody tagged",
    when: `${friendlyDay(dayOf(recordedAt, timezone), today)}, ${timeOf(recordedAt, timezone)}`,
  };
}
