import { type ReactElement, useState } from "react";
import type { CompetitionWithEntries } from "../../hooks/useCompetitions";
import { useNames } from "../../hooks/useNames";
import { toggled } from "../../lib/lists";
import { AthletePicker } from "../members/AthletePicker";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Chip, ChipWrap } from "../ui/Chip";
import { Heading } from "../ui/Text";
import { PlacingChart, type PlacingLine } from "./PlacingChart";

const MAX_LINES = 5;

type Entries = CompetitionWithEntries["entries"];

/** The better of the two in the middle, so that it is always somebody's real placing. */
function medianPlacing(entries: Entries): number | undefined {
  const placings = entries.flatMap((entry) => entry.placing ?? []);
  return placings[Math.ceil(placings.length / 2) - 1];
}

/** The academy's best and median placing at each competition, or the placings of chosen athletes. */
export function PlacingTrend({ competitions }: { competitions: CompetitionWithEntries[] }): ReactElement {
  const names = useNames();
  const [athleteIds, setAthleteIds] = useState<string[]>([]);
  const [isPicking, setPicking] = useState(false);
  const toggle = (athleteId: string): void => setAthleteIds(toggled(athleteIds, athleteId));
  const lineOf = (name: string, placingIn: (entries: Entries) => number | null | undefined): PlacingLine => ({
    name,
    results: competitions.map((competition) => ({ ...competition, placing: placingIn(competition.entries) })),
  });
  const lines =
    athleteIds.length === 0
      ? [lineOf("Best", (entries) => entries[0]?.placing), lineOf("Median", medianPlacing)]
      : athleteIds.map((id) =>
          lineOf(names.member(id), (entries) => entries.find((entry) => entry.athleteId === id)?.placing),
        );
  return (
    <Card>
      <Heading>Placings over time</Heading>
      <PlacingChart lines={lines} />
      <ChipWrap>
        {athleteIds.map((id) => (
          <Chip
            key={id}
            icon="close"
            label={names.member(id)}
            aria-label={`Remove ${names.member(id)}`}
            onPress={() => toggle(id)}
          />
        ))}
        {athleteIds.length < MAX_LINES && (
          <Button variant="soft" size="small" icon="add" label="Follow an athlete" onPress={() => setPicking(true)} />
        )}
      </ChipWrap>
      {isPicking && (
        <AthletePicker
          title="Follow an athlete"
          exceptIds={athleteIds}
          onPick={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
