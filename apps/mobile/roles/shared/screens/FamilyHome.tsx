import type { Session } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { RecentFeedback } from "../../../components/feedback/RecentFeedback";
import { HomeScreen } from "../../../components/home/HomeScreen";
import { ResultCard } from "../../../components/sessions/ResultCard";
import { SessionRow } from "../../../components/sessions/SessionRow";
import { Section } from "../../../components/ui/Card";
import { EmptyState } from "../../../components/ui/States";
import { useSessionResults } from "../../../hooks/useSessionResults";
import { useSessions } from "../../../hooks/useSessions";

function LatestResult({ session }: { session: Session }): ReactElement {
  const results = useSessionResults(session.id).data?.results;
  return (
    <Section title="Latest session">
      <SessionRow session={session} />
      {results?.map((result) => (
        <ResultCard key={result.id} result={result} />
      ))}
    </Section>
  );
}

export function FamilyHome(): ReactElement {
  const latest = useSessions()
    .filter((session) => session.state === "completed")
    .at(-1);
  return (
    <HomeScreen>
      {latest ? (
        <LatestResult session={latest} />
      ) : (
        <EmptyState icon="hourglass-outline" title="No results yet" detail="They show here after the first session." />
      )}
      <RecentFeedback />
    </HomeScreen>
  );
}
