import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useNames } from "../../hooks/useNames";
import { Icon, type IconName } from "../ui/Icon";
import { Press } from "../ui/Press";
import { Text } from "../ui/Text";
import type { Stage, Stages } from "./useStages";

function BarButton({ label, icon, onPress }: { label: string; icon: IconName; onPress?(): void }): ReactElement {
  return (
    <Press
      aria-label={label}
      disabled={!onPress}
      onPress={() => onPress?.()}
      className="min-h-12 w-16 items-center justify-center rounded-full bg-field"
    >
      <Icon name={icon} size={24} tone={onPress ? "ink" : "muted"} />
    </Press>
  );
}

/** Moves between blocks and skills from the bottom of the screen, where the thumb already is. */
export function StageBar({
  stage,
  skillId,
  showSkill,
  previous,
  next,
  onAddSkill,
}: Stages & { stage: Stage; onAddSkill(): void }): ReactElement {
  const names = useNames();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="w-full max-w-3xl gap-2 self-center rounded-t-sheet border border-track border-b-0 bg-card pt-3"
      style={{ paddingBottom: bottom + 12 }}
    >
      <View className="flex-row items-center gap-2 px-3">
        <BarButton label="Previous block" icon="chevron-back" onPress={previous} />
        <View className="h-12 flex-1 items-center justify-center">
          <Text variant="label" tone="secondary" maxFontSizeMultiplier={1.2}>
            {stage.title}
          </Text>
          {stage.notes ? (
            <Text variant="small" numberOfLines={2} maxFontSizeMultiplier={1} className="text-center">
              {stage.notes}
            </Text>
          ) : null}
        </View>
        <BarButton label="Next block" icon="chevron-forward" onPress={next} />
      </View>
      <View className="flex-row gap-2 pr-3">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="flex-1"
          contentContainerClassName="grow pl-3"
        >
          <View role="radiogroup" aria-label="Skill" className="grow flex-row gap-2">
            {stage.skillIds.map((id) => (
              <Press
                key={id}
                role="radio"
                aria-checked={id === skillId}
                onPress={() => showSkill(id)}
                className={`h-14 grow items-center justify-center rounded-full border-2 px-3 ${id === skillId ? "border-accent bg-accent-soft" : "border-field bg-field"}`}
              >
                <Text
                  variant="row"
                  tone={id === skillId ? "accent" : "ink"}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                  className="max-w-60"
                >
                  {names.skill(id)}
                </Text>
              </Press>
            ))}
          </View>
        </ScrollView>
        <BarButton label="Add a skill" icon="add" onPress={onAddSkill} />
      </View>
    </View>
  );
}
