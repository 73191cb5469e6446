import { formatDayRange } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { PeriodFilter } from "../../../components/academy/PeriodFilter";
import { Screen } from "../../../components/navigation/Screen";
import { PagePreview } from "../../../components/reports/PagePreview";
import { SubjectFilter } from "../../../components/reports/SubjectFilter";
import { Button } from "../../../components/ui/Button";
import { ChipWrap } from "../../../components/ui/Chip";
import { EmptyState, Loaded } from "../../../components/ui/States";
import { useAction } from "../../../hooks/useAction";
import { useAthletes } from "../../../hooks/useMembers";
import { useNames } from "../../../hooks/useNames";
import { type ReportSubject, useReport } from "../../../hooks/useReport";
import { useServices } from "../../../hooks/useServices";
import { useTerms } from "../../../hooks/useTerms";
import type { ScreenProps } from "../../../lib/routes";

const OUTLETS = {
  print: { icon: "print", label: "Print or save as PDF" },
  share: { icon: "share-outline", label: "Share as PDF" },
} as const;

function Report({ athleteId }: { athleteId: string }): ReactElement {
  const { printer } = useServices();
  const names = useNames();
  const sending = useAction();
  const [subject, setSubject] = useState<ReportSubject>({ athleteId });
  const [period, setPeriod] = useState(useTerms().current);
  const report = useReport(subject, period);
  const name = subject.group ?? names.member(subject.athleteId);
  const page = { title: `Report for ${name}, ${period.name}`, html: report.data ?? "" };
  return (
    <Screen
      title="Term report"
      subtitle={formatDayRange(period)}
      footer={
        <Button
          size="main"
          {...OUTLETS[printer.outlet]}
          disabled={!report.data}
          busy={sending.busy}
          onPress={() => sending.run(() => printer.send(page))}
        />
      }
    >
      <ChipWrap>
        <SubjectFilter name={name} value={subject} onChange={setSubject} />
        <PeriodFilter value={period} onChange={setPeriod} />
      </ChipWrap>
      <Loaded remote={report} shapes={["card", "tiles", "card"]}>
        {() => <PagePreview {...page} />}
      </Loaded>
    </Screen>
  );
}

export function TermReport({ route }: ScreenProps<"TermReport">): ReactElement {
  const [first] = useAthletes();
  const athleteId = route.params?.athleteId ?? first?.id;
  if (athleteId) return <Report key={route.params?.athleteId} athleteId={athleteId} />;
  return (
    <Screen title="Term report">
      <EmptyState
        icon="document-text-outline"
        title="No athletes yet"
        detail="Each athlete gets a report of their skills, attendance and results, ready to print."
      />
    </Screen>
  );
}
