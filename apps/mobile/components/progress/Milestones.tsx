import { type Day, dayOf, isPromotion, MASTERY_LABELS } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { useCalendar } from "../../hooks/useCalendar";
import { useNames } from "../../hooks/useNames";
import { useNav } from "../../hooks/useNav";
import { friendlyDay } from "../../lib/dates";
import type { AthleteNews } from "../../store/figures";
import { MasteryPill } from "../mastery/MasteryPill";
import { Section } from "../ui/Card";
import { Row, type RowContentProps } from "../ui/Row";
import { Text } from "../ui/Text";

const SHOWN_AT_FIRST = 3;

interface SkillListProps {
  title: string;
  athleteId: string;
  rows: (Omit<RowContentProps, "title"> & { skillId: string; day: Day })[];
}

function SkillList({ title, athleteId, rows }: SkillListProps): ReactElement | null {
  const navigation = useNav();
  const names = useNames();
  const { today } = useCalendar();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  if (rows.length === 0) return null;
  const showAll = { label: `Show all ${rows.length}`, onPress: () => setLimit(Number.POSITIVE_INFINITY) };
  return (
    <Section title={title} action={rows.length > limit ? showAll : undefined}>
      {rows.slice(0, limit).map(({ skillId, day, ...row }) => (
        <Row
          key={skillId}
          {...row}
          title={names.skill(skillId)}
          onPress={() => navigation.navigate("SkillProgress", { athleteId, skillId })}
        >
          <Text variant="caption" tone="muted">
            {friendlyDay(day, today)}
          </Text>
        </Row>
      ))}
    </Section>
  );
}

/** The last 30 days' first landings and changes of state. */
export function Milestones({ athleteId, news }: { athleteId: string; news: AthleteNews }): ReactElement {
  const { timezone } = useCalendar();
  return (
    <>
      <SkillList
        title="First landings"
        athleteId={athleteId}
        rows={news.firstLandings.map((landing) => ({ ...landing, icon: "sparkles" }))}
      />
      <SkillList
        title="Moved level"
        athleteId={athleteId}
        rows={news.moves.map(({ skillId, from, to, at }) => ({
          skillId,
          detail: `${isPromotion(from, to) ? "Up" : "Back"} from ${MASTERY_LABELS[from].toLowerCase()}`,
          day: dayOf(at, timezone),
          trailing: <MasteryPill state={to} />,
        }))}
      />
    </>
  );
}
