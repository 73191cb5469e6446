import { dayOf, isPromotion, MASTERY_LABELS } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { useCalendar } from "../../hooks/useCalendar";
import { useNames } from "../../hooks/useNames";
import { useNav } from "../../hooks/useNav";
import { friendlyDay } from "../../lib/dates";
import { dotted } from "../../lib/text";
import type { AthleteNews } from "../../store/figures";
import { MasteryPill } from "../mastery/MasteryPill";
import { Section } from "../ui/Card";
import { Row, type RowContentProps } from "../ui/Row";

const SHOWN_AT_FIRST = 3;

interface SkillListProps {
  title: string;
  athleteId: string;
  rows: (Omit<RowContentProps, "title"> & { skillId: string })[];
}

function SkillList({ title, athleteId, rows }: SkillListProps): ReactElement | null {
  const navigation = useNav();
  const names = useNames();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  if (rows.length === 0) return null;
  const showAll = { label: `Show all ${rows.length}`, onPress: () => setLimit(Number.POSITIVE_INFINITY) };
  return (
    <Section title={title} action={rows.length > limit ? showAll : undefined}>
      {rows.slice(0, limit).map(({ skillId, ...row }) => (
        <Row
          key={skillId}
          {...row}
          title={names.skill(skillId)}
          onPress={() => navigation.navigate("SkillProgress", { athleteId, skillId })}
        />
      ))}
    </Section>
  );
}

/** The last 30 days' first landings and changes of state. */
export function Milestones({ athleteId, news }: { athleteId: string; news: AthleteNews }): ReactElement {
  const { today, timezone } = useCalendar();
  return (
    <>
      <SkillList
        title="First landings"
        athleteId={athleteId}
        rows={news.firstLandings.map(({ skillId, day }) => ({
          skillId,
          icon: "sparkles",
          detail: friendlyDay(day, today),
        }))}
      />
      <SkillList
        title="Moved level"
        athleteId={athleteId}
        rows={news.moves.map(({ skillId, from, to, at }) => ({
          skillId,
          detail: dotted(
            friendlyDay(dayOf(at, timezone), today),
            `${isPromotion(from, to) ? "Up" : "Back"} from ${MASTERY_LABELS[from].toLowerCase()}`,
          ),
          trailing: <MasteryPill state={to} />,
        }))}
      />
    </>
  );
}
