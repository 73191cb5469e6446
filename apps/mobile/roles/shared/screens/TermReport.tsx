import { formatDayRange, type Term } from "@rollaway/progress";
import type { ReactElement } from "react";
import { PeriodFilter } from "../../../components/academy/PeriodFilter";
import { Screen } from "../../../components/navigation/Screen";
import { PagePreview } from "../../../components/reports/PagePreview";
import { SubjectFilter } from "../../../components/reports/SubjectFilter";
import { Button } from "../../../components/ui/Button";
import { ChipWrap } from "../../../components/ui/Chip";
import { EmptyState, Loaded } from "../../../components/ui/States";
import { useAction } from "../../../hooks/useAction";
import { useLoad } from "../../../hooks/useLoad";
import { useMe } from "../../../hooks/useMe";
import { useAthletes } from "../../../hooks/useMembers";
import { useNames } from "../../../hooks/useNames";
import { useNav } from "../../../hooks/useNav";
import { usePeriod } from "../../../hooks/usePeriod";
import { useServices } from "../../../hooks/useServices";
import { useAppDispatch } from "../../../hooks/useStore";
import type { ScreenProps } from "../../../lib/routes";
import { fetchReport, type ReportSubject } from "../../../store/reports";

const PRINT_BUTTONS = {
  print: { icon: "print", label: "Print or save as PDF" },
  share: { icon: "share-outline", label: "Share as PDF" },
} as const;

function ReportViewer({ subject, period }: { subject: ReportSubject; period: Term }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const { printer } = useServices();
  const names = useNames();
  const printAction = useAction();
  const report = useLoad(JSON.stringify([subject, period]), () => dispatch(fetchReport(subject, period)));
  const name = "group" in subject ? subject.group : names.member(subject.athleteId);
  const page = { title: `Report for ${name}, ${period.name}`, html: report.data ?? "" };
  return (
    <Screen
      title="Term report"
      subtitle={formatDayRange(period)}
      footer={
        <Button
          size="main"
          {...PRINT_BUTTONS[printer.dialog]}
          disabled={!report.data}
          busy={printAction.busy}
          onPress={() => printAction.run(() => printer.printPage(page))}
        />
      }
    >
      <ChipWrap>
        <SubjectFilter
          name={name}
          value={subject}
          onChange={(selected) => navigation.setParams({ athleteId: undefined, group: undefined, ...selected })}
        />
        <PeriodFilter value={period} onChange={(range) => navigation.setParams(range)} />
      </ChipWrap>
      <Loaded remote={report} shapes={["card", "tiles", "card"]}>
        {() => <PagePreview {...page} />}
      </Loaded>
    </Screen>
  );
}

export function TermReport({ route: { params } }: ScreenProps<"TermReport">): ReactElement {
  const navigation = useNav();
  const { isAdmin } = useMe();
  const [firstAthlete] = useAthletes();
  const period = usePeriod(params);
  const athleteId = params?.athleteId ?? firstAthlete?.id;
  if (params?.group) return <ReportViewer subject={{ group: params.group }} period={period} />;
  if (athleteId) return <ReportViewer subject={{ athleteId }} period={period} />;
  const addAthlete = { label: "Add an athlete", onPress: () => navigation.navigate("AddMember", { role: "athlete" }) };
  return (
    <Screen title="Term report">
      <EmptyState
        icon="document-text-outline"
        title="No athletes yet"
        detail="Each athlete gets a report of their skills, attendance and results, ready to print."
        action={isAdmin ? addAthlete : undefined}
      />
    </Screen>
  );
}
