import type { Skill } from "@rollaway/contracts";
import { isBegun, levelCompletion, type MasteryState, outcomeWindow } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { LevelNode } from "../../hooks/useCurriculum";
import { useNav } from "../../hooks/useNav";
import type { StatusFinder } from "../../store/figures";
import { SOFT_GROUNDS } from "../../theme/tones";
import { MASTERY_LOOKS } from "../mastery/MasteryPill";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Pill } from "../ui/Pill";
import { Press } from "../ui/Press";
import { Text } from "../ui/Text";

const SEGMENTS: Record<MasteryState, string> = {
  not_started: "bg-track",
  learning: "bg-warning",
  consistent: "bg-info",
  mastered: "bg-accent",
};

interface AthleteProps {
  athleteId: string;
  statusIn: StatusFinder;
}

function SkillTile({ skill, athleteId, statusIn }: AthleteProps & { skill: Skill }): ReactElement {
  const navigation = useNav();
  const { state = "not_started", recent = "" } = statusIn(skill.id) ?? {};
  const { icon, tone, label } = MASTERY_LOOKS[state];
  const { landings, attempts } = outcomeWindow(recent, skill.masteryWindow);
  const form = attempts > 0 && state !== "mastered" ? `${landings} of the last ${attempts}` : undefined;
  const note = skill.archived ? "Archived" : form;
  return (
    <View className="w-1/2 p-1 sm:w-1/3">
      <Press
        className={`grow gap-1 rounded-field p-3 ${SOFT_GROUNDS[tone]}`}
        onPress={() => navigation.navigate("SkillProgress", { athleteId, skillId: skill.id })}
      >
        <Text variant="row" numberOfLines={3}>
          {skill.name}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name={icon} tone={tone} size={14} />
          <Text variant="small" tone={tone} className="shrink">
            {label}
          </Text>
        </View>
        {note && (
          <Text variant="caption" tone="secondary">
            {note}
          </Text>
        )}
      </Press>
    </View>
  );
}

export function LevelCard({
  level,
  startsOpen,
  ...athlete
}: AthleteProps & { level: LevelNode; startsOpen: boolean }): ReactElement {
  const { statusIn } = athlete;
  const [isOpen, setOpen] = useState(startsOpen);
  const { mastered, total, isComplete } = levelCompletion(level.skills, (skillId) => statusIn(skillId)?.state);
  const shown = [...level.skills, ...level.archivedSkills.filter((skill) => isBegun(statusIn(skill.id)))];
  return (
    <Card role="group" aria-label={level.name}>
      <Press aria-expanded={isOpen} className="gap-3" onPress={() => setOpen(!isOpen)}>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="section">{level.name}</Text>
            <Text variant="caption" tone="secondary">
              {total > 0 ? `${mastered} of ${total} mastered` : "No longer taught"}
            </Text>
          </View>
          {isComplete && <Pill tone="accent" icon="checkmark-circle" label="Complete" />}
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} tone="muted" size={18} />
        </View>
        <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
          {level.skills.map(({ id }) => (
            <View key={id} className={`flex-1 ${SEGMENTS[statusIn(id)?.state ?? "not_started"]}`} />
          ))}
        </View>
      </Press>
      {isOpen && (
        <View className="-m-1 flex-row flex-wrap">
          {shown.map((skill) => (
            <SkillTile key={skill.id} skill={skill} {...athlete} />
          ))}
        </View>
      )}
    </Card>
  );
}
