import { formatDay } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { useCompetitionResults } from "../../hooks/useCompetitions";
import { useNav } from "../../hooks/useNav";
import { scoreText } from "../../lib/competitions";
import { dotted } from "../../lib/text";
import { Button } from "../ui/Button";
import { Card, Section } from "../ui/Card";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { PlacingChart } from "./PlacingChart";
import { PlacingPill } from "./PlacingPill";

const FIRST_SHOWN = 3;

export function AthleteCompetitions({
  athleteId,
  title = "Competitions",
}: {
  athleteId: string;
  title?: string;
}): ReactElement {
  const navigation = useNav();
  const results = useCompetitionResults(athleteId);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? results : results.slice(0, FIRST_SHOWN);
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
          <PlacingChart lines={[{ name: "Placing", results }]} />
        </Card>
      )}
      {shown.map((result) => (
        <Row
          key={result.competitionId}
          title={result.name}
          detail={dotted(formatDay(result.date), scoreText(result))}
          trailing={<PlacingPill result={result} />}
          onPress={() => navigation.navigate("Competition", { competitionId: result.competitionId })}
        >
          {result.notes ? <Text numberOfLines={2}>{result.notes}</Text> : null}
        </Row>
      ))}
      {shown.length < results.length && (
        <Button variant="ghost" label={`Show all ${results.length} results`} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}
