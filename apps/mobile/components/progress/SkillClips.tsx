import type { ReactElement } from "react";
import { useClips } from "../../hooks/useClips";
import { useNav } from "../../hooks/useNav";
import type { AthleteSkill } from "../../store/queries";
import { Row } from "../ui/Row";
import { ClipShelf } from "../video/ClipShelf";

export function SkillClips({ athleteId, skillId }: AthleteSkill): ReactElement {
  const navigation = useNav();
  const { clips } = useClips({ athleteId, skillId });
  return (
    <>
      <ClipShelf athleteId={athleteId} skillId={skillId} />
      {clips.length > 1 && (
        <Row
          icon="git-compare-outline"
          title="Then and now"
          detail="The first clip beside the latest"
          onPress={() => navigation.navigate("Compare", { athleteId, skillId })}
        />
      )}
    </>
  );
}
