import { type ReactElement, useState } from "react";
import { type CompetitionWithEntries, useCompetitions } from "../../hooks/useCompetitions";
import { useMe } from "../../hooks/useMe";
import { useNav } from "../../hooks/useNav";
import { useRow } from "../../hooks/useRows";
import { counted, dotted } from "../../lib/text";
import { DisciplineFilter } from "../academy/DisciplineFilter";
import { ListScreen } from "../navigation/Screen";
import { SyncIndicator } from "../sync/SyncIndicator";
import { Button } from "../ui/Button";
import { DateTile } from "../ui/DateTile";
import { Row } from "../ui/Row";
import { EmptyState } from "../ui/States";
import { Heading } from "../ui/Text";
import { PlacingPill } from "./PlacingPill";
import { PlacingTrend } from "./PlacingTrend";

function CompetitionRow({ competition }: { competition: CompetitionWithEntries }): ReactElement {
  const navigation = useNav();
  const { id, name, date, disciplineId, entries } = competition;
  const discipline = useRow("disciplines", disciplineId);
  const [best] = entries;
  return (
    <Row
      leading={<DateTile day={date} />}
      title={name}
      detail={dotted(discipline?.name, counted(entries.length, "entry", "entries"))}
      trailing={best?.placing ? <PlacingPill result={{ ...competition, ...best, fieldSize: null }} /> : undefined}
      onPress={() => navigation.navigate("Competition", { competitionId: id })}
    />
  );
}

/** All of the academy's competitions, for staff. */
export function CompetitionList(): ReactElement {
  const navigation = useNav();
  const { isAdmin } = useMe();
  const competitions = useCompetitions();
  const [disciplineId, setDisciplineId] = useState<string>();
  const filtered = competitions.filter((competition) => !disciplineId || competition.disciplineId === disciplineId);
  const getYear = (index: number): string | undefined => filtered[index]?.date.slice(0, 4);
  return (
    <ListScreen
      title="Competitions"
      actions={<SyncIndicator quiet />}
      items={filtered}
      keyOf={(competition) => competition.id}
      renderItem={(competition, index) => (
        <>
          {getYear(index) !== getYear(index - 1) && <Heading className="py-2">{getYear(index)}</Heading>}
          <CompetitionRow competition={competition} />
        </>
      )}
      empty={
        <EmptyState
          icon="trophy-outline"
          title={competitions.length === 0 ? "No competitions yet" : "None in this discipline yet"}
          detail="Add one, then enter each athlete's placing and score. Families see their own child's."
        />
      }
      footer={
        <Button
          size="main"
          icon="add"
          label="Add a competition"
          onPress={() => navigation.navigate("CompetitionForm")}
        />
      }
    >
      {competitions.length > 0 && <DisciplineFilter value={disciplineId} onChange={setDisciplineId} />}
      {isAdmin && filtered.length > 0 && <PlacingTrend competitions={filtered} />}
    </ListScreen>
  );
}
