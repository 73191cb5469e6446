import { formatDay } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { PlacingPill } from "../../../components/competitions/PlacingPill";
import { AthletePicker } from "../../../components/members/AthletePicker";
import { MissingScreen } from "../../../components/navigation/MissingScreen";
import { ListScreen } from "../../../components/navigation/Screen";
import { SyncIndicator } from "../../../components/sync/SyncIndicator";
import { Avatar } from "../../../components/ui/Avatar";
import { Button } from "../../../components/ui/Button";
import { useConfirm } from "../../../components/ui/Confirm";
import { Menu } from "../../../components/ui/Menu";
import { Row } from "../../../components/ui/Row";
import { EmptyState } from "../../../components/ui/States";
import { Heading, Text } from "../../../components/ui/Text";
import { type CompetitionWithEntries, useCompetitions } from "../../../hooks/useCompetitions";
import { useMe } from "../../../hooks/useMe";
import { useNames } from "../../../hooks/useNames";
import { useBack, useNav } from "../../../hooks/useNav";
import { useRow } from "../../../hooks/useRows";
import { useAppDispatch } from "../../../hooks/useStore";
import { comparePlacings, formatScore } from "../../../lib/competitions";
import type { ScreenProps } from "../../../lib/routes";
import { dotted, sortedByText } from "../../../lib/text";
import { enqueue } from "../../../store/queue";

interface CompetitionProps {
  competition: CompetitionWithEntries;
}

function CompetitionMenu({ competition: { id, name } }: CompetitionProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const goBack = useBack();
  const confirm = useConfirm();
  async function deleteCompetition(): Promise<void> {
    const detail = "Its entries leave every athlete's history too. This can't be undone.";
    if (!(await confirm({ title: `Delete ${name}?`, detail, action: "Delete" }))) return;
    goBack();
    dispatch(enqueue("deleteCompetition", { params: { id } }));
  }
  return (
    <Menu
      title={name}
      items={[
        {
          title: "Edit competition",
          icon: "create-outline",
          onPress: () => navigation.navigate("CompetitionForm", { competitionId: id }),
        },
        { title: "Delete competition", icon: "trash-outline", tone: "danger", onPress: deleteCompetition },
      ]}
    />
  );
}

function EntryList({ competition }: CompetitionProps): ReactElement {
  const navigation = useNav();
  const names = useNames();
  const { isStaff } = useMe();
  const { id, name, date, location, fieldSize, entries } = competition;
  const discipline = useRow("disciplines", competition.disciplineId);
  const [isPicking, setPicking] = useState(false);
  const openEntry = (athleteId: string): void => navigation.navigate("EntryForm", { competitionId: id, athleteId });
  return (
    <ListScreen
      title={name}
      actions={
        <>
          <SyncIndicator quiet />
          {isStaff && <CompetitionMenu competition={competition} />}
        </>
      }
      items={sortedByText(entries, (entry) => names.member(entry.athleteId)).sort(comparePlacings)}
      keyOf={(entry) => entry.athleteId}
      renderItem={(entry) => (
        <Row
          leading={<Avatar name={names.member(entry.athleteId)} />}
          title={names.member(entry.athleteId)}
          detail={formatScore(entry)}
          trailing={<PlacingPill result={{ ...competition, ...entry }} />}
          onPress={isStaff ? () => openEntry(entry.athleteId) : undefined}
        >
          {entry.notes ? <Text>{entry.notes}</Text> : null}
        </Row>
      )}
      empty={
        <EmptyState
          icon="podium-outline"
          title="No entries yet"
          detail={
            isStaff
              ? "Add each athlete who takes part. It works without a signal."
              : "Results show here once a coach enters them."
          }
        />
      }
      footer={isStaff && <Button size="main" icon="add" label="Add an entry" onPress={() => setPicking(true)} />}
    >
      <Row
        icon="trophy"
        title={formatDay(date, "EEEE d MMMM yyyy")}
        detail={dotted(discipline?.name, location, fieldSize && `Field of ${fieldSize}`)}
      />
      <Heading>Entries</Heading>
      {isPicking && (
        <AthletePicker
          title="Add an entry"
          exceptIds={entries.map((entry) => entry.athleteId)}
          onPick={openEntry}
          onClose={() => setPicking(false)}
        />
      )}
    </ListScreen>
  );
}

export function CompetitionDetail({ route }: ScreenProps<"Competition">): ReactElement {
  const competition = useCompetitions().find(({ id }) => id === route.params.competitionId);
  return competition ? <EntryList competition={competition} /> : <MissingScreen noun="competition" />;
}
