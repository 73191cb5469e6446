import { getMedianPlacing } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import type { CompetitionWithEntries } from "../../hooks/useCompetitions";
import { useAthletes } from "../../hooks/useMembers";
import { useNames } from "../../hooks/useNames";
import { toggled } from "../../lib/lists";
import { AthletePicker } from "../members/AthletePicker";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Chip, ChipWrap } from "../ui/Chip";
import { Heading } from "../ui/Text";
import { PlacingChart, type PlacingSeries } from "./PlacingChart";

const MAX_SERIES_COUNT = 5;

function listPlacings({ entries }: CompetitionWithEntries): number[] {
  return entries.flatMap((entry) => entry.placing ?? []);
}

function buildAcademySeries(competitions: CompetitionWithEntries[]): PlacingSeries[] {
  return [
    { name: "Best", results: competitions.map((row) => ({ ...row, placing: listPlacings(row)[0] })) },
    { name: "Median", results: competitions.map((row) => ({ ...row, placing: getMedianPlacing(listPlacings(row)) })) },
  ];
}

function listAthleteResults(competitions: CompetitionWithEntries[], athleteId: string): PlacingSeries["results"] {
  return competitions.map((competition) => ({
    ...competition,
    placing: competition.entries.find((entry) => entry.athleteId === athleteId)?.placing,
  }));
}

/** The academy's best and median placing at each competition, or the placings of the selected athletes. */
export function PlacingTrend({ competitions }: { competitions: CompetitionWithEntries[] }): ReactElement {
  const names = useNames();
  const athletes = useAthletes();
  const [athleteIds, setAthleteIds] = useState<string[]>([]);
  const [isPicking, setPicking] = useState(false);
  const toggleAthlete = (athleteId: string): void => setAthleteIds(toggled(athleteIds, athleteId));
  const series =
    athleteIds.length === 0
      ? buildAcademySeries(competitions)
      : athleteIds.map((id) => ({ name: names.member(id), results: listAthleteResults(competitions, id) }));
  const placedEntries = competitions.flatMap(({ entries }) => entries.filter((entry) => entry.placing !== null));
  const placedIds = new Set(placedEntries.map((entry) => entry.athleteId));
  const excludedIds = athletes.map(({ id }) => id).filter((id) => athleteIds.includes(id) || !placedIds.has(id));
  const canAddSeries = athleteIds.length < MAX_SERIES_COUNT && excludedIds.length < athletes.length;
  return (
    <Card>
      <Heading>Placings over time</Heading>
      <PlacingChart series={series} />
      <ChipWrap>
        {athleteIds.map((id) => (
          <Chip
            key={id}
            icon="close"
            label={names.member(id)}
            aria-label={`Remove ${names.member(id)}`}
            onPress={() => toggleAthlete(id)}
          />
        ))}
        {canAddSeries && (
          <Button variant="soft" size="small" icon="add" label="Follow an athlete" onPress={() => setPicking(true)} />
        )}
      </ChipWrap>
      {isPicking && (
        <AthletePicker
          title="Follow an athlete"
          exceptIds={excludedIds}
          onPick={toggleAthlete}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
