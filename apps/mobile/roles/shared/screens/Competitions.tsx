import type { ReactElement } from "react";
import { AthleteCompetitions } from "../../../components/competitions/AthleteCompetitions";
import { CompetitionList } from "../../../components/competitions/CompetitionList";
import { Screen } from "../../../components/navigation/Screen";
import { EmptyState } from "../../../components/ui/States";
import { useMe } from "../../../hooks/useMe";
import { useAthletes } from "../../../hooks/useMembers";

function FamilyCompetitions(): ReactElement {
  const athletes = useAthletes();
  return (
    <Screen title="Competitions">
      {athletes.length === 0 && (
        <EmptyState
          icon="trophy-outline"
          title="No results to show"
          detail="Ask your academy's admin to link you to your child."
        />
      )}
      {athletes.map(({ id, displayName }) => (
        <AthleteCompetitions key={id} athleteId={id} title={displayName} />
      ))}
    </Screen>
  );
}

export function Competitions(): ReactElement {
  return useMe().isStaff ? <CompetitionList /> : <FamilyCompetitions />;
}
