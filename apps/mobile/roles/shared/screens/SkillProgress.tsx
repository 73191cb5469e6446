import { type Member, type Skill, untriedStatus } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { MissingScreen } from "../../../components/navigation/MissingScreen";
import { Screen } from "../../../components/navigation/Screen";
import { CurrentState } from "../../../components/progress/CurrentState";
import { Journey } from "../../../components/progress/Journey";
import { OlderHistoryBanner } from "../../../components/progress/OlderHistoryBanner";
import { SetStateButton } from "../../../components/progress/SetStateButton";
import { SkillClips } from "../../../components/progress/SkillClips";
import { SkillSessions } from "../../../components/progress/SkillSessions";
import { SyncIndicator } from "../../../components/sync/SyncIndicator";
import { IconButton } from "../../../components/ui/Button";
import { useSkillHistory } from "../../../hooks/useHistory";
import { useMe } from "../../../hooks/useMe";
import { useNav } from "../../../hooks/useNav";
import { useRow } from "../../../hooks/useRows";
import type { ScreenProps } from "../../../lib/routes";
import { dotted } from "../../../lib/text";

function Detail({ athlete, skill, sessionId }: { athlete: Member; skill: Skill; sessionId?: string }): ReactElement {
  const navigation = useNav();
  const { isStaff } = useMe();
  const pair = { athleteId: athlete.id, skillId: skill.id };
  const status = useRow("skillStatuses", skill.id, athlete.id) ?? untriedStatus(pair);
  const level = useRow("levels", skill.levelId);
  const history = useSkillHistory(pair);
  const mayRecord = isStaff && !athlete.doNotFilm && athlete.status !== "removed" && !skill.archived;
  return (
    <Screen
      title={skill.name}
      subtitle={dotted(athlete.displayName, level?.name)}
      actions={
        <>
          <SyncIndicator quiet />
          {mayRecord && (
            <IconButton
              label="Record a clip"
              icon="videocam-outline"
              onPress={() => navigation.navigate("Record", pair)}
            />
          )}
        </>
      }
      footer={isStaff && <SetStateButton status={status} />}
    >
      <CurrentState skill={skill} status={status} />
      <OlderHistoryBanner history={history} />
      <SkillSessions
        history={history}
        sessionId={sessionId}
        onChoose={(id) => navigation.setParams({ sessionId: id })}
      />
      <Journey history={history} status={status} />
      <SkillClips {...pair} />
    </Screen>
  );
}

export function SkillProgress({ route: { params } }: ScreenProps<"SkillProgress">): ReactElement {
  const athlete = useRow("members", params.athleteId);
  const skill = useRow("skills", params.skillId);
  if (athlete?.role !== "athlete") return <MissingScreen noun="athlete" />;
  if (!skill) return <MissingScreen noun="skill" />;
  return <Detail key={athlete.id + skill.id} athlete={athlete} skill={skill} sessionId={params.sessionId} />;
}
