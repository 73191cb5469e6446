import type { Session } from "@rollaway/contracts";
import { useKeepAwake } from "expo-keep-awake";
import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SkillPicker } from "../../../components/curriculum/SkillPicker";
import { LoggerRow } from "../../../components/logger/LoggerRow";
import { StageBar } from "../../../components/logger/StageBar";
import { useStages } from "../../../components/logger/useStages";
import { AthletePicker } from "../../../components/members/AthletePicker";
import { useScreenTitle } from "../../../components/navigation/Screen";
import { TopBar } from "../../../components/navigation/TopBar";
import { SyncIndicator } from "../../../components/sync/SyncIndicator";
import { Button } from "../../../components/ui/Button";
import { EmptyState } from "../../../components/ui/States";
import { useNames } from "../../../hooks/useNames";
import { useNav } from "../../../hooks/useNav";
import { useAppDispatch } from "../../../hooks/useStore";
import type { ScreenProps } from "../../../lib/routes";
import { enqueue } from "../../../store/queue";
import { OpenSession } from "../OpenSession";

const COLUMN = "w-full max-w-6xl self-center";

function LiveLogger({ session }: { session: Session }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useScreenTitle(session.title);
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const names = useNames();
  const insets = useSafeAreaInsets();
  const stages = useStages(session);
  const [adding, setAdding] = useState<"athlete" | "skill">();
  const { stage, skillId } = stages;
  const sessionId = session.id;
  const closePicker = (): void => setAdding(undefined);

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      <View className={`${COLUMN} px-3`}>
        <TopBar
          title={skillId ? names.skill(skillId) : "Logger"}
          subtitle={session.title}
          actions={
            <>
              <SyncIndicator />
              <Button
                variant="soft"
                size="small"
                label="Finish"
                disabled={session.state === "planned"}
                onPress={() => navigation.navigate("Finish", { sessionId })}
              />
            </>
          }
        />
      </View>
      <ScrollView contentContainerClassName={`${COLUMN} gap-2 px-3 pb-4`}>
        {skillId ? (
          <View className="-m-1 flex-row flex-wrap">
            {session.roster.map(({ athleteId, absent }) => (
              <View key={athleteId} className="w-full p-1 md:w-1/2 xl:w-1/3">
                <LoggerRow
                  sessionId={sessionId}
                  athleteId={athleteId}
                  skillId={skillId}
                  target={stage?.targetAttempts}
                  absent={absent}
                />
              </View>
            ))}
          </View>
        ) : (
          <EmptyState
            icon="layers-outline"
            title="No skills planned"
            detail="Choose one, and start logging."
            action={{ label: "Add a skill", onPress: () => setAdding("skill") }}
          />
        )}
        <Button
          variant="plain"
          size="main"
          icon="person-add-outline"
          label="Add a walk-in"
          onPress={() => setAdding("athlete")}
        />
      </ScrollView>
      {stage && <StageBar {...stages} stage={stage} onAddSkill={() => setAdding("skill")} />}
      {adding === "skill" && <SkillPicker title="Add a skill" onPick={stages.showSkill} onClose={closePicker} />}
      {adding === "athlete" && (
        <AthletePicker
          title="Add a walk-in"
          exceptIds={session.roster.map((entry) => entry.athleteId)}
          onPick={(athleteId) =>
            dispatch(enqueue("updateSession", { params: session, body: { addAthleteIds: [athleteId] } }))
          }
          onClose={closePicker}
        />
      )}
    </View>
  );
}

export function Logger({ route }: ScreenProps<"Logger">): ReactElement {
  return <OpenSession sessionId={route.params.sessionId} screen={LiveLogger} />;
}
