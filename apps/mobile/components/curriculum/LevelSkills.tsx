import type { Skill } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { LevelNode } from "../../hooks/useCurriculum";
import { useNav } from "../../hooks/useNav";
import { useAppDispatch } from "../../hooks/useStore";
import { moved } from "../../lib/lists";
import { enqueue } from "../../store/queue";
import { Button } from "../ui/Button";
import { Menu } from "../ui/Menu";
import { Press } from "../ui/Press";
import { moveItems, Reorderable } from "../ui/Reorderable";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { useDeleteSkill } from "./useDeleteSkill";

function formatThreshold({ masteryLandings, masteryWindow }: Skill): string {
  return `Mastered at ${masteryLandings} of ${masteryWindow}`;
}

export function SkillList({ level }: { level: LevelNode }): ReactElement {
  return (
    <>
      {level.skills.map((skill) => (
        <View key={skill.id} className="gap-0.5">
          <Text variant="row">{skill.name}</Text>
          {skill.description ? <Text tone="secondary">{skill.description}</Text> : null}
          <Text variant="caption" tone="muted">
            {formatThreshold(skill)}
          </Text>
        </View>
      ))}
    </>
  );
}

export function SkillEditor({ level }: { level: LevelNode }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const deleteSkill = useDeleteSkill();
  const order = level.skills.map((skill) => skill.id);
  const reorderSkills = (ids: string[]): void =>
    void dispatch(enqueue("orderSkills", { params: { id: level.id }, body: { ids } }));
  const editSkill = (skill: Skill): void => navigation.navigate("SkillForm", { skillId: skill.id });
  return (
    <View className="gap-2">
      <Reorderable
        items={level.skills}
        onReorder={reorderSkills}
        renderItem={(skill, handle, index) => (
          <View role="group" aria-label={skill.name} className="-mx-3 flex-row items-center rounded-tile bg-card">
            {handle}
            <Press onPress={() => editSkill(skill)} className="min-h-14 flex-1 justify-center py-2">
              <Text variant="row" numberOfLines={1} ellipsizeMode="middle">
                {skill.name}
              </Text>
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {formatThreshold(skill)}
              </Text>
            </Press>
            <Menu
              title={skill.name}
              items={[
                { title: "Edit", icon: "create-outline", onPress: () => editSkill(skill) },
                ...moveItems(index, order.length, (to) => reorderSkills(moved(order, index, to))),
                { title: "Delete", icon: "trash-outline", tone: "danger", onPress: () => deleteSkill(skill) },
              ]}
            />
          </View>
        )}
      />
      {level.archivedSkills.map(({ id, name }) => (
        <Row
          key={id}
          bare
          icon="archive-outline"
          tone="muted"
          title={name}
          detail="Archived"
          action={
            <Button
              variant="ghost"
              size="small"
              label="Restore"
              aria-label={`Restore ${name}`}
              onPress={() => dispatch(enqueue("updateSkill", { params: { id }, body: { archived: false } }))}
            />
          }
        />
      ))}
      <Button
        variant="soft"
        icon="add"
        label="Add skill"
        aria-label={`Add skill to ${level.name}`}
        onPress={() => navigation.navigate("SkillForm", { levelId: level.id })}
      />
    </View>
  );
}
