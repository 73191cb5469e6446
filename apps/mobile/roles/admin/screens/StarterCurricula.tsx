import { nameKey, type StarterCurriculum } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Screen } from "../../../components/navigation/Screen";
import { Button } from "../../../components/ui/Button";
import { Card, Section } from "../../../components/ui/Card";
import { ChipChoice } from "../../../components/ui/Chip";
import { Banner, Loaded } from "../../../components/ui/States";
import { Text } from "../../../components/ui/Text";
import { useAction } from "../../../hooks/useAction";
import { useBack } from "../../../hooks/useNav";
import { useRemote } from "../../../hooks/useRemote";
import { useRows } from "../../../hooks/useRows";
import { useAppDispatch } from "../../../hooks/useStore";
import { counted } from "../../../lib/text";
import { writeNow } from "../../../store/calls";

function AddButton({ sport, name }: StarterCurriculum): ReactElement {
  const dispatch = useAppDispatch();
  const goBack = useBack();
  const { run, busy } = useAction();
  const addStarter = async (): Promise<void> => {
    await dispatch(writeNow("addStarterCurriculum", { params: { sport } }));
    goBack();
  };
  return (
    <Button size="main" icon="add" label={`Add ${name}`} busy={busy} onPress={() => run(addStarter, `${name} added`)} />
  );
}

function Levels({ name, levels }: StarterCurriculum): ReactElement {
  const skillCount = levels.reduce((count, level) => count + level.skills.length, 0);
  const hasDiscipline = useRows("disciplines").some((discipline) => nameKey(discipline.name) === nameKey(name));
  return (
    <>
      <Banner
        icon="information-circle"
        title={`${counted(skillCount, "skill")} in ${counted(levels.length, "level")}, yours to edit`}
        detail={`No qualified coach has reviewed them, so check them before you teach.${hasDiscipline ? ` The ${name} skills that you already have stay as they are.` : ""}`}
      />
      {levels.map((level) => (
        <Section key={level.name} title={level.name}>
          <Card>
            {level.skills.map((skill) => (
              <View key={skill.name} className="gap-0.5">
                <Text variant="row">{skill.name}</Text>
                <Text variant="caption" tone="secondary">
                  {skill.description}
                </Text>
              </View>
            ))}
          </Card>
        </Section>
      ))}
    </>
  );
}

export function StarterCurricula(): ReactElement {
  const remote = useRemote("listStarterCurricula", {});
  const [sport, setSport] = useState<StarterCurriculum["sport"]>("skateboarding");
  const starter = remote.data?.items.find((item) => item.sport === sport);
  return (
    <Screen title="Starter curricula" footer={starter && <AddButton {...starter} />}>
      <Loaded remote={remote} shapes={["row", "card", "card"]}>
        {({ items }) => (
          <ChipChoice
            scrolls
            label="Sport"
            options={items.map((item) => ({ value: item.sport, label: item.name }))}
            value={sport}
            onChange={setSport}
          />
        )}
      </Loaded>
      {starter && <Levels {...starter} />}
    </Screen>
  );
}
