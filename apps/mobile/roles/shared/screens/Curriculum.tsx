import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { AddLevelButton, DisciplineMenu, LevelMenu } from "../../../components/curriculum/CurriculumMenus";
import { FirstSkillPrompt } from "../../../components/curriculum/FirstSkillPrompt";
import { SkillEditor, SkillList } from "../../../components/curriculum/LevelSkills";
import { Screen } from "../../../components/navigation/Screen";
import { Card } from "../../../components/ui/Card";
import { ChipChoice } from "../../../components/ui/Chip";
import { EmptyState } from "../../../components/ui/States";
import { Heading, Text } from "../../../components/ui/Text";
import { useCurriculum } from "../../../hooks/useCurriculum";
import { useMe } from "../../../hooks/useMe";
import { counted } from "../../../lib/text";

export function Curriculum(): ReactElement {
  const { isAdmin } = useMe();
  const disciplines = useCurriculum();
  const [selectedId, setSelectedId] = useState<string>();
  const discipline = disciplines.find(({ id }) => id === selectedId) ?? disciplines[0];
  const emptyState = isAdmin ? (
    <FirstSkillPrompt />
  ) : (
    <EmptyState
      icon="layers-outline"
      title="No curriculum yet"
      detail="It shows here once your academy's admin adds skills."
    />
  );
  return (
    <Screen title="Curriculum" actions={isAdmin && <DisciplineMenu discipline={discipline} onAdded={setSelectedId} />}>
      {discipline ? (
        <ChipChoice
          scrolls
          label="Discipline"
          options={disciplines.map(({ id, name }) => ({ value: id, label: name }))}
          value={discipline.id}
          onChange={setSelectedId}
        />
      ) : (
        emptyState
      )}
      {discipline?.levels.length === 0 && (
        <EmptyState
          icon="layers-outline"
          title="No levels yet"
          detail={
            isAdmin ? "Add a level, then the skills that you teach in it." : "They show here once an admin adds them."
          }
        />
      )}
      {discipline?.levels.map((level) => (
        <Card key={level.id} role="group" aria-label={level.name}>
          <View className="-mr-3 flex-row items-center gap-2">
            <View className="flex-1">
              <Heading>{level.name}</Heading>
              <Text variant="caption" tone="secondary">
                {counted(level.skills.length, "skill")}
              </Text>
            </View>
            {isAdmin && <LevelMenu discipline={discipline} level={level} />}
          </View>
          {isAdmin ? <SkillEditor level={level} /> : <SkillList level={level} />}
        </Card>
      ))}
      {isAdmin && discipline && <AddLevelButton discipline={discipline} />}
    </Screen>
  );
}
