import type { Skill, SkillStatus } from "@rollaway/contracts";
import { formatDistance, MASTERY_LABELS, nextState, stateDistance, suggestState } from "@rollaway/progress";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useMe } from "../../hooks/useMe";
import { useAppDispatch } from "../../hooks/useStore";
import { setSkillState } from "../../store/suggestions";
import { MASTERY_LOOKS } from "../mastery/MasteryPill";
import { OutcomeDots } from "../mastery/OutcomeDots";
import { Card } from "../ui/Card";
import { IconDisc } from "../ui/Icon";
import { Pill } from "../ui/Pill";
import { Banner } from "../ui/States";
import { Text } from "../ui/Text";

interface CurrentStateProps {
  skill: Skill;
  status: SkillStatus;
}

function RecentOutcomes({ skill, status: { state, recent } }: CurrentStateProps): ReactElement {
  const next = nextState(state, recent, skill);
  const { landings, attempts, window } = next ?? stateDistance(state, recent, skill);
  return (
    <View className="gap-2 rounded-field bg-field p-4">
      <Text variant="label" tone="secondary">
        {next ? `Next: ${MASTERY_LABELS[next.state]}` : "Latest attempts"}
      </Text>
      <Text variant="row">{next ? formatDistance(next) : `${landings} of the last ${attempts} landed`}</Text>
      <OutcomeDots large outcomes={recent} dotCount={window} />
      {state === "mastered" && landings < skill.masteryLandings && (
        <Text variant="caption" tone="secondary">
          It stays mastered unless a coach changes it.
        </Text>
      )}
    </View>
  );
}

function Earned({ skill, status }: CurrentStateProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { isStaff } = useMe();
  const to = suggestState(status.state, status.recent, skill);
  if (!to) return null;
  const { icon, tone, label } = MASTERY_LOOKS[to];
  const confirm = (): void => dispatch(setSkillState(status, { from: status.state, to, source: "suggested" }));
  return (
    <Banner
      icon={icon}
      tone={tone}
      title={`The attempts suggest ${label.toLowerCase()}`}
      detail={isStaff ? undefined : "It changes when a coach confirms it."}
      action={isStaff ? { label: "Confirm", onPress: confirm } : undefined}
    />
  );
}

/** Where an athlete stands on a skill, and how far the next state is. */
export function CurrentState(props: CurrentStateProps): ReactElement {
  const { skill, status } = props;
  const { icon, tone, label } = MASTERY_LOOKS[status.state];
  return (
    <Card role="group" aria-label="Current state">
      <View className="flex-row items-center gap-3">
        <IconDisc name={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="heading" tone={tone}>
            {label}
          </Text>
          <Text variant="caption" tone="secondary">
            Mastery takes {skill.masteryLandings} of the last {skill.masteryWindow}
          </Text>
        </View>
        {skill.archived && <Pill tone="muted" icon="archive-outline" label="Archived" />}
      </View>
      {skill.description ? <Text tone="secondary">{skill.description}</Text> : null}
      {status.recent !== "" && <RecentOutcomes {...props} />}
      <Earned {...props} />
    </Card>
  );
}
