import { type Day, daysBetween, formatCounts, formatDistance, type Reason, type SkillIdea } from "@rollaway/progress";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { useCalendar } from "../../hooks/useCalendar";
import { useCurriculum } from "../../hooks/useCurriculum";
import { useNames } from "../../hooks/useNames";
import { useTables } from "../../hooks/useRows";
import { counted, dotted } from "../../lib/text";
import { ideasFor } from "../../store/suggestions";
import { Button, IconButton } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import type { PillLook } from "../ui/Pill";
import { Row } from "../ui/Row";
import { Heading, Text } from "../ui/Text";

/** How many ideas of each kind show at first, and once the coach asks for more. */
const FEW = 1;
const MORE = 4;

const LOOKS: Record<Reason["kind"], Required<PillLook>> = {
  close: { label: "Close to mastery", tone: "accent", icon: "ribbon-outline" },
  stalled: { label: "Stalled", tone: "warning", icon: "pause-outline" },
  lapsed: { label: "Not practised lately", tone: "info", icon: "time-outline" },
  next: { label: "Next in the level", tone: "muted", icon: "arrow-forward" },
};

function describeReason(reason: Reason, today: Day): string {
  switch (reason.kind) {
    case "close":
      return formatDistance(reason);
    case "stalled":
      return `${formatCounts(reason.before)}, then ${formatCounts(reason.after)}`;
    case "lapsed":
      return `${formatCounts(reason)}, ${counted(daysBetween(reason.lastTriedOn, today), "day")} ago`;
    case "next":
      return `${reason.mastered} of ${counted(reason.total, "skill")} mastered`;
  }
}

interface SkillIdeasProps {
  athleteIds: string[];
  plannedSkillIds: string[];
  onAdd(skillId: string): void;
}

function IdeaRow({ idea, athleteIds, plannedSkillIds, onAdd }: SkillIdeasProps & { idea: SkillIdea }): ReactElement {
  const names = useNames();
  const { today } = useCalendar();
  const [strongest] = idea;
  const { label, tone, icon } = LOOKS[strongest.kind];
  const name = names.skill(strongest.skillId);
  const isGroup = athleteIds.length > 1;
  // An added skill keeps its row, so that the next one doesn't slide under the thumb.
  const isPlanned = plannedSkillIds.includes(strongest.skillId);
  const addButton = (
    <IconButton
      variant={isPlanned ? "ghost" : "soft"}
      icon={isPlanned ? "checkmark" : "add"}
      label={isPlanned ? `${name} is in the plan` : `Add ${name}`}
      disabled={isPlanned}
      onPress={() => onAdd(strongest.skillId)}
    />
  );
  return (
    <Row bare title={name} action={addButton}>
      <View className="flex-row items-center gap-1">
        <Icon name={icon} tone={tone} size={14} />
        <Text variant="small" tone={tone} className="shrink">
          {dotted(label, isGroup && `${idea.length} of ${athleteIds.length} athletes`)}
        </Text>
      </View>
      <Text variant="caption" tone="secondary">
        {isGroup && `${names.member(strongest.athleteId)}: `}
        {describeReason(strongest, today)}
      </Text>
    </Row>
  );
}

/** Skills that the chosen athletes' attempts speak for, worked out on the device. */
export function SkillIdeas(props: SkillIdeasProps): ReactElement | null {
  const tables = useTables();
  const curriculum = useCurriculum();
  const { today } = useCalendar();
  const [perKind, setPerKind] = useState(FEW);
  // The form hands over a new array at every keystroke.
  const roster = JSON.stringify(props.athleteIds);
  const kinds = useMemo(
    () => Object.values(ideasFor(tables, JSON.parse(roster), curriculum, today)),
    [tables, roster, curriculum, today],
  );
  const shown = kinds.flatMap((ideas) => ideas.slice(0, perKind));
  if (shown.length === 0) return null;
  return (
    <Card role="group" aria-label="Ideas from the data">
      <Heading>Ideas from the data</Heading>
      {shown.map((idea) => (
        <IdeaRow key={idea[0].skillId} idea={idea} {...props} />
      ))}
      {perKind === FEW && kinds.some((ideas) => ideas.length > FEW) && (
        <Button variant="ghost" size="small" label="More ideas" onPress={() => setPerKind(MORE)} />
      )}
    </Card>
  );
}
