import { formatDay } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { useCompetitionResults } from "../../hooks/useCompetitions";
import { useNav } from "../../hooks/useNav";
import { formatScore } from "../../lib/competitions";
import { dotted } from "../../lib/text";
import { Button } from "../ui/Button";
import { Card, Section } from "../ui/Card";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { PlacingChart } from "./PlacingChart";
import { PlacingPill } from "./PlacingPill";

const COLLAPSED_ROW_COUNT = 3;

export function AthleteCompetitions({
  athleteId,
  title = "Competitions",
}: {
  athleteId: string;
  title?: string;
}): ReactElement {
  const navigation = useNav();
  const results = useCompetitionResults(athleteId);
  const [isExpanded, setExpanded] = useState(false);
  const visibleResults = isExpanded ? results : results.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={title}>
      {results.length === 0 && (
        <Row
          icon="trophy-outline"
          tone="muted"
          title="No competitions yet"
          detail="Results show here once a coach enters them."
        />
      )}
      {results.filter((result) => result.placing !== null).length > 1 && (
        <Card>
          <PlacingChart series={[{ name: "Placing", results }]} />
        </Card>
      )}
      {visibleResults.map((result) => (
        <Row
          key={result.competitionId}
          title={result.name}
          detail={dotted(formatDay(result.date), formatScore(result))}
          trailing={<PlacingPill result={result} />}
          onPress={() => navigation.navigate("Competition", { competitionId: result.competitionId })}
        >
          {result.notes ? <Text numberOfLines={2}>{result.notes}</Text> : null}
        </Row>
      ))}
      {visibleResults.length < results.length && (
        <Button variant="ghost" label={`Show all ${results.length} results`} onPress={() => setExpanded(true)} />
      )}
    </Section>
  );
}
